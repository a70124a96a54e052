import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ViewerFile } from '../../src/components/viewer/PageViewer';
import { buildPdf } from './pdfBuilder';

export function readDocumentFixture(fileName: string) {
  return readFileSync(path.join(__dirname, '../../test/fixtures/documents', fileName));
}

export function createFile(mimeType: string, bytes: Uint8Array): ViewerFile {
  return { mimeType, sizeBytes: bytes.length, readChunks: () => [bytes] };
}

export function createPdfFile(...parameters: Parameters<typeof buildPdf>) {
  return createFile('application/pdf', buildPdf(...parameters));
}

export const PHOTO = createFile('image/jpeg', readDocumentFixture('quadrants-exif-6.jpg'));
