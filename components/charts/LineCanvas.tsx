import { useId, type ReactNode } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '@/lib/theme';

import type { LineGeometry, PlotFrame } from './lineGeometry';

interface LineCanvasProps {
  values: (number | null)[];
  geometry: LineGeometry;
  frame: PlotFrame;
  gridValues: number[];
  markerIndex: number;
  hasCursor: boolean;
}

export function LineCanvas({
  values,
  geometry,
  frame,
  gridValues,
  markerIndex,
  hasCursor,
}: LineCanvasProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const { getX, getY } = geometry;
  const markerX = getX(markerIndex);
  const markerValue = values[markerIndex] ?? null;

  return (
    <Svg width="100%" height="100%">
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.brand} stopOpacity={0.24} />
          <Stop offset={1} stopColor={colors.brand} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {gridValues.map((value) => (
        <Line key={value} x1={frame.left} x2={frame.right} y1={getY(value)} y2={getY(value)} stroke={colors.border} />
      ))}
      <Path d={geometry.areaPath} fill={`url(#${gradientId})`} />
      <Path d={geometry.linePath} fill="none" stroke={colors.brand} strokeWidth={2.25} strokeLinecap="round" />
      {geometry.isolatedIndexes.map((index) => (
        <Circle key={index} cx={getX(index)} cy={getY(values[index] ?? 0)} r={2.5} fill={colors.brand} />
      ))}
      {hasCursor && (
        <Line
          x1={markerX}
          x2={markerX}
          y1={frame.top}
          y2={frame.bottom}
          stroke={colors.tertiary}
          strokeDasharray={[3, 3]}
        />
      )}
      {markerValue !== null && (
        <Circle
          cx={markerX}
          cy={getY(markerValue)}
          r={4.5}
          fill={colors.surface}
          stroke={colors.brand}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}
