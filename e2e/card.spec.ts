import { expect, test } from '@playwright/test';

import { formatQrPayload, parseCardText } from '../src/kit/card';
import { renderCardHtml } from '../src/kit/cardHtml';
import { formatLongDate } from '../src/utils/format';
import { buildKitBytes, IDENTITY, KEY, openKitBytes } from '../test/kit/sampleKit';
import {
  decodeQrCode,
  extractPageTexts,
  findInkBounds,
  MM_PER_PIXEL,
  printToPdf,
  scanPdf,
} from './support/printedPage';

/** 40 characters, the longest vault name. */
const HOSTILE_NAME = '<script>山田家の大切な書類と遺言書と保険証券と思い出の写真🏠🔑📜&"🌸🍵';
const MIN_MARGIN_MM = 12.7;

function printCard(page, pdfOptions, vaultName = HOSTILE_NAME) {
  return printToPdf(page, renderCardHtml({ ...IDENTITY, vaultName }, KEY), pdfOptions);
}

for (const format of ['A4', 'Letter']) {
  test.describe(`on ${format}`, () => {
    for (const [name, distortion] of Object.entries({
      sharp: {},
      blurred: { blurPixels: 1.2 },
      tilted: { tiltDegrees: 15 },
      'blurred and tilted': { blurPixels: 1.2, tiltDegrees: 15 },
    })) {
      test(`the QR code decodes from a ${name} 100 dpi scan`, async ({ page }) => {
        const scan = await scanPdf(page, await printCard(page, { format }), distortion);
        expect(decodeQrCode(scan)?.data).toBe(formatQrPayload(IDENTITY.kitId, KEY));
      });
    }

    test('the key copied from the PDF opens the kit', async ({ page }) => {
      const [text] = extractPageTexts(await printCard(page, { format }));
      const [, copiedKey] = text.match(/TYPE THIS KEY(.*)THE KIT FILE/s);

      const kit = await openKitBytes(await buildKitBytes(), parseCardText(copiedKey));

      expect(kit.identity).toEqual(IDENTITY);
    });

    for (const pointsPerPixel of [0.75, 0.8, 1]) {
      const pdfOptions = { format, scale: pointsPerPixel / 0.75 };

      test(`at ${pointsPerPixel} pt per px, the card fits inside the margins of one page`, async ({
        page,
      }) => {
        const pdf = await printCard(page, pdfOptions, `WWWW ${'W'.repeat(30)} WWWW`);
        const scan = await scanPdf(page, pdf);
        const { left, top, right, bottom } = findInkBounds(scan);
        const marginPixels = Math.min(left, top, scan.width - right, scan.height - bottom);

        expect(extractPageTexts(pdf)).toHaveLength(1);
        expect(marginPixels * MM_PER_PIXEL).toBeGreaterThanOrEqual(MIN_MARGIN_MM);
      });
    }

    test('the QR code is at least 60 mm wide', async ({ page }) => {
      const { location } = decodeQrCode(await scanPdf(page, await printCard(page, { format })));
      const widthPixels = location.topRightCorner.x - location.topLeftCorner.x;
      expect(widthPixels * MM_PER_PIXEL).toBeGreaterThanOrEqual(60);
    });
  });
}

test('the QR code has a quiet zone of four modules', async ({ page }) => {
  const scan = await scanPdf(page, await printCard(page, { format: 'A4' }));
  const { location, version } = decodeQrCode(scan);
  const { topLeftCorner: start, bottomRightCorner: end } = location;
  const modulePixels = (end.x - start.x) / (17 + 4 * version);
  const findInkWithin = (pixels) =>
    findInkBounds(scan, {
      left: start.x - pixels,
      top: start.y - pixels,
      right: end.x + pixels,
      bottom: end.y + pixels,
    });

  expect(findInkWithin(4 * modulePixels)).toEqual(findInkWithin(modulePixels / 2));
});

test('the vault name prints as text, whatever it contains', async ({ page }) => {
  const [text] = extractPageTexts(await printCard(page, { format: 'A4' }));

  await expect(page.getByRole('heading', { name: HOSTILE_NAME, exact: true })).toBeVisible();
  expect(text).toContain('<script>');
});

test('the card identifies the kit and says how to open it', async ({ page }) => {
  const [text] = extractPageTexts(await printCard(page, { format: 'A4' }, IDENTITY.vaultName));

  for (const expected of [
    IDENTITY.vaultName,
    'Kit 3F9A-2C71',
    `Built ${formatLongDate('2027-01-08')}`,
    'Install the app, choose Open a Family Kit.',
    'family-kit-2027-01-08-3f9a2c71.afterme',
    'AES-256-GCM ciphertext',
    `Kit ID ${IDENTITY.kitId}`,
  ]) {
    expect(text.replace(/\s+/g, ' ')).toContain(expected);
  }
});
