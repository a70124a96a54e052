import type { ChunkReply, HostMessage, PageMessage } from '../src/components/viewer/protocol';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

export type HostCommand = Exclude<HostMessage, ChunkReply>;

export class TransferCancelledError extends Error {}

let resolveChunkRequest: ((reply: ChunkReply) => void) | undefined;

export function sendMessage(message: PageMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function connectToHost(onCommand: (command: HostCommand) => void): void {
  function handleMessage(event: MessageEvent<string>): void {
    const message = JSON.parse(event.data) as HostMessage;
    if (message.type === 'chunk' || message.type === 'endOfFile' || message.type === 'readError') {
      resolveChunkRequest?.(message);
    } else {
      onCommand(message);
    }
  }

  // iOS dispatches on `window` and Android on `document`. The capture phase receives both.
  window.addEventListener('message', handleMessage, { capture: true });
  sendMessage({ type: 'ready' });
}

function requestChunk(request: PageMessage): Promise<ChunkReply> {
  return new Promise((resolve) => {
    resolveChunkRequest = resolve;
    sendMessage(request);
  });
}

/**
 * Yields a file as binary strings, which are authenticated only if the generator does not throw.
 * Throws TransferCancelledError once `isCancelled` returns true. Transfers must not overlap.
 */
export async function* readFile(
  fileIndex: number,
  isCancelled: () => boolean,
): AsyncGenerator<string> {
  let reply = await requestChunk({ type: 'readFirstChunk', fileIndex });
  while (reply.type === 'chunk') {
    yield atob(reply.base64);
    if (isCancelled()) throw new TransferCancelledError();
    reply = await requestChunk({ type: 'readNextChunk' });
  }
  if (reply.type === 'readError') throw new Error(`The host cannot read file ${fileIndex}`);
}
