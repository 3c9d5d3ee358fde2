import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/domain/listings/listing';
import { useMatchingClients } from '@/hooks/useClients';

import { Notice } from '../ui/Notice';

/** Renders nothing unless the last price change was a cut that gained clients. */
export function PriceCutNotice({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const count = useMatchingClients(listing).data.filter(({ fitsSincePriceCut }) => fitsSincePriceCut).length;
  if (count === 0) return null;

  return (
    <Notice
      tone="success"
      icon="trendingDown"
      message={t('clients.priceCut', { count })}
      action={{
        label: t('clients.open'),
        onPress: () => router.push(`/clients/matching-clients?listingId=${listing.id}`),
      }}
    />
  );
}
