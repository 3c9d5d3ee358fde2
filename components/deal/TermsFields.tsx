import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getLegalDepositLimit, LEGAL_DEPOSIT_PERCENT } from '@/domain/deals/terms';
import { COMMISSION_MODES, formatCommissionInput, type TermsFormValues } from '@/domain/deals/termsForm';
import { getPriceAffixes, formatAmount, formatYuan } from '@/lib/format/money';
import { useLanguage } from '@/lib/i18n';

import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { FormTextField } from '../ui/FormTextField';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { SectionHeader } from '../ui/SectionHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import type { TermsForm } from './useTermsForm';

const PAYMENT_METHODS = ['loan', 'cash'] as const;

function PriceFields({ form: { control, kind, priceUnit, terms } }: { form: TermsForm }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasLoan = useController({ control, name: 'hasLoan' }).field;
  const amountProps = { control, inputMode: 'decimal', fill: true, ...getPriceAffixes(priceUnit, language) } as const;
  const depositLimit = terms && kind === 'sale' ? getLegalDepositLimit(terms.price) : Infinity;

  return (
    <Card>
      <Row gap="sm" align="flex-start">
        <FormTextField {...amountProps} name="price" label={t(`deals.price.${kind}`)} />
        <FormTextField
          {...amountProps}
          name="deposit"
          label={t('deals.fields.deposit')}
          placeholder={t('deals.optional')}
        />
      </Row>
      {(terms?.deposit ?? 0) > depositLimit && (
        <Notice
          tone="warning"
          message={t('deals.depositAboveLimit', {
            percent: LEGAL_DEPOSIT_PERCENT,
            limit: formatAmount(depositLimit, language),
          })}
        />
      )}
      {kind === 'sale' && (
        <Field label={t('deals.fields.hasLoan')} hint={hasLoan.value ? undefined : t('deals.cashHint')}>
          <SegmentedControl
            options={PAYMENT_METHODS.map((value) => ({ value, label: t(`deals.paymentMethods.${value}`) }))}
            value={hasLoan.value ? 'loan' : 'cash'}
            onChange={(method) => hasLoan.onChange(method === 'loan')}
          />
        </Field>
      )}
    </Card>
  );
}

function CommissionFields({ form: { control, kind, terms } }: { form: TermsForm }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const mode = useController({ control, name: 'commissionMode' }).field;
  const commission = useController({ control, name: 'commission' }).field;
  const isPercent = mode.value === 'percent';

  function changeMode(newMode: TermsFormValues['commissionMode']): void {
    if (newMode === mode.value) return;
    mode.onChange(newMode);
    commission.onChange(terms ? formatCommissionInput(terms, newMode) : '');
  }

  return (
    <Card>
      <SectionHeader title={t('deals.fields.commission')} />
      <SegmentedControl
        options={COMMISSION_MODES.map((value) => ({ value, label: t(`deals.commissionModes.${value}`) }))}
        value={mode.value}
        onChange={changeMode}
      />
      <FormTextField
        control={control}
        name="commission"
        label={t(isPercent ? `deals.commissionRate.${kind}` : 'deals.commissionAmount')}
        hint={terms && isPercent ? t('deals.commissionHint', { amount: formatYuan(terms.commission) }) : undefined}
        inputMode="decimal"
        {...(isPercent ? { suffix: '%' } : getPriceAffixes('yuan', language))}
      />
    </Card>
  );
}

export function TermsFields({ form }: { form: TermsForm }): ReactNode {
  return (
    <>
      <PriceFields form={form} />
      <CommissionFields form={form} />
    </>
  );
}
