import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FEN_PER_YUAN } from '@/domain/parsing/numbers';
import { getChangePercent } from '@/domain/statistics/arithmetic';
import { COUNTER_NAMES, type CounterName } from '@/domain/statistics/counters';
import type { PeriodResults } from '@/domain/statistics/results';
import { getDayStartMs } from '@/domain/time';
import { formatDate } from '@/lib/format/dates';
import { formatChangePercent, formatCounter } from '@/lib/format/statistics';
import { joinFacts } from '@/lib/format/text';
import { useLanguage } from '@/lib/i18n';
import { createStyles } from '@/lib/theme';

import { LineChart } from '../charts/LineChart';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ChangeText } from './ChangeText';

interface CounterProps {
  results: PeriodResults;
  /** The counter in the chart. */
  counterName: CounterName;
}

export function CounterTiles({
  results: { totals, previousTotals },
  counterName,
  onSelect,
}: CounterProps & { onSelect: (name: CounterName) => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="md" align="stretch" wrap>
      {COUNTER_NAMES.map((name) => {
        const title = t(`statistics.counters.${name}`);
        const valueText = formatCounter(name, totals[name]);
        const changePercent = getChangePercent(totals[name], previousTotals[name]);
        const isSelected = name === counterName;
        return (
          <Touchable
            key={name}
            label={joinFacts([title, valueText, changePercent !== null && formatChangePercent(changePercent)])}
            aria-selected={isSelected}
            onPress={() => onSelect(name)}
            style={styles.tile}
          >
            <Card gap="xxs" style={[styles.card, isSelected && styles.selectedCard]}>
              <Text variant="secondary" color={isSelected ? 'brand' : 'tertiary'}>
                {title}
              </Text>
              <Row gap="xs" align="baseline" justify="space-between" wrap>
                <Text variant="price">{valueText}</Text>
                <ChangeText percent={changePercent} isNeutral={name === 'spendFen'} />
              </Row>
            </Card>
          </Touchable>
        );
      })}
    </Row>
  );
}

export function CounterChartCard({ results: { days, previousTotals }, counterName }: CounterProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const title = t(`statistics.results.chartTitles.${counterName}`);
  const unitSize = counterName === 'spendFen' ? FEN_PER_YUAN : 1;
  const previousTotal = formatCounter(counterName, previousTotals[counterName]);

  return (
    <Card gap="sm">
      <SectionHeader
        title={title}
        note={t('statistics.results.previousPeriod', { dayCount: days.length, total: previousTotal })}
      />
      <LineChart
        isZeroBased
        label={title}
        unit={t(`statistics.results.units.${counterName}`)}
        points={days.map((entry) => ({
          label: formatDate(getDayStartMs(entry.day), 'day', language),
          value: entry[counterName] / unitSize,
        }))}
        formatValue={(value) => formatCounter(counterName, Math.round(value * unitSize))}
      />
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  tile: { flexGrow: 1, flexBasis: '40%' },
  card: { flexGrow: 1 },
  selectedCard: { borderColor: colors.brand },
}));
