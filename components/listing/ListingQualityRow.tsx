import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isListingClosed, type Listing } from '@/domain/listings/listing';
import { getQualityPoints, getQualityScore, MAX_QUALITY_POINTS, type QualityPart } from '@/domain/listings/quality';
import { useIsOwner } from '@/hooks/useScope';

import { ListRow } from '../ui/ListRow';
import { QualityRing } from './QualityRing';

/** In ascending order of effort. */
const PARTS: QualityPart[] = ['fields', 'description', 'photos', 'video', 'vr'];

export function ListingQualityRow({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const isEditable = useIsOwner(listing) && !isListingClosed(listing);
  const row = { leading: <QualityRing score={getQualityScore(listing)} />, title: t('listings.quality.title') };
  if (!isEditable) return <ListRow {...row} />;

  const points = getQualityPoints(listing);
  const part = PARTS.find((candidate) => points[candidate] < MAX_QUALITY_POINTS[candidate]);
  if (!part) return <ListRow {...row} subtitle={t('listings.quality.full')} />;
  return (
    <ListRow
      {...row}
      subtitle={t(`listings.quality.hints.${part}`, { points: MAX_QUALITY_POINTS[part] - points[part] })}
      onPress={() => router.push(`/listings/edit?id=${listing.id}`)}
    />
  );
}
