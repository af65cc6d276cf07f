import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/support/chromium';

// Each worker's API opens its own pools, and PostgreSQL allows 100 connections by default.
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  globalSetup: './test/support/build-directories.ts',
  // A run builds only the apps that its specs need.
  projects: [
    { name: 'patient app build', testDir: 'test/support', testMatch: 'patient-app.setup.ts' },
    { name: 'console build', testDir: 'test/support', testMatch: 'console.setup.ts' },
    // The longest tests come first, so that the workers finish together.
    {
      name: 'cross-app',
      testDir: 'test/journeys/cross-app',
      dependencies: ['patient app build', 'console build'],
    },
    {
      name: 'patient',
      testDir: 'test/journeys',
      testMatch: 'journeys/*.spec.ts',
      dependencies: ['patient app build'],
    },
    { name: 'console', testDir: 'test/journeys/console', dependencies: ['console build'] },
  ],
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  reporter: 'list',
  // Timeouts only detect hangs, so they leave room for a slow or busy machine.
  timeout: 180_000,
  // Shorter than the app's 30 s polling interval, which would mask a missing live update.
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Not the practice's zone, so that any use of the device's zone fails a test.
    timezoneId: 'America/Los_Angeles',
    screenshot: 'only-on-failure',
  },
});
