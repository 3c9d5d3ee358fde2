import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CounterName } from '@/domain/statistics/counters';
import { getPeriodStartMs, PERIOD_DAY_COUNTS, type PeriodDayCount } from '@/domain/statistics/period';
import { buildFunnel, rankListings, summarizePeriod } from '@/domain/statistics/results';
import { useDailyStats } from '@/hooks/useDailyStats';
import { useRecords } from '@/hooks/useRecords';
import { useScope } from '@/hooks/useScope';

import { ScopeFilter } from '../store/ScopeFilter';
import { LeadOffersNote } from '../store/LeadOffersNote';
import { Chip, ChipScroller } from '../ui/Chip';
import { ResourceFallback } from '../ui/ResourceView';
import { ScrollBody } from '../ui/Screen';
import { CardsSkeleton } from '../ui/Skeleton';
import { StateMessage } from '../ui/StateMessage';
import { BestListings } from './BestListings';
import { CounterChartCard, CounterTiles } from './CounterCards';
import { EfficiencyCard } from './EfficiencyCard';
import { FunnelCard } from './FunnelCard';
import { LastDayNote } from './LastDayNote';

export function ResultsView(): ReactNode {
  const { t } = useTranslation();
  const scope = useScope();
  const [dayCount, setDayCount] = useState<PeriodDayCount>(7);
  const [counterName, setCounterName] = useState<CounterName>('views');
  const dailyStats = useDailyStats(2 * dayCount, scope);
  const viewings = useRecords('viewings', scope);
  const deals = useRecords('deals', scope);

  const { lastDay } = dailyStats;
  const startMs = getPeriodStartMs(lastDay, dayCount);
  const results = summarizePeriod(dailyStats.data, lastDay, dayCount);
  const funnel = buildFunnel(results.totals, { viewings: viewings.data, deals: deals.data }, startMs);
  const pendingResource = [dailyStats, viewings, deals].find(({ status }) => status !== 'ready');
  const isEmpty = dailyStats.data.length === 0 && funnel.every(({ count }) => count === 0);

  return (
    <ScrollBody onRefresh={dailyStats.refresh}>
      <ChipScroller>
        <ScopeFilter />
        {PERIOD_DAY_COUNTS.map((value) => (
          <Chip
            key={value}
            label={t('statistics.days', { dayCount: value })}
            isSelected={value === dayCount}
            onPress={() => setDayCount(value)}
          />
        ))}
      </ChipScroller>
      <LastDayNote lastDay={lastDay} />
      {pendingResource && (
        <ResourceFallback resource={pendingResource} skeleton={<CardsSkeleton heights={[76, 76, 290, 90]} />} />
      )}
      {!pendingResource && isEmpty && (
        <StateMessage
          icon="chartLine"
          title={t('statistics.results.emptyTitle', { dayCount })}
          message={t('statistics.results.emptyMessage')}
          action={{ label: t('statistics.results.openListings'), onPress: () => router.dismissTo('/listings') }}
        />
      )}
      {!pendingResource && !isEmpty && (
        <>
          <CounterTiles results={results} counterName={counterName} onSelect={setCounterName} />
          <CounterChartCard results={results} counterName={counterName} />
          <EfficiencyCard totals={results.totals} startMs={startMs} />
          {scope.kind === 'store' && <LeadOffersNote />}
          <FunnelCard steps={funnel} />
          <BestListings ranking={rankListings(dailyStats.data, lastDay, dayCount)} />
        </>
      )}
    </ScrollBody>
  );
}
