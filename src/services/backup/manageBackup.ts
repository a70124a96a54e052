import {
  resetBackupState,
  selectVaultBackup,
  updateBackupState,
  upsertVaultBackup,
} from '../../db/backupState';
import { selectVaults } from '../../db/vaults';
import type { Platform } from '../../platform';
import type { SqlExecutor } from '../../platform/database';
import { KEY_SIZE_BYTES } from '../../security/records';
import { deleteUnusedKeys } from '../lock/keys';
import {
  assertNoOtherSheet,
  deleteFromServer,
  getRemoteVersion,
  openBackupAccount,
} from './account';
import { findBackupKey, releaseBackupKey, storeBackupKey } from './backupKey';
import { runUntilLocked, runWithBackupStopped } from './backupQueue';

/** Creates the key for the recovery sheet, unless the phone has one. Backup stays off. */
export function prepareBackup(platform: Platform): Promise<void> {
  return runUntilLocked(undefined, async (signal) => {
    const storedKey = await findBackupKey(platform);
    const backupKey = storedKey ?? platform.crypto.getRandomBytes(KEY_SIZE_BYTES);
    await assertNoOtherSheet(platform, await openBackupAccount(platform, signal), backupKey);
    if (!storedKey) await storeBackupKey(platform, backupKey);
  });
}

/** Switches backup on and makes a run due. */
export function enableBackup(executor: SqlExecutor): Promise<void> {
  return updateBackupState(executor, {
    isEnabled: true,
    lastError: null,
    failedVaultId: null,
    attemptedRevision: null,
  });
}

/** Keeps the server's copy and the backup key, so the recovery sheet stays valid. */
export function disableBackup({ database }: Platform): Promise<void> {
  return runWithBackupStopped(() =>
    updateBackupState(database, { isEnabled: false, lastError: null, failedVaultId: null }),
  );
}

/** Switches backup off and releases its key. */
export async function deleteBackupRows(transaction: SqlExecutor): Promise<void> {
  await releaseBackupKey(transaction);
  await resetBackupState(transaction);
}

/** Deletes the server's copy of every vault. Switching on again makes a new recovery sheet. */
export function deleteBackup(platform: Platform): Promise<void> {
  return runWithBackupStopped(async () => {
    await deleteFromServer(platform, (client) => client.deleteAllVaults());
    await platform.database.runTransaction(deleteBackupRows);
    await deleteUnusedKeys(platform);
  });
}

/**
 * Lets the next run create each backup that was deleted elsewhere, and replace another phone's
 * backup of `replacedVaultId`. Call it only after the owner has agreed.
 */
export function allowOverwrite(platform: Platform, replacedVaultId: string | null): Promise<void> {
  const { database } = platform;
  return runWithBackupStopped(async () => {
    const { remoteVaults } = await openBackupAccount(platform);
    for (const vault of await selectVaults(database)) {
      const indexVersion = getRemoteVersion(remoteVaults, vault.id);
      if (indexVersion !== null && vault.id !== replacedVaultId) continue;
      const backup = await selectVaultBackup(database, vault.id);
      await upsertVaultBackup(database, { ...backup, indexVersion, contentSha256: null });
    }
    await enableBackup(database);
  });
}
