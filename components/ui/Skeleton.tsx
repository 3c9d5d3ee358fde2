import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, spacing } from '@/constants/tokens';
import { useTheme } from '@/lib/theme';

import { Card } from './Card';
import { Column, Row } from './Layout';

/** Pulses its `SkeletonBlock`s together. Reanimated skips the animation under reduced motion. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View accessible aria-busy aria-label={t('common.loading')} style={[{ gap: spacing.md }, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  isRound?: boolean;
}

export function SkeletonBlock({ width, height = 14, isRound }: SkeletonBlockProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{ width, height, borderRadius: isRound ? radius.pill : radius.small, backgroundColor: colors.border }}
    />
  );
}

/** Rows of a picture and text lines. `picture` defaults to an avatar. */
export function ListSkeleton({
  picture = { width: 44, height: 44, isRound: true },
  rowCount = 5,
}: {
  picture?: SkeletonBlockProps;
  rowCount?: number;
}): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <SkeletonBlock {...picture} />
            <Column gap="sm" fill>
              <SkeletonBlock width="55%" height={16} />
              <SkeletonBlock width="85%" />
              <SkeletonBlock width="35%" />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

/** One block per card of a detail screen. */
export function CardsSkeleton({ heights = [160, 120, 200] }: { heights?: number[] }): ReactNode {
  return (
    <Skeleton>
      {heights.map((height, index) => (
        <Card key={index} style={{ height }}>
          <SkeletonBlock width="45%" height={18} />
          <SkeletonBlock width="80%" />
        </Card>
      ))}
    </Skeleton>
  );
}
