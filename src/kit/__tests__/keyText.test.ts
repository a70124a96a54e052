import { IDENTITY, KEY, KEY_HEX } from '../../../test/kit/sampleKit';
import { formatKeyGroups, inspectKeyText } from '../keyText';

const GROUPS = KEY_HEX.match(/.{4}/g);
const toFullWidth = (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0);

describe('inspectKeyText', () => {
  test.each([
    ['upper case', KEY_HEX.toUpperCase()],
    ['spaces', ` ${GROUPS.join(' ')} `],
    ['tabs and line breaks', GROUPS.join('\t\r\n\u0085\u2028')],
    ['no-break, thin and ideographic spaces', GROUPS.join('\u00a0\u2009\u202f\u3000')],
    ['zero-width characters', GROUPS.join('\u200b\u200d\u2060\ufeff\u00ad')],
    ['direction marks', `\u202a\u200e${KEY_HEX}\u202c`],
    ['hyphens and dashes', GROUPS.join('-\u2010\u2011\u2013\u2014\u2212\u30fc\uff0d')],
    ['full-width digits', KEY_HEX.replace(/./g, toFullWidth)],
    ['quotes, commas and a full stop', `“${GROUPS.join(', ')}”.`],
    ['O for 0', KEY_HEX.replace(/0/g, 'o')],
    ['I for 1', KEY_HEX.replace(/1/g, 'I')],
    ['l for 1', KEY_HEX.replace(/1/g, 'l')],
    ['the prefix of the QR payload', `afterme:1:${IDENTITY.kitId}:${KEY_HEX}`],
  ])('accepts a key with %s', (_name, text) => {
    expect(inspectKeyText(text)).toEqual({ digitCount: 64, invalidCharacter: null, key: KEY });
  });

  test.each([0, 63, 65])('returns no key for %i digits', (digitCount) => {
    const inspection = inspectKeyText('a'.repeat(digitCount));
    expect(inspection).toEqual({ digitCount, invalidCharacter: null, key: null });
  });

  test.each(['G', '😀'])('reports %s as the first invalid character', (invalidCharacter) => {
    const inspection = inspectKeyText(`${KEY_HEX}${invalidCharacter}Z`);
    expect(inspection).toEqual({ digitCount: 64, invalidCharacter, key: null });
  });
});

test.each([
  ['', ''],
  ['7c1e', '7C1E'],
  ['7c-1e4 b9a03', '7C1E 4B9A 03'],
  ['oil0', '0110'],
  ['7cz😀4', '7CZ😀 4'],
])('formatKeyGroups formats "%s" as "%s"', (text, expected) => {
  expect(formatKeyGroups(text)).toBe(expected);
});
