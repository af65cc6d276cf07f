import { migrateDatabase } from '../../src/db/migrate';
import { createTestDatabase } from './test-database';

/** Migrates one database per run, for `createMigratedDatabase` to copy. Returns the teardown. */
export default async function createTemplateDatabase(project) {
  const database = await createTestDatabase();
  try {
    await migrateDatabase(database.url);
  } catch (error) {
    await database.drop();
    throw error;
  }
  project.provide('templateDatabaseUrl', database.url);
  return database.drop;
}
