import { StorageFullError, type FileStore } from '../../src/platform/storage';
import { concatBytes } from '../../src/utils/bytes';

export const DEFAULT_AVAILABLE_BYTES = 32 * 1024 ** 3;

export interface MemoryFileStore extends FileStore {
  /** File contents by path. */
  readonly contents: Map<string, Uint8Array>;
  /** Each write reduces it, and a write that exceeds it throws StorageFullError. */
  availableBytes: number;
}

/** `onChange` receives the path of each file that has been written or removed. */
export function createMemoryFileStore(
  contents = new Map<string, Uint8Array>(),
  onChange?: (path: string) => void,
): MemoryFileStore {
  const listDescendants = (directory: string): string[] =>
    [...contents.keys()].filter((path) => path.startsWith(`${directory}/`));

  const store: MemoryFileStore = {
    contents,
    availableBytes: DEFAULT_AVAILABLE_BYTES,

    openReader(path) {
      const bytes = contents.get(path);
      if (!bytes) throw new Error(`File does not exist: path=${path}`);
      return {
        sizeBytes: bytes.length,
        read: (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
        close: () => undefined,
      };
    },

    createWriter(path) {
      if (contents.has(path)) throw new Error(`File already exists: path=${path}`);
      const chunks: Uint8Array[] = [];
      contents.set(path, new Uint8Array());
      return {
        write(bytes) {
          if (bytes.length > store.availableBytes) throw new StorageFullError(null);
          store.availableBytes -= bytes.length;
          chunks.push(new Uint8Array(bytes));
        },
        close() {
          if (contents.has(path)) contents.set(path, concatBytes(chunks));
          onChange?.(path);
        },
      };
    },

    syncFile: async () => undefined,
    hasFile: (path) => contents.has(path),

    removePath(path) {
      for (const filePath of contents.has(path) ? [path] : listDescendants(path)) {
        contents.delete(filePath);
        onChange?.(filePath);
      }
    },

    listDirectory(directory) {
      const names = listDescendants(directory).map((path) =>
        path.slice(directory.length + 1).replace(/\/.*/s, ''),
      );
      return [...new Set(names)];
    },

    getAvailableBytes: () => store.availableBytes,
  };
  return store;
}
