import { upsertVaultBackup } from '../../db/backupState';
import { insertVaultRows, updateVaultKeyRef } from '../../db/vaultRows';
import { insertVault, selectVaults, updateDefaultVault } from '../../db/vaults';
import { BackupError } from '../../domain/backup';
import type { UnlockedVault } from '../../domain/vaults';
import type { Platform } from '../../platform';
import { DecryptionError } from '../../security/records';
import { mapWithYield, throwIfAborted } from '../../utils/scheduling';
import { discardPaths } from '../../utils/streams';
import { releaseKey, storeKey } from '../lock/keys';
import { ensureUnlocked } from '../lock/unlock';
import { refreshEntitlement } from '../plans/purchases';
import { scheduleReminders } from '../reminders';
import { deleteVaultRows } from '../vaults/manageVaults';
import { openBackupAccount } from './account';
import { storeBackupKey } from './backupKey';
import { runUntilLocked, runWithBackupStopped } from './backupQueue';
import {
  addDownloadRetries,
  downloadVaultPages,
  downloadVaultRows,
  type DownloadedVault,
} from './downloadVault';
import { enableBackup } from './manageBackup';
import { planRestore, type RestorePlan } from './planRestore';

export type VaultOutcome = { id: string; name: string } & (
  | { kind: 'downloaded'; savedAt: string; documentCount: number; messageCount: number }
  | { kind: 'unlocked' | 'kept' }
);

export interface RestoreResult {
  vaults: VaultOutcome[];
  /** The number of vaults that need another recovery sheet. */
  otherSheetCount: number;
}

interface RestoreOptions {
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

/** Adds the vault in one transaction, in place of an unreadable vault with the same ID. */
async function commitVault(platform: Platform, vault: DownloadedVault): Promise<void> {
  const { id, key, indexVersion, root, rows } = vault;
  await storeKey(platform, key, async (transaction, keyRef) => {
    const replacedVault = (await selectVaults(transaction)).find((row) => row.id === id);
    const obsoletePaths = replacedVault ? await deleteVaultRows(transaction, replacedVault) : [];
    await insertVault(transaction, {
      id,
      name: root.vaultName,
      createdAt: root.vaultCreatedAt,
      keyRef,
    });
    if (replacedVault?.isDefault) await updateDefaultVault(transaction, id);
    await insertVaultRows(transaction, id, rows);
    await upsertVaultBackup(transaction, {
      vaultId: id,
      indexVersion,
      contentSha256: root.contentSha256,
      pendingCommitId: null,
    });
    await enableBackup(transaction);
    return obsoletePaths;
  });
}

async function commitVaultKey(platform: Platform, vault: UnlockedVault): Promise<void> {
  await storeKey(platform, vault.key, async (transaction, keyRef) => {
    await releaseKey(transaction, vault.keyRef);
    await updateVaultKeyRef(transaction, vault.id, keyRef);
    await enableBackup(transaction);
    return [];
  });
}

function listOutcomes(plan: RestorePlan, downloads: readonly DownloadedVault[]): VaultOutcome[] {
  return [
    ...downloads.map(({ id, root, rows }): VaultOutcome => ({
      id,
      name: root.vaultName,
      kind: 'downloaded',
      savedAt: root.savedAt,
      documentCount: rows.documents.length,
      messageCount: rows.messages.length,
    })),
    ...plan.vaultsToUnlock.map(({ id, name }): VaultOutcome => ({ id, name, kind: 'unlocked' })),
    ...plan.keptVaults.map(({ id, name }): VaultOutcome => ({ id, name, kind: 'kept' })),
  ];
}

/** Commits nothing until every vault has been downloaded and verified. */
async function restoreVaults(
  platform: Platform,
  backupKey: Uint8Array,
  { signal, onProgress }: RestoreOptions,
): Promise<RestoreResult> {
  const account = await openBackupAccount(platform, signal);
  const client = addDownloadRetries(account.client);
  const plan = await planRestore(platform, account, backupKey);
  const downloads: DownloadedVault[] = [];
  for (const vault of plan.vaultsToDownload)
    downloads.push(await downloadVaultRows(platform, client, vault));

  let committedCount = 0;
  try {
    await downloadVaultPages(platform, client, downloads, onProgress);
    // After a lock, the plan could have taken a readable vault for an unreadable one.
    throwIfAborted(signal);
    await storeBackupKey(platform, backupKey);
    if (plan.keptVaults.length > 0) await enableBackup(platform.database);
    for (const vault of plan.vaultsToUnlock) await commitVaultKey(platform, vault);
    for (const vault of downloads) {
      await commitVault(platform, vault);
      committedCount++;
    }
  } catch (error) {
    const unusedPages = downloads.slice(committedCount).flatMap((vault) => vault.pages);
    await mapWithYield(unusedPages, ({ path }) => discardPaths(platform.files, [path]));
    throw error;
  }
  return { vaults: listOutcomes(plan, downloads), otherSheetCount: plan.otherSheetCount };
}

/** Brings back every vault that this phone cannot read, and switches backup on with `backupKey`. */
export async function restoreBackup(
  platform: Platform,
  backupKey: Uint8Array,
  options: RestoreOptions = {},
): Promise<RestoreResult> {
  await ensureUnlocked(platform, 'Protect your vault');
  try {
    const result = await runWithBackupStopped(() =>
      runUntilLocked(options.signal, (signal) =>
        restoreVaults(platform, backupKey, { ...options, signal }),
      ),
    );
    // The app repeats both at each return to the foreground.
    await Promise.allSettled([refreshEntitlement(platform), scheduleReminders(platform)]);
    return result;
  } catch (error) {
    throw error instanceof DecryptionError
      ? new BackupError('corrupt_backup', { cause: error })
      : error;
  }
}
