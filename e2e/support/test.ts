import { test as base, expect } from '@playwright/test';

import { API_URL } from './addresses';

const PHONE_INSETS = { top: 47, bottom: 34 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0 };

/** Playwright's `test`, with a page that has a phone's safe area and uses the test server. */
export const test = base.extend({
  async page({ page, viewport }, runTest) {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await page.addInitScript((apiUrl) => {
      window.previewApiUrl = apiUrl;
    }, API_URL);
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: viewport.height > 700 ? PHONE_INSETS : SMALL_PHONE_INSETS,
    });

    await runTest(page);

    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
