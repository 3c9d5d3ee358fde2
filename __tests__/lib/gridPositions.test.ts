import { findNearestIndex, getGridPosition, moveKey } from '@/components/ui/gridPositions';

test('wraps an index onto the next row', () => {
  expect(getGridPosition(5, 4)).toEqual({ column: 1, row: 1 });
});

test.each([
  [{ column: 1.4, row: 0.6 }, 5],
  [{ column: -3, row: -2 }, 0],
  [{ column: 9, row: 0 }, 3],
  [{ column: 0, row: 7 }, 4],
  [{ column: 3, row: 1 }, 5],
])('maps the position %j in a grid of six cells and four columns to index %i', (position, expectedIndex) => {
  expect(findNearestIndex(position, 4, 6)).toBe(expectedIndex);
});

test.each([
  ['a', 2, ['b', 'c', 'a', 'd']],
  ['d', 0, ['d', 'a', 'b', 'c']],
])('moves the key %s to index %i', (key, toIndex, expectedKeys) => {
  expect(moveKey(['a', 'b', 'c', 'd'], key, toIndex)).toEqual(expectedKeys);
});
