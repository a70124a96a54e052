/**
 * Writes of the wrapped key and the index. `expectedVersion` is the version that the client replaces,
 * or null for a first write. A version is the hash of its value, so a request that is repeated after
 * a lost response finds its own version and succeeds without a change.
 */
import { ApiError } from '../errors';
import { hashText } from '../hashText';
import type { UsageLimits } from '../limits';
import type { BackupIndex, BackupKey, BackupStore, BlobSummary, VaultRef } from './backupStore';
import { createVaultIfMissing, findVault } from './vaults';

/** Resolves to the version of `key`. */
export async function putKey(
  store: BackupStore,
  limits: UsageLimits,
  vault: VaultRef,
  key: BackupKey,
  expectedVersion: string | null,
): Promise<string> {
  const version = hashText(key.wrappedKey);
  await store.runTransaction(vault.ownerHash, async (transaction) => {
    const storedKey = await transaction.getKey(vault);
    if (storedKey?.version === version) return;
    assertVersion(storedKey?.version ?? null, expectedVersion);
    await createVaultIfMissing(transaction, limits, vault);
    await transaction.saveKey(vault, { ...key, version });
  });
  return version;
}

/** Resolves to the version of `index`. */
export async function commitIndex(
  store: BackupStore,
  vault: VaultRef,
  index: BackupIndex,
  expectedVersion: string | null,
): Promise<string> {
  const version = hashText(JSON.stringify([index.root, index.blobIds]));
  await store.runTransaction(vault.ownerHash, async (transaction) => {
    const summary = await findVault(transaction, vault);
    if (summary?.indexVersion === version) return;
    assertVersion(summary?.indexVersion ?? null, expectedVersion);
    if (!summary?.keyVersion) {
      throw new ApiError('missing_key', 'Upload the wrapped key before the index.');
    }
    const storedBlobs = await transaction.listBlobs(vault);
    assertBlobsExist(index, storedBlobs);
    await transaction.deleteBlobs(vault, findSupersededBlobIds(index, storedBlobs));
    await transaction.saveIndex(vault, { ...index, version });
  });
  return version;
}

function assertVersion(currentVersion: string | null, expectedVersion: string | null): void {
  if (currentVersion === expectedVersion) return;
  throw new ApiError(
    'version_conflict',
    `Expected version ${expectedVersion ?? 'none'}, found ${currentVersion ?? 'none'}.`,
    { currentVersion },
  );
}

function assertBlobsExist(index: BackupIndex, storedBlobs: BlobSummary[]): void {
  const storedIds = new Set(storedBlobs.map(({ id }) => id));
  const missingBlobIds = index.blobIds.filter((id) => !storedIds.has(id));
  if (missingBlobIds.length === 0) return;
  throw new ApiError('missing_blobs', 'Upload the blobs in missingBlobIds before the index.', {
    missingBlobIds,
  });
}

/** An uncommitted blob is never superseded: it can belong to another phone's upload in progress. */
function findSupersededBlobIds(index: BackupIndex, storedBlobs: BlobSummary[]): string[] {
  const listedIds = new Set(index.blobIds);
  return storedBlobs
    .filter(({ id, isCommitted }) => isCommitted && !listedIds.has(id))
    .map(({ id }) => id);
}
