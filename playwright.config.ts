import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/addresses';
import { findChromium } from './e2e/support/chromium';

const serverOptions = {
  reuseExistingServer: !process.env.CI,
  timeout: 300_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
} as const;

export default defineConfig({
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screens', testDir: 'e2e/screens' },
  ],
  // Tests share the seeded advisors and their SMS inboxes.
  workers: 1,
  // The first test also waits for Metro's first bundle.
  timeout: 240_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 30_000,
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  webServer: [
    {
      ...serverOptions,
      command: `poetry -P server run python -m dev.server --temporary-database --port ${API_PORT}`,
      env: { PYTHONPATH: 'server' },
      url: `${API_URL}/health`,
    },
    {
      ...serverOptions,
      command: `npx expo start --localhost --no-dev --port ${PREVIEW_PORT}`,
      cwd: 'dev/preview',
      url: PREVIEW_URL,
    },
  ],
});
