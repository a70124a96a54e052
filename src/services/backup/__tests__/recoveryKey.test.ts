import { nodeCrypto } from '../../../../dev/node/nodeCrypto';
import { formatQrPayload, parseCardText } from '../../../kit/card';
import { formatKeyGroups } from '../../../kit/keyText';
import { encodeHex } from '../../../utils/bytes';
import {
  encodeRecoveryKey,
  formatSheetPayload,
  isStartOfKey,
  parseRecoveryKey,
} from '../recoveryKey';

const BACKUP_KEY = Uint8Array.from({ length: 32 }, (_, index) => index * 7);
const RECOVERY_KEY = encodeRecoveryKey(nodeCrypto, BACKUP_KEY);

describe.each([
  ['scanned', formatSheetPayload(RECOVERY_KEY)],
  ['typed', formatKeyGroups(RECOVERY_KEY).replace(/0/g, 'O')],
])('a %s recovery key', (_, text) => {
  test('gives the backup key', () => {
    expect(parseRecoveryKey(nodeCrypto, text)).toEqual(BACKUP_KEY);
  });

  test('is not a Family Kit card', () => {
    expect(() => parseCardText(text)).toThrow('invalid_card');
  });
});

test.each([
  ['a mistyped digit', `f${RECOVERY_KEY.slice(1)}`],
  ['a card’s key', encodeHex(BACKUP_KEY)],
  ['a card’s code', formatQrPayload(nodeCrypto.createUuid(), BACKUP_KEY)],
  ['an empty text', ''],
])('%s is not a recovery key', (_, text) => {
  expect(parseRecoveryKey(nodeCrypto, text)).toBeNull();
});

test.each([
  ['0007 0E15', true],
  ['ooo7-0e15 1c', true],
  ['0007 0E1', false],
  ['0007 0E16', false],
  ['', false],
])('isStartOfKey for "%s" is %s', (text, expected) => {
  expect(isStartOfKey(BACKUP_KEY, text)).toBe(expected);
});
