import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, spacing, palettes, radius } from '@/constants/tokens';
import { formatFenShort } from '@/lib/format/money';

import { Badge } from '../ui/Badge';
import { GradientCard } from '../ui/Card';
import { Column, Divider, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { DonutChart, type DonutSlice } from './DonutChart';

/** The gradient is dark in both themes, so the slices take the dark palette's light tones. */
export const SLICE_COLORS = { main: palettes.dark.onFill, second: palettes.dark.accent, third: palettes.dark.success };

interface ResultCardProps {
  label: string;
  amountFen: number | undefined;
  note: string;
  /** Names the property. */
  subject?: string;
  slices: DonutSlice[];
  children?: ReactNode;
}

function formatResult(amountFen: number | undefined): string {
  return amountFen === undefined ? '–' : formatFenShort(amountFen);
}

function LegendRow({ slice }: { slice: DonutSlice }): ReactNode {
  return (
    <Row wrap accessible style={styles.legendRow}>
      <Row gap="sm">
        <View style={[styles.dot, { backgroundColor: slice.color }]} />
        <Text variant="secondary" color="onFill">
          {slice.label}
        </Text>
      </Row>
      <Text
        variant="bodyStrong"
        color="onFill"
        align="right"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.legendValue}
      >
        {formatResult(slice.amountFen)}
      </Text>
    </Row>
  );
}

export function ResultCard({ label, amountFen, note, subject, slices, children }: ResultCardProps): ReactNode {
  return (
    <GradientCard>
      <Column gap="xxs" accessible>
        <Row gap="md" justify="space-between">
          <Text variant="secondary" color="onFillMuted">
            {label}
          </Text>
          {subject !== undefined && (
            <View style={styles.subject}>
              <Badge tone="glass" icon="building2" label={subject} />
            </View>
          )}
        </Row>
        <Text variant="figure" color="onFill" fit="line">
          {formatResult(amountFen)}
        </Text>
        <Text variant="secondary" color="onFillMuted">
          {note}
        </Text>
      </Column>
      <Divider isOnFill />
      <Row gap="lg">
        <DonutChart slices={slices} />
        <Column gap="xs" fill>
          {slices.map((slice) => (
            <LegendRow key={slice.label} slice={slice} />
          ))}
        </Column>
      </Row>
      {children}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  subject: { maxWidth: '50%' },
  legendRow: { columnGap: spacing.sm },
  legendValue: { flexGrow: 1 },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
});
