import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { palettes } from '@/constants/tokens';
import { arc, pie } from '@/vendor/d3';

const OUTER_RADIUS = 38;
const INNER_RADIUS = 26;
const GAP_RADIANS = 0.05;
const buildArcPath = arc().cornerRadius(3);

export interface DonutSlice {
  label: string;
  /** Undefined when it is not known. */
  amountFen: number | undefined;
  color: string;
}

/** Decorative for screen readers: the legend beside it holds the same figures. */
export function DonutChart({ slices }: { slices: DonutSlice[] }): ReactNode {
  const size = 2 * OUTER_RADIUS;
  const buildArcs = pie<DonutSlice>()
    .sort(null)
    .padAngle(GAP_RADIANS)
    .value(({ amountFen = 0 }) => amountFen);
  const arcs = buildArcs(slices.filter(({ amountFen = 0 }) => amountFen > 0));

  return (
    <Svg width={size} height={size} viewBox={`${-OUTER_RADIUS} ${-OUTER_RADIUS} ${size} ${size}`} aria-hidden>
      {arcs.length === 0 && (
        <Circle
          r={(INNER_RADIUS + OUTER_RADIUS) / 2}
          fill="none"
          stroke={palettes.dark.glass}
          strokeWidth={OUTER_RADIUS - INNER_RADIUS}
        />
      )}
      {arcs.map(({ data: slice, ...angles }) => (
        <Path
          key={slice.label}
          fill={slice.color}
          d={buildArcPath({ ...angles, innerRadius: INNER_RADIUS, outerRadius: OUTER_RADIUS }) ?? ''}
        />
      ))}
    </Svg>
  );
}
