import { eq, sql } from 'drizzle-orm';
import { pgSchema, text } from 'drizzle-orm/pg-core';
import type { Database } from '../../apps/api/src/db/database';

// The demo's own key-value table. It is outside the product's schema and migrations.
const demoRecords = pgSchema('development').table('demo_records', {
  key: text().primaryKey(),
  value: text().notNull(),
});

export async function createRecordTable(db: Database): Promise<void> {
  await db.execute(
    sql`create table if not exists ${demoRecords} (key text primary key, value text not null)`,
  );
}

export async function findRecord(db: Database, key: string): Promise<string | undefined> {
  const [record] = await db.select().from(demoRecords).where(eq(demoRecords.key, key));
  return record?.value;
}

export async function saveRecord(db: Database, key: string, value: string): Promise<void> {
  await db
    .insert(demoRecords)
    .values({ key, value })
    .onConflictDoUpdate({ target: demoRecords.key, set: { value } });
}

/** Returns the stored value. A missing one commits together with the writes of `createValue`. */
export function ensureRecord(
  db: Database,
  key: string,
  createValue: (transaction: Database) => Promise<string>,
): Promise<string> {
  return db.transaction(async (transaction) => {
    const storedValue = await findRecord(transaction, key);
    if (storedValue !== undefined) return storedValue;
    const value = await createValue(transaction);
    await saveRecord(transaction, key, value);
    return value;
  });
}
