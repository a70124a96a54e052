import { Directory, File, Paths } from 'expo-file-system';

import { TEMPORARY_DIRECTORY } from '../platform/storage';
import { decodeUtf8, encodeUtf8 } from '../utils/bytes';

const INVALID_SEGMENTS = ['', '.', '..'];

function encodeSegment(segment: string): string {
  // The UTF-8 round trip replaces unpaired surrogates, for which encodeURIComponent throws.
  return encodeURIComponent(decodeUtf8(encodeUtf8(segment)));
}

/** Replaces Paths.join, which leaves `[`, `]`, `^` and `|` unescaped. Android rejects such a URI. */
export function joinUri(directory: Directory, path: string): string {
  const segments = path.split('/');
  if (segments.some((segment) => INVALID_SEGMENTS.includes(segment))) {
    throw new Error(`path must be relative, without an empty, "." or ".." segment: "${path}"`);
  }
  return [directory.uri.replace(/\/$/, ''), ...segments.map(encodeSegment)].join('/');
}

function resolveUri(path: string): string {
  const isTemporary = path.split('/')[0] === TEMPORARY_DIRECTORY;
  return joinUri(isTemporary ? Paths.cache : Paths.document, path);
}

/** Returns the file at a FileStore path, whether or not it exists. */
export function resolveFile(path: string): File {
  return new File(resolveUri(path));
}

/** Returns the directory at a FileStore path, whether or not it exists. */
export function resolveDirectory(path: string): Directory {
  return new Directory(resolveUri(path));
}
