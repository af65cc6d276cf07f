import { assertSuccess, getBackoffDelayMs } from '@portal/api-client';
import type { Language } from '@portal/domain';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { atom } from 'jotai';
import type { Notifier } from '../../ports/notifier';
import type { Account } from '../../session/account';

export const isPermissionDeniedAtom = atom(false);

/** Keeps the device's push token registered for this session. Returns the function that stops. */
export function startDeviceRegistration(
  account: Account,
  notifier: Notifier,
  language: Language,
): () => void {
  let registeredToken: string | undefined;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function registerDevice(): Promise<void> {
    const registration = await notifier.register(language);
    // A late request would take the token from the account that signed in next.
    if (isStopped) return;
    account.atomStore.set(isPermissionDeniedAtom, registration === null);
    if (registration === null || registration.pushToken === registeredToken) return;
    await assertSuccess(account.api.POST('/devices', { body: registration }));
    registeredToken = registration.pushToken;
    failureCount = 0;
  }

  function registerWithRetry(): void {
    registerDevice().catch(() => {
      if (isStopped) return;
      clearTimeout(retryTimer);
      retryTimer = setTimeout(registerWithRetry, getBackoffDelayMs(failureCount));
      failureCount += 1;
    });
  }

  const unsubscribers = [
    notifier.onTokenChange?.(registerWithRetry),
    // The user may have changed the permission in the system settings.
    focusManager.subscribe((isFocused) => {
      if (isFocused) registerWithRetry();
    }),
    onlineManager.subscribe((isOnline) => {
      if (isOnline) registerWithRetry();
    }),
  ];
  registerWithRetry();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    for (const unsubscribe of unsubscribers) unsubscribe?.();
  };
}
