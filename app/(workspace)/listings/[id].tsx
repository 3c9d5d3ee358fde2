import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PriceCutNotice } from '@/components/client/PriceCutNotice';
import { ListingDetailLayout } from '@/components/listing/ListingDetailLayout';
import { ListingFactsCard, ListingPrivateCard } from '@/components/listing/ListingFactsCard';
import { ListingLinks } from '@/components/listing/ListingLinks';
import { ListingLocationCard } from '@/components/listing/ListingLocationCard';
import { ListingOverview } from '@/components/listing/ListingOverview';
import { ListingPerformanceCard } from '@/components/listing/ListingPerformanceCard';
import { ListingPortalRow } from '@/components/listing/ListingPortalRow';
import { ListingQualityRow } from '@/components/listing/ListingQualityRow';
import { PriceHistoryCard } from '@/components/listing/PriceHistoryCard';
import { ListingPromotionCard } from '@/components/promotion/ListingPromotionCard';
import { ReadOnlyNotice } from '@/components/store/Ownership';
import { RowGroup } from '@/components/ui/Card';
import { ResourceFallbackScreen } from '@/components/ui/ResourceView';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { useListing } from '@/hooks/useListings';

export default function ListingDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const resource = useListing(id);
  const listing = resource.data;
  if (!listing) {
    const skeleton = <CardsSkeleton heights={[220, 100, 160]} />;
    return <ResourceFallbackScreen title={t('listings.detailTitle')} resource={resource} skeleton={skeleton} />;
  }

  return (
    <ListingDetailLayout listing={listing} onRefresh={resource.refresh}>
      <ListingOverview listing={listing} />
      <ReadOnlyNotice record={listing} />
      <PriceCutNotice listing={listing} />
      {listing.status !== 'draft' && <ListingPerformanceCard listing={listing} />}
      <ListingPromotionCard listing={listing} />
      <RowGroup>
        <ListingQualityRow listing={listing} />
        <ListingPortalRow listing={listing} />
      </RowGroup>
      <ListingFactsCard listing={listing} />
      <ListingLocationCard listing={listing} />
      <PriceHistoryCard listing={listing} />
      <ListingPrivateCard listing={listing} />
      <ListingLinks listing={listing} />
    </ListingDetailLayout>
  );
}
