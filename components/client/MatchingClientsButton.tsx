import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/domain/listings/listing';
import { useMatchingClients } from '@/hooks/useClients';

import { Button } from '../ui/Button';

export function MatchingClientsButton({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const count = useMatchingClients(listing).data.length;

  return (
    <Button
      icon="users"
      fill
      label={count > 0 ? t('clients.matchingClientCount', { count }) : t('clients.matchingClients')}
      onPress={() => router.push(`/clients/matching-clients?listingId=${listing.id}`)}
    />
  );
}
