import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Estimate } from '@/domain/calculator/estimate';
import { formatTotalCashLabel, listCostLines } from '@/lib/format/estimate';
import { formatFenShort } from '@/lib/format/money';
import { useLanguage } from '@/lib/i18n';

import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

export function CostBreakdown({ estimate }: { estimate: Estimate }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasSellerTaxes = estimate.taxes.some(({ kind, amountFen }) => kind !== 'deedTax' && amountFen > 0);

  return (
    <>
      <SectionHeader title={t('calculator.breakdown')} />
      <RowGroup>
        {listCostLines(estimate, language).map(({ label, rule, amountFen }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={rule}
            trailing={
              <Text variant="bodyStrong" color={amountFen === 0 ? 'success' : 'primary'}>
                {formatFenShort(amountFen)}
              </Text>
            }
          />
        ))}
        <ListRow
          title={formatTotalCashLabel(estimate.purchase.isStandardDwelling, language)}
          trailing={
            <Text variant="section" color="brand">
              {formatFenShort(estimate.totalCashFen)}
            </Text>
          }
        />
      </RowGroup>
      {hasSellerTaxes && (
        <Text variant="caption" color="tertiary">
          {t('calculator.sellerTaxesHint')}
        </Text>
      )}
    </>
  );
}
