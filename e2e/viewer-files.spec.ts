import { expect, test } from '@playwright/test';

import { QUADRANTS_PAGE } from './support/pdfBuilder';
import { createFile, createPdfFile, PHOTO, readDocumentFixture } from './support/viewerFiles';
import { openViewer } from './support/viewerHost';
import { getQuadrantColors, UPRIGHT_QUADRANTS } from './support/viewerPixels';

/** Two visible pages, and one on each side. */
const MAX_CANVAS_COUNT = 4;

const createLongPdf = (pageCount: number) => createPdfFile(Array(pageCount).fill(QUADRANTS_PAGE));

test.describe('a long document', () => {
  test('keeps only the nearby pages of a 300-page PDF rendered', async ({ page }) => {
    const viewer = await openViewer(page, [createLongPdf(300)]);
    await viewer.waitForStatus({ pageCount: 300 });
    await viewer.goToPage(299);
    await viewer.goToPage(150);
    expect(await getQuadrantColors(page, 150)).toEqual(UPRIGHT_QUADRANTS);
    expect(await page.locator('canvas').count()).toBeLessThanOrEqual(MAX_CANVAS_COUNT);
  });

  test('reads only nearby photos, and reads a released one again', async ({ page }) => {
    const viewer = await openViewer(page, Array(60).fill(PHOTO));
    await viewer.waitForStatus({ pageCount: 60, pageState: 'rendered' });
    await viewer.goToPage(30);
    await viewer.goToPage(0);
    expect(viewer.requestedFileIndexes).toEqual([0, 1, 2, 30, 31, 29, 32, 0, 1, 2]);
  });

  test('counts the pages of a distant PDF', async ({ page }) => {
    const viewer = await openViewer(page, [createLongPdf(10), PHOTO, createLongPdf(5)]);
    await expect.poll(viewer.getStatus).toMatchObject({ pageIndex: 0, pageCount: 16 });
  });

  test('abandons the transfer of a distant file for a visible page', async ({ page }) => {
    const endlessFile = {
      ...PHOTO,
      *readChunks() {
        while (true) yield new Uint8Array(1);
      },
    };
    const viewer = await openViewer(page, [endlessFile, ...Array(9).fill(PHOTO)]);
    await expect.poll(() => viewer.requestedFileIndexes).toEqual([0]);
    await viewer.goToPage(6);
    expect(await getQuadrantColors(page, 6)).toEqual(UPRIGHT_QUADRANTS);
  });

  test('stays on the current page when the view changes width', async ({ page }) => {
    const viewer = await openViewer(page, Array(60).fill(PHOTO));
    await viewer.waitForStatus({ pageCount: 60 });
    await viewer.goToPage(30);
    await page.setViewportSize({ width: 844, height: 390 });
    await viewer.waitForStatus({ pageState: 'rendered' });
    expect(viewer.getStatus()).toMatchObject({ pageIndex: 30 });
  });
});

test.describe('a protected PDF', () => {
  const protectedPdf = createFile(
    'application/pdf',
    readDocumentFixture('quadrants-protected.pdf'),
  );

  async function openWithPassword(page, password: string) {
    const viewer = await openViewer(page, [protectedPdf, ...Array(8).fill(PHOTO)]);
    await viewer.waitForStatus({ pageState: 'passwordRequired' });
    await viewer.sendMessage({ type: 'submitPassword', fileIndex: 0, password });
    return viewer;
  }

  test('opens with the correct password after an incorrect one', async ({ page }) => {
    const viewer = await openWithPassword(page, 'incorrect');
    await viewer.waitForStatus({ pageState: 'passwordIncorrect' });
    await viewer.sendMessage({ type: 'submitPassword', fileIndex: 0, password: 'sésame' });
    await viewer.waitForStatus({ pageState: 'rendered', pageCount: 10 });
    expect(await getQuadrantColors(page)).toEqual(UPRIGHT_QUADRANTS);
  });

  test('needs no second prompt after it has been released', async ({ page }) => {
    const viewer = await openWithPassword(page, 'sésame');
    await viewer.waitForStatus({ pageCount: 10 });
    await viewer.goToPage(9);
    await viewer.goToPage(1);
    expect(await getQuadrantColors(page, 1)).toEqual(UPRIGHT_QUADRANTS);
  });
});

test.describe('a file that cannot be shown', () => {
  const failAuthentication = (file) => ({
    ...file,
    *readChunks() {
      yield* file.readChunks();
      throw new Error('Authentication tag mismatch');
    },
  });
  const invalidBytes = Buffer.from('invalid');
  const cases = [
    ['an unauthenticated image', failAuthentication(PHOTO), 'damaged'],
    ['an unauthenticated PDF', failAuthentication(createLongPdf(1)), 'damaged'],
    ['an invalid image', createFile('image/png', invalidBytes), 'damaged'],
    ['an invalid PDF', createFile('application/pdf', invalidBytes), 'damaged'],
    ['an SVG image', createFile('image/svg+xml', Buffer.from('<svg/>')), 'unsupported'],
  ];

  for (const [name, file, pageState] of cases) {
    test(`${name} is ${pageState}, and the next file is rendered`, async ({ page }) => {
      const viewer = await openViewer(page, [file, PHOTO]);
      await viewer.waitForStatus({ fileIndex: 0, pageState });
      await expect(page.locator('.page').first().locator('canvas')).toHaveCount(0);
      await viewer.goToPage(1);
      expect(await getQuadrantColors(page, 1)).toEqual(UPRIGHT_QUADRANTS);
    });
  }
});
