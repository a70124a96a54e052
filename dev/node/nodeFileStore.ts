import fs from 'node:fs';
import path from 'node:path';

import { StorageFullError, type FileStore } from '../../src/platform/storage';

export function createNodeFileStore(rootDirectory: string): FileStore {
  const resolvePath = (relativePath: string): string => path.join(rootDirectory, relativePath);

  return {
    openReader(relativePath) {
      const descriptor = fs.openSync(resolvePath(relativePath), 'r');
      return {
        sizeBytes: fs.fstatSync(descriptor).size,
        read(offset, length) {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
        },
        close: () => fs.closeSync(descriptor),
      };
    },

    createWriter(relativePath) {
      fs.mkdirSync(path.dirname(resolvePath(relativePath)), { recursive: true });
      const descriptor = fs.openSync(resolvePath(relativePath), 'wx');
      return {
        write(bytes) {
          try {
            fs.writeFileSync(descriptor, bytes);
          } catch (error) {
            const isFull = (error as NodeJS.ErrnoException).code === 'ENOSPC';
            throw isFull ? new StorageFullError(null, { cause: error }) : error;
          }
        },
        close: () => fs.closeSync(descriptor),
      };
    },

    async syncFile(relativePath) {
      const handle = await fs.promises.open(resolvePath(relativePath), 'r+');
      await handle.sync().finally(() => handle.close());
    },

    hasFile: (relativePath) => fs.existsSync(resolvePath(relativePath)),
    removePath: (relativePath) =>
      fs.rmSync(resolvePath(relativePath), { recursive: true, force: true }),
    listDirectory: (relativePath) =>
      fs.existsSync(resolvePath(relativePath)) ? fs.readdirSync(resolvePath(relativePath)) : [],

    getAvailableBytes() {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },
  };
}
