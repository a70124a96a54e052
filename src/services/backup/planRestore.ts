import { selectVaultBackup } from '../../db/backupState';
import { selectVaults } from '../../db/vaults';
import { BackupError } from '../../domain/backup';
import type { UnlockedVault, Vault } from '../../domain/vaults';
import type { Platform } from '../../platform';
import type { BackupClient } from '../../platform/backup';
import { getSession } from '../../store/sessionStore';
import { downloadVaultKeys, getRemoteVersion, type BackupAccount } from './account';
import { decryptRoot, type VaultKey } from './backupCipher';

export interface RestorePlan {
  /** Absent from this phone, or unreadable here and older than the backup. */
  vaultsToDownload: VaultKey[];
  /** Unreadable here but at least as new as the backup, so only the key is restored. */
  vaultsToUnlock: UnlockedVault[];
  /** Readable here, and left as they are. */
  keptVaults: Vault[];
  /** The number of vaults that need another recovery sheet. */
  otherSheetCount: number;
}

/** True when the vault's backup is one that this phone neither committed nor restored. */
async function hasForeignCommit(
  { crypto, database }: Platform,
  client: BackupClient,
  vault: VaultKey,
  remoteVersion: string | null,
): Promise<boolean> {
  const { indexVersion, pendingCommitId } = await selectVaultBackup(database, vault.id);
  if (remoteVersion === null || remoteVersion === indexVersion) return false;
  return decryptRoot(crypto, vault, await client.getIndex(vault.id)).commitId !== pendingCommitId;
}

export async function planRestore(
  platform: Platform,
  account: BackupAccount,
  backupKey: Uint8Array,
): Promise<RestorePlan> {
  const { client, remoteVaults } = account;
  const { vaultKeys, otherSheetCount } = await downloadVaultKeys(platform, account, backupKey);
  const localVaults = await selectVaults(platform.database);
  const vaultsToDownload: VaultKey[] = [];
  const vaultsToUnlock: UnlockedVault[] = [];
  const keptVaults: Vault[] = [];

  for (const vault of vaultKeys) {
    const localVault = localVaults.find(({ id }) => id === vault.id);
    const remoteVersion = getRemoteVersion(remoteVaults, vault.id);
    if (!localVault) {
      if (remoteVersion !== null) vaultsToDownload.push(vault);
    } else if (getSession()?.keys.has(localVault.keyRef)) {
      keptVaults.push(localVault);
    } else if (await hasForeignCommit(platform, client, vault, remoteVersion)) {
      vaultsToDownload.push(vault);
    } else {
      vaultsToUnlock.push({ ...localVault, key: vault.key });
    }
  }
  if (vaultsToDownload.length + vaultsToUnlock.length + keptVaults.length === 0)
    throw new BackupError(otherSheetCount > 0 ? 'wrong_sheet' : 'no_backup');
  return { vaultsToDownload, vaultsToUnlock, keptVaults, otherSheetCount };
}
