import { and, eq, gt, isNull, ne } from 'drizzle-orm';
import type { ChartScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { messages } from '../../db/schema/messages';
import { ApiError } from '../../http/api-error';

/**
 * Rolls back a staff action if another person wrote after `lastSeenSequence`. Call it after the
 * action has updated the thread's row: that lock excludes new messages until the commit.
 */
export async function assertNoUnseenMessage(
  transaction: Database,
  scope: ChartScope,
  threadId: string,
  lastSeenSequence: number | undefined,
): Promise<void> {
  if (lastSeenSequence === undefined) return;
  const unseenSenders = await transaction
    .selectDistinct({ sender: messages.sender })
    .from(messages)
    .where(
      and(
        eq(messages.threadId, threadId),
        gt(messages.sequence, lastSeenSequence),
        ne(messages.actorId, scope.actor.id),
        eq(messages.kind, 'text'),
        isNull(messages.retractedAt),
      ),
    );
  if (unseenSenders.some(({ sender }) => sender === 'patient')) {
    throw new ApiError('unseen_patient_message', 'A patient message follows lastSeenSequence.');
  }
  if (unseenSenders.length > 0) {
    throw new ApiError('unseen_staff_reply', "A colleague's reply follows lastSeenSequence.");
  }
}
