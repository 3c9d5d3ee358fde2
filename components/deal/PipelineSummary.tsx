import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Deal } from '@/domain/deals/deal';
import { sumDeals } from '@/domain/deals/pipeline';
import { formatAmountShort, formatNumber, formatYuan } from '@/lib/format/money';
import { useLanguage } from '@/lib/i18n';

import { Badge } from '../ui/Badge';
import { GradientCard } from '../ui/Card';
import { Column, Divider, Row } from '../ui/Layout';
import { StatRow } from '../ui/StatRow';
import { Text } from '../ui/Text';

export function PipelineSummary({ deals, isEarned }: { deals: Deal[]; isEarned: boolean }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { saleValue, monthlyRent, commission, unpaidCommission } = sumDeals(deals);

  return (
    <GradientCard>
      <Column>
        <Text variant="secondary" color="onFillMuted">
          {t(isEarned ? 'deals.totals.earnedCommission' : 'deals.totals.expectedCommission')}
        </Text>
        <Row gap="sm" wrap>
          <Text variant="figure" color="onFill">
            {formatYuan(commission)}
          </Text>
          {isEarned && unpaidCommission > 0 && (
            <Badge tone="glass" label={t('deals.totals.unpaid', { amount: formatYuan(unpaidCommission) })} />
          )}
        </Row>
      </Column>
      <Divider isOnFill />
      <StatRow
        isOnFill
        stats={[
          { label: t('deals.totals.dealCount'), value: formatNumber(deals.length) },
          { label: t('deals.totals.saleValue'), value: formatAmountShort(saleValue, language) },
          { label: t('deals.totals.monthlyRent'), value: formatAmountShort(monthlyRent, language) },
        ]}
      />
    </GradientCard>
  );
}
