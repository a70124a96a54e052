import { Directory, File, Paths } from 'expo-file-system';

/** Empties the in-memory file system that jest-expo installs, and restores every spy. */
export function resetFileSystem() {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  new Directory('file:///mock/').create({ intermediates: true, overwrite: true });
}

export function createFile(uri: string, text = 'content') {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return new File(uri);
}

export function setFreeBytes(freeBytes: number) {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(freeBytes);
}
