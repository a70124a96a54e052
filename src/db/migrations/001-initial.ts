/** Every change to a table that backups hold makes a backup due. Pages change with their document. */
const REVISION_TRIGGERS = ['vaults', 'documents', 'messages', 'kit_records'].flatMap((table) =>
  ['insert', 'update', 'delete'].map(
    (event) => `CREATE TRIGGER ${table}_${event}_revision AFTER ${event} ON ${table}
BEGIN UPDATE backup_state SET revision = revision + 1; END;`,
  ),
);

/** Columns ending in `_cipher` hold `IV || ciphertext || tag` under the vault key. */
export const INITIAL_SCHEMA = `
CREATE TABLE vaults (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  created_at TEXT NOT NULL,
  key_ref TEXT NOT NULL,
  is_default INTEGER NOT NULL DEFAULT 0
);

CREATE TABLE documents (
  id TEXT PRIMARY KEY,
  vault_id TEXT NOT NULL REFERENCES vaults ON DELETE CASCADE,
  category TEXT NOT NULL,
  expiry_date TEXT,
  review_interval_months INTEGER,
  last_reviewed_at TEXT NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  page_count INTEGER NOT NULL,
  size_bytes INTEGER NOT NULL,
  title_cipher BLOB NOT NULL,
  original_location_cipher BLOB NOT NULL,
  notes_cipher BLOB NOT NULL
);
CREATE INDEX documents_by_category ON documents (vault_id, category);
CREATE INDEX documents_by_expiry ON documents (vault_id, expiry_date);

CREATE TABLE document_files (
  id TEXT PRIMARY KEY,
  document_id TEXT NOT NULL REFERENCES documents ON DELETE CASCADE,
  page_index INTEGER NOT NULL,
  mime_type TEXT NOT NULL,
  iv_b64 TEXT NOT NULL,
  path TEXT NOT NULL,
  size_bytes INTEGER NOT NULL,
  UNIQUE (document_id, page_index)
);

CREATE TABLE messages (
  id TEXT PRIMARY KEY,
  vault_id TEXT NOT NULL REFERENCES vaults ON DELETE CASCADE,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  recipient_label_cipher BLOB NOT NULL,
  title_cipher BLOB NOT NULL,
  body_cipher BLOB NOT NULL
);

CREATE TABLE kit_records (
  id TEXT PRIMARY KEY,
  vault_id TEXT NOT NULL REFERENCES vaults ON DELETE CASCADE,
  vault_name TEXT NOT NULL,
  built_at TEXT NOT NULL,
  doc_count INTEGER NOT NULL,
  message_count INTEGER NOT NULL,
  changes_since INTEGER NOT NULL DEFAULT 0,
  stale_at TEXT,
  file_sha256 TEXT NOT NULL,
  file_size_bytes INTEGER NOT NULL,
  file_directory TEXT,
  key_cipher BLOB,
  file_save_status TEXT NOT NULL DEFAULT 'unsaved',
  card_printed_at TEXT,
  tested_at TEXT
);
CREATE UNIQUE INDEX latest_kit_by_vault ON kit_records (vault_id) WHERE key_cipher IS NOT NULL;

CREATE TABLE change_log (
  id TEXT PRIMARY KEY,
  vault_id TEXT NOT NULL REFERENCES vaults ON DELETE CASCADE,
  kind TEXT NOT NULL,
  subject TEXT NOT NULL,
  at TEXT NOT NULL
);

CREATE TABLE drafts (
  id TEXT PRIMARY KEY,
  vault_id TEXT NOT NULL REFERENCES vaults ON DELETE CASCADE,
  kind TEXT NOT NULL,
  is_new INTEGER NOT NULL,
  values_cipher BLOB
);

CREATE TABLE draft_files (
  id TEXT PRIMARY KEY,
  document_id TEXT NOT NULL REFERENCES drafts ON DELETE CASCADE,
  page_index INTEGER NOT NULL,
  mime_type TEXT NOT NULL,
  iv_b64 TEXT NOT NULL,
  path TEXT NOT NULL,
  size_bytes INTEGER NOT NULL,
  UNIQUE (document_id, page_index)
);

CREATE TABLE pending_imports (
  id TEXT PRIMARY KEY,
  draft_id TEXT NOT NULL UNIQUE REFERENCES drafts ON DELETE CASCADE,
  source TEXT NOT NULL,
  replaced_page_id TEXT
);

CREATE TABLE kept_kits (
  id TEXT PRIMARY KEY,
  kit_id TEXT NOT NULL UNIQUE,
  vault_name TEXT NOT NULL,
  built_at TEXT NOT NULL,
  key_ref TEXT NOT NULL,
  path TEXT NOT NULL
);

-- The keystore cannot list its entries, so each is recorded here before it is written.
CREATE TABLE keystore_entries (
  key_ref TEXT PRIMARY KEY,
  is_in_use INTEGER NOT NULL
);

CREATE TABLE entitlement (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  tier TEXT NOT NULL DEFAULT 'free',
  expires_at TEXT,
  verified_at TEXT,
  receipt TEXT
);
INSERT INTO entitlement (id) VALUES (1);

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  reminder_hour INTEGER NOT NULL DEFAULT 9 CHECK (reminder_hour BETWEEN 0 AND 23),
  auto_lock_seconds INTEGER NOT NULL DEFAULT 60 CHECK (auto_lock_seconds BETWEEN 1 AND 60),
  appearance TEXT NOT NULL DEFAULT 'system',
  sort_order TEXT NOT NULL DEFAULT 'expiry',
  notifications_requested_at TEXT
);
INSERT INTO settings (id) VALUES (1);

CREATE TABLE backup_state (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  is_enabled INTEGER NOT NULL DEFAULT 0,
  key_ref TEXT,
  account_token TEXT,
  last_run_at TEXT,
  last_error TEXT,
  failed_vault_id TEXT,
  revision INTEGER NOT NULL DEFAULT 0,
  attempted_revision INTEGER
);
INSERT INTO backup_state (id) VALUES (1);

CREATE TABLE vault_backups (
  vault_id TEXT PRIMARY KEY REFERENCES vaults ON DELETE CASCADE,
  index_version TEXT,
  content_sha256 TEXT,
  pending_commit_id TEXT
);

${REVISION_TRIGGERS.join('\n')}
`;
