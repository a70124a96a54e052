import { selectBackupState, updateBackupState } from '../../db/backupState';
import { BackupError, hasBackupErrorCode } from '../../domain/backup';
import type { Platform } from '../../platform';
import type { BackupClient, RemoteVault } from '../../platform/backup';
import { unwrapVaultKey, type VaultKey } from './backupCipher';

export interface BackupAccount {
  client: BackupClient;
  remoteVaults: RemoteVault[];
}

/** Returns null when the server has no committed backup of `vaultId`. */
export function getRemoteVersion(remoteVaults: RemoteVault[], vaultId: string): string | null {
  return remoteVaults.find(({ id }) => id === vaultId)?.indexVersion ?? null;
}

async function getStoreToken({ billing, network }: Platform): Promise<string | null> {
  if (!(await network.isOnline())) throw new BackupError('offline');
  try {
    return await billing.getAccountToken();
  } catch (cause) {
    throw new BackupError('refused', { cause });
  }
}

/** Lists what the server holds for this phone's store account. */
export async function openBackupAccount(
  platform: Platform,
  signal?: AbortSignal,
): Promise<BackupAccount> {
  const { backupApi, billing, database } = platform;
  const accountToken = await getStoreToken(platform);
  if (accountToken === null) throw new BackupError('plan_required');
  const client = backupApi.createClient(accountToken, signal);
  const remoteVaults = await client.listVaults();
  if (billing.isPurchaseRequiredForToken) await updateBackupState(database, { accountToken });
  return { client, remoteVaults };
}

/** Unwraps the key of each listed vault, and counts those that another backup key wrapped. */
export async function downloadVaultKeys(
  { crypto }: Platform,
  { client, remoteVaults }: BackupAccount,
  backupKey: Uint8Array,
): Promise<{ vaultKeys: VaultKey[]; otherSheetCount: number }> {
  const keyedVaults = remoteVaults.filter(({ keyVersion }) => keyVersion !== null);
  const vaultKeys: VaultKey[] = [];
  for (const { id } of keyedVaults) {
    const key = unwrapVaultKey(crypto, backupKey, id, await client.getWrappedKey(id));
    if (key) vaultKeys.push({ id, key });
  }
  return { vaultKeys, otherSheetCount: keyedVaults.length - vaultKeys.length };
}

/** One sheet must open everything in an account, so a second backup key is refused. */
export async function assertNoOtherSheet(
  platform: Platform,
  account: BackupAccount,
  backupKey: Uint8Array,
): Promise<void> {
  const { otherSheetCount } = await downloadVaultKeys(platform, account, backupKey);
  if (otherSheetCount > 0) throw new BackupError('other_sheet');
}

/** Falls back on the kept token, so that a phone whose plan has lapsed can still delete. */
export async function deleteFromServer(
  platform: Platform,
  sendDeletion: (client: BackupClient) => Promise<void>,
): Promise<void> {
  const storeToken = await getStoreToken(platform);
  const accountToken = storeToken ?? (await selectBackupState(platform.database)).accountToken;
  if (accountToken === null) throw new BackupError('plan_required');
  try {
    await sendDeletion(platform.backupApi.createClient(accountToken));
  } catch (error) {
    // The server refuses a once-accepted token only after deleting that owner's whole backup.
    const isAlreadyDeleted = storeToken === null && hasBackupErrorCode(error, 'refused');
    if (!isAlreadyDeleted) throw error;
  }
}
