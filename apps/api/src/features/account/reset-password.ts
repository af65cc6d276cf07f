import type { PasswordReset } from '@portal/domain';
import { eq } from 'drizzle-orm';
import { recordAccountEvent } from '../../access/audit';
import { type AccountKind, sessions } from '../../db/schema/auth';
import { getAccessTopic } from '../../live/topics';
import type { Services } from '../../services';
import { findEmailHolders, lockAccount } from '../auth/accounts';
import { assertUncommonPassword } from '../auth/password-strength';
import { hashPassword } from '../auth/passwords';
import { storePassword } from './change-password';
import { consumeEmailCode, enqueueEmailCode, verifyEmailCode } from './email-codes';
import { countMailRequest } from './mail-limits';

type ResetServices = Pick<Services, 'db' | 'clock' | 'live' | 'guessLimiter'>;

async function findResetTarget({ db }: ResetServices, kind: AccountKind, email: string) {
  const { verifiedId } = await findEmailHolders(db, kind, email);
  return { accountId: verifiedId, purpose: 'reset_password', email } as const;
}

/** Runs the same statements for every address. Only a verified one receives mail. */
export async function requestPasswordReset(
  services: ResetServices,
  kind: AccountKind,
  email: string,
  clientAddress: string,
): Promise<void> {
  await countMailRequest(services, { email, requester: email, clientAddress });
  const target = await findResetTarget(services, kind, email);
  await enqueueEmailCode(services.db, target, services.clock.now());
}

/** Ends every session and starts none, so the next sign-in still needs its second step. */
export async function completePasswordReset(
  services: ResetServices,
  kind: AccountKind,
  { email, code, newPassword }: PasswordReset,
  clientAddress: string,
): Promise<void> {
  const target = await findResetTarget(services, kind, email);
  const storedCode = await verifyEmailCode(services, target, code, clientAddress);
  await assertUncommonPassword('newPassword', newPassword);
  const passwordHash = await hashPassword(newPassword);

  const { accountId } = storedCode;
  const context = { actor: { kind, id: accountId }, now: services.clock.now() };
  await services.db.transaction(async (transaction) => {
    await lockAccount(transaction, accountId);
    await consumeEmailCode(transaction, storedCode);
    await storePassword(transaction, accountId, passwordHash);
    await transaction.delete(sessions).where(eq(sessions.accountId, accountId));
    await recordAccountEvent(transaction, context, 'account.resetPassword');
  });
  services.live.publish(getAccessTopic(accountId));
}
