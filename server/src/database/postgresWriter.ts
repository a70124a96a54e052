import type { PoolClient } from 'pg';

import type { BackupWriter } from '../backup/backupStore';

/** `client` must be in a transaction that holds the owner's lock. */
export function createPostgresWriter(client: PoolClient): BackupWriter {
  return {
    async insertVault({ ownerHash, vaultId }) {
      await client.query('INSERT INTO vaults (owner_hash, vault_id) VALUES ($1, $2)', [
        ownerHash,
        vaultId,
      ]);
    },

    async insertBlob({ ownerHash, vaultId }, blobId, content) {
      await client.query(
        'INSERT INTO blobs (owner_hash, vault_id, blob_id, content) VALUES ($1, $2, $3, $4)',
        [ownerHash, vaultId, blobId, content],
      );
      await client.query(
        `UPDATE vaults SET size_bytes = size_bytes + $3, blob_count = blob_count + 1
         WHERE owner_hash = $1 AND vault_id = $2`,
        [ownerHash, vaultId, content.length],
      );
    },

    async resetBlobUploadTime({ ownerHash, vaultId }, blobId) {
      await client.query(
        `UPDATE blobs SET uploaded_at = now()
         WHERE owner_hash = $1 AND vault_id = $2 AND blob_id = $3`,
        [ownerHash, vaultId, blobId],
      );
    },

    async saveKey({ ownerHash, vaultId }, key) {
      await client.query(
        `UPDATE vaults SET wrapped_key = $3, key_version = $4
         WHERE owner_hash = $1 AND vault_id = $2`,
        [ownerHash, vaultId, key.wrappedKey, key.version],
      );
    },

    async saveIndex({ ownerHash, vaultId }, index) {
      await client.query(
        `UPDATE blobs SET is_committed = true
         WHERE owner_hash = $1 AND vault_id = $2 AND NOT is_committed AND blob_id = ANY($3)`,
        [ownerHash, vaultId, index.blobIds],
      );
      await client.query(
        `UPDATE vaults
         SET index_root = $3, index_blob_ids = $4, index_version = $5, committed_at = now()
         WHERE owner_hash = $1 AND vault_id = $2`,
        [ownerHash, vaultId, index.root, index.blobIds, index.version],
      );
    },

    async deleteBlobs({ ownerHash, vaultId }, blobIds) {
      await client.query(
        `WITH deleted AS (
           DELETE FROM blobs WHERE owner_hash = $1 AND vault_id = $2 AND blob_id = ANY($3)
           RETURNING octet_length(content) AS byte_count
         )
         UPDATE vaults
         SET size_bytes = size_bytes - (SELECT coalesce(sum(byte_count), 0) FROM deleted),
             blob_count = blob_count - (SELECT count(*) FROM deleted)
         WHERE owner_hash = $1 AND vault_id = $2`,
        [ownerHash, vaultId, blobIds],
      );
    },

    async deleteVault({ ownerHash, vaultId }) {
      await client.query('DELETE FROM vaults WHERE owner_hash = $1 AND vault_id = $2', [
        ownerHash,
        vaultId,
      ]);
    },

    async deleteOwner(ownerHash) {
      await client.query('DELETE FROM vaults WHERE owner_hash = $1', [ownerHash]);
      await client.query('DELETE FROM account_tokens WHERE owner_hash = $1', [ownerHash]);
    },
  };
}
