import { createHash } from 'node:crypto';

import { nodeCrypto } from '../../dev/node/nodeCrypto';
import { createMemoryFileStore } from '../../dev/stand-ins/memoryFileStore';
import { KitError } from '../../src/kit/errors';
import { openKit } from '../../src/kit/openKit';
import { writeKit } from '../../src/kit/writeKit';
import { decodeHex } from '../../src/utils/bytes';
import { collectBytes } from '../../src/utils/streams';

export const KIT_PATH = 'kit.afterme';
export const KEY_HEX = '7c1e4b9a03d8f2656ae09b47c3125d8ef4a7602b91ce38d50b6f7a24e9c8135d';
export const KEY = decodeHex(KEY_HEX);
export const IDENTITY = {
  kitId: '3f9a2c71-5be4-4d08-a6c3-81e07d94b52f',
  builtAt: '2027-01-08T23:30:00-08:00',
  vaultName: 'Margaret’s papers',
};
export const CARD = { kitId: IDENTITY.kitId, key: KEY };

export const MESSAGE = {
  id: 'message-1',
  recipientLabel: 'Everyone',
  title: 'Read this first',
  body: 'The solicitor has the will.\nWith love ❤️',
  updatedAt: '2027-01-02T09:00:00.000Z',
};

/** Returns incompressible bytes that depend only on the arguments. */
export function createBytes(sizeBytes, seed = 0) {
  return createHash('shake128', { outputLength: sizeBytes }).update(String(seed)).digest();
}

export function computeSha256(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

export function createPage(content, mimeType = 'application/pdf') {
  const bytes = Buffer.from(content);
  return { mimeType, sizeBytes: bytes.length, readChunks: () => [bytes] };
}

export function createDocument(overrides = {}) {
  return {
    id: 'document-1',
    title: 'Last will',
    category: 'legal',
    notes: 'Signed in 2019',
    originalLocation: 'With my solicitor',
    expiryDate: null,
    lastReviewedAt: '2027-01-01T10:00:00.000Z',
    pages: [createPage('the will')],
    ...overrides,
  };
}

export function createContents(documents = [createDocument()]) {
  return { documents, messages: [MESSAGE] };
}

export function createKitPlatform(kitBytes = null) {
  const files = createMemoryFileStore(new Map(kitBytes ? [[KIT_PATH, kitBytes]] : []));
  return { crypto: nodeCrypto, files };
}

export function writeSampleKit(platform, overrides = {}) {
  const options = { path: KIT_PATH, identity: IDENTITY, key: KEY, contents: createContents() };
  return writeKit(platform, { ...options, ...overrides });
}

export async function buildKitBytes(overrides = {}) {
  const platform = createKitPlatform();
  await writeSampleKit(platform, overrides);
  return Buffer.from(platform.files.contents.get(KIT_PATH));
}

export function openKitBytes(kitBytes, card = CARD, options = {}) {
  return openKit(createKitPlatform(kitBytes), KIT_PATH, card, options);
}

export async function readSource(source) {
  return Buffer.from(await collectBytes(source.readChunks()));
}

export function readAllPages(kit) {
  const pages = kit.manifest.documents.flatMap((document) => document.pages);
  return Promise.all(pages.map((page) => readSource(kit.getPageSource(page))));
}

/** Resolves to `{ pages }`, or to `{ failure }` for a KitError. Any other error rejects. */
export async function tryReadKit(kitBytes, card = CARD) {
  try {
    return { pages: await readAllPages(await openKitBytes(kitBytes, card)) };
  } catch (error) {
    if (error instanceof KitError) return { failure: error.failure };
    throw error;
  }
}
