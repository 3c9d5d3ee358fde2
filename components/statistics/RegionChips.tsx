import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getRegionName, listDistricts } from '@/domain/regions';
import { useProfile } from '@/hooks/useProfile';
import { useLanguage } from '@/lib/i18n';

import { Chip, ChipScroller } from '../ui/Chip';
import { OptionSheet } from '../ui/OptionSheet';

/** The city and the agent's service districts as chips, and every district in a sheet. */
export function RegionChips({ region, onChange }: { region: string; onChange: (region: string) => void }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { city, districts } = useProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // A district from the sheet comes second, where it shows without scrolling.
  const chipRegions = [city, ...districts].includes(region) ? [city, ...districts] : [city, region, ...districts];

  return (
    <ChipScroller>
      {chipRegions.map((code) => (
        <Chip
          key={code}
          label={getRegionName(code, language)}
          isSelected={code === region}
          onPress={() => onChange(code)}
        />
      ))}
      <Chip label={t('common.more')} trailingIcon="chevronDown" onPress={() => setIsSheetOpen(true)} />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('statistics.market.allDistricts')}
        options={listDistricts(city).map((value) => ({ value, label: getRegionName(value, language) }))}
        value={region}
        onChange={onChange}
      />
    </ChipScroller>
  );
}
