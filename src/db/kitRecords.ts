import type { KitRecord, VaultChange } from '../domain/kitRecords';
import type { SqlExecutor } from '../platform/database';
import { getSingleRow } from './rows';

/** Every column but `vault_id` and `file_directory`. */
export const KIT_COLUMNS = `
  id, vault_name AS vaultName, built_at AS builtAt, doc_count AS docCount,
  message_count AS messageCount, changes_since AS changesSince, stale_at AS staleAt,
  file_sha256 AS fileSha256, file_size_bytes AS fileSizeBytes, key_cipher AS keyCipher,
  file_save_status AS fileSaveStatus, card_printed_at AS cardPrintedAt, tested_at AS testedAt`;

/** Returns the latest kit of each vault. */
export function selectLatestKits(executor: SqlExecutor): Promise<KitRecord[]> {
  return executor.getRows(
    `SELECT ${KIT_COLUMNS}, vault_id AS vaultId, file_directory AS fileDirectory
     FROM kit_records WHERE key_cipher IS NOT NULL`,
  );
}

export async function selectLatestKit(
  executor: SqlExecutor,
  vaultId: string,
): Promise<KitRecord | null> {
  return (await selectLatestKits(executor)).find((kit) => kit.vaultId === vaultId) ?? null;
}

interface KitCounts {
  builtCount: number;
  savedCount: number;
}

export function selectKitCounts(executor: SqlExecutor, vaultId: string): Promise<KitCounts> {
  return getSingleRow(
    executor,
    `SELECT count(*) AS builtCount,
       count(*) FILTER (WHERE file_save_status <> 'unsaved') AS savedCount
     FROM kit_records WHERE vault_id = ?`,
    [vaultId],
  );
}

type NewKitRecord = Omit<
  KitRecord,
  'changesSince' | 'staleAt' | 'fileSaveStatus' | 'cardPrintedAt' | 'testedAt'
>;

/** Makes `kit` the vault's latest. Earlier records remain, without their key and file. */
export async function insertLatestKit(transaction: SqlExecutor, kit: NewKitRecord): Promise<void> {
  await transaction.runStatement(
    'UPDATE kit_records SET key_cipher = NULL, file_directory = NULL WHERE vault_id = ?',
    [kit.vaultId],
  );
  await transaction.runStatement(
    `INSERT INTO kit_records (
       id, vault_id, vault_name, built_at, doc_count, message_count,
       file_sha256, file_size_bytes, file_directory, key_cipher
     ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      kit.id,
      kit.vaultId,
      kit.vaultName,
      kit.builtAt,
      kit.docCount,
      kit.messageCount,
      kit.fileSha256,
      kit.fileSizeBytes,
      kit.fileDirectory,
      kit.keyCipher,
    ],
  );
}

/** Writes the fields that can change after a build. */
export function updateKitRecord(transaction: SqlExecutor, kit: KitRecord): Promise<void> {
  return transaction.runStatement(
    `UPDATE kit_records SET changes_since = ?, stale_at = ?, file_directory = ?,
       file_save_status = ?, card_printed_at = ?, tested_at = ?
     WHERE id = ?`,
    [
      kit.changesSince,
      kit.staleAt,
      kit.fileDirectory,
      kit.fileSaveStatus,
      kit.cardPrintedAt,
      kit.testedAt,
      kit.id,
    ],
  );
}

export function insertChange(transaction: SqlExecutor, change: VaultChange): Promise<void> {
  return transaction.runStatement(
    'INSERT INTO change_log (id, vault_id, kind, subject, at) VALUES (?, ?, ?, ?, ?)',
    [change.id, change.vaultId, change.kind, change.subject, change.at],
  );
}
