import { CATEGORY_IDS, type CategoryId } from '../../domain/categories';
import type { VaultDocument } from '../../domain/documents';
import type { Page } from '../../domain/pages';
import type { UnlockedVault } from '../../domain/vaults';
import type { KitContents, KitDocument } from '../../kit/contents';
import { estimateKitSize } from '../../kit/limits';
import type { Platform } from '../../platform';
import { readPage } from '../../security/pageFiles';
import { DecryptionError } from '../../security/records';
import { listDocuments } from '../documents/readDocuments';
import { listMessages } from '../messages';
import { DamagedRecordError } from '../recordErrors';

function toKitDocument(
  platform: Platform,
  key: Uint8Array,
  vaultDocument: VaultDocument,
): KitDocument {
  async function* readPageChunks(page: Page): AsyncGenerator<Uint8Array> {
    try {
      yield* readPage(platform, key, page);
    } catch (error) {
      throw error instanceof DecryptionError
        ? new DamagedRecordError('document', vaultDocument)
        : error;
    }
  }

  const pages = vaultDocument.pages.map((page) => ({
    mimeType: page.mimeType,
    sizeBytes: page.sizeBytes,
    readChunks: () => readPageChunks(page),
  }));
  return { ...vaultDocument, pages };
}

interface LoadedContents {
  contents: KitContents;
  /** The first record whose text is damaged. A build must throw it. */
  damagedTextError: DamagedRecordError | null;
}

/** Decrypts the vault's text. Pages are decrypted only when the kit writer reads them. */
export async function loadKitContents(
  platform: Platform,
  vault: UnlockedVault,
): Promise<LoadedContents> {
  const documents = await listDocuments(platform, vault);
  const messages = await listMessages(platform, vault);
  const [damagedTextError = null] = [
    ...documents
      .filter((record) => record.hasDamagedText)
      .map((record) => new DamagedRecordError('document', record)),
    ...messages
      .filter((record) => record.hasDamagedText)
      .map((record) => new DamagedRecordError('message', record)),
  ];
  return {
    damagedTextError,
    contents: {
      documents: documents.map((vaultDocument) =>
        toKitDocument(platform, vault.key, vaultDocument),
      ),
      messages,
    },
  };
}

export interface KitPreview {
  documentCount: number;
  messageCount: number;
  sizeBytes: number;
  emptyCategories: CategoryId[];
}

/** Describes what a build would put in the kit now. */
export async function previewKit(platform: Platform, vault: UnlockedVault): Promise<KitPreview> {
  const { contents } = await loadKitContents(platform, vault);
  const usedCategories = new Set(contents.documents.map(({ category }) => category));
  return {
    documentCount: contents.documents.length,
    messageCount: contents.messages.length,
    sizeBytes: estimateKitSize(contents),
    emptyCategories: CATEGORY_IDS.filter((category) => !usedCategories.has(category)),
  };
}
