import JSZip from 'jszip';

import { toPlainBytes } from '../utils/bytes';
import { yieldIfDue } from '../utils/scheduling';
import type { ByteSource } from '../utils/streams';
import { createEventQueue, subscribeToOutput, type OutputEvent } from './zipEvents';

/** jszip computes CRC-32 synchronously in JS. Without a JIT, this much takes about a frame. */
const SLICE_SIZE_BYTES = 256 * 1024;

export interface ZipEntry {
  path: string;
  source: ByteSource;
}

type InputListeners = Partial<Record<string, (chunk?: Uint8Array) => void>>;

/** jszip has reached `entry` and waits for its content. */
interface InputEvent {
  kind: 'input';
  entry: ZipEntry;
  listeners: InputListeners;
}

/** Returns the part of a Node stream that jszip uses. It stores jszip's listeners in `listeners`. */
function createInputStream(listeners: InputListeners, onResume: () => void): NodeJS.ReadableStream {
  const stream = {
    on(eventName: string, listener: (chunk?: Uint8Array) => void): unknown {
      listeners[eventName] = listener;
      return stream;
    },
    pause: (): void => undefined,
    resume: onResume,
  };
  return stream as NodeJS.ReadableStream;
}

async function writeEntryContent({ entry, listeners }: InputEvent): Promise<void> {
  let sizeBytes = 0;
  for await (const chunk of entry.source.readChunks()) {
    sizeBytes += chunk.length;
    for (let offset = 0; offset < chunk.length; offset += SLICE_SIZE_BYTES) {
      listeners.data?.(toPlainBytes(chunk).subarray(offset, offset + SLICE_SIZE_BYTES));
      await yieldIfDue();
    }
  }
  if (sizeBytes !== entry.source.sizeBytes) {
    throw new Error(
      `Expected ${entry.source.sizeBytes} bytes: path=${entry.path} actual=${sizeBytes}`,
    );
  }
  listeners.end?.();
}

/**
 * Yields a ZIP of STORE entries without data descriptors. An error of a source propagates unchanged.
 *
 * jszip buffers one entry, because its CRC-32 precedes its content. The next source is read only
 * after the consumer has taken that entry's chunks, so one entry is in memory at a time.
 */
export async function* generateZipChunks(entries: ZipEntry[]): AsyncGenerator<Uint8Array> {
  if (!JSZip.support.nodebuffer) {
    throw new Error('jszip accepts stream input only if the global Buffer exists before it loads');
  }
  const zip = new JSZip();
  const { pushEvent, takeEvent } = createEventQueue<InputEvent | OutputEvent>();
  for (const entry of entries) {
    if (zip.file(entry.path)) throw new Error(`Duplicate ZIP entry: path=${entry.path}`);
    const listeners: InputListeners = {};
    const input = createInputStream(listeners, () =>
      pushEvent({ kind: 'input', entry, listeners }),
    );
    zip.file(entry.path, input, { binary: true, createFolders: false });
    await yieldIfDue();
  }
  const output = zip.generateInternalStream({
    type: 'uint8array',
    compression: 'STORE',
    streamFiles: false,
  });
  subscribeToOutput(output, pushEvent);
  output.resume();

  for (let event = await takeEvent(); event.kind !== 'end'; event = await takeEvent()) {
    if (event.kind === 'error') throw event.error;
    await yieldIfDue();
    if (event.kind === 'input') await writeEntryContent(event);
    else yield event.chunk;
  }
}
