import { useQuery } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';

import { useServices } from '@/lib/services/context';
import type { PermissionStatus } from '@/lib/services/types';

import { useRequestPushPermission } from './usePushNotifications';

interface NotificationPermission {
  status: PermissionStatus | undefined;
  /** Shows the system prompt or, once that has been answered, the system settings. */
  enableNotifications: () => Promise<void>;
}

/** The status is read again whenever the app returns to the foreground. */
export function useNotificationPermission(): NotificationPermission {
  const { notifications } = useServices();
  const requestPermission = useRequestPushPermission();
  const { data: status, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
    staleTime: 0,
  });

  async function enableNotifications(): Promise<void> {
    await (status === 'undetermined' ? requestPermission() : openSettings());
    await refetch();
  }

  return { status, enableNotifications };
}
