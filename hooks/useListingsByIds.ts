import type { Listing } from '@/domain/listings/listing';
import { joinNames } from '@/lib/format/client';
import { formatListingName } from '@/lib/format/listing';
import { useLanguage } from '@/lib/i18n';

import { getOwnerScope } from './useClients';
import { useRecords } from './useRecords';

/** Returns listings in the order of `listingIds`. They belong to the owner of `record`, or to the signed-in agent. */
export function useListingsByIds(listingIds: string[], record?: { agentId: string }): Listing[] {
  const listings = useRecords('listings', getOwnerScope(record)).data;
  return listingIds.flatMap((listingId) => listings.find(({ id }) => id === listingId) ?? []);
}

export function useListingNames(record: { agentId: string }, listingIds: string[]): string {
  const language = useLanguage();
  const names = useListingsByIds(listingIds, record).map((listing) => formatListingName(listing, language));
  return joinNames(names, language);
}
