import { StartupError } from '../startup-error';
import { runWithClient } from './connect-client';
import { getOnlyRow } from './statements';

type DatabaseState = Record<'hasDemoData' | 'canCreateTables' | 'isUtf8', boolean>;

const STATE_QUERY = `
  select
    exists (
      select from pg_tables where schemaname = 'development' and tablename = 'demo_records'
    ) as "hasDemoData",
    has_database_privilege(current_database(), 'create')
      and has_schema_privilege('public', 'create') as "canCreateTables",
    current_setting('server_encoding') = 'UTF8' as "isUtf8"`;

export async function assertProductionDatabase(databaseUrl: string): Promise<void> {
  const { rows } = await runWithClient(databaseUrl, (client) =>
    client.query<DatabaseState>(STATE_QUERY),
  );
  const { hasDemoData, canCreateTables, isUtf8 } = getOnlyRow(rows);
  if (hasDemoData) {
    throw new StartupError(
      'Set DATABASE_URL to another database: this one has demo accounts with a public password.',
    );
  }
  if (!canCreateTables) {
    throw new StartupError('Set DATABASE_URL to a role that owns the database.');
  }
  if (!isUtf8) throw new StartupError('Set DATABASE_URL to a database with UTF8 encoding.');
}
