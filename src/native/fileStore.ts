import { FileMode, Paths } from 'expo-file-system';

import { SystemCalls } from '../../modules/system-calls';
import type { FileStore } from '../platform/storage';
import { toPlainBytes } from '../utils/bytes';
import { deleteIfExists, resolveNewFile } from './fileOperations';
import { resolveDirectory, resolveFile } from './filePaths';
import { classifyWriteError } from './storageErrors';

function runWrite<Result>(sizeBytes: number, write: () => Result): Result {
  try {
    return write();
  } catch (error) {
    throw classifyWriteError(error, sizeBytes);
  }
}

export const fileStore: FileStore = {
  openReader(path) {
    const file = resolveFile(path);
    const handle = file.open(FileMode.ReadOnly);
    return {
      sizeBytes: file.size,
      read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: () => handle.close(),
    };
  },

  createWriter(path) {
    const file = resolveNewFile(path);
    const handle = runWrite(0, () => {
      file.create({ intermediates: true });
      return file.open(FileMode.WriteOnly);
    });
    return {
      // Expo identifies a typed array by its constructor's name, so it rejects a Buffer.
      write: (bytes) => runWrite(bytes.length, () => handle.writeBytes(toPlainBytes(bytes))),
      close: () => runWrite(0, () => handle.close()),
    };
  },

  async syncFile(path) {
    const { uri } = resolveFile(path);
    try {
      await SystemCalls.syncFile(uri);
    } catch (error) {
      throw classifyWriteError(error);
    }
  },

  hasFile: (path) => resolveFile(path).exists,

  removePath(path) {
    deleteIfExists(resolveFile(path));
    deleteIfExists(resolveDirectory(path));
  },

  listDirectory(path) {
    const directory = resolveDirectory(path);
    // Directory.list creates a native object and parses two URLs for each child.
    return directory.exists ? (directory.info().files ?? []) : [];
  },

  getAvailableBytes: () => Paths.availableDiskSpace,
};
