import type { CategoryId } from '../domain/categories';
import type { DocumentSummary } from '../domain/documents';
import type { DocumentDates } from '../domain/reminders';
import type { SqlExecutor } from '../platform/database';
import type { CalendarDate } from '../utils/dates';
import { getSingleRow } from './rows';

export interface DocumentSummaryRow extends Omit<DocumentSummary, 'title'> {
  titleCipher: Uint8Array;
}

export interface DocumentRow extends DocumentSummaryRow {
  notesCipher: Uint8Array;
  originalLocationCipher: Uint8Array;
}

const SUMMARY_COLUMNS = `
  id, title_cipher AS titleCipher, category, expiry_date AS expiryDate,
  review_interval_months AS reviewIntervalMonths, last_reviewed_at AS lastReviewedAt,
  created_at AS createdAt, page_count AS pageCount,
  (SELECT count(*) FROM document_files
   WHERE document_id = documents.id AND mime_type = 'application/pdf') AS pdfCount`;

const ALL_COLUMNS = `${SUMMARY_COLUMNS},
  notes_cipher AS notesCipher, original_location_cipher AS originalLocationCipher`;

export function selectDocuments(executor: SqlExecutor, vaultId: string): Promise<DocumentRow[]> {
  return executor.getRows(
    `SELECT ${ALL_COLUMNS} FROM documents WHERE vault_id = ? ORDER BY created_at, rowid`,
    [vaultId],
  );
}

export async function selectDocument(
  executor: SqlExecutor,
  vaultId: string,
  documentId: string,
): Promise<DocumentRow | null> {
  const [row] = await executor.getRows<DocumentRow>(
    `SELECT ${ALL_COLUMNS} FROM documents WHERE vault_id = ? AND id = ?`,
    [vaultId, documentId],
  );
  return row ?? null;
}

export function selectCategoryDocuments(
  executor: SqlExecutor,
  vaultId: string,
  category: CategoryId,
): Promise<DocumentSummaryRow[]> {
  return executor.getRows(
    `SELECT ${SUMMARY_COLUMNS} FROM documents WHERE vault_id = ? AND category = ?`,
    [vaultId, category],
  );
}

/** Selects those nearest to `today`, so that long-expired documents cannot hide the urgent ones. */
export function selectExpiringDocuments(
  executor: SqlExecutor,
  vaultId: string,
  range: { today: CalendarDate; lastDate: CalendarDate; limit: number },
): Promise<DocumentSummaryRow[]> {
  return executor.getRows(
    `SELECT ${SUMMARY_COLUMNS} FROM documents WHERE rowid IN (
       SELECT rowid FROM documents WHERE vault_id = ? AND expiry_date <= ?
       ORDER BY abs(julianday(expiry_date) - julianday(?)) LIMIT ?
     ) ORDER BY expiry_date`,
    [vaultId, range.lastDate, range.today, range.limit],
  );
}

export function selectCategoryCounts(
  executor: SqlExecutor,
  vaultId: string,
): Promise<{ category: CategoryId; documentCount: number }[]> {
  return executor.getRows(
    'SELECT category, count(*) AS documentCount FROM documents WHERE vault_id = ? GROUP BY category',
    [vaultId],
  );
}

export async function countAllDocuments(executor: SqlExecutor): Promise<number> {
  const row = await getSingleRow<{ documentCount: number }>(
    executor,
    'SELECT count(*) AS documentCount FROM documents',
  );
  return row.documentCount;
}

/** Selects the documents, of every vault, that can still need a reminder. */
export function selectReminderDates(
  executor: SqlExecutor,
  today: CalendarDate,
): Promise<DocumentDates[]> {
  return executor.getRows(
    `SELECT id, vault_id AS vaultId, expiry_date AS expiryDate,
       review_interval_months AS reviewIntervalMonths, last_reviewed_at AS lastReviewedAt
     FROM documents WHERE expiry_date > ? OR review_interval_months IS NOT NULL ORDER BY id`,
    [today],
  );
}

interface DocumentWrite extends Omit<DocumentRow, 'lastReviewedAt' | 'createdAt' | 'pdfCount'> {
  vaultId: string;
  sizeBytes: number;
  savedAt: string;
}

export function upsertDocument(executor: SqlExecutor, row: DocumentWrite): Promise<void> {
  return executor.runStatement(
    `INSERT INTO documents (
       id, vault_id, category, expiry_date, review_interval_months, page_count, size_bytes,
       title_cipher, original_location_cipher, notes_cipher,
       updated_at, created_at, last_reviewed_at
     ) VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10, ?11, ?11, ?11)
     ON CONFLICT (id) DO UPDATE SET
       category = ?3, expiry_date = ?4, review_interval_months = ?5, page_count = ?6,
       size_bytes = ?7, title_cipher = ?8, original_location_cipher = ?9, notes_cipher = ?10,
       updated_at = ?11`,
    [
      row.id,
      row.vaultId,
      row.category,
      row.expiryDate,
      row.reviewIntervalMonths,
      row.pageCount,
      row.sizeBytes,
      row.titleCipher,
      row.originalLocationCipher,
      row.notesCipher,
      row.savedAt,
    ],
  );
}

export function updateLastReviewed(
  executor: SqlExecutor,
  documentId: string,
  reviewedAt: string,
): Promise<void> {
  return executor.runStatement('UPDATE documents SET last_reviewed_at = ? WHERE id = ?', [
    reviewedAt,
    documentId,
  ]);
}

export function deleteDocumentRow(executor: SqlExecutor, documentId: string): Promise<void> {
  return executor.runStatement('DELETE FROM documents WHERE id = ?', [documentId]);
}
