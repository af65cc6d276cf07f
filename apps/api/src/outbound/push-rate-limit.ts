import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@portal/domain';
import { sql } from 'drizzle-orm';
import * as v from 'valibot';
import type { Database } from '../db/database';
import { pushRequests } from '../db/schema/notifications';
import type { PushPriority } from './push-sender';

/** Expo accepts 600 pushes a second. Lower priorities stop earlier, so higher ones overtake them. */
const WINDOW_LIMITS: Record<PushPriority, number> = { immediate: 600, standard: 590, bulk: 585 };
/** Six such requests fit in one window beside a few other notices. Of 100, only five would. */
export const BULK_BATCH_SIZE = 96;
/** The window slides, because a fixed one admits twice the limit around its boundary. */
const WINDOW_START = sql`(select clock_timestamp() - interval '1020 milliseconds')`;
/** The time of a request in flight. If its process is killed, the capacity returns after that. */
const LATEST_ARRIVAL = sql`clock_timestamp() + interval '10 seconds'`;
const WAIT_TIMEOUT_MS = 30 * SECOND_MS;
const LATENCY_SAMPLE_COUNT = 8;

const AttemptSchema = v.union([v.object({ rowId: v.string() }), v.object({ waitMs: v.number() })]);
const AttemptResultsSchema = v.tuple([v.unknown(), v.object({ rows: v.tuple([AttemptSchema]) })]);

/**
 * Without parameters, both statements travel in one message and form one transaction. The lock is
 * therefore held during no round trip, nor during a disk flush: the rows matter for only a second.
 */
async function tryReserveCapacity(db: Database, pushCount: number, limit: number) {
  const statements = sql`
    select pg_advisory_xact_lock(hashtext('push_rate_limit')),
      set_config('synchronous_commit', 'off', true);
    with expired as (
      delete from ${pushRequests} where started_at <= ${WINDOW_START}
    ), usage as (
      select coalesce(sum(push_count), 0) as push_count,
        least(min(started_at), clock_timestamp()) as oldest_started_at
      from ${pushRequests} where started_at > ${WINDOW_START}
    ), reservation as (
      insert into ${pushRequests} (started_at, push_count)
      select ${LATEST_ARRIVAL}, ${pushCount} from usage where push_count + ${pushCount} <= ${limit}
      returning ctid
    )
    select (select ctid from reservation) as "rowId",
      ceil(1000 * extract(epoch from oldest_started_at - ${WINDOW_START}))::int as "waitMs"
    from usage`;
  const [, { rows }] = v.parse(AttemptResultsSchema, await db.execute(statements.inlineParams()));
  return rows[0];
}

/** Waits until `pushCount` more pushes fit, and returns the id of the row that counts them. */
async function reserveCapacity(db: Database, pushCount: number, limit: number): Promise<string> {
  const signal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
  for (;;) {
    const attempt = await tryReserveCapacity(db, pushCount, limit);
    if ('rowId' in attempt) return attempt.rowId;
    await sleep(Math.max(0, attempt.waitMs), undefined, { signal });
  }
}

async function recordArrival(db: Database, rowId: string, ageMs: number): Promise<void> {
  await db.execute(sql`
    update ${pushRequests}
    set started_at = clock_timestamp() - ${ageMs} * interval '1 millisecond'
    where ctid = ${rowId}`);
}

/**
 * Returns a function that sends a request within the limit that all processes share. The service
 * counts arrivals, and a request that took longer than the fastest recent one may have arrived that
 * much later, so it counts for that much longer.
 */
export function createPushRateLimiter(db: Database) {
  let latenciesMs = Array<number>(LATENCY_SAMPLE_COUNT).fill(0);

  return async function sendWithinLimit<Result>(
    pushCount: number,
    priority: PushPriority,
    sendRequest: () => Promise<Result>,
  ): Promise<Result> {
    const rowId = await reserveCapacity(db, pushCount, WINDOW_LIMITS[priority]);
    const startMs = performance.now();
    try {
      return await sendRequest();
    } finally {
      latenciesMs = [...latenciesMs.slice(1), performance.now() - startMs];
      // An error here would repeat pushes that were sent, and the row expires without the update.
      await recordArrival(db, rowId, Math.min(...latenciesMs)).catch(() => undefined);
    }
  };
}
