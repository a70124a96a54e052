import JSZip from 'jszip';

import { concatBytes, decodeUtf8, encodeUtf8 } from '../utils/bytes';
import { yieldIfDue } from '../utils/scheduling';
import { readRangeChunks, type RangeReader } from './containerReader';
import { createContentError } from './errors';
import type { DirectoryEntry } from './zipDirectory';
import { createEventQueue, subscribeToOutput, type OutputEvent } from './zipEvents';
import {
  CENTRAL_HEADER,
  decodeRecord,
  encodeRecord,
  END_RECORD,
  LOCAL_HEADER,
  METHOD_STORE,
} from './zipRecords';

/**
 * jszip blocks the JS thread while it loads and checks an entry. Above this size a STORE entry is
 * sliced instead, and no CRC-32 is checked: the GCM tag has already excluded damage to the file.
 */
const MAX_CHECKED_SIZE_BYTES = 512 * 1024;
const SINGLE_ENTRY_PATH = 'entry';

/** `internalStream` is in jszip's documented API but not in its type declarations. */
interface StreamableZipObject extends JSZip.JSZipObject {
  internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
}

function findDataOffset(zip: RangeReader, entry: DirectoryEntry): number {
  const headerBytes = zip.readRange(entry.localHeaderOffset, LOCAL_HEADER.sizeBytes);
  const { method, nameLength, extraLength } = decodeRecord(LOCAL_HEADER, headerBytes, 0);
  const nameOffset = entry.localHeaderOffset + LOCAL_HEADER.sizeBytes;
  if (method !== entry.method || decodeUtf8(zip.readRange(nameOffset, nameLength)) !== entry.path) {
    throw createContentError(`The local header differs from the directory: path=${entry.path}`);
  }
  return nameOffset + nameLength + extraLength;
}

/** jszip reads only a complete ZIP in memory, so it receives each entry as a ZIP of its own. */
function createSingleEntryZip(entry: DirectoryEntry, data: Uint8Array): Uint8Array {
  const name = encodeUtf8(SINGLE_ENTRY_PATH);
  const nameLength = name.length;
  return concatBytes([
    encodeRecord(LOCAL_HEADER, { method: entry.method, nameLength }),
    name,
    data,
    encodeRecord(CENTRAL_HEADER, { ...entry, nameLength, localHeaderOffset: 0 }),
    name,
    encodeRecord(END_RECORD, {
      entryCount: 1,
      directorySizeBytes: CENTRAL_HEADER.sizeBytes + nameLength,
      directoryOffset: LOCAL_HEADER.sizeBytes + nameLength + data.length,
    }),
  ]);
}

/** Stops as soon as the output exceeds `entry.sizeBytes`. */
async function* inflateEntry(
  entry: DirectoryEntry,
  entryZip: Uint8Array,
): AsyncGenerator<Uint8Array> {
  const zip = await JSZip.loadAsync(entryZip);
  const stream = (zip.file(SINGLE_ENTRY_PATH) as StreamableZipObject).internalStream('uint8array');
  const { pushEvent, takeEvent } = createEventQueue<OutputEvent>(() => stream.resume());
  subscribeToOutput(stream, (event) => {
    stream.pause();
    pushEvent(event);
  });

  let sizeBytes = 0;
  for (let event = await takeEvent(); event.kind !== 'end'; event = await takeEvent()) {
    if (event.kind === 'error') throw event.error;
    sizeBytes += event.chunk.length;
    if (sizeBytes > entry.sizeBytes) break;
    yield event.chunk;
    await yieldIfDue();
  }
  if (sizeBytes !== entry.sizeBytes) {
    throw new Error(`Expected ${entry.sizeBytes} inflated bytes: actual=${sizeBytes}`);
  }
}

/** Yields the content of `entry`. Throws KitError for an invalid entry. */
export async function* readEntryChunks(
  zip: RangeReader,
  entry: DirectoryEntry,
): AsyncGenerator<Uint8Array> {
  const dataOffset = findDataOffset(zip, entry);
  const isStored = entry.method === METHOD_STORE;
  const isLarge = entry.sizeBytes > MAX_CHECKED_SIZE_BYTES;
  if (isStored && isLarge) {
    yield* readRangeChunks(zip, dataOffset, dataOffset + entry.sizeBytes);
    return;
  }
  const data = zip.readRange(dataOffset, entry.compressedSizeBytes);
  const entryZip = createSingleEntryZip(entry, data);
  try {
    if (isStored) yield data;
    else yield* inflateEntry(entry, entryZip);
    // This runs last because checkCRC32 inflates without a limit.
    if (!isLarge) await JSZip.loadAsync(entryZip, { checkCRC32: true });
  } catch (error) {
    throw createContentError(`Cannot decode the ZIP entry: path=${entry.path}`, { cause: error });
  }
}
