import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/journeys',
  globalSetup: './test/support/build-web-apps.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Not the practice's zone, so that any use of the device's zone fails a test.
    timezoneId: 'America/Los_Angeles',
    screenshot: 'only-on-failure',
  },
});
