import { useIsMutating, useMutation } from '@tanstack/react-query';
import { CameraView } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '@/constants/tokens';
import { MAX_PHOTO_COUNT } from '@/domain/listings/listing';
import type { ListingPhoto } from '@/domain/listings/listingMedia';
import { useCaptureAccess } from '@/hooks/useCaptureAccess';
import { playSelectionHaptic } from '@/lib/haptics';
import { translateError } from '@/lib/i18n/errorMessages';
import { createStyles } from '@/lib/theme';

import { Button, IconButton } from '../ui/Button';
import { FullScreenModal } from '../ui/FullScreenModal';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Photo } from '../ui/Photo';
import { StateMessage } from '../ui/StateMessage';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const CAPTURE_MUTATION_KEY = ['photoCapture'];

interface PhotoCameraProps {
  photos: ListingPhoto[];
  onCapture: (uri: string) => Promise<void>;
  onOpenGallery: () => Promise<void>;
  onClose: () => void;
}

function Viewfinder({
  photos,
  onCapture,
  onClose,
  onMountError,
}: PhotoCameraProps & { onMountError: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const lastPhoto = photos.at(-1);
  const isFull = photos.length >= MAX_PHOTO_COUNT;
  const capture = useMutation({
    mutationKey: CAPTURE_MUTATION_KEY,
    async mutationFn() {
      playSelectionHaptic();
      const picture = await cameraRef.current?.takePictureAsync();
      if (picture) await onCapture(picture.uri);
    },
  });

  return (
    <>
      <StatusBar style="light" />
      <Row justify="space-between" style={styles.bar}>
        <IconButton icon="x" variant="glass" label={t('common.close')} disabled={capture.isPending} onPress={onClose} />
        <Text variant="bodyStrong" color="onFill" aria-live="polite">
          {t('listingEditor.photos.count', { photoCount: photos.length, maxCount: MAX_PHOTO_COUNT })}
        </Text>
        <IconButton
          icon={isFlashOn ? 'zap' : 'zapOff'}
          variant="glass"
          label={t(isFlashOn ? 'listingEditor.camera.turnFlashOff' : 'listingEditor.camera.turnFlashOn')}
          onPress={() => setIsFlashOn(!isFlashOn)}
        />
      </Row>
      <Column justify="flex-end" style={styles.preview}>
        <CameraView
          ref={cameraRef}
          flash={isFlashOn ? 'on' : 'off'}
          responsiveOrientationWhenOrientationLocked
          onCameraReady={() => setIsReady(true)}
          onMountError={onMountError}
          style={StyleSheet.absoluteFill}
        />
        {capture.isError && (
          <Notice isBanner tone="error" icon="circleAlert" message={translateError(t, capture.error)} />
        )}
        {isFull && <Notice isBanner message={t('errors.tooManyPhotos')} />}
      </Column>
      <Row style={styles.bar}>
        <Row fill>{lastPhoto && <Photo uri={lastPhoto.thumbnailUrl} style={styles.lastPhoto} />}</Row>
        <Touchable
          label={t('listingEditor.camera.takePhoto')}
          disabled={!isReady || isFull || capture.isPending}
          onPress={() => capture.mutate()}
          style={styles.shutterRing}
        >
          <View style={styles.shutter} />
        </Touchable>
        <Row fill justify="flex-end">
          <Button size="small" label={t('common.done')} disabled={capture.isPending} onPress={onClose} />
        </Row>
      </Row>
    </>
  );
}

/** A full-screen camera that stays open between shots. Each shot joins the form at once. */
export function PhotoCamera(props: PhotoCameraProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const access = useCaptureAccess({ needsMicrophone: false });
  const [hasMountError, setHasMountError] = useState(false);
  const isBlocked = access === 'denied' || hasMountError;
  const isCapturing = useIsMutating({ mutationKey: CAPTURE_MUTATION_KEY }) > 0;

  /** Unmounting the camera cancels a shot that is being taken, so Android's back button waits like Close and Done. */
  function closeUnlessCapturing(): void {
    if (!isCapturing) props.onClose();
  }

  return (
    <FullScreenModal animationType="slide" onRequestClose={closeUnlessCapturing}>
      <Column
        fill
        justify="space-between"
        style={[isBlocked ? styles.page : styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        {access === 'granted' && !hasMountError && (
          <Viewfinder {...props} onMountError={() => setHasMountError(true)} />
        )}
        {isBlocked && (
          <>
            <Row style={styles.bar}>
              <IconButton icon="x" label={t('common.close')} onPress={props.onClose} />
            </Row>
            <StateMessage
              icon="cameraOff"
              title={t('listingEditor.camera.blocked')}
              message={t(hasMountError ? 'listingEditor.camera.unavailable' : 'listingEditor.camera.denied')}
              action={{ icon: 'image', label: t('listingEditor.camera.useGallery'), onPress: props.onOpenGallery }}
              secondaryAction={hasMountError ? undefined : { label: t('common.openSettings'), onPress: openSettings }}
            />
          </>
        )}
      </Column>
    </FullScreenModal>
  );
}

const useStyles = createStyles((colors) => ({
  page: { backgroundColor: colors.page },
  backdrop: { backgroundColor: colors.backdrop },
  bar: { padding: spacing.lg },
  preview: { width: '100%', aspectRatio: 3 / 4, flexShrink: 1, alignSelf: 'center' },
  lastPhoto: { width: 52, height: 52 },
  shutterRing: { padding: spacing.xs, borderWidth: 3, borderRadius: radius.pill, borderColor: colors.onFill },
  shutter: { width: 60, height: 60, borderRadius: radius.pill, backgroundColor: colors.onFill },
}));
