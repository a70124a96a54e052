import { expect, test } from '@playwright/test';

import { QUADRANTS_PAGE } from './support/pdfBuilder';
import { createTouchscreen } from './support/touchscreen';
import { createPdfFile, PHOTO } from './support/viewerFiles';
import { openViewer } from './support/viewerHost';
import { getCanvasArea, getPageBox, getScreenColors } from './support/viewerPixels';

const VIEWPORT = { width: 400, height: 600 };
const CENTER = [200, 300];
const UNZOOMED_PAGE_WIDTH = 372;

test.use({ viewport: VIEWPORT, hasTouch: true, isMobile: true });

async function openTouchViewer(page, files) {
  const viewer = await openViewer(page, files);
  await viewer.waitForStatus({ pageState: 'rendered' });
  return { viewer, touchscreen: await createTouchscreen(page) };
}

async function expectZoom(page, expectedZoom: number) {
  const getZoom = async () => (await getPageBox(page)).width / UNZOOMED_PAGE_WIDTH;
  await expect.poll(getZoom).toBeCloseTo(expectedZoom, 1);
}

test('a swipe moves to the next page', async ({ page }) => {
  const { viewer, touchscreen } = await openTouchViewer(page, [PHOTO, PHOTO]);
  await touchscreen.drag([200, 550], [0, -500]);
  await expect.poll(viewer.getStatus).toMatchObject({ pageIndex: 1 });
});

test('a double tap zooms in, and another zooms out', async ({ page }) => {
  const { touchscreen } = await openTouchViewer(page, [PHOTO]);
  await touchscreen.doubleTap(CENTER);
  await expectZoom(page, 2.5);
  await touchscreen.doubleTap(CENTER);
  await expectZoom(page, 1);
});

test('a pinch keeps the point between the fingers, late in a long document', async ({ page }) => {
  const { viewer, touchscreen } = await openTouchViewer(page, Array(300).fill(PHOTO));
  await viewer.goToPage(280);
  const before = await getPageBox(page, 280);
  await touchscreen.pinch([120, 300], 70, 190);
  const zoom = 190 / 70;
  await expectZoom(page, zoom);
  const after = await getPageBox(page, 280);
  expect((120 - after.x) / zoom).toBeCloseTo(120 - before.x, 0);
  expect((300 - after.y) / zoom).toBeCloseTo(300 - before.y, 0);
});

test('a pinch stops at the zoom limits', async ({ page }) => {
  const { touchscreen } = await openTouchViewer(page, [PHOTO]);
  await touchscreen.pinch(CENTER, 20, 280);
  await expectZoom(page, 6);
  await touchscreen.pinch(CENTER, 280, 20);
  await expectZoom(page, 1);
});

test('a zoomed page pans to its top left corner', async ({ page }) => {
  const { touchscreen } = await openTouchViewer(page, [PHOTO]);
  await touchscreen.pinch(CENTER, 100, 200);
  await expectZoom(page, 2);
  await touchscreen.drag([10, 10], [380, 580]);
  await expect(async () => {
    const { x, y } = await getPageBox(page);
    expect(Math.min(x, y)).toBeGreaterThan(0);
  }).toPass();
});

test('a zoomed page pans to its bottom right corner', async ({ page }) => {
  const { touchscreen } = await openTouchViewer(page, [PHOTO]);
  await touchscreen.pinch(CENTER, 100, 200);
  await expectZoom(page, 2);
  await touchscreen.drag([390, 590], [-380, -580]);
  await expect(async () => {
    const { x, y, width, height } = await getPageBox(page);
    expect(x + width).toBeLessThan(VIEWPORT.width);
    expect(y + height).toBeLessThan(VIEWPORT.height);
  }).toPass();
});

test('a fully zoomed page is sharp without a full-size canvas', async ({ page }) => {
  const { viewer, touchscreen } = await openTouchViewer(page, [createPdfFile([QUADRANTS_PAGE])]);
  await touchscreen.pinch(CENTER, 40, 240);
  await expectZoom(page, 6);
  await viewer.waitForStatus({ pageState: 'rendered' });
  const pointsBesideEdge = [199, 200].map((x) => [x, 100]);
  expect(await getScreenColors(page, pointsBesideEdge)).toEqual(['red', 'green']);
  expect(await getCanvasArea(page)).toBeLessThan(3 * VIEWPORT.width * VIEWPORT.height);
});
