import { CameraView, type CameraRecordingOptions } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, sizes } from '@/constants/tokens';
import { MAX_VIDEO_BYTES, MAX_VIDEO_DURATION_SEC, VIDEO_LIMITS } from '@/domain/studio/video';
import { SECOND_MS } from '@/domain/time';
import { useCaptureAccess } from '@/hooks/useCaptureAccess';
import { useNow } from '@/hooks/useNow';
import { formatTimer } from '@/lib/format/dates';
import { playSelectionHaptic } from '@/lib/haptics';
import type { VideoFile } from '@/lib/studio/videoClip';
import { createStyles } from '@/lib/theme';

import { BackButton } from '../ui/BackButton';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Screen, ScrollBody } from '../ui/Screen';
import { StateMessage } from '../ui/StateMessage';
import { Touchable } from '../ui/Touchable';
import { useAction, type Action } from '../ui/useAction';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { MediaLoadingScreen, MediaScreen, MediaSpinner } from './MediaScreen';

/** A recording of the maximum duration stays under the size limit at this rate. iOS applies it only with a codec. */
const BITS_PER_SECOND = 6_000_000;
const RECORDING_OPTIONS: CameraRecordingOptions = {
  maxDuration: MAX_VIDEO_DURATION_SEC,
  maxFileSize: MAX_VIDEO_BYTES,
  codec: 'avc1',
};

interface VideoRecorderProps {
  onRecorded: (file: VideoFile) => Promise<void>;
  onOpenGallery: Action;
}

function RecordingTimer({ startedAt }: { startedAt: number }): ReactNode {
  const elapsedSec = Math.max(0, useNow(SECOND_MS / 4) - startedAt) / SECOND_MS;
  return <Badge tone="alertFill" label={`${formatTimer(elapsedSec)} / ${formatTimer(MAX_VIDEO_DURATION_SEC)}`} />;
}

function Viewfinder({
  onRecorded,
  onOpenGallery,
  onFailure,
}: VideoRecorderProps & { onFailure: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [isFrontCamera, setIsFrontCamera] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [startedAt, setStartedAt] = useState<number | null>(null);
  const isRecording = startedAt !== null;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const { runAction: startRecording, isPending } = useAction(async () => {
    playSelectionHaptic();
    setStartedAt(Date.now());
    const file = await cameraRef.current?.recordAsync(RECORDING_OPTIONS).finally(() => setStartedAt(null));
    // Leaving the screen also ends the recording, and then the file is discarded.
    if (file && cameraRef.current) await onRecorded(file);
  });
  // Covers the time after the stop too, while the clip is being read.
  useDiscardGuard(isPending);

  const topBar = (
    <>
      <BackButton variant="scrim" />
      <Row fill justify="center">
        {isRecording ? (
          <RecordingTimer startedAt={startedAt} />
        ) : (
          <Badge tone="scrim" label={t('studio.video.limits', VIDEO_LIMITS)} />
        )}
      </Row>
      <IconButton
        icon={isTorchOn ? 'zap' : 'zapOff'}
        variant={isTorchOn ? 'white' : 'scrim'}
        label={t(isTorchOn ? 'studio.video.torchOff' : 'studio.video.torchOn')}
        disabled={isFrontCamera}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
    </>
  );
  // Switching the camera stops a recording, so the side buttons wait for its end.
  const sideButton = { variant: 'scrim', size: sizes.button, disabled: isPending } as const;
  const bottomBar = (
    <Row justify="space-evenly">
      <IconButton {...sideButton} icon="images" label={t('studio.video.chooseFromGallery')} onPress={onOpenGallery} />
      <Touchable
        label={t(isRecording ? 'studio.video.stopRecording' : 'studio.video.startRecording')}
        disabled={!isReady}
        onPress={isRecording ? () => cameraRef.current?.stopRecording() : startRecording}
        style={styles.shutter}
      >
        <View style={[styles.recordMark, isRecording && styles.stopMark]} />
      </Touchable>
      <IconButton
        {...sideButton}
        icon="switchCamera"
        label={t('studio.flipCamera')}
        onPress={() => setIsFrontCamera(!isFrontCamera)}
      />
    </Row>
  );

  return (
    <MediaScreen topBar={topBar} bottomBar={bottomBar}>
      <CameraView
        ref={cameraRef}
        mode="video"
        videoQuality="1080p"
        videoBitrate={BITS_PER_SECOND}
        facing={isFrontCamera ? 'front' : 'back'}
        enableTorch={isTorchOn && !isFrontCamera}
        responsiveOrientationWhenOrientationLocked
        onCameraReady={() => setIsReady(true)}
        onMountError={onFailure}
        style={styles.camera}
      />
      {(!isReady || (isPending && !isRecording)) && <MediaSpinner />}
    </MediaScreen>
  );
}

/** Shows the camera, or offers the gallery when the camera cannot be used. */
export function VideoRecorder(props: VideoRecorderProps): ReactNode {
  const { t } = useTranslation();
  const access = useCaptureAccess({ needsMicrophone: true });
  const [hasFailed, setHasFailed] = useState(false);

  if (access === 'asking') return <MediaLoadingScreen />;
  if (access === 'granted' && !hasFailed) return <Viewfinder {...props} onFailure={() => setHasFailed(true)} />;

  const retryAction = { label: t('common.retry'), onPress: () => setHasFailed(false) };
  const settingsAction = { label: t('common.openSettings'), onPress: openSettings };
  return (
    <Screen title={t('studio.video.title')}>
      <ScrollBody>
        <StateMessage
          icon="videoOff"
          tone="warning"
          title={t(hasFailed ? 'studio.cameraFailed' : 'studio.accessDenied')}
          message={t(hasFailed ? 'studio.cameraFailedMessage' : 'studio.video.accessDeniedMessage')}
          action={{ icon: 'images', label: t('studio.video.chooseFromGallery'), onPress: props.onOpenGallery }}
          secondaryAction={hasFailed ? retryAction : settingsAction}
        />
      </ScrollBody>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  camera: { flex: 1 },
  shutter: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.onFill,
  },
  recordMark: { width: 60, height: 60, borderRadius: radius.pill, backgroundColor: colors.alertFill },
  stopMark: { width: 30, height: 30, borderRadius: radius.small },
}));
