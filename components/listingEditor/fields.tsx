import type { ReactNode } from 'react';
import { useController, useWatch, type FieldPathByValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { listApplicableFields, type ConditionalField } from '@/domain/listings/applicableFields';
import type { ListingFormValues } from '@/domain/listings/listingForm';
import type { ListingForm } from '@/hooks/useListingEditor';

import { ChipGroup, type Option } from '../ui/Chip';
import { Field } from '../ui/Field';
import { FormTextField } from '../ui/FormTextField';
import type { TextFieldProps } from '../ui/TextField';

export interface SectionProps {
  form: ListingForm;
}

type TextFieldName = Exclude<
  FieldPathByValue<ListingFormValues, string> & keyof ListingFormValues,
  'salePriceUnit' | 'ownerPhone'
>;
type ChoiceFieldName = 'floorBand' | 'decoration' | 'hasLift' | 'holdingPeriod' | 'isOnlyHome' | 'rentalType';

export function useApplicableFields({ control }: ListingForm): ConditionalField[] {
  const [kind, propertyType] = useWatch({ control, name: ['kind', 'propertyType'] });
  return listApplicableFields({ kind, propertyType });
}

export function ListingTextField({
  form,
  name,
  ...props
}: SectionProps & Omit<TextFieldProps, 'label'> & { name: TextFieldName }): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={form.control}
      name={name}
      label={t(`property.fields.${name}`)}
      autoComplete="off"
      {...props}
    />
  );
}

interface ChoiceFieldProps extends SectionProps {
  name: ChoiceFieldName;
  options: Option<ListingFormValues[ChoiceFieldName]>[];
  hint?: string;
}

/** An optional single choice. Pressing the selected chip clears it. */
export function ChoiceField({ form, name, options, hint }: ChoiceFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control: form.control, name }).field;
  return (
    <Field label={t(`property.fields.${name}`)} hint={hint}>
      <ChipGroup
        options={options}
        selectedValues={[value]}
        onPress={(choice) => onChange(choice === value ? null : choice)}
      />
    </Field>
  );
}
