import type { BackupState, VaultBackup } from '../domain/backup';
import type { SqlExecutor } from '../platform/database';
import { getSingleRow } from './rows';

const WRITABLE_COLUMNS = {
  isEnabled: 'is_enabled',
  keyRef: 'key_ref',
  accountToken: 'account_token',
  lastRunAt: 'last_run_at',
  lastError: 'last_error',
  failedVaultId: 'failed_vault_id',
  attemptedRevision: 'attempted_revision',
};

type WritableField = keyof typeof WRITABLE_COLUMNS;

export async function selectBackupState(executor: SqlExecutor): Promise<BackupState> {
  const row = await getSingleRow<Omit<BackupState, 'isEnabled'> & { isEnabled: number }>(
    executor,
    `SELECT is_enabled AS isEnabled, key_ref AS keyRef, account_token AS accountToken,
       last_run_at AS lastRunAt, last_error AS lastError, failed_vault_id AS failedVaultId,
       revision, attempted_revision AS attemptedRevision
     FROM backup_state`,
  );
  return { ...row, isEnabled: row.isEnabled === 1 };
}

export function updateBackupState(
  executor: SqlExecutor,
  changes: Partial<Pick<BackupState, WritableField>>,
): Promise<void> {
  const assignments = Object.keys(changes).map(
    (field) => `${WRITABLE_COLUMNS[field as WritableField]} = ?`,
  );
  return executor.runStatement(
    `UPDATE backup_state SET ${assignments.join(', ')}`,
    Object.values(changes).map((value) => (typeof value === 'boolean' ? Number(value) : value)),
  );
}

export function resetBackupState(transaction: SqlExecutor): Promise<void> {
  return transaction.runScript(
    'DELETE FROM vault_backups; INSERT OR REPLACE INTO backup_state (id) VALUES (1);',
  );
}

export async function selectVaultBackup(
  executor: SqlExecutor,
  vaultId: string,
): Promise<VaultBackup> {
  const [row] = await executor.getRows<VaultBackup>(
    `SELECT vault_id AS vaultId, index_version AS indexVersion, content_sha256 AS contentSha256,
       pending_commit_id AS pendingCommitId
     FROM vault_backups WHERE vault_id = ?`,
    [vaultId],
  );
  return row ?? { vaultId, indexVersion: null, contentSha256: null, pendingCommitId: null };
}

export function upsertVaultBackup(executor: SqlExecutor, backup: VaultBackup): Promise<void> {
  return executor.runStatement(
    `INSERT OR REPLACE INTO vault_backups (vault_id, index_version, content_sha256, pending_commit_id)
     VALUES (?, ?, ?, ?)`,
    [backup.vaultId, backup.indexVersion, backup.contentSha256, backup.pendingCommitId],
  );
}
