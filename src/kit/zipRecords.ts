import { createContentError } from './errors';

export const SIGNATURE_SIZE_BYTES = 4;
export const METHOD_STORE = 0;
export const METHOD_DEFLATE = 8;

/** The fixed-size part of a ZIP record, with the fields that the reader uses. */
interface RecordLayout<Field extends string> {
  name: string;
  signature: number;
  sizeBytes: number;
  fields: readonly (readonly [field: Field, offset: number, sizeBytes: 2 | 4])[];
}

export const LOCAL_HEADER = {
  name: 'local file header',
  signature: 0x04034b50,
  sizeBytes: 30,
  fields: [
    ['method', 8, 2],
    ['nameLength', 26, 2],
    ['extraLength', 28, 2],
  ],
} as const;

export const CENTRAL_HEADER = {
  name: 'central directory header',
  signature: 0x02014b50,
  sizeBytes: 46,
  fields: [
    ['flags', 8, 2],
    ['method', 10, 2],
    ['crc32', 16, 4],
    ['compressedSizeBytes', 20, 4],
    ['sizeBytes', 24, 4],
    ['nameLength', 28, 2],
    ['extraLength', 30, 2],
    ['commentLength', 32, 2],
    ['localHeaderOffset', 42, 4],
  ],
} as const;

export const END_RECORD = {
  name: 'end of central directory record',
  signature: 0x06054b50,
  sizeBytes: 22,
  fields: [
    ['entryCount', 10, 2],
    ['directorySizeBytes', 12, 4],
    ['directoryOffset', 16, 4],
    ['commentLength', 20, 2],
  ],
} as const;

function readLittleEndian(bytes: Uint8Array, offset: number, sizeBytes: number): number {
  let value = 0;
  for (let index = sizeBytes - 1; index >= 0; index--) {
    value = value * 256 + (bytes[offset + index] ?? 0);
  }
  return value;
}

export function hasSignature(
  layout: RecordLayout<string>,
  bytes: Uint8Array,
  offset: number,
): boolean {
  return readLittleEndian(bytes, offset, SIGNATURE_SIZE_BYTES) === layout.signature;
}

/** Throws KitError unless a complete record starts at `offset`. */
export function decodeRecord<Field extends string>(
  layout: RecordLayout<Field>,
  bytes: Uint8Array,
  offset: number,
): Record<Field, number> {
  if (offset + layout.sizeBytes > bytes.length || !hasSignature(layout, bytes, offset)) {
    throw createContentError(`Expected a ZIP ${layout.name}: offset=${offset}`);
  }
  const values = {} as Record<Field, number>;
  for (const [field, fieldOffset, sizeBytes] of layout.fields) {
    values[field] = readLittleEndian(bytes, offset + fieldOffset, sizeBytes);
  }
  return values;
}

/** Fields that are absent from `values` are zero. */
export function encodeRecord<Field extends string>(
  layout: RecordLayout<Field>,
  values: Partial<Record<NoInfer<Field>, number>>,
): Uint8Array {
  const view = new DataView(new ArrayBuffer(layout.sizeBytes));
  view.setUint32(0, layout.signature, true);
  for (const [field, offset, sizeBytes] of layout.fields) {
    if (sizeBytes === 2) view.setUint16(offset, values[field] ?? 0, true);
    else view.setUint32(offset, values[field] ?? 0, true);
  }
  return new Uint8Array(view.buffer);
}
