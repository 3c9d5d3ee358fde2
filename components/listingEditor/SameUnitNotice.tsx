import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { readListingContent, type ListingFormValues } from '@/domain/listings/listingForm';
import { findSameUnit, type SameUnitMatch, type Unit } from '@/domain/listings/sameUnit';
import { useRecords } from '@/hooks/useRecords';
import { formatListingName, formatListingPrice } from '@/lib/format/listing';
import { joinFacts } from '@/lib/format/text';
import { useLanguage } from '@/lib/i18n';

import { Notice } from '../ui/Notice';
import type { SectionProps } from './fields';

interface SameUnitNoticeProps extends SectionProps {
  listingId: string;
  /** Each kind of match is shown beside the fields that caused it. */
  basis: SameUnitMatch['basis'];
}

function readUnit(values: ListingFormValues): Unit {
  const { kind, district, community, address, building, unitNumber, areaM2, rooms, floor } = readListingContent(values);
  return { kind, district, community, address, building, unitNumber, areaM2, rooms, floor };
}

export function SameUnitNotice({ form, listingId, basis }: SameUnitNoticeProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const unit = useWatch({ control: form.control, compute: readUnit });
  const listings = useRecords('listings').data;
  const match = findSameUnit(
    unit,
    listings.filter(({ id }) => id !== listingId),
  );
  if (match?.basis !== basis) return null;

  const { listing } = match;
  const name = joinFacts([formatListingName(listing, language), formatListingPrice(listing, language)]);
  return (
    <Notice
      tone="warning"
      icon="copy"
      message={t(`listingEditor.sameUnit.${basis}`, { name })}
      action={{ label: t('listingEditor.sameUnit.view'), onPress: () => router.push(`/listings/${listing.id}`) }}
    />
  );
}
