import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE, MAX_FONT_SCALE, radius, spacing, type Tone } from '@/constants/tokens';
import { createStyles, useTheme } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const MAX_COUNT = 99;

interface BadgeProps {
  label: string;
  /** `scrim` sits on a photo, `glass` on the gradient, and `alertFill` marks what is on air. */
  tone?: Tone | 'scrim' | 'glass' | 'alertFill';
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const isFilled = tone === 'scrim' || tone === 'glass' || tone === 'alertFill';
  const foreground = isFilled ? 'onFill' : tone;

  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: isFilled ? colors[tone] : colors[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <Text
        variant="captionStrong"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={tone === 'scrim' ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Row>
  );
}

export function formatCount(count: number): string {
  return count > MAX_COUNT ? `${MAX_COUNT}+` : String(count);
}

export function CountBadge({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.count}>
      <Text variant="captionStrong" color="onFill" align="center" allowFontScaling={false}>
        {formatCount(count)}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: { maxWidth: '100%', paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs, borderRadius: radius.pill },
  count: {
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.alertFill,
  },
}));
