import { randomUUID } from 'node:crypto';

import { BackupError } from '../../src/domain/backup';
import type { BackupClient, BackupIndex } from '../../src/platform/backup';
import { decodeBase64, encodeBase64 } from '../../src/utils/bytes';

interface StoredVault {
  wrappedKey: string;
  index?: BackupIndex & { version: string };
  /** Base64 content by blob ID. */
  blobs: Record<string, string>;
}

/** One account's backup, for tests that cannot make a request. `vaults` is plain JSON. */
export function createMemoryBackupApi(vaults: Record<string, StoredVault> = {}) {
  const client: BackupClient = {
    listVaults: async () =>
      Object.entries(vaults).map(([id, { index }]) => ({
        id,
        keyVersion: '1',
        indexVersion: index?.version ?? null,
      })),
    deleteAllVaults: async () => Object.keys(vaults).forEach(client.deleteVault),
    deleteVault: async (vaultId) => void Reflect.deleteProperty(vaults, vaultId),
    async listBlobs(vaultId) {
      const { blobs, index } = vaults[vaultId];
      return Object.keys(blobs).map((id) => ({
        id,
        isCommitted: index?.blobIds.includes(id) ?? false,
      }));
    },
    getBlob: async (vaultId, blobId) => decodeBase64(vaults[vaultId].blobs[blobId]),
    async putBlob(vaultId, blobId, bytes) {
      vaults[vaultId].blobs[blobId] = encodeBase64(bytes);
    },
    deleteBlob: async (vaultId, blobId) =>
      void Reflect.deleteProperty(vaults[vaultId].blobs, blobId),
    getWrappedKey: async (vaultId) => vaults[vaultId].wrappedKey,
    async putWrappedKey(vaultId, wrappedKey) {
      vaults[vaultId] = { wrappedKey, blobs: {} };
    },
    getIndex: async (vaultId) => vaults[vaultId].index,
    async putIndex(vaultId, index, expectedVersion) {
      const vault = vaults[vaultId];
      if ((vault.index?.version ?? null) !== expectedVersion)
        throw new BackupError('version_conflict');
      vault.index = { ...index, version: randomUUID() };
      return vault.index.version;
    },
  };
  return { vaults, client, createClient: jest.fn(() => client) };
}
