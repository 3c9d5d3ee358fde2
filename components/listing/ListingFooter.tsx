import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/domain/listings/listing';

import { MatchingClientsButton } from '../client/MatchingClientsButton';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Screen';
import { useListingActions } from './useListingActions';

export function ListingFooter({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const { republishListing } = useListingActions(listing.id);

  function openEditor(): void {
    router.push(`/listings/edit?id=${listing.id}`);
  }

  return (
    <Footer>
      <Button variant="secondary" icon="pencil" label={t('common.edit')} onPress={openEditor} />
      {listing.status === 'draft' && <Button fill label={t('listings.actions.finishDraft')} onPress={openEditor} />}
      {listing.status === 'paused' && (
        <Button fill icon="play" label={t('listings.actions.published')} onPress={republishListing} />
      )}
      {listing.status === 'published' && <MatchingClientsButton listing={listing} />}
    </Footer>
  );
}
