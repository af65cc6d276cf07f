import type { Session, SignIn } from '@portal/domain';
import { and, eq, sql } from 'drizzle-orm';
import { type AccountKind, accounts } from '../../db/schema/auth';
import { staffMembers } from '../../db/schema/practices';
import { ApiError } from '../../http/api-error';
import type { Services } from '../../services';
import { verifyPassword } from './passwords';
import { startSession } from './sessions';

const isNotDeactivated = sql`not exists (
  select from ${staffMembers}
  where ${staffMembers.accountId} = ${accounts.id} and not ${staffMembers.active})`;

export async function signIn(
  services: Pick<Services, 'db' | 'clock' | 'accessTokens' | 'guessLimiter'>,
  kind: AccountKind,
  { email, password }: SignIn,
  clientAddress: string,
): Promise<Session> {
  const limits = [
    { key: ['sign-in', kind, email, clientAddress], maxFailures: 10 },
    // Higher, so that someone on one other address cannot lock the owner out.
    { key: ['sign-in', kind, email], maxFailures: 25 },
    { key: ['sign-in', kind, clientAddress], maxFailures: 300 },
  ];
  const account = await services.guessLimiter.checkGuess(limits, async () => {
    const [candidate] = await services.db
      .select()
      .from(accounts)
      .where(and(eq(accounts.email, email), eq(accounts.kind, kind), isNotDeactivated));
    return (await verifyPassword(password, candidate?.passwordHash)) ? candidate : undefined;
  });
  if (!account) throw new ApiError('invalid_credentials', 'email or password is incorrect.');
  return startSession(services, account);
}
