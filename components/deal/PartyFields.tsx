import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Client } from '@/domain/clients/client';
import type { Listing } from '@/domain/listings/listing';
import { formatBudget } from '@/lib/format/money';
import { joinFacts } from '@/lib/format/text';
import { useLanguage } from '@/lib/i18n';

import { ClientPickerSheet } from '../client/ClientPickerSheet';
import { ListingPickerSheet } from '../listing/ListingPickerSheet';
import { ListingSummaryRow } from '../listing/ListingSummaryRow';
import { Avatar } from '../ui/Avatar';
import { RowGroup } from '../ui/Card';
import { FieldError } from '../ui/Field';
import { IconTile, ListRow } from '../ui/ListRow';

interface PartyFieldsProps {
  listings: Listing[];
  listing: Listing | undefined;
  onSelectListing: (listing: Listing) => void;
  clients: Client[];
  client: Client | undefined;
  onSelectClient: (client: Client) => void;
  /** Marks a missing choice as required. */
  showsErrors: boolean;
}

export function PartyFields({
  listings,
  listing,
  onSelectListing,
  clients,
  client,
  onSelectClient,
  showsErrors,
}: PartyFieldsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [openPicker, setOpenPicker] = useState<'listing' | 'client' | null>(null);
  const requiredError = showsErrors ? <FieldError message={t('errors.required')} /> : undefined;

  return (
    <>
      <RowGroup>
        {listing ? (
          <ListingSummaryRow listing={listing} onPress={() => setOpenPicker('listing')} />
        ) : (
          <ListRow
            leading={<IconTile icon="building2" size={44} />}
            title={t('deals.new.chooseListing')}
            trailing={requiredError}
            onPress={() => setOpenPicker('listing')}
          />
        )}
        <ListRow
          leading={client ? <Avatar name={client.name} /> : <IconTile icon="user" tone="accent" size={44} />}
          title={client?.name ?? t('deals.new.chooseClient')}
          subtitle={client && joinFacts([client.phoneMasked, formatBudget(client, language)])}
          trailing={client ? undefined : requiredError}
          onPress={() => setOpenPicker('client')}
        />
      </RowGroup>
      <ListingPickerSheet
        isOpen={openPicker === 'listing'}
        onClose={() => setOpenPicker(null)}
        title={t('deals.new.chooseListing')}
        listings={listings}
        emptyMessage={t('deals.new.noListings')}
        onSelect={onSelectListing}
      />
      <ClientPickerSheet
        isOpen={openPicker === 'client'}
        onClose={() => setOpenPicker(null)}
        title={t('deals.new.chooseClient')}
        clients={clients}
        onSelect={onSelectClient}
      />
    </>
  );
}
