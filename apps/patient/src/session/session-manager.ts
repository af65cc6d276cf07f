import { createTokenSource } from '@portal/api-client';
import type { Session } from '@portal/domain';
import { atom, type createStore } from 'jotai';
import type { AppServices } from '../ports/app-services';
import { wipeAccountStorage } from '../storage/account-storage';
import { type Account, openAccount } from './account';
import { readStoredSession, removeStoredSession, writeStoredSession } from './stored-session';

type SessionState =
  { status: 'restoring' | 'signedOut' | 'expired' } | { status: 'signedIn'; account: Account };

export const sessionStateAtom = atom<SessionState>({ status: 'restoring' });

export interface SessionManager {
  restoreSession(): Promise<void>;
  startSession(session: Session): Promise<void>;
  /** Wipes the account's data from the device. It needs no network. */
  signOut(): Promise<void>;
}

export function createSessionManager(
  services: AppServices,
  appStore: ReturnType<typeof createStore>,
): SessionManager {
  function findOpenAccount(): Account | undefined {
    const state = appStore.get(sessionStateAtom);
    return state.status === 'signedIn' ? state.account : undefined;
  }

  /** Keeps the account's storage, so that its drafts and unsent messages survive. */
  async function expireSession(account: Account): Promise<void> {
    appStore.set(sessionStateAtom, { status: 'expired' });
    await removeStoredSession(services);
    await account.close();
  }

  async function activateSession(session: Session): Promise<void> {
    // A refresh can finish after sign-out, and must then not touch the next account's session.
    const isCurrent = () => findOpenAccount() === account;
    const tokenSource = createTokenSource({
      session,
      refreshSession: (refreshToken) => services.auth.refreshSession(refreshToken),
      async saveSession(refreshed) {
        if (isCurrent()) await writeStoredSession(services, refreshed);
      },
      onSessionExpired() {
        if (isCurrent()) void expireSession(account);
      },
    });
    const account: Account = await openAccount(services, session.user, tokenSource);
    appStore.set(sessionStateAtom, { status: 'signedIn', account });
  }

  return {
    async restoreSession() {
      try {
        const session = await readStoredSession(services);
        if (session) await activateSession(session);
      } finally {
        if (!findOpenAccount()) appStore.set(sessionStateAtom, { status: 'signedOut' });
      }
    },
    async startSession(session) {
      await writeStoredSession(services, session);
      await activateSession(session);
    },
    async signOut() {
      const account = findOpenAccount();
      const session = await readStoredSession(services);
      await removeStoredSession(services);
      appStore.set(sessionStateAtom, { status: 'signedOut' });
      await account?.close();
      await wipeAccountStorage(services);
      // Without a network, the server's session runs out unused: the device has no token left.
      if (session) await services.auth.signOut(session.refresh_token).catch(() => undefined);
    },
  };
}
