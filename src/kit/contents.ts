import type { PageMimeType } from '../domain/pages';
import type { ByteSource } from '../utils/streams';
import type { ManifestDocument, ManifestMessage } from './manifest';

export type KitPage = ByteSource & { mimeType: PageMimeType };

export interface KitDocument extends Omit<ManifestDocument, 'pages'> {
  pages: KitPage[];
}

/** What a kit is built from. `lastReviewedAt` and `updatedAt` are ISO 8601 timestamps. */
export interface KitContents {
  documents: KitDocument[];
  messages: ManifestMessage[];
}
