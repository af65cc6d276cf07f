import { and, eq, gt, isNull, min, sql } from 'drizzle-orm';
import { recordChange } from '../../access/audit';
import type { ChartScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { messages, threads } from '../../db/schema/messages';
import { getOnlyRow } from '../../db/statements';
import { ApiError } from '../../http/api-error';
import type { Services } from '../../services';
import { publishMessage } from './send-message';

/** A retracted reply answers nothing, so the patient's messages before it may await a reply again. */
async function recomputeInboxState(transaction: Database, threadId: string): Promise<void> {
  const isInThread = eq(messages.threadId, threadId);
  const isReply = and(eq(messages.sender, 'staff'), eq(messages.kind, 'text'));
  const lastReplySequence = transaction
    .select({ sequence: sql`coalesce(max(${messages.sequence}), 0)` })
    .from(messages)
    .where(and(isInThread, isReply, isNull(messages.retractedAt)));
  const doneSequence = transaction
    .select({ sequence: threads.doneSequence })
    .from(threads)
    .where(eq(threads.id, threadId));
  const isUnanswered = and(
    eq(messages.sender, 'patient'),
    gt(messages.sequence, lastReplySequence),
    gt(messages.sequence, doneSequence),
  );
  const inboxState = getOnlyRow(
    await transaction
      .select({
        awaitingReplySince: min(messages.sentAt),
        possibleEmergency: sql<boolean>`coalesce(bool_or(${messages.possibleEmergency}), false)`,
      })
      .from(messages)
      .where(and(isInThread, isUnanswered)),
  );
  await transaction.update(threads).set(inboxState).where(eq(threads.id, threadId));
}

/** Retracts a staff message of the chart's thread. Idempotent, and allowed without a license. */
export async function retractMessage(
  { db, live }: Pick<Services, 'db' | 'live'>,
  scope: ChartScope,
  messageId: string,
): Promise<void> {
  const threadId = await db.transaction(async (transaction) => {
    // The row lock excludes concurrent sends while the inbox state is recomputed.
    const thread = getOnlyRow(
      await transaction
        .select({ id: threads.id })
        .from(threads)
        .where(eq(threads.chartId, scope.chartId))
        .for('no key update'),
    );
    const isTarget = and(
      eq(messages.threadId, thread.id),
      eq(messages.id, messageId),
      eq(messages.sender, 'staff'),
    );
    const [message] = await transaction
      .select({ retractedAt: messages.retractedAt })
      .from(messages)
      .where(isTarget);
    if (!message)
      throw new ApiError('not_found', 'No staff message of the thread has this messageId.');

    if (message.retractedAt === null) {
      await transaction
        .update(messages)
        .set({ retractedAt: scope.now.toISOString() })
        .where(isTarget);
      await recomputeInboxState(transaction, thread.id);
      await recordChange(transaction, scope, 'message.retract', messageId);
    }
    return thread.id;
  });
  publishMessage(live, scope, { id: messageId, threadId });
}
