import { getTotalSize, isPageMimeType, PAGE_EXTENSIONS } from '../../domain/pages';
import type { MessageForm } from '../../domain/messages';
import type { ManifestDocument } from '../../kit/manifest';
import type { OpenedKit } from '../../kit/openKit';
import { generateZipChunks } from '../../kit/zipWriter';
import { encodeUtf8 } from '../../utils/bytes';
import { createSafeFileName } from '../../utils/fileNames';
import type { ByteSource } from '../../utils/streams';

const ZIP_MIME_TYPE = 'application/zip';

export type TypedSource = ByteSource & { mimeType: string };

/** Plaintext that is about to leave the app. */
export interface ExportFile extends TypedSource {
  name: string;
}

export interface ExportAccess {
  /** True for content behind the app's lock. If the app locks midway, the export prompts again. */
  isProtected: boolean;
}

function getExtension(mimeType: string): string {
  if (isPageMimeType(mimeType)) return PAGE_EXTENSIONS[mimeType];
  // A kit from another writer can hold other images, such as image/heic.
  return /^image\/([a-z]{3,4})$/.exec(mimeType)?.[1] ?? 'bin';
}

/** One page leaves as itself, and several as one ZIP. */
export function createDocumentExport(title: string, pages: readonly TypedSource[]): ExportFile {
  const [firstPage] = pages;
  if (firstPage && pages.length === 1) {
    return { ...firstPage, name: createSafeFileName(title, getExtension(firstPage.mimeType)) };
  }
  const digitCount = Math.max(2, String(pages.length).length);
  const entries = pages.map((source, index) => ({
    path: `page-${String(index + 1).padStart(digitCount, '0')}.${getExtension(source.mimeType)}`,
    source,
  }));
  return {
    name: createSafeFileName(title, 'zip'),
    mimeType: ZIP_MIME_TYPE,
    sizeBytes: getTotalSize(pages),
    readChunks: () => generateZipChunks(entries),
  };
}

export function createMessageExport({ recipientLabel, title, body }: MessageForm): ExportFile {
  const bytes = encodeUtf8(`${title}\nFor ${recipientLabel}\n\n${body}\n`);
  return {
    name: createSafeFileName(title, 'txt'),
    mimeType: 'text/plain',
    sizeBytes: bytes.length,
    readChunks: () => [bytes],
  };
}

export function createKitExport(kit: OpenedKit): ExportFile {
  return {
    ...kit.zipSource,
    name: createSafeFileName(kit.identity.vaultName, 'zip'),
    mimeType: ZIP_MIME_TYPE,
  };
}

export function getKitPageSources(kit: OpenedKit, { pages }: ManifestDocument): TypedSource[] {
  return pages.map((page) => ({ ...kit.getPageSource(page), mimeType: page.mimeType }));
}
