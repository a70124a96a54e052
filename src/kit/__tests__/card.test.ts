import { CARD, IDENTITY, KEY, KEY_HEX } from '../../../test/kit/sampleKit';
import { formatQrPayload, parseCardText } from '../card';

const QR_PAYLOAD = `afterme:1:${IDENTITY.kitId}:${KEY_HEX}`;

test('formats the QR payload', () => {
  expect(formatQrPayload(IDENTITY.kitId, KEY)).toBe(QR_PAYLOAD);
});

test.each([
  ['as printed', QR_PAYLOAD],
  ['in upper case', QR_PAYLOAD.toUpperCase()],
  ['with surrounding white space', ` ${QR_PAYLOAD}\n`],
])('parses a QR payload %s', (_name, text) => {
  expect(parseCardText(text)).toEqual(CARD);
});

test('parses a typed key, which has no kit ID', () => {
  expect(parseCardText(KEY_HEX)).toEqual({ kitId: null, key: KEY });
});

test.each([
  ['empty text', '', 0, null],
  ['a short key', KEY_HEX.slice(1), 63, null],
  ['a truncated QR payload', QR_PAYLOAD.slice(0, -2), 62, null],
  ['a foreign QR code', 'https://example.com', 6, 'H'],
])('rejects %s', (_name, text, digitCount, invalidCharacter) => {
  const failure = { code: 'invalid_card', digitCount, invalidCharacter };
  expect(() => parseCardText(text)).toThrow(expect.objectContaining({ failure }));
});
