import { setImmediate } from 'node:timers/promises';
import type { AuditAction } from '@portal/domain';
import { type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { getActorValues } from '../../access/audit';
import { buildBulkInsert, buildVersionedUpdate } from '../../db/bulk';
import { auditEvents } from '../../db/schema/audit';
import { BATCH_SIZE, splitIntoBatches } from './batches';
import { ConcurrentChangeError } from './errors';
import type { ImportContext, WriteStep } from './planner';

/** Each step serializes the next batch while PostgreSQL inserts its own, so they run in order. */
export function buildInsertSteps<Table extends PgTable, Item>(
  table: Table,
  items: Item[],
  toRow: (item: Item) => Table['$inferInsert'],
  conflictClause = sql``,
): WriteStep[] {
  const buildStatement = (batch: Item[]) =>
    sql`${buildBulkInsert(table, batch.map(toRow))} ${conflictClause}`;
  let nextStatement: SQL | undefined;
  return splitIntoBatches(items).map((batch, index, batches) => async (transaction) => {
    const nextBatch = batches[index + 1];
    [, nextStatement] = await Promise.all([
      transaction.execute(nextStatement ?? buildStatement(batch)),
      setImmediate().then(() => nextBatch && buildStatement(nextBatch)),
    ]);
  });
}

/** A step throws a ConcurrentChangeError if a row no longer has the version that was read. */
export function buildUpdateSteps<Table extends PgTable, Item>(
  table: Table,
  primaryKey: keyof Table['$inferInsert'] & string,
  items: Item[],
  toRow: (item: Item) => Partial<Table['$inferInsert']> & { version: number },
): WriteStep[] {
  return splitIntoBatches(items).map((batch) => async (transaction) => {
    const update = buildVersionedUpdate(table, primaryKey, batch.map(toRow));
    const { rowCount } = await transaction.execute(update);
    if (rowCount !== batch.length) throw new ConcurrentChangeError();
  });
}

export function buildAuditSteps<Item>(
  scope: ImportContext['scope'],
  items: Item[],
  toEvent: (item: Item) => { action: AuditAction; subjectId: string; chartId?: string },
): WriteStep[] {
  const { practiceId } = scope;
  const actor = getActorValues(scope);
  // A literal that starts with a spread would cost V8 a new hidden class for each row.
  const toRow = (item: Item) => ({ practiceId, ...actor, ...toEvent(item) });
  return buildInsertSteps(auditEvents, items, toRow);
}

/**
 * A connection caches the plan of a foreign key check. One made while `table` was small scans the
 * whole table for each referencing row, so a large insert has to invalidate it.
 */
export function buildAnalyzeSteps(table: PgTable, insertedCount: number): WriteStep[] {
  if (insertedCount < BATCH_SIZE) return [];
  return [(transaction) => transaction.execute(sql`analyze ${table} (practice_id, id)`)];
}
