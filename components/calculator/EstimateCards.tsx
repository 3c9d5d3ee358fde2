import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Estimate } from '@/domain/calculator/estimate';
import { formatTotalCashLabel } from '@/lib/format/estimate';
import { formatAmount, formatFen, formatFenShort } from '@/lib/format/money';
import { joinFacts } from '@/lib/format/text';
import { useLanguage } from '@/lib/i18n';

import { Button } from '../ui/Button';
import { ResultCard, SLICE_COLORS } from './ResultCard';
import { ScheduleSheet } from './ScheduleSheet';

/** Without an estimate a card keeps its height, so that the field being edited does not move. */
interface EstimateCardProps {
  estimate: Estimate | undefined;
  subject?: string;
}

export function MortgageCard({ estimate, subject }: EstimateCardProps): ReactNode {
  const { t } = useTranslation();
  const [isScheduleOpen, setIsScheduleOpen] = useState(false);
  const mortgage = estimate?.mortgage ?? undefined;
  const note =
    estimate &&
    mortgage &&
    joinFacts([
      t('calculator.yearCount', { count: estimate.purchase.yearCount }),
      mortgage.monthlyDecreaseFen > 0
        ? t('calculator.monthlyDecrease', { amount: formatFen(mortgage.monthlyDecreaseFen) })
        : t('calculator.totalRepaid', { amount: formatFenShort(mortgage.loanFen + mortgage.interestFen) }),
    ]);

  return (
    <ResultCard
      subject={subject}
      label={t(`calculator.payment.${estimate?.purchase.method ?? 'equalPayment'}`)}
      amountFen={mortgage?.firstPaymentFen}
      note={note ?? t('calculator.incomplete')}
      slices={[
        { label: t('calculator.loanAmount'), amountFen: mortgage?.loanFen, color: SLICE_COLORS.main },
        { label: t('calculator.interest'), amountFen: mortgage?.interestFen, color: SLICE_COLORS.second },
      ]}
    >
      <Button
        variant="glass"
        size="small"
        icon="calendarDays"
        label={t('calculator.schedule.title')}
        disabled={!mortgage}
        onPress={() => setIsScheduleOpen(true)}
      />
      <ScheduleSheet
        isOpen={isScheduleOpen}
        onClose={() => setIsScheduleOpen(false)}
        schedule={mortgage?.schedule ?? []}
      />
    </ResultCard>
  );
}

export function CashCard({ estimate, subject }: EstimateCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasTaxes = estimate?.purchase.isStandardDwelling ?? true;

  return (
    <ResultCard
      subject={subject}
      label={formatTotalCashLabel(hasTaxes, language)}
      amountFen={estimate?.totalCashFen}
      note={
        estimate
          ? t('calculator.atPrice', { price: formatAmount(estimate.purchase.price, language) })
          : t('calculator.incomplete')
      }
      slices={[
        {
          label: t(estimate?.mortgage === null ? 'calculator.fullPayment' : 'calculator.downPayment'),
          amountFen: estimate?.downPaymentFen,
          color: SLICE_COLORS.main,
        },
        {
          label: t('calculator.taxes'),
          amountFen: hasTaxes ? estimate?.taxFen : undefined,
          color: SLICE_COLORS.second,
        },
        { label: t('calculator.commission'), amountFen: estimate?.commissionFen, color: SLICE_COLORS.third },
      ]}
    />
  );
}
