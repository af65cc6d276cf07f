import { addMilliseconds, DAY_MS, MINUTE_MS } from '@portal/domain';
import { and, eq, exists, gt, inArray, lte, sql } from 'drizzle-orm';
import * as v from 'valibot';
import type { Database } from '../../db/database';
import { devices, pushTickets } from '../../db/schema/notifications';
import type { JobContext } from '../../jobs/job-context';
import { enqueueBatchJobs } from '../../jobs/queue';
import type { PushOutcome } from '../../outbound/push-sender';
import { JOB_PRIORITIES } from './job-priorities';

const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
/** The push service discards a receipt after this time. */
const RECEIPT_LIFETIME_MS = DAY_MS;
const TICKETS_PER_JOB = 300;

export const ReceiptBatchSchema = v.object({ ids: v.array(v.string()) });

/** Stores the tickets of accepted pushes, and retires unregistered tokens. */
export async function recordOutcomes(
  { db, jobId, now }: JobContext,
  outcomes: Map<string, PushOutcome>,
): Promise<void> {
  const times = { sentAt: now.toISOString(), receiptDueAt: addMilliseconds(now, RECEIPT_DELAY_MS) };
  const tickets = [];
  const unregisteredTokens = [];
  for (const [pushToken, outcome] of outcomes) {
    if (outcome.status === 'accepted') {
      tickets.push({ id: outcome.ticketId, jobId, pushToken, ...times });
    }
    if (outcome.status === 'unregistered') unregisteredTokens.push(pushToken);
  }
  if (tickets.length > 0) await db.insert(pushTickets).values(tickets);
  if (unregisteredTokens.length > 0) {
    await db.delete(devices).where(inArray(devices.pushToken, unregisteredTokens));
  }
}

export function enqueueDueReceiptChecks(db: Database, now: Date): Promise<void> {
  return db.transaction(async (transaction) => {
    const dueIds = transaction
      .select({ id: pushTickets.id })
      .from(pushTickets)
      .where(lte(pushTickets.receiptDueAt, now.toISOString()))
      .for('update', { skipLocked: true });
    const tickets = await transaction
      .update(pushTickets)
      .set({ receiptDueAt: null })
      .where(inArray(pushTickets.id, dueIds))
      .returning({ id: pushTickets.id });
    await enqueueBatchJobs(
      transaction,
      { task: 'check_receipts', priority: JOB_PRIORITIES.receipts, batchSize: TICKETS_PER_JOB },
      sql`select unnest(${sql.param(tickets.map(({ id }) => id))}::text[])`,
    );
  });
}

/** Keeps a token that was registered again after the failed push. */
async function retireTokens(db: Database, ticketIds: string[]): Promise<void> {
  const failedTicket = db
    .select()
    .from(pushTickets)
    .where(
      and(
        inArray(pushTickets.id, ticketIds),
        eq(pushTickets.pushToken, devices.pushToken),
        lte(devices.registeredAt, pushTickets.sentAt),
      ),
    );
  await db.delete(devices).where(exists(failedTicket));
}

async function postponeReceiptChecks(db: Database, ticketIds: string[], now: Date): Promise<void> {
  const canHaveReceipt = gt(pushTickets.sentAt, addMilliseconds(now, -RECEIPT_LIFETIME_MS));
  await db
    .update(pushTickets)
    .set({ receiptDueAt: addMilliseconds(now, RECEIPT_DELAY_MS) })
    .where(and(inArray(pushTickets.id, ticketIds), canHaveReceipt));
}

export async function checkReceipts(
  { db, logger, pushSender, now }: JobContext,
  { ids }: v.InferOutput<typeof ReceiptBatchSchema>,
): Promise<void> {
  const receipts = await pushSender.fetchReceipts(ids);
  const unregisteredIds = ids.filter((id) => receipts.get(id)?.status === 'unregistered');
  const pendingIds = ids.filter((id) => !receipts.has(id));
  await retireTokens(db, unregisteredIds);
  await postponeReceiptChecks(db, pendingIds, now);
  for (const [ticketId, receipt] of receipts) {
    if (receipt.status === 'failed') {
      logger.error({ ticketId, errorCode: receipt.errorCode }, 'push was not delivered');
    }
  }
}
