import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isListingClosed, type Listing } from '@/domain/listings/listing';
import { useRecords } from '@/hooks/useRecords';
import { useIsOwner, useScope } from '@/hooks/useScope';

import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

/** Opens other modules with this listing selected. */
export function ListingLinks({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const isEditable = useIsOwner(listing) && !isListingClosed(listing);
  const isForSale = listing.kind === 'sale';
  const deals = useRecords('deals', useScope()).data.filter(
    ({ listingId, stage }) => listingId === listing.id && stage !== 'cancelled',
  );
  if (!isEditable && !isForSale && deals.length === 0) return null;

  function openRoute(pathname: '/calculator' | '/agenda/viewing' | '/deals/new'): void {
    router.push({ pathname, params: { listingId: listing.id } });
  }

  return (
    <RowGroup>
      {deals.map(({ id, stage }) => (
        <ListRow
          key={id}
          icon="listChecks"
          title={t('listings.links.openDeal')}
          value={t(`deals.stages.${stage}`)}
          onPress={() => router.push(`/deals/${id}`)}
        />
      ))}
      {isForSale && (
        <ListRow icon="calculator" title={t('listings.links.calculator')} onPress={() => openRoute('/calculator')} />
      )}
      {isEditable && (
        <ListRow icon="calendarPlus" title={t('listings.links.viewing')} onPress={() => openRoute('/agenda/viewing')} />
      )}
      {isEditable && (
        <ListRow icon="handshake" title={t('listings.links.deal')} onPress={() => openRoute('/deals/new')} />
      )}
    </RowGroup>
  );
}
