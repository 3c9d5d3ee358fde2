import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { LISTING_KINDS, type ListingKind } from '@/domain/listings/listing';
import { listDistricts } from '@/domain/regions';
import {
  buildMarketTrend,
  compareDistricts,
  findLatestMonth,
  MARKET_METRICS,
  MAX_MARKET_MONTH_COUNT,
  type MarketMetric,
} from '@/domain/statistics/market';
import { listMonthsUntil } from '@/domain/statistics/months';
import { useMarketStats } from '@/hooks/useMarketStats';
import { useProfile } from '@/hooks/useProfile';

import { Column, Row } from '../ui/Layout';
import { ResourceFallback } from '../ui/ResourceView';
import { ScrollBody } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { CardsSkeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { DistrictComparisonCard } from './DistrictComparisonCard';
import { MarketEmptyState } from './MarketEmptyState';
import { MarketMetricTile, MarketTrendCard } from './MarketTrendCard';
import { RegionChips } from './RegionChips';

const DEFAULT_MONTH_COUNT = 12;

interface MarketViewProps {
  /** The city or one of its districts. Anything else selects the agent's first service district. */
  region: string | undefined;
  kind: ListingKind;
  onChange: (selection: { region?: string; kind?: ListingKind }) => void;
}

export function MarketView({ region: requestedRegion, kind, onChange }: MarketViewProps): ReactNode {
  const { t } = useTranslation();
  const { city, districts } = useProfile();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [metric, setMetric] = useState<MarketMetric>('avgPricePerM2');
  const [monthCount, setMonthCount] = useState(DEFAULT_MONTH_COUNT);
  const market = useMarketStats(city, kind);

  const region = [city, ...listDistricts(city)].find((code) => code === requestedRegion) ?? districts[0] ?? city;
  const seriesList = market.data ?? [];
  const lastMonth = findLatestMonth(seriesList);
  const trend = lastMonth ? buildMarketTrend(seriesList, region, listMonthsUntil(lastMonth, monthCount)) : [];

  function showDistrict(district: string): void {
    onChange({ region: district });
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <ScrollBody ref={scrollRef} onRefresh={market.refresh}>
      <RegionChips region={region} onChange={(code) => onChange({ region: code })} />
      <Row gap="sm">
        <Column style={{ flex: 2 }}>
          <SegmentedControl
            options={LISTING_KINDS.map((value) => ({ value, label: t(`statistics.market.kinds.${value}`) }))}
            value={kind}
            onChange={(value) => onChange({ kind: value })}
          />
        </Column>
        <Column style={{ flex: 3 }}>
          <SegmentedControl
            options={[DEFAULT_MONTH_COUNT, MAX_MARKET_MONTH_COUNT].map((value) => ({
              value,
              label: t('statistics.market.months', { monthCount: value }),
            }))}
            value={monthCount}
            onChange={setMonthCount}
          />
        </Column>
      </Row>
      {!market.data && <ResourceFallback resource={market} skeleton={<CardsSkeleton heights={[310, 124, 140]} />} />}
      {market.data && !lastMonth && <MarketEmptyState onPulled={market.refresh} />}
      {lastMonth !== undefined && (
        <>
          <MarketTrendCard trend={trend} metric={metric} kind={kind} region={region} />
          <Row gap="md" align="stretch">
            {MARKET_METRICS.filter((name) => name !== metric).map((name) => (
              <MarketMetricTile key={name} trend={trend} metric={name} kind={kind} onPress={() => setMetric(name)} />
            ))}
          </Row>
          <DistrictComparisonCard
            comparisons={compareDistricts(seriesList, metric, lastMonth)}
            metric={metric}
            region={region}
            onSelect={showDistrict}
          />
          <Text variant="caption" color="tertiary" align="center">
            {t('statistics.market.source')}
          </Text>
        </>
      )}
    </ScrollBody>
  );
}
