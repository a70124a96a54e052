import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { test, type App } from './app';

const STANDARD_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

const TESTED_DISPLAYS = [
  { viewport: STANDARD_PHONE, colorScheme: 'light', textScale: 1 },
  { viewport: SMALL_PHONE, colorScheme: 'dark', textScale: 2 },
] as const;

const SCREENSHOT_DISPLAYS = [
  ...TESTED_DISPLAYS,
  { viewport: STANDARD_PHONE, colorScheme: 'dark', textScale: 1 },
  { viewport: STANDARD_PHONE, colorScheme: 'light', textScale: 2 },
  { viewport: SMALL_PHONE, colorScheme: 'light', textScale: 1 },
  { viewport: SMALL_PHONE, colorScheme: 'dark', textScale: 1 },
] as const;

/** `npm run screenshots` sets this. */
const SCREENSHOT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY;

/** Runs in the page. Lists controls smaller than a thumb, and text that sticks out sideways. */
function findLayoutProblems() {
  const isVisible = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const isInHorizontalScroller = (element) =>
    element &&
    (getComputedStyle(element).overflowX === 'auto'
      ? element !== document.body
      : isInHorizontalScroller(element.parentElement));
  const findElements = (selector) =>
    [...document.querySelectorAll(`#root :is(${selector})`)].filter(isVisible);

  const smallControls = findElements(
    '[role=button], [role=radio], [role=tab], [role=switch], [role=checkbox]',
  ).filter((control) => {
    const { width, height } = control.getBoundingClientRect();
    return Math.min(width, height) < 43.5;
  });
  const overflowingTexts = findElements('[dir=auto], [role=button]').filter((text) => {
    const { left, right } = text.getBoundingClientRect();
    const parent = text.parentElement.getBoundingClientRect();
    return (
      !isInHorizontalScroller(text) &&
      (left < Math.max(parent.left, 0) - 1 || right > Math.min(parent.right, innerWidth) + 1)
    );
  });
  return [
    ...smallControls.map((control) => `Small control: ${control.ariaLabel}`),
    ...overflowingTexts.map((text) => `Overflowing text: ${text.textContent}`),
  ];
}

/** Runs in the page. Resolves once nothing has changed for a moment, so a sheet has finished moving. */
function waitUntilStable() {
  return new Promise((resolve) => {
    let timeout = setTimeout(resolve, 150);
    new MutationObserver(() => {
      clearTimeout(timeout);
      timeout = setTimeout(resolve, 150);
    }).observe(document.body, { attributes: true, childList: true, subtree: true });
  });
}

async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .include('#root')
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 120)} ${failureSummary}`),
  );
}

type CheckScreen = (name: string, expectedText: string | RegExp) => Promise<void>;

/** Declares a test for each display. `checkScreen` waits for a text, then checks what is showing. */
export function testScreens(
  title: string,
  visitScreens: (app: App, checkScreen: CheckScreen) => Promise<void>,
) {
  for (const { viewport, colorScheme, textScale } of SCREENSHOT_DIRECTORY
    ? SCREENSHOT_DISPLAYS
    : TESTED_DISPLAYS) {
    const displayName = `${viewport.width}-${colorScheme}-${textScale * 100}`;
    test.describe(displayName, () => {
      test.use({ viewport, colorScheme, textScale, reducedMotion: 'reduce' });
      test(`${title} are accessible and fit`, ({ app }) =>
        visitScreens(app, async (name, expectedText) => {
          await app.expectText(expectedText);
          await app.page.evaluate(waitUntilStable);
          if (SCREENSHOT_DIRECTORY)
            await app.screen.screenshot({
              style: '#controls { display: none !important }',
              path: `${SCREENSHOT_DIRECTORY}/${displayName}/${name}.png`,
            });
          const problems = [
            ...(await findAxeViolations(app.page)),
            ...(await app.page.evaluate(findLayoutProblems)),
          ];
          expect.soft(problems, name).toEqual([]);
        }));
    });
  }
}
