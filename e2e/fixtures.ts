import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

/** Provides `app`, and fails a test that logs a console error or throws in the page. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, provideFixture) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    // A development server would otherwise reload the page when a source file changes.
    await page.routeWebSocket(/./, () => undefined);
    await provideFixture(new AppDriver(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
