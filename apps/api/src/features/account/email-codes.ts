import {
  addMilliseconds,
  EMAIL_CODE_LIFETIME_MINUTES,
  formatInviteCode,
  HOUR_MS,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  LanguageSchema,
  MINUTE_MS,
} from '@portal/domain';
import { and, eq, gt } from 'drizzle-orm';
import { customAlphabet } from 'nanoid';
import * as v from 'valibot';
import type { Database } from '../../db/database';
import { CODE_PURPOSES, emailCodes } from '../../db/schema/account';
import { ApiError } from '../../http/api-error';
import type { JobContext } from '../../jobs/job-context';
import { enqueueJobs } from '../../jobs/queue';
import type { Services } from '../../services';
import { getAccount } from '../auth/accounts';
import { hashPassword, verifyPassword } from '../auth/passwords';
import { JOB_PRIORITIES } from '../notifications/job-priorities';
import { buildCodeMail } from './mail-wording';

/** After a longer mail outage, nobody is waiting for the code any more. */
const MAX_SEND_DELAY_MS = HOUR_MS;

export const EmailCodeJobSchema = v.object({
  /** Absent for an address without an account, whose request must take just as long. */
  accountId: v.optional(v.string()),
  purpose: v.picklist(CODE_PURPOSES),
  email: v.string(),
  /** Defaults to the account's language. */
  language: v.optional(LanguageSchema),
  sendBefore: v.string(),
});
type EmailCodeJob = v.InferOutput<typeof EmailCodeJobSchema>;
type CodeTarget = Omit<EmailCodeJob, 'sendBefore'>;
export type StoredEmailCode = typeof emailCodes.$inferSelect;

const createCode = customAlphabet(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH);

function createInvalidCodeError(): ApiError {
  return new ApiError('invalid_email_code', 'The code is incorrect, expired or already used.');
}

export function enqueueEmailCode(db: Database, target: CodeTarget, now: Date): Promise<void> {
  const job: EmailCodeJob = { ...target, sendBefore: addMilliseconds(now, MAX_SEND_DELAY_MS) };
  return enqueueJobs(db, { task: 'send_email_code', priority: JOB_PRIORITIES.accountMail }, [job]);
}

/** The job creates the code, so that only its hash is ever stored. It replaces an earlier code. */
export async function sendEmailCode(
  { db, mailer, now }: JobContext,
  { accountId, purpose, email, language, sendBefore }: EmailCodeJob,
): Promise<void> {
  if (accountId === undefined || now.toISOString() >= sendBefore) return;
  const code = createCode();
  const values = {
    codeHash: await hashPassword(code),
    expiresAt: addMilliseconds(now, EMAIL_CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await db
    .insert(emailCodes)
    .values({ accountId, purpose, email, ...values })
    .onConflictDoUpdate({
      target: [emailCodes.accountId, emailCodes.purpose, emailCodes.email],
      set: values,
    });
  const mailLanguage = language ?? (await getAccount(db, accountId)).language;
  await mailer.sendMail(buildCodeMail(email, mailLanguage, purpose, formatInviteCode(code)));
}

/** The rate-limited step. It leaves the code usable until `consumeEmailCode` commits. */
export async function verifyEmailCode(
  { db, clock, guessLimiter }: Pick<Services, 'db' | 'clock' | 'guessLimiter'>,
  { accountId = '', purpose, email }: CodeTarget,
  code: string,
  clientAddress: string,
): Promise<StoredEmailCode> {
  const limits = [
    { key: ['email-code', purpose, email, clientAddress], maxFailures: 10 },
    { key: ['email-code', purpose, email], maxFailures: 25 },
    { key: ['email-code', clientAddress], maxFailures: 300 },
  ];
  const storedCode = await guessLimiter.checkGuess(limits, async () => {
    const [candidate] = await db
      .select()
      .from(emailCodes)
      .where(
        and(
          eq(emailCodes.accountId, accountId),
          eq(emailCodes.purpose, purpose),
          eq(emailCodes.email, email),
          gt(emailCodes.expiresAt, clock.now().toISOString()),
        ),
      );
    return (await verifyPassword(code, candidate?.codeHash)) ? candidate : undefined;
  });
  if (!storedCode) throw createInvalidCodeError();
  return storedCode;
}

/** Admits one of several concurrent uses. */
export async function consumeEmailCode(
  transaction: Database,
  { accountId, codeHash }: StoredEmailCode,
): Promise<void> {
  const { rowCount } = await transaction
    .delete(emailCodes)
    .where(and(eq(emailCodes.accountId, accountId), eq(emailCodes.codeHash, codeHash)));
  if (!rowCount) throw createInvalidCodeError();
}

export async function deleteEmailCodes(transaction: Database, accountId: string): Promise<void> {
  await transaction.delete(emailCodes).where(eq(emailCodes.accountId, accountId));
}
