import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isListingClosed, type Listing } from '@/domain/listings/listing';
import { useIsOnline } from '@/hooks/useConnection';

import { openPromotionSetup } from '../promotion/routes';
import { ActionSheet } from '../ui/OptionSheet';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { PriceChangeForm } from './PriceChangeForm';
import { useListingActions } from './useListingActions';

export function ListingMenu({ listing, ...sheet }: Omit<SheetProps, 'title'> & { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { pauseListing, republishListing, markTraded, deleteListing } = useListingActions(listing.id);
  const [isPriceOpen, setIsPriceOpen] = useState(false);
  const isEditable = !isListingClosed(listing);
  const isPublished = listing.status === 'published';

  return (
    <>
      <ActionSheet
        {...sheet}
        title={t('listings.actions.title')}
        actions={[
          isEditable && { icon: 'tag', label: t('listings.price.change'), onPress: () => setIsPriceOpen(true) },
          isPublished && {
            icon: 'megaphone',
            label: t('listings.actions.promote'),
            disabled: !isOnline,
            onPress: () => openPromotionSetup(listing.id),
          },
          isPublished && {
            icon: 'pause',
            label: t('listings.actions.paused'),
            description: t('listings.actions.pauseConsequence'),
            onPress: pauseListing,
          },
          listing.status === 'paused' && {
            icon: 'play',
            label: t('listings.actions.published'),
            onPress: republishListing,
          },
          isEditable && { icon: 'badgeCheck', label: t('listings.actions.traded'), onPress: markTraded },
          { icon: 'trash2', label: t('listings.actions.removed'), isDestructive: true, onPress: deleteListing },
        ]}
      />
      <Sheet isOpen={isPriceOpen} onClose={() => setIsPriceOpen(false)} title={t('listings.price.change')}>
        <PriceChangeForm listing={listing} onSaved={() => setIsPriceOpen(false)} />
      </Sheet>
    </>
  );
}
