import { expect, type Page } from '@playwright/test';

/** Selects a chart range, a tab of the account or a segment of its activity. */
export async function selectSection(page: Page, name) {
  await page.getByRole('tab', { name }).click();
}

/** Presses in the middle of the chart and holds. The result moves to a fraction of its width. */
export async function startScrubbing(page: Page) {
  const { x, y, width, height } = await page.getByRole('slider').boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  return (widthRatio) => page.mouse.move(x + width * widthRatio, y + height / 2, { steps: 5 });
}

export async function selectFilter(page: Page, filterName, optionName) {
  await page.getByRole('button', { name: `${filterName}:` }).click();
  await page.getByRole('radio', { name: optionName }).click();
}

/** Scrolls to the end of the list, where the account's tabs are pinned, and selects one. */
export async function selectPinnedTab(page: Page, name) {
  await scrollList(page, 20_000);
  await expect(page.getByRole('tablist', { name: 'Chart range' })).not.toBeInViewport();
  await expect(page.getByRole('tab', { name })).toBeInViewport();
  await selectSection(page, name);
}

export async function scrollList(page: Page, distance) {
  await page.mouse.move(8, 500);
  await page.mouse.wheel(0, distance);
}
