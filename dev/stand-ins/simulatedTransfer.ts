import { TEMPORARY_DIRECTORY } from '../../src/platform/storage';
import type { Exporter, PickedFile, Pickers } from '../../src/platform/transfer';
import { collectBytes, readFileChunks, writeFile } from '../../src/utils/streams';
import type { MemoryFileStore } from './memoryFileStore';

/** Like the phone's pickers, these leave a plaintext copy here until the app removes it. */
const PICKER_CACHE_DIRECTORY = `${TEMPORARY_DIRECTORY}/picker-cache`;

export interface NamedBytes {
  name: string;
  bytes: Uint8Array;
}

export type ChooseFiles = (request: {
  isImageOnly: boolean;
  allowsMultiple: boolean;
}) => Promise<NamedBytes[]>;

/** `chooseFiles` stands for the user in front of a picker. */
export function createSimulatedPickers(files: MemoryFileStore, chooseFiles: ChooseFiles): Pickers {
  let cachedFileCount = 0;

  async function openPicker(isImageOnly: boolean, allowsMultiple: boolean): Promise<PickedFile[]> {
    return (await chooseFiles({ isImageOnly, allowsMultiple })).map(({ name, bytes }) => {
      cachedFileCount += 1;
      const uri = `${PICKER_CACHE_DIRECTORY}/${cachedFileCount}`;
      files.contents.set(uri, bytes);
      return { uri, name, sizeBytes: bytes.length };
    });
  }

  return {
    pickFiles: ({ allowsMultiple }) => openPicker(false, allowsMultiple),
    pickPhotos: ({ allowsMultiple }) => openPicker(true, allowsMultiple),
    capturePhoto: () => openPicker(true, false),
    takePendingPhotos: async () => [],
    async importFile({ uri }, path) {
      await writeFile(files, path, readFileChunks(files, uri));
      files.removePath(uri);
    },
    discardFile: ({ uri }) => files.removePath(uri),
    clearCaches: () => files.removePath(PICKER_CACHE_DIRECTORY),
  };
}

/** `receiveFile` gets every file that is shared or saved outside the app. */
export function createSimulatedExporter(
  files: MemoryFileStore,
  receiveFile: (file: NamedBytes) => void,
): Exporter {
  async function sendFile(path: string): Promise<Uint8Array> {
    const bytes = await collectBytes(readFileChunks(files, path));
    receiveFile({ name: path.slice(path.lastIndexOf('/') + 1), bytes });
    return bytes;
  }

  return {
    isFileReadAfterSharing: false,
    shareFile: async (path) => void (await sendFile(path)),
    pickDirectory: async () => ({
      async saveFile(path) {
        const bytes = await sendFile(path);
        return {
          copyTo: (copyPath) => writeFile(files, copyPath, [bytes]),
          removeFile: () => undefined,
        };
      },
    }),
  };
}
