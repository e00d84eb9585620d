import { test as baseTest, expect } from '@playwright/test';

const NOTCHED_PHONE_MIN_HEIGHT = 812;

/** Playwright's `test`, whose page has a phone's safe-area insets and fails on any error. */
export const test = baseTest.extend({
  page: async ({ page, viewport }, runTest) => {
    const hasNotch = viewport !== null && viewport.height >= NOTCHED_PHONE_MIN_HEIGHT;
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: hasNotch ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 },
    });

    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });

    await runTest(page);

    expect(errors, 'uncaught exceptions and console errors').toEqual([]);
  },
});

export { expect };
