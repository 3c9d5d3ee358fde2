import type { ReactNode } from 'react';
import type { FieldPathByValue } from 'react-hook-form';

import type { PurchaseFormValues } from '@/domain/calculator/purchaseForm';
import { getPriceAffixes } from '@/lib/format/money';
import { useLanguage } from '@/lib/i18n';

import { FormTextField } from '../ui/FormTextField';
import type { TextFieldProps } from '../ui/TextField';
import type { PurchaseForm } from './usePurchaseForm';

interface NumberFieldProps extends TextFieldProps {
  form: PurchaseForm;
  name: FieldPathByValue<PurchaseFormValues, string>;
}

/** Selects its text on focus, because the agent replaces a figure more often than editing it. */
export function NumberField({ form, ...props }: NumberFieldProps): ReactNode {
  return <FormTextField control={form.control} inputMode="decimal" selectTextOnFocus {...props} />;
}

export function PriceField(props: NumberFieldProps): ReactNode {
  const language = useLanguage();
  return <NumberField {...props} {...getPriceAffixes(props.form.priceUnit, language)} />;
}
