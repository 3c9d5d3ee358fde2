import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Promotion } from '@/domain/promotions/promotion';
import { formatFen } from '@/lib/format/money';

import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/Progress';
import { Text } from '../ui/Text';

export function BudgetBar({ promotion }: { promotion: Promotion }): ReactNode {
  const { t } = useTranslation();
  const { spentTodayFen, dailyBudgetFen, status } = promotion;
  return (
    <Column gap="sm">
      <ProgressBar progress={spentTodayFen / dailyBudgetFen} color={status === 'exhausted' ? 'coral' : 'brandFill'} />
      <Row gap="md" justify="space-between">
        <Text variant="caption" color="tertiary">
          {t('promotions.spentToday', { amount: formatFen(spentTodayFen) })}
        </Text>
        <Text variant="caption" color="tertiary" align="right">
          {t('promotions.budgetAmount', { amount: formatFen(dailyBudgetFen) })}
        </Text>
      </Row>
    </Column>
  );
}
