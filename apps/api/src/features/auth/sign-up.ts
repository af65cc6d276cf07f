import type { Session, SignUp } from '@portal/domain';
import { isInvalidInviteError } from '../../access/invite-access';
import type { ClientInfo } from '../../http/route';
import type { Services } from '../../services';
import { consumeEmailCode } from '../account/email-codes';
import { assertInviteValid, findInviteHolder, redeemInvite } from '../patients/redeem-invite';
import { createEmailTakenError, insertAccount } from './accounts';
import { verifySignUpEmail } from './claim-email';
import { assertUncommonPassword } from './password-strength';
import { hashPassword } from './passwords';
import { startSession } from './sessions';

export async function signUp(
  services: Pick<
    Services,
    'db' | 'clock' | 'accessTokens' | 'revocationTokens' | 'guessLimiter' | 'hashInviteCode'
  >,
  form: SignUp,
  { clientAddress, userAgent }: ClientInfo,
): Promise<Session> {
  const { email, password, inviteCode } = form;
  const now = services.clock.now();
  const codeHash = services.hashInviteCode(inviteCode);
  try {
    await assertInviteValid(services, { codeHash, guesser: email, clientAddress, now });
  } catch (error) {
    if (!isInvalidInviteError(error)) throw error;
    // A retry after a lost response should lead to Sign in, not to a request for a new code.
    const holder = await findInviteHolder(services.db, codeHash, now);
    throw holder?.email === email ? createEmailTakenError() : error;
  }

  await assertUncommonPassword('password', password);
  const storedCode = await verifySignUpEmail(services, form, clientAddress);
  const emailVerifiedAt = storedCode && now.toISOString();
  const passwordHash = await hashPassword(password);
  return services.db.transaction(async (transaction) => {
    if (storedCode) await consumeEmailCode(transaction, storedCode);
    const account = await insertAccount(
      transaction,
      { kind: 'patient', email, emailVerifiedAt, passwordHash },
      now,
    );
    await redeemInvite(transaction, { accountId: account.id, codeHash, now });
    return startSession({ ...services, db: transaction }, account, userAgent);
  });
}
