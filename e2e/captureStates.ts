import type { AppDriver } from './AppDriver';
import { expect, test } from './fixtures';
import { findHorizontalOverflow, findInaccessibleControls, measureHiddenHeight } from './layoutChecks';

const MAXIMUM_HEIGHT = 2400;
const LAYOUT_DELAY_MILLISECONDS = 300;
// Chromium can omit idle periods on a page that draws no frames.
const IDLE_TIMEOUT_MILLISECONDS = 5000;

type ScreenState = {
  /** The query parameters of the dev entry point. */
  launch?: Record<string, string | boolean>;
  /** A route name and its parameters. */
  route?: [string, object?];
  /** Runs after `route` has opened, in English and again in German. */
  prepareState?: (app: AppDriver) => Promise<unknown>;
};

/** The idle callback runs after any deferred render, which on a busy machine outlasts the delay. */
async function waitForLayout({ page }: AppDriver) {
  await page.waitForTimeout(LAYOUT_DELAY_MILLISECONDS);
  await page.evaluate(
    (timeout) => new Promise((resolve) => requestIdleCallback(() => resolve(), { timeout })),
    IDLE_TIMEOUT_MILLISECONDS,
  );
}

async function openState(app: AppDriver, { launch, route, prepareState }: ScreenState, language, viewport) {
  const { page } = app;
  await page.setViewportSize(viewport);
  await app.launchApp({ ...launch, language });
  if (route) {
    await app.openRoute(...route);
  }
  await prepareState?.(app);
  await waitForLayout(app);
  const height = Math.min(MAXIMUM_HEIGHT, viewport.height + (await page.evaluate(measureHiddenHeight)));
  await page.setViewportSize({ width: viewport.width, height });
}

async function saveScreenshot(app: AppDriver, fileName) {
  const { page } = app;
  await waitForLayout(app);
  await page.screenshot({ path: `screenshots/${fileName}.png` });
  expect.soft(await page.evaluate(findHorizontalOverflow)).toEqual([]);
}

/** Declares tests that capture the whole height of each state in light, in dark, and in German at 320 points. */
export function captureStates(states: Record<string, ScreenState>) {
  for (const [name, state] of Object.entries(states)) {
    test(`${name} in light and dark`, async ({ app }) => {
      await openState(app, state, 'en', { width: 390, height: 844 });
      await saveScreenshot(app, `${name}.light`);
      expect.soft(await app.page.evaluate(findInaccessibleControls)).toEqual([]);
      await app.page.emulateMedia({ colorScheme: 'dark' });
      await saveScreenshot(app, `${name}.dark`);
    });

    test(`${name} in German`, async ({ app }) => {
      await openState(app, state, 'de', { width: 320, height: 690 });
      await saveScreenshot(app, `${name}.german`);
    });
  }
}
