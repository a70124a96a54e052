import { formatLongDate } from '../utils/format';
import { formatQrPayload } from './card';
import { formatShortKitId, getBuildDate, getKitFileName, type KitIdentity } from './identity';
import { escapeHtml, LOGO_SVG, renderKeyBlock, renderPrintPage, renderQrSvg } from './printLayout';

/** A longer vault name is set smaller, so that 40 full-width characters fit. */
const MAX_LARGE_NAME_LENGTH = 20;

const CARD_CSS = `
header { display: flex; align-items: center; }
h1 { font-size: 1.8em; line-height: 1.2; }
.product { flex: 1; margin-left: 1.2em; }
.product p { font-size: 1.2em; }
.build { font-size: 1.1em; line-height: 1.55; text-align: right; }
.panel { margin-top: 1.3em; padding: 1.3em 0 1.1em; border: 0.2em solid; border-radius: 1.3em; }
.vault-name, .typed-key { padding: 0 1.7em; }
.vault-name h2 { max-height: 2.5em; overflow: hidden; font-size: 2.3em; line-height: 1.25; }
.vault-name .long { max-height: 3.75em; font-size: 1.5em; }
.scan { display: flex; align-items: center; padding: 0 1.7em 0 0.25em; }
.steps { margin-left: 0.7em; font-size: 1.25em; line-height: 1.65; }
.steps h3 { margin-bottom: 0.5em; font-size: 1.25em; line-height: 1.3; }
.steps ol { list-style-position: inside; }
.field { margin-top: 1.2em; }
.file-name { font-size: 1.35em; }
.writing-line { height: 2.4em; border-bottom: 0.08em solid; }
.warning { margin-top: 1em; font-size: 1.1em; }
footer { margin-top: 1.3em; padding-top: 1em; border-top: 0.08em solid; }
.term { white-space: nowrap; }
footer .mono { margin-top: 0.5em; font-size: 0.95em; }
`;

/** Returns the printable key card: one black-and-white page. */
export function renderCardHtml(identity: KitIdentity, key: Uint8Array): string {
  const { kitId, builtAt, vaultName } = identity;
  const shortKitId = formatShortKitId(kitId);
  const nameClass = vaultName.length > MAX_LARGE_NAME_LENGTH ? 'long' : '';
  const bodyHtml = `
<header>
  ${LOGO_SVG}
  <div class="product"><h1>Family Kit key card</h1><p>Hearthfile</p></div>
  <p class="build mono">
    Kit ${escapeHtml(shortKitId)}<br>Built ${escapeHtml(formatLongDate(getBuildDate(builtAt)))}
  </p>
</header>
<section class="panel">
  <div class="vault-name"><h2 class="${nameClass}" dir="auto">${escapeHtml(vaultName)}</h2></div>
  <div class="scan">
    ${renderQrSvg(formatQrPayload(kitId, key))}
    <div class="steps">
      <h3>Install the app, choose Open a Family Kit.</h3>
      <ol>
        <li>Install Hearthfile on your phone.</li>
        <li>Scan this code in the app.</li>
        <li>Choose the kit file.</li>
      </ol>
      <p>You need no account or password.</p>
    </div>
  </div>
  <div class="typed-key">
    <h3 class="label">If you can’t scan, type this key</h3>
    ${renderKeyBlock(key)}
  </div>
</section>
<section class="field">
  <h2 class="label">The kit file is called</h2>
  <p class="file-name mono">${escapeHtml(getKitFileName(identity))}</p>
</section>
<section class="field">
  <h2 class="label">It is kept at</h2>
  <div class="writing-line"></div>
  <div class="writing-line"></div>
</section>
<p class="warning">
  <strong>Keep this card safe.</strong>
  Anyone who has both this card and the file can read everything in the kit.
</p>
<footer>
  <h2 class="label">If the app no longer exists</h2>
  <p>
    Show this to any programmer. The file is the 8 bytes AFTERME1, a JSON header ending at the first
    “}”, <span class="term">AES-256-GCM</span> ciphertext, and a 16-byte tag. The key is the
    hexadecimal number above, the IV is the header’s ivB64, and the header’s bytes are the
    additional authenticated data. The result is an ordinary ZIP file.
  </p>
  <p class="mono">Kit ID ${escapeHtml(kitId)}</p>
</footer>`;
  return renderPrintPage({ title: `Family Kit key card ${shortKitId}`, css: CARD_CSS, bodyHtml });
}
