import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/domain/listings/listing';
import type { ListingResult } from '@/domain/statistics/results';
import { useRecords } from '@/hooks/useRecords';
import { useColleagueName, useScope } from '@/hooks/useScope';
import { formatNumber } from '@/lib/format/money';
import { joinFacts } from '@/lib/format/text';

import { ListingSummaryRow } from '../listing/ListingSummaryRow';
import { RowGroup } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';

const MAX_ROW_COUNT = 5;
const SHOWN_COUNTERS = ['leads', 'clicks', 'views'] as const;

function BestListingRow({ listing, result }: { listing: Listing; result: ListingResult }): ReactNode {
  const { t } = useTranslation();
  const colleagueName = useColleagueName(listing);
  const counts = SHOWN_COUNTERS.map((name) =>
    t(`statistics.results.counts.${name}`, { count: result[name], total: formatNumber(result[name]) }),
  );
  return (
    <ListingSummaryRow
      listing={listing}
      subtitle={joinFacts([colleagueName, ...counts])}
      onPress={() => router.push(`/listings/${listing.id}`)}
    />
  );
}

export function BestListings({ ranking }: { ranking: ListingResult[] }): ReactNode {
  const { t } = useTranslation();
  const listings = useRecords('listings', useScope()).data;
  const listingsById = new Map(listings.map((listing) => [listing.id, listing]));
  const rows = ranking.flatMap((result) => {
    const listing = listingsById.get(result.listingId);
    return listing && listing.status !== 'removed' ? { listing, result } : [];
  });
  if (rows.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('statistics.results.bestListings')} />
      <RowGroup>
        {rows.slice(0, MAX_ROW_COUNT).map((row) => (
          <BestListingRow key={row.listing.id} {...row} />
        ))}
      </RowGroup>
    </>
  );
}
