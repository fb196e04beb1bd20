import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { darkPalette, lightPalette } from '../../src/theme/palettes';
import { PHONE_INSETS, setSafeArea } from './safe-area';
import { expect } from './test';

const OUTPUT_DIRECTORY = 'screenshots';
const TRANSITION_DURATION_MS = 300;
const PALETTES = { dark: darkPalette, light: lightPalette };
const OTHER_VIEWPORTS = {
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
};

/** Returns once the app has rendered the theme, which is when it sets the body's background. */
async function setColorScheme(page: Page, colorScheme) {
  const [red, green, blue] = Buffer.from(PALETTES[colorScheme].background.slice(1), 'hex');
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('body')).toHaveCSS(
    'background-color',
    `rgb(${red}, ${green}, ${blue})`,
  );
}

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
 * Saves what the page shows in dark and light, and checks both with axe-core. `isContent` adds a
 * small phone and a tablet.
 */
export async function captureState(
  page: Page,
  name,
  { isContent = false, isDragging = false } = {},
) {
  // A phone has no hover state.
  if (!isDragging) await page.mouse.move(0, 0);
  for (const colorScheme of ['dark', 'light']) {
    const fileName = `${name}-${colorScheme}`;
    await setColorScheme(page, colorScheme);
    await saveScreenshot(page, fileName);
    expect.soft(await findSeriousViolations(page), fileName).toEqual([]);
  }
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

/** Captures the state once the page shows `text`. */
export async function captureWithText(page: Page, text, name, options = {}) {
  await page.getByText(text).last().waitFor();
  await captureState(page, name, options);
}
