import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/support/chromium';

export default defineConfig({
  globalSetup: './test/support/build-directories.ts',
  // A run builds only the apps that its specs need.
  projects: [
    { name: 'patient app build', testDir: 'test/support', testMatch: 'patient-app.setup.ts' },
    { name: 'console build', testDir: 'test/support', testMatch: 'console.setup.ts' },
    {
      name: 'patient',
      testDir: 'test/journeys',
      testMatch: 'journeys/*.spec.ts',
      dependencies: ['patient app build'],
    },
    { name: 'console', testDir: 'test/journeys/console', dependencies: ['console build'] },
    {
      name: 'cross-app',
      testDir: 'test/journeys/cross-app',
      dependencies: ['patient app build', 'console build'],
    },
  ],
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
