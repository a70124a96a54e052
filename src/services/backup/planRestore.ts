import { selectVaults } from '../../db/vaults';
import { BackupError } from '../../domain/backup';
import type { UnlockedVault, Vault } from '../../domain/vaults';
import type { Platform } from '../../platform';
import { getSession } from '../../store/sessionStore';
import { downloadVaultKeys, getRemoteVersion, type BackupAccount } from './account';
import type { VaultKey } from './backupCipher';

export interface RestorePlan {
  /** Absent from this phone. */
  vaultsToDownload: VaultKey[];
  /** Unreadable here. Only the key is restored, so changes that were never backed up survive. */
  vaultsToUnlock: UnlockedVault[];
  /** Readable here, and left as they are. */
  keptVaults: Vault[];
  /** The number of vaults that need another recovery sheet. */
  otherSheetCount: number;
}

export async function planRestore(
  platform: Platform,
  account: BackupAccount,
  backupKey: Uint8Array,
): Promise<RestorePlan> {
  const { vaultKeys, otherSheetCount } = await downloadVaultKeys(platform, account, backupKey);
  const localVaults = await selectVaults(platform.database);
  const vaultsToDownload: VaultKey[] = [];
  const vaultsToUnlock: UnlockedVault[] = [];
  const keptVaults: Vault[] = [];

  for (const vault of vaultKeys) {
    const localVault = localVaults.find(({ id }) => id === vault.id);
    const remoteVersion = getRemoteVersion(account.remoteVaults, vault.id);
    if (!localVault) {
      if (remoteVersion !== null) vaultsToDownload.push(vault);
    } else if (getSession()?.keys.has(localVault.keyRef)) {
      keptVaults.push(localVault);
    } else {
      vaultsToUnlock.push({ ...localVault, key: vault.key });
    }
  }
  if (vaultsToDownload.length + vaultsToUnlock.length + keptVaults.length === 0)
    throw new BackupError(otherSheetCount > 0 ? 'wrong_sheet' : 'no_backup');
  return { vaultsToDownload, vaultsToUnlock, keptVaults, otherSheetCount };
}
