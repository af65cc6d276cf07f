import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { expect, onTestFinished, test } from 'vitest';
import journal from '../../migrations/meta/_journal.json';
import { runWithClient } from '../../src/db/connect-client';
import { migrateDatabase } from '../../src/db/migrate';
import { runConcurrently } from '../support/responses';
import { createTestDatabase } from '../support/test-database';

async function applyFirstMigrations(client, migrationCount) {
  const migrationsFolder = await mkdtemp(join(tmpdir(), 'migrations-'));
  onTestFinished(() => rm(migrationsFolder, { recursive: true }));
  await cp(new URL('../../migrations', import.meta.url), migrationsFolder, { recursive: true });
  await writeFile(
    join(migrationsFolder, 'meta/_journal.json'),
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, migrationCount) }),
  );
  await migrate(drizzle({ client }), { migrationsFolder });
}

test('processes that start together apply each migration once', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);

  await runConcurrently(3, () => migrateDatabase(database.url));

  const applied = await runWithClient(database.url, (client) =>
    client.query('select from drizzle.__drizzle_migrations'),
  );
  expect(applied.rowCount).toBe(journal.entries.length);
});

test('an upgrade keeps the visits that were on the waitlist', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  await runWithClient(database.url, async (client) => {
    await applyFirstMigrations(client, 4);
    await client.query(`
      insert into practices (id, name, address, city, phone, time_zone, country, subscribed)
      values ('prac', 'Riverside', '120 River Road', 'Albany', '(212) 555-0100', 'UTC', 'US', true);
      insert into providers (id, practice_id, name, specialty, subscribed)
      values ('pr', 'prac', 'Dr. Amara Osei', 'Pediatrics', true);
      insert into charts (id, practice_id, first_name, last_name, date_of_birth, created_at)
      values ('pt', 'prac', 'Maya', 'Reyes', '2018-01-01', now());
      insert into appointments (id, chart_id, practice_id, provider_id, status, starts_at,
        visit_type, reason, created_at, updated_at)
      select unnest('{other,waiting}'::text[]), 'pt', 'prac', 'pr', 'confirmed', now(),
        'in_person', 'Checkup', now(), now();
      insert into waitlist_entries values ('waiting')`);
  });

  await migrateDatabase(database.url);

  const { rows } = await runWithClient(database.url, (client) =>
    client.query('select id from appointments where waitlisted'),
  );
  expect(rows).toEqual([{ id: 'waiting' }]);
});
