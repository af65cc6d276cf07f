import { and, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { grants } from '../../db/schema/patients';
import type { JobContext } from '../../jobs/job-context';
import { enqueueJobs } from '../../jobs/queue';
import type { ChartNotice, ChartNoticeMail } from './chart-notice-schema';
import { deliverNotice } from './deliver-notice';
import { JOB_PRIORITIES } from './job-priorities';
import { claimMailAttempt } from './mail-throttle';
import { findNoticeExpiry } from './notice-expiry';
import { buildNoticeMail, enqueueNoticeMails } from './notice-mails';
import { selectMailRecipients } from './recipients';

/** Notifies every account that holds the chart. Call it in the transaction of the cause. */
export function enqueueChartNotice(transaction: Database, notice: ChartNotice): Promise<void> {
  const priority = JOB_PRIORITIES[notice.kind === 'your_turn' ? 'yourTurn' : 'chartNotice'];
  return enqueueJobs(transaction, { task: 'send_chart_notice', priority }, [notice]);
}

function getGrantFilter({ kind, id, chartId }: ChartNotice): SQL {
  return kind === 'grant_ending' ? eq(grants.id, id) : eq(grants.chartId, chartId);
}

export async function sendChartNotice(context: JobContext, notice: ChartNotice): Promise<void> {
  const { kind, id, chartId } = notice;
  const expiresAt = await findNoticeExpiry(context.db, notice, context.now);
  if (expiresAt === undefined) return;
  const recipientFilter = getGrantFilter(notice);
  const priority = kind === 'your_turn' ? 'immediate' : 'standard';
  try {
    await deliverNotice(context, { kind, id, expiresAt, priority, recipientFilter });
  } finally {
    // After the pushes, so that an account whose last token was just rejected receives mail.
    await enqueueNoticeMails(context, {
      notice: { noticeId: context.jobId, kind, chartId },
      recipientFilter,
      jobOptions: {
        task: 'send_chart_notice_mail',
        priority: JOB_PRIORITIES[kind === 'your_turn' ? 'yourTurn' : 'chartNoticeMail'],
      },
      payload: { notice, noticeId: context.jobId },
    });
  }
}

export async function sendChartNoticeMail(
  context: JobContext,
  mail: ChartNoticeMail,
): Promise<void> {
  const { db, mailer, patientAppUrl, now } = context;
  const { notice, accountId } = mail;
  const expiresAt = await findNoticeExpiry(db, notice, now);
  if (expiresAt === undefined || new Date(expiresAt) <= now) return;
  const filter = and(getGrantFilter(notice), eq(grants.accountId, accountId));
  const [recipient] = await selectMailRecipients(db, notice.kind, now, filter);
  if (recipient && (await claimMailAttempt(context, mail))) {
    await mailer.sendMail(buildNoticeMail(notice.kind, recipient, patientAppUrl));
  }
}
