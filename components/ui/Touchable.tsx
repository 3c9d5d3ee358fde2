import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { sizes } from '@/constants/tokens';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** Returns the margin that extends a control of `size` points to the minimum touch target. */
export function getHitSlop(size: number): number {
  return Math.max(0, (sizes.touchTarget - size) / 2);
}

/** The base of every control: a role, a label and press feedback. */
export function Touchable({ label, role = 'button', style, disabled, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
