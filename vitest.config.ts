import { defineConfig } from 'vitest/config';

/** These replace globals. */
const CLIENT_TESTS = '{packages/api-client,apps/console}/test/**/*.test.ts';
/** This sets a variable that a library reads once, at import. */
const PUSH_SENDER_TEST = 'apps/api/test/notifications/expo-push-sender.test.ts';
const DATABASE_SETUP = 'apps/api/test/support/global-setup.ts';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each worker holds up to 30 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    projects: [
      {
        extends: true,
        test: {
          name: 'api',
          include: ['{apps/api/test,test/faults,test/system}/**/*.test.ts'],
          exclude: [PUSH_SENDER_TEST],
          globalSetup: DATABASE_SETUP,
          // Importing the API again for every file would take longer than the tests.
          isolate: false,
          restoreMocks: true,
          unstubEnvs: true,
        },
      },
      {
        extends: true,
        test: { name: 'api-push-sender', include: [PUSH_SENDER_TEST], globalSetup: DATABASE_SETUP },
      },
      { extends: true, test: { name: 'clients', include: [CLIENT_TESTS] } },
      {
        extends: true,
        test: {
          name: 'packages',
          include: ['packages/*/test/**/*.test.ts'],
          exclude: [CLIENT_TESTS],
          isolate: false,
          unstubEnvs: true,
        },
      },
    ],
  },
});
