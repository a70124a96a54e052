import { throwIfAborted } from '../utils/scheduling';
import { collectBytes, type ByteSource } from '../utils/streams';
import type { KitCard } from './card';
import type { KitPlatform } from './container';
import { openContainer } from './containerReader';
import { createContentError } from './errors';
import type { KitIdentity } from './identity';
import { MANIFEST_PATH, parseManifest, type KitManifest, type ManifestPage } from './manifest';
import { readZipDirectory } from './zipDirectory';
import { readEntryChunks } from './zipEntryReader';

/** Decrypts on demand from the kit file, which must stay in place. It holds no file handle. */
export interface OpenedKit {
  identity: KitIdentity;
  manifest: KitManifest;
  getPageSource(page: ManifestPage): ByteSource;
  /** The whole decrypted ZIP. */
  zipSource: ByteSource;
}

export interface OpenKitOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

async function verifyTag(
  zipSource: ByteSource,
  { signal, onProgress }: OpenKitOptions,
): Promise<void> {
  let readBytes = 0;
  for await (const chunk of zipSource.readChunks()) {
    throwIfAborted(signal);
    readBytes += chunk.length;
    onProgress?.(readBytes / zipSource.sizeBytes);
  }
}

/**
 * Authenticates the whole file at `path`, then reads its manifest. Throws KitError for an invalid
 * file or a wrong card and CancelledError on abort. FileStore errors propagate unchanged.
 */
export async function openKit(
  platform: KitPlatform,
  path: string,
  card: KitCard,
  options: OpenKitOptions = {},
): Promise<OpenedKit> {
  const { identity, zipSource, zipReader } = openContainer(platform, path, card);
  await verifyTag(zipSource, options);
  const entries = await readZipDirectory(zipReader);

  function getEntrySource(entryPath: string): ByteSource {
    const entry = entries.get(entryPath);
    if (!entry) throw createContentError(`Missing ZIP entry: path=${entryPath}`);
    return { sizeBytes: entry.sizeBytes, readChunks: () => readEntryChunks(zipReader, entry) };
  }

  const manifestBytes = await collectBytes(getEntrySource(MANIFEST_PATH).readChunks());
  const manifest = await parseManifest(manifestBytes);
  for (const page of manifest.documents.flatMap((document) => document.pages)) {
    const { sizeBytes } = getEntrySource(page.path);
    if (sizeBytes !== page.sizeBytes) {
      throw createContentError(
        `Expected ${page.sizeBytes} bytes: path=${page.path} actual=${sizeBytes}`,
      );
    }
  }
  throwIfAborted(options.signal);
  return { identity, manifest, getPageSource: (page) => getEntrySource(page.path), zipSource };
}
