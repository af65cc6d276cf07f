import { eq } from 'drizzle-orm';
import { practiceKeys } from '../db/schema/practices';
import { bind, defineStatement } from '../db/statements';
import type { Clock } from '../clock';
import type { Database } from '../db/database';
import { ApiError } from '../http/api-error';
import type { AccessTokens } from './access-tokens';
import { hashSha256 } from './secrets';

export const PRACTICE_KEY_PREFIX = 'pk_';

/** Whose tokens a route accepts. */
export type Audience = 'public' | 'patient' | 'staff';

/** What a bearer token proves. The route's policy checks that it has not been revoked. */
export type Credential =
  | { type: 'anonymous' }
  | { type: 'session'; accountId: string; sessionId: string }
  | { type: 'key'; keyId: string };

export function createUnauthenticatedError(): ApiError {
  return new ApiError('unauthenticated', 'The token is missing, invalid, expired or revoked.');
}

const selectKeyByHash = defineStatement((db) =>
  db
    .select({ id: practiceKeys.id })
    .from(practiceKeys)
    .where(eq(practiceKeys.hash, bind('hash')))
    .prepare('select_key_by_hash'),
);

export async function authenticateToken(
  { db, accessTokens, clock }: { db: Database; accessTokens: AccessTokens; clock: Clock },
  audience: Audience,
  token: string | undefined,
): Promise<Credential> {
  if (audience === 'public') return { type: 'anonymous' };
  if (token === undefined) throw createUnauthenticatedError();

  if (audience === 'staff' && token.startsWith(PRACTICE_KEY_PREFIX)) {
    const [key] = await selectKeyByHash(db).execute({ hash: hashSha256(token) });
    if (!key) throw createUnauthenticatedError();
    return { type: 'key', keyId: key.id };
  }

  const subject = accessTokens.verify(token, clock.now());
  if (subject?.kind !== audience) throw createUnauthenticatedError();
  return { type: 'session', accountId: subject.accountId, sessionId: subject.sessionId };
}
