import { File, type Directory } from 'expo-file-system';
import { Platform } from 'react-native';

import { SystemCalls } from '../../modules/system-calls';
import { resolveDirectory, resolveFile } from './filePaths';
import { classifyWriteError } from './storageErrors';

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Returns the file at a FileStore path. Throws when it exists. */
export function resolveNewFile(path: string): File {
  const file = resolveFile(path);
  if (file.exists) throw new Error(`path already exists: "${path}"`);
  return file;
}

async function addToStore(
  path: string,
  writeTarget: (target: File) => Promise<void>,
  sizeBytes = 0,
): Promise<void> {
  const target = resolveNewFile(path);
  try {
    createParentDirectory(path);
    await writeTarget(target);
  } catch (error) {
    // Deleting the partial file frees space, so the error is classified first.
    const classifiedError = classifyWriteError(error, sizeBytes);
    deleteIfExists(target);
    throw classifiedError;
  }
}

/** File.parentDirectory is not used: it unescapes the characters that joinUri escapes. */
function createParentDirectory(path: string): void {
  const parentPath = path.split('/').slice(0, -1).join('/');
  if (parentPath) resolveDirectory(parentPath).create({ intermediates: true, idempotent: true });
}

/** Copies `sourceUri` to a new FileStore path. A failure leaves no partial file. */
export async function copyToStore(sourceUri: string, path: string): Promise<void> {
  if (Platform.OS === 'android') {
    // File.copy produces an empty file when a provider streams through a pipe.
    return addToStore(path, (target) => SystemCalls.copyContent(sourceUri, target.uri));
  }
  const source = new File(sourceUri);
  return addToStore(path, (target) => source.copy(target), source.size);
}

/** Moves a file that the app owns to a new FileStore path. A failure also deletes the source. */
export async function moveToStore(sourceUri: string, path: string): Promise<void> {
  try {
    await addToStore(path, (target) => new File(sourceUri).move(target));
  } finally {
    deleteIfExists(new File(sourceUri));
  }
}
