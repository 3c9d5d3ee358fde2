import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sumCounters } from '@/domain/statistics/counters';
import { getCostPerLeadFen } from '@/domain/statistics/results';
import { useToday } from '@/hooks/useNow';
import { useBalanceFen, useMonthStats } from '@/hooks/useWallet';
import { formatFen, formatFenShort } from '@/lib/format/money';

import { openTopUp } from '../promotion/routes';
import { Button } from '../ui/Button';
import { GradientCard } from '../ui/Card';
import { Column, Divider, Row } from '../ui/Layout';
import { StatRow } from '../ui/StatRow';
import { Text } from '../ui/Text';

export function BalanceCard(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const balanceFen = useBalanceFen();
  const monthStats = useMonthStats();
  const dailyStats = monthStats ?? [];
  const monthTotals = sumCounters(dailyStats);
  const todayTotals = sumCounters(dailyStats.filter(({ day }) => day === today));

  function formatSpend(amountFen: number | null): string | null {
    return monthStats && amountFen !== null ? formatFenShort(amountFen) : null;
  }

  return (
    <GradientCard>
      <Row gap="md">
        <Column fill>
          <Text variant="secondary" color="onFillMuted">
            {t('wallet.balance')}
          </Text>
          <Text variant="figure" color="onFill" fit="line">
            {balanceFen === undefined ? '–' : formatFen(balanceFen)}
          </Text>
        </Column>
        <Button size="small" variant="white" label={t('wallet.topUp')} onPress={openTopUp} />
      </Row>
      <Divider isOnFill />
      <StatRow
        isOnFill
        stats={[
          { label: t('wallet.spentToday'), value: formatSpend(todayTotals.spendFen) },
          { label: t('wallet.spentThisMonth'), value: formatSpend(monthTotals.spendFen) },
          {
            label: t('promotions.costPerLead'),
            value: formatSpend(getCostPerLeadFen(monthTotals)),
          },
        ]}
      />
    </GradientCard>
  );
}
