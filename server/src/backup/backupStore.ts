export interface VaultRef {
  ownerHash: string;
  vaultId: string;
}

export interface VaultSummary {
  id: string;
  sizeBytes: number;
  blobCount: number;
  keyVersion: string | null;
  indexVersion: string | null;
  committedAt: Date | null;
}

export interface BlobSummary {
  id: string;
  sizeBytes: number;
  isCommitted: boolean;
}

export interface BackupKey {
  wrappedKey: string;
}

export interface BackupIndex {
  root: string;
  blobIds: string[];
}

export type Versioned<T> = T & { version: string };

/** Lists are ordered by ID. */
export interface BackupReader {
  listVaults(ownerHash: string): Promise<VaultSummary[]>;
  listBlobs(vault: VaultRef): Promise<BlobSummary[]>;
  getBlob(
    vault: VaultRef,
    blobId: string,
  ): Promise<{ content: Buffer; isCommitted: boolean } | null>;
  getKey(vault: VaultRef): Promise<Versioned<BackupKey> | null>;
  getIndex(vault: VaultRef): Promise<Versioned<BackupIndex> | null>;
  listUncommittedBlobIds(vault: VaultRef, uploadedBefore: Date): Promise<string[]>;
}

export interface BackupWriter {
  insertVault(vault: VaultRef): Promise<void>;
  insertBlob(vault: VaultRef, blobId: string, content: Buffer): Promise<void>;
  resetBlobUploadTime(vault: VaultRef, blobId: string): Promise<void>;
  saveKey(vault: VaultRef, key: Versioned<BackupKey>): Promise<void>;
  /** Also marks the blobs in `index.blobIds` as committed. */
  saveIndex(vault: VaultRef, index: Versioned<BackupIndex>): Promise<void>;
  deleteBlobs(vault: VaultRef, blobIds: string[]): Promise<void>;
  deleteVault(vault: VaultRef): Promise<void>;
  /** Deletes the owner's vaults and token hashes. */
  deleteOwner(ownerHash: string): Promise<void>;
}

export type BackupTransaction = BackupReader & BackupWriter;

/** Persistence only. The other modules of this directory enforce the rules. */
export interface BackupStore extends BackupReader {
  /** Runs `operation` while no other transaction of `ownerHash` runs, in any server process. */
  runTransaction<T>(
    ownerHash: string,
    operation: (transaction: BackupTransaction) => Promise<T>,
  ): Promise<T>;
  findOwnerHash(tokenHash: string): Promise<string | null>;
  saveTokenHash(tokenHash: string, ownerHash: string): Promise<void>;
  listVaultsWithUncommittedBlobs(uploadedBefore: Date): Promise<VaultRef[]>;
  checkConnection(): Promise<void>;
  close(): Promise<void>;
}
