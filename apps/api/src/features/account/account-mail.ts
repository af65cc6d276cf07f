import * as v from 'valibot';
import type { Database } from '../../db/database';
import type { JobContext } from '../../jobs/job-context';
import { enqueueJobs } from '../../jobs/queue';
import { getAccount } from '../auth/accounts';
import { JOB_PRIORITIES } from '../notifications/job-priorities';
import { type AccountMailKind, buildAccountMail, isAccountMailKind } from './mail-wording';

export const AccountMailSchema = v.object({
  accountId: v.string(),
  kind: v.custom<AccountMailKind>(isAccountMailKind),
  /** A verified address that the account no longer has. */
  formerEmail: v.optional(v.string()),
});
type AccountMail = v.InferOutput<typeof AccountMailSchema>;

/** Call this in the transaction of the change. An unverified address receives nothing. */
export function enqueueAccountMail(transaction: Database, mail: AccountMail): Promise<void> {
  const priority = JOB_PRIORITIES.accountMail;
  return enqueueJobs(transaction, { task: 'send_account_mail', priority }, [mail]);
}

export async function sendAccountMail(
  { db, mailer }: JobContext,
  { accountId, kind, formerEmail }: AccountMail,
): Promise<void> {
  const { email, emailVerifiedAt, language } = await getAccount(db, accountId);
  if (emailVerifiedAt === null) return;
  await mailer.sendMail(buildAccountMail(formerEmail ?? email, language, kind));
}
