// Reads and writes all the saved rows of a vault, with their timestamps, for backup and restore.
import type { KitRecord } from '../domain/kitRecords';
import { getTotalSize, type Page } from '../domain/pages';
import type { SqlExecutor } from '../platform/database';
import { selectDocuments, upsertDocument, type DocumentRow } from './documents';
import { KIT_COLUMNS } from './kitRecords';
import { selectMessages, upsertMessage, type MessageRow } from './messages';
import { replacePages, selectVaultPages } from './pages';

interface Timestamps {
  createdAt: string;
  updatedAt: string;
}

export type FullDocumentRow = Omit<DocumentRow, 'pageCount' | 'pdfCount'> &
  Timestamps & { pages: Page[] };
export type FullMessageRow = MessageRow & Timestamps;

export interface FullKitRow extends Omit<KitRecord, 'vaultId' | 'fileDirectory' | 'keyCipher'> {
  /** Null for every kit but the latest. */
  keyCipher: Uint8Array | null;
}

export interface VaultRows {
  documents: FullDocumentRow[];
  messages: FullMessageRow[];
  kits: FullKitRow[];
}

async function addTimestamps<Row extends { id: string }>(
  transaction: SqlExecutor,
  table: 'documents' | 'messages',
  rows: Row[],
): Promise<(Row & Timestamps)[]> {
  const timestampRows = await transaction.getRows<Timestamps & { id: string }>(
    `SELECT id, created_at AS createdAt, updated_at AS updatedAt FROM ${table}`,
  );
  const timestampsById = new Map(timestampRows.map((row) => [row.id, row]));
  return rows.map((row) => ({ ...row, ...(timestampsById.get(row.id) as Timestamps) }));
}

export async function selectVaultRows(
  transaction: SqlExecutor,
  vaultId: string,
): Promise<VaultRows> {
  const pagesByDocumentId = await selectVaultPages(transaction, vaultId);
  const documents = await addTimestamps(
    transaction,
    'documents',
    await selectDocuments(transaction, vaultId),
  );
  return {
    documents: documents.map((row) => ({ ...row, pages: pagesByDocumentId.get(row.id) ?? [] })),
    messages: await addTimestamps(
      transaction,
      'messages',
      await selectMessages(transaction, vaultId),
    ),
    kits: await transaction.getRows(
      `SELECT ${KIT_COLUMNS} FROM kit_records WHERE vault_id = ? ORDER BY rowid`,
      [vaultId],
    ),
  };
}

async function insertDocumentRow(
  transaction: SqlExecutor,
  vaultId: string,
  row: FullDocumentRow,
): Promise<void> {
  await upsertDocument(transaction, {
    ...row,
    vaultId,
    pageCount: row.pages.length,
    sizeBytes: getTotalSize(row.pages),
    savedAt: row.updatedAt,
  });
  await transaction.runStatement(
    'UPDATE documents SET created_at = ?, last_reviewed_at = ? WHERE id = ?',
    [row.createdAt, row.lastReviewedAt, row.id],
  );
  await replacePages(transaction, 'document_files', row.id, row.pages);
}

async function insertMessageRow(
  transaction: SqlExecutor,
  vaultId: string,
  row: FullMessageRow,
): Promise<void> {
  await upsertMessage(transaction, vaultId, row);
  await transaction.runStatement('UPDATE messages SET created_at = ? WHERE id = ?', [
    row.createdAt,
    row.id,
  ]);
}

function insertKitRow(transaction: SqlExecutor, vaultId: string, row: FullKitRow): Promise<void> {
  return transaction.runStatement(
    `INSERT INTO kit_records (
       id, vault_id, vault_name, built_at, doc_count, message_count, changes_since, stale_at,
       file_sha256, file_size_bytes, key_cipher, file_save_status, card_printed_at, tested_at
     ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      row.id,
      vaultId,
      row.vaultName,
      row.builtAt,
      row.docCount,
      row.messageCount,
      row.changesSince,
      row.staleAt,
      row.fileSha256,
      row.fileSizeBytes,
      row.keyCipher,
      row.fileSaveStatus,
      row.cardPrintedAt,
      row.testedAt,
    ],
  );
}

export async function insertVaultRows(
  transaction: SqlExecutor,
  vaultId: string,
  { documents, messages, kits }: VaultRows,
): Promise<void> {
  for (const row of documents) await insertDocumentRow(transaction, vaultId, row);
  for (const row of messages) await insertMessageRow(transaction, vaultId, row);
  for (const row of kits) await insertKitRow(transaction, vaultId, row);
}
