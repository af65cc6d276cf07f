import type {
  LocalNotification,
  NotificationCenter,
} from '@portal/dev-notifier/notification-center';
import type { NotificationEvent } from '@portal/patient/src/ports/notifier';
import { atom, createStore } from 'jotai';

/** `setTimeout` fires at once for a longer delay. A later sync schedules such a reminder. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** Newest first. */
export const deliveredNotificationsAtom = atom<LocalNotification[]>([]);

export interface BrowserNotificationCenter extends NotificationCenter {
  store: ReturnType<typeof createStore>;
  tapNotification: (notification: LocalNotification) => void;
  dismissNotification: (notification: LocalNotification) => void;
}

export function createBrowserNotificationCenter(): BrowserNotificationCenter {
  const store = createStore();
  const listeners = new Set<(event: NotificationEvent) => void>();
  let timers: number[] = [];

  function emitEvent(event: NotificationEvent): void {
    for (const listener of listeners) listener(event);
  }

  function showNotification(notification: LocalNotification): void {
    store.set(deliveredNotificationsAtom, (delivered) => [notification, ...delivered]);
    emitEvent({ action: 'delivered', data: notification.data });
  }

  function dismissNotification(notification: LocalNotification): void {
    store.set(deliveredNotificationsAtom, (delivered) =>
      delivered.filter((other) => other !== notification),
    );
  }

  return {
    store,
    showNotification,
    dismissNotification,
    tapNotification(notification) {
      dismissNotification(notification);
      emitEvent({ action: 'tapped', data: notification.data });
    },
    requestPermission: () => Promise.resolve(true),
    replaceSchedule(notifications) {
      for (const timer of timers) window.clearTimeout(timer);
      timers = notifications
        .filter(({ delayMs }) => delayMs <= MAX_TIMEOUT_MS)
        .map((reminder) => window.setTimeout(() => showNotification(reminder), reminder.delayMs));
    },
    onReceive(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    dismissAll() {
      store.set(deliveredNotificationsAtom, []);
      return Promise.resolve();
    },
  };
}
