import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FunnelStep } from '@/domain/statistics/results';
import { formatNumber } from '@/lib/format/money';
import { formatPercent } from '@/lib/format/statistics';
import { joinFacts } from '@/lib/format/text';

import { BarRow } from '../charts/BarRow';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';

/** Keeps the bar of a few deals visible beside thousands of views. */
const MIN_BAR_FRACTION = 0.05;

export function FunnelCard({ steps }: { steps: FunnelStep[] }): ReactNode {
  const { t } = useTranslation();
  const maximum = Math.max(...steps.map(({ count }) => count));
  return (
    <Card>
      <SectionHeader title={t('statistics.results.funnel')} note={t('statistics.results.conversion')} />
      {steps.map(({ stage, count, conversionPercent }) => {
        const texts = {
          label: t(`statistics.counters.${stage}`),
          value: formatNumber(count),
          note: conversionPercent === null ? '' : formatPercent(conversionPercent),
        };
        return (
          <View key={stage} accessible aria-label={joinFacts(Object.values(texts))}>
            <BarRow {...texts} fraction={count === 0 ? 0 : Math.max(MIN_BAR_FRACTION, count / maximum)} />
          </View>
        );
      })}
    </Card>
  );
}
