import { readFile } from 'node:fs/promises';

import { test as base, expect, type BrowserContext } from '@playwright/test';

import type { NamedBytes } from '../../dev/stand-ins/simulatedTransfer';

type Name = string | RegExp;

/** Opens the preview as a new install. `problems` collects outside requests and uncaught errors. */
export async function openApp(context: BrowserContext) {
  const problems: string[] = [];
  await context.route(
    (url) => url.protocol.startsWith('http') && url.hostname !== '127.0.0.1',
    (route) => {
      problems.push(`Request beyond this machine: ${route.request().url()}`);
      return route.abort();
    },
  );
  const page = await context.newPage();
  page.on('pageerror', (error) => problems.push(error.message));
  await page.goto('/');

  const screen = page.locator('#root');
  await screen.getByRole('button').first().waitFor();
  const controls = page.locator('#controls');
  // A dialog comes last in the page, so its button wins over one of the same name behind it.
  const getControl = (role, name: Name) => screen.getByRole(role, { name, exact: true }).last();
  const pressButton = (name: Name) => getControl('button', name).click();

  return {
    page,
    screen,
    problems,
    getControl,
    pressButton,
    selectTab: (name: string) => getControl('tab', name).click(),
    selectRadio: (name: Name) => getControl('radio', name).click(),
    fillField: (name: string, text: string) => getControl('textbox', name).fill(text),
    expectText: (text: Name) =>
      expect(screen.getByText(text).filter({ visible: true }).first()).toBeVisible(),

    async pressButtons(...names: Name[]) {
      for (const name of names) await pressButton(name);
    },

    async pickFiles(buttonName: Name, files: NamedBytes[]) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        pressButton(buttonName),
      ]);
      await chooser.setFiles(
        files.map(({ name, bytes }) => ({
          name,
          mimeType: 'application/octet-stream',
          buffer: Buffer.from(bytes),
        })),
      );
    },

    async downloadFile(buttonName: Name) {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        pressButton(buttonName),
      ]);
      return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
    },

    /** Presses a preview button or checkbox without scrolling the app out of view. */
    async pressPreviewControl(label: string) {
      const control = controls.getByText(label, { exact: true });
      await control.dispatchEvent('click');
      await expect(control).toBeEnabled({ timeout: 120_000 });
    },

    selectPreviewOption: (name: string, label: string) =>
      controls.getByRole('combobox', { name }).selectOption({ label }),
  };
}

export type App = Awaited<ReturnType<typeof openApp>>;

export const test = base.extend<{ app: App; textScale: number }>({
  textScale: [1, { option: true }],
  async app({ context, textScale }, provideFixture) {
    await context.addInitScript(
      `if (self === top) sessionStorage.setItem('textScale', ${textScale})`,
    );
    const app = await openApp(context);
    await provideFixture(app);
    expect(app.problems).toEqual([]);
  },
});
