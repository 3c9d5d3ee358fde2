import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getProvinceOfCity, getRegionName, MAJOR_CITIES, searchCities } from '@/domain/regions';
import { useLanguage } from '@/lib/i18n';

import { ChipGroup } from '../ui/Chip';
import { SelectField } from '../ui/Field';
import { ListRow } from '../ui/ListRow';
import { SearchableRows } from '../ui/SearchableRows';
import { Sheet } from '../ui/Sheet';

interface CityFieldProps {
  city: string;
  onChange: (city: string) => void;
}

/** Calls `onChange` only for a different city. */
export function CityField({ city, onChange }: CityFieldProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);

  function selectCity(selectedCity: string): void {
    setIsOpen(false);
    if (selectedCity !== city) onChange(selectedCity);
  }

  return (
    <>
      <SelectField
        label={t('common.city')}
        value={getRegionName(city, language)}
        placeholder={t('common.choose')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('common.city')} isTall>
        <SearchableRows
          placeholder={t('common.searchCity')}
          searchItems={searchCities}
          suggestions={
            <ChipGroup
              options={MAJOR_CITIES.map((value) => ({ value, label: getRegionName(value, language) }))}
              selectedValues={[city]}
              onPress={selectCity}
            />
          }
          renderRow={(code) => (
            <ListRow
              key={code}
              title={getRegionName(code, language)}
              value={getRegionName(getProvinceOfCity(code), language)}
              onPress={() => selectCity(code)}
            />
          )}
        />
      </Sheet>
    </>
  );
}
