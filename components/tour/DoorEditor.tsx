import { useState, type ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/tokens';
import { removeHotspot, setHotspot, type TourContent, type ViewDirection } from '@/domain/studio/vrTour';
import { playSelectionHaptic } from '@/lib/haptics';
import { createStyles } from '@/lib/theme';

import { Notice } from '../ui/Notice';
import { ActionSheet } from '../ui/OptionSheet';
import { PanoramaView } from './PanoramaView';
import { RoomStrip } from './RoomStrip';

/** The viewer in which a tap adds a door, and a tap on a door offers to follow or remove it. */
export function DoorEditor({ control }: { control: Control<TourContent> }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const rooms = useWatch({ control, name: 'rooms' });
  const { value: hotspots, onChange: setHotspots } = useController({ control, name: 'hotspots' }).field;
  const [selectedRoomId, setSelectedRoomId] = useState<string>();
  const [openSheet, setOpenSheet] = useState<'targets' | 'door' | null>(null);
  const [direction, setDirection] = useState<ViewDirection>({ yaw: 0, pitch: 0 });
  const [targetRoomId, setTargetRoomId] = useState('');
  const room = rooms.find(({ id }) => id === selectedRoomId) ?? rooms[0];
  if (!room) return null;

  const roomId = room.id;
  const otherRooms = rooms.filter(({ id }) => id !== roomId);
  const linkedRoomIds = hotspots.filter((hotspot) => hotspot.roomId === roomId).map((hotspot) => hotspot.targetRoomId);

  function openTargetsSheet(pressedDirection: ViewDirection): void {
    if (otherRooms.length === 0) return;
    playSelectionHaptic();
    setDirection(pressedDirection);
    setOpenSheet('targets');
  }

  function openDoorSheet(pressedRoomId: string): void {
    setTargetRoomId(pressedRoomId);
    setOpenSheet('door');
  }

  return (
    <>
      <Notice
        isBanner
        icon="doorOpen"
        message={t(otherRooms.length > 0 ? 'studio.tour.doorsHint' : 'studio.tour.doorsNeedRooms')}
      />
      <View style={styles.viewer}>
        <View style={StyleSheet.absoluteFill}>
          <PanoramaView
            tour={{ rooms, hotspots }}
            room={room}
            onHotspotPress={openDoorSheet}
            onPanoramaPress={openTargetsSheet}
          />
        </View>
        <RoomStrip rooms={rooms} selectedRoomId={roomId} onSelect={setSelectedRoomId} />
      </View>
      <ActionSheet
        isOpen={openSheet === 'targets'}
        onClose={() => setOpenSheet(null)}
        title={t('studio.tour.doorTarget')}
        actions={otherRooms.map(({ id, name }) => ({
          icon: 'doorOpen',
          // The number tells apart rooms that have the same name.
          label: `${rooms.findIndex((candidate) => candidate.id === id) + 1}. ${name}`,
          description: linkedRoomIds.includes(id) ? t('studio.tour.doorMoves') : undefined,
          onPress: () => setHotspots(setHotspot(hotspots, { roomId, targetRoomId: id, ...direction })),
        }))}
      />
      <ActionSheet
        isOpen={openSheet === 'door'}
        onClose={() => setOpenSheet(null)}
        title={t('studio.tour.doorTo', { room: rooms.find(({ id }) => id === targetRoomId)?.name })}
        actions={[
          { icon: 'footprints', label: t('studio.tour.followDoor'), onPress: () => setSelectedRoomId(targetRoomId) },
          {
            icon: 'trash2',
            label: t('studio.tour.removeDoor'),
            isDestructive: true,
            onPress: () => setHotspots(removeHotspot(hotspots, { roomId, targetRoomId })),
          },
        ]}
      />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  viewer: { flex: 1, justifyContent: 'flex-end', padding: spacing.lg, backgroundColor: colors.backdrop },
}));
