import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { radius, spacing, type ColorName } from '@/constants/tokens';
import { useTheme } from '@/lib/theme';

import type { Option } from './Chip';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const RING_WIDTH = 4;

interface ProgressProps {
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
}

export function ProgressBar({ progress, color = 'brandFill', width }: ProgressProps & { width?: number }): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View role="progressbar" aria-valuenow={percent} style={[styles.bar, { width, backgroundColor: colors.border }]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

export function ProgressRing({
  progress,
  color = 'brandFill',
  label,
  size = 44,
}: ProgressProps & { label: string; size?: number }): ReactNode {
  const { colors } = useTheme();
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - RING_WIDTH / 2, strokeWidth: RING_WIDTH, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <Column align="center" justify="center" style={{ width: size, height: size }}>
      <Svg width={size} height={size} style={styles.ring}>
        <Circle {...circle} stroke={colors.border} />
        {progress > 0 && (
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference * progress, circumference]}
          />
        )}
      </Svg>
      <Text variant="bodyStrong" allowFontScaling={false}>
        {label}
      </Text>
    </Column>
  );
}

interface StageStepperProps<Value> {
  stages: Option<Value>[];
  value: Value;
  /** Leave it out for a read-only stepper. */
  onChange?: (value: Value) => void;
}

export function StageStepper<Value extends string>({ stages, value, onChange }: StageStepperProps<Value>): ReactNode {
  const { colors } = useTheme();
  const currentIndex = stages.findIndex((stage) => stage.value === value);
  return (
    <Row gap="xs" align="flex-start">
      {stages.map((stage, index) => {
        const isCurrent = index === currentIndex;
        const content = (
          <>
            <View style={[styles.bar, { backgroundColor: index <= currentIndex ? colors.brandFill : colors.border }]} />
            <Text
              variant={isCurrent ? 'captionStrong' : 'caption'}
              color={isCurrent ? 'brand' : 'tertiary'}
              align="center"
              fit="cell"
            >
              {stage.label}
            </Text>
          </>
        );
        return onChange ? (
          <Touchable
            key={stage.value}
            label={stage.label}
            aria-selected={isCurrent}
            hitSlop={{ top: spacing.sm, bottom: spacing.sm }}
            onPress={() => onChange(stage.value)}
            style={[styles.stage, styles.pressableStage]}
          >
            {content}
          </Touchable>
        ) : (
          <View key={stage.value} accessible aria-selected={isCurrent} style={styles.stage}>
            {content}
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.pill },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  stage: { flexGrow: 1, flexShrink: 1, gap: 6 },
  pressableStage: { minWidth: 40 },
});
