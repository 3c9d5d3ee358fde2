import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE } from '@/constants/tokens';

import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/Progress';
import { Text } from '../ui/Text';

interface BarRowProps {
  label: string;
  /** The length of the bar, from 0 to 1. */
  fraction: number;
  value: string;
  note: string;
  isHighlighted?: boolean;
}

/** One row of a horizontal bar chart. Its columns have fixed shares, so that the bars of a chart are comparable. */
export function BarRow({ label, fraction, value, note, isHighlighted }: BarRowProps): ReactNode {
  return (
    <Row gap="xs">
      <Text
        variant={isHighlighted ? 'secondaryStrong' : 'secondary'}
        color={isHighlighted ? 'brand' : 'secondary'}
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      <Column fill aria-hidden>
        <ProgressBar progress={fraction} />
      </Column>
      <Text variant="secondaryStrong" align="right" fit="cell" style={styles.value}>
        {value}
      </Text>
      <Text variant="caption" color="tertiary" align="right" fit="cell" style={styles.note}>
        {note}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { width: '27%' }, value: { width: '22%' }, note: { width: '15%' } });
