import { SECOND_MS } from '@portal/domain';
import { createSigner, createVerifier, TokenError } from 'fast-jwt';
import { LRUCache } from 'lru-cache';
import type { AccountKind } from '../db/schema/auth';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
const MAX_CACHED_TOKENS = 10_000;

export interface TokenSubject {
  kind: AccountKind;
  accountId: string;
  sessionId: string;
}

interface Claims {
  aud: AccountKind;
  sub: string;
  sid: string;
  iat: number;
  exp: number;
}

export interface AccessTokens {
  sign(subject: TokenSubject, now: Date): string;
  /** Returns undefined for a forged, malformed or expired token. */
  verify(token: string, now: Date): TokenSubject | undefined;
}

export function createAccessTokens(key: Buffer): AccessTokens {
  const signClaims = createSigner<Claims>({ key, algorithm: 'HS256' });
  // fast-jwt reads the system time, so expiry is checked below against the injected clock.
  const verifySignature: (token: string) => Claims = createVerifier({
    key,
    algorithms: ['HS256'],
    ignoreExpiration: true,
  });
  // Caches only the signature check. Expiry and the session are checked on every request.
  const claimsByToken = new LRUCache<string, Claims>({
    max: MAX_CACHED_TOKENS,
    memoMethod: (token) => verifySignature(token),
  });

  return {
    sign({ kind, accountId, sessionId }, now) {
      const iat = Math.floor(now.getTime() / SECOND_MS);
      const exp = iat + ACCESS_TOKEN_LIFETIME_SECONDS;
      return signClaims({ aud: kind, sub: accountId, sid: sessionId, iat, exp });
    },
    verify(token, now) {
      try {
        const { aud, sub, sid, exp } = claimsByToken.memo(token);
        const isCurrent = now.getTime() < exp * SECOND_MS;
        return isCurrent ? { kind: aud, accountId: sub, sessionId: sid } : undefined;
      } catch (error) {
        if (error instanceof TokenError) return undefined;
        throw error;
      }
    },
  };
}
