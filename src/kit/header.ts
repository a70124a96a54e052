import { z } from 'zod';

import { decodeBase64, decodeUtf8, encodeBase64, encodeUtf8 } from '../utils/bytes';
import { KitError } from './errors';
import { getBuildDate, type KitIdentity } from './identity';

export const MAGIC = 'AFTERME1';
export const MAGIC_SIZE_BYTES = MAGIC.length;
export const MAX_HEADER_SIZE_BYTES = 4096;

const CIPHER = 'AES-256-GCM';
const CLOSING_BRACE = 0x7d;

const dateSchema = z.iso.date();
const headerSchema = z.object({
  version: z.literal(1),
  kitId: z.string(),
  builtAt: z.string().refine((builtAt) => dateSchema.safeParse(getBuildDate(builtAt)).success),
  vaultName: z.string(),
  cipher: z.literal(CIPHER),
  ivB64: z.string().regex(/^[A-Za-z0-9+/]{16}$/),
});
const newerHeaderSchema = z.object({ version: z.int().min(2) });

export interface KitHeader {
  identity: KitIdentity;
  iv: Uint8Array;
  /** The header exactly as stored: the additional authenticated data. */
  bytes: Uint8Array;
}

/** Escapes `}` inside strings, so that the header ends at the first `}` byte. */
export function encodeHeader(
  { kitId, builtAt, vaultName }: KitIdentity,
  iv: Uint8Array,
): Uint8Array {
  const ivB64 = encodeBase64(iv);
  const fields = headerSchema.parse({
    version: 1,
    kitId,
    builtAt,
    vaultName,
    cipher: CIPHER,
    ivB64,
  });
  const bytes = encodeUtf8(JSON.stringify(fields).replace(/\}(?!$)/g, '\\u007d'));
  if (bytes.length > MAX_HEADER_SIZE_BYTES) {
    throw new RangeError(`Header exceeds ${MAX_HEADER_SIZE_BYTES} bytes: length=${bytes.length}`);
  }
  return bytes;
}

/** Returns the shortest prefix of `bytes` that ends in `}` and parses as JSON. */
function findJsonPrefix(bytes: Uint8Array): { value: unknown; bytes: Uint8Array } | null {
  let braceIndex = bytes.indexOf(CLOSING_BRACE);
  while (braceIndex >= 0) {
    const prefix = bytes.subarray(0, braceIndex + 1);
    try {
      return { value: JSON.parse(decodeUtf8(prefix)), bytes: prefix };
    } catch {
      braceIndex = bytes.indexOf(CLOSING_BRACE, braceIndex + 1);
    }
  }
  return null;
}

/** `fileStart` is at most the first MAGIC_SIZE_BYTES + MAX_HEADER_SIZE_BYTES bytes of a file. */
export function parseHeader(fileStart: Uint8Array): KitHeader {
  const magic = String.fromCharCode(...fileStart.subarray(0, MAGIC_SIZE_BYTES));
  const json = findJsonPrefix(fileStart.subarray(MAGIC_SIZE_BYTES));
  const fields = headerSchema.safeParse(json?.value).data;
  if (magic === MAGIC && json && fields) {
    const { kitId, builtAt, vaultName, ivB64 } = fields;
    return { identity: { kitId, builtAt, vaultName }, iv: decodeBase64(ivB64), bytes: json.bytes };
  }

  const version = newerHeaderSchema.safeParse(json?.value).data?.version;
  if (version && magic === `AFTERME${version}`) {
    throw new KitError({ code: 'unsupported_version' }, `Expected version 1: version=${version}`);
  }
  if (fileStart.length > 0 && magic !== MAGIC && !fields) {
    throw new KitError({ code: 'not_a_kit' }, 'The magic bytes and the header are both invalid');
  }
  throw new KitError(
    { code: 'corrupt_file', isKeyVerified: false },
    `The magic bytes or the header are invalid: magic=${JSON.stringify(magic)}`,
  );
}
