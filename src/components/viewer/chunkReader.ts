import { encodeBase64 } from '../../utils/bytes';
import type { ByteSource } from '../../utils/streams';
import type { ChunkReply } from './protocol';

/** A WebView evaluates each message as a script, so messages stay small. */
export const MAX_MESSAGE_CHUNK_BYTES = 512 * 1024;

/** Yields the replies that transfer `file`: its chunks, then `endOfFile` or `readError`. */
export async function* readChunkReplies(file: ByteSource): AsyncGenerator<ChunkReply, void> {
  try {
    for await (const chunk of file.readChunks()) {
      for (let offset = 0; offset < chunk.length; offset += MAX_MESSAGE_CHUNK_BYTES) {
        const bytes = chunk.subarray(offset, offset + MAX_MESSAGE_CHUNK_BYTES);
        yield { type: 'chunk', base64: encodeBase64(bytes) };
      }
    }
    yield { type: 'endOfFile' };
  } catch {
    yield { type: 'readError' };
  }
}
