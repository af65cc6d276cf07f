import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/*,apps/api,apps/console}/test/**/*.test.ts', 'test/system/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each worker holds up to 30 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
  },
});
