import { ApiError } from '../errors';
import { UNCOMMITTED_BLOB_RETENTION_DAYS, type UsageLimits } from '../limits';
import type { BackupStore, VaultRef } from './backupStore';
import { assertBlobFitsQuota } from './quota';
import { createVaultIfMissing, deleteVaultIfEmpty } from './vaults';

const DAY_MS = 24 * 60 * 60 * 1000;

export function putBlob(
  store: BackupStore,
  limits: UsageLimits,
  vault: VaultRef,
  blobId: string,
  content: Buffer,
): Promise<void> {
  return store.runTransaction(vault.ownerHash, async (transaction) => {
    const storedBlob = await transaction.getBlob(vault, blobId);
    if (storedBlob) {
      if (!storedBlob.content.equals(content)) {
        throw new ApiError('blob_conflict', 'A blob with this ID and different content exists.');
      }
      await transaction.resetBlobUploadTime(vault, blobId);
      return;
    }
    assertBlobFitsQuota(await transaction.listVaults(vault.ownerHash), limits, content.length);
    await createVaultIfMissing(transaction, limits, vault);
    await transaction.insertBlob(vault, blobId, content);
  });
}

export function deleteUncommittedBlob(
  store: BackupStore,
  vault: VaultRef,
  blobId: string,
): Promise<void> {
  return store.runTransaction(vault.ownerHash, async (transaction) => {
    const storedBlob = await transaction.getBlob(vault, blobId);
    if (storedBlob?.isCommitted) {
      throw new ApiError(
        'blob_committed',
        'The index lists this blob. Commit an index without it.',
      );
    }
    await transaction.deleteBlobs(vault, [blobId]);
    await deleteVaultIfEmpty(transaction, vault);
  });
}

/** Deletes the uncommitted blobs whose retention period ended before `now`. */
export async function deleteExpiredBlobs(store: BackupStore, now: Date): Promise<void> {
  const uploadedBefore = new Date(now.getTime() - UNCOMMITTED_BLOB_RETENTION_DAYS * DAY_MS);
  for (const vault of await store.listVaultsWithUncommittedBlobs(uploadedBefore)) {
    await store.runTransaction(vault.ownerHash, async (transaction) => {
      const blobIds = await transaction.listUncommittedBlobIds(vault, uploadedBefore);
      await transaction.deleteBlobs(vault, blobIds);
      await deleteVaultIfEmpty(transaction, vault);
    });
  }
}
