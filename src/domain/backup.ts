export type BackupErrorCode =
  // Any request
  | 'offline'
  | 'timeout'
  | 'refused'
  | 'server_error'
  | 'plan_required'
  // Backing up
  | 'quota_exceeded'
  | 'version_conflict'
  | 'backup_deleted'
  | 'other_sheet'
  | 'missing_backup_key'
  | 'damaged_record'
  | 'unexpected'
  // Restoring
  | 'no_backup'
  | 'wrong_sheet'
  | 'backup_changed'
  | 'corrupt_backup'
  | 'unsupported_version';

export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    options?: ErrorOptions,
  ) {
    super(`The backup operation failed: code=${code}`, options);
  }
}

export function hasBackupErrorCode(error: unknown, ...codes: BackupErrorCode[]): boolean {
  return error instanceof BackupError && codes.includes(error.code);
}

export interface BackupState {
  isEnabled: boolean;
  /** Name of the backup key in the keystore. It outlasts switching backup off. */
  keyRef: string | null;
  /** The last accepted token, kept only where a lapsed plan ends the store's tokens. */
  accountToken: string | null;
  /** When a run last succeeded. */
  lastRunAt: string | null;
  /** Why the latest run failed, or null when it succeeded. */
  lastError: BackupErrorCode | null;
  /** The vault that `lastError` concerns, if it concerns only one. */
  failedVaultId: string | null;
  /** Increases with every change to data that a backup holds. */
  revision: number;
  /** The revision that the latest run saw, or null when a run has been requested. */
  attemptedRevision: number | null;
}

/** What this phone knows about one vault's backup. */
export interface VaultBackup {
  vaultId: string;
  /** The version that this phone last committed or restored. */
  indexVersion: string | null;
  /** Identifies the content of that version. Null when the server may not hold it. */
  contentSha256: string | null;
  /** Sent in every commit until one is confirmed, so that a lost response is recognised. */
  pendingCommitId: string | null;
}
