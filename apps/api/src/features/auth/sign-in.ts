import type { Session, SignIn } from '@portal/domain';
import { type SQL, sql } from 'drizzle-orm';
import { recordAccountEvent } from '../../access/audit';
import { type AccountKind, accounts } from '../../db/schema/auth';
import { staffMembers } from '../../db/schema/practices';
import { ApiError } from '../../http/api-error';
import type { ClientInfo } from '../../http/route';
import type { Services } from '../../services';
import { consumeSignInCode, verifySignInCode } from '../two-step/sign-in-code';
import { holdsEmail, lockAccount } from './accounts';
import { findAccountByPassword } from './current-password';
import { startSession } from './sessions';

type SignInServices = Pick<
  Services,
  'db' | 'clock' | 'accessTokens' | 'revocationTokens' | 'guessLimiter' | 'twoStepCipher'
>;

/** A condition on `accounts`. It excludes deactivated staff and expired temporary passwords. */
function isSignInAllowed(now: Date): SQL {
  return sql`not exists (
    select from ${staffMembers}
    where ${staffMembers.accountId} = ${accounts.id}
      and (not ${staffMembers.active} or ${staffMembers.passwordExpiresAt} <= ${now}))`;
}

function createInvalidCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'email or password is incorrect.');
}

async function recordFailedSignIn({ db, clock }: SignInServices, kind: AccountKind, email: string) {
  const actors = await db
    .select({ kind: accounts.kind, id: accounts.id })
    .from(accounts)
    .where(holdsEmail(kind, email));
  for (const actor of actors) {
    await recordAccountEvent(db, { actor, now: clock.now() }, 'account.signInFailed');
  }
}

async function verifyCredentials(
  services: SignInServices,
  kind: AccountKind,
  credentials: SignIn,
  clientAddress: string,
) {
  const { email } = credentials;
  const limits = [
    { key: ['sign-in', kind, email, clientAddress], maxFailures: 10 },
    // Higher, so that someone on one other address cannot lock the owner out.
    { key: ['sign-in', kind, email], maxFailures: 25 },
    { key: ['sign-in', kind, clientAddress], maxFailures: 300 },
  ];
  let failureAudit = Promise.resolve();
  const account = await services.guessLimiter
    .checkGuess(limits, async () => {
      const filter = isSignInAllowed(services.clock.now());
      const match = await findAccountByPassword(services.db, kind, credentials, filter);
      if (match) return match;
      // Only an existing account gets an audit row. Writing it during the limiter's own writes
      // keeps that out of the response time. `finally` below reports its error.
      failureAudit = recordFailedSignIn(services, kind, email);
      failureAudit.catch(() => undefined);
      return undefined;
    })
    .finally(() => failureAudit);
  if (!account) throw createInvalidCredentialsError();
  return account;
}

export async function signIn(
  services: SignInServices,
  kind: AccountKind,
  credentials: SignIn,
  { clientAddress, userAgent }: ClientInfo,
): Promise<Session> {
  const account = await verifyCredentials(services, kind, credentials, clientAddress);
  const context = { actor: { kind, id: account.id }, now: services.clock.now() };
  const codeMatch = await verifySignInCode(services, context, credentials.code);

  return services.db.transaction(async (transaction) => {
    // A concurrent password change or enrollment must either end this session or refuse it.
    const { passwordHash } = await lockAccount(transaction, account.id);
    if (passwordHash !== account.passwordHash) throw createInvalidCredentialsError();
    await consumeSignInCode(transaction, context, codeMatch);
    await recordAccountEvent(transaction, context, 'account.signIn');
    return startSession({ ...services, db: transaction }, account, userAgent);
  });
}
