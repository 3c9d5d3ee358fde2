import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/tokens';
import { useTheme } from '@/lib/theme';

import * as icons from './icons';

export type IconName = keyof typeof icons;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

export function Icon({ name, size = 20, color = 'primary', strokeWidth = 2 }: IconProps): ReactNode {
  const { colors } = useTheme();
  const Glyph = icons[name];
  return <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} style={{ flexShrink: 0 }} />;
}
