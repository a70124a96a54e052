import { StorageFullError, type FileStore } from '../platform/storage';
import { concatBytes } from './bytes';
import { yieldIfDue } from './scheduling';

export const CHUNK_SIZE_BYTES = 1024 * 1024;

/** Left free for the database journal and the system. */
const FREE_SPACE_MARGIN_BYTES = 20 * 1024 * 1024;

export type ByteStream = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/** Content that is read on demand, any number of times. */
export interface ByteSource {
  sizeBytes: number;
  /** The chunks are authenticated only once the stream has ended without an error. */
  readChunks(): ByteStream;
}

export async function* readFileChunks(files: FileStore, path: string): AsyncGenerator<Uint8Array> {
  const reader = files.openReader(path);
  try {
    for (let offset = 0; offset < reader.sizeBytes; offset += CHUNK_SIZE_BYTES) {
      yield reader.read(offset, Math.min(CHUNK_SIZE_BYTES, reader.sizeBytes - offset));
      await yieldIfDue();
    }
  } finally {
    reader.close();
  }
}

/** Opens the file for this read alone. Returns fewer than `length` bytes only at its end. */
export function readFileRange(
  files: FileStore,
  path: string,
  offset: number,
  length: number,
): Uint8Array {
  const reader = files.openReader(path);
  try {
    return reader.read(offset, length);
  } finally {
    reader.close();
  }
}

export function getFileSize(files: FileStore, path: string): number {
  const reader = files.openReader(path);
  reader.close();
  return reader.sizeBytes;
}

/** Writes and syncs a new file. Any failure, in `chunks` included, removes the partial file. */
export async function writeFile(files: FileStore, path: string, chunks: ByteStream): Promise<void> {
  const writer = files.createWriter(path);
  try {
    try {
      for await (const chunk of chunks) writer.write(chunk);
    } finally {
      writer.close();
    }
    await files.syncFile(path);
  } catch (error) {
    discardPaths(files, [path]);
    throw error;
  }
}

/** Removes paths that no row refers to. A failure is ignored: the next launch removes them. */
export function discardPaths(files: FileStore, paths: readonly string[]): void {
  for (const path of paths) {
    try {
      files.removePath(path);
    } catch {
      continue;
    }
  }
}

export async function collectBytes(chunks: ByteStream): Promise<Uint8Array> {
  const collectedChunks: Uint8Array[] = [];
  for await (const chunk of chunks) collectedChunks.push(chunk);
  return concatBytes(collectedChunks);
}

/** Throws StorageFullError unless `requiredBytes` and a margin are free. */
export function assertFreeSpace(files: FileStore, requiredBytes: number): void {
  const missingBytes = requiredBytes + FREE_SPACE_MARGIN_BYTES - files.getAvailableBytes();
  if (missingBytes > 0) throw new StorageFullError(missingBytes);
}
