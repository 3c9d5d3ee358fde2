import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX } from 'd3-shape';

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

function getValueDomain(values: number[], isZeroBased: boolean): [number, number] {
  const minimum = isZeroBased || values.length === 0 ? 0 : Math.min(...values);
  // A span of at least one unit per tick keeps the ticks whole and gives a constant series a height.
  return [minimum, Math.max(minimum + VALUE_TICK_COUNT, ...values)];
}

export function buildLineGeometry(values: (number | null)[], frame: PlotFrame, isZeroBased: boolean): LineGeometry {
  const knownValues = values.filter((value) => value !== null);
  const xScale = scaleLinear([0, Math.max(0, values.length - 1)], [frame.left, frame.right]).clamp(true);
  const yScale = scaleLinear(getValueDomain(knownValues, isZeroBased), [frame.bottom, frame.top]).nice(
    VALUE_TICK_COUNT,
  );
  const buildAreaPath = area<number | null>()
    .defined((value) => value !== null)
    .x((_, index) => xScale(index))
    .y0(frame.bottom)
    .y1((value) => yScale(value ?? 0))
    .curve(curveMonotoneX);

  function hasValue(index: number): boolean {
    return typeof values[index] === 'number';
  }

  return {
    linePath: buildAreaPath.lineY1()(values) ?? '',
    areaPath: buildAreaPath(values) ?? '',
    valueTicks: yScale.ticks(VALUE_TICK_COUNT),
    isolatedIndexes: [...values.keys()].filter(
      (index) => hasValue(index) && !hasValue(index - 1) && !hasValue(index + 1),
    ),
    getX: xScale,
    getY: yScale,
    findNearestIndex: (x) => Math.round(xScale.invert(x)),
  };
}

/** Spreads up to `labelCount` indexes evenly from the first point to the last. */
export function listLabelIndexes(pointCount: number, labelCount: number): number[] {
  const step = Math.max(0, pointCount - 1) / (labelCount - 1);
  return [...new Set(Array.from({ length: labelCount }, (_, index) => Math.round(index * step)))];
}
