import { inject } from 'vitest';
import { copyTestDatabase } from './test-database';

/** Copies the template database of global-setup.ts. */
export function createMigratedDatabase(options) {
  return copyTestDatabase(inject('templateDatabaseUrl'), options);
}
