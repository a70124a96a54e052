import { detectFileType } from '../fileTypes';

const toBytes = (text) => new Uint8Array(Buffer.from(text, 'latin1'));

test.each([
  ['a PDF', '%PDF-1.7\n', 'application/pdf'],
  ['a PDF after a byte order mark', '\xef\xbb\xbf%PDF-1.4\n', 'application/pdf'],
  ['a PDF after blank lines', '\r\n\r\n  %PDF-1.4\n', 'application/pdf'],
  ['a JPEG', '\xff\xd8\xff\xe1', 'image/jpeg'],
  ['a PNG', '\x89PNG\r\n\x1a\n', 'image/png'],
  ['a HEIC photo', '\0\0\0\x18ftypheic', 'image/heif'],
  ['a 10-bit HEIF photo', '\0\0\0\x1cftypheix', 'image/heif'],
  ['a HEIF burst', '\0\0\0\x1cftypmsf1', 'image/heif'],
  ['a video', '\0\0\0\x18ftypmp42', null],
  ['a ZIP that holds a PDF', 'PK\x03\x04will.pdf%PDF-1.4', null],
  ['a GIF', 'GIF89a', null],
  ['text', 'Dear Anna, 100% yours', null],
])('the type of %s is detected from its content', (_, content, expectedType) => {
  expect(detectFileType(toBytes(content))).toBe(expectedType);
});
