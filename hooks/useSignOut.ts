import { endAuthSession } from '@/lib/api/auth';
import { useServices } from '@/lib/services/context';

import { useAccount } from './useAccount';
import { useUnregisterDevice } from './usePushNotifications';

/** Returns a function that signs out and removes the account's data from the phone, unsent drafts included. */
export function useSignOut(): () => Promise<void> {
  const { firebase, notifications } = useServices();
  const account = useAccount();
  const unregisterDevice = useUnregisterDevice();
  return async () => {
    await unregisterDevice();
    await account.eraseDeviceData();
    await endAuthSession(firebase);
    // Erasing drafts changes the agenda, which schedules reminders again until the session has ended.
    await notifications.setReminders([]);
  };
}
