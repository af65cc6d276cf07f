import { and, eq, inArray, lte, type SQL, sql } from 'drizzle-orm';
import * as v from 'valibot';
import type { Database } from '../../db/database';
import { sessions } from '../../db/schema/auth';
import { broadcasts } from '../../db/schema/broadcasts';
import { devices } from '../../db/schema/notifications';
import { grants } from '../../db/schema/patients';
import { getOnlyRow } from '../../db/statements';
import type { JobContext } from '../../jobs/job-context';
import { enqueueBatchJobs } from '../../jobs/queue';
import { BULK_BATCH_SIZE } from '../../outbound/push-rate-limit';
import { deliverNotice } from './deliver-notice';
import { JOB_PRIORITIES } from './job-priorities';
import { getDefaultExpiry } from './notice-expiry';
import { buildNoticeMail, enqueueNoticeMails } from './notice-mails';
import {
  hasNoTicket,
  selectMailOnlyRecipients,
  selectMailRecipients,
  selectPushRecipients,
} from './recipients';

const PRIORITIES = {
  urgent_broadcast: {
    batch: JOB_PRIORITIES.urgentBroadcast,
    mail: JOB_PRIORITIES.urgentBroadcastMail,
  },
  broadcast: { batch: JOB_PRIORITIES.broadcast, mail: JOB_PRIORITIES.broadcastMail },
};

/** `ids` are the session ids of devices for pushes, and account ids for mail. */
export const BroadcastBatchSchema = v.object({ broadcastId: v.string(), ids: v.array(v.string()) });
type BroadcastBatch = v.InferOutput<typeof BroadcastBatchSchema>;

export const BroadcastMailSchema = v.object({ broadcastId: v.string(), accountId: v.string() });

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

/** Fans out in one statement per channel. Call it in the transaction that inserts the broadcast. */
export async function enqueueBroadcastNotices(
  transaction: Database,
  broadcastId: string,
): Promise<void> {
  const { kind, grantFilter, publishedAt } = await loadBroadcastNotice(transaction, broadcastId);
  const now = new Date(publishedAt);
  const batchOptions = {
    priority: PRIORITIES[kind].batch,
    batchSize: BULK_BATCH_SIZE,
    payload: { broadcastId },
  };
  const pushRecipients = selectPushRecipients(transaction, kind, now, grantFilter);
  await enqueueBatchJobs(
    transaction,
    { ...batchOptions, task: 'send_broadcast_batch' },
    sql`select session_id from ${pushRecipients} as recipients`,
  );
  const mailRecipients = selectMailOnlyRecipients(transaction, kind, now, grantFilter);
  await enqueueBatchJobs(
    transaction,
    { ...batchOptions, task: 'enqueue_broadcast_mails' },
    sql`select account_id from ${mailRecipients} as recipients`,
  );
}

async function enqueueMails(context: JobContext, broadcastId: string, accountFilter: SQL) {
  const { db, now } = context;
  const { kind, grantFilter } = await loadBroadcastNotice(db, broadcastId);
  await enqueueNoticeMails(context, {
    notice: { noticeId: broadcastId, kind },
    recipients: await selectMailOnlyRecipients(db, kind, now, and(grantFilter, accountFilter)),
    jobOptions: { task: 'send_broadcast_mail', priority: PRIORITIES[kind].mail },
    payload: { broadcastId },
  });
}

export async function sendBroadcastBatch(
  context: JobContext,
  { broadcastId, ids }: BroadcastBatch,
): Promise<void> {
  const { db, jobId, now } = context;
  const { kind, grantFilter, expiresAt, retractedAt } = await loadBroadcastNotice(db, broadcastId);
  if (retractedAt !== null) return;
  const defaultExpiry = getDefaultExpiry(now);
  const deviceFilter = and(grantFilter, inArray(devices.sessionId, ids), hasNoTicket(jobId));
  try {
    await deliverNotice(context, {
      kind,
      id: broadcastId,
      expiresAt: expiresAt !== null && expiresAt < defaultExpiry ? expiresAt : defaultExpiry,
      priority: 'bulk',
      recipients: await selectPushRecipients(db, kind, now, deviceFilter),
    });
  } finally {
    // For the accounts whose last token was just rejected.
    const accountIds = db
      .select({ accountId: sessions.accountId })
      .from(sessions)
      .where(inArray(sessions.id, ids));
    await enqueueMails(context, broadcastId, inArray(grants.accountId, accountIds));
  }
}

export function enqueueBroadcastMails(
  context: JobContext,
  { broadcastId, ids }: BroadcastBatch,
): Promise<void> {
  return enqueueMails(context, broadcastId, inArray(grants.accountId, ids));
}

export async function sendBroadcastMail(
  { db, mailer, patientAppUrl, now }: JobContext,
  { broadcastId, accountId }: v.InferOutput<typeof BroadcastMailSchema>,
): Promise<void> {
  const { kind, grantFilter, expiresAt, retractedAt } = await loadBroadcastNotice(db, broadcastId);
  if (retractedAt !== null || (expiresAt !== null && new Date(expiresAt) <= now)) return;
  const filter = and(grantFilter, eq(grants.accountId, accountId));
  const [recipient] = await selectMailRecipients(db, kind, now, filter);
  if (recipient) await mailer.sendMail(buildNoticeMail(kind, recipient, patientAppUrl));
}
