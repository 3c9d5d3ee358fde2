import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isListingClosed, type Listing } from '@/domain/listings/listing';
import { goBack } from '@/lib/navigation';

import { ReadOnlyNotice } from '../store/Ownership';
import { Screen, ScrollBody } from '../ui/Screen';
import { StateMessage } from '../ui/StateMessage';

export function NotEditableScreen({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const closedMessage = t(listing.status === 'traded' ? 'errors.listingTraded' : 'errors.listingRemoved');
  return (
    <Screen title={t('listingEditor.editTitle')}>
      <ScrollBody>
        <ReadOnlyNotice record={listing} />
        <StateMessage
          icon="lock"
          tone="neutral"
          title={t('listingEditor.notEditable')}
          message={isListingClosed(listing) ? closedMessage : undefined}
          action={{ label: t('common.goBack'), onPress: goBack }}
        />
      </ScrollBody>
    </Screen>
  );
}
