import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { PHONE_INSETS, setSafeArea } from './safe-area';
import { expect } from './test';

const OUTPUT_DIRECTORY = 'screenshots';
const TRANSITION_DURATION_MS = 300;
const OTHER_VIEWPORTS = {
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
};

async function saveScreenshot(page: Page, fileName) {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}.png` });
}

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // A phone scrolls by touch and by screen reader gestures, not by keyboard focus.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/**
 * Saves what the page shows in dark and light, and checks it with axe-core. `isContent` adds a
 * small phone and a tablet.
 */
export async function captureState(
  page: Page,
  name,
  { isContent = false, isDragging = false } = {},
) {
  // A phone has no hover state.
  if (!isDragging) await page.mouse.move(0, 0);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}-${colorScheme}`);
  }
  expect.soft(await findSeriousViolations(page), name).toEqual([]);
  if (!isContent) return;

  const phoneViewport = page.viewportSize();
  for (const [sizeName, { insets, ...viewport }] of Object.entries(OTHER_VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await setSafeArea(page, insets);
    await saveScreenshot(page, `${name}-${sizeName}`);
  }
  await page.setViewportSize(phoneViewport);
  await setSafeArea(page, PHONE_INSETS);
}
