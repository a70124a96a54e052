import { Mutex } from 'async-mutex';

import type {
  BackupIndex,
  BackupKey,
  BackupReader,
  BackupStore,
  BackupWriter,
  VaultRef,
  Versioned,
} from '../../server/src/backup/backupStore';

interface StoredBlob {
  content: Buffer;
  isCommitted: boolean;
  uploadedAt: Date;
}

interface StoredVault {
  blobs: Map<string, StoredBlob>;
  key?: Versioned<BackupKey>;
  index?: Versioned<BackupIndex>;
  committedAt?: Date;
}

type VaultsByOwner = Map<string, Map<string, StoredVault>>;

/** Stands in for PostgreSQL. Transactions run one at a time and have no rollback. */
export function createMemoryStore(): BackupStore {
  const owners: VaultsByOwner = new Map();
  const ownersByToken = new Map<string, string>();
  const mutex = new Mutex();
  const reader = createReader(owners);
  const transaction = { ...reader, ...createWriter(owners, ownersByToken) };

  return {
    ...reader,
    runTransaction: (_ownerHash, operation) => mutex.runExclusive(() => operation(transaction)),
    findOwnerHash: async (tokenHash) => ownersByToken.get(tokenHash) ?? null,
    async saveTokenHash(tokenHash, ownerHash) {
      ownersByToken.set(tokenHash, ownerHash);
    },
    async listVaultsWithUncommittedBlobs(uploadedBefore) {
      return [...owners]
        .flatMap(([ownerHash, vaults]) =>
          [...vaults.keys()].map((vaultId) => ({ ownerHash, vaultId })),
        )
        .filter((vault) => listUncommittedBlobIds(owners, vault, uploadedBefore).length > 0);
    },
    checkConnection: () => Promise.resolve(),
    close: () => Promise.resolve(),
  };
}

function createReader(owners: VaultsByOwner): BackupReader {
  return {
    async listVaults(ownerHash) {
      return sortEntries(owners.get(ownerHash)).map(([id, vault]) => ({
        id,
        sizeBytes: [...vault.blobs.values()].reduce((sum, blob) => sum + blob.content.length, 0),
        blobCount: vault.blobs.size,
        keyVersion: vault.key?.version ?? null,
        indexVersion: vault.index?.version ?? null,
        committedAt: vault.committedAt ?? null,
      }));
    },
    async listBlobs(vault) {
      return sortEntries(findVault(owners, vault)?.blobs).map(([id, blob]) => ({
        id,
        sizeBytes: blob.content.length,
        isCommitted: blob.isCommitted,
      }));
    },
    getBlob: async (vault, blobId) => findVault(owners, vault)?.blobs.get(blobId) ?? null,
    getKey: async (vault) => findVault(owners, vault)?.key ?? null,
    getIndex: async (vault) => findVault(owners, vault)?.index ?? null,
    listUncommittedBlobIds: async (vault, uploadedBefore) =>
      listUncommittedBlobIds(owners, vault, uploadedBefore),
  };
}

function createWriter(owners: VaultsByOwner, ownersByToken: Map<string, string>): BackupWriter {
  function getVault(vault: VaultRef): StoredVault {
    const storedVault = findVault(owners, vault);
    if (!storedVault) throw new Error(`Vault ${vault.vaultId} does not exist.`);
    return storedVault;
  }

  function updateBlob(vault: VaultRef, blobId: string, changes: Partial<StoredBlob>): void {
    const blob = getVault(vault).blobs.get(blobId);
    if (blob) Object.assign(blob, changes);
  }

  return {
    async insertVault({ ownerHash, vaultId }) {
      const vaults = owners.get(ownerHash) ?? new Map<string, StoredVault>();
      vaults.set(vaultId, { blobs: new Map() });
      owners.set(ownerHash, vaults);
    },
    async insertBlob(vault, blobId, content) {
      getVault(vault).blobs.set(blobId, { content, isCommitted: false, uploadedAt: new Date() });
    },
    async resetBlobUploadTime(vault, blobId) {
      updateBlob(vault, blobId, { uploadedAt: new Date() });
    },
    async saveKey(vault, key) {
      getVault(vault).key = key;
    },
    async saveIndex(vault, index) {
      for (const blobId of index.blobIds) updateBlob(vault, blobId, { isCommitted: true });
      Object.assign(getVault(vault), { index, committedAt: new Date() });
    },
    async deleteBlobs(vault, blobIds) {
      for (const blobId of blobIds) findVault(owners, vault)?.blobs.delete(blobId);
    },
    async deleteVault({ ownerHash, vaultId }) {
      owners.get(ownerHash)?.delete(vaultId);
    },
    async deleteOwner(ownerHash) {
      owners.delete(ownerHash);
      for (const [tokenHash, tokenOwnerHash] of ownersByToken) {
        if (tokenOwnerHash === ownerHash) ownersByToken.delete(tokenHash);
      }
    },
  };
}

function findVault(owners: VaultsByOwner, vault: VaultRef): StoredVault | undefined {
  return owners.get(vault.ownerHash)?.get(vault.vaultId);
}

function listUncommittedBlobIds(
  owners: VaultsByOwner,
  vault: VaultRef,
  uploadedBefore: Date,
): string[] {
  return sortEntries(findVault(owners, vault)?.blobs)
    .filter(([, blob]) => !blob.isCommitted && blob.uploadedAt < uploadedBefore)
    .map(([blobId]) => blobId);
}

function sortEntries<T>(map: Map<string, T> = new Map()): [string, T][] {
  return [...map].sort(([firstId], [secondId]) => (firstId < secondId ? -1 : 1));
}
