import { and, eq, type SQL } from 'drizzle-orm';
import { memoize } from 'es-toolkit/function';
import type { Database } from '../../db/database';
import { grants } from '../../db/schema/patients';
import { bind, defineStatement } from '../../db/statements';
import type { JobContext } from '../../jobs/job-context';
import { enqueueJobs } from '../../jobs/queue';
import type { ChartNotice, ChartNoticeMail } from './chart-notice-schema';
import { deliverNotice } from './deliver-notice';
import { JOB_PRIORITIES } from './job-priorities';
import { claimMailAttempt } from './mail-throttle';
import { findNoticeExpiry } from './notice-expiry';
import { buildNoticeMail, enqueueNoticeMails } from './notice-mails';
import {
  hasNoTicket,
  selectMailOnlyRecipients,
  selectMailRecipients,
  selectPushRecipients,
} from './recipients';

/** Notifies every account that holds a notice's chart. Call it in the transaction of the cause. */
export function enqueueChartNotices(transaction: Database, notices: ChartNotice[]): Promise<void> {
  const hasYourTurn = notices.some(({ kind }) => kind === 'your_turn');
  const priority = JOB_PRIORITIES[hasYourTurn ? 'yourTurn' : 'chartNotice'];
  return enqueueJobs(transaction, { task: 'send_chart_notice', priority }, notices);
}

/** Its parameters are fields of the notice. */
function getGrantFilter(kind: ChartNotice['kind']): SQL {
  return kind === 'grant_ending' ? eq(grants.id, bind('id')) : eq(grants.chartId, bind('chartId'));
}

// Planning these joins costs several times as much as running them.
const getRecipientQueries = memoize((kind: ChartNotice['kind']) =>
  defineStatement((db) => {
    const grantFilter = getGrantFilter(kind);
    const deviceFilter = and(grantFilter, hasNoTicket(bind('jobId')));
    return {
      push: selectPushRecipients(db, kind, bind('now'), deviceFilter).prepare(
        `select_${kind}_push_recipients`,
      ),
      mail: selectMailOnlyRecipients(db, kind, bind('now'), grantFilter).prepare(
        `select_${kind}_mail_recipients`,
      ),
    };
  }),
);

export async function sendChartNotice(context: JobContext, notice: ChartNotice): Promise<void> {
  const { db, jobId, now } = context;
  const { kind, id, chartId } = notice;
  const expiresAt = await findNoticeExpiry(db, notice, now);
  if (expiresAt === undefined) return;
  const queries = getRecipientQueries(kind)(db);
  const parameters = { id, chartId, jobId, now };
  const priority = kind === 'your_turn' ? 'immediate' : 'standard';
  try {
    const recipients = await queries.push.execute(parameters);
    await deliverNotice(context, { kind, id, expiresAt, priority, recipients });
  } finally {
    // After the pushes, so that an account whose last token was just rejected receives mail.
    await enqueueNoticeMails(context, {
      notice: { noticeId: jobId, kind, chartId },
      recipients: await queries.mail.execute(parameters),
      jobOptions: {
        task: 'send_chart_notice_mail',
        priority: JOB_PRIORITIES[kind === 'your_turn' ? 'yourTurn' : 'chartNoticeMail'],
      },
      payload: { notice, noticeId: jobId },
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
  const filter = and(getGrantFilter(notice.kind), eq(grants.accountId, accountId));
  const [recipient] = await selectMailRecipients(db, notice.kind, now, filter).execute(notice);
  if (recipient && (await claimMailAttempt(context, mail))) {
    await mailer.sendMail(buildNoticeMail(notice.kind, recipient, patientAppUrl));
  }
}
