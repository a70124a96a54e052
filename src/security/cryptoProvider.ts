import type { CryptoProvider } from '../platform/crypto';
import { toPlainBytes } from '../utils/bytes';
import { TAG_SIZE_BYTES } from './records';

interface Cipher {
  update(data: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

interface GcmCipher extends Cipher {
  setAAD(additionalData: Uint8Array): unknown;
  getAuthTag(): Uint8Array;
}

interface GcmDecipher extends Cipher {
  setAAD(additionalData: Uint8Array): unknown;
  setAuthTag(tag: Uint8Array): unknown;
}

/** The part of Node's crypto API that react-native-quick-crypto also implements. */
export interface CipherLibrary {
  createCipheriv(algorithm: 'aes-256-gcm', key: Uint8Array, iv: Uint8Array): GcmCipher;
  createDecipheriv(algorithm: 'aes-256-gcm', key: Uint8Array, iv: Uint8Array): GcmDecipher;
  createDecipheriv(algorithm: 'aes-256-ctr', key: Uint8Array, iv: Uint8Array): Cipher;
  createHash(algorithm: 'sha256'): {
    update(data: Uint8Array): unknown;
    digest(encoding: 'hex'): string;
  };
}

export interface RandomLibrary {
  getRandomValues(bytes: Uint8Array<ArrayBuffer>): Uint8Array;
  randomUUID(): string;
}

export function createCryptoProvider(
  ciphers: CipherLibrary,
  random: RandomLibrary,
): CryptoProvider {
  return {
    getRandomBytes: (length) => random.getRandomValues(new Uint8Array(length)),
    createUuid: () => random.randomUUID().toLowerCase(),

    createEncryptor(key, iv, additionalData) {
      const cipher = ciphers.createCipheriv('aes-256-gcm', key, iv);
      cipher.setAAD(additionalData);
      return {
        update: (plaintext) => toPlainBytes(cipher.update(plaintext)),
        computeTag() {
          cipher.final();
          return toPlainBytes(cipher.getAuthTag());
        },
      };
    },

    createDecryptor(key, iv, additionalData) {
      const decipher = ciphers.createDecipheriv('aes-256-gcm', key, iv);
      decipher.setAAD(additionalData);
      return {
        update: (ciphertext) => toPlainBytes(decipher.update(ciphertext)),
        verifyTag(tag) {
          // setAuthTag accepts a truncated tag, which would weaken the check.
          if (tag.length !== TAG_SIZE_BYTES) return false;
          decipher.setAuthTag(tag);
          try {
            decipher.final();
            return true;
          } catch {
            return false;
          }
        },
      };
    },

    decryptCtr: (key, counterBlock, ciphertext) =>
      toPlainBytes(ciphers.createDecipheriv('aes-256-ctr', key, counterBlock).update(ciphertext)),

    createSha256() {
      const hash = ciphers.createHash('sha256');
      return {
        update: (bytes) => void hash.update(bytes),
        computeHexDigest: () => hash.digest('hex'),
      };
    },
  };
}
