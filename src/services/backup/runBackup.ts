import {
  selectBackupState,
  selectVaultBackup,
  updateBackupState,
  upsertVaultBackup,
} from '../../db/backupState';
import { selectVaults } from '../../db/vaults';
import { BackupError, type BackupErrorCode } from '../../domain/backup';
import type { Vault } from '../../domain/vaults';
import type { Platform } from '../../platform';
import { useBackupStore } from '../../store/backupStore';
import { getSession } from '../../store/sessionStore';
import { DamagedRecordError } from '../recordErrors';
import { assertNoOtherSheet, getRemoteVersion, openBackupAccount } from './account';
import { getBackupKey } from './backupKey';
import { queueBackupRun, runUntilLocked } from './backupQueue';
import { backUpVault, type BackupRun } from './backUpVault';

/** These concern one vault, so the others are still backed up. */
const VAULT_ERROR_CODES: BackupErrorCode[] = [
  'version_conflict',
  'damaged_record',
  'quota_exceeded',
];

interface RunFailure {
  error: unknown;
  vaultId: string | null;
}

function getErrorCode(error: unknown): BackupErrorCode {
  if (error instanceof DamagedRecordError) return 'damaged_record';
  return error instanceof BackupError ? error.code : 'unexpected';
}

/** Marks each backup that was deleted elsewhere, and throws so that it is not created again unasked. */
async function checkForDeletedBackups(
  { platform, remoteVaults }: BackupRun,
  vaults: Vault[],
): Promise<void> {
  let isDeleted = false;
  for (const vault of vaults) {
    const backup = await selectVaultBackup(platform.database, vault.id);
    if (backup.indexVersion === null || getRemoteVersion(remoteVaults, vault.id) !== null) continue;
    await upsertVaultBackup(platform.database, { ...backup, contentSha256: null });
    isDeleted = true;
  }
  if (isDeleted) throw new BackupError('backup_deleted');
}

async function backUpVaults(platform: Platform, signal: AbortSignal): Promise<RunFailure | null> {
  const backupKey = await getBackupKey(platform);
  const account = await openBackupAccount(platform, signal);
  const run = { ...account, platform, backupKey };
  const vaults = await selectVaults(platform.database);
  await checkForDeletedBackups(run, vaults);
  await assertNoOtherSheet(platform, account, backupKey);

  let failure: RunFailure | null = null;
  for (const [index, vault] of vaults.entries()) {
    const key = getSession()?.keys.get(vault.keyRef);
    if (!key) continue;
    try {
      await backUpVault(run, { ...vault, key }, (fraction) =>
        useBackupStore.setState({ runFraction: (index + fraction) / vaults.length }),
      );
    } catch (error) {
      if (!VAULT_ERROR_CODES.includes(getErrorCode(error))) throw error;
      failure ??= { error, vaultId: vault.id };
    }
  }
  return failure;
}

function recordOutcome(
  { clock, database }: Platform,
  attemptedRevision: number,
  failure: RunFailure | null,
): Promise<void> {
  useBackupStore.setState({
    damagedTitle: failure?.error instanceof DamagedRecordError ? failure.error.record.title : null,
  });
  const outcome = failure
    ? { lastError: getErrorCode(failure.error), failedVaultId: failure.vaultId }
    : { lastError: null, failedVaultId: null, lastRunAt: clock.getNow().toISOString() };
  return updateBackupState(database, { ...outcome, attemptedRevision });
}

/** Repeats when data changes meanwhile, so a page deleted during a run is not reported as damage. */
async function backUpLatestRevision(platform: Platform, signal: AbortSignal): Promise<void> {
  const { revision } = await selectBackupState(platform.database);
  const failure = await backUpVaults(platform, signal).catch((error: unknown) => ({
    error,
    vaultId: null,
  }));
  const hasChanged = (await selectBackupState(platform.database)).revision !== revision;
  if (signal.aborted) return;
  await (hasChanged
    ? backUpLatestRevision(platform, signal)
    : recordOutcome(platform, revision, failure));
}

/**
 * Runs a backup if it is switched on, the app is unlocked, and data has changed or a run has been
 * requested since the last one. The outcome is recorded in the backup state.
 */
export function runBackupIfDue(platform: Platform): Promise<void> {
  return queueBackupRun(async (queueSignal) => {
    const { isEnabled, revision, attemptedRevision } = await selectBackupState(platform.database);
    if (!isEnabled || revision === attemptedRevision || !getSession() || queueSignal.aborted)
      return;
    useBackupStore.setState({ runFraction: 0 });
    try {
      await runUntilLocked(queueSignal, (signal) => backUpLatestRevision(platform, signal));
    } finally {
      useBackupStore.setState({ runFraction: null });
    }
  });
}

/** Like `runBackupIfDue`, but also when nothing has changed. */
export async function runBackup(platform: Platform): Promise<void> {
  if (!(await selectBackupState(platform.database)).isEnabled) return;
  await updateBackupState(platform.database, { attemptedRevision: null });
  await runBackupIfDue(platform);
}
