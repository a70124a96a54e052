export interface FileReader {
  readonly sizeBytes: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Uint8Array;
  close(): void;
}

export interface FileWriter {
  /** Appends `bytes`. Throws StorageFullError when the disk is full. */
  write(bytes: Uint8Array): void;
  close(): void;
}

/** The only directory that may hold plaintext. It is excluded from the phone's own backups. */
export const TEMPORARY_DIRECTORY = 'temporary';

/** The app's private files. Every path is relative, with `/` between its segments. */
export interface FileStore {
  /** Throws when `path` does not exist. */
  openReader(path: string): FileReader;
  /** Creates the file and its parent directories. Throws when `path` exists. */
  createWriter(path: string): FileWriter;
  /** Flushes a closed file to the storage device. */
  syncFile(path: string): Promise<void>;
  hasFile(path: string): boolean;
  /** Removes a file, or a directory with its contents. A missing `path` is not an error. */
  removePath(path: string): void;
  /** Returns the names of the direct children, or none when `path` does not exist. */
  listDirectory(path: string): string[];
  getAvailableBytes(): number;
}

export class StorageFullError extends Error {
  /** `missingBytes` is the space that must be freed, or null when it is unknown. */
  constructor(
    readonly missingBytes: number | null,
    options?: ErrorOptions,
  ) {
    super(`Storage is full: missingBytes=${missingBytes}`, options);
  }
}

/** The system keystore. A `keyRef` holds only letters, digits, `.`, `-` and `_`. */
export interface KeyStore {
  getSecret(keyRef: string): Promise<string | null>;
  setSecret(keyRef: string, secret: string): Promise<void>;
  deleteSecret(keyRef: string): Promise<void>;
}
