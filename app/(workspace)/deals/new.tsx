import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NewDealForm } from '@/components/deal/NewDealForm';
import { ResourceFallbackScreen } from '@/components/ui/ResourceView';
import { useRecords } from '@/hooks/useRecords';

export default function NewDealScreen(): ReactNode {
  const { t } = useTranslation();
  const { listingId, clientId } = useLocalSearchParams<{ listingId?: string; clientId?: string }>();
  const listings = useRecords('listings');

  if (listings.status !== 'ready') return <ResourceFallbackScreen title={t('deals.new.title')} resource={listings} />;
  return <NewDealForm listings={listings.data} initialListingId={listingId} initialClientId={clientId} />;
}
