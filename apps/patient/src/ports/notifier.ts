import type { DeviceRegistration, Language } from '@portal/domain';

export interface NotificationEvent {
  /** `delivered` is reported only while the app is in the foreground. */
  action: 'delivered' | 'tapped';
  /** The payload as it arrived, unparsed. */
  data: unknown;
}

/** Each `on` method returns the function that unsubscribes. */
export interface Notifier {
  /**
   * Resolves to null when permission is denied, and rejects when no token is available, as when
   * offline. The app calls it on every return to the foreground, so it prompts at most once.
   * `language` is for text that the device holds, such as the names of Android's channels.
   */
  register: (language: Language) => Promise<DeviceRegistration | null>;
  /** The first listener also receives the tap that launched the app. */
  onReceive: (listener: (event: NotificationEvent) => void) => () => void;
  /** Absent when the token never changes. */
  onTokenChange?: (listener: () => void) => () => void;
  /** Removes the delivered notifications from the device. */
  dismissAll: () => Promise<void>;
}
