import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { radius, sizes, spacing } from '@/constants/tokens';
import { createStyles } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { getHitSlop, Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  trailingIcon?: IconName;
  disabled?: boolean;
}

export function Chip({ label, onPress, isSelected = false, trailingIcon, disabled }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'brand' : 'secondary';
  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={onPress}
      hitSlop={getHitSlop(sizes.chip)}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text variant={isSelected ? 'secondaryStrong' : 'secondary'} color={color} numberOfLines={1}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </Touchable>
  );
}

interface ChipGroupProps<Value> {
  options: Option<Value>[];
  selectedValues: readonly (Value | null)[];
  onPress: (value: Value) => void;
}

/** Wrapping chips for a single or a multiple choice. */
export function ChipGroup<Value>({ options, selectedValues, onPress }: ChipGroupProps<Value>): ReactNode {
  return (
    <Row gap="sm" wrap>
      {options.map(({ value, label }) => (
        <Chip
          key={String(value)}
          label={label}
          isSelected={selectedValues.includes(value)}
          onPress={() => onPress(value)}
        />
      ))}
    </Row>
  );
}

export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((item) => item !== value) : [...values, value];
}

/** One line of chips that scrolls sideways through the page margins. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.brandTint, backgroundColor: colors.brandTint },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -getHitSlop(sizes.chip) },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: getHitSlop(sizes.chip) },
}));
