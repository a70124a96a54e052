import { hasBackupErrorCode } from '../../domain/backup';
import type { BackupClient } from '../../platform/backup';

/** A blob that is read only if the server lacks it. */
export interface BlobSource {
  id: string;
  readBytes(): Promise<Uint8Array>;
}

/**
 * Uploads the blobs that the server lacks. They go one at a time, because parallel requests would
 * share a slow connection and all reach the timeout.
 */
export async function uploadMissingBlobs(
  client: BackupClient,
  vaultId: string,
  blobs: readonly BlobSource[],
  onProgress: (fraction: number) => void,
): Promise<void> {
  const remoteBlobs = await client.listBlobs(vaultId);
  const remoteIds = new Set(remoteBlobs.map(({ id }) => id));
  const requiredIds = new Set(blobs.map(({ id }) => id));
  const missingBlobs = blobs.filter(({ id }) => !remoteIds.has(id));
  const abandonedBlobs = remoteBlobs.filter(
    ({ id, isCommitted }) => !isCommitted && !requiredIds.has(id),
  );

  for (const [index, blob] of missingBlobs.entries()) {
    const bytes = await blob.readBytes();
    try {
      await client.putBlob(vaultId, blob.id, bytes);
    } catch (error) {
      if (!hasBackupErrorCode(error, 'quota_exceeded') || abandonedBlobs.length === 0) throw error;
      for (const { id } of abandonedBlobs.splice(0)) await client.deleteBlob(vaultId, id);
      await client.putBlob(vaultId, blob.id, bytes);
    }
    onProgress((index + 1) / missingBlobs.length);
  }
}
