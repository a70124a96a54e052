-- Up Migration

CREATE TABLE account_tokens (
  token_hash text PRIMARY KEY,
  owner_hash text NOT NULL
);

CREATE INDEX account_tokens_owner_hash ON account_tokens (owner_hash);

CREATE TABLE vaults (
  owner_hash text COLLATE "C" NOT NULL,
  vault_id text COLLATE "C" NOT NULL,
  -- Totals of the vault's rows in blobs, so that a quota check reads no blob row.
  size_bytes bigint NOT NULL DEFAULT 0 CHECK (size_bytes >= 0),
  blob_count integer NOT NULL DEFAULT 0 CHECK (blob_count >= 0),
  wrapped_key text,
  key_version text,
  index_root text,
  index_blob_ids text[],
  index_version text,
  committed_at timestamptz,
  PRIMARY KEY (owner_hash, vault_id)
);

CREATE TABLE blobs (
  owner_hash text COLLATE "C" NOT NULL,
  vault_id text COLLATE "C" NOT NULL,
  blob_id text COLLATE "C" NOT NULL,
  content bytea NOT NULL,
  is_committed boolean NOT NULL DEFAULT false,
  uploaded_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (owner_hash, vault_id, blob_id),
  FOREIGN KEY (owner_hash, vault_id) REFERENCES vaults ON DELETE CASCADE
);

-- EXTERNAL disables compression, which cannot shrink ciphertext.
ALTER TABLE blobs ALTER COLUMN content SET STORAGE EXTERNAL;

CREATE INDEX blobs_uncommitted ON blobs (uploaded_at) WHERE NOT is_committed;
