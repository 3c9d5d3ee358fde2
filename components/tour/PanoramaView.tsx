import { Suspense, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/tokens';
import { getFieldOfView } from '@/domain/studio/panorama';
import type { TourContent, TourRoom, ViewDirection } from '@/domain/studio/vrTour';
import { MINUTE_MS } from '@/domain/time';
import { useServices } from '@/lib/services/context';
import type { LabeledHotspot, TourEvent, TourWebViewHandle } from '@/lib/studio/tourMessages';

import { MediaError, MediaSpinner } from '../studio/MediaScreen';
import { IconButton } from '../ui/Button';

const LOAD_TIMEOUT_MS = MINUTE_MS;

interface PanoramaViewProps {
  tour: TourContent;
  room: TourRoom;
  onHotspotPress: (targetRoomId: string) => void;
  onPanoramaPress?: (direction: ViewDirection) => void;
}

interface LoadResult {
  panoramaUrl: string;
  status: 'ready' | 'failed';
  hasGyroscope?: boolean;
}

function listRoomHotspots({ rooms, hotspots }: TourContent, roomId: string): LabeledHotspot[] {
  return hotspots.flatMap((hotspot) => {
    const targetRoom = hotspot.roomId === roomId && rooms.find(({ id }) => id === hotspot.targetRoomId);
    return targetRoom ? { ...hotspot, label: targetRoom.name } : [];
  });
}

function PanoramaPage({
  tour,
  room,
  onHotspotPress,
  onPanoramaPress,
  onRetry,
}: PanoramaViewProps & { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const { TourWebView, deviceFiles } = useServices();
  const webViewRef = useRef<TourWebViewHandle>(null);
  const [isPageLoaded, setIsPageLoaded] = useState(false);
  const [loadResult, setLoadResult] = useState<LoadResult>();
  const [isGyroscopeOn, setIsGyroscopeOn] = useState(false);
  const { id: roomId, panoramaUrl, aspectRatio } = room;
  const status = loadResult?.panoramaUrl === panoramaUrl ? loadResult.status : 'loading';

  useEffect(() => {
    if (!isPageLoaded) return;
    let isCurrent = true;
    deviceFiles.readBase64(panoramaUrl).then(
      (imageBase64) => {
        if (!isCurrent) return;
        webViewRef.current?.sendCommand({
          type: 'showPanorama',
          panoramaUrl,
          imageBase64,
          ...getFieldOfView(aspectRatio),
        });
      },
      () => isCurrent && setLoadResult({ panoramaUrl, status: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [isPageLoaded, deviceFiles, panoramaUrl, aspectRatio]);

  useEffect(() => {
    if (status !== 'loading') return;
    const timer = setTimeout(() => setLoadResult({ panoramaUrl, status: 'failed' }), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, panoramaUrl]);

  // The page starts each panorama without hotspots or gyroscope, so both are sent after every `loadResult`.
  useEffect(() => {
    if (status !== 'ready') return;
    webViewRef.current?.sendCommand({ type: 'setHotspots', hotspots: listRoomHotspots(tour, roomId) });
    webViewRef.current?.sendCommand({ type: 'setGyroscope', isEnabled: isGyroscopeOn });
  }, [loadResult, status, tour, roomId, isGyroscopeOn]);

  function handleEvent(event: TourEvent): void {
    switch (event.type) {
      case 'pageLoaded':
        return setIsPageLoaded(true);
      case 'panoramaLoaded':
        return setLoadResult({ ...event, status: 'ready' });
      case 'failed':
        return setLoadResult({ panoramaUrl, status: 'failed' });
      case 'gyroscopeStopped':
        return setIsGyroscopeOn(false);
      case 'hotspotPressed':
        return onHotspotPress(event.targetRoomId);
      case 'panoramaPressed':
        return onPanoramaPress?.(event.direction);
    }
  }

  return (
    <>
      <Suspense>
        <TourWebView ref={webViewRef} onEvent={handleEvent} />
      </Suspense>
      {status === 'loading' && <MediaSpinner />}
      {status === 'failed' && <MediaError message={t('studio.tour.loadFailed')} onRetry={onRetry} />}
      {status === 'ready' && loadResult?.hasGyroscope && (
        <View style={styles.gyroscopeButton}>
          <IconButton
            icon="compass"
            variant={isGyroscopeOn ? 'white' : 'scrim'}
            label={t(isGyroscopeOn ? 'studio.tour.gyroscopeOff' : 'studio.tour.gyroscopeOn')}
            onPress={() => setIsGyroscopeOn(!isGyroscopeOn)}
          />
        </View>
      )}
    </>
  );
}

/** Shows one room of a tour, and fills its parent. Retry mounts a new web view, because its process may have died. */
export function PanoramaView(props: PanoramaViewProps): ReactNode {
  const [attemptCount, setAttemptCount] = useState(0);
  return <PanoramaPage key={attemptCount} {...props} onRetry={() => setAttemptCount(attemptCount + 1)} />;
}

const styles = StyleSheet.create({ gyroscopeButton: { position: 'absolute', top: '50%', right: spacing.lg } });
