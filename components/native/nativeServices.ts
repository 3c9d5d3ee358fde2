import { shareAsync } from 'expo-sharing';
import { lazy } from 'react';
import { Appearance } from 'react-native';

import { deviceFiles } from '@/lib/services/deviceFiles';
import { createNetworkStore } from '@/lib/services/network';
import { createNotifications } from '@/lib/services/notifications';
import { secureStore } from '@/lib/services/secureStore';
import type { Services } from '@/lib/services/types';

import { NativeDateTimePicker } from './NativeDateTimePicker';

/** Builds the services that are the same on every phone build. Render lazy components inside `Suspense`. */
export function createNativeServices(): Omit<Services, 'firebase' | 'mediaStore'> {
  return {
    network: createNetworkStore(),
    secureStore,
    deviceFiles,
    notifications: createNotifications(),
    shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
    setColorScheme: Appearance.setColorScheme,
    PinMap: lazy(() => import('./NativePinMap')),
    DateTimePicker: NativeDateTimePicker,
    TourWebView: lazy(() => import('./NativeTourWebView')),
    sampleVideo: async (uri, positions) => (await import('@/lib/services/sampleVideo')).sampleVideo(uri, positions),
    openLiveCamera: async () => (await import('./nativeLiveCamera')).openNativeLiveCamera(),
  };
}
