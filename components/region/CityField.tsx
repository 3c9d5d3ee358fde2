import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getProvinceOfCity, getRegionName, MAJOR_CITIES, searchCities } from '@/domain/regions';
import { useLanguage } from '@/lib/i18n';

import { ChipGroup } from '../ui/Chip';
import { SelectField } from '../ui/Field';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { NoResults } from '../ui/StateMessage';
import { SearchField } from '../ui/TextField';

const MAX_ROW_COUNT = 30;

interface CityFieldProps {
  city: string;
  onChange: (city: string) => void;
}

function CityOptions({ city, onChange }: CityFieldProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const matches = isSearching ? searchCities(query).slice(0, MAX_ROW_COUNT) : [];

  return (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder={t('common.searchCity')} />
      {!isSearching && (
        <ChipGroup
          options={MAJOR_CITIES.map((value) => ({ value, label: getRegionName(value, language) }))}
          selectedValues={[city]}
          onPress={onChange}
        />
      )}
      {isSearching && matches.length === 0 && <NoResults onClear={() => setQuery('')} />}
      <Column>
        {matches.map((code) => (
          <ListRow
            key={code}
            title={getRegionName(code, language)}
            value={getRegionName(getProvinceOfCity(code), language)}
            onPress={() => onChange(code)}
          />
        ))}
      </Column>
    </>
  );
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
        <CityOptions city={city} onChange={selectCity} />
      </Sheet>
    </>
  );
}
