import { createSamplePdf } from '../../dev/sample/samplePdf';
import { concatBytes, encodeUtf8 } from '../../src/utils/bytes';

export function createPdfFile(title: string, pageCount = 1) {
  return { name: `${title}.pdf`, bytes: createSamplePdf(title, pageCount) };
}

/** A JPEG signature followed by `title`; enough for everything but decoding. */
export function createJpegFile(title: string) {
  return {
    name: `${title}.jpg`,
    bytes: concatBytes([Uint8Array.of(0xff, 0xd8, 0xff, 0xe0), encodeUtf8(title)]),
  };
}

/** A PDF signature padded to `sizeBytes`. */
export function createLargePdfFile(sizeBytes: number) {
  const bytes = new Uint8Array(sizeBytes);
  bytes.set(encodeUtf8('%PDF-1.4\n'));
  return { name: 'Large.pdf', bytes };
}
