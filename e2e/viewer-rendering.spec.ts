import { expect, test } from '@playwright/test';

import { createStream, QUADRANTS_PAGE } from './support/pdfBuilder';
import { createFile, createPdfFile, PHOTO, readDocumentFixture } from './support/viewerFiles';
import { openViewer } from './support/viewerHost';
import { getQuadrantColors, UPRIGHT_QUADRANTS } from './support/viewerPixels';

const BLACK_CORNER = ['black', 'white', 'white', 'white'];
const BILEVEL = '/ColorSpace /DeviceGray /BitsPerComponent 1';

function createScan(imageData: Buffer, imageEntries: string) {
  const entries = `/Subtype /Image /Width 64 /Height 96 ${imageEntries}`;
  return createPdfFile(
    [
      {
        content: '200 0 0 300 0 0 cm /Scan Do',
        entries: '/Resources << /XObject << /Scan 3 0 R >> >>',
      },
    ],
    { objects: [createStream(imageData.toString('latin1'), entries)] },
  );
}

/** Draws one large glyph in the top left quadrant, in a font that is not embedded. */
function createGlyphPdf(hexCode: string, fontEntries: string) {
  return createPdfFile([
    {
      content: `BT /F1 80 Tf 15 195 Td <${hexCode}> Tj ET`,
      entries: `/Resources << /Font << /F1 << /Type /Font ${fontEntries} >> >> >>`,
    },
  ]);
}

const JAPANESE_FONT = `/Subtype /Type0 /BaseFont /MS-Gothic /Encoding /90ms-RKSJ-H
  /DescendantFonts [<< /Type /Font /Subtype /CIDFontType2 /BaseFont /MS-Gothic
    /CIDSystemInfo << /Registry (Adobe) /Ordering (Japan1) /Supplement 2 >>
    /FontDescriptor << /Type /FontDescriptor /FontName /MS-Gothic /Flags 4 >> >>]`;
// A black square needs both CMaps, but no CJK font on the machine that runs the test.
const SHIFT_JIS_BLACK_SQUARE = '81A1';
const DINGBATS_BLACK_SQUARE = '6E';

const CHECKED_FORM = createPdfFile([{ content: '', entries: '/Annots [3 0 R]' }], {
  catalogEntries: '/AcroForm << /Fields [3 0 R] >>',
  objects: [
    `<< /Type /Annot /Subtype /Widget /FT /Btn /T (consent) /V /Yes /AS /Yes /F 4
      /Rect [0 150 100 300] /AP << /N << /Yes 4 0 R >> >> >>`,
    createStream('0 0 100 150 re f', '/Subtype /Form /BBox [0 0 100 150]'),
  ],
});

const CASES = [
  { name: 'a PDF', file: createPdfFile([QUADRANTS_PAGE]), expected: UPRIGHT_QUADRANTS },
  {
    name: 'a rotated PDF page',
    file: createPdfFile([{ ...QUADRANTS_PAGE, entries: '/Rotate 90' }]),
    expected: ['blue', 'red', 'black', 'green'],
  },
  {
    name: 'a JPEG 2000 scan',
    file: createScan(readDocumentFixture('quadrants.jp2'), '/Filter /JPXDecode'),
    expected: UPRIGHT_QUADRANTS,
  },
  {
    name: 'a CCITT scan',
    file: createScan(
      readDocumentFixture('black-corner.ccitt'),
      `${BILEVEL} /Filter /CCITTFaxDecode /DecodeParms << /K -1 /Columns 64 >>`,
    ),
    expected: BLACK_CORNER,
  },
  {
    name: 'a JBIG2 scan',
    file: createScan(readDocumentFixture('black-corner.jbig2'), `${BILEVEL} /Filter /JBIG2Decode`),
    expected: BLACK_CORNER,
  },
  {
    name: 'text in a Japanese encoding',
    file: createGlyphPdf(SHIFT_JIS_BLACK_SQUARE, JAPANESE_FONT),
    expected: BLACK_CORNER,
  },
  { name: 'the value of a form field', file: CHECKED_FORM, expected: BLACK_CORNER },
  { name: 'a JPEG upright by its EXIF orientation', file: PHOTO, expected: UPRIGHT_QUADRANTS },
  {
    name: 'a transparent PNG on white',
    file: createFile('image/png', readDocumentFixture('quadrants-transparent.png')),
    expected: ['red', 'green', 'blue', 'white'],
  },
];

for (const { name, file, expected } of CASES) {
  test(`renders ${name}`, async ({ page }) => {
    const viewer = await openViewer(page, [file]);
    await viewer.waitForStatus({ pageState: 'rendered' });
    expect(await getQuadrantColors(page)).toEqual(expected);
  });
}

test('renders a standard font from the bundled data, not a system font', async ({ page }) => {
  const file = createGlyphPdf(DINGBATS_BLACK_SQUARE, '/Subtype /Type1 /BaseFont /ZapfDingbats');
  const viewer = await openViewer(page, [file]);
  await viewer.waitForStatus({ pageState: 'rendered' });
  expect(await getQuadrantColors(page)).toEqual(BLACK_CORNER);
  expect(await page.evaluate(() => document.fonts.size)).toBe(1);
});

test('reports an undecodable scan as damaged, not as a blank page', async ({ page }) => {
  const viewer = await openViewer(page, [createScan(Buffer.from('invalid'), '/Filter /JPXDecode')]);
  await expect.poll(viewer.getStatus).toMatchObject({ pageState: 'damaged' });
});

test('renders a PDF in a WebView that cannot start a worker', async ({ page }) => {
  await page.evaluate(() => delete window.Worker);
  const viewer = await openViewer(page, [createPdfFile([QUADRANTS_PAGE])]);
  await viewer.waitForStatus({ pageState: 'rendered' });
  expect(await getQuadrantColors(page)).toEqual(UPRIGHT_QUADRANTS);
});

test('receives messages that are dispatched on the document, as on Android', async ({ page }) => {
  const viewer = await openViewer(page, [PHOTO], 'document');
  await viewer.waitForStatus({ pageState: 'rendered' });
  expect(await getQuadrantColors(page)).toEqual(UPRIGHT_QUADRANTS);
});
