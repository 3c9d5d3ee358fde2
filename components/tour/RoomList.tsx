import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import type { Control, UseFieldArrayReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_ROOM_COUNT, type TourContent, type VrTour } from '@/domain/studio/vrTour';
import { usePanoramaPicker } from '@/hooks/usePanoramaPicker';
import { translateError } from '@/lib/i18n/errorMessages';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ScrollBody } from '../ui/Screen';
import { Sheet } from '../ui/Sheet';
import { StateMessage } from '../ui/StateMessage';
import { Text } from '../ui/Text';
import { showToast } from '../ui/Toast';
import { RoomCard } from './RoomCard';
import { translateTourFailure } from './TourRow';

interface RoomListProps {
  control: Control<TourContent>;
  roomArray: UseFieldArrayReturn<TourContent, 'rooms', 'fieldKey'>;
  /** Returns the room with the name as typed, which `roomArray.fields` does not follow. */
  getRoom: (index: number) => TourContent['rooms'][number];
  savedTour: VrTour | undefined;
}

export function RoomList({ control, roomArray, getRoom, savedTour }: RoomListProps): ReactNode {
  const { t } = useTranslation();
  const { pickPanoramas, refusedFiles, clearRefusedFiles } = usePanoramaPicker();
  const { fields: rooms, append, insert, move, remove, update } = roomArray;
  const failedUrl = savedTour?.rooms.find(({ id }) => id === savedTour.failure?.roomId)?.panoramaUrl;

  async function addRooms(): Promise<void> {
    const panoramas = await pickPanoramas(MAX_ROOM_COUNT - rooms.length);
    const newRooms = panoramas.map((panorama, index) => ({
      ...panorama,
      id: randomUUID(),
      name: t('studio.tour.defaultRoomName', { number: rooms.length + index + 1 }),
    }));
    append(newRooms, { shouldFocus: false });
  }

  async function replacePanorama(index: number): Promise<void> {
    const [panorama] = await pickPanoramas(1);
    if (panorama) update(index, { ...getRoom(index), ...panorama });
  }

  function removeRoom(index: number): void {
    const room = getRoom(index);
    remove(index);
    showToast(t('studio.tour.roomRemoved'), {
      label: t('common.undo'),
      onPress: () => insert(index, room, { shouldFocus: false }),
    });
  }

  const addAction = { icon: 'plus', label: t('studio.tour.addPanoramas'), onPress: addRooms } as const;
  return (
    <ScrollBody>
      {rooms.map((room, index) => (
        <RoomCard
          key={room.fieldKey}
          control={control}
          room={room}
          index={index}
          isLast={index === rooms.length - 1}
          failureMessage={savedTour && room.panoramaUrl === failedUrl ? translateTourFailure(t, savedTour) : null}
          onMove={(targetIndex) => move(index, targetIndex)}
          onReplace={() => replacePanorama(index)}
          onRemove={() => removeRoom(index)}
        />
      ))}
      {rooms.length === 0 ? (
        <StateMessage
          icon="rotate3d"
          title={t('studio.tour.start')}
          message={t('studio.tour.startMessage')}
          action={addAction}
        />
      ) : (
        <>
          <Button {...addAction} variant="tinted" disabled={rooms.length >= MAX_ROOM_COUNT} />
          <Text variant="caption" color="tertiary" align="center">
            {t('studio.tour.roomsHint', { maxCount: MAX_ROOM_COUNT })}
          </Text>
        </>
      )}
      <Sheet isOpen={refusedFiles.length > 0} onClose={clearRefusedFiles} title={t('studio.tour.refusedTitle')}>
        {refusedFiles.map(({ index, fileName, error }) => (
          <Notice
            key={index}
            tone="error"
            icon="circleAlert"
            message={t('studio.tour.refusedFile', {
              fileName: fileName ?? t('studio.tour.pictureNumber', { number: index + 1 }),
              reason: translateError(t, error),
            })}
          />
        ))}
      </Sheet>
    </ScrollBody>
  );
}
