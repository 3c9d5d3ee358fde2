import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListingKind } from '@/domain/listings/listing';
import { getRegionName } from '@/domain/regions';
import { getChangePercent } from '@/domain/statistics/arithmetic';
import type { MarketMetric, MarketMonth } from '@/domain/statistics/market';
import { formatChangePercent, formatMarketValue, formatMonth } from '@/lib/format/statistics';
import { joinFacts } from '@/lib/format/text';
import { useLanguage } from '@/lib/i18n';

import { LineChart } from '../charts/LineChart';
import { MiniBars } from '../charts/MiniBars';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const TILE_MONTH_COUNT = 8;
const MONTHS_PER_YEAR = 12;

interface MetricProps {
  trend: MarketMonth[];
  metric: MarketMetric;
  kind: ListingKind;
}

function getMetricKey({ metric, kind }: MetricProps): MarketMetric | 'avgRentPerM2' {
  return metric === 'avgPricePerM2' && kind === 'rent' ? 'avgRentPerM2' : metric;
}

export function MarketTrendCard(props: MetricProps & { region: string }): ReactNode {
  const { trend, metric, region } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const title = t(`statistics.market.metrics.${getMetricKey(props)}`);
  const points = trend.map((entry) => ({
    label: formatMonth(entry.month, 'monthWithYear', language),
    axisLabel: trend.length > MONTHS_PER_YEAR ? entry.month : formatMonth(entry.month, 'month', language),
    value: entry[metric] ?? null,
  }));
  const lastPoint = points.at(-1);
  const previousEntry = trend.at(-2);
  const changePercent = getChangePercent(lastPoint?.value, previousEntry?.[metric]);

  return (
    <Card gap="sm">
      <Column>
        <Text variant="secondary" color="secondary">
          {joinFacts([title, lastPoint?.label])}
        </Text>
        <Row gap="sm" wrap>
          <Text variant="figure">{formatMarketValue(metric, lastPoint?.value)}</Text>
          {previousEntry && changePercent !== null && (
            <Badge
              tone="brand"
              icon={changePercent < 0 ? 'trendingDown' : 'trendingUp'}
              label={t('statistics.market.monthChange', {
                change: formatChangePercent(changePercent),
                month: formatMonth(previousEntry.month, 'month', language),
              })}
            />
          )}
        </Row>
      </Column>
      <LineChart
        label={joinFacts([getRegionName(region, language), title])}
        unit={t(`statistics.market.units.${getMetricKey(props)}`)}
        points={points}
        formatValue={(value) => formatMarketValue(metric, value)}
      />
    </Card>
  );
}

/** A metric that is not in the chart. A press moves it there. */
export function MarketMetricTile(props: MetricProps & { onPress: () => void }): ReactNode {
  const { trend, metric, onPress } = props;
  const { t } = useTranslation();
  const title = t(`statistics.market.metrics.${getMetricKey(props)}`);
  const values = trend.slice(-TILE_MONTH_COUNT).map((entry) => entry[metric] ?? null);
  const valueText = formatMarketValue(metric, values.at(-1));

  return (
    <Touchable label={`${title} ${valueText}`} onPress={onPress} style={{ flex: 1 }}>
      <Card gap="sm" justify="space-between" style={{ flexGrow: 1 }}>
        <Column gap="xxs">
          <Text variant="caption" color="tertiary">
            {title}
          </Text>
          <Text variant="price">{valueText}</Text>
        </Column>
        <MiniBars values={values} />
      </Card>
    </Touchable>
  );
}
