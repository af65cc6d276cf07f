import { userInfo } from 'node:os';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

const DEFAULT_POOL_SIZE = 10;

/** The connection pool or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export function createClientConfig(databaseUrl: string): pg.ClientConfig {
  // pg reads its default user from $USER, which containers and services often leave unset.
  pg.defaults.user ??= userInfo().username;
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // The system default of 2 hours would leave a dead LISTEN connection unnoticed for that long.
    keepAliveInitialDelayMillis: 10_000,
    // The default random_page_cost assumes spinning disks, and prefers scans to index lookups.
    options: '-c TimeZone=UTC -c DateStyle=ISO -c jit=off -c random_page_cost=1.1',
  };
}

export function createPool(
  databaseUrl: string,
  onError: (error: Error) => void,
  poolSize = DEFAULT_POOL_SIZE,
): pg.Pool {
  const pool = new pg.Pool({ ...createClientConfig(databaseUrl), max: poolSize });
  // An unhandled `error` event ends the process. The pool forwards only those of idle clients.
  pool.on('connect', (client) => client.on('error', onError));
  pool.on('error', () => undefined);
  return pool;
}

const connectionsByTransaction = new WeakMap<Database, Database>();

/** For a transaction, returns its pooled connection, which outlives it. Otherwise returns `db`. */
export function getStatementOwner(db: Database): Database {
  return connectionsByTransaction.get(db) ?? db;
}

/** Drizzle's own version never releases a connection on which BEGIN fails, as in an outage. */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  const databasesByClient = new WeakMap<pg.PoolClient, Database>();
  return async (callback, config) => {
    const client = await pool.connect();
    try {
      const db = databasesByClient.get(client) ?? createDatabase(client);
      databasesByClient.set(client, db);
      return await db.transaction((transaction) => {
        connectionsByTransaction.set(transaction, db);
        return callback(transaction);
      }, config);
    } finally {
      client.release();
    }
  };
}

export function createDatabase(client: pg.Pool | pg.Client | pg.PoolClient): Database {
  const db = drizzle({ client, casing: 'snake_case' });
  if (client instanceof pg.Pool) db.transaction = createTransactionRunner(client);
  return db;
}
