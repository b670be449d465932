import { defineConfig } from '@playwright/test';
import shared from '../../playwright.config.mjs';

export default defineConfig({
  ...shared,
  globalSetup: './global-setup.ts',
  projects: [{ name: 'release' }],
});
