import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, spacing } from '@/constants/tokens';
import { isFullSphere } from '@/domain/studio/panorama';
import type { TourContent, TourRoom } from '@/domain/studio/vrTour';

import { UploadStatus } from '../studio/UploadStatus';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip, ChipScroller } from '../ui/Chip';
import { FormTextField } from '../ui/FormTextField';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { ActionSheet } from '../ui/OptionSheet';
import { Photo } from '../ui/Photo';
import type { Action } from '../ui/useAction';

const COMMON_ROOMS = [
  'livingRoom',
  'mainBedroom',
  'bedroom',
  'kitchen',
  'bathroom',
  'diningRoom',
  'study',
  'balcony',
] as const;

interface RoomCardProps {
  control: Control<TourContent>;
  room: TourRoom;
  index: number;
  isLast: boolean;
  /** Why the server refused this room's panorama. */
  failureMessage: string | null;
  onMove: (targetIndex: number) => void;
  onReplace: Action;
  onRemove: Action;
}

export function RoomCard({
  control,
  room,
  index,
  isLast,
  failureMessage,
  onMove,
  onReplace,
  onRemove,
}: RoomCardProps): ReactNode {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { value: name, onChange: setName } = useController({ control, name: `rooms.${index}.name` }).field;
  const commonNames = COMMON_ROOMS.map((key) => t(`studio.tour.roomNames.${key}`));
  const replaceAction = { label: t('studio.tour.replacePanorama'), onPress: onReplace };

  return (
    <Card hasError={failureMessage !== null} style={styles.card}>
      <Photo uri={room.thumbnailUrl} style={styles.photo}>
        <Row align="flex-start" style={styles.overlay}>
          <Row fill>
            {failureMessage === null && (
              <Badge
                tone="scrim"
                icon="rotate3d"
                label={t(isFullSphere(room.aspectRatio) ? 'studio.tour.fullSphere' : 'studio.tour.sweep')}
              />
            )}
          </Row>
          <IconButton
            icon="ellipsis"
            variant="scrim"
            size={32}
            label={t('studio.tour.roomOptions', { room: name })}
            onPress={() => setIsMenuOpen(true)}
          />
        </Row>
      </Photo>
      {failureMessage !== null && (
        <Notice tone="error" icon="circleAlert" message={failureMessage} action={replaceAction} />
      )}
      <UploadStatus uris={[room.panoramaUrl, room.thumbnailUrl]} />
      <FormTextField
        control={control}
        name={`rooms.${index}.name`}
        label={t('studio.tour.roomName', { number: index + 1 })}
        selectTextOnFocus
        enterKeyHint="done"
      />
      <ChipScroller>
        {commonNames.map((commonName) => (
          <Chip
            key={commonName}
            label={commonName}
            isSelected={commonName === name}
            onPress={() => setName(commonName)}
          />
        ))}
      </ChipScroller>
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={name}
        actions={[
          index > 0 && { icon: 'arrowUp', label: t('studio.tour.moveUp'), onPress: () => onMove(index - 1) },
          !isLast && { icon: 'arrowDown', label: t('studio.tour.moveDown'), onPress: () => onMove(index + 1) },
          { icon: 'images', ...replaceAction },
          { icon: 'trash2', label: t('studio.tour.removeRoom'), isDestructive: true, onPress: onRemove },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  photo: { height: 104, borderRadius: radius.control },
  overlay: { position: 'absolute', inset: spacing.sm },
});
