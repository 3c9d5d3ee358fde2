import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/lib/theme';

import { Row } from '../ui/Layout';

const HEIGHT = 40;
/** A zero keeps a visible bar, which tells it from a gap. */
const MIN_BAR_HEIGHT = 3;

/** A small trend beside a figure, with the last bar highlighted. It uses neither d3 nor SVG. */
export function MiniBars({ values }: { values: (number | null)[] }): ReactNode {
  const styles = useStyles();
  const maximum = Math.max(1, ...values.map((value) => value ?? 0));
  return (
    <Row aria-hidden gap="xs" align="flex-end" style={styles.chart}>
      {values.map((value, index) => {
        const height = value === null ? 0 : Math.max(MIN_BAR_HEIGHT, (value / maximum) * HEIGHT);
        return <View key={index} style={[styles.bar, index === values.length - 1 && styles.lastBar, { height }]} />;
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  chart: { height: HEIGHT },
  bar: { flex: 1, borderRadius: MIN_BAR_HEIGHT, backgroundColor: colors.brandMuted },
  lastBar: { backgroundColor: colors.brandFill },
}));
