import type { CryptoProvider } from '../platform/crypto';
import { concatBytes, decodeUtf8, encodeUtf8 } from '../utils/bytes';

export const KEY_SIZE_BYTES = 32;
export const IV_SIZE_BYTES = 12;
export const TAG_SIZE_BYTES = 16;

/** Where a ciphertext is stored. It is authenticated, so ciphertexts cannot be swapped. */
export interface RecordLocation {
  table: string;
  rowId: string;
  field: string;
}

export class DecryptionError extends Error {
  constructor({ table, rowId, field }: RecordLocation) {
    super(
      `Ciphertext is missing or fails authentication: table=${table} rowId=${rowId} field=${field}`,
    );
  }
}

export function encodeLocation({ table, rowId, field }: RecordLocation): Uint8Array {
  return encodeUtf8(`${table}:${rowId}:${field}`);
}

/** Returns `IV || ciphertext || tag`, with a random IV. */
export function encryptRecord(
  crypto: CryptoProvider,
  key: Uint8Array,
  location: RecordLocation,
  plaintext: Uint8Array,
): Uint8Array {
  const iv = crypto.getRandomBytes(IV_SIZE_BYTES);
  const encryptor = crypto.createEncryptor(key, iv, encodeLocation(location));
  return concatBytes([iv, encryptor.update(plaintext), encryptor.computeTag()]);
}

export function decryptRecord(
  crypto: CryptoProvider,
  key: Uint8Array,
  location: RecordLocation,
  record: Uint8Array,
): Uint8Array {
  if (record.length < IV_SIZE_BYTES + TAG_SIZE_BYTES) throw new DecryptionError(location);
  const iv = record.subarray(0, IV_SIZE_BYTES);
  const decryptor = crypto.createDecryptor(key, iv, encodeLocation(location));
  const plaintext = decryptor.update(record.subarray(IV_SIZE_BYTES, -TAG_SIZE_BYTES));
  if (!decryptor.verifyTag(record.subarray(-TAG_SIZE_BYTES))) throw new DecryptionError(location);
  return plaintext;
}

export interface RowCipher {
  encryptField(field: string, text: string): Uint8Array;
  /** Returns null when `record` fails authentication. */
  tryDecryptField(field: string, record: Uint8Array): string | null;
}

/** Encrypts and decrypts the text fields of one row. */
export function createRowCipher(
  crypto: CryptoProvider,
  key: Uint8Array,
  table: string,
  rowId: string,
): RowCipher {
  return {
    encryptField: (field, text) =>
      encryptRecord(crypto, key, { table, rowId, field }, encodeUtf8(text)),
    tryDecryptField(field, record) {
      try {
        return decodeUtf8(decryptRecord(crypto, key, { table, rowId, field }, record));
      } catch (error) {
        if (error instanceof DecryptionError) return null;
        throw error;
      }
    },
  };
}
