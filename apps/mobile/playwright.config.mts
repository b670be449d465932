import { defineConfig } from '@playwright/test';
import { WEB_URL } from './e2e/support/addresses';
import { launchOptions } from './e2e/support/chromium';

export default defineConfig({
  globalSetup: './e2e/support/global-setup.ts',
  projects: [
    { name: 'app', testDir: 'e2e', testIgnore: ['recordings/**', 'release/**'] },
    { name: 'recordings', testDir: 'e2e/recordings', timeout: 240_000 },
  ],
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: WEB_URL,
    launchOptions,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    colorScheme: 'dark',
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
