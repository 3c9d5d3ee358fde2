import type { ReactNode } from 'react';
import { Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { COMPACT_FONT_SCALE, MAX_FONT_SCALE, typography, type ColorName, type TextVariant } from '@/constants/tokens';
import { preventBreaksInFacts } from '@/lib/format/text';
import { useTheme } from '@/lib/theme';

const FIT_PROPS = {
  line: { numberOfLines: 1, adjustsFontSizeToFit: true },
  cell: { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: COMPACT_FONT_SCALE },
};

interface TextProps extends Omit<NativeTextProps, 'adjustsFontSizeToFit'> {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Shrinks the font to fit one line. `cell` also limits the font scale, so that adjacent cells stay alike in size. */
  fit?: keyof typeof FIT_PROPS;
}

/** Shrinks inside a row, so that long text wraps or truncates instead of pushing its neighbours out. */
export function Text({
  variant = 'body',
  color = 'primary',
  align,
  fit,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const textStyle = { color: colors[color], textAlign: align, flexShrink: 1 };
  // iOS scales only the font, so a fixed line height in a frame that was rounded down would shrink it to 4 pt.
  const fittedStyle = fit && Platform.OS === 'ios' && { lineHeight: undefined };
  // Selectable text stays unchanged, because the clipboard would receive the invisible characters.
  const controlsWrapping = !fit && props.numberOfLines !== 1 && !props.selectable;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], textStyle, fittedStyle, style]}
      {...(fit && FIT_PROPS[fit])}
      {...props}
    >
      {typeof children === 'string' && controlsWrapping ? preventBreaksInFacts(children) : children}
    </NativeText>
  );
}
