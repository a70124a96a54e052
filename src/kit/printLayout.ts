import { create as createQrCode } from 'qrcode';

import { encodeHex } from '../utils/bytes';
import { formatKeyGroups } from './keyText';

const QUIET_ZONE_MODULE_COUNT = 4;

/*
 * WebViews disagree on the printed size of a CSS pixel, so every length is in em, and the em is a
 * fraction of the paper's width (cqw). The px fallback is for Android WebViews without container
 * units. The sheet is 57em wide; Letter, the shorter paper, is then 73.9em high. The sheet's padding
 * is the only margin, because iOS ignores @page.
 */
const PAGE_CSS = `
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: none; text-size-adjust: none; }
body { background: #fff; color: #000; }
.paper { container-type: inline-size; max-width: 8.5in; margin: 0 auto; }
.sheet {
  padding: 3.8em 3.8em 0;
  font-family: -apple-system, 'Helvetica Neue', Roboto, Arial, sans-serif;
  font-size: 13.8px;
  font-size: 1.75cqw;
  font-variant-ligatures: none;
  line-height: 1.35;
  overflow-wrap: break-word;
}
.label { font-size: 1em; font-weight: 700; letter-spacing: 0.04em; text-transform: uppercase; }
.mono { font-family: Menlo, 'DejaVu Sans Mono', monospace; }
.key { font-size: 1.8em; line-height: 1.55; white-space: nowrap; }
.qr-code { display: block; flex: none; width: 21.5em; height: 21.5em; }
.logo { display: block; flex: none; width: 3.8em; height: 3.8em; }
`;

export const LOGO_SVG = `<svg class="logo" viewBox="0 0 48 48" aria-hidden="true">
<rect width="48" height="48" rx="12"/>
<path d="M24 10 37 20.5V36a2 2 0 0 1-2 2H13a2 2 0 0 1-2-2V20.5z" fill="#fff" stroke="#fff" stroke-width="2" stroke-linejoin="round"/>
<circle cx="24" cy="24.5" r="3.8"/><path d="M22.4 26h3.2l1.2 7.5h-5.6z"/>
</svg>`;

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Returns a vector QR code at error correction level Q. It prints 79 mm wide with its quiet zone. */
export function renderQrSvg(text: string): string {
  const { modules } = createQrCode(text, { errorCorrectionLevel: 'Q' });
  // One path, because separate shapes print with hairline gaps between them.
  let pathData = '';
  for (let row = 0; row < modules.size; row++) {
    for (let column = 0; column < modules.size; column++) {
      if (modules.get(row, column)) pathData += `M${column} ${row}h1v1h-1z`;
    }
  }
  const origin = -QUIET_ZONE_MODULE_COUNT;
  const size = modules.size + 2 * QUIET_ZONE_MODULE_COUNT;
  return `<svg class="qr-code" viewBox="${origin} ${origin} ${size} ${size}" role="img" aria-label="QR code"><path d="${pathData}"/></svg>`;
}

/** Returns the key as two lines of plain text, which a PDF viewer copies in reading order. */
export function renderKeyBlock(key: Uint8Array): string {
  const halves = [key.subarray(0, key.length / 2), key.subarray(key.length / 2)];
  const lines = halves.map((half) => formatKeyGroups(encodeHex(half)));
  return `<p class="key mono">${lines.join('<br>')}</p>`;
}

export interface PrintPage {
  /** Plain text. */
  title: string;
  /** Added to the shared styles, which define `.label` and `.mono`. Lengths must be in em. */
  css: string;
  /** It has a width of 49.5em, and fits on one sheet up to a height of 66em. */
  bodyHtml: string;
}

/** Returns a self-contained HTML document for A4 or Letter paper. */
export function renderPrintPage({ title, css, bodyHtml }: PrintPage): string {
  return `<!DOCTYPE html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>${PAGE_CSS}${css}</style>
</head>
<body><div class="paper"><main class="sheet">${bodyHtml}</main></div></body>
</html>`;
}
