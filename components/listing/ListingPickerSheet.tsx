import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/domain/listings/listing';
import { searchListings } from '@/domain/listings/search';

import { Column } from '../ui/Layout';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { NoResults, StateMessage } from '../ui/StateMessage';
import { Text } from '../ui/Text';
import { SearchField } from '../ui/TextField';
import { ListingSummaryRow } from './ListingSummaryRow';

const MAX_ROW_COUNT = 40;

interface ListingOptionsProps {
  /** The listings that qualify. */
  listings: Listing[];
  /** Says which listings qualify, when none does. */
  emptyMessage: string;
  onSelect: (listing: Listing) => unknown;
}

function ListingOptions({ listings, emptyMessage, onSelect }: ListingOptionsProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = [...searchListings(listings, query)].sort((left, right) => right.updatedAt - left.updatedAt);
  if (listings.length === 0)
    return <StateMessage icon="building2" title={t('property.noneToChoose')} message={emptyMessage} />;

  return (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder={t('property.searchPlaceholder')} />
      {matches.length === 0 && <NoResults onClear={() => setQuery('')} />}
      <Column>
        {matches.slice(0, MAX_ROW_COUNT).map((listing) => (
          <ListingSummaryRow key={listing.id} listing={listing} onPress={() => onSelect(listing)} />
        ))}
      </Column>
      {matches.length > MAX_ROW_COUNT && (
        <Text variant="secondary" color="tertiary" align="center">
          {t('common.searchForMore', { hiddenCount: matches.length - MAX_ROW_COUNT })}
        </Text>
      )}
    </>
  );
}

/** Picks one listing and closes. */
export function ListingPickerSheet({
  listings,
  emptyMessage,
  onSelect,
  ...sheet
}: SheetProps & ListingOptionsProps): ReactNode {
  function selectListing(listing: Listing): unknown {
    sheet.onClose();
    return onSelect(listing);
  }

  return (
    <Sheet {...sheet} isTall>
      <ListingOptions listings={listings} emptyMessage={emptyMessage} onSelect={selectListing} />
    </Sheet>
  );
}
