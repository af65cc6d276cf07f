import { ANDROID_CHANNEL_IDS, type Language } from '@portal/domain';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createTranslator } from '../src/locales/translator';
import type { Notifier } from '../src/ports/notifier';

/** Without a handler, a notification that arrives in the foreground is not shown. */
const FOREGROUND_HANDLER: Notifications.NotificationHandler = {
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
};

/** For a channel that exists, this changes only its name. */
async function createAndroidChannels(language: Language): Promise<void> {
  const t = createTranslator(language);
  for (const channelId of ANDROID_CHANNEL_IDS) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name: t(`notifications.labels.${channelId}`),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

export interface PhoneNotifier extends Notifier {
  /** Resolves to whether notifications are allowed. It needs no push service. */
  requestPermission: (language: Language) => Promise<boolean>;
}

export function createPhoneNotifier(): PhoneNotifier {
  let hasPrompted = false;
  let channelLanguage: Language | undefined;
  let lastDeviceToken: unknown;
  let lastTapId: string | undefined;

  Notifications.setNotificationHandler(FOREGROUND_HANDLER);

  // Android reports "denied" before its first prompt too, so the status cannot decide whether to
  // prompt. Each launch asks once, and the system shows nothing after a final answer.
  async function requestPermission(language: Language): Promise<boolean> {
    // Android 13 and later show no prompt until a channel exists.
    if (Platform.OS === 'android' && language !== channelLanguage) {
      await createAndroidChannels(language);
      channelLanguage = language;
    }
    if (hasPrompted) return (await Notifications.getPermissionsAsync()).granted;
    hasPrompted = true;
    return (await Notifications.requestPermissionsAsync()).granted;
  }

  return {
    requestPermission,

    async register(language) {
      if (!(await requestPermission(language))) return null;
      // The library reads the project id from `extra.eas.projectId` in the app config.
      const { data: pushToken } = await Notifications.getExpoPushTokenAsync();
      return { pushToken, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    },

    onReceive(listener) {
      function reportTap({ notification: { request } }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        // The tap that launched the app can arrive both as the last response and as an event.
        if (request.identifier === lastTapId) return;
        lastTapId = request.identifier;
        listener({ action: 'tapped', data: request.content.data });
      }

      const tapSubscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      const deliverySubscription = Notifications.addNotificationReceivedListener(({ request }) => {
        listener({ action: 'delivered', data: request.content.data });
      });
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      return () => {
        tapSubscription.remove();
        deliverySubscription.remove();
      };
    },

    onTokenChange(listener) {
      const subscription = Notifications.addPushTokenListener((token) => {
        // Every token request emits this event, so reporting an unchanged token would loop.
        if (token.data === lastDeviceToken) return;
        lastDeviceToken = token.data;
        listener();
      });
      return () => subscription.remove();
    },

    dismissAll: Notifications.dismissAllNotificationsAsync,
  };
}
