import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LOAN_TYPES, type LoanType } from '@/domain/calculator/estimate';
import { REPAYMENT_METHODS } from '@/domain/calculator/mortgage';
import { isFieldVisible, MAX_YEAR_COUNT } from '@/domain/calculator/purchaseForm';
import { FEN_PER_YUAN } from '@/domain/parsing/numbers';
import { formatAmount, formatFen } from '@/lib/format/money';
import { joinFacts } from '@/lib/format/text';
import { useLanguage } from '@/lib/i18n';

import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Row } from '../ui/Layout';
import { SegmentedControl } from '../ui/SegmentedControl';
import { NumberField, PriceField } from './NumberField';
import type { PurchaseForm } from './usePurchaseForm';

function LoanTerms({ form, loanType }: { form: PurchaseForm; loanType: LoanType }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control, estimate } = form;
  const method = useController({ control, name: 'method' }).field;
  // The result card is out of view when the agent compares the two methods.
  const paymentHint =
    estimate?.mortgage && `${t(`calculator.payment.${method.value}`)} ${formatFen(estimate.mortgage.firstPaymentFen)}`;
  const loanParts = estimate?.loans.map(
    ({ lender, amount }) => `${t(`calculator.lenders.${lender}`)} ${formatAmount(amount, language)}`,
  );

  return (
    <>
      <Row gap="md" align="flex-start">
        <NumberField
          form={form}
          name="downPaymentPercent"
          label={t('calculator.downPayment')}
          hint={estimate && formatAmount(estimate.downPaymentFen / FEN_PER_YUAN, language)}
          suffix="%"
          fill
        />
        <NumberField
          form={form}
          name="yearCount"
          label={t('calculator.term')}
          hint={t('calculator.termHint', { maxYearCount: MAX_YEAR_COUNT })}
          inputMode="numeric"
          suffix={t('calculator.years')}
          fill
        />
      </Row>
      {isFieldVisible(loanType, 'providentAmount') && (
        <PriceField
          form={form}
          name="providentAmount"
          label={t('calculator.providentAmount')}
          hint={loanParts && joinFacts(loanParts)}
        />
      )}
      <Row gap="md" align="flex-start">
        {isFieldVisible(loanType, 'commercialRatePercent') && (
          <NumberField
            form={form}
            name="commercialRatePercent"
            label={t('calculator.commercialRate')}
            suffix="%"
            fill
          />
        )}
        {isFieldVisible(loanType, 'providentRatePercent') && (
          <NumberField form={form} name="providentRatePercent" label={t('calculator.providentRate')} suffix="%" fill />
        )}
      </Row>
      <Field
        label={t('calculator.method')}
        hint={joinFacts([t(`calculator.methodHints.${method.value}`), paymentHint])}
      >
        <SegmentedControl
          options={REPAYMENT_METHODS.map((value) => ({ value, label: t(`calculator.methods.${value}`) }))}
          value={method.value}
          onChange={method.onChange}
        />
      </Field>
    </>
  );
}

export function LoanFields({ form }: { form: PurchaseForm }): ReactNode {
  const { t } = useTranslation();
  const loanType = useController({ control: form.control, name: 'loanType' }).field;

  return (
    <Card>
      <PriceField form={form} name="price" label={t('calculator.price')} />
      <ChipGroup
        options={LOAN_TYPES.map((value) => ({ value, label: t(`calculator.loanTypes.${value}`) }))}
        selectedValues={[loanType.value]}
        onPress={loanType.onChange}
      />
      {loanType.value !== 'cash' && <LoanTerms form={form} loanType={loanType.value} />}
    </Card>
  );
}
