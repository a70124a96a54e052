import { ApiError } from '../errors';
import type { UsageLimits } from '../limits';
import type {
  BackupReader,
  BackupStore,
  BackupTransaction,
  VaultRef,
  VaultSummary,
} from './backupStore';

export async function findVault(
  reader: BackupReader,
  vault: VaultRef,
): Promise<VaultSummary | undefined> {
  const summaries = await reader.listVaults(vault.ownerHash);
  return summaries.find(({ id }) => id === vault.vaultId);
}

export async function createVaultIfMissing(
  transaction: BackupTransaction,
  limits: UsageLimits,
  vault: VaultRef,
): Promise<void> {
  const summaries = await transaction.listVaults(vault.ownerHash);
  if (summaries.some(({ id }) => id === vault.vaultId)) return;
  if (summaries.length >= limits.ownerVaultCount) {
    throw new ApiError(
      'quota_exceeded',
      `An owner can store at most ${limits.ownerVaultCount} vaults.`,
    );
  }
  await transaction.insertVault(vault);
}

export async function deleteVaultIfEmpty(
  transaction: BackupTransaction,
  vault: VaultRef,
): Promise<void> {
  const summary = await findVault(transaction, vault);
  if (summary?.blobCount === 0 && summary.keyVersion === null) await transaction.deleteVault(vault);
}

export function deleteVault(store: BackupStore, vault: VaultRef): Promise<void> {
  return store.runTransaction(vault.ownerHash, (transaction) => transaction.deleteVault(vault));
}

export function deleteOwner(store: BackupStore, ownerHash: string): Promise<void> {
  return store.runTransaction(ownerHash, (transaction) => transaction.deleteOwner(ownerHash));
}
