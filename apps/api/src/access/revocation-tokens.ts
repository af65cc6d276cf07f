import { timingSafeEqual } from 'node:crypto';
import { createKeyedHasher } from './secrets';

/** A signed session id. It names no account, and its holder can only end that session. */
export interface RevocationTokens {
  sign(sessionId: string): string;
  /** Returns the session id, or undefined for a forged or malformed token. */
  verify(token: string): string | undefined;
}

export function createRevocationTokens(appSecret: string): RevocationTokens {
  const createSignature = createKeyedHasher(appSecret, 'revocation-token');
  const signSessionId = (sessionId: string) => `${sessionId}.${createSignature(sessionId)}`;
  return {
    sign: signSessionId,
    verify(token) {
      const [sessionId = ''] = token.split('.');
      const actual = Buffer.from(token);
      const expected = Buffer.from(signSessionId(sessionId));
      const isValid = actual.length === expected.length && timingSafeEqual(actual, expected);
      return isValid ? sessionId : undefined;
    },
  };
}
