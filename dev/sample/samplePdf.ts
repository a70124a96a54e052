import { encodeUtf8 } from '../../src/utils/bytes';

const LINE_WIDTHS = [451, 430, 451, 280, 0, 451, 410, 440, 190, 0, 451, 451, 330];

function createPageContent(heading: string): string {
  const escapedHeading = heading.replace(/[^\x20-\x7e]/g, '').replace(/[()\\]/g, '\\$&');
  const greyLines = LINE_WIDTHS.flatMap((width, index) =>
    width > 0 ? [`72 ${700 - index * 28} ${width} 9 re f`] : [],
  );
  return `BT /F1 26 Tf 72 745 Td (${escapedHeading}) Tj ET 0.79 0.82 0.86 rg ${greyLines.join(' ')}`;
}

/** Returns a valid A4 PDF with `heading` and grey lines on each page. */
export function createSamplePdf(heading: string, pageCount = 1): Uint8Array {
  const content = createPageContent(heading);
  const pageObject =
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 3 0 R >> >> >>';
  const pageReferences = Array.from({ length: pageCount }, (_, index) => `${index + 5} 0 R`);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${pageReferences.join(' ')}] /Count ${pageCount} >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Times-Bold >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    ...pageReferences.map(() => pageObject),
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  return encodeUtf8(
    `${body}${crossReferences}trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`,
  );
}
