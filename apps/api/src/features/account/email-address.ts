import type { AccountProfile, EmailChange, EmailConfirmation } from '@portal/domain';
import { eq } from 'drizzle-orm';
import { recordAccountEvent } from '../../access/audit';
import type { AccountScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { isConstraintViolation } from '../../db/errors';
import { accounts } from '../../db/schema/auth';
import type { Services } from '../../services';
import { createEmailTakenError, getAccount, lockAccount } from '../auth/accounts';
import { assertCurrentPassword } from '../auth/current-password';
import { enqueueAccountMail } from './account-mail';
import {
  consumeEmailCode,
  deleteEmailCodes,
  enqueueEmailCode,
  verifyEmailCode,
} from './email-codes';
import { countMailRequest } from './mail-limits';

type EmailServices = Pick<Services, 'db' | 'clock' | 'guessLimiter'>;

export async function getAccountProfile(
  db: Database,
  scope: AccountScope,
): Promise<AccountProfile> {
  const { email, emailVerifiedAt } = await getAccount(db, scope.actor.id);
  return { email, isEmailVerified: emailVerifiedAt !== null };
}

async function requestCode(
  services: EmailServices,
  { actor, now }: AccountScope,
  email: string,
  clientAddress: string,
): Promise<void> {
  await countMailRequest(services, { email, requester: actor.id, clientAddress });
  await enqueueEmailCode(services.db, { accountId: actor.id, purpose: 'verify_email', email }, now);
}

export async function requestEmailVerification(
  services: EmailServices,
  scope: AccountScope,
  clientAddress: string,
): Promise<void> {
  const { email } = await getAccount(services.db, scope.actor.id);
  await requestCode(services, scope, email, clientAddress);
}

/** Changes nothing yet, and never looks `newEmail` up, so it cannot reveal another account. */
export async function requestEmailChange(
  services: EmailServices,
  scope: AccountScope,
  { newEmail, currentPassword }: EmailChange,
  clientAddress: string,
): Promise<void> {
  await assertCurrentPassword(services, scope, currentPassword);
  await requestCode(services, scope, newEmail, clientAddress);
}

/** Makes `email` the account's verified address. */
export async function confirmEmail(
  services: EmailServices,
  scope: AccountScope,
  { email, code }: EmailConfirmation,
  clientAddress: string,
): Promise<void> {
  const accountId = scope.actor.id;
  const target = { accountId, purpose: 'verify_email', email } as const;
  const storedCode = await verifyEmailCode(services, target, code, clientAddress);
  try {
    await services.db.transaction(async (transaction) => {
      const previous = await lockAccount(transaction, accountId);
      await consumeEmailCode(transaction, storedCode);
      await deleteEmailCodes(transaction, accountId);
      await transaction
        .update(accounts)
        .set({ email, emailVerifiedAt: scope.now.toISOString() })
        .where(eq(accounts.id, accountId));

      const isChange = email !== previous.email;
      const action = isChange ? 'account.changeEmail' : 'account.verifyEmail';
      await recordAccountEvent(transaction, scope, action);
      if (isChange && previous.emailVerifiedAt !== null) {
        const formerEmail = previous.email;
        await enqueueAccountMail(transaction, { accountId, kind: 'email_changed', formerEmail });
      }
    });
  } catch (error) {
    throw isConstraintViolation(error, 'accounts_by_email') ? createEmailTakenError() : error;
  }
}
