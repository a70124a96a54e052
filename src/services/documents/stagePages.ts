// A picker can return after the app has locked, so staging needs no key. `importStagedPages`
// encrypts the staged files once the vault is unlocked.
import { selectPendingImports, upsertPendingImport, type PendingImport } from '../../db/drafts';
import type { PageRequest } from '../../domain/drafts';
import { MAX_PAGE_SIZE_BYTES } from '../../domain/pages';
import type { Platform } from '../../platform';
import type { SqlExecutor } from '../../platform/database';
import { StorageFullError, TEMPORARY_DIRECTORY, type FileStore } from '../../platform/storage';
import type { PickedFile, Pickers } from '../../platform/transfer';
import { usePickerStore } from '../../store/pickerStore';
import { decodeUtf8, encodeUtf8 } from '../../utils/bytes';
import {
  assertFreeSpace,
  collectBytes,
  discardPaths,
  getFileSize,
  readFileChunks,
  writeFile,
} from '../../utils/streams';

export const IMPORTS_DIRECTORY = `${TEMPORARY_DIRECTORY}/imports`;
/** Written last, so its presence means that staging is complete. */
const FILE_LIST_NAME = 'files.json';

export type RejectionReason = 'empty' | 'tooLarge' | 'unsupported' | 'unreadable' | 'unconvertible';

export type StagedFile = { name: string | null } & ({ path: string } | { reason: RejectionReason });

export function getStagingDirectory(importId: string): string {
  return `${IMPORTS_DIRECTORY}/${importId}`;
}

export async function findPendingImport(
  executor: SqlExecutor,
  draftId: string,
): Promise<PendingImport | null> {
  return (await selectPendingImports(executor)).find((row) => row.draftId === draftId) ?? null;
}

export async function findStagingDirectory(
  executor: SqlExecutor,
  draftId: string,
): Promise<string | null> {
  const pendingImport = await findPendingImport(executor, draftId);
  return pendingImport && getStagingDirectory(pendingImport.id);
}

async function stageFile(
  { files, pickers }: Platform,
  file: PickedFile,
  path: string,
): Promise<StagedFile> {
  const { name } = file;
  const expectedBytes = file.sizeBytes ?? 0;
  if (expectedBytes > MAX_PAGE_SIZE_BYTES) return { name, reason: 'tooLarge' };
  // The staged copy and its ciphertext exist together for a moment.
  assertFreeSpace(files, 2 * expectedBytes);
  try {
    await pickers.importFile(file, path);
  } catch (error) {
    if (error instanceof StorageFullError) throw error;
    return { name, reason: 'unreadable' };
  }
  return getFileSize(files, path) < expectedBytes ? { name, reason: 'unreadable' } : { name, path };
}

async function stageFiles(
  platform: Platform,
  importId: string,
  pickedFiles: readonly PickedFile[],
): Promise<void> {
  if (pickedFiles.length === 0) return;
  const directory = getStagingDirectory(importId);
  try {
    const stagedFiles: StagedFile[] = [];
    for (const [index, file] of pickedFiles.entries()) {
      stagedFiles.push(await stageFile(platform, file, `${directory}/${index}`));
    }
    await writeFile(platform.files, `${directory}/${FILE_LIST_NAME}`, [
      encodeUtf8(JSON.stringify(stagedFiles)),
    ]);
    // The draft can be discarded during a slow copy.
    const pendingImports = await selectPendingImports(platform.database);
    if (!pendingImports.some(({ id }) => id === importId))
      discardPaths(platform.files, [directory]);
  } catch (error) {
    discardPaths(platform.files, [directory]);
    throw error;
  } finally {
    for (const file of pickedFiles) platform.pickers.discardFile(file);
  }
}

/** Returns null when the picker is still open, was cancelled, or staging was interrupted. */
export async function readStagedFiles(
  files: FileStore,
  importId: string,
): Promise<StagedFile[] | null> {
  const path = `${getStagingDirectory(importId)}/${FILE_LIST_NAME}`;
  if (!files.hasFile(path)) return null;
  const listJson = decodeUtf8(await collectBytes(readFileChunks(files, path)));
  try {
    return JSON.parse(listJson) as StagedFile[];
  } catch {
    return null;
  }
}

function openPicker(
  pickers: Pickers,
  { source, replacedPageId }: PageRequest,
): Promise<PickedFile[]> {
  const options = { allowsMultiple: replacedPageId === null };
  if (source === 'camera') return pickers.capturePhoto();
  return source === 'photos' ? pickers.pickPhotos(options) : pickers.pickFiles(options);
}

/** Opens the camera or a picker and stages its result for the draft. */
export async function pickPages(
  platform: Platform,
  draftId: string,
  request: PageRequest,
): Promise<void> {
  if (usePickerStore.getState().isPicking) return;
  usePickerStore.setState({ isPicking: true });
  try {
    const id = platform.crypto.createUuid();
    await upsertPendingImport(platform.database, { id, draftId, ...request });
    await stageFiles(platform, id, await openPicker(platform.pickers, request));
  } finally {
    usePickerStore.setState((state) => ({
      isPicking: false,
      finishedPickCount: state.finishedPickCount + 1,
    }));
  }
}

/** Stages the photos of a picker whose activity Android destroyed. */
export async function recoverPendingPhotos(platform: Platform): Promise<void> {
  usePickerStore.setState({ isPicking: false });
  const photos = await platform.pickers.takePendingPhotos();
  const [pendingImport] = await selectPendingImports(platform.database);
  if (pendingImport) await stageFiles(platform, pendingImport.id, photos);
}
