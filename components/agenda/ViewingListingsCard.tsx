import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_VIEWING_LISTINGS, type ViewingFormValues } from '@/domain/agenda/viewing';
import type { Client } from '@/domain/clients/client';
import type { Listing } from '@/domain/listings/listing';
import { useMatchingListings } from '@/hooks/useClients';
import { useListingsByIds } from '@/hooks/useListingsByIds';
import { useRecords } from '@/hooks/useRecords';
import { formatListingName } from '@/lib/format/listing';
import { useLanguage } from '@/lib/i18n';
import { translateFieldError } from '@/lib/i18n/errorMessages';

import { ListingPickerSheet } from '../listing/ListingPickerSheet';
import { ListingSummaryRow } from '../listing/ListingSummaryRow';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CheckMark } from '../ui/CheckMark';
import { toggleValue } from '../ui/Chip';
import { FieldError } from '../ui/Field';
import { Column } from '../ui/Layout';
import { SectionHeader } from '../ui/SectionHeader';
import { Touchable } from '../ui/Touchable';

const MAX_SUGGESTION_COUNT = 3;

interface ViewingListingsCardProps {
  control: Control<ViewingFormValues>;
  /** This client's best matches are offered as checkboxes. */
  client: Client | undefined;
}

export function ViewingListingsCard({ control, client }: ViewingListingsCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const listings = useRecords('listings').data;
  const suggestions = useMatchingListings(client).data.slice(0, MAX_SUGGESTION_COUNT);
  const { field, fieldState } = useController({ control, name: 'listingIds' });
  const [isPicking, setIsPicking] = useState(false);
  const selectedIds = field.value;
  const selectedListings = useListingsByIds(selectedIds);
  const isFull = selectedIds.length >= MAX_VIEWING_LISTINGS;
  const rows = new Set([...suggestions.map(({ listing }) => listing), ...selectedListings]);

  function toggleListing({ id }: Listing): void {
    field.onChange(toggleValue(selectedIds, id));
  }

  return (
    <Card gap="sm" hasError={fieldState.invalid}>
      <SectionHeader title={t('agenda.viewing.listings')} />
      <Column>
        {[...rows].map((listing) => {
          const isChecked = selectedIds.includes(listing.id);
          return (
            <Touchable
              key={listing.id}
              role="checkbox"
              label={formatListingName(listing, language)}
              aria-checked={isChecked}
              disabled={isFull && !isChecked}
              onPress={() => toggleListing(listing)}
            >
              <ListingSummaryRow listing={listing} trailing={<CheckMark isChecked={isChecked} />} />
            </Touchable>
          );
        })}
      </Column>
      <FieldError message={translateFieldError(t, fieldState.error)} />
      <Button
        icon="plus"
        variant="tinted"
        size="small"
        label={t('agenda.viewing.addListing')}
        disabled={isFull}
        onPress={() => setIsPicking(true)}
      />
      <ListingPickerSheet
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        title={t('agenda.viewing.addListing')}
        listings={listings.filter(
          ({ id, status }) => (status === 'published' || status === 'paused') && !selectedIds.includes(id),
        )}
        emptyMessage={t('agenda.viewing.noListings')}
        onSelect={toggleListing}
      />
    </Card>
  );
}
