import type { ReactNode } from 'react';

import { getRegionName, listDistricts } from '@/domain/regions';
import { useLanguage } from '@/lib/i18n';

import { ChipGroup, toggleValue } from '../ui/Chip';
import { Field, type FieldProps } from '../ui/Field';

interface DistrictsFieldProps extends FieldProps {
  city: string;
  districts: string[];
  onChange: (districts: string[]) => void;
}

export function DistrictsField({ city, districts, onChange, ...field }: DistrictsFieldProps): ReactNode {
  const language = useLanguage();
  const codes = [...new Set([...listDistricts(city), ...districts])];
  return (
    <Field {...field}>
      <ChipGroup
        options={codes.map((value) => ({ value, label: getRegionName(value, language) }))}
        selectedValues={districts}
        onPress={(district) => onChange(toggleValue(districts, district))}
      />
    </Field>
  );
}
