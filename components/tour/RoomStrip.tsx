import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { radius, spacing } from '@/constants/tokens';
import type { TourRoom } from '@/domain/studio/vrTour';
import { createStyles } from '@/lib/theme';

import { Photo } from '../ui/Photo';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const TILE_WIDTH = 104;

interface RoomStripProps {
  rooms: TourRoom[];
  selectedRoomId: string;
  onSelect: (roomId: string) => void;
}

/** Scrolls sideways through the page margins, and keeps the selected room in view. */
export function RoomStrip({ rooms, selectedRoomId, onSelect }: RoomStripProps): ReactNode {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const selectedIndex = rooms.findIndex(({ id }) => id === selectedRoomId);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedIndex - 1) * (TILE_WIDTH + spacing.sm) });
  }, [selectedIndex]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {rooms.map(({ id, name, thumbnailUrl }, index) => (
        <Touchable
          key={id}
          role="tab"
          label={name}
          aria-selected={index === selectedIndex}
          onPress={() => onSelect(id)}
          style={[styles.tile, index === selectedIndex && styles.selectedTile]}
        >
          <Photo uri={thumbnailUrl} style={styles.thumbnail} />
          <Text variant="captionStrong" color="onFill" align="center" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  tile: { width: TILE_WIDTH, padding: 3, borderRadius: radius.control, backgroundColor: colors.scrim },
  selectedTile: { backgroundColor: colors.brandFill },
  thumbnail: { height: 52 },
  name: { padding: spacing.xs },
}));
