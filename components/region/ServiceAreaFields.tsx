import type { ReactNode } from 'react';
import type { ControllerFieldState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { translateFieldError } from '@/lib/i18n/errorMessages';

import { CityField } from './CityField';
import { DistrictsField } from './DistrictsField';

interface FieldController<Value> {
  field: { value: Value; onChange: (value: Value) => void };
  fieldState: ControllerFieldState;
}

/** An agent's city and service districts. Changing the city clears the districts. */
export function ServiceAreaFields({
  city,
  districts,
}: {
  city: FieldController<string>;
  districts: FieldController<string[]>;
}): ReactNode {
  const { t } = useTranslation();

  function changeCity(newCity: string): void {
    city.field.onChange(newCity);
    districts.field.onChange([]);
  }

  return (
    <>
      <CityField city={city.field.value} onChange={changeCity} />
      <DistrictsField
        label={t('auth.districts')}
        hint={t('auth.districtsHint')}
        error={translateFieldError(t, districts.fieldState.error)}
        city={city.field.value}
        districts={districts.field.value}
        onChange={districts.field.onChange}
      />
    </>
  );
}
