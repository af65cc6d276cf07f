import { addMilliseconds, MINUTE_MS } from '@portal/domain';
import { and, eq, gt, ne, notExists } from 'drizzle-orm';
import { accounts } from '../../db/schema/auth';
import { messages } from '../../db/schema/messages';
import { noticeMails } from '../../db/schema/notifications';
import type { JobContext } from '../../jobs/job-context';
import type { ChartNoticeMail } from './chart-notice-schema';

const THROTTLE_PERIOD_MS = 15 * MINUTE_MS;

/**
 * Returns false if a recent mail covers this one. Replies and documents each cause one mail per
 * account, chart and period. A message from the account ends the period: it now awaits an answer.
 */
export async function claimMailAttempt(
  { db, now }: JobContext,
  { notice, noticeId, accountId }: ChartNoticeMail,
): Promise<boolean> {
  if (notice.kind !== 'message' && notice.kind !== 'document') return true;

  const laterOwnMessages = db
    .select({ id: messages.id })
    .from(messages)
    .where(
      and(
        eq(messages.threadId, notice.id),
        eq(messages.actorId, accountId),
        gt(messages.sentAt, noticeMails.attemptedAt),
      ),
    );
  const isCoveringMail = and(
    eq(noticeMails.accountId, accountId),
    ne(noticeMails.noticeId, noticeId),
    eq(noticeMails.kind, notice.kind),
    eq(noticeMails.chartId, notice.chartId),
    gt(noticeMails.attemptedAt, addMilliseconds(now, -THROTTLE_PERIOD_MS)),
    notice.kind === 'message' ? notExists(laterOwnMessages) : undefined,
  );

  return db.transaction(async (transaction) => {
    // The row lock serializes the concurrent jobs of one burst.
    await transaction
      .select({ id: accounts.id })
      .from(accounts)
      .where(eq(accounts.id, accountId))
      .for('no key update');
    if ((await transaction.$count(noticeMails, isCoveringMail)) > 0) return false;
    await transaction
      .update(noticeMails)
      .set({ attemptedAt: now.toISOString() })
      .where(and(eq(noticeMails.accountId, accountId), eq(noticeMails.noticeId, noticeId)));
    return true;
  });
}
