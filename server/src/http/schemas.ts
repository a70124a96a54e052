import { z } from 'zod';

import { MAX_INDEX_BLOB_COUNT, MAX_ROOT_LENGTH, MAX_WRAPPED_KEY_LENGTH } from '../limits';

const idSchema = z
  .string()
  .regex(/^[A-Za-z0-9_-]{1,128}$/, 'Expected 1 to 128 characters of [A-Za-z0-9_-]');

export const vaultParamsSchema = z.object({ vaultId: idSchema });
export const blobParamsSchema = z.object({ blobId: idSchema });

export const blobContentSchema = z
  .instanceof(Buffer)
  .refine((content) => content.length > 0, 'Expected at least 1 byte');

export const keySchema = z.object({ wrappedKey: z.base64().min(1).max(MAX_WRAPPED_KEY_LENGTH) });

export const indexSchema = z.object({
  root: z.base64().min(1).max(MAX_ROOT_LENGTH),
  // The length is checked first, so that an oversized array cannot produce millions of issues.
  blobIds: z
    .array(z.unknown())
    .max(MAX_INDEX_BLOB_COUNT)
    .pipe(
      z.array(idSchema).refine((ids) => new Set(ids).size === ids.length, 'Expected unique IDs'),
    ),
});

export const receiptSchema = z.object({ receipt: z.string().min(1) });
