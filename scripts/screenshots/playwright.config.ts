import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: 'scenes',
  testMatch: '*.ts',
  use: { ...baseConfig.use, deviceScaleFactor: 2, actionTimeout: 15_000 },
  projects: [
    { name: 'light', use: { colorScheme: 'light', locale: 'en-US' } },
    { name: 'dark', use: { colorScheme: 'dark', locale: 'en-US' } },
    { name: 'tr', use: { colorScheme: 'dark', locale: 'tr-TR' } },
    { name: 'es', use: { colorScheme: 'light', locale: 'es-US' } },
  ],
});
