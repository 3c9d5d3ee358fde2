import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertsButton } from '@/components/statistics/AlertsButton';
import { MarketView } from '@/components/statistics/MarketView';
import { ResultsView } from '@/components/statistics/ResultsView';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useScope } from '@/hooks/useScope';

export default function StatisticsScreen(): ReactNode {
  const { t } = useTranslation();
  const { tab, region, kind } = useLocalSearchParams<{ tab?: string; region?: string; kind?: string }>();
  const scope = useScope();

  return (
    <Screen
      title={t('statistics.title')}
      actions={<AlertsButton />}
      toolbar={
        <SegmentedControl
          options={[
            { value: 'market', label: t('statistics.market.title') },
            { value: 'results', label: t(`statistics.results.titles.${scope.kind}`) },
          ]}
          value={tab === 'results' ? 'results' : 'market'}
          onChange={(value) => router.setParams({ tab: value })}
        />
      }
    >
      {tab === 'results' ? (
        <ResultsView />
      ) : (
        <MarketView
          region={region}
          kind={kind === 'rent' ? 'rent' : 'sale'}
          onChange={(selection) => router.setParams(selection)}
        />
      )}
    </Screen>
  );
}
