import { buildLineGeometry, listLabelIndexes } from '@/components/charts/lineGeometry';
import { formatChangePercent, formatCompactNumber, formatMarketValue } from '@/lib/format/statistics';

const FRAME = { left: 40, right: 340, top: 0, bottom: 100 };

test('breaks the line at a gap', () => {
  const { linePath } = buildLineGeometry([1, 2, null, 3, 4], FRAME, false);

  expect(linePath.match(/M/g)).toHaveLength(2);
});

test('does not extend the value axis to zero for a gap', () => {
  expect(buildLineGeometry([78_000, null, 81_400], FRAME, false).valueTicks[0]).toBe(78_000);
});

test('marks a value that lies between two gaps', () => {
  expect(buildLineGeometry([1, 2, null, 3, null], FRAME, false).isolatedIndexes).toEqual([3]);
});

test.each([[[]], [[null, null]], [[0, 0, 0]], [[0, 1]], [[5]]])('gives %j whole ticks and a finite path', (values) => {
  const { valueTicks, areaPath } = buildLineGeometry(values, FRAME, true);

  expect(valueTicks.every(Number.isInteger)).toBe(true);
  expect(areaPath).not.toContain('NaN');
});

test.each([
  [-50, 0],
  [185, 1],
  [195, 2],
  [900, 3],
])('maps a touch at x = %s to index %s', (x, expectedIndex) => {
  expect(buildLineGeometry([1, 2, 3, 4], FRAME, true).findNearestIndex(x)).toBe(expectedIndex);
});

test.each([
  [12, [0, 4, 7, 11]],
  [2, [0, 1]],
])('labels %s points at the indexes %j', (pointCount, expectedIndexes) => {
  expect(listLabelIndexes(pointCount, 4)).toEqual(expectedIndexes);
});

test.each([
  [82_500, 'zh', '8.25万'],
  [82_500, 'en', '82.5k'],
  [900, 'en', '900'],
])('formats the tick %s in %s as %s', (value, language, expectedText) => {
  expect(formatCompactNumber(value, language)).toBe(expectedText);
});

test('signs a change unless it is zero', () => {
  expect([18, -3.4, 0].map(formatChangePercent)).toEqual(['+18%', '−3.4%', '0%']);
});

test('formats a sale price whole, a rent with one decimal and a gap as a dash', () => {
  const texts = [81_400.4, 106.27, null].map((value) => formatMarketValue('avgPricePerM2', value));

  expect(texts).toEqual(['¥81,400', '¥106.3', '–']);
});
