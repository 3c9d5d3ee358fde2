import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getRegionName, listDistricts } from '@/domain/regions';
import { useLanguage } from '@/lib/i18n';
import { translateFieldError } from '@/lib/i18n/errorMessages';

import { CityField } from '../region/CityField';
import { ChipGroup } from '../ui/Chip';
import { SelectField } from '../ui/Field';
import { Sheet } from '../ui/Sheet';
import type { SectionProps } from './fields';

export function DistrictField({ form: { control } }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const city = useController({ control, name: 'city' }).field;
  const { field: district, fieldState } = useController({ control, name: 'district' });

  function changeCity(code: string): void {
    city.onChange(code);
    district.onChange(null);
  }

  function selectDistrict(code: string): void {
    district.onChange(code);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        fill
        label={t('property.fields.district')}
        value={district.value && getRegionName(district.value, language)}
        placeholder={t('common.choose')}
        error={translateFieldError(t, fieldState.error)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('listingEditor.chooseDistrict')}>
        <CityField city={city.value} onChange={changeCity} />
        <ChipGroup
          options={listDistricts(city.value).map((value) => ({ value, label: getRegionName(value, language) }))}
          selectedValues={[district.value]}
          onPress={selectDistrict}
        />
      </Sheet>
    </>
  );
}
