const YIELD_INTERVAL_MS = 16;

let lastYieldTime = 0;

/**
 * Lets the screen paint when YIELD_INTERVAL_MS has passed since the previous yield.
 * It uses setTimeout because React Native's setImmediate is a microtask.
 */
export async function yieldIfDue(): Promise<void> {
  if (performance.now() - lastYieldTime < YIELD_INTERVAL_MS) return;
  await new Promise((resolve) => setTimeout(resolve, 0));
  lastYieldTime = performance.now();
}

/** Like `Array.map`, for lists long enough to block the screen. */
export async function mapWithYield<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(mapItem(item));
    await yieldIfDue();
  }
  return results;
}

/** Starts maintenance that the app repeats anyway, so a failure needs no report. */
export function runInBackground(task: () => unknown): void {
  void Promise.allSettled([Promise.resolve().then(task)]);
}

export class CancelledError extends Error {
  constructor() {
    super('The operation was aborted by its signal');
  }
}

/** React Native's AbortSignal has no throwIfAborted method. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancelledError();
}
