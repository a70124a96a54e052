import type { Platform } from '../platform';
import { IV_SIZE_BYTES } from '../security/records';
import { concatBytes, encodeUtf8 } from '../utils/bytes';
import { yieldIfDue } from '../utils/scheduling';
import { writeFile, type ByteStream } from '../utils/streams';
import { encodeHeader, MAGIC } from './header';
import type { KitIdentity } from './identity';

export type KitPlatform = Pick<Platform, 'crypto' | 'files'>;

export interface KitTarget {
  /** FileStore path of the new file. */
  path: string;
  identity: KitIdentity;
  key: Uint8Array;
}

export interface WrittenKit {
  /** Hexadecimal digest of the whole file. */
  sha256: string;
  sizeBytes: number;
}

/** Encrypts `zipChunks` under a random IV into a new, synced file. A failure leaves no file. */
export async function writeKitContainer(
  { crypto, files }: KitPlatform,
  { path, identity, key, zipChunks }: KitTarget & { zipChunks: ByteStream },
): Promise<WrittenKit> {
  const iv = crypto.getRandomBytes(IV_SIZE_BYTES);
  const headerBytes = encodeHeader(identity, iv);
  const encryptor = crypto.createEncryptor(key, iv, headerBytes);
  const hasher = crypto.createSha256();
  let sizeBytes = 0;

  function recordChunk(chunk: Uint8Array): Uint8Array {
    hasher.update(chunk);
    sizeBytes += chunk.length;
    return chunk;
  }

  async function* generateFileChunks(): AsyncGenerator<Uint8Array> {
    yield recordChunk(concatBytes([encodeUtf8(MAGIC), headerBytes]));
    for await (const chunk of zipChunks) {
      yield recordChunk(encryptor.update(chunk));
      await yieldIfDue();
    }
    yield recordChunk(encryptor.computeTag());
  }

  await writeFile(files, path, generateFileChunks());
  return { sha256: hasher.computeHexDigest(), sizeBytes };
}
