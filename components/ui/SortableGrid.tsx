import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { spacing } from '@/constants/tokens';

import { findNearestIndex, getGridPosition, moveKey, type GridPosition } from './gridPositions';

const LONG_PRESS_DURATION_MS = 250;
const LIFTED_SCALE = 1.1;
const CELL_PADDING = spacing.sm / 2;

interface SortableGridProps {
  columnCount: number;
  cells: { key: string; content: ReactNode }[];
  /** Only the first `sortableCount` cells move. */
  sortableCount: number;
  onDragStart: () => void;
  onDrop: (key: string, toIndex: number) => void;
  /** Called after `onDrop`, and after a cancelled drag, once the cell has settled. */
  onDragEnd: () => void;
}

interface CellProps extends Omit<SortableGridProps, 'cells'> {
  cellKey: string;
  index: number;
  cellSize: number;
  /** The keys in the displayed order, which precedes the order of `cells` during a drag. */
  order: SharedValue<string[]>;
  children: ReactNode;
}

function Cell({ cellKey, index, cellSize, order, columnCount, sortableCount, ...props }: CellProps): ReactNode {
  const { onDragStart, onDrop, onDragEnd, children } = props;
  const dragPosition = useSharedValue<GridPosition | null>(null);
  const scale = useSharedValue(1);
  const origin = getGridPosition(index, columnCount);
  const target = useDerivedValue(() => {
    const displayedIndex = order.get().indexOf(cellKey);
    return displayedIndex < 0 ? origin : getGridPosition(displayedIndex, columnCount);
  });
  const column = useDerivedValue(() => dragPosition.get()?.column ?? withTiming(target.get().column));
  const row = useDerivedValue(() => dragPosition.get()?.row ?? withTiming(target.get().row));
  const animatedStyle = useAnimatedStyle(() => ({
    zIndex: scale.get() > 1 ? 1 : 0,
    transform: [{ translateX: column.get() * cellSize }, { translateY: row.get() * cellSize }, { scale: scale.get() }],
  }));

  const dragGesture = Gesture.Pan()
    .enabled(index < sortableCount)
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .onStart(() => {
      scale.set(withTiming(LIFTED_SCALE));
      scheduleOnRN(onDragStart);
    })
    .onUpdate(({ translationX, translationY }) => {
      const position = { column: origin.column + translationX / cellSize, row: origin.row + translationY / cellSize };
      const toIndex = findNearestIndex(position, columnCount, sortableCount);
      dragPosition.set(position);
      if (order.get()[toIndex] !== cellKey) order.set(moveKey(order.get(), cellKey, toIndex));
    })
    .onEnd((_event, isCompleted) => {
      if (isCompleted) scheduleOnRN(onDrop, cellKey, order.get().indexOf(cellKey));
      else order.set(moveKey(order.get(), cellKey, index));
      dragPosition.set(null);
      scale.set(withTiming(1, undefined, () => scheduleOnRN(onDragEnd)));
    });

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View style={[styles.cell, { width: `${100 / columnCount}%` }, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

/** Square cells that a long press and a drag reorder. The drag runs on the UI thread. */
export function SortableGrid({ cells, ...props }: SortableGridProps): ReactNode {
  const [width, setWidth] = useState(0);
  const keys = cells.map(({ key }) => key);
  const order = useSharedValue(keys);
  const cellSize = width / props.columnCount;
  const rowCount = Math.ceil(cells.length / props.columnCount);
  // The serialised keys keep a render during a drag from resetting the displayed order.
  const serializedKeys = JSON.stringify(keys);
  useEffect(() => order.set(JSON.parse(serializedKeys) as string[]), [order, serializedKeys]);

  return (
    <View
      // The cells overlap until the first layout gives them a size.
      style={[styles.grid, { aspectRatio: props.columnCount / rowCount, opacity: width > 0 ? 1 : 0 }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {cells.map(({ key, content }, index) => (
        <Cell key={key} cellKey={key} index={index} cellSize={cellSize} order={order} {...props}>
          {content}
        </Cell>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -CELL_PADDING },
  cell: { position: 'absolute', padding: CELL_PADDING },
});
