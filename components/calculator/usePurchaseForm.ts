import { useForm, useWatch, type Control } from 'react-hook-form';

import { createResolver } from '@/lib/createResolver';
import { computeEstimate, type Estimate, type Purchase } from '@/domain/calculator/estimate';
import {
  buildPurchaseFormSchema,
  buildPurchaseFormValues,
  type PurchaseFormValues,
} from '@/domain/calculator/purchaseForm';
import type { Deal } from '@/domain/deals/deal';
import type { Listing } from '@/domain/listings/listing';
import type { PriceUnit } from '@/domain/parsing/numbers';
import { getInputPriceUnit } from '@/domain/parsing/priceUnit';
import { useLanguage } from '@/lib/i18n';

export interface PurchaseForm {
  control: Control<PurchaseFormValues, unknown, Purchase>;
  priceUnit: PriceUnit;
  /** Follows every keystroke. Undefined while a field is empty or invalid. */
  estimate: Estimate | undefined;
  isCashPurchase: boolean;
}

export function usePurchaseForm(listing?: Listing, deal?: Deal): PurchaseForm {
  const priceUnit = getInputPriceUnit('sale', useLanguage());
  const schema = buildPurchaseFormSchema(priceUnit);
  const { control } = useForm({
    resolver: createResolver(schema),
    mode: 'onChange',
    defaultValues: buildPurchaseFormValues(priceUnit, listing, deal),
  });
  const values = useWatch({ control });
  const purchase = schema.safeParse(values).data;
  const estimate = purchase && computeEstimate(purchase);
  return { control, priceUnit, estimate, isCashPurchase: values.loanType === 'cash' || estimate?.mortgage === null };
}
