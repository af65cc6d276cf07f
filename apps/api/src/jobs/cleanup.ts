import { addMilliseconds, DAY_MS } from '@portal/domain';
import { lt, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../db/database';
import { emailCodes } from '../db/schema/account';
import { rateLimits, sessions } from '../db/schema/auth';
import { earlierOffers, freedSlots } from '../db/schema/earlier-times';
import { noticeMails, pushTickets, reminders } from '../db/schema/notifications';
import { invites } from '../db/schema/patients';
import { deleteFailedJobs } from './queue';

/** Each batch is one short transaction, so no request waits long for its row locks. */
const BATCH_SIZE = 1000;

/** A row has expired when its value in `column` is below `cutoff`. */
function listExpiryRules(now: Date): { column: PgColumn; cutoff: string | number }[] {
  const subtractDays = (dayCount: number) => addMilliseconds(now, -dayCount * DAY_MS);
  return [
    { column: sessions.expiresAt, cutoff: now.toISOString() },
    { column: emailCodes.expiresAt, cutoff: now.toISOString() },
    { column: invites.expiresAt, cutoff: subtractDays(1) },
    { column: freedSlots.startsAt, cutoff: subtractDays(1) },
    { column: earlierOffers.startsAt, cutoff: subtractDays(1) },
    { column: rateLimits.expire, cutoff: now.getTime() },
    // Longer than a job is retried, because these rows keep a retry from repeating a notice.
    { column: pushTickets.sentAt, cutoff: subtractDays(4) },
    { column: noticeMails.createdAt, cutoff: subtractDays(4) },
    // The earliest reminder precedes its visit by 3 days, so the visit is over.
    { column: reminders.sendAt, cutoff: subtractDays(7) },
  ];
}

async function deleteBatch(db: Database, table: PgTable, isExpired: SQL): Promise<number> {
  const { rowCount } = await db.execute(sql`
    delete from ${table}
    where ctid = any(array(
      select ctid from ${table} where ${isExpired} limit ${BATCH_SIZE} for update skip locked
    ))`);
  return rowCount ?? 0;
}

/** Safe to run concurrently. Returns after the current batch when `signal` aborts. */
export async function deleteExpiredRows(
  db: Database,
  now: Date,
  signal?: AbortSignal,
): Promise<void> {
  for (const { column, cutoff } of listExpiryRules(now)) {
    let deletedCount;
    do {
      if (signal?.aborted) return;
      deletedCount = await deleteBatch(db, column.table, lt(column, cutoff));
    } while (deletedCount === BATCH_SIZE);
  }
  await deleteFailedJobs(db);
}
