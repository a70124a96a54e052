// The JSON messages between the app (the host) and the sandboxed page in viewer-page/.
import { z } from 'zod';

import type { Colors } from '../../constants/colors';

export interface FileMetadata {
  mimeType: string;
  sizeBytes: number;
}

/** The one reply to each `readFirstChunk` or `readNextChunk`. */
export type ChunkReply =
  | { type: 'chunk'; base64: string }
  /** The stream ended without an error, which authenticates its chunks. */
  | { type: 'endOfFile' }
  | { type: 'readError' };

export type HostMessage =
  | { type: 'open'; files: FileMetadata[] }
  | { type: 'setColors'; colors: Pick<Colors, 'viewerCanvas' | 'paper' | 'shadow'> }
  | { type: 'goToPage'; pageIndex: number }
  | { type: 'submitPassword'; fileIndex: number; password: string }
  | ChunkReply;

const indexSchema = z.int().nonnegative();

const viewerStatusSchema = z.object({
  /** Index of the current page among the pages of all files. */
  pageIndex: indexSchema,
  /** A PDF counts as one page until it has been opened. */
  pageCount: z.int().positive(),
  /** Index of the file that contains the current page. */
  fileIndex: indexSchema,
  pageState: z.enum([
    'loading',
    'rendered',
    'passwordRequired',
    'passwordSubmitted',
    'passwordIncorrect',
    'damaged',
    'unsupported',
  ]),
});

const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  // Abandons the transfer in progress, if there is one.
  z.object({ type: z.literal('readFirstChunk'), fileIndex: indexSchema }),
  // Acknowledges the previous chunk, so at most one is in transit.
  z.object({ type: z.literal('readNextChunk') }),
  z.object({ type: z.literal('status'), status: viewerStatusSchema }),
]);

export type ViewerStatus = z.infer<typeof viewerStatusSchema>;
export type PageState = ViewerStatus['pageState'];
export type PageMessage = z.infer<typeof pageMessageSchema>;

/** Returns null unless `json` is a valid PageMessage. The page parses untrusted files. */
export function parsePageMessage(json: string): PageMessage | null {
  try {
    return pageMessageSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
