import {
  deleteDocumentRow,
  selectDocument,
  updateLastReviewed,
  upsertDocument,
} from '../../db/documents';
import { selectDrafts } from '../../db/drafts';
import { replacePages, selectPages } from '../../db/pages';
import type { CategoryId } from '../../domain/categories';
import {
  createEmptyDocumentForm,
  documentFormSchema,
  type DocumentFields,
  type DocumentForm,
  type VaultDocument,
} from '../../domain/documents';
import { hasChangedPages, hasChangedValues, type Draft } from '../../domain/drafts';
import type { VaultChange } from '../../domain/kitRecords';
import { getRemovedPaths, getTotalSize, type Page } from '../../domain/pages';
import type { UnlockedVault } from '../../domain/vaults';
import type { Platform } from '../../platform';
import { commitAndRemoveFiles, recordChange } from '../commit';
import { deleteDraftRows, openDraft } from '../drafts';
import { assertPlanAllows } from '../plans/planLimits';
import { RecordNotFoundError } from '../recordErrors';
import { encryptDocumentText } from './documentCipher';
import { findDocument } from './readDocuments';

export interface DocumentDraft extends Draft<DocumentForm> {
  savedPages: Page[];
}

export async function openNewDocumentDraft(
  platform: Platform,
  vault: UnlockedVault,
  category: CategoryId | null,
): Promise<DocumentDraft> {
  const savedValues = createEmptyDocumentForm(category);
  const draft = await openDraft(platform, vault, { kind: 'document', recordId: null, savedValues });
  return { ...draft, savedPages: [] };
}

export async function openDocumentDraft(
  platform: Platform,
  vault: UnlockedVault,
  documentId: string,
): Promise<DocumentDraft> {
  const savedDocument = await findDocument(platform, vault, documentId);
  if (!savedDocument) throw new RecordNotFoundError('document', documentId);
  const savedValues: DocumentForm = documentFormSchema.parse(savedDocument);
  const draft = await openDraft(platform, vault, {
    kind: 'document',
    recordId: documentId,
    savedValues,
  });
  return { ...draft, savedPages: savedDocument.pages };
}

function getChangeKind(
  savedDocument: VaultDocument | null,
  fields: DocumentFields,
  pages: readonly Page[],
): VaultChange['kind'] | null {
  if (!savedDocument) return 'add';
  if (hasChangedPages(pages, savedDocument.pages)) return 'fileReplace';
  return savedDocument.hasDamagedText || hasChangedValues(fields, savedDocument) ? 'edit' : null;
}

/** Turns a draft into its document. Saving the same draft again does nothing. */
export async function saveDocument(
  platform: Platform,
  vault: UnlockedVault,
  draftId: string,
  form: DocumentForm,
): Promise<void> {
  const fields = documentFormSchema.parse(form);
  const now = platform.clock.getNow();
  const savedDocument = await findDocument(platform, vault, draftId);

  await commitAndRemoveFiles(platform, async (transaction) => {
    const drafts = await selectDrafts(transaction, vault.id);
    if (!drafts.some((draft) => draft.id === draftId)) return [];
    const pages = await selectPages(transaction, 'draft_files', draftId);
    if (pages.length === 0) throw new Error(`Expected at least one page: draftId=${draftId}`);
    const kind = getChangeKind(savedDocument, fields, pages);
    if (kind === null) return deleteDraftRows(transaction, draftId);
    if (kind === 'add') await assertPlanAllows(transaction, now, 'documents');

    await upsertDocument(transaction, {
      ...encryptDocumentText(platform.crypto, vault.key, draftId, fields),
      id: draftId,
      vaultId: vault.id,
      category: fields.category,
      expiryDate: fields.expiryDate,
      reviewIntervalMonths: fields.reviewIntervalMonths,
      pageCount: pages.length,
      sizeBytes: getTotalSize(pages),
      savedAt: now.toISOString(),
    });
    await replacePages(transaction, 'document_files', draftId, pages);
    return [
      ...getRemovedPaths(savedDocument?.pages ?? [], pages),
      ...(await deleteDraftRows(transaction, draftId)),
      ...(await recordChange(platform, transaction, {
        vaultId: vault.id,
        kind,
        subject: 'document',
      })),
    ];
  });
}

export function markDocumentReviewed(
  { clock, database }: Platform,
  documentId: string,
): Promise<void> {
  return updateLastReviewed(database, documentId, clock.getNow().toISOString());
}

export function deleteDocument(
  platform: Platform,
  vaultId: string,
  documentId: string,
): Promise<void> {
  return commitAndRemoveFiles(platform, async (transaction) => {
    if (!(await selectDocument(transaction, vaultId, documentId))) return [];
    const pages = await selectPages(transaction, 'document_files', documentId);
    const draftPaths = await deleteDraftRows(transaction, documentId);
    await deleteDocumentRow(transaction, documentId);
    return [
      ...pages.map((page) => page.path),
      ...draftPaths,
      ...(await recordChange(platform, transaction, {
        vaultId,
        kind: 'delete',
        subject: 'document',
      })),
    ];
  });
}
