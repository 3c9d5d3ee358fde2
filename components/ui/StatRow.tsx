import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/tokens';
import { useTheme } from '@/lib/theme';

import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Stat {
  label: string;
  /** Null shows a dash: the figure is not known yet, which is not the same as zero. */
  value: string | null;
  onPress?: () => void;
}

function StatCell({ stat: { label, value, onPress }, isOnFill }: { stat: Stat; isOnFill: boolean }): ReactNode {
  const description = `${label} ${value ?? ''}`.trim();
  const content = (
    <>
      <Text variant="price" color={isOnFill ? 'onFill' : 'primary'} align="center" fit="cell">
        {value ?? '–'}
      </Text>
      <Text variant="caption" color={isOnFill ? 'onFill' : 'tertiary'} align="center">
        {label}
      </Text>
    </>
  );
  if (!onPress)
    return (
      <View accessible aria-label={description} style={styles.cell}>
        {content}
      </View>
    );
  return (
    <Touchable label={description} onPress={onPress} style={styles.cell}>
      {content}
    </Touchable>
  );
}

/** Two to four figures side by side. */
export function StatRow({ stats, isOnFill = false }: { stats: Stat[]; isOnFill?: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row align="stretch">
      {stats.map((stat, index) => (
        <Fragment key={stat.label}>
          {index > 0 && <View style={{ width: 1, backgroundColor: isOnFill ? colors.glass : colors.border }} />}
          <StatCell stat={stat} isOnFill={isOnFill} />
        </Fragment>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1, gap: spacing.xxs, paddingHorizontal: spacing.xs } });
