import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { radius, spacing, typography } from '@/constants/tokens';
import { formatCompactNumber } from '@/lib/format/statistics';
import { joinFacts } from '@/lib/format/text';
import { playSelectionHaptic } from '@/lib/haptics';
import { useLanguage } from '@/lib/i18n';
import { createStyles } from '@/lib/theme';

import { Text } from '../ui/Text';
import { AnchoredLabel } from './AnchoredLabel';
import { LineCanvas } from './LineCanvas';
import { buildLineGeometry, listLabelIndexes } from './lineGeometry';
import type { LineChartProps } from './types';

const REGULAR_LAYOUT = { height: 212, top: 34, left: 46, timeLabelCount: 4 };
const COMPACT_LAYOUT = { height: 92, top: 12, left: 6, timeLabelCount: 3 };
const RIGHT_INSET = 6;
const TIME_AXIS_HEIGHT = 24;
/** A drag selects points once it is this far sideways. If it moves as far vertically first, the page scrolls. */
const DRAG_THRESHOLD = 8;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const AXIS_TEXT = { variant: 'caption', color: 'tertiary', maxFontSizeMultiplier: 1.1 } as const;

/** Import `LineChart` instead, which loads this module on first use. */
export function LinePlot({
  label,
  points,
  formatValue,
  isCompact,
  unit,
  isZeroBased = false,
}: LineChartProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  // The label keeps the selection on the same date when the period changes.
  const [selectedLabel, setSelectedLabel] = useState<string>();

  const { height, top, left, timeLabelCount } = isCompact ? COMPACT_LAYOUT : REGULAR_LAYOUT;
  const frame = { top, left, right: width - RIGHT_INSET, bottom: height - TIME_AXIS_HEIGHT };
  const values = points.map(({ value }) => value);
  const geometry = buildLineGeometry(values, frame, isZeroBased);
  const gridValues = isCompact ? [] : geometry.valueTicks;
  const selectedIndex = points.findIndex((point) => point.label === selectedLabel);
  const hasSelection = selectedIndex >= 0;
  const markerIndex = hasSelection ? selectedIndex : points.length - 1;
  const markerValue = values[markerIndex] ?? null;
  const markerText = joinFacts([
    points[markerIndex]?.label,
    markerValue === null ? t('statistics.noData') : formatValue(markerValue),
  ]);

  function selectIndex(index: number): void {
    const point = points[index];
    if (!point || index === selectedIndex) return;
    playSelectionHaptic();
    setSelectedLabel(point.label);
  }

  function selectNearestPoint({ x }: { x: number }): void {
    selectIndex(geometry.findNearestIndex(x));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectNearestPoint),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(selectNearestPoint),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuetext={markerText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(markerIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ height }}
      >
        {width > 0 && (
          <View style={styles.content}>
            <LineCanvas {...{ values, geometry, frame, gridValues, markerIndex }} hasCursor={hasSelection} />
            <Text {...AXIS_TEXT} style={styles.unit}>
              {unit}
            </Text>
            {gridValues.map((value) => (
              <Text key={value} {...AXIS_TEXT} style={[styles.valueLabel, { top: geometry.getY(value) }]}>
                {formatCompactNumber(value, language)}
              </Text>
            ))}
            {listLabelIndexes(points.length, timeLabelCount).map((index) => (
              <AnchoredLabel key={index} centerX={geometry.getX(index)} chartWidth={width} style={styles.timeLabel}>
                <Text {...AXIS_TEXT}>{points[index]?.axisLabel ?? points[index]?.label}</Text>
              </AnchoredLabel>
            ))}
            {hasSelection && (
              <AnchoredLabel
                centerX={geometry.getX(markerIndex)}
                chartWidth={width}
                style={[styles.tooltip, { bottom: height - top + spacing.xs }]}
              >
                <Text variant="captionStrong" color="surface" numberOfLines={1}>
                  {markerText}
                </Text>
              </AnchoredLabel>
            )}
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles((colors) => ({
  content: { flex: 1, pointerEvents: 'none' },
  unit: { position: 'absolute', top: 0 },
  valueLabel: { position: 'absolute', marginTop: -typography.caption.lineHeight / 2 },
  timeLabel: { bottom: 0 },
  tooltip: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.small,
    backgroundColor: colors.primary,
  },
}));
