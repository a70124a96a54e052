import { selectVaultBackup, upsertVaultBackup } from '../../db/backupState';
import { BackupError, hasBackupErrorCode } from '../../domain/backup';
import type { UnlockedVault } from '../../domain/vaults';
import type { Platform } from '../../platform';
import type { BackupClient, BackupIndex, RemoteVault } from '../../platform/backup';
import { decryptRoot, encryptRoot, hashContent, wrapVaultKey } from './backupCipher';
import { FORMAT_VERSION } from './format';
import { uploadMissingBlobs } from './uploadBlobs';
import { takeVaultSnapshot } from './vaultSnapshot';

export interface BackupRun {
  platform: Platform;
  client: BackupClient;
  backupKey: Uint8Array;
  remoteVaults: RemoteVault[];
}

/** Returns the server's version if its commit has `commitId`. Any other is another phone's. */
async function getOwnCommitVersion(
  { platform, client }: BackupRun,
  vault: UnlockedVault,
  commitId: string,
): Promise<string> {
  const index = await client.getIndex(vault.id);
  if (decryptRoot(platform.crypto, vault, index).commitId !== commitId)
    throw new BackupError('version_conflict');
  return index.version;
}

async function commitIndex(
  run: BackupRun,
  vault: UnlockedVault,
  index: BackupIndex,
  { commitId, baseVersion }: { commitId: string; baseVersion: string | null },
): Promise<string> {
  try {
    return await run.client.putIndex(vault.id, index, baseVersion);
  } catch (error) {
    if (!hasBackupErrorCode(error, 'version_conflict')) throw error;
    // An earlier commit that timed out can reach the server during this run.
    return run.client.putIndex(vault.id, index, await getOwnCommitVersion(run, vault, commitId));
  }
}

/** The previous backup stays intact until the last request, which commits the new one. */
export async function backUpVault(
  run: BackupRun,
  vault: UnlockedVault,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { platform, client, backupKey, remoteVaults } = run;
  const { clock, crypto, database } = platform;
  const remoteVault = remoteVaults.find(({ id }) => id === vault.id);
  const previous = await selectVaultBackup(database, vault.id);
  const commitId = previous.pendingCommitId ?? crypto.createUuid();
  const isVersionKnown = (remoteVault?.indexVersion ?? null) === previous.indexVersion;
  const baseVersion = isVersionKnown
    ? previous.indexVersion
    : await getOwnCommitVersion(run, vault, commitId);

  const { blobs, recordBlobCount } = await takeVaultSnapshot(platform, vault);
  const blobIds = blobs.map(({ id }) => id);
  const contentSha256 = hashContent(crypto, vault.name, blobIds);
  if (isVersionKnown && contentSha256 === previous.contentSha256) return;

  if (!remoteVault?.keyVersion)
    await client.putWrappedKey(vault.id, wrapVaultKey(crypto, backupKey, vault));
  await uploadMissingBlobs(client, vault.id, blobs, onProgress);

  const root = encryptRoot(crypto, vault, {
    version: FORMAT_VERSION,
    commitId,
    savedAt: clock.getNow().toISOString(),
    vaultName: vault.name,
    vaultCreatedAt: vault.createdAt,
    recordBlobCount,
    contentSha256,
  });
  await upsertVaultBackup(database, { ...previous, pendingCommitId: commitId });
  const indexVersion = await commitIndex(run, vault, { root, blobIds }, { commitId, baseVersion });
  await upsertVaultBackup(database, {
    vaultId: vault.id,
    indexVersion,
    contentSha256,
    pendingCommitId: null,
  });
}
