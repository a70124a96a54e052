import {
  deleteDraftRow,
  insertDraft,
  selectDrafts,
  updateDraftValues,
  type DraftRow,
} from '../db/drafts';
import { replacePages, selectPages } from '../db/pages';
import type { Draft, RecordKind } from '../domain/drafts';
import { getRemovedPaths } from '../domain/pages';
import type { UnlockedVault } from '../domain/vaults';
import type { Platform } from '../platform';
import type { SqlExecutor } from '../platform/database';
import { createRowCipher } from '../security/records';
import { commitAndRemoveFiles } from './commit';
import { findStagingDirectory } from './documents/stagePages';

interface DraftRequest<Form> {
  kind: RecordKind;
  /** The record to edit, or null for a new one. */
  recordId: string | null;
  savedValues: Form;
}

/** Resumes the matching draft, or starts one from `savedValues` and the record's pages. */
export async function openDraft<Form>(
  { crypto, database }: Platform,
  vault: UnlockedVault,
  { kind, recordId, savedValues }: DraftRequest<Form>,
): Promise<Draft<Form>> {
  const isNew = recordId === null;
  const { id, valuesCipher } = await database.runTransaction(
    async (transaction): Promise<DraftRow> => {
      const rows = await selectDrafts(transaction, vault.id);
      const existingRow = rows.find(
        (row) => row.kind === kind && (isNew ? row.isNew : row.id === recordId),
      );
      if (existingRow) return existingRow;

      const row = { id: recordId ?? crypto.createUuid(), kind, isNew, valuesCipher: null };
      await insertDraft(transaction, vault.id, row);
      await replacePages(
        transaction,
        'draft_files',
        row.id,
        await selectPages(transaction, 'document_files', row.id),
      );
      return row;
    },
  );
  const valuesJson =
    valuesCipher &&
    createRowCipher(crypto, vault.key, 'drafts', id).tryDecryptField('values', valuesCipher);
  return {
    id,
    isNew,
    savedValues,
    values: valuesJson === null ? savedValues : (JSON.parse(valuesJson) as Form),
  };
}

export async function saveDraftValues(
  { crypto, database }: Platform,
  vault: UnlockedVault,
  draftId: string,
  values: object,
): Promise<void> {
  const cipher = createRowCipher(crypto, vault.key, 'drafts', draftId);
  await updateDraftValues(database, draftId, cipher.encryptField('values', JSON.stringify(values)));
}

/** Deletes a draft and returns the paths that only it referred to. */
export async function deleteDraftRows(
  transaction: SqlExecutor,
  draftId: string,
): Promise<string[]> {
  const unsavedPaths = getRemovedPaths(
    await selectPages(transaction, 'draft_files', draftId),
    await selectPages(transaction, 'document_files', draftId),
  );
  const stagingDirectory = await findStagingDirectory(transaction, draftId);
  await deleteDraftRow(transaction, draftId);
  return stagingDirectory === null ? unsavedPaths : [...unsavedPaths, stagingDirectory];
}

export function discardDraft(platform: Platform, draftId: string): Promise<void> {
  return commitAndRemoveFiles(platform, (transaction) => deleteDraftRows(transaction, draftId));
}
