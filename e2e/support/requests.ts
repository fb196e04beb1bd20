import type { Page } from '@playwright/test';

import { API_URL } from './addresses';

/** Holds the matching API requests. The returned function answers them, and later ones, with 500. */
export async function suspendRequests(page: Page, pathPattern) {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(
    (url) => url.origin === API_URL && pathPattern.test(url.pathname),
    (route) => failure.then(() => route.fulfill({ status: 500 })),
  );
  return failRequests;
}
