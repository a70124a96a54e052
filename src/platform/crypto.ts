export interface Encryptor {
  /** Returns ciphertext of the same length as `plaintext`. */
  update(plaintext: Uint8Array): Uint8Array;
  /** Ends the message and returns its 16-byte tag. */
  computeTag(): Uint8Array;
}

export interface Decryptor {
  /** Returns plaintext of the same length, which is unauthenticated until `verifyTag` succeeds. */
  update(ciphertext: Uint8Array): Uint8Array;
  /** Ends the message. Returns false unless `tag` has 16 bytes and matches. */
  verifyTag(tag: Uint8Array): boolean;
}

export interface Hasher {
  update(bytes: Uint8Array): void;
  computeHexDigest(): string;
}

/** AES-256-GCM, AES-256-CTR, SHA-256 and secure randomness. Every call blocks the JS thread. */
export interface CryptoProvider {
  getRandomBytes(length: number): Uint8Array;
  /** Returns a lower-case UUID v4. */
  createUuid(): string;
  createEncryptor(key: Uint8Array, iv: Uint8Array, additionalData: Uint8Array): Encryptor;
  createDecryptor(key: Uint8Array, iv: Uint8Array, additionalData: Uint8Array): Decryptor;
  decryptCtr(key: Uint8Array, counterBlock: Uint8Array, ciphertext: Uint8Array): Uint8Array;
  createSha256(): Hasher;
}
