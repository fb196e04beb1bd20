/** `npm run generate:icons`: renders every icon in assets/ from assets/logo.svg. */
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { lightPalette } from '@/theme/palettes';

import { findChromium } from '../../e2e/support/chromium';

const BRAND_FILL = `linear-gradient(160deg, #3B82F6, ${lightPalette.primary} 55%, #1D4ED8)`;

const ICONS = [
  { name: 'icon', size: 1024, logoPercent: 62, fill: BRAND_FILL, radiusPercent: 0 },
  { name: 'brand-mark', size: 384, logoPercent: 62, fill: BRAND_FILL, radiusPercent: 27 },
  // Android crops an adaptive icon to its central two thirds. It is also the monochrome icon.
  { name: 'adaptive-icon', size: 1024, logoPercent: 42, fill: 'none', radiusPercent: 0 },
  { name: 'notification-icon', size: 96, logoPercent: 92, fill: 'none', radiusPercent: 0 },
];

async function generateIcons(): Promise<void> {
  const logo = readFileSync('assets/logo.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { name, size, logoPercent, fill, radiusPercent } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <style>
        div { position: fixed; inset: 0; display: grid; place-items: center }
        div { background: ${fill}; border-radius: ${radiusPercent}% }
        svg { width: ${logoPercent}% }
      </style>
      <div>${logo}</div>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
