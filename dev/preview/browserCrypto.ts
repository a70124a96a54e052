// WebCrypto is asynchronous and has no incremental mode, so the preview uses the noble libraries.
import { ctr, gcm } from '@noble/ciphers/aes.js';
import { equalBytes } from '@noble/ciphers/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';

import type { CryptoProvider } from '../../src/platform/crypto';
import { TAG_SIZE_BYTES } from '../../src/security/records';
import { concatBytes, encodeHex } from '../../src/utils/bytes';

const BLOCK_SIZE_BYTES = 16;
const FIRST_GCM_COUNTER = 2;

/** Returns a function that XORs consecutive chunks with GCM's keystream. */
function createKeystream(key: Uint8Array, iv: Uint8Array): (chunk: Uint8Array) => Uint8Array {
  let offset = 0;
  return (chunk) => {
    const counterBlock = Buffer.alloc(BLOCK_SIZE_BYTES);
    counterBlock.set(iv);
    counterBlock.writeUInt32BE(
      FIRST_GCM_COUNTER + Math.floor(offset / BLOCK_SIZE_BYTES),
      iv.length,
    );
    const padding = new Uint8Array(offset % BLOCK_SIZE_BYTES);
    offset += chunk.length;
    return ctr(key, counterBlock)
      .encrypt(concatBytes([padding, chunk]))
      .subarray(padding.length);
  };
}

function computeTag(
  key: Uint8Array,
  iv: Uint8Array,
  additionalData: Uint8Array,
  plaintextChunks: Uint8Array[],
): Uint8Array {
  return gcm(key, iv, additionalData).encrypt(concatBytes(plaintextChunks)).slice(-TAG_SIZE_BYTES);
}

export const browserCrypto: CryptoProvider = {
  getRandomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
  createUuid: () => crypto.randomUUID(),

  createEncryptor(key, iv, additionalData) {
    const applyKeystream = createKeystream(key, iv);
    const plaintextChunks: Uint8Array[] = [];
    return {
      update(plaintext) {
        plaintextChunks.push(plaintext);
        return applyKeystream(plaintext);
      },
      computeTag: () => computeTag(key, iv, additionalData, plaintextChunks),
    };
  },

  createDecryptor(key, iv, additionalData) {
    const applyKeystream = createKeystream(key, iv);
    const plaintextChunks: Uint8Array[] = [];
    return {
      update(ciphertext) {
        const plaintext = applyKeystream(ciphertext);
        plaintextChunks.push(plaintext);
        return plaintext;
      },
      verifyTag: (tag) => equalBytes(tag, computeTag(key, iv, additionalData, plaintextChunks)),
    };
  },

  decryptCtr: (key, counterBlock, ciphertext) => ctr(key, counterBlock).decrypt(ciphertext),

  createSha256() {
    const hash = sha256.create();
    return {
      update: (bytes) => void hash.update(bytes),
      computeHexDigest: () => encodeHex(hash.digest()),
    };
  },
};
