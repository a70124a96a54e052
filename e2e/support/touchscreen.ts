import type { Page } from '@playwright/test';

const STEP_COUNT = 5;
const TAP_INTERVAL_SECONDS = 0.05;

/** Sends touches through Chromium's input pipeline, so that they scroll as a finger does. */
export async function createTouchscreen(page: Page) {
  const session = await page.context().newCDPSession(page);

  async function dispatchTouch(type, points: number[][], timestamp?: number) {
    const touchPoints = points.map(([x, y], id) => ({ x, y, id }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  }

  /** `getPoints` returns the position of each finger at a progress from 0 to 1. */
  async function moveFingers(getPoints: (progress: number) => number[][]) {
    await dispatchTouch('touchStart', getPoints(0));
    for (let step = 1; step <= STEP_COUNT; step++) {
      await dispatchTouch('touchMove', getPoints(step / STEP_COUNT));
    }
    await dispatchTouch('touchEnd', []);
  }

  return {
    /** Explicit timestamps keep the taps close together on a loaded machine. */
    async doubleTap(point: number[]) {
      const now = Date.now() / 1000;
      for (const timestamp of [now - TAP_INTERVAL_SECONDS, now]) {
        await dispatchTouch('touchStart', [point], timestamp);
        await dispatchTouch('touchEnd', [], timestamp);
      }
    },
    drag: ([x, y]: number[], [deltaX, deltaY]: number[]) =>
      moveFingers((progress) => [[x + deltaX * progress, y + deltaY * progress]]),
    pinch: ([x, y]: number[], startRadius: number, endRadius: number) =>
      moveFingers((progress) => {
        const radius = startRadius + (endRadius - startRadius) * progress;
        return [
          [x, y - radius],
          [x, y + radius],
        ];
      }),
  };
}
