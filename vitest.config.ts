import { defineConfig } from 'vitest/config';

/** These replace globals, or set a variable that a library reads once, at import. */
const ISOLATED_TESTS = [
  '{packages/api-client,apps/console}/test/**/*.test.ts',
  'apps/api/test/notifications/expo-push-sender.test.ts',
];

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
          name: 'shared',
          include: ['{packages/*,apps/api}/test/**/*.test.ts', 'test/{faults,system}/**/*.test.ts'],
          exclude: ISOLATED_TESTS,
          // Importing the API again for every file would take longer than the tests.
          isolate: false,
          unstubEnvs: true,
        },
      },
      { extends: true, test: { name: 'isolated', include: ISOLATED_TESTS } },
    ],
  },
});
