import { expect, test } from '@playwright/test';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { QUADRANTS_PAGE } from './support/pdfBuilder';
import { createPdfFile } from './support/viewerFiles';
import { openViewer } from './support/viewerHost';

let requestCount = 0;
let serverUrl: string;
const server = createServer((_, response) => {
  requestCount++;
  response.end();
});

test.beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  serverUrl = `http://127.0.0.1:${server.address().port}/`;
});

test.afterAll(() => server.close());

test.beforeEach(async ({ page }) => {
  requestCount = 0;
  const link = `<< /Subtype /Link /Rect [0 0 200 300] /A << /S /URI /URI (${serverUrl}) >> >>`;
  const script = `globalThis.hasScriptRun = true; app.launchURL("${serverUrl}")`;
  const file = createPdfFile([{ ...QUADRANTS_PAGE, entries: `/Annots [${link}]` }], {
    catalogEntries: `/OpenAction << /S /JavaScript /JS (${script}) >>`,
  });
  const viewer = await openViewer(page, [file]);
  await viewer.waitForStatus({ pageState: 'rendered' });
});

/** Runs in the page or its worker, and resolves to the directive that blocks a fetch of `url`. */
function getBlockingDirective(url: string) {
  return new Promise((resolve) => {
    self.addEventListener('securitypolicyviolation', (event) => resolve(event.effectiveDirective));
    fetch(url, { mode: 'no-cors' }).then(
      () => resolve('none'),
      () => undefined,
    );
  });
}

test("a PDF's script does not run", async ({ page }) => {
  const scopes = [page, ...page.workers()];
  const results = await Promise.all(
    scopes.map((scope) => scope.evaluate(() => 'hasScriptRun' in self)),
  );
  expect(results).toEqual([false, false]);
});

test("a PDF's link does nothing", async ({ page }) => {
  await page.mouse.click(200, 200);
  await expect(page.locator('a')).toHaveCount(0);
  expect(
    page
      .context()
      .pages()
      .map((openPage) => openPage.url()),
  ).toEqual(['about:blank']);
  expect(requestCount).toBe(0);
});

test('the policy blocks a request from the page or its worker', async ({ page }) => {
  expect(await page.evaluate(getBlockingDirective, serverUrl)).toBe('connect-src');
  expect(await page.workers()[0].evaluate(getBlockingDirective, serverUrl)).toBe('connect-src');
  expect(requestCount).toBe(0);
});

test('the policy blocks an injected script', async ({ page }) => {
  const hasScriptRun = await page.evaluate(() => {
    const script = document.createElement('script');
    script.textContent = 'globalThis.hasScriptRun = true';
    document.body.append(script);
    return 'hasScriptRun' in self;
  });
  expect(hasScriptRun).toBe(false);
});

test('the policy blocks the evaluation of a string', async ({ page }) => {
  const blockedUri = await page.evaluate(
    () =>
      new Promise((resolve) => {
        self.addEventListener('securitypolicyviolation', (event) => resolve(event.blockedURI));
        setTimeout('globalThis.hasScriptRun = true');
      }),
  );
  expect(blockedUri).toBe('eval');
});
