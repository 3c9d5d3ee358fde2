import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LiveSession } from '@/domain/studio/liveSession';
import { useLiveSessionActions } from '@/hooks/useLiveSessions';

import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';
import { LiveListingRow } from './LiveListingRow';

/** Chooses the listing whose card the portal shows over the stream. */
export function ShownListingButton({ session }: { session: LiveSession }): ReactNode {
  const { t } = useTranslation();
  const { showListing } = useLiveSessionActions();
  const [isOpen, setIsOpen] = useState(false);

  function selectListing(listingId: string): Promise<void> {
    setIsOpen(false);
    return showListing(session, listingId);
  }

  return (
    <>
      <Button
        fill
        icon="building2"
        variant="scrim"
        label={t('live.listingsButton', { listingCount: session.listingIds.length })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('live.chooseShown')}>
        <Column>
          {session.listingIds.map((listingId) => (
            <LiveListingRow
              key={listingId}
              listingId={listingId}
              trailing={listingId === session.shownListingId && <Badge tone="brand" label={t('live.showing')} />}
              onPress={() => selectListing(listingId)}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}
