import type { Page, PageMimeType } from '../domain/pages';
import type { Platform } from '../platform';
import { decodeBase64, encodeBase64 } from '../utils/bytes';
import { yieldIfDue } from '../utils/scheduling';
import { CHUNK_SIZE_BYTES, writeFile, type ByteStream } from '../utils/streams';
import {
  DecryptionError,
  encodeLocation,
  IV_SIZE_BYTES,
  TAG_SIZE_BYTES,
  type RecordLocation,
} from './records';

export const PAGES_DIRECTORY = 'pages';

type PagePlatform = Pick<Platform, 'crypto' | 'files'>;

function getPageLocation(pageId: string): RecordLocation {
  return { table: 'document_files', rowId: pageId, field: 'content' };
}

/** Encrypts `plaintext` into a new, synced file. The caller commits the row that refers to it. */
export async function writePage(
  { crypto, files }: PagePlatform,
  key: Uint8Array,
  mimeType: PageMimeType,
  plaintext: ByteStream,
): Promise<Page> {
  const id = crypto.createUuid();
  const path = `${PAGES_DIRECTORY}/${id}`;
  const iv = crypto.getRandomBytes(IV_SIZE_BYTES);
  const encryptor = crypto.createEncryptor(key, iv, encodeLocation(getPageLocation(id)));
  let sizeBytes = 0;

  async function* encryptChunks(): AsyncGenerator<Uint8Array> {
    for await (const chunk of plaintext) {
      sizeBytes += chunk.length;
      yield encryptor.update(chunk);
    }
    yield encryptor.computeTag();
  }

  await writeFile(files, path, encryptChunks());
  return { id, mimeType, ivB64: encodeBase64(iv), path, sizeBytes };
}

/** Yields the plaintext of `page`, then throws DecryptionError if its tag does not match. */
export async function* readPage(
  { crypto, files }: PagePlatform,
  key: Uint8Array,
  page: Page,
): AsyncGenerator<Uint8Array> {
  const location = getPageLocation(page.id);
  if (!files.hasFile(page.path)) throw new DecryptionError(location);
  const decryptor = crypto.createDecryptor(key, decodeBase64(page.ivB64), encodeLocation(location));
  const reader = files.openReader(page.path);
  try {
    if (reader.sizeBytes !== page.sizeBytes + TAG_SIZE_BYTES) throw new DecryptionError(location);
    for (let offset = 0; offset < page.sizeBytes; offset += CHUNK_SIZE_BYTES) {
      const length = Math.min(CHUNK_SIZE_BYTES, page.sizeBytes - offset);
      yield decryptor.update(reader.read(offset, length));
      await yieldIfDue();
    }
    const tag = reader.read(page.sizeBytes, TAG_SIZE_BYTES);
    if (!decryptor.verifyTag(tag)) throw new DecryptionError(location);
  } finally {
    reader.close();
  }
}
