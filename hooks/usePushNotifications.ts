import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { registerDeviceContract, unregisterDeviceContract } from '@/domain/agents/contracts';
import { SECOND_MS } from '@/domain/time';
import { callFunction } from '@/lib/api/callables';
import { openAppUrl } from '@/lib/navigation';
import { useServices } from '@/lib/services/context';
import { usePushOffer } from '@/lib/stores/pushOffer';
import type { Account } from '@/lib/sync/account';

import { useAccount } from './useAccount';
import { useIsOnline } from './useConnection';

const DEVICE_TOKEN_QUERY_KEY = ['deviceToken'];
const WAS_OFFERED_STORAGE_KEY = 'wasPushPermissionOffered';
/** A key of the device, because it must outlast the account's storage. */
const NEEDS_REVOCATION_STORAGE_KEY = 'menpai/needsTokenRevocation';
const UNREGISTER_TIMEOUT_MS = 5 * SECOND_MS;

/** The token is read again on each return to the foreground, because it rotates and the permission can change. */
function useDeviceRegistration(): void {
  const { firebase, notifications } = useServices();
  const { data: token } = useQuery({
    queryKey: DEVICE_TOKEN_QUERY_KEY,
    queryFn: async () => ((await notifications.getPermission()) === 'granted' ? notifications.getDeviceToken() : null),
    staleTime: 0,
  });
  // A failed query stays stale, so the registration is repeated on the next reconnect or foreground.
  useQuery({
    queryKey: ['deviceRegistration', token],
    queryFn: token ? () => callFunction(firebase, registerDeviceContract, { token }) : skipToken,
    staleTime: Infinity,
  });
}

/** Registers the device token, and opens the route of each tapped notification. */
export function usePushNotifications(): void {
  const { notifications } = useServices();
  const { members } = useAccount();
  const { dismissAll: dismissSheets } = useBottomSheetModal();
  useDeviceRegistration();
  useEffect(
    () =>
      notifications.watchOpenedUrl((url) => {
        dismissSheets();
        members.includeOwnRecords();
        openAppUrl(url);
      }),
    [notifications, members, dismissSheets],
  );
}

/** Returns a function to call when pushes first become useful. It asks for the permission once, with the reason. */
export function useOfferPushPermission(): () => Promise<void> {
  const { notifications } = useServices();
  const { storage } = useAccount();
  return async () => {
    if ((await notifications.getPermission()) !== 'undetermined') return;
    if (await storage.readValue<boolean>(WAS_OFFERED_STORAGE_KEY)) return;
    usePushOffer.setState({ isOpen: true });
    await storage.writeValues({ [WAS_OFFERED_STORAGE_KEY]: true });
  };
}

/** Returns a function that shows the system prompt and registers the device if the agent allows it. */
export function useRequestPushPermission(): () => Promise<void> {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  return async () => {
    await notifications.requestPermission();
    void queryClient.invalidateQueries({ queryKey: DEVICE_TOKEN_QUERY_KEY });
  };
}

/** Returns a function that stops pushes to this device. It never rejects and takes at most `UNREGISTER_TIMEOUT_MS`. */
export function useUnregisterDevice(): () => Promise<void> {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  return async () => {
    const token = queryClient.getQueryData<string | null>(DEVICE_TOKEN_QUERY_KEY);
    if (!token || !isOnline) return;
    await callFunction(firebase, unregisterDeviceContract, { token }, UNREGISTER_TIMEOUT_MS).catch(() => undefined);
  };
}

/**
 * Invalidates the device token after a session, because the server keeps it when the sign-out is offline. Android's
 * call needs the network, so it is repeated at each start and on each reconnection until it succeeds.
 */
export function useDeviceTokenRevocation(account: Account | null | undefined): void {
  const { network, notifications } = useServices();
  useEffect(() => {
    if (account) AsyncStorage.setItem(NEEDS_REVOCATION_STORAGE_KEY, 'true').catch(() => undefined);
    if (account !== null) return;

    let isSignedOut = true;

    async function revokeToken(): Promise<void> {
      if (!(await AsyncStorage.getItem(NEEDS_REVOCATION_STORAGE_KEY)) || !isSignedOut) return;
      await notifications.revokeDeviceToken();
      // After a sign-in, the stored value belongs to the new session.
      if (isSignedOut) await AsyncStorage.removeItem(NEEDS_REVOCATION_STORAGE_KEY);
    }

    revokeToken().catch(() => undefined);
    const unsubscribe = network.subscribe(({ isOnline }) => {
      if (isOnline) revokeToken().catch(() => undefined);
    });
    return () => {
      isSignedOut = false;
      unsubscribe();
    };
  }, [account, network, notifications]);
}
