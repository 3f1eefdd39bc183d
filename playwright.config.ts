import { defineConfig, type Project } from '@playwright/test';
import which from 'which';

const PORT = process.env.PREVIEW_PORT ?? '8099';

const SCENES = { testMatch: 'scenes/*.ts' };

const SCREENSHOT_PROJECTS: Project[] = [
  { name: 'light', ...SCENES, use: { deviceScaleFactor: 2 } },
  { name: 'dark', ...SCENES, use: { deviceScaleFactor: 2, colorScheme: 'dark' } },
  { name: 'tr', ...SCENES, use: { deviceScaleFactor: 2, colorScheme: 'dark', locale: 'tr-TR' } },
  { name: 'es', ...SCENES, use: { deviceScaleFactor: 2, locale: 'es-US' } },
  { name: 'large-text', ...SCENES, use: { deviceScaleFactor: 2, locale: 'es-US' } },
];

const TEST_PROJECTS: Project[] = [
  { name: 'flows', testMatch: '*.spec.ts' },
  { name: 'accessibility', ...SCENES },
];

export default defineConfig({
  testDir: 'tests/browser',
  projects: process.env.SCREENSHOT_DIRECTORY ? SCREENSHOT_PROJECTS : TEST_PROJECTS,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    actionTimeout: 30_000,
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
