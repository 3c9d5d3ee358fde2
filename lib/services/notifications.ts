import * as ExpoNotifications from 'expo-notifications';

import { i18n } from '../i18n';
import type { Notifications, PermissionStatus } from './types';

/** Equals `defaultChannel` in app.config.ts. */
const CHANNEL_ID = 'default';

/** Android 13 shows the permission prompt only once a channel exists. On iOS this does nothing. */
async function createChannel(): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('common.notificationChannel'),
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

/** Android 13 reports `denied` before the first prompt, so only `canAskAgain` tells whether the prompt will show. */
function toPermissionStatus({
  status,
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): PermissionStatus {
  return !granted && canAskAgain ? 'undetermined' : status;
}

/** On iOS, `content.data` omits the top-level keys of an APNs payload. */
function readUrl({ content, trigger }: ExpoNotifications.NotificationRequest): unknown {
  return content.data?.url ?? (trigger && 'payload' in trigger ? trigger.payload?.url : undefined);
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
    getPermission: async () => toPermissionStatus(await ExpoNotifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannel();
      return toPermissionStatus(await ExpoNotifications.requestPermissionsAsync());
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
          content: { title, body, sound: true, data: { url } },
          trigger: { type: ExpoNotifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
        });
      }
    },
    watchOpenedUrl(onOpen) {
      function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
        const url = response && readUrl(response.notification.request);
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
