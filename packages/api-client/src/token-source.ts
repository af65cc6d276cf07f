import type { Session } from '@portal/domain';
import { hasProblemCode } from './errors';

export interface TokenSource {
  getAccessToken(): string;
  /** Replaces a token that the API refused. */
  renewAccessToken(refusedToken: string): Promise<string>;
}

interface TokenSourceOptions {
  session: Session;
  refreshSession: (refreshToken: string) => Promise<Session>;
  saveSession: (session: Session) => Promise<void>;
  /** Only the API's own 401 ends a session. A network error, 429 or 5xx never does. */
  onSessionExpired: () => void;
}

export function createTokenSource(options: TokenSourceOptions): TokenSource {
  let { session } = options;
  let sharedRefresh: Promise<void> | undefined;

  async function refreshTokens(): Promise<void> {
    const refreshed = await options.refreshSession(session.refresh_token);
    // Stored before use: once a successor is used, the stored predecessor would end the session.
    await options.saveSession(refreshed);
    session = refreshed;
    sharedRefresh = undefined;
  }

  function handleRefreshError(error: unknown): never {
    // An expiry stays shared, so that a late 401 cannot report it again after the next sign-in.
    if (hasProblemCode(error, 'unauthenticated')) options.onSessionExpired();
    else sharedRefresh = undefined;
    throw error;
  }

  return {
    getAccessToken: () => session.access_token,
    async renewAccessToken(refusedToken) {
      // Parallel 401s share one refresh, and a late one finds the token already replaced.
      if (refusedToken === session.access_token) {
        sharedRefresh ??= refreshTokens().catch(handleRefreshError);
        await sharedRefresh;
      }
      return session.access_token;
    },
  };
}
