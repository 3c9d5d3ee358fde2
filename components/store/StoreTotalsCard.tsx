import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Totals } from '@/domain/stores/totals';
import { useProfile } from '@/hooks/useProfile';
import { formatNumber, formatYuan } from '@/lib/format/money';

import { Badge } from '../ui/Badge';
import { GradientCard } from '../ui/Card';
import { Column, Divider, Row } from '../ui/Layout';
import { StatRow } from '../ui/StatRow';
import { Text } from '../ui/Text';

const COUNT_ROWS = [
  ['listings', 'clients', 'leads'],
  ['unansweredLeads', 'viewings', 'deals'],
] as const;

/** Every total but the commission. Unknown totals show dashes. */
export function CountRows({ totals, isOnFill }: { totals: Totals | undefined; isOnFill?: boolean }): ReactNode {
  const { t } = useTranslation();
  return COUNT_ROWS.map((names) => (
    <StatRow
      key={names[0]}
      isOnFill={isOnFill}
      stats={names.map((name) => ({
        label: t(`store.totals.${name}`),
        value: totals ? formatNumber(totals[name]) : null,
      }))}
    />
  ));
}

export function StoreTotalsCard({ totals }: { totals: Totals | undefined }): ReactNode {
  const { t } = useTranslation();
  const { storeName, role } = useProfile();
  return (
    <GradientCard testID="store-totals">
      <Row gap="sm" justify="space-between">
        <Text variant="section" color="onFill" role="heading" numberOfLines={2}>
          {storeName}
        </Text>
        <Badge tone="glass" label={t(`store.totalsScope.${role}`)} />
      </Row>
      <Column accessible>
        <Text variant="secondary" color="onFillMuted">
          {t('store.totals.commission')}
        </Text>
        <Text variant="figure" color="onFill" fit="line">
          {totals ? formatYuan(totals.commission) : '–'}
        </Text>
      </Column>
      <Divider isOnFill />
      <CountRows totals={totals} isOnFill />
    </GradientCard>
  );
}
