import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const LIBRARY_CACHE_NAMES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'Print'];

/** iOS copies each picked document to `{bundleId}-Inbox` in this directory. */
function getIosTemporaryDirectory(): Directory {
  return new Directory(Paths.document.parentDirectory, 'tmp');
}

function listChildren(directory: Directory): ReturnType<Directory['list']> {
  return directory.exists ? directory.list() : [];
}

function listInboxDirectories(): Directory[] {
  if (Platform.OS !== 'ios') return [];
  return listChildren(getIosTemporaryDirectory())
    .filter((child) => child instanceof Directory)
    .filter((directory) => directory.name.endsWith('-Inbox'));
}

/** On iOS, /var is a link to /private/var, and the system returns both forms. */
function normalizeUri(uri: string): string {
  return uri.replace('file:///private/', 'file:///').replace(/\/$/, '');
}

/** Returns true for a picker's copy in the app's own storage, and false for a user's original. */
export function isPickerCopy(uri: string): boolean {
  const roots = Platform.OS === 'ios' ? [Paths.cache, getIosTemporaryDirectory()] : [Paths.cache];
  return roots.some((root) => normalizeUri(uri).startsWith(`${normalizeUri(root.uri)}/`));
}

export function clearCaches(): void {
  const libraryCaches = LIBRARY_CACHE_NAMES.map((name) => new Directory(Paths.cache, name));
  for (const child of [...libraryCaches, ...listInboxDirectories()].flatMap(listChildren)) {
    child.delete();
  }
}
