import { ProblemError, UnreachableError } from '@portal/api-client';
import { DEFAULT_LANGUAGE, type Language } from '@portal/domain';
import { ITEM_QUERIES } from '@portal/patient/src/features/appointments/cache';
import { PREFS_QUERY_KEY } from '@portal/patient/src/features/notifications/queries';
import type { Notifier } from '@portal/patient/src/ports/notifier';
import type { Account } from '@portal/patient/src/session/account';
import { PATIENTS_QUERY_KEY } from '@portal/patient/src/session/query-client';
import { sessionStateAtom } from '@portal/patient/src/session/session-manager';
import { matchQuery } from '@tanstack/react-query';
import type { createStore } from 'jotai';
import { nanoid } from 'nanoid/non-secure';
import type { NotificationCenter } from './notification-center';
import { listNewNotifications, listScheduledReminders } from './rules';
import { fetchSnapshot, type Snapshot } from './snapshot';

/** Every screen polls one of these, and a saved toggle or appointment updates one. */
const TRIGGER_QUERY_KEYS = [PATIENTS_QUERY_KEY, PREFS_QUERY_KEY, ITEM_QUERIES.queryKey];

/** Syncs whenever the app polls the API. Returns the function that stops. */
function watchAccount(
  account: Account,
  center: NotificationCenter,
  getLanguage: () => Language,
): () => void {
  let cachedSnapshot: Snapshot | undefined;
  let lastSync = Promise.resolve();
  let isSyncQueued = false;
  let isStopped = false;

  async function syncNotifications(): Promise<void> {
    const snapshot = await fetchSnapshot(account.api, getLanguage());
    if (isStopped) return;
    const notifications = listNewNotifications(cachedSnapshot, snapshot);
    cachedSnapshot = snapshot;
    for (const notification of notifications) await center.showNotification(notification);
    await center.replaceSchedule(listScheduledReminders(snapshot, account.clock.now()));
  }

  async function runQueuedSync(): Promise<void> {
    isSyncQueued = false;
    try {
      if (!isStopped) await syncNotifications();
    } catch (error) {
      // After a failed request the schedule stands, and the next poll retries.
      if (!(error instanceof ProblemError || error instanceof UnreachableError)) throw error;
    }
  }

  const unsubscribe = account.queryClient.getQueryCache().subscribe((event) => {
    if (isSyncQueued || event.type !== 'updated' || event.action.type !== 'success') return;
    if (!TRIGGER_QUERY_KEYS.some((queryKey) => matchQuery({ queryKey }, event.query))) return;
    isSyncQueued = true;
    lastSync = lastSync.then(runQueuedSync);
  });

  return () => {
    isStopped = true;
    unsubscribe();
    void lastSync.then(() => center.replaceSchedule([]));
  };
}

/** Stands in for the push service. `appStore` is the store that the entry passes to `createApp`. */
export function createLocalNotifier(
  appStore: ReturnType<typeof createStore>,
  center: NotificationCenter,
): Notifier {
  const pushToken = `local-${nanoid()}`;
  let currentLanguage: Language = DEFAULT_LANGUAGE;
  let stopWatching: (() => void) | undefined;

  appStore.sub(sessionStateAtom, () => {
    const session = appStore.get(sessionStateAtom);
    stopWatching?.();
    stopWatching =
      session.status === 'signedIn'
        ? watchAccount(session.account, center, () => currentLanguage)
        : undefined;
  });

  return {
    async register(language) {
      currentLanguage = language;
      return (await center.requestPermission(language)) ? { pushToken } : null;
    },
    onReceive: center.onReceive,
    dismissAll: center.dismissAll,
  };
}
