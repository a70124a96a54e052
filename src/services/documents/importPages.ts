import { Mutex } from 'async-mutex';

import { deletePendingImport, type PendingImport } from '../../db/drafts';
import { suggestTitle } from '../../domain/documents';
import type { PageRequest, PageSource } from '../../domain/drafts';
import { detectFileType, SIGNATURE_WINDOW_BYTES } from '../../domain/fileTypes';
import { MAX_PAGE_SIZE_BYTES, type Page, type PageMimeType } from '../../domain/pages';
import type { UnlockedVault } from '../../domain/vaults';
import type { Platform } from '../../platform';
import { StorageFullError } from '../../platform/storage';
import { writePage } from '../../security/pageFiles';
import { usePickerStore } from '../../store/pickerStore';
import { discardPaths, getFileSize, readFileChunks, readFileRange } from '../../utils/streams';
import { commitAndRemoveFiles } from '../commit';
import { editDraftPages } from './draftPages';
import {
  findPendingImport,
  getStagingDirectory,
  readStagedFiles,
  type RejectionReason,
  type StagedFile,
} from './stagePages';

/** About 210 dpi on A4: a passport stays legible and a page stays near 1 MB. */
const MAX_CAMERA_DIMENSION_PX = 2500;

export interface RejectedFile {
  name: string | null;
  reason: RejectionReason;
}

export interface ImportResult {
  request: PageRequest;
  /** Taken from the name of the first accepted file; empty when it has none. */
  suggestedTitle: string;
  rejectedFiles: RejectedFile[];
}

type PreparedFile = { path: string; mimeType: PageMimeType } | { reason: RejectionReason };

/** A form that remounts after a lock can ask for an import that is still running. */
const importMutex = new Mutex();

async function convertImage(
  { files, imageConverter }: Platform,
  path: string,
  maxDimension: number | null,
): Promise<PreparedFile> {
  const jpegPath = `${path}-converted`;
  // An import that was killed leaves this file, and the converter does not overwrite.
  files.removePath(jpegPath);
  try {
    await imageConverter.convertToJpeg(path, jpegPath, maxDimension);
  } catch (error) {
    if (error instanceof StorageFullError) throw error;
    return { reason: 'unconvertible' };
  }
  if (getFileSize(files, jpegPath) > MAX_PAGE_SIZE_BYTES) return { reason: 'tooLarge' };
  return { path: jpegPath, mimeType: 'image/jpeg' };
}

async function prepareFile(
  platform: Platform,
  path: string,
  source: PageSource,
): Promise<PreparedFile> {
  const sizeBytes = getFileSize(platform.files, path);
  if (sizeBytes === 0) return { reason: 'empty' };
  if (sizeBytes > MAX_PAGE_SIZE_BYTES) return { reason: 'tooLarge' };
  const mimeType = detectFileType(readFileRange(platform.files, path, 0, SIGNATURE_WINDOW_BYTES));
  if (mimeType === null) return { reason: 'unsupported' };
  if (source === 'camera') return convertImage(platform, path, MAX_CAMERA_DIMENSION_PX);
  return mimeType === 'image/heif' ? convertImage(platform, path, null) : { path, mimeType };
}

function insertPages(pages: Page[], newPages: Page[], replacedPageId: string | null): Page[] {
  const isReplacement = newPages.length > 0 && pages.some((page) => page.id === replacedPageId);
  if (!isReplacement) return [...pages, ...newPages];
  return pages.flatMap((page) => (page.id === replacedPageId ? newPages : [page]));
}

async function encryptStagedFiles(
  platform: Platform,
  vault: UnlockedVault,
  { id, draftId, source, replacedPageId }: PendingImport,
  stagedFiles: readonly StagedFile[],
): Promise<ImportResult> {
  const result: ImportResult = {
    request: { source, replacedPageId },
    suggestedTitle: '',
    rejectedFiles: [],
  };
  const newPages: Page[] = [];
  usePickerStore.setState({ isEncrypting: true });
  try {
    for (const stagedFile of stagedFiles) {
      // The camera names its files with random IDs.
      const name = source === 'camera' ? null : stagedFile.name;
      const file =
        'path' in stagedFile ? await prepareFile(platform, stagedFile.path, source) : stagedFile;
      if ('reason' in file) {
        result.rejectedFiles.push({ name, reason: file.reason });
        continue;
      }
      newPages.push(
        await writePage(
          platform,
          vault.key,
          file.mimeType,
          readFileChunks(platform.files, file.path),
        ),
      );
      result.suggestedTitle ||= suggestTitle(name ?? '');
    }
    await commitAndRemoveFiles(platform, async (transaction) => {
      await deletePendingImport(transaction, id);
      return editDraftPages(transaction, draftId, (pages) =>
        insertPages(pages, newPages, replacedPageId),
      );
    });
    return result;
  } catch (error) {
    discardPaths(
      platform.files,
      newPages.map((page) => page.path),
    );
    throw error;
  } finally {
    discardPaths(platform.files, [getStagingDirectory(id)]);
    usePickerStore.setState({ isEncrypting: false });
  }
}

/** Encrypts a draft's staged files into its pages. Returns null when nothing is staged. */
export function importStagedPages(
  platform: Platform,
  vault: UnlockedVault,
  draftId: string,
): Promise<ImportResult | null> {
  return importMutex.runExclusive(async () => {
    const pendingImport = await findPendingImport(platform.database, draftId);
    if (!pendingImport) return null;
    const stagedFiles = await readStagedFiles(platform.files, pendingImport.id);
    return stagedFiles && encryptStagedFiles(platform, vault, pendingImport, stagedFiles);
  });
}
