import type { Page } from '../domain/pages';
import type { SqlExecutor } from '../platform/database';

/** Both tables have the same columns. A draft shares the files of the document that it edits. */
type PageTable = 'document_files' | 'draft_files';

const PAGE_COLUMNS = 'id, mime_type AS mimeType, iv_b64 AS ivB64, path, size_bytes AS sizeBytes';

export function selectPages(
  executor: SqlExecutor,
  table: PageTable,
  documentId: string,
): Promise<Page[]> {
  return executor.getRows(
    `SELECT ${PAGE_COLUMNS} FROM ${table} WHERE document_id = ? ORDER BY page_index`,
    [documentId],
  );
}

/** Returns the saved pages of a vault by document ID. */
export async function selectVaultPages(
  executor: SqlExecutor,
  vaultId: string,
): Promise<Map<string, Page[]>> {
  const rows = await executor.getRows<Page & { documentId: string }>(
    `SELECT document_id AS documentId, ${PAGE_COLUMNS} FROM document_files
     WHERE document_id IN (SELECT id FROM documents WHERE vault_id = ?) ORDER BY page_index`,
    [vaultId],
  );
  const pagesByDocumentId = new Map<string, Page[]>();
  for (const { documentId, ...page } of rows) {
    const pages = pagesByDocumentId.get(documentId) ?? [];
    pages.push(page);
    pagesByDocumentId.set(documentId, pages);
  }
  return pagesByDocumentId;
}

export async function replacePages(
  transaction: SqlExecutor,
  table: PageTable,
  documentId: string,
  pages: readonly Page[],
): Promise<void> {
  await transaction.runStatement(`DELETE FROM ${table} WHERE document_id = ?`, [documentId]);
  for (const [pageIndex, page] of pages.entries()) {
    await transaction.runStatement(
      `INSERT INTO ${table} (id, document_id, page_index, mime_type, iv_b64, path, size_bytes)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
      [page.id, documentId, pageIndex, page.mimeType, page.ivB64, page.path, page.sizeBytes],
    );
  }
}
