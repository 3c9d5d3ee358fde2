import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { convertDeviceFix } from '@/domain/listings/location';

import type { Coordinates } from './types';

const FIX_TIMEOUT_MS = 15_000;

export type LocationFailure = 'denied' | 'unavailable';

/** Asks for the permission and returns the phone's position in GCJ-02, or the reason why there is none. */
export async function readDeviceLocation(timeoutMs = FIX_TIMEOUT_MS): Promise<Coordinates | LocationFailure> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return 'denied';
    const timeout = new Promise<null>((resolve) => (timer = setTimeout(() => resolve(null), timeoutMs)));
    const fix = await Promise.race([getCurrentPositionAsync({ accuracy: Accuracy.High }), timeout]);
    return fix ? convertDeviceFix(fix.coords) : 'unavailable';
  } catch {
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
}
