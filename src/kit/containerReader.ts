import { IV_SIZE_BYTES, TAG_SIZE_BYTES } from '../security/records';
import { yieldIfDue } from '../utils/scheduling';
import { CHUNK_SIZE_BYTES, getFileSize, readFileRange, type ByteSource } from '../utils/streams';
import type { KitCard } from './card';
import type { KitPlatform } from './container';
import { createContentError, KitError } from './errors';
import { MAGIC_SIZE_BYTES, MAX_HEADER_SIZE_BYTES, parseHeader } from './header';
import type { KitIdentity } from './identity';
import { MAX_KIT_SIZE_BYTES } from './limits';
import { hasSignature, LOCAL_HEADER, SIGNATURE_SIZE_BYTES } from './zipRecords';

const AES_BLOCK_SIZE_BYTES = 16;
/** GCM encrypts block n under the counter block `IV || uint32(n + 2)` (NIST SP 800-38D, 7.1). */
const FIRST_GCM_COUNTER = 2;

export interface RangeReader {
  sizeBytes: number;
  /** Returns exactly `length` bytes or throws. */
  readRange(offset: number, length: number): Uint8Array;
}

export interface KitContainer {
  identity: KitIdentity;
  /** The whole ZIP. Each pass ends by verifying the tag. */
  zipSource: ByteSource;
  /** Unauthenticated ranges of the ZIP. Use it only after a complete pass over `zipSource`. */
  zipReader: RangeReader;
}

export async function* readRangeChunks(
  reader: RangeReader,
  startOffset: number,
  endOffset: number,
): AsyncGenerator<Uint8Array> {
  for (let offset = startOffset; offset < endOffset; offset += CHUNK_SIZE_BYTES) {
    yield reader.readRange(offset, Math.min(CHUNK_SIZE_BYTES, endOffset - offset));
    await yieldIfDue();
  }
}

/** Holds no handle between reads, so that an abandoned stream leaks none. */
function readExactRange(
  files: KitPlatform['files'],
  path: string,
  offset: number,
  length: number,
): Uint8Array {
  const bytes = readFileRange(files, path, offset, length);
  if (bytes.length === length) return bytes;
  throw new KitError(
    { code: 'read_failed' },
    `Expected ${length} bytes: offset=${offset} actual=${bytes.length}`,
  );
}

function createPlaintextReader(
  crypto: KitPlatform['crypto'],
  key: Uint8Array,
  iv: Uint8Array,
  ciphertext: RangeReader,
): RangeReader {
  const { sizeBytes } = ciphertext;
  return {
    sizeBytes,
    readRange(offset, length) {
      if (offset + length > sizeBytes) {
        throw createContentError(
          `Range exceeds the ZIP: offset=${offset} length=${length} sizeBytes=${sizeBytes}`,
        );
      }
      if (length === 0) return new Uint8Array();
      const counter = FIRST_GCM_COUNTER + Math.floor(offset / AES_BLOCK_SIZE_BYTES);
      const counterBlock = new Uint8Array(AES_BLOCK_SIZE_BYTES);
      counterBlock.set(iv);
      new DataView(counterBlock.buffer).setUint32(IV_SIZE_BYTES, counter);
      const offsetInBlock = offset % AES_BLOCK_SIZE_BYTES;
      const blocks = ciphertext.readRange(offset - offsetInBlock, offsetInBlock + length);
      return crypto.decryptCtr(key, counterBlock, blocks).subarray(offsetInBlock);
    },
  };
}

/** The check only selects the error that the user sees. It authenticates nothing. */
function assertKeyMatches(zipReader: RangeReader, card: KitCard, identity: KitIdentity): void {
  if (hasSignature(LOCAL_HEADER, zipReader.readRange(0, SIGNATURE_SIZE_BYTES), 0)) return;
  const isOtherKit = card.kitId !== null && card.kitId !== identity.kitId;
  throw new KitError(
    {
      code: isOtherKit ? 'kit_id_mismatch' : 'wrong_key',
      fileKitId: identity.kitId,
      fileBuiltAt: identity.builtAt,
    },
    `The plaintext has no ZIP signature: cardKitId=${card.kitId} fileKitId=${identity.kitId}`,
  );
}

/** Checks the header and the key. Reads about 4 KiB, whatever the size of the file. */
export function openContainer(
  { crypto, files }: KitPlatform,
  path: string,
  card: KitCard,
): KitContainer {
  const fileSizeBytes = getFileSize(files, path);
  const startLength = Math.min(fileSizeBytes, MAGIC_SIZE_BYTES + MAX_HEADER_SIZE_BYTES);
  const header = parseHeader(readExactRange(files, path, 0, startLength));
  const ciphertextOffset = MAGIC_SIZE_BYTES + header.bytes.length;
  const tagOffset = fileSizeBytes - TAG_SIZE_BYTES;
  const sizeBytes = tagOffset - ciphertextOffset;
  if (sizeBytes < SIGNATURE_SIZE_BYTES) {
    throw new KitError(
      { code: 'corrupt_file', isKeyVerified: false },
      `The file ends before its tag: fileSizeBytes=${fileSizeBytes}`,
    );
  }

  const ciphertext: RangeReader = {
    sizeBytes,
    readRange: (offset, length) => readExactRange(files, path, ciphertextOffset + offset, length),
  };
  const zipReader = createPlaintextReader(crypto, card.key, header.iv, ciphertext);
  assertKeyMatches(zipReader, card, header.identity);
  if (fileSizeBytes > MAX_KIT_SIZE_BYTES) {
    throw createContentError(`fileSizeBytes=${fileSizeBytes} exceeds ${MAX_KIT_SIZE_BYTES}`);
  }

  async function* readChunks(): AsyncGenerator<Uint8Array> {
    const decryptor = crypto.createDecryptor(card.key, header.iv, header.bytes);
    for await (const chunk of readRangeChunks(ciphertext, 0, sizeBytes)) {
      yield decryptor.update(chunk);
    }
    if (!decryptor.verifyTag(readExactRange(files, path, tagOffset, TAG_SIZE_BYTES))) {
      throw createContentError('The GCM tag does not match');
    }
  }

  return { identity: header.identity, zipSource: { sizeBytes, readChunks }, zipReader };
}
