import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_QUALITY_POINTS } from '@/domain/listings/quality';
import { useListingTour } from '@/hooks/useTours';
import { openTourEditor } from '@/lib/studio/routes';

import { TourRow } from '../tour/TourRow';
import { IconTile, ListRow } from '../ui/ListRow';

interface ListingTourFieldProps {
  listingId: string;
  /** Saves a new listing as a draft, because a tour is a record of its own that refers to the listing. */
  ensureListingExists: () => Promise<void>;
}

export function ListingTourField({ listingId, ensureListingExists }: ListingTourFieldProps): ReactNode {
  const { t } = useTranslation();
  const tour = useListingTour(listingId).data;

  async function editTour(): Promise<void> {
    await ensureListingExists();
    openTourEditor(listingId);
  }

  if (tour) return <TourRow tour={tour} title={t('studio.tour.title')} onPress={editTour} />;
  return (
    <ListRow
      leading={<IconTile icon="rotate3d" />}
      title={t('studio.tour.add')}
      subtitle={t('studio.qualityGain', { points: MAX_QUALITY_POINTS.vr })}
      onPress={editTour}
    />
  );
}
