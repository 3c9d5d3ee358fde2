import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getPricePerM2, type Listing } from '@/domain/listings/listing';
import { getRegionName } from '@/domain/regions';
import { getChangePercent } from '@/domain/statistics/arithmetic';
import { useDistrictAverage } from '@/hooks/useMarketStats';
import { formatListingName } from '@/lib/format/listing';
import { formatListingField, formatListingOverview } from '@/lib/format/listingFields';
import { formatPricePerM2 } from '@/lib/format/money';
import { useLanguage } from '@/lib/i18n';

import { DraftBadge } from '../sync/DraftBadge';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { ListingStatusBadge } from './ListingStatusBadge';

const COMPARISON_STYLES = {
  below: { icon: 'trendingDown', color: 'success' },
  equal: { icon: 'minus', color: 'secondary' },
  above: { icon: 'trendingUp', color: 'accent' },
} as const;

function DistrictComparison({ listing, pricePerM2 }: { listing: Listing; pricePerM2: number }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const average = useDistrictAverage(listing.district, listing.kind);
  if (!average || !listing.district) return null;

  const percent = getChangePercent(pricePerM2, average) ?? 0;
  const direction = percent < 0 ? 'below' : 'above';
  const comparison = percent === 0 ? 'equal' : direction;
  const { icon, color } = COMPARISON_STYLES[comparison];
  const district = getRegionName(listing.district, language);
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} color={color} />
      <Text variant="secondary" color={color}>
        {t(`listings.comparison.${comparison}`, { percent: Math.abs(percent), district })}
      </Text>
    </Row>
  );
}

export function ListingOverview({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const price = formatListingField(listing, 'price', language);
  const pricePerM2 = getPricePerM2(listing);

  return (
    <Column gap="xs">
      <Row gap="sm" align="baseline" wrap>
        <Text variant={price ? 'figure' : 'title'} color={price ? 'primary' : 'tertiary'}>
          {price ?? t('property.noPrice')}
        </Text>
        {pricePerM2 !== null && (
          <Text variant="secondary" color="secondary">
            {formatPricePerM2(pricePerM2, language)}
          </Text>
        )}
      </Row>
      <Row gap="sm" wrap>
        <Text variant="section" role="heading">
          {formatListingName(listing, language)}
        </Text>
        <ListingStatusBadge status={listing.status} />
        <DraftBadge collection="listings" recordId={listing.id} />
      </Row>
      <Text variant="secondary" color="secondary">
        {formatListingOverview(listing, language)}
      </Text>
      {/* District averages describe apartments, so other property types are not compared with them. */}
      {pricePerM2 !== null && listing.propertyType === 'apartment' && (
        <DistrictComparison listing={listing} pricePerM2={pricePerM2} />
      )}
    </Column>
  );
}
