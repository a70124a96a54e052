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

/** jszip blocks the JS thread while it loads an entry, so larger STORE entries are sliced. */
const MAX_LOADED_STORE_SIZE_BYTES = 512 * 1024;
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

async function* decodeEntry(entry: DirectoryEntry, data: Uint8Array): AsyncGenerator<Uint8Array> {
  // For a DEFLATE entry, checkCRC32 would inflate without a limit.
  const checkCRC32 = entry.method === METHOD_STORE;
  const zip = await JSZip.loadAsync(createSingleEntryZip(entry, data), { checkCRC32 });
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
    throw new Error(`Expected ${entry.sizeBytes} decoded bytes: actual=${sizeBytes}`);
  }
}

/** Yields the content of `entry`. Throws KitError for an invalid entry. */
export async function* readEntryChunks(
  zip: RangeReader,
  entry: DirectoryEntry,
): AsyncGenerator<Uint8Array> {
  const dataOffset = findDataOffset(zip, entry);
  if (entry.method === METHOD_STORE && entry.sizeBytes > MAX_LOADED_STORE_SIZE_BYTES) {
    yield* readRangeChunks(zip, dataOffset, dataOffset + entry.sizeBytes);
    return;
  }
  const data = zip.readRange(dataOffset, entry.compressedSizeBytes);
  try {
    yield* decodeEntry(entry, data);
  } catch (error) {
    throw createContentError(`Cannot decode the ZIP entry: path=${entry.path}`, { cause: error });
  }
}
