import { DEFAULT_LANGUAGE, type Language } from '@portal/domain';
import { ITEM_QUERIES, LIST_QUERIES } from '@portal/patient/src/features/appointments/cache';
import { PREFS_QUERY_KEY } from '@portal/patient/src/features/notifications/queries';
import type { Notifier } from '@portal/patient/src/ports/notifier';
import type { Account } from '@portal/patient/src/session/account';
import { PATIENTS_QUERY_KEY } from '@portal/patient/src/session/query-client';
import { signedInAccountAtom } from '@portal/patient/src/session/session-manager';
import { createSerialQueue } from '@portal/patient/src/storage/serial-queue';
import { matchQuery, type QueryKey } from '@tanstack/react-query';
import type { createStore } from 'jotai';
import { nanoid } from 'nanoid/non-secure';
import { listNewNotifications } from './new-items';
import type { NotificationCenter } from './notification-center';
import { listCachedReminders, refreshReminderQueries } from './reminders';
import { fetchSnapshot, type Snapshot } from './snapshot';

/** Every screen polls one of these, and a saved toggle or appointment updates one. */
const POLL_TRIGGER_KEYS = [PATIENTS_QUERY_KEY, PREFS_QUERY_KEY, ITEM_QUERIES.queryKey];
const SCHEDULE_TRIGGER_KEYS = [PATIENTS_QUERY_KEY, PREFS_QUERY_KEY, LIST_QUERIES.queryKey];

/** Returns a function that queues a run of `task`, unless one is already waiting to start. */
function coalesceRuns(task: () => Promise<void>): () => void {
  const queue = createSerialQueue();
  let isQueued = false;
  return () => {
    if (isQueued) return;
    isQueued = true;
    void queue.enqueue(() => {
      isQueued = false;
      return task();
    });
  };
}

function watchQueries({ queryClient }: Account, queryKeys: QueryKey[], onData: () => void) {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    if (queryKeys.some((queryKey) => matchQuery({ queryKey }, event.query))) onData();
  });
}

/** Stands in for the push service. `appStore` is the store that the entry passes to `createApp`. */
export function createLocalNotifier(
  appStore: ReturnType<typeof createStore>,
  center: NotificationCenter,
): Notifier {
  const pushToken = `local-${nanoid()}`;
  const findAccount = () => appStore.get(signedInAccountAtom);
  let currentLanguage: Language = DEFAULT_LANGUAGE;
  let lastSnapshot: Snapshot | undefined;
  let unsubscribers: (() => void)[] = [];

  const updateSchedule = coalesceRuns(async () => {
    const account = findAccount();
    await center.replaceSchedule(account ? listCachedReminders(account, currentLanguage) : []);
  });

  const pollApi = coalesceRuns(async () => {
    const account = findAccount();
    if (!account) return;
    void refreshReminderQueries(account);
    // After a failed request, the next poll reports the new items.
    const snapshot = await fetchSnapshot(account.api, currentLanguage).catch(() => undefined);
    if (!snapshot || account !== findAccount()) return;
    const notifications = listNewNotifications(lastSnapshot, snapshot);
    lastSnapshot = snapshot;
    for (const notification of notifications) await center.showNotification(notification);
  });

  appStore.sub(signedInAccountAtom, () => {
    const account = findAccount();
    lastSnapshot = undefined;
    for (const unsubscribe of unsubscribers) unsubscribe();
    unsubscribers = account
      ? [
          watchQueries(account, POLL_TRIGGER_KEYS, pollApi),
          watchQueries(account, SCHEDULE_TRIGGER_KEYS, updateSchedule),
        ]
      : [];
    updateSchedule();
  });

  return {
    async register(language) {
      currentLanguage = language;
      updateSchedule();
      return (await center.requestPermission(language)) ? { pushToken } : null;
    },
    onReceive: center.onReceive,
    dismissAll: center.dismissAll,
  };
}
