import type { Session, SignUp } from '@portal/domain';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { accounts } from '../../db/schema/auth';
import { grants, invites } from '../../db/schema/patients';
import { ApiError } from '../../http/api-error';
import type { Services } from '../../services';
import { assertInviteValid, redeemInvite } from '../patients/redeem-invite';
import { createEmailTakenError, insertAccount } from './accounts';
import { hashPassword } from './passwords';
import { startSession } from './sessions';

async function wasRedeemedBy(db: Database, codeHash: string, email: string): Promise<boolean> {
  const matches = await db
    .select({ id: grants.id })
    .from(invites)
    .innerJoin(grants, eq(grants.inviteId, invites.id))
    .innerJoin(accounts, eq(accounts.id, grants.accountId))
    .where(and(eq(invites.codeHash, codeHash), eq(accounts.email, email)));
  return matches.length > 0;
}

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
    // A retry after a lost response should lead to Sign in, not to a request for a new code.
    const isInvalidCode = error instanceof ApiError && error.code === 'invalid_invite_code';
    const isRetry = isInvalidCode && (await wasRedeemedBy(services.db, codeHash, email));
    throw isRetry ? createEmailTakenError() : error;
  }

  const passwordHash = await hashPassword(password);
  return services.db.transaction(async (transaction) => {
    const account = await insertAccount(transaction, { kind: 'patient', email, passwordHash }, now);
    await redeemInvite(transaction, { accountId: account.id, codeHash, now });
    return startSession({ ...services, db: transaction }, account);
  });
}
