import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import * as v from 'valibot';
import type { Database } from '../../db/database';
import { broadcasts } from '../../db/schema/alerts';
import { devices } from '../../db/schema/notifications';
import { grants } from '../../db/schema/patients';
import { getOnlyRow } from '../../db/statements';
import type { JobContext } from '../../jobs/job-context';
import { enqueueBatchJobs } from '../../jobs/queue';
import { deliverNotice } from './deliver-notice';
import { JOB_PRIORITIES } from './job-priorities';
import { getDefaultExpiry } from './notice-expiry';
import { selectRecipients } from './recipients';

/** One request to the push service. */
const DEVICES_PER_JOB = 100;

/** `ids` are the session ids of the devices. */
export const BroadcastBatchSchema = v.object({ broadcastId: v.string(), ids: v.array(v.string()) });

async function loadBroadcastNotice(db: Database, broadcastId: string) {
  const { practiceId, severity, publishedAt, expiresAt, retractedAt } = getOnlyRow(
    await db.select().from(broadcasts).where(eq(broadcasts.id, broadcastId)),
  );
  const kind = severity === 'urgent' ? 'urgent_broadcast' : 'broadcast';
  const grantFilter = and(
    lte(grants.createdAt, publishedAt),
    practiceId === null ? undefined : eq(grants.practiceId, practiceId),
  );
  return { kind, grantFilter, publishedAt, expiresAt, retractedAt } as const;
}

/** Fans out in one statement. Call it in the transaction that inserts the broadcast. */
export async function enqueueBroadcastNotices(
  transaction: Database,
  broadcastId: string,
): Promise<void> {
  const { kind, grantFilter, publishedAt } = await loadBroadcastNotice(transaction, broadcastId);
  const recipients = selectRecipients(transaction, kind, new Date(publishedAt), grantFilter);
  await enqueueBatchJobs(
    transaction,
    {
      task: 'send_broadcast_batch',
      priority: JOB_PRIORITIES[kind === 'urgent_broadcast' ? 'urgentBroadcast' : 'broadcast'],
      batchSize: DEVICES_PER_JOB,
      payload: { broadcastId },
    },
    sql`select session_id from ${recipients} as recipients`,
  );
}

export async function sendBroadcastBatch(
  context: JobContext,
  { broadcastId, ids }: v.InferOutput<typeof BroadcastBatchSchema>,
): Promise<void> {
  const { db, now } = context;
  const { kind, grantFilter, expiresAt, retractedAt } = await loadBroadcastNotice(db, broadcastId);
  if (retractedAt !== null) return;
  const defaultExpiry = getDefaultExpiry(now);
  await deliverNotice(context, {
    kind,
    id: broadcastId,
    expiresAt: expiresAt !== null && expiresAt < defaultExpiry ? expiresAt : defaultExpiry,
    priority: 'bulk',
    recipientFilter: and(grantFilter, inArray(devices.sessionId, ids)),
  });
}
