import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isListingClosed, type Listing } from '@/domain/listings/listing';
import { getQualityScore, listQualityGains } from '@/domain/listings/quality';
import { useIsOwner } from '@/hooks/useScope';

import { ListRow } from '../ui/ListRow';
import { QualityRing } from './QualityRing';

export function ListingQualityRow({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const isEditable = useIsOwner(listing) && !isListingClosed(listing);
  const row = { leading: <QualityRing score={getQualityScore(listing)} />, title: t('listings.quality.title') };
  if (!isEditable) return <ListRow {...row} />;

  const [gain] = listQualityGains(listing);
  if (!gain) return <ListRow {...row} subtitle={t('listings.quality.full')} />;
  return (
    <ListRow
      {...row}
      subtitle={t(`listings.quality.hints.${gain.part}`, { points: gain.points })}
      onPress={() => router.push(`/listings/edit?id=${listing.id}`)}
    />
  );
}
