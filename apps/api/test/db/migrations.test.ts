import { expect, onTestFinished, test } from 'vitest';
import journal from '../../migrations/meta/_journal.json';
import { runWithClient } from '../../src/db/connect-client';
import { migrateDatabase } from '../../src/db/migrate';
import { runConcurrently } from '../support/responses';
import { createTestDatabase } from '../support/test-database';

test('processes that start together apply each migration once', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);

  await runConcurrently(3, () => migrateDatabase(database.url));

  const applied = await runWithClient(database.url, (client) =>
    client.query('select from drizzle.__drizzle_migrations'),
  );
  expect(applied.rowCount).toBe(journal.entries.length);
});
