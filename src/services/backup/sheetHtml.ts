import { formatKeyGroups } from '../../kit/keyText';
import { escapeHtml, LOGO_SVG, renderPrintPage, renderQrSvg } from '../../kit/printLayout';
import type { CalendarDate } from '../../utils/dates';
import { formatLongDate } from '../../utils/format';
import { formatSheetPayload } from './recoveryKey';

const KEY_LINE = /.{24}/g;

const SHEET_CSS = `
header { padding: 1.5em 0; border: 0.7em double; border-width: 0.7em 0; text-align: center; }
h1 { font-size: 2.7em; line-height: 1.2; letter-spacing: 0.06em; text-transform: uppercase; }
header p { margin-top: 0.3em; font-size: 1.4em; }
.code { margin: 1em 0 2em; text-align: center; }
.qr-code { margin: 0 auto; }
.columns { display: flex; padding: 1.5em 0; border: 0.08em solid; border-width: 0.08em 0; }
.columns section { flex: 1; font-size: 1.2em; }
.columns section + section { margin-left: 2em; }
.columns p, .columns li { margin-top: 0.5em; }
.columns ol { padding-left: 1.3em; }
footer { display: flex; align-items: center; justify-content: center; margin-top: 1.5em; }
footer p { margin-left: 1em; font-size: 1.1em; }
`;

interface RecoverySheet {
  recoveryKey: string;
  storeName: string;
  printDate: CalendarDate;
}

/** Returns the printable recovery sheet: one black-and-white page. */
export function renderSheetHtml({ recoveryKey, storeName, printDate }: RecoverySheet): string {
  const keyLines = (recoveryKey.match(KEY_LINE) ?? []).map(formatKeyGroups);
  const bodyHtml = `
<header>
  <h1>Backup recovery sheet</h1>
  <p>For you and your next phone. <strong>This is not a Family Kit card.</strong></p>
</header>
<section class="code">
  ${renderQrSvg(formatSheetPayload(recoveryKey))}
  <h2 class="label">Recovery key</h2>
  <p class="key mono">${keyLines.join('<br>')}</p>
</section>
<div class="columns">
  <section>
    <h2 class="label">On a new phone</h2>
    <ol>
      <li>Sign in to ${escapeHtml(storeName)} with the same account as before.</li>
      <li>Install Hearthfile and choose “Restore from a backup”.</li>
      <li>Scan the code, or type the key.</li>
    </ol>
  </section>
  <section>
    <h2 class="label">Keep it to yourself</h2>
    <p>Store it away from your phone. Without it nobody can open your backup, not even us.</p>
    <p>Anyone with this sheet and your store account can read your vaults.</p>
  </section>
</div>
<footer>
  ${LOGO_SVG}
  <p><strong>Hearthfile</strong><br>Printed ${escapeHtml(formatLongDate(printDate))}</p>
</footer>`;
  return renderPrintPage({ title: 'Hearthfile recovery sheet', css: SHEET_CSS, bodyHtml });
}
