import { upsertVaultBackup } from '../../db/backupState';
import { insertVaultRows } from '../../db/vaultRows';
import { insertVault, selectVaults, updateDefaultVault, updateVaultKeyRef } from '../../db/vaults';
import { findActiveVault, type UnlockedVault } from '../../domain/vaults';
import type { Platform } from '../../platform';
import { releaseKey, storeKeys, type NewKey } from '../lock/keys';
import { replaceBackupKeyRef } from './backupKey';
import type { DownloadedVault } from './downloadVault';
import { enableBackup } from './manageBackup';

function createDownloadEntry({ id, key, indexVersion, root, rows }: DownloadedVault): NewKey {
  const { vaultName: name, vaultCreatedAt: createdAt, contentSha256 } = root;
  return {
    key,
    async insertRows(transaction, keyRef) {
      await insertVault(transaction, { id, name, createdAt, keyRef });
      await insertVaultRows(transaction, id, rows);
      await upsertVaultBackup(transaction, {
        vaultId: id,
        indexVersion,
        contentSha256,
        pendingCommitId: null,
      });
    },
  };
}

function createUnlockEntry(vault: UnlockedVault): NewKey {
  return {
    key: vault.key,
    async insertRows(transaction, keyRef) {
      await releaseKey(transaction, vault.keyRef);
      await updateVaultKeyRef(transaction, vault.id, keyRef);
    },
  };
}

function createBackupKeyEntry(backupKey: Uint8Array, shownVaultId: string | undefined): NewKey {
  return {
    key: backupKey,
    async insertRows(transaction, keyRef) {
      await replaceBackupKeyRef(transaction, keyRef);
      await enableBackup(transaction);
      if (shownVaultId !== undefined) await updateDefaultVault(transaction, shownVaultId);
    },
  };
}

/** Commits every vault and the backup key together, switches backup on and shows a restored vault. */
export async function commitRestore(
  platform: Platform,
  backupKey: Uint8Array,
  downloadedVaults: readonly DownloadedVault[],
  unlockedVaults: readonly UnlockedVault[],
): Promise<void> {
  const activeVault = findActiveVault(await selectVaults(platform.database));
  const restoredVaults = [...downloadedVaults, ...unlockedVaults];
  const shownVault = restoredVaults.find(({ id }) => id === activeVault?.id) ?? restoredVaults[0];
  await storeKeys(platform, [
    ...downloadedVaults.map(createDownloadEntry),
    ...unlockedVaults.map(createUnlockEntry),
    createBackupKeyEntry(backupKey, shownVault?.id),
  ]);
}
