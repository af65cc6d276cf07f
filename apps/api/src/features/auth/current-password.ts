import type { SignIn } from '@portal/domain';
import { and, type SQL } from 'drizzle-orm';
import type { ActorContext } from '../../access/scopes';
import type { Database } from '../../db/database';
import { type AccountKind, accounts } from '../../db/schema/auth';
import { ApiError } from '../../http/api-error';
import type { Services } from '../../services';
import { getAccount, holdsEmail } from './accounts';
import { verifyPassword } from './passwords';

export function createWrongPasswordError(): ApiError {
  return new ApiError('wrong_password', 'currentPassword is incorrect.');
}

/** Re-authenticates the caller, and returns the stored hash that `password` matches. */
export async function assertCurrentPassword(
  { db, guessLimiter }: Pick<Services, 'db' | 'guessLimiter'>,
  { actor }: ActorContext,
  password: string,
): Promise<string> {
  const { passwordHash } = await getAccount(db, actor.id);
  const limits = [{ key: ['current-password', actor.id], maxFailures: 10 }];
  const matchedHash = await guessLimiter.checkGuess(limits, async () =>
    (await verifyPassword(password, passwordHash)) ? passwordHash : undefined,
  );
  if (matchedHash === undefined) throw createWrongPasswordError();
  return matchedHash;
}

/**
 * An address can have a verified and an unverified account. Every failure computes two hashes, so
 * that timing does not reveal how many exist. `filter` is a further condition on `accounts`.
 */
export async function findAccountByPassword(
  db: Database,
  kind: AccountKind,
  { email, password }: Pick<SignIn, 'email' | 'password'>,
  filter?: SQL,
) {
  const [first, second] = await db
    .select()
    .from(accounts)
    .where(and(holdsEmail(kind, email), filter))
    .orderBy(accounts.emailVerifiedAt);
  for (const candidate of [first, second]) {
    if (await verifyPassword(password, candidate?.passwordHash)) return candidate;
  }
  return undefined;
}
