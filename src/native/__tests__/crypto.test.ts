import { Buffer as NodeBuffer } from 'node:buffer';

import { nodeCrypto } from '../../../dev/node/nodeCrypto';
import * as bytes from '../../utils/bytes';
import { mockQuickCrypto } from './support/quickCrypto';

/** Returns a partial view of a larger buffer, which a library must not read as a whole. */
function createView(length) {
  return Uint8Array.from({ length: length + 10 }, (_, index) => index * 37).subarray(5, -5);
}

const [KEY, IV, ADDITIONAL_DATA, CONTENT] = [32, 12, 20, 100].map(createView);
let crypto;

function encryptContent(provider) {
  const encryptor = provider.createEncryptor(KEY, IV, ADDITIONAL_DATA);
  return { ciphertext: encryptor.update(CONTENT), tag: encryptor.computeTag() };
}

beforeAll(() => {
  mockQuickCrypto();
  jest.requireActual('../installGlobals');
  crypto = jest.requireActual('../crypto').crypto;
});

describe('the installed Buffer', () => {
  test("is not Node's", () => {
    expect(Buffer).not.toBe(NodeBuffer);
  });

  test.each([
    ['base64', bytes.encodeBase64, bytes.decodeBase64],
    ['hex', bytes.encodeHex, bytes.decodeHex],
  ])('converts a view to and from %s as Node does', (encoding, encode, decode) => {
    const expectedText = NodeBuffer.from(CONTENT).toString(encoding);
    expect(encode(CONTENT)).toBe(expectedText);
    expect(decode(expectedText)).toStrictEqual(CONTENT);
  });

  test('round-trips UTF-8', () => {
    expect(bytes.decodeUtf8(bytes.encodeUtf8('遺言 🏠 é'))).toBe('遺言 🏠 é');
  });

  test('concatenates views into a plain Uint8Array', () => {
    expect(bytes.concatBytes([KEY, IV])).toStrictEqual(Uint8Array.of(...KEY, ...IV));
  });
});

describe('the crypto provider', () => {
  test('encrypts as Node does', () => {
    expect(encryptContent(crypto)).toStrictEqual(encryptContent(nodeCrypto));
  });

  test.each([
    [true, ADDITIONAL_DATA],
    [false, IV],
  ])('verifyTag returns %s according to the additional data', (isValid, additionalData) => {
    const { ciphertext, tag } = encryptContent(nodeCrypto);
    const decryptor = crypto.createDecryptor(KEY, IV, additionalData);
    expect(decryptor.update(ciphertext)).toStrictEqual(CONTENT);
    expect(decryptor.verifyTag(tag)).toBe(isValid);
  });

  test('decrypts GCM ciphertext in CTR mode', () => {
    const counterBlock = Uint8Array.of(...IV, 0, 0, 0, 2);
    const { ciphertext } = encryptContent(nodeCrypto);
    expect(crypto.decryptCtr(KEY, counterBlock, ciphertext)).toStrictEqual(CONTENT);
  });

  test('hashes as Node does', () => {
    const [digest, expectedDigest] = [crypto, nodeCrypto].map((provider) => {
      const hasher = provider.createSha256();
      hasher.update(CONTENT);
      return hasher.computeHexDigest();
    });
    expect(digest).toBe(expectedDigest);
  });
});
