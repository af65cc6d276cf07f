import type { AndroidChannelId, Language, PushData } from '@portal/domain';
import type { Notifier } from '@portal/patient/src/ports/notifier';

export interface LocalNotification {
  title: string;
  body: string;
  data: PushData;
  channelId: AndroidChannelId;
}

export interface ScheduledNotification extends LocalNotification {
  delayMs: number;
}

/** Displays local notifications: the system does on a phone, and a tray does in a browser. */
export interface NotificationCenter extends Pick<Notifier, 'onReceive' | 'dismissAll'> {
  requestPermission: (language: Language) => Promise<boolean>;
  showNotification: (notification: LocalNotification) => Promise<void> | void;
  /** Cancels everything that was scheduled before. */
  replaceSchedule: (notifications: ScheduledNotification[]) => Promise<void> | void;
}
