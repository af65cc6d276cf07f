import {
  type ApiClient,
  createApiClient,
  createInactivityTimer,
  createServerClock,
  createStaffAuthClient,
  createTokenSource,
  getBackoffDelayMs,
  type InactivityTimer,
  isTransientError,
  type ServerClock,
  type TokenSource,
} from '@portal/api-client';
import type { Session, SignIn } from '@portal/domain';
import type { QueryClient } from '@tanstack/react-query';
import { createQueryClient } from './query-client';
import {
  clearConsoleStorage,
  loadTokens,
  removeTokens,
  STORAGE_PREFIX,
  storeTokens,
} from './storage';

export interface StaffSession {
  apiUrl: string;
  api: ApiClient;
  tokenSource: TokenSource;
  clock: ServerClock;
  signOut: () => void;
}

export type SignedOutStatus = 'signedOut' | 'expired' | 'timedOut';
type SessionStatus = { status: 'signedIn'; session: StaffSession } | { status: SignedOutStatus };
type SessionState = SessionStatus & { queryClient: QueryClient };

export type PasswordResetClient = Pick<
  ReturnType<typeof createStaffAuthClient>,
  'requestPasswordReset' | 'resetPassword'
>;

export interface SessionManager {
  inactivityTimer: InactivityTimer;
  passwordResetClient: PasswordResetClient;
  getState: () => SessionState;
  subscribe: (listener: () => void) => () => void;
  signIn: (credentials: SignIn) => Promise<void>;
}

export function createSessionManager(apiUrl: string): SessionManager {
  const auth = createStaffAuthClient(apiUrl);
  const inactivityTimer = createInactivityTimer(window, `${STORAGE_PREFIX}last-activity`);
  const listeners = new Set<() => void>();
  let state: SessionState = { status: 'signedOut', queryClient: createQueryClient() };

  /** Replaces the query cache too, so that no data passes from one sign-in to the next. */
  function setStatus(status: SessionStatus): void {
    state.queryClient.clear();
    state = { ...status, queryClient: createQueryClient() };
    for (const listener of listeners) listener();
  }

  /** Retries while the tab is open, because the network is often still down right after sleep. */
  function revokeSession(tokens: Session, retryIndex = 0): void {
    auth.signOut(tokens.refresh_token).catch((error: unknown) => {
      if (!isTransientError(error)) return;
      setTimeout(() => revokeSession(tokens, retryIndex + 1), getBackoffDelayMs(retryIndex));
    });
  }

  function startSession(tokens: Session): void {
    let hasEnded = false;

    function endSession(status: SignedOutStatus): void {
      if (hasEnded) return;
      hasEnded = true;
      inactivityTimer.stop();
      removeTokens();
      setStatus({ status });
    }

    function signOut(): void {
      endSession('signedOut');
      clearConsoleStorage();
      revokeSession(tokens);
    }

    function timeOutSession(): void {
      endSession('timedOut');
      revokeSession(tokens);
    }

    if (inactivityTimer.hasTimedOut()) {
      timeOutSession();
      return;
    }
    inactivityTimer.start(timeOutSession);

    const tokenSource = createTokenSource({
      session: tokens,
      refreshSession: auth.refreshSession,
      saveSession(refreshedTokens) {
        if (!hasEnded) storeTokens(refreshedTokens);
        return Promise.resolve();
      },
      onSessionExpired: () => endSession('expired'),
    });
    const clock = createServerClock();
    const api = createApiClient({ baseUrl: apiUrl, tokenSource });
    api.use({ onResponse: ({ response }) => clock.recordResponse(response) });
    storeTokens(tokens);
    setStatus({ status: 'signedIn', session: { apiUrl, api, tokenSource, clock, signOut } });
  }

  const storedTokens = loadTokens();
  if (storedTokens) startSession(storedTokens);

  return {
    passwordResetClient: auth,
    inactivityTimer,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async signIn(credentials) {
      const tokens = await auth.signIn(credentials);
      inactivityTimer.reset();
      startSession(tokens);
    },
  };
}
