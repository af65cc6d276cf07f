import type { NotificationCenter } from '@portal/dev-notifier/notification-center';
import { createPhoneNotifier } from '@portal/patient/phone/notifier';
import * as Notifications from 'expo-notifications';

/** Uses local notifications only: in Expo Go on Android, every push token call throws. */
export function createPhoneNotificationCenter(): NotificationCenter {
  const { requestPermission, onReceive, dismissAll } = createPhoneNotifier();
  return {
    requestPermission,
    onReceive,
    dismissAll,
    async showNotification({ channelId, ...content }) {
      await Notifications.scheduleNotificationAsync({ content, trigger: { channelId } });
    },
    async replaceSchedule(notifications) {
      await Notifications.cancelAllScheduledNotificationsAsync();
      for (const { channelId, delayMs, ...content } of notifications) {
        await Notifications.scheduleNotificationAsync({
          content,
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: Date.now() + delayMs,
            channelId,
          },
        });
      }
    },
  };
}
