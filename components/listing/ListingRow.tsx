import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, spacing } from '@/constants/tokens';
import { getCoverUrl, getPricePerM2, type Listing } from '@/domain/listings/listing';
import { getQualityScore } from '@/domain/listings/quality';
import { useListingCounters } from '@/hooks/useListings';
import { formatTimer } from '@/lib/format/dates';
import { formatListingFacts, formatListingName, formatListingPrice } from '@/lib/format/listing';
import { formatNumber, formatPricePerM2 } from '@/lib/format/money';
import { preventBreaksInFacts, joinFacts } from '@/lib/format/text';
import { useLanguage } from '@/lib/i18n';

import { PromotionBadge } from '../promotion/PromotionBadge';
import { ColleagueBadge } from '../store/Ownership';
import { DraftBadge } from '../sync/DraftBadge';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Photo } from '../ui/Photo';
import { ProgressBar } from '../ui/Progress';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ListingStatusBadge } from './ListingStatusBadge';
import { getQualityColor } from './QualityRing';

export const LISTING_THUMBNAIL_SIZE = { width: 112, height: 94 };

function Thumbnail({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const { vrTourId, videoUrl, videoDurationSec } = listing;
  const videoLabel = videoDurationSec ? formatTimer(videoDurationSec) : t('property.fields.videoUrl');
  return (
    <Photo uri={getCoverUrl(listing)} style={styles.thumbnail}>
      <Row gap="xs" wrap style={styles.mediaBadges}>
        {Boolean(vrTourId) && <Badge tone="scrim" label="VR" />}
        {videoUrl !== null && <Badge tone="scrim" icon="play" label={videoLabel} />}
      </Row>
    </Photo>
  );
}

function CounterSummary({ listingId }: { listingId: string }): ReactNode {
  const { t } = useTranslation();
  const counters = useListingCounters(listingId);
  if (!counters) return null;
  return preventBreaksInFacts(
    joinFacts(
      (['views', 'clicks', 'leads'] as const).map((name) =>
        t(`listings.counts.${name}`, { count: counters[name], total: formatNumber(counters[name]) }),
      ),
    ),
  );
}

export function ListingRow({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const name = formatListingName(listing, language);
  const facts = formatListingFacts(listing, language);
  const price = formatListingPrice(listing, language);
  const pricePerM2 = listing.kind === 'sale' ? getPricePerM2(listing) : null;
  // Computed on the phone, because the stored score does not include queued edits.
  const score = getQualityScore(listing);

  return (
    <Touchable
      label={name}
      accessibilityHint={joinFacts([price, facts, t(`property.statuses.${listing.status}`)])}
      onPress={() => router.push(`/listings/${listing.id}`)}
    >
      <Card gap="sm" style={styles.card}>
        <Row gap="md" align="flex-start">
          <Thumbnail listing={listing} />
          <Column gap="xxs" fill>
            <Text variant="section" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="secondary" color="secondary" numberOfLines={2}>
              {facts}
            </Text>
            <Row gap="xs" wrap>
              <ListingStatusBadge status={listing.status} />
              <PromotionBadge listingId={listing.id} />
              <DraftBadge collection="listings" recordId={listing.id} />
              {listing.portalSync?.status === 'failed' && (
                <Badge tone="error" label={t('listings.portal.failedBadge')} />
              )}
              <ColleagueBadge record={listing} />
            </Row>
            <Row gap="sm" align="baseline" wrap>
              <Text variant={listing.price ? 'price' : 'body'} color={listing.price ? 'primary' : 'tertiary'}>
                {price}
              </Text>
              {pricePerM2 !== null && (
                <Text variant="caption" color="tertiary">
                  {formatPricePerM2(pricePerM2, language)}
                </Text>
              )}
            </Row>
          </Column>
        </Row>
        <Row gap="sm">
          <Column fill>
            <Text variant="caption" color="tertiary">
              {listing.status === 'draft' ? t('listings.portal.unlisted') : <CounterSummary listingId={listing.id} />}
            </Text>
          </Column>
          <ProgressBar progress={score / 100} color={getQualityColor(score)} width={36} />
          <Text variant="captionStrong" color="secondary">
            {t('listings.quality.score', { score })}
          </Text>
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 10 },
  thumbnail: { ...LISTING_THUMBNAIL_SIZE, borderRadius: radius.control },
  mediaBadges: { position: 'absolute', left: spacing.xs, right: spacing.xs, bottom: spacing.xs },
});
