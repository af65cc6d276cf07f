import { addMilliseconds, DAY_MS, HOUR_MS, type Session } from '@portal/domain';
import { and, eq, gt, inArray, type SQL } from 'drizzle-orm';
import { recordAccountEvent } from '../../access/audit';
import { createUnauthenticatedError } from '../../access/credentials';
import { createRandomToken, hashSha256 } from '../../access/secrets';
import type { Database } from '../../db/database';
import { createId } from '../../db/ids';
import { type AccountKind, accounts, refreshTokens, sessions } from '../../db/schema/auth';
import { getAccessTopic } from '../../live/topics';
import type { Services } from '../../services';
import { type Account, accountColumns, getAccount } from './accounts';
import { parseUserAgent } from './user-agent';

type SessionServices = Pick<Services, 'db' | 'accessTokens' | 'revocationTokens' | 'clock'>;
type SignOutServices = Pick<Services, 'db' | 'live' | 'clock'>;

const SESSION_LIFETIMES = {
  patient: { idleMs: 30 * DAY_MS, absoluteMs: 180 * DAY_MS },
  staff: { idleMs: 12 * HOUR_MS, absoluteMs: 12 * HOUR_MS },
  // A closed tab cannot sign out. One in use refreshes its token about every 15 minutes.
  browser: { idleMs: HOUR_MS, absoluteMs: 12 * HOUR_MS },
};

function getSessionExpiry(
  kind: AccountKind,
  { createdAt, isBrowser }: { createdAt: string; isBrowser: boolean },
  now: Date,
): string {
  const { idleMs, absoluteMs } = SESSION_LIFETIMES[isBrowser ? 'browser' : kind];
  const idleExpiry = addMilliseconds(now, idleMs);
  const absoluteExpiry = addMilliseconds(createdAt, absoluteMs);
  return idleExpiry < absoluteExpiry ? idleExpiry : absoluteExpiry;
}

/** Includes the account kind, so that a staff token is unknown on patient routes and vice versa. */
function hashRefreshToken(kind: AccountKind, refreshToken: string): string {
  return hashSha256(`${kind}:${refreshToken}`);
}

async function issueTokens(
  { db, accessTokens, revocationTokens, clock }: SessionServices,
  { id, kind, email }: Account,
  sessionId: string,
  predecessorHash: string | null,
): Promise<Session> {
  const refreshToken = createRandomToken();
  await db
    .insert(refreshTokens)
    .values({ hash: hashRefreshToken(kind, refreshToken), sessionId, predecessorHash });
  return {
    access_token: accessTokens.sign({ kind, accountId: id, sessionId }, clock.now()),
    refresh_token: refreshToken,
    revocation_token: revocationTokens.sign(sessionId),
    user: { id, email },
  };
}

export async function startSession(
  services: SessionServices,
  account: Account,
  userAgent: string,
): Promise<Session> {
  const now = services.clock.now();
  const session = {
    id: createId('session'),
    accountId: account.id,
    createdAt: now.toISOString(),
    ...parseUserAgent(userAgent),
  };
  const expiresAt = getSessionExpiry(account.kind, session, now);
  await services.db.insert(sessions).values({ ...session, expiresAt });
  return issueTokens(services, account, session.id, null);
}

/** An expired session has already ended, so it gets no audit row and is left to the cleanup. */
async function deleteSession(
  { db, live, clock }: SignOutServices,
  filter: SQL,
  action: 'account.signOut' | 'account.tokenReused',
): Promise<void> {
  const now = clock.now();
  const accountId = await db.transaction(async (transaction) => {
    const [ended] = await transaction
      .delete(sessions)
      .where(and(filter, gt(sessions.expiresAt, now.toISOString())))
      .returning({ accountId: sessions.accountId });
    if (!ended) return undefined;
    const { id, kind } = await getAccount(transaction, ended.accountId);
    await recordAccountEvent(transaction, { actor: { id, kind }, now }, action);
    return id;
  });
  if (accountId) live.publish(getAccessTopic(accountId));
}

/** A condition on `sessions`. */
function hasIssuedToken(db: Database, tokenHash: string): SQL {
  const sessionIds = db
    .select({ id: refreshTokens.sessionId })
    .from(refreshTokens)
    .where(eq(refreshTokens.hash, tokenHash));
  return inArray(sessions.id, sessionIds);
}

/** Ends the session that `revocationToken` names. An unknown token is not an error. */
export async function revokeSession(
  services: SignOutServices & Pick<Services, 'revocationTokens'>,
  revocationToken: string,
): Promise<void> {
  const sessionId = services.revocationTokens.verify(revocationToken);
  if (sessionId === undefined) return;
  await deleteSession(services, eq(sessions.id, sessionId), 'account.signOut');
}

/** Ends the session that issued `refreshToken`. An unknown token is not an error. */
export function endSession(
  services: SignOutServices,
  kind: AccountKind,
  refreshToken: string,
): Promise<void> {
  const tokenHash = hashRefreshToken(kind, refreshToken);
  return deleteSession(services, hasIssuedToken(services.db, tokenHash), 'account.signOut');
}

/** Returns undefined when the token is unknown, expired or superseded. */
function rotateRefreshToken(
  services: SessionServices & Pick<Services, 'floodLimiter'>,
  tokenHash: string,
) {
  const now = services.clock.now();
  return services.db.transaction(async (transaction) => {
    const [found] = await transaction
      .select({ token: refreshTokens, session: sessions, account: accountColumns })
      .from(refreshTokens)
      .innerJoin(sessions, eq(sessions.id, refreshTokens.sessionId))
      .innerJoin(accounts, eq(accounts.id, sessions.accountId))
      .where(and(eq(refreshTokens.hash, tokenHash), gt(sessions.expiresAt, now.toISOString())))
      .for('no key update', { of: sessions });
    if (!found) return undefined;

    const { token, session, account } = found;
    const isRetry = token.hash === session.lastUsedTokenHash;
    const isSuccessor = token.predecessorHash === session.lastUsedTokenHash;
    if (!isRetry && !isSuccessor) return undefined;
    await services.floodLimiter.countRequest('refresh', session.id);

    const expiresAt = getSessionExpiry(account.kind, session, now);
    await transaction
      .update(sessions)
      .set({ lastUsedTokenHash: tokenHash, refreshedAt: now.toISOString(), expiresAt })
      .where(eq(sessions.id, session.id));
    return issueTokens({ ...services, db: transaction }, account, session.id, tokenHash);
  });
}

/**
 * A refresh token works until one of its successors is first used, so a lost response signs
 * nobody out. Use after that means that two parties hold the session, and ends it.
 */
export async function refreshSession(
  services: SessionServices & Pick<Services, 'live' | 'floodLimiter'>,
  kind: AccountKind,
  refreshToken: string,
): Promise<Session> {
  const tokenHash = hashRefreshToken(kind, refreshToken);
  const session = await rotateRefreshToken(services, tokenHash);
  if (session) return session;
  await deleteSession(services, hasIssuedToken(services.db, tokenHash), 'account.tokenReused');
  throw createUnauthenticatedError();
}
