import type { Page } from '@playwright/test';

const STEP_COUNT = 5;
const STEP_SECONDS = 0.02;
/** A finger that rests this long before it lifts starts no fling. */
const REST_SECONDS = 0.2;

/** Sends touches through Chromium's input pipeline, timestamped independently of machine load. */
export async function createTouchscreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  let timestamp = Date.now() / 1000;

  async function dispatchTouch(type, points: number[][], delaySeconds = STEP_SECONDS) {
    timestamp += delaySeconds;
    const touchPoints = points.map(([x, y], id) => ({ x, y, id }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  }

  /** `getPoints` returns the position of each finger at a progress from 0 to 1. */
  async function moveFingers(getPoints: (progress: number) => number[][]) {
    await dispatchTouch('touchStart', getPoints(0));
    for (let step = 1; step <= STEP_COUNT; step++) {
      await dispatchTouch('touchMove', getPoints(step / STEP_COUNT));
    }
    await dispatchTouch('touchEnd', [], REST_SECONDS);
  }

  async function tap(point: number[]) {
    await dispatchTouch('touchStart', [point], 3 * STEP_SECONDS);
    await dispatchTouch('touchEnd', []);
  }

  return {
    async doubleTap(point: number[]) {
      await tap(point);
      await tap(point);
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
