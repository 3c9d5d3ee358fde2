import { useState } from 'react';
import { useForm, useFormState, useWatch, type UseFormReturn } from 'react-hook-form';

import { createResolver } from '@/lib/createResolver';
import type { PromotionTerms } from '@/domain/promotions/promotion';
import { termsFormSchema, toTermsFormValues, type TermsFormValues } from '@/domain/promotions/termsForm';

type Form = UseFormReturn<TermsFormValues, unknown, PromotionTerms>;

export interface TermsForm extends Pick<Form, 'control' | 'handleSubmit'> {
  /** The parsed amounts. Each is undefined while its text is invalid. */
  bidFen: number | undefined;
  budgetFen: number | undefined;
  endDate: string;
  /** True once the agent has focused or changed the bid. */
  isBidChosen: boolean;
  hasChanges: boolean;
  setField: (name: keyof TermsFormValues, text: string) => void;
  /** Stops a field from following `initialTerms`. Call it on focus. */
  lockField: (name: keyof TermsFormValues) => void;
}

/** When `initialTerms` changes, the fields that the agent has neither focused nor edited follow it. */
export function useTermsForm(initialTerms: PromotionTerms): TermsForm {
  const initialValues = toTermsFormValues(initialTerms);
  const [lockedValues, setLockedValues] = useState<Partial<TermsFormValues>>({});
  const { control, handleSubmit, setValue, trigger } = useForm({
    resolver: createResolver(termsFormSchema),
    mode: 'onTouched',
    values: { ...initialValues, ...lockedValues },
    resetOptions: { keepDirtyValues: true },
  });
  const { dirtyFields } = useFormState({ control });
  const [bidText, budgetText, endDate] = useWatch({ control, name: ['bidPerClickFen', 'dailyBudgetFen', 'endDate'] });
  const bidFen = termsFormSchema.shape.bidPerClickFen.safeParse(bidText).data;
  const budgetFen = termsFormSchema.shape.dailyBudgetFen.safeParse(budgetText).data;

  return {
    control,
    handleSubmit,
    bidFen,
    budgetFen,
    endDate,
    isBidChosen: Boolean(dirtyFields.bidPerClickFen) || 'bidPerClickFen' in lockedValues,
    hasChanges:
      bidFen !== initialTerms.bidPerClickFen ||
      budgetFen !== initialTerms.dailyBudgetFen ||
      endDate !== initialTerms.endDate,
    lockField: (name) => setLockedValues((values) => ({ [name]: initialValues[name], ...values })),
    setField(name, text) {
      setValue(name, text, { shouldDirty: true });
      // The budget's validity depends on the bid, so every field is validated.
      void trigger();
    },
  };
}
