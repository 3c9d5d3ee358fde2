import { clamp } from 'react-native-reanimated';

/** Measured in cells. It is fractional during a drag. */
export interface GridPosition {
  column: number;
  row: number;
}

export function getGridPosition(index: number, columnCount: number): GridPosition {
  'worklet';
  return { column: index % columnCount, row: Math.floor(index / columnCount) };
}

export function findNearestIndex({ column, row }: GridPosition, columnCount: number, cellCount: number): number {
  'worklet';
  const nearestRow = clamp(Math.round(row), 0, Math.floor((cellCount - 1) / columnCount));
  return Math.min(nearestRow * columnCount + clamp(Math.round(column), 0, columnCount - 1), cellCount - 1);
}

export function moveKey(keys: string[], movedKey: string, toIndex: number): string[] {
  'worklet';
  const otherKeys = keys.filter((key) => key !== movedKey);
  return [...otherKeys.slice(0, toIndex), movedKey, ...otherKeys.slice(toIndex)];
}
