export interface RemoteVault {
  id: string;
  keyVersion: string | null;
  /** Null until a backup of the vault has been committed. */
  indexVersion: string | null;
}

export interface RemoteBlob {
  id: string;
  isCommitted: boolean;
}

export interface BackupIndex {
  /** Base64 ciphertext. */
  root: string;
  blobIds: string[];
}

/** One store account's backup. Methods reject with BackupError, or CancelledError once aborted. */
export interface BackupClient {
  listVaults(): Promise<RemoteVault[]>;
  deleteAllVaults(): Promise<void>;
  deleteVault(vaultId: string): Promise<void>;
  listBlobs(vaultId: string): Promise<RemoteBlob[]>;
  getBlob(vaultId: string, blobId: string): Promise<Uint8Array>;
  putBlob(vaultId: string, blobId: string, bytes: Uint8Array): Promise<void>;
  deleteBlob(vaultId: string, blobId: string): Promise<void>;
  getWrappedKey(vaultId: string): Promise<string>;
  /** Never replaces a stored key. */
  putWrappedKey(vaultId: string, wrappedKey: string): Promise<void>;
  getIndex(vaultId: string): Promise<BackupIndex & { version: string }>;
  /** Commits a backup over `expectedVersion`, null for the first. Resolves to the new version. */
  putIndex(vaultId: string, index: BackupIndex, expectedVersion: string | null): Promise<string>;
}

export interface BackupApi {
  createClient(accountToken: string, signal?: AbortSignal): BackupClient;
}
