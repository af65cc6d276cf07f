import { onTestFinished } from 'vitest';
import { replaceDatabaseName } from '../../../../dev/database';
import { runWithClient } from '../../src/db/connect-client';

/** Terminates the database's connections and refuses new ones. Returns the function that ends it. */
export async function startDatabaseOutage(databaseUrl) {
  const name = new URL(databaseUrl).pathname.slice(1);
  const runQuery = (text) =>
    runWithClient(replaceDatabaseName(databaseUrl, 'postgres'), (client) => client.query(text));
  const endOutage = () => runQuery(`alter database ${name} allow_connections true`);
  onTestFinished(endOutage);

  await runQuery(`alter database ${name} allow_connections false`);
  await runQuery(`
    select pg_terminate_backend(pid, 10000) from pg_stat_activity
    where datname = '${name}' and backend_type = 'client backend'`);
  return endOutage;
}
