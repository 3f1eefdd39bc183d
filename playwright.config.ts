import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = process.env.PREVIEW_PORT ?? '8099';

export default defineConfig({
  testDir: 'tests/browser',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 900, height: 800 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    url: `http://localhost:${PORT}/index.bundle?platform=web`,
    env: { BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' },
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
    timeout: 300_000,
  },
});
