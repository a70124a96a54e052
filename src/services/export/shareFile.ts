import type { Platform } from '../../platform';
import { TEMPORARY_DIRECTORY } from '../../platform/storage';
import { assertFreeSpace, discardPaths, writeFile } from '../../utils/streams';
import { ensureUnlocked } from '../lock/unlock';
import type { ExportAccess, ExportFile } from './exportFiles';

/** Each child is a directory named `{Unix milliseconds}_{random ID}`. */
export const SHARED_DIRECTORY = `${TEMPORARY_DIRECTORY}/shared`;

const SHARED_FILE_LIFETIME_MS = 10 * 60 * 1000;

/** Opens the share sheet with a plaintext copy of `file`. */
export async function shareFile(
  platform: Platform,
  file: ExportFile,
  { isProtected }: ExportAccess,
): Promise<void> {
  const { clock, crypto, exporter, files } = platform;
  assertFreeSpace(files, file.sizeBytes);
  const directory = `${SHARED_DIRECTORY}/${clock.getNow().getTime()}_${crypto.createUuid()}`;
  const path = `${directory}/${file.name}`;
  try {
    await writeFile(files, path, file.readChunks());
    if (isProtected) await ensureUnlocked(platform, 'Unlock to finish sharing');
    await exporter.shareFile(path, file.mimeType);
  } catch (error) {
    discardPaths(files, [directory]);
    throw error;
  }
  if (!exporter.isFileReadAfterSharing) discardPaths(files, [directory]);
}

/** Removes the shared copies that the receiving app has had time to read. */
export function removeExpiredSharedFiles({ clock, files }: Platform): void {
  const nowMs = clock.getNow().getTime();
  const expiredNames = files
    .listDirectory(SHARED_DIRECTORY)
    .filter((name) => Math.abs(nowMs - parseInt(name, 10)) >= SHARED_FILE_LIFETIME_MS);
  discardPaths(
    files,
    expiredNames.map((name) => `${SHARED_DIRECTORY}/${name}`),
  );
}
