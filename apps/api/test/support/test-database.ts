import { randomBytes } from 'node:crypto';
import {
  createEmptyDatabase,
  dropDatabase,
  getDevelopmentDatabaseUrl,
  replaceDatabaseName,
} from '../../../../dev/database';

/** Names a database that does not exist yet, on the server of DATABASE_URL. */
export function createTestDatabaseUrl() {
  const name = `patient_portal_test_${randomBytes(6).toString('hex')}`;
  return replaceDatabaseName(getDevelopmentDatabaseUrl(), name);
}

export async function createTestDatabase() {
  const url = createTestDatabaseUrl();
  await createEmptyDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}
