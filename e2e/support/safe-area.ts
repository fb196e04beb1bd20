import type { Page } from '@playwright/test';

export const PHONE_INSETS = { top: 47, bottom: 34 };

export async function setSafeArea(page: Page, insets) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
