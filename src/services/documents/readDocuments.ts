import { selectCategoryDocuments, selectDocument, selectDocuments } from '../../db/documents';
import { selectPages, selectVaultPages } from '../../db/pages';
import type { CategoryId } from '../../domain/categories';
import type { DocumentSummary, VaultDocument } from '../../domain/documents';
import type { Page, PageMimeType } from '../../domain/pages';
import { createSearchEntry, type SearchEntry } from '../../domain/search';
import type { UnlockedVault } from '../../domain/vaults';
import type { Platform } from '../../platform';
import { readPage } from '../../security/pageFiles';
import { encodeBase64 } from '../../utils/bytes';
import { mapWithYield } from '../../utils/scheduling';
import { collectBytes, type ByteSource } from '../../utils/streams';
import { decryptDocument, decryptSummary } from './documentCipher';

/** A thumbnail holds its whole image in memory as text. */
const MAX_THUMBNAIL_SOURCE_BYTES = 8 * 1024 * 1024;

export async function listCategoryDocuments(
  { crypto, database }: Platform,
  vault: UnlockedVault,
  category: CategoryId,
): Promise<DocumentSummary[]> {
  const rows = await selectCategoryDocuments(database, vault.id, category);
  return mapWithYield(rows, (row) => decryptSummary(crypto, vault.key, row));
}

export async function listDocuments(
  { crypto, database }: Platform,
  vault: UnlockedVault,
): Promise<VaultDocument[]> {
  const rows = await selectDocuments(database, vault.id);
  const pagesByDocumentId = await selectVaultPages(database, vault.id);
  return mapWithYield(rows, (row) => ({
    ...decryptDocument(crypto, vault.key, row),
    pages: pagesByDocumentId.get(row.id) ?? [],
  }));
}

export async function findDocument(
  { crypto, database }: Platform,
  vault: UnlockedVault,
  documentId: string,
): Promise<VaultDocument | null> {
  const row = await selectDocument(database, vault.id, documentId);
  if (!row) return null;
  return {
    ...decryptDocument(crypto, vault.key, row),
    pages: await selectPages(database, 'document_files', documentId),
  };
}

export async function buildSearchIndex(
  { crypto, database }: Platform,
  vault: UnlockedVault,
): Promise<SearchEntry<DocumentSummary>[]> {
  const rows = await selectDocuments(database, vault.id);
  return mapWithYield(rows, (row) => createSearchEntry(decryptDocument(crypto, vault.key, row)));
}

export function createPageSource(
  platform: Platform,
  key: Uint8Array,
  page: Page,
): ByteSource & { mimeType: PageMimeType } {
  return {
    mimeType: page.mimeType,
    sizeBytes: page.sizeBytes,
    readChunks: () => readPage(platform, key, page),
  };
}

/** Returns a data URI, or null for a PDF or a very large image. */
export async function readThumbnailUri(
  platform: Platform,
  key: Uint8Array,
  page: Page,
): Promise<string | null> {
  if (page.mimeType === 'application/pdf' || page.sizeBytes > MAX_THUMBNAIL_SOURCE_BYTES)
    return null;
  return `data:${page.mimeType};base64,${encodeBase64(await collectBytes(readPage(platform, key, page)))}`;
}
