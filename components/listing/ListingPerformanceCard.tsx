import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/domain/listings/listing';
import { getDayStartMs, listDaysUntil } from '@/domain/time';
import { useDailyStats } from '@/hooks/useDailyStats';
import { useListingCounters } from '@/hooks/useListings';
import { useIsOwner } from '@/hooks/useScope';
import { formatDate } from '@/lib/format/dates';
import { formatNumber } from '@/lib/format/money';
import { useLanguage } from '@/lib/i18n';
import { OWN_SCOPE } from '@/lib/sync/storeMembers';

import { LineChart } from '../charts/LineChart';
import { LastDayNote } from '../statistics/LastDayNote';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { StatRow } from '../ui/StatRow';
import { Text } from '../ui/Text';

const TREND_DAY_COUNT = 14;
const METRICS = ['views', 'clicks', 'leads'] as const;

type Metric = (typeof METRICS)[number];

function Trend({ listing, metric }: { listing: Listing; metric: Metric }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOwner = useIsOwner(listing);
  const dailyStats = useDailyStats(TREND_DAY_COUNT, isOwner ? OWN_SCOPE : { kind: 'agent', agentId: listing.agentId });

  if (dailyStats.status === 'loading') {
    return (
      <Skeleton>
        <SkeletonBlock height={110} />
      </Skeleton>
    );
  }
  if (dailyStats.status === 'offline')
    return <Notice tone="neutral" icon="wifiOff" message={t('listings.trend.offline')} />;
  if (dailyStats.status === 'error') {
    const retryAction = { label: t('common.retry'), onPress: dailyStats.refresh };
    return <Notice tone="neutral" message={t('listings.trend.failed')} action={retryAction} />;
  }

  const valuesByDay = new Map(dailyStats.data.map(({ day, byListing }) => [day, byListing?.[listing.id]?.[metric]]));
  const points = listDaysUntil(dailyStats.lastDay, TREND_DAY_COUNT).map((day) => ({
    label: formatDate(getDayStartMs(day), 'day', language),
    value: valuesByDay.get(day) ?? 0,
  }));
  const total = points.reduce((sum, { value }) => sum + value, 0);
  const summary = t('listings.trend.summary', {
    metric: t(`listings.metrics.${metric}`),
    dayCount: TREND_DAY_COUNT,
    total: formatNumber(total),
  });
  return (
    <>
      {total > 0 && <LineChart isCompact label={summary} points={points} formatValue={formatNumber} />}
      <Text variant="caption" color="tertiary" align="center">
        {summary}
      </Text>
      <LastDayNote lastDay={dailyStats.lastDay} />
    </>
  );
}

/** Lifetime totals. Pressing one shows its daily trend. */
export function ListingPerformanceCard({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const counters = useListingCounters(listing.id);
  const [selectedMetric, setSelectedMetric] = useState<Metric>('views');
  return (
    <Card>
      <StatRow
        stats={METRICS.map((metric) => ({
          label: t(`listings.metrics.${metric}`),
          value: counters && formatNumber(counters[metric]),
          onPress: () => setSelectedMetric(metric),
        }))}
      />
      <Trend listing={listing} metric={selectedMetric} />
    </Card>
  );
}
