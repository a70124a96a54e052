interface PdfPage {
  /** The content stream. The page is 200 wide and 300 high. */
  content: string;
  /** Further entries of the page dictionary. */
  entries?: string;
}

interface PdfOptions {
  /** Indirect objects, numbered from 3. */
  objects?: string[];
  catalogEntries?: string;
}

/** Red and green above blue and black, like the `quadrants` fixtures. */
export const QUADRANTS_PAGE: PdfPage = {
  content: [
    '1 0 0 rg 0 150 100 150 re f',
    '0 1 0 rg 100 150 100 150 re f',
    '0 0 1 rg 0 0 100 150 re f',
    '0 0 0 rg 100 0 100 150 re f',
  ].join('\n'),
};

/** `data` has one character for each byte. */
export function createStream(data: string, entries = '') {
  return `<< /Length ${data.length} ${entries} >>\nstream\n${data}\nendstream`;
}

export function buildPdf(pages: PdfPage[], { objects = [], catalogEntries = '' }: PdfOptions = {}) {
  const getPageNumber = (pageIndex: number) => 3 + objects.length + 2 * pageIndex;
  const pageReferences = pages.map((_, index) => `${getPageNumber(index)} 0 R`).join(' ');
  const allObjects = [
    `<< /Type /Catalog /Pages 2 0 R ${catalogEntries} >>`,
    `<< /Type /Pages /MediaBox [0 0 200 300] /Count ${pages.length} /Kids [${pageReferences}] >>`,
    ...objects,
    ...pages.flatMap(({ content, entries = '' }, index) => [
      `<< /Type /Page /Parent 2 0 R /Contents ${getPageNumber(index) + 1} 0 R ${entries} >>`,
      createStream(content),
    ]),
  ];

  let body = '%PDF-1.7\n';
  let crossReferences = `xref\n0 ${allObjects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of allObjects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${allObjects.length + 1} /Root 1 0 R >>\n`;
  return Buffer.from(
    `${body}${crossReferences}${trailer}startxref\n${body.length}\n%%EOF\n`,
    'latin1',
  );
}
