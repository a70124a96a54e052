import type { Page } from '@playwright/test';

const COLORS = {
  red: [255, 0, 0],
  green: [0, 255, 0],
  blue: [0, 0, 255],
  black: [0, 0, 0],
  white: [255, 255, 255],
};
const CHANNEL_TOLERANCE = 8;

export const UPRIGHT_QUADRANTS = ['red', 'green', 'blue', 'black'];

function getColorName(pixel: number[]) {
  const match = Object.entries(COLORS).find(([, channels]) =>
    channels.every((channel, index) => Math.abs(channel - pixel[index]) <= CHANNEL_TOLERANCE),
  );
  return match?.[0] ?? `rgba(${pixel})`;
}

/** Returns the colour on the screen at each `[x, y]`. */
export async function getScreenColors(page: Page, points: number[][]) {
  const screenshot = await page.screenshot({ scale: 'css', caret: 'initial' });
  const pixels = await page.evaluate(
    async ({ base64, points }) => {
      const image = new Image();
      image.src = `data:image/png;base64,${base64}`;
      await image.decode();
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      return points.map(([x, y]) => [...context.getImageData(x, y, 1, 1).data]);
    },
    { base64: screenshot.toString('base64'), points },
  );
  return pixels.map(getColorName);
}

export function getPageBox(page: Page, pageIndex = 0) {
  return page.locator('.page').nth(pageIndex).boundingBox();
}

/** Returns the colours at the centres of a page's quadrants, in reading order. */
export async function getQuadrantColors(page: Page, pageIndex = 0) {
  const { x, y, width, height } = await getPageBox(page, pageIndex);
  const points = [0.25, 0.75].flatMap((row) =>
    [0.25, 0.75].map((column) => [x + column * width, y + row * height]),
  );
  return getScreenColors(page, points);
}

/** Returns the total area of the canvases, in pixels. */
export function getCanvasArea(page: Page) {
  return page
    .locator('.page canvas')
    .evaluateAll((canvases) =>
      canvases.reduce((sum, { width, height }) => sum + width * height, 0),
    );
}
