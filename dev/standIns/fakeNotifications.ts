import type { Notifications, PermissionStatus, Reminder } from '@/lib/services/types';

export interface FakeNotifications extends Notifications {
  state: { permission: PermissionStatus; promptAnswer: PermissionStatus; deviceToken: string; reminders: Reminder[] };
  /** Taps a notification. Called before the app listens, it acts as the notification that launched the app. */
  openUrl: (url: string) => void;
}

export function createFakeNotifications(deviceToken: string): FakeNotifications {
  const state: FakeNotifications['state'] = {
    permission: 'granted',
    promptAnswer: 'granted',
    deviceToken,
    reminders: [],
  };
  let listener: ((url: string) => void) | undefined;
  let launchUrl: string | undefined;

  return {
    state,
    openUrl(url) {
      if (listener) listener(url);
      else launchUrl = url;
    },
    getPermission: async () => state.permission,
    async requestPermission() {
      if (state.permission === 'undetermined') state.permission = state.promptAnswer;
      return state.permission;
    },
    async revokeDeviceToken() {
      state.deviceToken = `${state.deviceToken}-renewed`;
    },
    getDeviceToken: async () => state.deviceToken,
    async setReminders(reminders) {
      state.reminders = reminders;
    },
    watchOpenedUrl(onOpen) {
      listener = onOpen;
      if (launchUrl) onOpen(launchUrl);
      launchUrl = undefined;
      return () => {
        listener = undefined;
      };
    },
  };
}
