import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/constants/tokens';
import { retryListingSyncContract } from '@/domain/listings/contracts';
import type { Listing } from '@/domain/listings/listing';
import { getPortalState, type PortalState } from '@/domain/listings/status';
import { useCallable } from '@/hooks/useCallable';
import { useIsOnline } from '@/hooks/useConnection';
import { useDraftStatus } from '@/hooks/useDrafts';
import { useIsOwner } from '@/hooks/useScope';

import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { IconTile, ListRow } from '../ui/ListRow';

const TILES: Record<PortalState, { icon: IconName; tone: Tone }> = {
  unlisted: { icon: 'eyeOff', tone: 'neutral' },
  pending: { icon: 'cloudUpload', tone: 'warning' },
  unsynced: { icon: 'cloudAlert', tone: 'error' },
  listed: { icon: 'globe', tone: 'success' },
  refused: { icon: 'cloudAlert', tone: 'error' },
  unreachable: { icon: 'cloudAlert', tone: 'error' },
};

export function ListingPortalRow({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const isOwner = useIsOwner(listing);
  const isOnline = useIsOnline();
  const retrySync = useCallable(retryListingSyncContract);
  const state = getPortalState(listing, useDraftStatus('listings', listing.id));
  const canRetry = isOwner && listing.portalSync?.status === 'failed';

  return (
    <ListRow
      leading={<IconTile {...TILES[state]} size={44} />}
      title={t(`listings.portal.${state}`)}
      subtitle={t(`listings.portal.details.${state}`, { portalRef: listing.portalRef })}
      control={
        canRetry && (
          <Button
            size="small"
            variant="tinted"
            label={t('common.retry')}
            disabled={!isOnline}
            onPress={() => retrySync.mutateAsync({ listingId: listing.id })}
          />
        )
      }
    />
  );
}
