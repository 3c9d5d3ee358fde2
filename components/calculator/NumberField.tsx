import type { ReactNode } from 'react';
import type { FieldPathByValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PurchaseFormValues } from '@/domain/calculator/purchaseForm';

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
  const { t } = useTranslation();
  return <NumberField {...props} suffix={t(`property.units.${props.form.priceUnit}`)} />;
}
