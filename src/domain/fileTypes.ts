import { filetypemime, register } from 'magic-bytes.js';

import { isPageMimeType, type PageMimeType } from './pages';

/** PDF readers accept a header anywhere in this many leading bytes. */
export const SIGNATURE_WINDOW_BYTES = 1024;

const PERCENT_SIGN = 0x25;

// The library knows only the `heic` and `mif1` brands. 10-bit and burst photos use these.
const OTHER_HEIF_BRANDS = ['heix', 'heim', 'heis', 'hevc', 'hevx', 'msf1'];
const FILE_TYPE_BOX_OFFSET = 4;

for (const brand of OTHER_HEIF_BRANDS) {
  const signature = [...`ftyp${brand}`].map(
    (character) => `0x${character.charCodeAt(0).toString(16)}`,
  );
  register('heif', signature, { mime: 'image/heif' }, FILE_TYPE_BOX_OFFSET);
}

/** Some banks' and scanners' PDFs have a byte order mark or blank lines before their header. */
function hasDisplacedPdfHeader(leadingBytes: Uint8Array): boolean {
  return leadingBytes.some(
    (byte, offset) =>
      byte === PERCENT_SIGN &&
      filetypemime(leadingBytes.subarray(offset)).includes('application/pdf'),
  );
}

/** Returns the type that the content shows, or null when the vault does not accept it. */
export function detectFileType(leadingBytes: Uint8Array): PageMimeType | 'image/heif' | null {
  const mimeTypes = filetypemime(leadingBytes);
  const pageMimeType = mimeTypes.find(isPageMimeType);
  if (pageMimeType) return pageMimeType;
  if (mimeTypes.includes('image/heif')) return 'image/heif';
  const isOtherBinaryType = mimeTypes.some((mimeType) => !mimeType.startsWith('text/'));
  return !isOtherBinaryType && hasDisplacedPdfHeader(leadingBytes) ? 'application/pdf' : null;
}
