import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isListingClosed, type Listing } from '@/domain/listings/listing';
import { useRecords } from '@/hooks/useRecords';

import { ListingPickerSheet } from '../listing/ListingPickerSheet';
import type { SheetProps } from '../ui/Sheet';

/** Picks one of the agent's listings that can still get a video or a tour. */
export function MediaListingPicker(
  props: Omit<SheetProps, 'title'> & { onSelect: (listing: Listing) => unknown },
): ReactNode {
  const { t } = useTranslation();
  const listings = useRecords('listings').data.filter((listing) => !isListingClosed(listing));
  return (
    <ListingPickerSheet
      {...props}
      title={t('studio.chooseListing')}
      listings={listings}
      emptyMessage={t('studio.noListing')}
    />
  );
}
