import { and } from 'drizzle-orm';
import { recordChange } from '../../access/audit';
import type { ChartScope } from '../../access/scopes';
import { threads } from '../../db/schema/messages';
import { ApiError } from '../../http/api-error';
import type { Services } from '../../services';
import { isScopedThread, publishStaffRead } from './read-marks';
import { isThreadOpen } from './staff-thread-queries';
import { assertNoUnseenMessage } from './unseen-messages';

/** Closes an open thread and marks its messages as read. Allowed without a license. */
export async function markThreadDone(
  { db, live }: Pick<Services, 'db' | 'live'>,
  scope: ChartScope,
  threadId: string,
  lastSeenSequence: number | undefined,
): Promise<void> {
  await db.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .update(threads)
      .set({
        awaitingReplySince: null,
        possibleEmergency: false,
        doneSequence: threads.lastSequence,
        staffReadSequence: threads.lastSequence,
      })
      .where(and(isScopedThread(scope, threadId), isThreadOpen));
    await assertNoUnseenMessage(transaction, scope, threadId, lastSeenSequence);
    if (!rowCount) throw new ApiError('already_done', 'The thread awaits no reply.');
    await recordChange(transaction, scope, 'thread.markDone', threadId);
  });
  publishStaffRead(live, scope, threadId);
}
