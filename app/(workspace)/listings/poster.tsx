import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PosterComposer } from '@/components/poster/PosterComposer';
import { ResourceFallbackScreen } from '@/components/ui/ResourceView';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { useListing } from '@/hooks/useListings';

export default function PosterScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const listing = useListing(id);

  if (!listing.data) {
    return (
      <ResourceFallbackScreen
        title={t('poster.title')}
        resource={listing}
        skeleton={<CardsSkeleton heights={[520]} />}
      />
    );
  }
  return <PosterComposer listing={listing.data} />;
}
