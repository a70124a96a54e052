import { selectLatestKits, updateKitRecord } from '../../db/kitRecords';
import type { KitRecord } from '../../domain/kitRecords';
import { getKitFileName } from '../../kit/identity';
import type { Platform } from '../../platform';
import type { Database } from '../../platform/database';
import type { ExternalFile } from '../../platform/transfer';
import { assertFreeSpace, readFileChunks } from '../../utils/streams';
import { pickOutputDirectory, runWithScratchPath } from '../export/saveFile';
import { getKitIdentity } from './kitCard';

const KIT_MIME_TYPE = 'application/octet-stream';

export class SavedCopyMismatchError extends Error {
  constructor(expectedSha256: string, actualSha256: string) {
    super(`Expected the saved copy to have SHA-256 ${expectedSha256}, got ${actualSha256}`);
  }
}

export class KitFileMissingError extends Error {
  constructor(kitId: string) {
    super(`The app no longer has the kit file: kitId=${kitId}`);
  }
}

/** Returns false, and changes nothing, when `kitId` is not the latest kit of a vault. */
function editLatestKit(
  database: Database,
  kitId: string,
  editKit: (kit: KitRecord) => KitRecord,
): Promise<boolean> {
  return database.runTransaction(async (transaction) => {
    const kit = (await selectLatestKits(transaction)).find(({ id }) => id === kitId);
    if (kit) await updateKitRecord(transaction, editKit(kit));
    return kit !== undefined;
  });
}

export function getKitFilePath({ files }: Platform, kit: KitRecord): string {
  const path = `${kit.fileDirectory}/${getKitFileName(getKitIdentity(kit))}`;
  if (kit.fileDirectory === null || !files.hasFile(path)) throw new KitFileMissingError(kit.id);
  return path;
}

function hashSavedCopy(platform: Platform, savedFile: ExternalFile): Promise<string> {
  return runWithScratchPath(platform, 'saved-copy', async (path) => {
    await savedFile.copyTo(path);
    const hasher = platform.crypto.createSha256();
    for await (const chunk of readFileChunks(platform.files, path)) hasher.update(chunk);
    return hasher.computeHexDigest();
  });
}

/** Saves the kit file in a directory that the owner chooses, and checks the copy's SHA-256. */
export async function saveKitFile(platform: Platform, kit: KitRecord): Promise<void> {
  const path = getKitFilePath(platform, kit);
  assertFreeSpace(platform.files, kit.fileSizeBytes);
  const outputDirectory = await pickOutputDirectory(platform, { isProtected: true });
  const savedFile = await outputDirectory.saveFile(path, KIT_MIME_TYPE);
  const savedSha256 = await hashSavedCopy(platform, savedFile);
  if (savedSha256 !== kit.fileSha256) {
    savedFile.removeFile();
    throw new SavedCopyMismatchError(kit.fileSha256, savedSha256);
  }
  await editLatestKit(platform.database, kit.id, (latestKit) => ({
    ...latestKit,
    fileSaveStatus: 'verified',
  }));
}

/** The sheet cannot report success, so the owner confirms with `confirmKitFileShared`. */
export async function shareKitFile(platform: Platform, kit: KitRecord): Promise<void> {
  await platform.exporter.shareFile(getKitFilePath(platform, kit), KIT_MIME_TYPE);
}

export async function confirmKitFileShared({ database }: Platform, kitId: string): Promise<void> {
  await editLatestKit(database, kitId, (kit) =>
    kit.fileSaveStatus === 'unsaved' ? { ...kit, fileSaveStatus: 'confirmed' } : kit,
  );
}

export async function confirmCardPrinted(
  { clock, database }: Platform,
  kitId: string,
): Promise<void> {
  await editLatestKit(database, kitId, (kit) => ({
    ...kit,
    cardPrintedAt: clock.getNow().toISOString(),
  }));
}

/** A passed test also proves that the file was saved. Returns false for an older or foreign kit. */
export function recordKitTest({ clock, database }: Platform, kitId: string): Promise<boolean> {
  return editLatestKit(database, kitId, (kit) => ({
    ...kit,
    fileSaveStatus: 'verified',
    testedAt: clock.getNow().toISOString(),
  }));
}
