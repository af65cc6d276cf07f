import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database';

/** Waits for the practice's running import, and blocks its others until the transaction ends. */
export async function lockImports(transaction: Database, practiceId: string): Promise<void> {
  const lockKey = `import ${practiceId}`;
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${lockKey}, 0))`);
}
