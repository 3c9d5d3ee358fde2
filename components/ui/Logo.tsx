import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/lib/theme';

export function Logo({ width = 84 }: { width?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={width} height={width * 0.75} viewBox="0 0 96 72">
      <Rect width={96} height={72} rx={16} fill={colors.onFill} />
      <Circle cx={12} cy={36} r={3} fill={colors.coral} />
      <Circle cx={84} cy={36} r={3} fill={colors.coral} />
      <Path
        d="M31 16l4 5M31 30v26M45 19h20v31q0 6-6 6h-3"
        fill="none"
        stroke={colors.brandOnWhite}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
