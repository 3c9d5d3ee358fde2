import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/domain/listings/listing';
import { useStartCall } from '@/hooks/useCalls';
import { useIsOnline } from '@/hooks/useConnection';
import { useIsOwner } from '@/hooks/useScope';
import { formatListingField, type ListingField } from '@/lib/format/listingFields';
import { useLanguage } from '@/lib/i18n';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

const PUBLIC_FIELDS: ListingField[] = [
  'propertyType',
  'rentalType',
  'areaM2',
  'orientations',
  'decoration',
  'yearBuilt',
  'hasLift',
  'holdingPeriod',
  'isOnlyHome',
  'listingVerificationNumber',
  'title',
  'description',
];
const PRIVATE_FIELDS: ListingField[] = [
  'building',
  'unitNumber',
  'propertyOwnerName',
  'propertyOwnerPhoneMasked',
  'keyNotes',
  'viewingHours',
  'privateNotes',
];
const FULL_WIDTH_FIELDS: ListingField[] = [
  'listingVerificationNumber',
  'title',
  'description',
  'keyNotes',
  'viewingHours',
  'privateNotes',
];

/** Shows the `fields` that have a value. */
function FieldGrid({ listing, fields }: { listing: Listing; fields: ListingField[] }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Row gap="md" align="flex-start" wrap>
      {fields.map((field) => {
        const value = formatListingField(listing, field, language);
        return (
          value !== null && (
            <Column key={field} gap="xxs" style={{ width: FULL_WIDTH_FIELDS.includes(field) ? '100%' : '47%' }}>
              <Text variant="caption" color="tertiary">
                {t(`property.fields.${field}`)}
              </Text>
              <Text selectable>{value}</Text>
            </Column>
          )
        );
      })}
    </Row>
  );
}

export function ListingFactsCard({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <SectionHeader title={t('listings.facts')} />
      <FieldGrid listing={listing} fields={PUBLIC_FIELDS} />
    </Card>
  );
}

export function ListingPrivateCard({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const isOwner = useIsOwner(listing);
  const isOnline = useIsOnline();
  const startCall = useStartCall();
  if (!PRIVATE_FIELDS.some((field) => listing[field])) return null;

  return (
    <Card>
      <SectionHeader title={t('listings.private')} note={t('listings.privateNote')} />
      <FieldGrid listing={listing} fields={PRIVATE_FIELDS} />
      {isOwner && Boolean(listing.propertyOwnerPhoneMasked) && (
        <Button
          size="small"
          variant="tinted"
          icon="phone"
          label={t('listings.callOwner')}
          disabled={!isOnline}
          onPress={() => startCall({ collection: 'listings', recordId: listing.id })}
        />
      )}
    </Card>
  );
}
