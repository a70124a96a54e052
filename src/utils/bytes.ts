// The entry point installs the global Buffer; on a phone its base64 codec is native.

/** Returns a Buffer that shares the memory of `bytes`. */
function toBuffer(bytes: Uint8Array): Buffer {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Returns a plain Uint8Array that shares the memory of `bytes`. */
export function toPlainBytes(bytes: Uint8Array): Uint8Array {
  return new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function encodeUtf8(text: string): Uint8Array {
  return toPlainBytes(Buffer.from(text, 'utf8'));
}

export function decodeUtf8(bytes: Uint8Array): string {
  return toBuffer(bytes).toString('utf8');
}

export function encodeBase64(bytes: Uint8Array): string {
  return toBuffer(bytes).toString('base64');
}

export function decodeBase64(text: string): Uint8Array {
  return toPlainBytes(Buffer.from(text, 'base64'));
}

export function encodeHex(bytes: Uint8Array): string {
  return toBuffer(bytes).toString('hex');
}

export function decodeHex(text: string): Uint8Array {
  return toPlainBytes(Buffer.from(text, 'hex'));
}

export function concatBytes(chunks: readonly Uint8Array[]): Uint8Array {
  return toPlainBytes(Buffer.concat(chunks));
}
