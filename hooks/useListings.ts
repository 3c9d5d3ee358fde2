import { useState } from 'react';

import type { CallableInput } from '@/domain/callable';
import { setListingStatusContract } from '@/domain/listings/contracts';
import {
  filterListings,
  getDefaultKind,
  sortListings,
  type FilterCounts,
  type ListingFilters,
  type ListingSort,
} from '@/domain/listings/filters';
import type { Listing } from '@/domain/listings/listing';
import { sumCounters, type Counters } from '@/domain/statistics/counters';
import type { Scope } from '@/lib/sync/storeMembers';

import { useAccount } from './useAccount';
import { useRecord, useRecords, type Resource } from './useRecords';

const CLEARED_FILTERS = { query: '', status: null, propertyType: null };

type ListOptions = ListingFilters & { sort: ListingSort };
type TargetStatus = CallableInput<typeof setListingStatusContract>['status'];

export interface ListingResults {
  matches: Listing[];
  counts: FilterCounts;
  options: ListOptions;
  /** True when the search, the status or the property type narrows the list. */
  isFiltered: boolean;
  changeOptions: (changes: Partial<ListOptions>) => void;
  clearFilters: () => void;
}

/** Leaves out removed listings, which the mirror keeps so that deals and charges can name them. */
export function useListings(scope?: Scope): Resource<Listing[]> {
  const { data, status, refresh } = useRecords('listings', scope);
  return { data: data.filter((listing) => listing.status !== 'removed'), status, refresh };
}

export function useListing(listingId: string | undefined): Resource<Listing | undefined> {
  const listing = useRecord('listings', listingId);
  return listing.data?.status === 'removed' ? { ...listing, data: undefined } : listing;
}

export function useListingResults(listings: Listing[]): ListingResults {
  const [selection, setSelection] = useState<Partial<ListOptions>>({});
  const options: ListOptions = { ...CLEARED_FILTERS, kind: getDefaultKind(listings), sort: 'updated', ...selection };
  const { matches, counts } = filterListings(listings, options);

  function changeOptions(changes: Partial<ListOptions>): void {
    setSelection((previous) => ({ ...previous, ...changes }));
  }

  return {
    matches: sortListings(matches, options.sort),
    counts,
    options,
    isFiltered: options.query.trim() !== '' || options.status !== null || options.propertyType !== null,
    changeOptions,
    clearFilters: () => changeOptions(CLEARED_FILTERS),
  };
}

/** Returns the lifetime totals, or null while they are unknown. */
export function useListingCounters(listingId: string): Required<Counters> | null {
  const { data, status } = useRecord('listingStats', listingId);
  return status === 'ready' ? sumCounters(data ? [data] : []) : null;
}

export function useSetListingStatus(listingId: string): (status: TargetStatus) => Promise<void> {
  const { writer } = useAccount();
  return (status) =>
    writer.queueCall(
      setListingStatusContract,
      { listingId, status },
      { collection: 'listings', recordId: listingId, operation: 'update', changes: { status } },
    );
}
