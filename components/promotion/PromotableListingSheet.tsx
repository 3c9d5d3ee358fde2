import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePromotions } from '@/hooks/usePromotions';
import { useRecords } from '@/hooks/useRecords';

import { ListingPickerSheet } from '../listing/ListingPickerSheet';
import type { SheetProps } from '../ui/Sheet';
import { openPromotionSetup } from './routes';

/** Picks one of the agent's published listings without an open promotion, and opens its setup. */
export function PromotableListingSheet(sheet: Omit<SheetProps, 'title'>): ReactNode {
  const { t } = useTranslation();
  const openPromotions = usePromotions().data.filter(({ status }) => status !== 'ended');
  const promotedIds = new Set(openPromotions.map(({ listingId }) => listingId));
  const listings = useRecords('listings').data.filter(
    ({ id, status }) => status === 'published' && !promotedIds.has(id),
  );

  return (
    <ListingPickerSheet
      {...sheet}
      title={t('promotions.chooseListing')}
      listings={listings}
      emptyMessage={t('promotions.noneToPromote')}
      onSelect={({ id }) => openPromotionSetup(id)}
    />
  );
}
