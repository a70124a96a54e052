import type { Pool, PoolClient } from 'pg';

import type { BackupReader } from '../backup/backupStore';

export function createPostgresReader(connection: Pool | PoolClient): BackupReader {
  return {
    async listVaults(ownerHash) {
      // pg returns bigint as a string; float8 is exact up to 2^53.
      const { rows } = await connection.query(
        `SELECT vault_id AS id, size_bytes::float8 AS "sizeBytes", blob_count AS "blobCount",
                key_version AS "keyVersion", index_version AS "indexVersion",
                committed_at AS "committedAt"
         FROM vaults WHERE owner_hash = $1 ORDER BY vault_id`,
        [ownerHash],
      );
      return rows;
    },

    async listBlobs({ ownerHash, vaultId }) {
      const { rows } = await connection.query(
        `SELECT blob_id AS id, octet_length(content) AS "sizeBytes", is_committed AS "isCommitted"
         FROM blobs WHERE owner_hash = $1 AND vault_id = $2 ORDER BY blob_id`,
        [ownerHash, vaultId],
      );
      return rows;
    },

    async getBlob({ ownerHash, vaultId }, blobId) {
      const { rows } = await connection.query(
        `SELECT content, is_committed AS "isCommitted"
         FROM blobs WHERE owner_hash = $1 AND vault_id = $2 AND blob_id = $3`,
        [ownerHash, vaultId, blobId],
      );
      return rows[0] ?? null;
    },

    async getKey({ ownerHash, vaultId }) {
      const { rows } = await connection.query(
        `SELECT wrapped_key AS "wrappedKey", key_version AS version
         FROM vaults WHERE owner_hash = $1 AND vault_id = $2 AND key_version IS NOT NULL`,
        [ownerHash, vaultId],
      );
      return rows[0] ?? null;
    },

    async getIndex({ ownerHash, vaultId }) {
      const { rows } = await connection.query(
        `SELECT index_root AS root, index_blob_ids AS "blobIds", index_version AS version
         FROM vaults WHERE owner_hash = $1 AND vault_id = $2 AND index_version IS NOT NULL`,
        [ownerHash, vaultId],
      );
      return rows[0] ?? null;
    },

    async listUncommittedBlobIds({ ownerHash, vaultId }, uploadedBefore) {
      const { rows } = await connection.query<{ blob_id: string }>(
        `SELECT blob_id FROM blobs
         WHERE owner_hash = $1 AND vault_id = $2 AND NOT is_committed AND uploaded_at < $3
         ORDER BY blob_id`,
        [ownerHash, vaultId, uploadedBefore],
      );
      return rows.map((row) => row.blob_id);
    },
  };
}
