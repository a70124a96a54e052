import { concatBytes } from '../../../src/utils/bytes';
import { nodeCrypto } from '../../node/nodeCrypto';
import { browserCrypto } from '../browserCrypto';

const [KEY, IV, ADDITIONAL_DATA, ...CHUNKS] = [32, 12, 9, 5, 16, 37].map(nodeCrypto.getRandomBytes);

function encryptChunks(provider) {
  const encryptor = provider.createEncryptor(KEY, IV, ADDITIONAL_DATA);
  return concatBytes([...CHUNKS.map(encryptor.update), encryptor.computeTag()]);
}

test('the preview’s incremental AES-GCM agrees with OpenSSL', () => {
  expect(encryptChunks(browserCrypto)).toEqual(encryptChunks(nodeCrypto));
});
