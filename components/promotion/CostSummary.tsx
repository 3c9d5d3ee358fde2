import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countDaysBetween } from '@/domain/time';
import { useToday } from '@/hooks/useNow';
import { useBalanceFen } from '@/hooks/useWallet';
import { formatFen } from '@/lib/format/money';

import { TextButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { openTopUp } from './routes';
import type { TermsForm } from './useTermsForm';

function describeBalance(t: TFunction, balanceFen: number, { bidFen, budgetFen }: TermsForm): string {
  const balance = formatFen(balanceFen);
  if (!bidFen || !budgetFen || budgetFen < bidFen) return t('promotions.balanceAmount', { balance });
  if (balanceFen < bidFen) return t('promotions.balanceCoversNothing', { balance });
  return balanceFen < budgetFen
    ? t('promotions.balanceCoversClicks', { balance, count: Math.floor(balanceFen / bidFen) })
    : t('promotions.balanceCoversDays', { balance, count: Math.floor(balanceFen / budgetFen) });
}

/** The upper bound of the cost and what the balance covers, updated as the agent edits the terms. */
export function CostSummary({ form }: { form: TermsForm }): ReactNode {
  const { t } = useTranslation();
  const balanceFen = useBalanceFen();
  const { bidFen = 0, budgetFen = 0, endDate } = form;
  const dayCount = Math.max(1, countDaysBetween(useToday(), endDate) + 1);

  return (
    <Card gap="sm">
      <Row gap="md" justify="space-between">
        <Text variant="secondary" color="secondary">
          {t('promotions.maxCost', { count: dayCount })}
        </Text>
        <Text variant="bodyStrong">{budgetFen > 0 ? formatFen(budgetFen * dayCount) : '–'}</Text>
      </Row>
      {balanceFen !== undefined && (
        <Row gap="md" justify="space-between">
          <Text variant="secondary" color={balanceFen < bidFen ? 'error' : 'secondary'}>
            {describeBalance(t, balanceFen, form)}
          </Text>
          <TextButton label={t('wallet.topUp')} onPress={openTopUp} />
        </Row>
      )}
    </Card>
  );
}
