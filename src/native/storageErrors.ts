import { Paths } from 'expo-file-system';

import { StorageFullError } from '../platform/storage';

/** Android's text comes from the C library, which is never translated. */
const NO_SPACE_PATTERN = /ENOSPC|No space left on device/;

/** The system reserves some of the space that it reports as free. */
const RESERVED_SPACE_BYTES = 200 * 1024 * 1024;

/**
 * Returns a StorageFullError when a full disk explains a failed write of `sizeBytes`, and otherwise
 * `error`. iOS reports only a translated message, so the free space decides there.
 */
export function classifyWriteError(error: unknown, sizeBytes = 0): unknown {
  const isFull =
    NO_SPACE_PATTERN.test(String(error)) ||
    Paths.availableDiskSpace < sizeBytes + RESERVED_SPACE_BYTES;
  return isFull ? new StorageFullError(null, { cause: error }) : error;
}
