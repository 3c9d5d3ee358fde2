import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type SpacingName } from '@/constants/tokens';
import { useTheme } from '@/lib/theme';

export interface LayoutProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({ gap, align, justify, fill, wrap, style, ...props }: LayoutProps): ReactNode {
  const layout: ViewStyle = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && { flex: 1 }, wrap && { flexWrap: 'wrap' }, style]} {...props} />;
}

export function Row({ align = 'center', style, ...props }: LayoutProps): ReactNode {
  return <Column align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}

export function Divider({ isOnFill = false }: { isOnFill?: boolean }): ReactNode {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: isOnFill ? colors.glass : colors.border }} />;
}
