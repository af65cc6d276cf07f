import type { Session, SignUp } from '@portal/domain';
import { isInvalidInviteError } from '../../access/invite-access';
import type { Services } from '../../services';
import { assertInviteValid, findInviteHolder, redeemInvite } from '../patients/redeem-invite';
import { createEmailTakenError, insertAccount } from './accounts';
import { hashPassword } from './passwords';
import { startSession } from './sessions';

export async function signUp(
  services: Pick<Services, 'db' | 'clock' | 'accessTokens' | 'guessLimiter' | 'hashInviteCode'>,
  { email, password, inviteCode }: SignUp,
  clientAddress: string,
): Promise<Session> {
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

  const passwordHash = await hashPassword(password);
  return services.db.transaction(async (transaction) => {
    const account = await insertAccount(transaction, { kind: 'patient', email, passwordHash }, now);
    await redeemInvite(transaction, { accountId: account.id, codeHash, now });
    return startSession({ ...services, db: transaction }, account);
  });
}
