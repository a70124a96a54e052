import { getTotalSize } from '../domain/pages';
import { throwIfAborted } from '../utils/scheduling';
import { discardPaths, type ByteStream } from '../utils/streams';
import { writeKitContainer, type KitPlatform, type KitTarget, type WrittenKit } from './container';
import type { KitContents, KitDocument } from './contents';
import { listKitEntries } from './entries';
import { areEntriesWithinLimits } from './limits';
import { generateZipChunks } from './zipWriter';

export interface WriteProgress {
  /** The number of documents that are completely written. */
  documentCount: number;
  /** The share of page bytes that has been read, from 0 to 1. */
  fraction: number;
}

export interface WriteKitOptions extends KitTarget {
  contents: KitContents;
  signal?: AbortSignal;
  onProgress?: (progress: WriteProgress) => void;
}

async function* observeChunks(
  chunks: ByteStream,
  onChunk: (chunk: Uint8Array) => void,
): AsyncGenerator<Uint8Array> {
  for await (const chunk of chunks) {
    onChunk(chunk);
    yield chunk;
  }
}

/** Returns documents whose pages check `signal` and report progress as they are read. */
function observeDocuments({ contents, signal, onProgress }: WriteKitOptions): KitDocument[] {
  const totalBytes = getTotalSize(contents.documents.flatMap((document) => document.pages));
  let readBytes = 0;

  return contents.documents.map((document, documentIndex) => ({
    ...document,
    pages: document.pages.map((page) => ({
      ...page,
      readChunks: () =>
        observeChunks(page.readChunks(), (chunk) => {
          throwIfAborted(signal);
          readBytes += chunk.length;
          onProgress?.({ documentCount: documentIndex, fraction: readBytes / (totalBytes || 1) });
        }),
    })),
  }));
}

/**
 * Streams `contents` into a new, synced kit file. A failure or an abort leaves no file.
 * An error of a page's stream propagates unchanged, and an abort throws CancelledError.
 */
export async function writeKit(
  platform: KitPlatform,
  options: WriteKitOptions,
): Promise<WrittenKit> {
  const { path, identity, key, contents, signal, onProgress } = options;
  const documentCount = contents.documents.length;
  const entries = listKitEntries(identity, { ...contents, documents: observeDocuments(options) });
  if (!areEntriesWithinLimits(entries)) {
    throw new RangeError(`contents exceed the limits of the format: entryCount=${entries.length}`);
  }

  const zipChunks = observeChunks(generateZipChunks(entries), () => throwIfAborted(signal));
  const writtenKit = await writeKitContainer(platform, { path, identity, key, zipChunks });
  try {
    // The signal may have been aborted during the sync.
    throwIfAborted(signal);
    onProgress?.({ documentCount, fraction: 1 });
  } catch (error) {
    discardPaths(platform.files, [path]);
    throw error;
  }
  return writtenKit;
}
