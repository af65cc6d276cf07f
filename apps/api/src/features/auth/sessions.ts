import { addMilliseconds, DAY_MS, HOUR_MS, type Session } from '@portal/domain';
import { and, eq, gt, inArray, type SQL } from 'drizzle-orm';
import { createUnauthenticatedError } from '../../access/credentials';
import { createRandomToken, hashSha256 } from '../../access/secrets';
import { createId } from '../../db/ids';
import { type AccountKind, accounts, refreshTokens, sessions } from '../../db/schema/auth';
import { getAccessTopic } from '../../live/topics';
import type { Services } from '../../services';
import { type Account, accountColumns } from './accounts';

type SessionServices = Pick<Services, 'db' | 'accessTokens' | 'revocationTokens' | 'clock'>;

const SESSION_LIFETIMES: Record<AccountKind, { idleMs: number; absoluteMs: number }> = {
  patient: { idleMs: 30 * DAY_MS, absoluteMs: 180 * DAY_MS },
  staff: { idleMs: 12 * HOUR_MS, absoluteMs: 12 * HOUR_MS },
};

function getSessionExpiry(kind: AccountKind, createdAt: string, now: Date): string {
  const { idleMs, absoluteMs } = SESSION_LIFETIMES[kind];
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

export async function startSession(services: SessionServices, account: Account): Promise<Session> {
  const now = services.clock.now();
  const sessionId = createId('session');
  await services.db.insert(sessions).values({
    id: sessionId,
    accountId: account.id,
    createdAt: now.toISOString(),
    expiresAt: getSessionExpiry(account.kind, now.toISOString(), now),
  });
  return issueTokens(services, account, sessionId, null);
}

async function deleteSession({ db, live }: Pick<Services, 'db' | 'live'>, filter: SQL) {
  const [ended] = await db
    .delete(sessions)
    .where(filter)
    .returning({ accountId: sessions.accountId });
  if (ended) live.publish(getAccessTopic(ended.accountId));
}

/** Ends the session that `revocationToken` names. An unknown token is not an error. */
export async function revokeSession(
  services: Pick<Services, 'db' | 'live' | 'revocationTokens'>,
  revocationToken: string,
): Promise<void> {
  const sessionId = services.revocationTokens.verify(revocationToken);
  if (sessionId !== undefined) await deleteSession(services, eq(sessions.id, sessionId));
}

/** Ends the session that issued `refreshToken`. An unknown token is not an error. */
export async function endSession(
  services: Pick<Services, 'db' | 'live'>,
  kind: AccountKind,
  refreshToken: string,
): Promise<void> {
  const sessionIds = services.db
    .select({ id: refreshTokens.sessionId })
    .from(refreshTokens)
    .where(eq(refreshTokens.hash, hashRefreshToken(kind, refreshToken)));
  await deleteSession(services, inArray(sessions.id, sessionIds));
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

    const expiresAt = getSessionExpiry(account.kind, session.createdAt, now);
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
  const session = await rotateRefreshToken(services, hashRefreshToken(kind, refreshToken));
  if (session) return session;
  await endSession(services, kind, refreshToken);
  throw createUnauthenticatedError();
}
