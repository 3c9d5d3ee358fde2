import type { ReactNode } from 'react';

import { radius, shadows, sizes, spacing } from '@/constants/tokens';
import { createStyles } from '@/lib/theme';

import { CountBadge } from './Badge';
import type { Option } from './Chip';
import { Row } from './Layout';
import { Text } from './Text';
import { getHitSlop, Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: (Option<Value> & { badgeCount?: number })[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Row role="tablist" align="stretch" style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="tab"
          label={option.label}
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          hitSlop={{ top: getHitSlop(sizes.chip), bottom: getHitSlop(sizes.chip) }}
          style={[styles.segment, option.value === value && styles.selected]}
        >
          <Text
            variant="bodyStrong"
            color={option.value === value ? 'primary' : 'tertiary'}
            align="center"
            fit="cell"
            style={styles.label}
          >
            {option.label}
          </Text>
          <CountBadge count={option.badgeCount ?? 0} />
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  track: { padding: 3, borderRadius: radius.control, backgroundColor: colors.sunken },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control - 3,
  },
  selected: { backgroundColor: colors.elevated, boxShadow: shadows.control },
  label: { fontSize: 14 },
}));
