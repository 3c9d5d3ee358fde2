import { skipToken, useQuery } from '@tanstack/react-query';

import type { ListingKind } from '@/domain/listings/listing';
import { getCityOfDistrict } from '@/domain/regions';
import { findRecentFigures, type MarketSeries } from '@/domain/statistics/market';
import { getShanghaiMonth } from '@/domain/statistics/months';
import { QUERIES } from '@/domain/statistics/queries';
import { HOUR_MS } from '@/domain/time';
import { fetchDocuments } from '@/lib/api/queries';
import { useServices } from '@/lib/services/context';
import { PERSISTED_QUERY } from '@/lib/stores/queryCache';

import { useNow } from './useNow';
import { useQueryResource } from './useQueryResource';
import type { Resource } from './useRecords';

/** The server pulls the figures once a day. */
const STALE_TIME_MS = 6 * HOUR_MS;

/** Returns one series per district of `city`. It reads nothing while `city` is null. */
export function useMarketStats(city: string | null, kind: ListingKind): Resource<MarketSeries[] | undefined> {
  const { firebase } = useServices();
  const request = { definition: QUERIES.marketOfCity, values: [city, [kind]] };
  return useQueryResource(
    useQuery({
      queryKey: ['marketStats', city, kind],
      meta: PERSISTED_QUERY,
      staleTime: STALE_TIME_MS,
      queryFn: city ? () => fetchDocuments<MarketSeries>(firebase, request) : skipToken,
    }),
  );
}

/** Returns the district's latest average price per m², or null while it is unknown. */
export function useDistrictAverage(district: string | null, kind: ListingKind): number | null {
  const currentMonth = getShanghaiMonth(useNow(HOUR_MS));
  const { data: seriesList } = useMarketStats(district && getCityOfDistrict(district), kind);
  const series = seriesList?.find((candidate) => candidate.district === district);
  return findRecentFigures(series, currentMonth)?.avgPricePerM2 ?? null;
}
