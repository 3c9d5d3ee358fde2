import { getPricePerM2, type Listing, type ListingKind, type ListingStatus, type PropertyType } from './listing';
import { getQualityScore } from './quality';
import { searchListings } from './search';

export const LISTING_SORTS = [
  'updated',
  'newest',
  'priceAscending',
  'priceDescending',
  'unitPriceAscending',
  'areaDescending',
  'qualityAscending',
] as const;

export type ListingSort = (typeof LISTING_SORTS)[number];

/** Null accepts every value. */
export interface ListingFilters {
  query: string;
  kind: ListingKind;
  status: ListingStatus | null;
  propertyType: PropertyType | null;
}

/** The number of matches that selecting a value would give, with the other filters unchanged. Zero is absent. */
export type FilterCounts = Partial<Record<ListingKind | ListingStatus | PropertyType, number>>;

/** Keys sort in ascending order. A listing without the value comes last. */
const SORT_KEYS: Record<ListingSort, (listing: Listing) => number> = {
  updated: ({ updatedAt }) => -updatedAt,
  newest: ({ createdAt }) => -createdAt,
  priceAscending: ({ price }) => price || Number.MAX_VALUE,
  priceDescending: ({ price }) => -(price ?? 0),
  unitPriceAscending: (listing) => getPricePerM2(listing) ?? Number.MAX_VALUE,
  areaDescending: ({ areaM2 }) => -(areaM2 ?? 0),
  qualityAscending: getQualityScore,
};

export function sortListings(listings: Listing[], sort: ListingSort): Listing[] {
  return listings
    .map((listing) => ({ listing, key: SORT_KEYS[sort](listing) }))
    .sort((left, right) => left.key - right.key || (left.listing.id < right.listing.id ? -1 : 1))
    .map(({ listing }) => listing);
}

export function filterListings(
  listings: Listing[],
  { query, kind, status, propertyType }: ListingFilters,
): { matches: Listing[]; counts: FilterCounts } {
  const matches: Listing[] = [];
  const counts: FilterCounts = {};

  function incrementCount(value: keyof FilterCounts): void {
    counts[value] = (counts[value] ?? 0) + 1;
  }

  for (const listing of searchListings(listings, query)) {
    const hasKind = listing.kind === kind;
    const hasStatus = status === null || listing.status === status;
    const hasType = propertyType === null || listing.propertyType === propertyType;
    if (hasStatus && hasType) incrementCount(listing.kind);
    if (hasKind && hasType) incrementCount(listing.status);
    if (hasKind && hasStatus) incrementCount(listing.propertyType);
    if (hasKind && hasStatus && hasType) matches.push(listing);
  }
  return { matches, counts };
}

/** Returns `rent` only when every listing is a rental, so that the list never opens on an empty segment. */
export function getDefaultKind(listings: Listing[]): ListingKind {
  return listings.length > 0 && listings.every(({ kind }) => kind === 'rent') ? 'rent' : 'sale';
}
