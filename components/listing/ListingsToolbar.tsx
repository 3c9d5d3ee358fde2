import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LISTING_SORTS, type FilterCounts } from '@/domain/listings/filters';
import { LISTING_KINDS, PROPERTY_TYPES } from '@/domain/listings/listing';
import type { ListingResults } from '@/hooks/useListings';

import { ScopeFilter, useHasScopeFilter } from '../store/ScopeFilter';
import { ChipScroller } from '../ui/Chip';
import { FilterMenu } from '../ui/FilterMenu';
import type { SheetOption } from '../ui/OptionSheet';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SearchField } from '../ui/TextField';

const STATUSES = ['published', 'paused', 'draft', 'traded'] as const;

interface ListingsToolbarProps {
  results: ListingResults;
  isSearching: boolean;
  hasListings: boolean;
}

export function ListingsToolbar({ results, isSearching, hasListings }: ListingsToolbarProps): ReactNode {
  const { t } = useTranslation();
  const hasScopeFilter = useHasScopeFilter();
  const { options, counts, changeOptions } = results;

  function buildCountedOptions<Value extends keyof FilterCounts>(
    values: readonly Value[],
    getLabel: (value: Value) => string,
  ): SheetOption<Value | null>[] {
    const countedOptions = values.map((value) => ({ value, label: getLabel(value), count: counts[value] ?? 0 }));
    const totalCount = countedOptions.reduce((total, { count }) => total + count, 0);
    return [{ value: null, label: t('common.all'), count: totalCount }, ...countedOptions];
  }

  return (
    <>
      {isSearching && (
        <SearchField
          autoFocus
          value={options.query}
          onChangeText={(query) => changeOptions({ query })}
          placeholder={t('property.searchPlaceholder')}
        />
      )}
      <SegmentedControl
        options={LISTING_KINDS.map((kind) => ({
          value: kind,
          label: t(`property.kinds.${kind}`) + (hasListings ? ` ${counts[kind] ?? 0}` : ''),
        }))}
        value={options.kind}
        onChange={(kind) => changeOptions({ kind })}
      />
      {(hasListings || hasScopeFilter) && (
        <ChipScroller>
          <ScopeFilter />
          <FilterMenu
            title={t('property.fields.status')}
            options={buildCountedOptions(STATUSES, (status) => t(`property.statuses.${status}`))}
            value={options.status}
            onChange={(status) => changeOptions({ status })}
          />
          <FilterMenu
            title={t('property.fields.propertyType')}
            options={buildCountedOptions(PROPERTY_TYPES, (type) => t(`property.types.${type}`))}
            value={options.propertyType}
            onChange={(propertyType) => changeOptions({ propertyType })}
          />
          <FilterMenu
            title={t('listings.sortBy')}
            defaultLabel={t('listings.sorts.updated')}
            options={LISTING_SORTS.map((sort) => ({ value: sort, label: t(`listings.sorts.${sort}`) }))}
            value={options.sort}
            onChange={(sort) => changeOptions({ sort })}
          />
        </ChipScroller>
      )}
    </>
  );
}
