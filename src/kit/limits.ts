import { TAG_SIZE_BYTES } from '../security/records';
import type { KitContents } from './contents';
import { listKitEntries } from './entries';
import { MAGIC_SIZE_BYTES, MAX_HEADER_SIZE_BYTES } from './header';
import type { KitIdentity } from './identity';
import { CENTRAL_HEADER, END_RECORD, LOCAL_HEADER } from './zipRecords';
import type { ZipEntry } from './zipWriter';

// jszip uses signed 32-bit offsets and writes no ZIP64.
export const MAX_KIT_SIZE_BYTES = 2_000_000_000;
export const MAX_ENTRY_COUNT = 60_000;
export const MAX_ENTRY_SIZE_BYTES = 52_428_800;

/** README.txt repeats the identity, and none that fits in a header is longer than this one. */
const LONGEST_IDENTITY: KitIdentity = {
  kitId: '',
  builtAt: '',
  vaultName: ' '.repeat(MAX_HEADER_SIZE_BYTES),
};

/** Entry paths are ASCII, so their length is their size in bytes. */
function computeMaxFileSize(entries: ZipEntry[]): number {
  const headersSizeBytes = LOCAL_HEADER.sizeBytes + CENTRAL_HEADER.sizeBytes;
  const entriesSizeBytes = entries.reduce(
    (sum, { path, source }) => sum + headersSizeBytes + 2 * path.length + source.sizeBytes,
    0,
  );
  const zipSizeBytes = entriesSizeBytes + END_RECORD.sizeBytes;
  return MAGIC_SIZE_BYTES + MAX_HEADER_SIZE_BYTES + zipSizeBytes + TAG_SIZE_BYTES;
}

export function areEntriesWithinLimits(entries: ZipEntry[]): boolean {
  return (
    entries.length <= MAX_ENTRY_COUNT &&
    entries.every(({ source }) => source.sizeBytes <= MAX_ENTRY_SIZE_BYTES) &&
    computeMaxFileSize(entries) <= MAX_KIT_SIZE_BYTES
  );
}

/** Returns an upper bound, within 8 KiB, of the size of the kit file. Reads no page. */
export function estimateKitSize(contents: KitContents): number {
  return computeMaxFileSize(listKitEntries(LONGEST_IDENTITY, contents));
}

export function isWithinKitLimits(contents: KitContents): boolean {
  return areEntriesWithinLimits(listKitEntries(LONGEST_IDENTITY, contents));
}
