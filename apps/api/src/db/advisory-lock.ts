import { sql } from 'drizzle-orm';
import type { Database } from './database';

/** Waits for any other transaction that holds `lockName`, and holds it until this one ends. */
export async function acquireAdvisoryLock(transaction: Database, lockName: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`);
}
