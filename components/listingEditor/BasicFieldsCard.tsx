import { useEffect, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { FLOOR_BANDS, LISTING_KINDS, PROPERTY_TYPES } from '@/domain/listings/listing';

import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/Chip';
import { Row } from '../ui/Layout';
import { SectionHeader } from '../ui/SectionHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { DistrictField } from './DistrictField';
import { ChoiceField, ListingTextField, useApplicableFields, type SectionProps } from './fields';
import { PriceFields } from './PriceFields';
import { SameUnitNotice } from './SameUnitNotice';

/** The number pads of iOS have no minus sign. */
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

function LayoutFields({ form }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const fields = useApplicableFields(form);
  const totalFloors = useWatch({ control: form.control, name: 'totalFloors' });

  // The form revalidates only the edited field, but the error of `floor` also depends on `totalFloors`.
  useEffect(() => {
    if (form.getFieldState('floor').invalid) void form.trigger('floor');
  }, [form, totalFloors]);

  return (
    <>
      {fields.includes('rooms') && (
        <Row gap="sm" align="flex-start">
          <ListingTextField fill form={form} name="rooms" keyboardType="number-pad" />
          <ListingTextField fill form={form} name="halls" keyboardType="number-pad" />
          <ListingTextField fill form={form} name="bathrooms" keyboardType="number-pad" />
        </Row>
      )}
      <Row gap="sm" align="flex-start">
        {fields.includes('floor') && (
          <ListingTextField
            fill
            form={form}
            name="floor"
            keyboardType={SIGNED_KEYBOARD}
            placeholder={t('listingEditor.placeholders.floor')}
          />
        )}
        {fields.includes('totalFloors') && (
          <ListingTextField fill form={form} name="totalFloors" keyboardType="number-pad" />
        )}
      </Row>
      {fields.includes('floorBand') && (
        <ChoiceField
          form={form}
          name="floorBand"
          hint={t('listingEditor.floorBandHint')}
          options={FLOOR_BANDS.map((value) => ({ value, label: t(`property.floorBands.${value}`) }))}
        />
      )}
    </>
  );
}

export function BasicFieldsCard({ form, listingId }: SectionProps & { listingId: string }): ReactNode {
  const { t } = useTranslation();
  const kind = useController({ control: form.control, name: 'kind' }).field;
  const propertyType = useController({ control: form.control, name: 'propertyType' }).field;

  return (
    <Card>
      <SectionHeader title={t('listingEditor.sections.property')} />
      <SegmentedControl
        options={LISTING_KINDS.map((value) => ({ value, label: t(`property.kinds.${value}`) }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      <ChipGroup
        options={PROPERTY_TYPES.map((value) => ({ value, label: t(`property.types.${value}`) }))}
        selectedValues={[propertyType.value]}
        onPress={propertyType.onChange}
      />
      <Row gap="sm" align="flex-start">
        <ListingTextField fill form={form} name="community" />
        <DistrictField form={form} />
      </Row>
      <PriceFields form={form} />
      <LayoutFields form={form} />
      <ListingTextField form={form} name="address" placeholder={t('listingEditor.placeholders.address')} />
      <SameUnitNotice form={form} listingId={listingId} basis="layout" />
    </Card>
  );
}
