import { test as base, expect } from '@playwright/test';

import { API_URL } from './addresses';
import { PHONE_INSETS, setSafeArea } from './safe-area';

/** Playwright's `test`, with a page that has a phone's safe area and uses the test server. */
export const test = base.extend({
  async page({ page }, runTest) {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await page.addInitScript((apiUrl) => {
      window.previewApiUrl = apiUrl;
    }, API_URL);
    await setSafeArea(page, PHONE_INSETS);

    await runTest(page);

    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
