import { expect, type Page } from '@playwright/test';

import { readChunkReplies } from '../../src/components/viewer/chunkReader';
import type { ViewerFile } from '../../src/components/viewer/PageViewer';
import {
  parsePageMessage,
  type HostMessage,
  type ViewerStatus,
} from '../../src/components/viewer/protocol';
import { getViewerHtml } from '../../src/components/viewer/viewerHtml';
import { PALETTES } from '../../src/constants/colors';

/** Loads the viewer page into `page` and acts as its host, as PageViewer does in the app. */
export async function openViewer(
  page: Page,
  files: ViewerFile[],
  messageTarget: 'window' | 'document' = 'window',
) {
  const requestedFileIndexes: number[] = [];
  let status: Partial<ViewerStatus> = {};
  let transfer: ReturnType<typeof readChunkReplies>;

  async function sendMessage(message: HostMessage) {
    await page.evaluate(
      ({ target, data }) => globalThis[target].dispatchEvent(new MessageEvent('message', { data })),
      { target: messageTarget, data: JSON.stringify(message) },
    );
  }

  async function getReply(json: string) {
    const message = parsePageMessage(json);
    if (!message) throw new Error(`Invalid page message: ${json}`);
    switch (message.type) {
      case 'ready':
        return { type: 'open', files };
      case 'readFirstChunk':
        requestedFileIndexes.push(message.fileIndex);
        transfer = readChunkReplies(files[message.fileIndex]);
        return (await transfer.next()).value;
      case 'readNextChunk':
        return (await transfer.next()).value;
      case 'status':
        status = message.status;
    }
  }

  /** Waits until the status matches and the page has nothing left to render. */
  async function waitForStatus(expected: Partial<ViewerStatus>) {
    await expect.poll(() => status, { intervals: [20] }).toMatchObject(expected);
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await expect(page.locator('#scroller')).toHaveAttribute('aria-busy', 'false');
  }

  async function goToPage(pageIndex: number) {
    await sendMessage({ type: 'goToPage', pageIndex });
    await waitForStatus({ pageIndex, pageState: 'rendered' });
  }

  await page.exposeFunction('getReply', async (json: string) =>
    JSON.stringify(await getReply(json)),
  );
  await page.evaluate((target) => {
    window.ReactNativeWebView = {
      async postMessage(json) {
        const data = await window.getReply(json);
        if (data) globalThis[target].dispatchEvent(new MessageEvent('message', { data }));
      },
    };
  }, messageTarget);
  await page.setContent(getViewerHtml(files));
  await sendMessage({ type: 'setColors', colors: PALETTES.light });

  return { requestedFileIndexes, sendMessage, goToPage, waitForStatus, getStatus: () => status };
}
