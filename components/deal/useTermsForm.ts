import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { createResolver } from '@/lib/createResolver';
import type { DealTerms } from '@/domain/deals/deal';
import { buildTermsFormSchema, type TermsFormValues } from '@/domain/deals/termsForm';
import type { ListingKind } from '@/domain/listings/listing';
import type { PriceUnit } from '@/domain/parsing/numbers';

export interface TermsForm extends Pick<
  UseFormReturn<TermsFormValues, unknown, DealTerms>,
  'control' | 'handleSubmit' | 'reset'
> {
  kind: ListingKind;
  priceUnit: PriceUnit;
  isDirty: boolean;
  /** The typed terms, or undefined while a field is invalid. */
  terms: DealTerms | undefined;
}

export function useTermsForm(kind: ListingKind, priceUnit: PriceUnit, defaultValues: TermsFormValues): TermsForm {
  const schema = buildTermsFormSchema(kind, priceUnit);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: createResolver(schema),
    mode: 'onTouched',
    defaultValues,
  });
  const terms = schema.safeParse(useWatch({ control })).data;
  return { control, handleSubmit, reset, kind, priceUnit, isDirty: formState.isDirty, terms };
}
