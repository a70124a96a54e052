import type { Platform } from '../../platform';
import { TEMPORARY_DIRECTORY } from '../../platform/storage';
import type { ExternalDirectory } from '../../platform/transfer';
import { CancelledError } from '../../utils/scheduling';
import { assertFreeSpace, discardPaths, writeFile } from '../../utils/streams';
import { lockIfTimedOut } from '../lock/autoLock';
import { ensureUnlocked } from '../lock/unlock';
import type { ExportAccess, ExportFile } from './exportFiles';

export const SCRATCH_DIRECTORY = `${TEMPORARY_DIRECTORY}/scratch`;

/** Runs `task` with an unused path ending in `fileName`, and removes that file afterwards. */
export async function runWithScratchPath<Result>(
  { crypto, files }: Platform,
  fileName: string,
  task: (path: string) => Promise<Result>,
): Promise<Result> {
  const directory = `${SCRATCH_DIRECTORY}/${crypto.createUuid()}`;
  try {
    return await task(`${directory}/${fileName}`);
  } finally {
    discardPaths(files, [directory]);
  }
}

/** Throws CancelledError when the picker is cancelled. */
export async function pickOutputDirectory(
  platform: Platform,
  { isProtected }: ExportAccess,
): Promise<ExternalDirectory> {
  const directory = await platform.exporter.pickDirectory();
  if (!directory) throw new CancelledError();
  // Android can deliver the picker's result before it reports that the app is active.
  lockIfTimedOut(platform.clock);
  if (isProtected) await ensureUnlocked(platform, 'Unlock to finish saving');
  return directory;
}

/** Saves a plaintext copy of `file` in a directory that the user chooses. */
export async function saveFile(
  platform: Platform,
  file: ExportFile,
  access: ExportAccess,
): Promise<void> {
  assertFreeSpace(platform.files, file.sizeBytes);
  const outputDirectory = await pickOutputDirectory(platform, access);
  await runWithScratchPath(platform, file.name, async (path) => {
    await writeFile(platform.files, path, file.readChunks());
    await outputDirectory.saveFile(path, file.mimeType);
  });
}

/** Saves `html` as a PDF in a directory that the user chooses, and keeps no copy. */
export async function savePdf(platform: Platform, html: string, fileName: string): Promise<void> {
  const outputDirectory = await pickOutputDirectory(platform, { isProtected: true });
  await runWithScratchPath(platform, fileName, async (path) => {
    await platform.printer.writePdf(html, path);
    await outputDirectory.saveFile(path, 'application/pdf');
  });
}
