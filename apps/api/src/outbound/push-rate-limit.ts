import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@portal/domain';
import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { pushRequests } from '../db/schema/notifications';
import type { PushPriority } from './push-sender';

/** Expo accepts 600 pushes a second. Lower priorities leave part of that to higher ones. */
const WINDOW_LIMITS: Record<PushPriority, number> = { immediate: 600, standard: 570, bulk: 500 };
/** Longer than a second, because the latency of requests varies. */
const WINDOW_START = sql`statement_timestamp() - interval '1050 milliseconds'`;
const RETRY_DELAY_MS = 50;
const WAIT_TIMEOUT_MS = 10 * SECOND_MS;

function tryReserveCapacity(db: Database, pushCount: number, limit: number): Promise<boolean> {
  return db.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('push_rate_limit'))`);
    const { rowCount } = await transaction.execute(sql`
      with expired as (delete from ${pushRequests} where started_at <= ${WINDOW_START})
      insert into ${pushRequests} (started_at, push_count)
      select statement_timestamp(), ${pushCount}::int
      from ${pushRequests}
      where started_at > ${WINDOW_START}
      having coalesce(sum(push_count), 0) + ${pushCount} <= ${limit}`);
    return rowCount === 1;
  });
}

/**
 * Waits until `pushCount` more pushes fit the limit that all processes share. The window slides,
 * because a fixed one admits twice the limit around its boundary. It follows the database's clock,
 * because the push service counts in real time.
 */
export async function reservePushCapacity(
  db: Database,
  pushCount: number,
  priority: PushPriority,
): Promise<void> {
  const signal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
  while (!(await tryReserveCapacity(db, pushCount, WINDOW_LIMITS[priority]))) {
    await sleep(RETRY_DELAY_MS, undefined, { signal });
  }
}
