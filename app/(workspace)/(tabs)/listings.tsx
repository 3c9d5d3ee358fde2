import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LISTING_THUMBNAIL_SIZE, ListingRow } from '@/components/listing/ListingRow';
import { ListingsEmptyState } from '@/components/listing/ListingsEmptyState';
import { ListingsToolbar } from '@/components/listing/ListingsToolbar';
import { IconButton } from '@/components/ui/Button';
import { ResourceList } from '@/components/ui/ResourceList';
import { Screen } from '@/components/ui/Screen';
import { SearchToggle } from '@/components/ui/SearchToggle';
import { ListSkeleton } from '@/components/ui/Skeleton';
import type { Listing } from '@/domain/listings/listing';
import { useListingResults, useListings } from '@/hooks/useListings';
import { useScope } from '@/hooks/useScope';

function renderListingRow({ item }: { item: Listing }): ReactElement {
  return <ListingRow listing={item} />;
}

export default function ListingsScreen(): ReactNode {
  const { t } = useTranslation();
  const listings = useListings(useScope());
  const results = useListingResults(listings.data);
  const [isSearching, setIsSearching] = useState(false);
  const hasListings = listings.data.length > 0;
  const { kind, status, propertyType, sort } = results.options;

  function toggleSearch(): void {
    setIsSearching(!isSearching);
    results.changeOptions({ query: '' });
  }

  return (
    <Screen
      title={t('common.tabs.listings')}
      isTab
      actions={
        <>
          <SearchToggle isSearching={isSearching} onToggle={toggleSearch} />
          <IconButton
            icon="plus"
            variant="primary"
            label={t('listings.add')}
            onPress={() => router.push(`/listings/edit?kind=${kind}`)}
          />
        </>
      }
      toolbar={<ListingsToolbar results={results} isSearching={isSearching} hasListings={hasListings} />}
    >
      <ResourceList
        // A new key resets the scroll position, so that a new order starts at its first row.
        key={[kind, status, propertyType, sort].join()}
        resource={{ ...listings, data: results.matches }}
        renderItem={renderListingRow}
        skeleton={<ListSkeleton picture={LISTING_THUMBNAIL_SIZE} />}
        emptyState={<ListingsEmptyState results={results} hasListings={hasListings} />}
      />
    </Screen>
  );
}
