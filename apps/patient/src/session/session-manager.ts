import { createTokenSource } from '@portal/api-client';
import type { Session } from '@portal/domain';
import { atom, type createStore } from 'jotai';
import type { AppServices } from '../ports/app-services';
import { wipeAccountStorage } from '../storage/account-storage';
import { createSerialQueue } from '../storage/serial-queue';
import { type Account, openAccount } from './account';
import type { SessionRevoker } from './session-revoker';
import { readStoredSession, removeStoredSession, writeStoredSession } from './stored-session';

type SessionState =
  | { status: 'restoring' | 'signedOut' | 'expired' | 'timedOut' }
  | { status: 'signedIn'; account: Account };

export const sessionStateAtom = atom<SessionState>({ status: 'restoring' });

export const signedInAccountAtom = atom((get) => {
  const state = get(sessionStateAtom);
  return state.status === 'signedIn' ? state.account : undefined;
});

export interface SessionManager {
  restoreSession(): Promise<void>;
  startSession(session: Session): Promise<void>;
  /** Wipes the account's data from the device. The server's session ends once there is a network. */
  signOut(): Promise<void>;
}

export function createSessionManager(
  services: AppServices,
  appStore: ReturnType<typeof createStore>,
  revoker: SessionRevoker,
): SessionManager {
  const { inactivityTimer } = services;
  // A sign-in waits for the previous sign-out, whose wipe would otherwise delete its data.
  const transitionQueue = createSerialQueue();
  const findOpenAccount = () => appStore.get(signedInAccountAtom);

  /** Keeps the account's storage, so that its drafts and unsent messages survive. */
  async function expireSession(account: Account): Promise<void> {
    inactivityTimer?.stop();
    appStore.set(sessionStateAtom, { status: 'expired' });
    await transitionQueue.enqueue(async () => {
      await removeStoredSession(services);
      await account.close();
    });
  }

  /** Keeps the storage as an expiry does, and ends the server's session as a sign-out does. */
  async function timeOutSession(revocationToken: string): Promise<void> {
    const account = findOpenAccount();
    appStore.set(sessionStateAtom, { status: 'timedOut' });
    await transitionQueue.enqueue(async () => {
      await revoker.enqueueToken(revocationToken);
      await removeStoredSession(services);
      await account?.close();
    });
  }

  function activateAccount(account: Account): void {
    inactivityTimer?.start(() => void timeOutSession(account.revocationToken));
    appStore.set(sessionStateAtom, { status: 'signedIn', account });
  }

  async function openSession(session: Session): Promise<Account> {
    // A refresh can finish after sign-out, and must then not touch the next account's session.
    const isCurrent = () => findOpenAccount() === account;
    const tokenSource = createTokenSource({
      session,
      refreshSession: (refreshToken) => services.auth.refreshSession(refreshToken),
      async saveSession(refreshed) {
        if (isCurrent())
          await transitionQueue.enqueue(() => writeStoredSession(services, refreshed));
      },
      onSessionExpired() {
        if (isCurrent()) void expireSession(account);
      },
    });
    const account: Account = await openAccount(services, session, tokenSource);
    return account;
  }

  return {
    async restoreSession() {
      try {
        const session = await readStoredSession(services);
        if (!session) return;
        if (inactivityTimer?.hasTimedOut()) {
          await timeOutSession(session.revocation_token);
          return;
        }
        const account = await openSession(session);
        account.appLock.lock();
        activateAccount(account);
      } finally {
        const isRestoring = appStore.get(sessionStateAtom).status === 'restoring';
        if (isRestoring) appStore.set(sessionStateAtom, { status: 'signedOut' });
      }
    },
    startSession: (session) =>
      transitionQueue.enqueue(async () => {
        inactivityTimer?.reset();
        await writeStoredSession(services, session);
        activateAccount(await openSession(session));
      }),
    signOut() {
      const account = findOpenAccount();
      inactivityTimer?.stop();
      appStore.set(sessionStateAtom, { status: 'signedOut' });
      return transitionQueue.enqueue(async () => {
        if (account) await revoker.enqueueToken(account.revocationToken);
        await removeStoredSession(services);
        await account?.close();
        services.unloadWarning?.setEnabled(false);
        await wipeAccountStorage(services);
      });
    },
  };
}
