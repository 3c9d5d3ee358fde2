import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DECORATIONS, HOLDING_PERIODS, ORIENTATIONS, RENTAL_TYPES } from '@/domain/listings/listing';

import { Card } from '../ui/Card';
import { ChipGroup, toggleValue } from '../ui/Chip';
import { Field } from '../ui/Field';
import { SectionHeader } from '../ui/SectionHeader';
import { ChoiceField, ListingTextField, useApplicableFields, type SectionProps } from './fields';

const CHOICE_FIELDS = ['rentalType', 'decoration', 'hasLift', 'holdingPeriod', 'isOnlyHome'] as const;

export function DetailsCard({ form }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const fields = useApplicableFields(form);
  const orientations = useController({ control: form.control, name: 'orientations' }).field;
  const optionsByField = {
    rentalType: RENTAL_TYPES.map((value) => ({ value, label: t(`property.rentalTypes.${value}`) })),
    decoration: DECORATIONS.map((value) => ({ value, label: t(`property.decorations.${value}`) })),
    hasLift: [true, false].map((value) => ({ value, label: t(`listingEditor.hasLift.${value}`) })),
    holdingPeriod: HOLDING_PERIODS.map((value) => ({ value, label: t(`property.holdingPeriods.${value}`) })),
    isOnlyHome: [true, false].map((value) => ({ value, label: t(`listingEditor.isOnlyHome.${value}`) })),
  };

  return (
    <Card>
      <SectionHeader title={t('listingEditor.sections.details')} note={t('listingEditor.optional')} />
      {fields.includes('orientations') && (
        <Field label={t('property.fields.orientations')}>
          <ChipGroup
            options={ORIENTATIONS.map((value) => ({ value, label: t(`property.orientations.${value}`) }))}
            selectedValues={orientations.value}
            onPress={(value) => orientations.onChange(toggleValue(orientations.value, value))}
          />
        </Field>
      )}
      {CHOICE_FIELDS.filter((name) => fields.includes(name)).map((name) => (
        <ChoiceField key={name} form={form} name={name} options={optionsByField[name]} />
      ))}
      {fields.includes('yearBuilt') && <ListingTextField form={form} name="yearBuilt" keyboardType="number-pad" />}
      <ListingTextField
        form={form}
        name="listingVerificationNumber"
        hint={t('listingEditor.verificationHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Card>
  );
}
