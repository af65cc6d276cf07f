import { type Language, NOTICE_WORDING, type NoticeKind } from '@portal/domain';
import { noticeMails } from '../../db/schema/notifications';
import type { JobContext } from '../../jobs/job-context';
import { enqueueJobs, type JobOptions } from '../../jobs/queue';
import type { Mail } from '../../outbound/mailer';

interface MailFanOut {
  notice: Pick<typeof noticeMails.$inferInsert, 'noticeId' | 'kind' | 'chartId'>;
  recipients: { accountId: string }[];
  jobOptions: JobOptions;
  /** Each job receives it with its `accountId`. */
  payload: object;
}

/** Adds one job per recipient, so that a failing mailbox delays no other. Idempotent per `noticeId`. */
export async function enqueueNoticeMails(
  { db, now }: JobContext,
  { notice, recipients, jobOptions, payload }: MailFanOut,
): Promise<void> {
  if (recipients.length === 0) return;

  const createdAt = now.toISOString();
  await db.transaction(async (transaction) => {
    const insertedRows = await transaction
      .insert(noticeMails)
      .values(recipients.map(({ accountId }) => ({ ...notice, accountId, createdAt })))
      .onConflictDoNothing()
      .returning({ accountId: noticeMails.accountId });
    const payloads = insertedRows.map(({ accountId }) => ({ ...payload, accountId }));
    await enqueueJobs(transaction, jobOptions, payloads);
  });
}

/** The link is the same for everyone, so it identifies no patient or item. */
export function buildNoticeMail(
  kind: NoticeKind,
  { email, language }: { email: string; language: Language },
  patientAppUrl: string,
): Mail {
  const { title, body } = NOTICE_WORDING[language][kind];
  return { to: email, subject: title, text: `${body}\n\n${patientAppUrl}` };
}
