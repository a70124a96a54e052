import { z } from 'zod';

import { CATEGORY_IDS } from '../domain/categories';
import { decodeUtf8 } from '../utils/bytes';
import { mapWithYield } from '../utils/scheduling';
import { createContentError } from './errors';

export const MANIFEST_PATH = 'manifest.json';

const timestampSchema = z.iso.datetime({ offset: true });

const pageSchema = z.object({
  path: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int().nonnegative(),
});

const documentSchema = z.object({
  id: z.string(),
  title: z.string(),
  category: z.enum(CATEGORY_IDS),
  notes: z.string(),
  originalLocation: z.string(),
  expiryDate: z.iso.date().nullable(),
  lastReviewedAt: timestampSchema,
  pages: z.array(pageSchema),
});

const messageSchema = z.object({
  id: z.string(),
  recipientLabel: z.string(),
  title: z.string(),
  body: z.string(),
  updatedAt: timestampSchema,
});

export const manifestSchema = z.object({
  version: z.literal(1),
  categories: z.array(z.object({ id: z.string(), name: z.string() })),
  documents: z.array(documentSchema),
  messages: z.array(messageSchema),
});

export type KitManifest = z.infer<typeof manifestSchema>;
export type ManifestDocument = z.infer<typeof documentSchema>;
export type ManifestMessage = z.infer<typeof messageSchema>;
export type ManifestPage = z.infer<typeof pageSchema>;

/** Leaves the documents to be validated one at a time, because thousands would block the screen. */
const shallowManifestSchema = manifestSchema.extend({ documents: z.array(z.unknown()) });

/** Throws KitError with the code `corrupt_file`. Unknown keys are dropped. */
export async function parseManifest(bytes: Uint8Array): Promise<KitManifest> {
  try {
    const manifest = shallowManifestSchema.parse(JSON.parse(decodeUtf8(bytes)));
    const documents = await mapWithYield(manifest.documents, (item) => documentSchema.parse(item));
    return { ...manifest, documents };
  } catch (error) {
    throw createContentError(`${MANIFEST_PATH} is invalid`, { cause: error });
  }
}
