import { BackupError } from '../../domain/backup';
import type { Platform } from '../../platform';
import { DecryptionError } from '../../security/records';
import { mapWithYield, throwIfAborted } from '../../utils/scheduling';
import { discardPaths } from '../../utils/streams';
import { ensureUnlocked } from '../lock/unlock';
import { refreshEntitlement } from '../plans/purchases';
import { scheduleReminders } from '../reminders';
import { openBackupAccount } from './account';
import { runUntilLocked, runWithBackupStopped } from './backupQueue';
import { commitRestore } from './commitRestore';
import {
  addDownloadRetries,
  downloadVaultPages,
  downloadVaultRows,
  type DownloadedVault,
} from './downloadVault';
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
  downloads.sort(
    (first, second) =>
      Date.parse(first.root.vaultCreatedAt) - Date.parse(second.root.vaultCreatedAt),
  );

  try {
    await downloadVaultPages(platform, client, downloads, onProgress);
    // After a lock, the plan could have taken a readable vault for an unreadable one.
    throwIfAborted(signal);
    await commitRestore(platform, backupKey, downloads, plan.vaultsToUnlock);
  } catch (error) {
    const unusedPages = downloads.flatMap((vault) => vault.pages);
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
