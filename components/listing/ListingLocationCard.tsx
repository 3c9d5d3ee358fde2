import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/domain/listings/listing';
import { formatListingField } from '@/lib/format/listingFields';
import { joinFacts } from '@/lib/format/text';
import { useLanguage } from '@/lib/i18n';

import { Card } from '../ui/Card';
import { copyText } from '../ui/copyText';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { ListingMap } from './ListingMap';

const ADDRESS_FIELDS = ['city', 'district', 'address'] as const;

export function ListingLocationCard({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  if (!listing.address && !listing.location) return null;
  const addressParts = ADDRESS_FIELDS.map((field) => formatListingField(listing, field, language));

  function copyAddress(): void {
    copyText([...addressParts, listing.community].filter(Boolean).join(' '));
  }

  return (
    <Card>
      <SectionHeader
        title={t('listings.location')}
        action={{ label: t('listings.copyAddress'), onPress: copyAddress }}
      />
      <Text color="secondary">{joinFacts(addressParts)}</Text>
      {listing.location && <ListingMap pin={listing.location} />}
    </Card>
  );
}
