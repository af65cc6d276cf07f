import { getGrantNoticeCutoff } from '@portal/domain';
import { and, gt, inArray, isNull, lte, type SQL, sql } from 'drizzle-orm';
import { recordSystemChanges } from '../../access/audit';
import type { Database } from '../../db/database';
import { grants } from '../../db/schema/patients';
import type { ChartNotice } from '../notifications/chart-notice-schema';
import { enqueueChartNotices } from '../notifications/chart-notices';

/** The scheduler's next run takes the remainder. */
const BATCH_SIZE = 1000;

/** Copies `endsAt` into `column` of the unrevoked grants that are due. Safe to run concurrently. */
function markDueGrants(
  transaction: Database,
  column: 'notifiedEndsAt' | 'revokedAt',
  isDue: SQL | undefined,
) {
  const dueGrants = transaction.$with('due_grants').as(
    transaction
      .select({ id: grants.id })
      .from(grants)
      .where(and(isNull(grants.revokedAt), isDue))
      .limit(BATCH_SIZE)
      .for('update', { skipLocked: true }),
  );
  return transaction
    .with(dueGrants)
    .update(grants)
    .set({ [column]: grants.endsAt })
    .where(inArray(grants.id, transaction.select().from(dueGrants)))
    .returning({ subjectId: grants.id, chartId: grants.chartId, practiceId: grants.practiceId });
}

export function enqueueGrantEndNotices(db: Database, now: Date): Promise<void> {
  const isNoticeDue = and(
    gt(grants.endsAt, now.toISOString()),
    lte(grants.endsAt, getGrantNoticeCutoff(now)),
    sql`${grants.notifiedEndsAt} is distinct from ${grants.endsAt}`,
  );
  return db.transaction(async (transaction) => {
    const endingGrants = await markDueGrants(transaction, 'notifiedEndsAt', isNoticeDue);
    await recordSystemChanges(transaction, now, 'grant.endingSoon', endingGrants);
    const notices = endingGrants.map<ChartNotice>(({ chartId, subjectId }) => ({
      kind: 'grant_ending',
      chartId,
      id: subjectId,
    }));
    await enqueueChartNotices(transaction, notices);
  });
}

/** Audits each end once. Access stops at `endsAt` whether or not this function has run. */
export function closeEndedGrants(db: Database, now: Date): Promise<void> {
  const hasEnded = lte(grants.endsAt, now.toISOString());
  return db.transaction(async (transaction) => {
    const endedGrants = await markDueGrants(transaction, 'revokedAt', hasEnded);
    await recordSystemChanges(transaction, now, 'grant.end', endedGrants);
  });
}
