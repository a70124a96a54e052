import { replacePages, selectPages } from '../../db/pages';
import { getRemovedPaths, type Page } from '../../domain/pages';
import type { Platform } from '../../platform';
import type { SqlExecutor } from '../../platform/database';
import { commitAndRemoveFiles } from '../commit';

/** Applies `editPages` to a draft. Returns the paths that neither it nor its document still needs. */
export async function editDraftPages(
  transaction: SqlExecutor,
  draftId: string,
  editPages: (pages: Page[]) => Page[],
): Promise<string[]> {
  const previousPages = await selectPages(transaction, 'draft_files', draftId);
  const pages = editPages(previousPages);
  await replacePages(transaction, 'draft_files', draftId, pages);
  const savedPages = await selectPages(transaction, 'document_files', draftId);
  return getRemovedPaths(previousPages, [...pages, ...savedPages]);
}

export function removeDraftPage(
  platform: Platform,
  draftId: string,
  removedPage: Page,
): Promise<void> {
  return commitAndRemoveFiles(platform, (transaction) =>
    editDraftPages(transaction, draftId, (pages) =>
      pages.filter((page) => page.id !== removedPage.id),
    ),
  );
}

export function moveDraftPage(
  platform: Platform,
  draftId: string,
  movedPage: Page,
  targetIndex: number,
): Promise<void> {
  return commitAndRemoveFiles(platform, (transaction) =>
    editDraftPages(transaction, draftId, (pages) => {
      const otherPages = pages.filter((page) => page.id !== movedPage.id);
      if (otherPages.length === pages.length) return pages;
      return [...otherPages.slice(0, targetIndex), movedPage, ...otherPages.slice(targetIndex)];
    }),
  );
}
