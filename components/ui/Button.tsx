import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { radius, sizes, spacing, typography, type ColorName } from '@/constants/tokens';
import { useTheme } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { getHitSlop, Touchable } from './Touchable';
import { useAction, type Action } from './useAction';

const VARIANTS = {
  primary: { background: 'brandFill', foreground: 'onFill' },
  secondary: { background: 'sunken', foreground: 'primary' },
  tinted: { background: 'brandTint', foreground: 'brand' },
  destructive: { background: 'alertFill', foreground: 'onFill' },
  /** On the gradient. */
  white: { background: 'onFill', foreground: 'brandOnWhite' },
  glass: { background: 'glass', foreground: 'onFill' },
  /** On a photo or a camera preview. */
  scrim: { background: 'scrim', foreground: 'onFill' },
  plain: { background: null, foreground: 'primary' },
} as const;

interface BaseButtonProps {
  label: string;
  /** While a returned promise is pending the button shows a spinner and ignores presses. A rejection shows a toast. */
  onPress: Action;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
}

interface ButtonProps extends BaseButtonProps {
  icon?: IconName;
  size?: 'regular' | 'small';
  /** Takes the free width of its row. */
  fill?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  disabled,
  icon,
  size = 'regular',
  fill,
  isLoading,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { runAction, isPending } = useAction(onPress);
  const { background, foreground } = VARIANTS[variant];
  const isBusy = isLoading || isPending;

  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={isLoading ? undefined : runAction}
      hitSlop={size === 'small' ? getHitSlop(sizes.smallButton) : 0}
      style={[styles.button, styles[size], fill && styles.fill, background && { backgroundColor: colors[background] }]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} size={18} color={foreground} />
      )}
      <Text variant="bodyStrong" color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends BaseButtonProps {
  icon: IconName;
  size?: number;
  shape?: 'circle' | 'square';
}

export function IconButton({
  label,
  onPress,
  variant = 'secondary',
  disabled,
  icon,
  size = sizes.smallButton,
  shape = 'circle',
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { runAction, isPending } = useAction(onPress);
  const { background, foreground } = VARIANTS[variant];
  const frame = { width: size, height: size, borderRadius: shape === 'circle' ? radius.pill : radius.control };

  return (
    <Touchable
      label={label}
      disabled={disabled}
      onPress={runAction}
      hitSlop={getHitSlop(size)}
      style={[styles.button, frame, background && { backgroundColor: colors[background] }]}
    >
      {isPending ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        <Icon name={icon} size={variant === 'plain' || size > sizes.button ? 24 : 20} color={foreground} />
      )}
    </Touchable>
  );
}

interface TextButtonProps extends Omit<BaseButtonProps, 'variant'> {
  color?: ColorName;
}

export function TextButton({ label, onPress, disabled, color = 'brand' }: TextButtonProps): ReactNode {
  const { runAction, isPending } = useAction(onPress);
  return (
    <Touchable
      label={label}
      disabled={disabled || isPending}
      onPress={runAction}
      hitSlop={getHitSlop(typography.secondaryStrong.lineHeight)}
    >
      <Text variant="secondaryStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.control,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.lg },
  small: { minHeight: sizes.smallButton, minWidth: 64, paddingHorizontal: spacing.md },
  fill: { flexGrow: 1, flexShrink: 1 },
});
