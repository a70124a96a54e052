import type { SqlExecutor } from '../platform/database';

export interface MessageRow {
  id: string;
  updatedAt: string;
  recipientLabelCipher: Uint8Array;
  titleCipher: Uint8Array;
  bodyCipher: Uint8Array;
}

export function selectMessages(executor: SqlExecutor, vaultId: string): Promise<MessageRow[]> {
  return executor.getRows(
    `SELECT id, updated_at AS updatedAt, recipient_label_cipher AS recipientLabelCipher,
       title_cipher AS titleCipher, body_cipher AS bodyCipher
     FROM messages WHERE vault_id = ? ORDER BY created_at, rowid`,
    [vaultId],
  );
}

export function upsertMessage(
  executor: SqlExecutor,
  vaultId: string,
  row: MessageRow,
): Promise<void> {
  return executor.runStatement(
    `INSERT INTO messages (
       id, vault_id, recipient_label_cipher, title_cipher, body_cipher, updated_at, created_at
     ) VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?6)
     ON CONFLICT (id) DO UPDATE SET
       recipient_label_cipher = ?3, title_cipher = ?4, body_cipher = ?5, updated_at = ?6`,
    [row.id, vaultId, row.recipientLabelCipher, row.titleCipher, row.bodyCipher, row.updatedAt],
  );
}

export function deleteMessageRow(executor: SqlExecutor, messageId: string): Promise<void> {
  return executor.runStatement('DELETE FROM messages WHERE id = ?', [messageId]);
}
