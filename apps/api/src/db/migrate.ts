import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import { runWithClient } from './connect-client';
import { createPool } from './database';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

async function migrateJobQueue(databaseUrl: string): Promise<void> {
  // A lost connection also rejects the running query, so nothing needs to be logged here.
  const pgPool = createPool(databaseUrl, () => undefined);
  try {
    await runMigrations({ pgPool, logger: new Logger(() => () => undefined) });
  } finally {
    await pgPool.end();
  }
}

export function migrateDatabase(databaseUrl: string): Promise<void> {
  return runWithClient(databaseUrl, async (client) => {
    // Serializes processes that start together. Closing the connection releases the lock.
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await migrateJobQueue(databaseUrl);
  });
}
