import { area, curveMonotoneX, nice, ticks } from '@/vendor/d3';

const VALUE_TICK_COUNT = 3;

export interface PlotFrame {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface LineGeometry {
  linePath: string;
  areaPath: string;
  valueTicks: number[];
  /** Values with a gap on both sides, which a line cannot show. */
  isolatedIndexes: number[];
  getX: (index: number) => number;
  getY: (value: number) => number;
  findNearestIndex: (x: number) => number;
}

type Interval = [start: number, end: number];

/** Maps a domain linearly onto a range, clamped. A domain of one value maps to the middle of the range. */
function createScale([domainStart, domainEnd]: Interval, [rangeStart, rangeEnd]: Interval): (value: number) => number {
  return (value) => {
    const fraction = domainStart === domainEnd ? 0.5 : (value - domainStart) / (domainEnd - domainStart);
    return rangeStart + Math.min(Math.max(fraction, 0), 1) * (rangeEnd - rangeStart);
  };
}

function getValueDomain(values: number[], isZeroBased: boolean): Interval {
  const minimum = isZeroBased || values.length === 0 ? 0 : Math.min(...values);
  // A span of at least one unit per tick keeps the ticks whole and gives a constant series a height.
  return [minimum, Math.max(minimum + VALUE_TICK_COUNT, ...values)];
}

export function buildLineGeometry(values: (number | null)[], frame: PlotFrame, isZeroBased: boolean): LineGeometry {
  const knownValues = values.filter((value) => value !== null);
  const indexDomain: Interval = [0, Math.max(0, values.length - 1)];
  const valueDomain = nice(...getValueDomain(knownValues, isZeroBased), VALUE_TICK_COUNT);
  const getX = createScale(indexDomain, [frame.left, frame.right]);
  const getY = createScale(valueDomain, [frame.bottom, frame.top]);
  const getIndex = createScale([frame.left, frame.right], indexDomain);
  const buildAreaPath = area<number | null>()
    .defined((value) => value !== null)
    .x((_, index) => getX(index))
    .y0(frame.bottom)
    .y1((value) => getY(value ?? 0))
    .curve(curveMonotoneX);

  function hasValue(index: number): boolean {
    return typeof values[index] === 'number';
  }

  return {
    linePath: buildAreaPath.lineY1()(values) ?? '',
    areaPath: buildAreaPath(values) ?? '',
    valueTicks: ticks(...valueDomain, VALUE_TICK_COUNT),
    isolatedIndexes: [...values.keys()].filter(
      (index) => hasValue(index) && !hasValue(index - 1) && !hasValue(index + 1),
    ),
    getX,
    getY,
    findNearestIndex: (x) => Math.round(getIndex(x)),
  };
}

/** Spreads up to `labelCount` indexes evenly from the first point to the last. */
export function listLabelIndexes(pointCount: number, labelCount: number): number[] {
  const step = Math.max(0, pointCount - 1) / (labelCount - 1);
  return [...new Set(Array.from({ length: labelCount }, (_, index) => Math.round(index * step)))];
}
