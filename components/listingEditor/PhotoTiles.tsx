import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, radius, spacing } from '@/constants/tokens';
import type { ListingPhoto } from '@/domain/listings/listingMedia';
import { useConnectionStatus } from '@/hooks/useConnection';
import { useRetryUploads } from '@/hooks/useRetryUploads';
import { useCombinedUpload } from '@/hooks/useUploads';
import { createStyles, useTheme } from '@/lib/theme';

import { Badge } from '../ui/Badge';
import { Icon, type IconName } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Photo } from '../ui/Photo';
import { ProgressBar } from '../ui/Progress';
import type { LabeledAction } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useAction } from '../ui/useAction';

interface PhotoTileProps extends LabeledAction {
  photo: ListingPhoto;
  isCover?: boolean;
}

export function PhotoTile({ photo, label, isCover, onPress }: PhotoTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const upload = useCombinedUpload([photo.url, photo.thumbnailUrl]);
  const isOffline = useConnectionStatus() === 'offline';
  const status = upload.status === 'uploading' && isOffline ? 'waiting' : upload.status;

  return (
    <Touchable label={label} aria-valuetext={t(`listingEditor.photos.statuses.${status}`)} onPress={onPress}>
      <Photo uri={photo.thumbnailUrl} style={[styles.tile, styles.photo]}>
        {(status === 'uploading' || status === 'failed') && (
          <View style={[StyleSheet.absoluteFill, styles.scrim]}>
            {status === 'failed' ? (
              <Icon name="cloudAlert" color="onFill" />
            ) : (
              <ProgressBar progress={upload.progress} width={48} />
            )}
          </View>
        )}
        {status === 'waiting' && (
          <View style={[styles.scrim, styles.waitingMark]}>
            <Icon name="cloudOff" size={12} color="onFill" />
          </View>
        )}
        {isCover && (
          <View style={styles.coverMark}>
            <Badge tone="scrim" label={t('listingEditor.photos.cover')} />
          </View>
        )}
      </Photo>
    </Touchable>
  );
}

export function AddPhotoTile({ icon, label, onPress }: LabeledAction & { icon: IconName }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { runAction, isPending } = useAction(onPress);
  return (
    <Touchable label={label} aria-busy={isPending} onPress={runAction} style={[styles.tile, styles.addTile]}>
      {isPending ? <ActivityIndicator color={colors.brand} /> : <Icon name={icon} size={22} color="brand" />}
      <Text variant="captionStrong" color="brand" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

export function FailedUploadsNotice({ uris }: { uris: string[] }): ReactNode {
  const { t } = useTranslation();
  const retryUploads = useRetryUploads();
  if (useCombinedUpload(uris).status !== 'failed') return null;
  const action = { label: t('common.retry'), onPress: () => retryUploads(uris) };
  return <Notice tone="error" icon="cloudAlert" message={t('listingEditor.photos.uploadFailed')} action={action} />;
}

const useStyles = createStyles((colors) => ({
  tile: { width: '100%', aspectRatio: 1, borderRadius: radius.control },
  // The drag gesture belongs to the tile, not to the image inside it.
  photo: { pointerEvents: 'none' },
  addTile: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs, backgroundColor: colors.brandTint },
  scrim: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  waitingMark: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.pill,
  },
  coverMark: { position: 'absolute', bottom: spacing.xs, left: spacing.xs },
}));
