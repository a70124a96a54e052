import { selectVaultBackup } from '../../db/backupState';
import { selectVaults } from '../../db/vaults';
import { BackupError } from '../../domain/backup';
import type { UnlockedVault, Vault } from '../../domain/vaults';
import type { Platform } from '../../platform';
import { getSession } from '../../store/sessionStore';
import { downloadVaultKeys, type BackupAccount } from './account';
import type { VaultKey } from './backupCipher';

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

export async function planRestore(
  platform: Platform,
  account: BackupAccount,
  backupKey: Uint8Array,
): Promise<RestorePlan> {
  const { database } = platform;
  const { vaultKeys, otherSheetCount } = await downloadVaultKeys(platform, account, backupKey);
  const localVaults = await selectVaults(database);
  const plan: RestorePlan = {
    vaultsToDownload: [],
    vaultsToUnlock: [],
    keptVaults: [],
    otherSheetCount,
  };
  const remoteVersions = new Map(
    account.remoteVaults.map(({ id, indexVersion }) => [id, indexVersion]),
  );
  const committedVaults = vaultKeys.filter(({ id }) => remoteVersions.get(id) !== null);
  if (committedVaults.length === 0)
    throw new BackupError(otherSheetCount > 0 ? 'wrong_sheet' : 'no_backup');

  for (const { id, key } of committedVaults) {
    const localVault = localVaults.find((vault) => vault.id === id);
    const { indexVersion } = await selectVaultBackup(database, id);
    if (localVault && getSession()?.keys.has(localVault.keyRef)) {
      plan.keptVaults.push(localVault);
    } else if (localVault && indexVersion === remoteVersions.get(id)) {
      plan.vaultsToUnlock.push({ ...localVault, key });
    } else {
      plan.vaultsToDownload.push({ id, key });
    }
  }
  return plan;
}
