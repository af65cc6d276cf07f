import { randomBytes } from 'node:crypto';
import {
  createEmptyDatabase,
  dropDatabase,
  getDevelopmentDatabaseUrl,
  getQuotedDatabaseName,
  replaceDatabaseName,
  runOnServer,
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

/** Copies the database at `templateUrl`, which must have no open connection. */
export async function copyTestDatabase(templateUrl: string, { synchronousCommit = false } = {}) {
  const url = createTestDatabaseUrl();
  const name = getQuotedDatabaseName(url);
  await runOnServer(url, `create database ${name} template ${getQuotedDatabaseName(templateUrl)}`);
  if (!synchronousCommit)
    await runOnServer(url, `alter database ${name} set synchronous_commit = off`);
  return { url, drop: () => dropDatabase(url) };
}
