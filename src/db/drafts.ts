import type { PageRequest, RecordKind } from '../domain/drafts';
import type { SqlExecutor } from '../platform/database';

export interface DraftRow {
  id: string;
  kind: RecordKind;
  isNew: boolean;
  /** Null until the form is edited. */
  valuesCipher: Uint8Array | null;
}

/** Returns the most recently opened draft first. */
export async function selectDrafts(executor: SqlExecutor, vaultId: string): Promise<DraftRow[]> {
  const rows = await executor.getRows<Omit<DraftRow, 'isNew'> & { isNew: number }>(
    `SELECT id, kind, is_new AS isNew, values_cipher AS valuesCipher
     FROM drafts WHERE vault_id = ? ORDER BY rowid DESC`,
    [vaultId],
  );
  return rows.map((row) => ({ ...row, isNew: row.isNew === 1 }));
}

export function insertDraft(executor: SqlExecutor, vaultId: string, row: DraftRow): Promise<void> {
  return executor.runStatement(
    'INSERT INTO drafts (id, vault_id, kind, is_new, values_cipher) VALUES (?, ?, ?, ?, ?)',
    [row.id, vaultId, row.kind, Number(row.isNew), row.valuesCipher],
  );
}

export function updateDraftValues(
  executor: SqlExecutor,
  draftId: string,
  valuesCipher: Uint8Array,
): Promise<void> {
  return executor.runStatement('UPDATE drafts SET values_cipher = ? WHERE id = ?', [
    valuesCipher,
    draftId,
  ]);
}

export function deleteDraftRow(executor: SqlExecutor, draftId: string): Promise<void> {
  return executor.runStatement('DELETE FROM drafts WHERE id = ?', [draftId]);
}

/** A picker that was opened for a draft, and whose result is not yet encrypted. */
export interface PendingImport extends PageRequest {
  id: string;
  draftId: string;
}

/** Returns the most recent import first. */
export function selectPendingImports(executor: SqlExecutor): Promise<PendingImport[]> {
  return executor.getRows(
    `SELECT id, draft_id AS draftId, source, replaced_page_id AS replacedPageId
     FROM pending_imports ORDER BY rowid DESC`,
  );
}

export function upsertPendingImport(executor: SqlExecutor, row: PendingImport): Promise<void> {
  return executor.runStatement(
    `INSERT OR REPLACE INTO pending_imports (id, draft_id, source, replaced_page_id)
     VALUES (?, ?, ?, ?)`,
    [row.id, row.draftId, row.source, row.replacedPageId],
  );
}

export function deletePendingImport(executor: SqlExecutor, importId: string): Promise<void> {
  return executor.runStatement('DELETE FROM pending_imports WHERE id = ?', [importId]);
}
