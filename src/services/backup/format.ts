// Version 1 of the backup format, which docs/backup.md describes. Later releases must read it.
import { z } from 'zod';

import { BackupError } from '../../domain/backup';

export const FORMAT_VERSION = 1;
export const MAX_BLOB_BYTES = 512 * 1024;

const timestampSchema = z.iso.datetime({ offset: true });
const countSchema = z.int().nonnegative();

const versionSchema = z.object({ version: z.int() });

const rootSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  commitId: z.string(),
  savedAt: timestampSchema,
  vaultName: z.string(),
  vaultCreatedAt: timestampSchema,
  /** The index lists this many record blobs, then the page blobs. */
  recordBlobCount: countSchema,
  contentSha256: z.string(),
});

const documentSchema = z.object({
  type: z.literal('document'),
  id: z.string(),
  title: z.string(),
  notes: z.string(),
  originalLocation: z.string(),
  category: z.enum([
    'identity',
    'financial',
    'property',
    'insurance',
    'medical',
    'legal',
    'digital',
    'personal',
  ]),
  expiryDate: z.iso.date().nullable(),
  reviewIntervalMonths: z.literal([6, 12, 24]).nullable(),
  lastReviewedAt: timestampSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  pages: z.array(
    z.object({
      id: z.string(),
      mimeType: z.enum(['application/pdf', 'image/jpeg', 'image/png']),
      ivB64: z.base64(),
      sizeBytes: countSchema,
    }),
  ),
});

const messageSchema = z.object({
  type: z.literal('message'),
  id: z.string(),
  recipientLabel: z.string(),
  title: z.string(),
  body: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const kitSchema = z.object({
  type: z.literal('kit'),
  id: z.string(),
  vaultName: z.string(),
  builtAt: timestampSchema,
  docCount: countSchema,
  messageCount: countSchema,
  changesSince: countSchema,
  staleAt: timestampSchema.nullable(),
  fileSha256: z.string(),
  fileSizeBytes: countSchema,
  keyHex: z.hex().length(64).nullable(),
  fileSaveStatus: z.enum(['unsaved', 'confirmed', 'verified']),
  cardPrintedAt: timestampSchema.nullable(),
  testedAt: timestampSchema.nullable(),
});

const recordSchema = z.discriminatedUnion('type', [documentSchema, messageSchema, kitSchema]);

export type BackupRoot = z.infer<typeof rootSchema>;
export type BackupRecord = z.infer<typeof recordSchema>;
export type DocumentRecord = z.infer<typeof documentSchema>;

function parseJson<Value>(schema: z.ZodType<Value>, json: string): Value {
  try {
    return schema.parse(JSON.parse(json));
  } catch (cause) {
    throw new BackupError('corrupt_backup', { cause });
  }
}

export function serializeRoot(root: BackupRoot): string {
  return JSON.stringify(rootSchema.parse(root));
}

export function parseRoot(json: string): BackupRoot {
  if (parseJson(versionSchema, json).version > FORMAT_VERSION)
    throw new BackupError('unsupported_version');
  return parseJson(rootSchema, json);
}

/** The schema drops other fields, fixes the field order and refuses what a restore would refuse. */
export function serializeRecord(record: BackupRecord): string {
  return JSON.stringify(recordSchema.parse(record));
}

export function parseRecord(json: string): BackupRecord {
  return parseJson(recordSchema, json);
}
