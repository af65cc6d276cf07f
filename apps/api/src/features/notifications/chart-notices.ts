import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { grants } from '../../db/schema/patients';
import type { JobContext } from '../../jobs/job-context';
import { enqueueJobs } from '../../jobs/queue';
import type { ChartNotice } from './chart-notice-schema';
import { deliverNotice } from './deliver-notice';
import { JOB_PRIORITIES } from './job-priorities';
import { findNoticeExpiry } from './notice-expiry';

/** Notifies every account that holds the chart. Call it in the transaction of the cause. */
export function enqueueChartNotice(transaction: Database, notice: ChartNotice): Promise<void> {
  const priority = JOB_PRIORITIES[notice.kind === 'your_turn' ? 'yourTurn' : 'chartNotice'];
  return enqueueJobs(transaction, { task: 'send_chart_notice', priority }, [notice]);
}

export async function sendChartNotice(context: JobContext, notice: ChartNotice): Promise<void> {
  const expiresAt = await findNoticeExpiry(context.db, notice, context.now);
  if (expiresAt === undefined) return;
  await deliverNotice(context, {
    kind: notice.kind,
    id: notice.id,
    expiresAt,
    priority: notice.kind === 'your_turn' ? 'immediate' : 'standard',
    recipientFilter: eq(grants.chartId, notice.chartId),
  });
}
