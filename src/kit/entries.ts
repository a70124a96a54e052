import { CATEGORY_IDS, CATEGORY_NAMES } from '../domain/categories';
import { PAGE_EXTENSIONS } from '../domain/pages';
import { encodeUtf8 } from '../utils/bytes';
import type { KitContents, KitDocument, KitPage } from './contents';
import type { KitIdentity } from './identity';
import {
  MANIFEST_PATH,
  type KitManifest,
  type ManifestDocument,
  type ManifestMessage,
} from './manifest';
import { formatReadme, README_PATH } from './readme';
import type { ZipEntry } from './zipWriter';

const MAX_SLUG_LENGTH = 40;

interface PageEntry extends ZipEntry {
  source: KitPage;
}

/** Returns an empty string for a title without Latin letters or digits. */
function createSlug(title: string): string {
  return title
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, MAX_SLUG_LENGTH)
    .replace(/^-|-$/g, '');
}

function formatOrdinal(index: number, digitCount: number): string {
  return String(index + 1).padStart(digitCount, '0');
}

function listPageEntries(document: KitDocument, documentIndex: number): PageEntry[] {
  const ordinal = formatOrdinal(documentIndex, 3);
  const slug = createSlug(document.title);
  const directory = `documents/${document.category}/${slug ? `${ordinal}-${slug}` : ordinal}`;
  return document.pages.map((page, pageIndex) => ({
    path: `${directory}/page-${formatOrdinal(pageIndex, 2)}.${PAGE_EXTENSIONS[page.mimeType]}`,
    source: page,
  }));
}

// These two name each field, so that no other property of the caller's objects enters the kit.

function toManifestDocument(document: KitDocument, pageEntries: PageEntry[]): ManifestDocument {
  const { id, title, category, notes, originalLocation, expiryDate, lastReviewedAt } = document;
  const pages = pageEntries.map(({ path, source }) => ({
    path,
    mimeType: source.mimeType,
    sizeBytes: source.sizeBytes,
  }));
  return { id, title, category, notes, originalLocation, expiryDate, lastReviewedAt, pages };
}

function toManifestMessage(message: ManifestMessage): ManifestMessage {
  const { id, recipientLabel, title, body, updatedAt } = message;
  return { id, recipientLabel, title, body, updatedAt };
}

function createTextEntry(path: string, text: string): ZipEntry {
  const bytes = encodeUtf8(text);
  return { path, source: { sizeBytes: bytes.length, readChunks: () => [bytes] } };
}

/** Returns the entries of the kit's ZIP in order. Reads no page. */
export function listKitEntries(identity: KitIdentity, contents: KitContents): ZipEntry[] {
  const layouts = contents.documents.map((document, index) => ({
    document,
    pageEntries: listPageEntries(document, index),
  }));
  const manifest: KitManifest = {
    version: 1,
    categories: CATEGORY_IDS.map((id) => ({ id, name: CATEGORY_NAMES[id] })),
    documents: layouts.map(({ document, pageEntries }) =>
      toManifestDocument(document, pageEntries),
    ),
    messages: contents.messages.map(toManifestMessage),
  };
  return [
    createTextEntry(MANIFEST_PATH, JSON.stringify(manifest)),
    createTextEntry(README_PATH, formatReadme(identity, manifest)),
    ...layouts.flatMap(({ pageEntries }) => pageEntries),
  ];
}
