import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/browser.mjs';
import { PHONE } from './tests/support/touch.mjs';

export default defineConfig({
  testDir: 'tests/browser',
  outputDir: '.build/test-results',
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  use: { ...PHONE, actionTimeout: 15_000, launchOptions: launchOptions() },
});
