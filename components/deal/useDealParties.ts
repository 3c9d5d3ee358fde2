import { useTranslation } from 'react-i18next';

import type { Client } from '@/domain/clients/client';
import type { Deal } from '@/domain/deals/deal';
import type { Listing } from '@/domain/listings/listing';
import { useRecord } from '@/hooks/useRecords';
import { formatListingName } from '@/lib/format/listing';
import { useLanguage } from '@/lib/i18n';

interface DealParties {
  listing: Listing | undefined;
  client: Client | undefined;
  listingName: string;
  clientName: string;
}

export function useDealParties(deal: Deal): DealParties {
  const { t } = useTranslation();
  const language = useLanguage();
  const listing = useRecord('listings', deal.listingId).data;
  const { data: client, status: clientStatus } = useRecord('clients', deal.clientId);

  return {
    listing,
    client,
    listingName: listing ? formatListingName(listing, language) : t('deals.fields.listingId'),
    clientName: client?.name ?? t(clientStatus === 'loading' ? 'common.loading' : 'deals.deletedClient'),
  };
}
