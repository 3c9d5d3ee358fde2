import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ManagePromotionScreen } from '@/components/promotion/ManagePromotionScreen';
import { NewPromotionScreen } from '@/components/promotion/NewPromotionScreen';
import { ReadOnlyPromotionScreen } from '@/components/promotion/ReadOnlyPromotionScreen';
import { ResourceFallbackScreen } from '@/components/ui/ResourceView';
import { useOpenPromotion, usePromotions } from '@/hooks/usePromotions';
import { useRecord } from '@/hooks/useRecords';
import { useIsOwner } from '@/hooks/useScope';

export default function PromotionSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const { listingId } = useLocalSearchParams<{ listingId?: string }>();
  const { data: listing, ...listingResource } = useRecord('listings', listingId);
  const { data: openPromotion, ...promotionResource } = useOpenPromotion(listingId);
  const isOwner = useIsOwner(listing);

  // A promotion that ends while it is displayed shows its results instead of the form for a new one.
  const [displayedId, setDisplayedId] = useState<string>();
  if (openPromotion && openPromotion.id !== displayedId) setDisplayedId(openPromotion.id);
  const ownPromotions = usePromotions().data;
  const promotion = openPromotion ?? ownPromotions.find((own) => own.id === displayedId && own.listingId === listingId);

  if (!listing || promotionResource.status !== 'ready') {
    return (
      <ResourceFallbackScreen
        title={t('promotions.setupTitle')}
        resource={listing ? promotionResource : listingResource}
      />
    );
  }
  if (isOwner && openPromotion) {
    return <ManagePromotionScreen key={openPromotion.id} listing={listing} promotion={openPromotion} />;
  }
  if (isOwner && !promotion && listing.status === 'published')
    return <NewPromotionScreen key={listing.id} listing={listing} />;
  return <ReadOnlyPromotionScreen listing={listing} promotion={promotion} />;
}
