import { createSafeFileName } from '../fileNames';

test.each([
  ['Mum’s will (2026)', 'Mum’s will (2026).pdf'],
  ['遺言書', '遺言書.pdf'],
  ['../../etc/passwd', 'etc passwd.pdf'],
  ['Tax: 2025/26?\n', 'Tax 2025 26.pdf'],
  ['will\u202Eexe.', 'will exe.pdf'],
  ['CON', '_CON.pdf'],
  ['...', 'Document.pdf'],
])('the title %j gives a safe file name', (title, expectedName) => {
  expect(createSafeFileName(title, 'pdf')).toBe(expectedName);
});

test('a name fits in 255 bytes', () => {
  expect(Buffer.byteLength(createSafeFileName('😀'.repeat(80), 'pdf'))).toBeLessThanOrEqual(255);
});
