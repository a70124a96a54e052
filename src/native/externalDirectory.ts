import { File, type Directory } from 'expo-file-system';
import { Platform } from 'react-native';

import { SystemCalls } from '../../modules/system-calls';
import type { ExternalDirectory, ExternalFile } from '../platform/transfer';
import { copyToStore, deleteIfExists } from './fileOperations';
import { joinUri, resolveFile } from './filePaths';

/** Returns the first of "name.ext", "name (2).ext", … that does not exist in `directory`. */
function findUnusedFile(directory: Directory, { name, extension }: File): File {
  const stem = name.slice(0, name.length - extension.length);
  let file = new File(joinUri(directory, name));
  for (let copyNumber = 2; file.exists; copyNumber += 1) {
    file = new File(joinUri(directory, `${stem} (${copyNumber})${extension}`));
  }
  return file;
}

async function writeExternalFile(target: File, write: () => Promise<void>): Promise<ExternalFile> {
  try {
    await write();
  } catch (error) {
    deleteIfExists(target);
    throw error;
  }
  return {
    copyTo: (path) => copyToStore(target.uri, path),
    removeFile: () => deleteIfExists(target),
  };
}

function saveOnIos(source: File, directory: Directory): Promise<ExternalFile> {
  const target = findUnusedFile(directory, source);
  return writeExternalFile(target, async () => {
    await source.copy(target);
    await SystemCalls.syncFile(target.uri);
  });
}

/** File.copy is not used: it does not return the new document's URI, which a name cannot predict. */
function saveOnAndroid(
  source: File,
  directory: Directory,
  mimeType: string,
): Promise<ExternalFile> {
  // The provider always creates a new document, and renames it when the name is in use.
  const target = directory.createFile(source.name, mimeType);
  return writeExternalFile(target, () => SystemCalls.copyContent(source.uri, target.uri));
}

export function createExternalDirectory(directory: Directory): ExternalDirectory {
  return {
    async saveFile(path, mimeType) {
      const source = resolveFile(path);
      return Platform.OS === 'ios'
        ? saveOnIos(source, directory)
        : saveOnAndroid(source, directory, mimeType);
    },
  };
}
