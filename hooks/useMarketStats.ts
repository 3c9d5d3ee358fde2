import type { ListingKind } from '@/domain/listings/listing';

/** Returns the district's latest average price per m², or null while it is unknown. */
export function useDistrictAverage(_district: string | null, _kind: ListingKind): number | null {
  return null;
}
