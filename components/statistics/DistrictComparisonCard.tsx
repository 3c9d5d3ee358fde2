import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/constants/tokens';
import { getRegionName } from '@/domain/regions';
import type { DistrictComparison, MarketMetric } from '@/domain/statistics/market';
import { useProfile } from '@/hooks/useProfile';
import { formatChangePercent, formatMarketValue } from '@/lib/format/statistics';
import { joinFacts } from '@/lib/format/text';
import { useLanguage } from '@/lib/i18n';

import { BarRow } from '../charts/BarRow';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { Touchable } from '../ui/Touchable';

interface DistrictComparisonCardProps {
  /** Highest value first. */
  comparisons: DistrictComparison[];
  metric: MarketMetric;
  region: string;
  onSelect: (district: string) => void;
}

export function DistrictComparisonCard({
  comparisons,
  metric,
  region,
  onSelect,
}: DistrictComparisonCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { districts } = useProfile();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = comparisons.filter(({ district }) => isExpanded || district === region || districts.includes(district));
  const maximum = rows[0]?.value || 1;
  const toggleLabel = t(isExpanded ? 'statistics.market.ownDistricts' : 'statistics.market.allDistricts');

  return (
    <Card gap="none" style={styles.card}>
      <SectionHeader
        title={t('statistics.market.comparison')}
        action={{ label: toggleLabel, onPress: () => setIsExpanded(!isExpanded) }}
      />
      {rows.map(({ district, value, changePercent }) => {
        const texts = {
          label: getRegionName(district, language),
          value: formatMarketValue(metric, value),
          note: changePercent === null ? '' : formatChangePercent(changePercent),
        };
        return (
          <Touchable
            key={district}
            label={joinFacts(Object.values(texts))}
            onPress={() => onSelect(district)}
            style={styles.row}
          >
            <BarRow {...texts} fraction={(value ?? 0) / maximum} isHighlighted={district === region} />
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  row: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
