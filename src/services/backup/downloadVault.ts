import type { VaultRows } from '../../db/vaultRows';
import { hasBackupErrorCode } from '../../domain/backup';
import { getTotalSize, type Page } from '../../domain/pages';
import type { Platform } from '../../platform';
import type { BackupClient } from '../../platform/backup';
import { assertFreeSpace } from '../../utils/streams';
import { decryptRoot, type VaultKey } from './backupCipher';
import type { BackupRoot } from './format';
import { downloadPage } from './pageBlobs';
import { downloadRecords } from './recordBlobs';
import { convertRecordsToRows } from './records';

const MAX_DOWNLOAD_ATTEMPTS = 3;

export interface DownloadedVault extends VaultKey {
  indexVersion: string;
  root: BackupRoot;
  rows: VaultRows;
  pages: Page[];
}

/** A restore cannot resume, so one dropped request must not end it. */
export function addDownloadRetries(client: BackupClient): BackupClient {
  async function getBlob(vaultId: string, blobId: string, attemptCount = 1): Promise<Uint8Array> {
    try {
      return await client.getBlob(vaultId, blobId);
    } catch (error) {
      const isTransient = hasBackupErrorCode(error, 'offline', 'timeout', 'server_error');
      if (!isTransient || attemptCount === MAX_DOWNLOAD_ATTEMPTS) throw error;
      return getBlob(vaultId, blobId, attemptCount + 1);
    }
  }

  return { ...client, getBlob };
}

/** Downloads everything but the page files, and writes nothing. */
export async function downloadVaultRows(
  { crypto }: Platform,
  client: BackupClient,
  vault: VaultKey,
): Promise<DownloadedVault> {
  const index = await client.getIndex(vault.id);
  const root = decryptRoot(crypto, vault, index);
  const records = await downloadRecords(
    crypto,
    client,
    vault,
    index.blobIds.slice(0, root.recordBlobCount),
  );
  const rows = await convertRecordsToRows(crypto, vault, records);
  const pages = rows.documents.flatMap((row) => row.pages);
  return { ...vault, indexVersion: index.version, root, rows, pages };
}

/** The caller removes the files after a failure. */
export async function downloadVaultPages(
  platform: Platform,
  client: BackupClient,
  vaults: readonly DownloadedVault[],
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const totalBytes = getTotalSize(vaults.flatMap((vault) => vault.pages));
  assertFreeSpace(platform.files, totalBytes);
  let downloadedBytes = 0;
  for (const vault of vaults) {
    for (const page of vault.pages) {
      await downloadPage(platform, client, vault, page, (byteCount) => {
        downloadedBytes += byteCount;
        onProgress?.(Math.min(downloadedBytes / totalBytes, 1));
      });
    }
  }
}
