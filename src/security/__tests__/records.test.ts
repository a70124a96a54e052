import { nodeCrypto } from '../../../dev/node/nodeCrypto';
import { encodeUtf8 } from '../../utils/bytes';
import { DecryptionError, decryptRecord, encryptRecord } from '../records';

const KEY = nodeCrypto.getRandomBytes(32);
const LOCATION = { table: 'documents', rowId: '1', field: 'title' };
const PLAINTEXT = encodeUtf8('Last will');

const createRecord = () => encryptRecord(nodeCrypto, KEY, LOCATION, PLAINTEXT);

test('a record decrypts to its plaintext', () => {
  expect(decryptRecord(nodeCrypto, KEY, LOCATION, createRecord())).toEqual(PLAINTEXT);
});

test('each record has its own IV', () => {
  expect(createRecord().subarray(0, 12)).not.toEqual(createRecord().subarray(0, 12));
});

test.each(['table', 'rowId', 'field'])('a record moved to another %s is refused', (part) => {
  expect(() =>
    decryptRecord(nodeCrypto, KEY, { ...LOCATION, [part]: 'other' }, createRecord()),
  ).toThrow(DecryptionError);
});

test('a truncated tag is refused', () => {
  const iv = nodeCrypto.getRandomBytes(12);
  const tag = nodeCrypto.createEncryptor(KEY, iv, PLAINTEXT).computeTag();

  expect(nodeCrypto.createDecryptor(KEY, iv, PLAINTEXT).verifyTag(tag.subarray(0, 12))).toBe(false);
});
