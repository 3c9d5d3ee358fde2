import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListingResults } from '@/hooks/useListings';
import { useScope } from '@/hooks/useScope';

import { NoResults, StateMessage } from '../ui/StateMessage';

export function ListingsEmptyState({
  results,
  hasListings,
}: {
  results: ListingResults;
  hasListings: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const scope = useScope();
  const { options, counts, isFiltered, changeOptions, clearFilters } = results;
  const otherKind = options.kind === 'sale' ? 'rent' : 'sale';
  const otherKindCount = counts[otherKind];
  const emptyKindTitle = t(`listings.empty.${options.kind}`);

  if (isFiltered && otherKindCount) {
    return (
      <StateMessage
        icon="searchX"
        tone="neutral"
        title={t('common.noResults')}
        action={{
          label: t(`listings.showMatches.${otherKind}`, { matchCount: otherKindCount }),
          onPress: () => changeOptions({ kind: otherKind }),
        }}
        secondaryAction={{ label: t('common.clearFilters'), onPress: clearFilters }}
      />
    );
  }
  if (isFiltered) return <NoResults onClear={clearFilters} />;
  if (scope.kind === 'agent') {
    return <StateMessage icon="building2" title={emptyKindTitle} message={t('listings.empty.colleague')} />;
  }
  return (
    <StateMessage
      icon="building2"
      title={hasListings ? emptyKindTitle : t('listings.empty.title')}
      message={t('listings.empty.message')}
      action={{
        icon: 'plus',
        label: t('listings.empty.publish'),
        onPress: () => router.push(`/listings/edit?kind=${options.kind}`),
      }}
      secondaryAction={{
        label: t('listings.empty.import'),
        onPress: () => router.push('/spreadsheets/import?recordType=listings'),
      }}
    />
  );
}
