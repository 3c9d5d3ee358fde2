import type { ReactNode } from 'react';
import { Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_FONT_SCALE, typography, type ColorName, type TextVariant } from '@/constants/tokens';
import { preventBreaksInFacts } from '@/lib/format/text';
import { useTheme } from '@/lib/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

/** Shrinks inside a row, so that long text wraps or truncates instead of pushing its neighbours out. */
export function Text({ variant = 'body', color = 'primary', align, style, children, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const textStyle = { color: colors[color], textAlign: align, flexShrink: 1 };
  // iOS scales only the font, so a fixed line height in a frame that was rounded down would shrink it to 4 pt.
  const fittedStyle = props.adjustsFontSizeToFit && Platform.OS === 'ios' && { lineHeight: undefined };
  // Selectable text stays unchanged, because the clipboard would receive the invisible characters.
  const controlsWrapping = props.numberOfLines !== 1 && !props.selectable;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], textStyle, fittedStyle, style]}
      {...props}
    >
      {typeof children === 'string' && controlsWrapping ? preventBreaksInFacts(children) : children}
    </NativeText>
  );
}
