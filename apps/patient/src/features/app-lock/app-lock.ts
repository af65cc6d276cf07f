import { atom, type createStore } from 'jotai';
import { AppState, type AppStateStatus, Platform } from 'react-native';
import * as v from 'valibot';
import type { AuthenticationResult, Biometrics } from '../../ports/biometrics';
import type { AccountStorage } from '../../storage/account-storage';

const ENTRY_NAME = 'app-lock';

/** `covered` hides the content while the app is inactive, and ends without a prompt. */
type LockStatus = 'disabled' | 'unlocked' | 'covered' | 'locked';

export const lockStatusAtom = atom<LockStatus>('disabled');
export const hasUnlockFailedAtom = atom(false);

export interface AppLock {
  /** Takes effect only if the prompt succeeds, which proves that the user can unlock. */
  enable(promptMessage: string): Promise<AuthenticationResult>;
  disable(): Promise<void>;
  /** Does nothing while the lock is disabled. */
  lock(): void;
  unlock(promptMessage: string): Promise<void>;
  handleAppState(appState: AppStateStatus, promptMessage: string): void;
}

export async function loadAppLock(
  biometrics: Biometrics | undefined,
  storage: AccountStorage,
  atomStore: ReturnType<typeof createStore>,
): Promise<AppLock> {
  const getStatus = () => atomStore.get(lockStatusAtom);
  const setStatus = (status: LockStatus) => atomStore.set(lockStatusAtom, status);
  let isPromptOpen = false;
  let shouldPromptWhenActive = false;

  async function showPrompt(promptMessage: string): Promise<AuthenticationResult> {
    if (!biometrics) return 'failed';
    isPromptOpen = true;
    const result = await biometrics.authenticate(promptMessage).catch(() => 'failed' as const);
    isPromptOpen = false;
    // Android's passcode screen backgrounds the app. On iOS, `background` means that the user left.
    const hasUserLeft = Platform.OS === 'ios' && AppState.currentState === 'background';
    return hasUserLeft ? 'canceled' : result;
  }

  function lockApp(): void {
    if (getStatus() === 'disabled') return;
    setStatus('locked');
    // A state change that the prompt itself caused must not open another prompt.
    shouldPromptWhenActive = !isPromptOpen;
  }

  async function unlockApp(promptMessage: string): Promise<void> {
    if (isPromptOpen) return;
    shouldPromptWhenActive = false;
    const result = await showPrompt(promptMessage);
    atomStore.set(hasUnlockFailedAtom, result === 'failed');
    if (result === 'succeeded') setStatus('unlocked');
  }

  if (await storage.read(ENTRY_NAME, v.boolean())) setStatus('unlocked');

  return {
    async enable(promptMessage) {
      const result = await showPrompt(promptMessage);
      if (result === 'succeeded') {
        await storage.write(ENTRY_NAME, true);
        setStatus('unlocked');
      }
      return result;
    },
    async disable() {
      await storage.write(ENTRY_NAME, false);
      setStatus('disabled');
    },
    lock: lockApp,
    unlock: unlockApp,
    handleAppState(appState, promptMessage) {
      if (appState === 'background') lockApp();
      if (appState === 'inactive' && getStatus() === 'unlocked') setStatus('covered');
      if (appState === 'active' && getStatus() === 'covered') setStatus('unlocked');
      if (appState === 'active' && shouldPromptWhenActive) void unlockApp(promptMessage);
    },
  };
}
