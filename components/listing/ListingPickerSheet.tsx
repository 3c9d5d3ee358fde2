import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/domain/listings/listing';
import { searchListings } from '@/domain/listings/search';

import { SearchableRows } from '../ui/SearchableRows';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { StateMessage } from '../ui/StateMessage';
import { ListingSummaryRow } from './ListingSummaryRow';

interface ListingPickerSheetProps extends SheetProps {
  /** The listings that qualify. */
  listings: Listing[];
  /** Says which listings qualify, when none does. */
  emptyMessage: string;
  onSelect: (listing: Listing) => unknown;
}

/** Picks one listing and closes. */
export function ListingPickerSheet({ listings, emptyMessage, onSelect, ...sheet }: ListingPickerSheetProps): ReactNode {
  const { t } = useTranslation();

  function selectListing(listing: Listing): unknown {
    sheet.onClose();
    return onSelect(listing);
  }

  return (
    <Sheet {...sheet} isTall>
      {listings.length > 0 ? (
        <SearchableRows
          placeholder={t('property.searchPlaceholder')}
          searchItems={(query) =>
            [...searchListings(listings, query)].sort((left, right) => right.updatedAt - left.updatedAt)
          }
          renderRow={(listing) => (
            <ListingSummaryRow key={listing.id} listing={listing} onPress={() => selectListing(listing)} />
          )}
        />
      ) : (
        <StateMessage icon="building2" title={t('property.noneToChoose')} message={emptyMessage} />
      )}
    </Sheet>
  );
}
