import { decodeUtf8 } from '../utils/bytes';
import { yieldIfDue } from '../utils/scheduling';
import type { RangeReader } from './containerReader';
import { createContentError } from './errors';
import { MAX_ENTRY_COUNT, MAX_ENTRY_SIZE_BYTES } from './limits';
import {
  CENTRAL_HEADER,
  decodeRecord,
  END_RECORD,
  hasSignature,
  METHOD_DEFLATE,
  METHOD_STORE,
} from './zipRecords';

const MAX_COMMENT_SIZE_BYTES = 0xffff;
const FLAG_ENCRYPTED = 0x0001;

export interface DirectoryEntry {
  path: string;
  method: number;
  crc32: number;
  compressedSizeBytes: number;
  sizeBytes: number;
  localHeaderOffset: number;
}

/** Searches backwards for the end record, skipping any signature inside the ZIP's comment. */
function findDirectory(zip: RangeReader): { bytes: Uint8Array; entryCount: number } {
  const tailOffset = Math.max(0, zip.sizeBytes - END_RECORD.sizeBytes - MAX_COMMENT_SIZE_BYTES);
  const tail = zip.readRange(tailOffset, zip.sizeBytes - tailOffset);
  for (let offset = tail.length - END_RECORD.sizeBytes; offset >= 0; offset--) {
    if (!hasSignature(END_RECORD, tail, offset)) continue;
    const { entryCount, directoryOffset, directorySizeBytes } = decodeRecord(
      END_RECORD,
      tail,
      offset,
    );
    if (directoryOffset + directorySizeBytes !== tailOffset + offset) continue;
    if (entryCount > MAX_ENTRY_COUNT || directorySizeBytes > MAX_ENTRY_SIZE_BYTES) {
      throw createContentError(
        `The ZIP directory is too large: entryCount=${entryCount} sizeBytes=${directorySizeBytes}`,
      );
    }
    return { bytes: zip.readRange(directoryOffset, directorySizeBytes), entryCount };
  }
  throw createContentError(`The ZIP has no valid ${END_RECORD.name}`);
}

function assertEntryReadable(entry: DirectoryEntry, flags: number): void {
  const { path, method, sizeBytes, compressedSizeBytes } = entry;
  const isStored = method === METHOD_STORE && compressedSizeBytes === sizeBytes;
  // DEFLATE slightly expands incompressible data, so the compressed size has a looser limit.
  const isDeflated = method === METHOD_DEFLATE && compressedSizeBytes <= 2 * MAX_ENTRY_SIZE_BYTES;
  if (!(isStored || isDeflated) || flags & FLAG_ENCRYPTED || sizeBytes > MAX_ENTRY_SIZE_BYTES) {
    throw createContentError(
      `Unsupported ZIP entry: path=${path} method=${method} flags=${flags} ` +
        `sizeBytes=${sizeBytes} compressedSizeBytes=${compressedSizeBytes}`,
    );
  }
}

/** Returns the entries of the central directory by path. Throws KitError. */
export async function readZipDirectory(zip: RangeReader): Promise<Map<string, DirectoryEntry>> {
  const { bytes, entryCount } = findDirectory(zip);
  const entries = new Map<string, DirectoryEntry>();
  let offset = 0;
  while (entries.size < entryCount) {
    const header = decodeRecord(CENTRAL_HEADER, bytes, offset);
    const { method, crc32, compressedSizeBytes, sizeBytes, localHeaderOffset } = header;
    const nameOffset = offset + CENTRAL_HEADER.sizeBytes;
    const path = decodeUtf8(bytes.subarray(nameOffset, nameOffset + header.nameLength));
    const entry = { path, method, crc32, compressedSizeBytes, sizeBytes, localHeaderOffset };
    assertEntryReadable(entry, header.flags);
    if (entries.has(path)) throw createContentError(`Duplicate ZIP entry: path=${path}`);
    entries.set(path, entry);
    offset = nameOffset + header.nameLength + header.extraLength + header.commentLength;
    await yieldIfDue();
  }
  if (offset !== bytes.length) {
    throw createContentError(`Expected a ZIP directory of ${bytes.length} bytes: actual=${offset}`);
  }
  return entries;
}
