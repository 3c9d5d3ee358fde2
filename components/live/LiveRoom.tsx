import { openSettings } from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LiveSession } from '@/domain/studio/liveSession';
import { useLiveCamera } from '@/hooks/useBroadcast';
import { useCaptureAccess } from '@/hooks/useCaptureAccess';

import { MediaError, MediaLoadingScreen, MediaScreen } from '../studio/MediaScreen';
import { BackButton } from '../ui/BackButton';
import { Screen, ScrollBody } from '../ui/Screen';
import { StateMessage } from '../ui/StateMessage';
import { BroadcastScreen } from './BroadcastScreen';

function CameraGate({ session, onRetry }: { session: LiveSession; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const camera = useLiveCamera();
  if (camera === 'opening') return <MediaLoadingScreen />;
  if (camera !== 'failed') return <BroadcastScreen session={session} camera={camera} />;
  return (
    <MediaScreen topBar={<BackButton variant="scrim" />}>
      <MediaError message={t('studio.cameraFailedMessage')} onRetry={onRetry} />
    </MediaScreen>
  );
}

/** Gets the permissions and opens the camera for the owner of a session that has not ended. */
export function LiveRoom({ session }: { session: LiveSession }): ReactNode {
  const { t } = useTranslation();
  const access = useCaptureAccess({ needsMicrophone: true });
  const [attemptCount, setAttemptCount] = useState(0);

  if (access === 'asking') return <MediaLoadingScreen />;
  if (access === 'granted') {
    return <CameraGate key={attemptCount} session={session} onRetry={() => setAttemptCount(attemptCount + 1)} />;
  }
  return (
    <Screen title={t('live.title')}>
      <ScrollBody>
        <StateMessage
          icon="videoOff"
          tone="warning"
          title={t('studio.accessDenied')}
          message={t('live.accessDeniedMessage')}
          action={{ icon: 'settings', label: t('common.openSettings'), onPress: openSettings }}
        />
      </ScrollBody>
    </Screen>
  );
}
