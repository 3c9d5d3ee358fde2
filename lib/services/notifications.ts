import * as ExpoNotifications from 'expo-notifications';

import { i18n } from '../i18n';
import type { Notifications } from './types';

const CHANNEL_ID = 'default';

/** Android 13 shows the permission prompt only once a channel exists. On iOS this does nothing. */
async function createChannel(): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('common.notificationChannel'),
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

export function createNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => (await ExpoNotifications.getPermissionsAsync()).status,
    async requestPermission() {
      await createChannel();
      return (await ExpoNotifications.requestPermissionsAsync()).status;
    },
    getDeviceToken: () =>
      ExpoNotifications.getDevicePushTokenAsync().then(
        (token) => String(token.data),
        () => null,
      ),
    async revokeDeviceToken() {
      await ExpoNotifications.dismissAllNotificationsAsync();
      await ExpoNotifications.unregisterForNotificationsAsync();
    },
    async setReminders(reminders) {
      await createChannel();
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      for (const { id, title, body, url, at } of reminders) {
        await ExpoNotifications.scheduleNotificationAsync({
          identifier: id,
          content: { title, body, data: { url } },
          trigger: { type: ExpoNotifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
        });
      }
    },
    watchOpenedUrl(onOpen) {
      function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
        const url = response?.notification.request.content.data?.url;
        if (typeof url !== 'string') return;
        ExpoNotifications.clearLastNotificationResponse();
        onOpen(url);
      }

      handleResponse(ExpoNotifications.getLastNotificationResponse());
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
