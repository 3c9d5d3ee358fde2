import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, spacing } from '@/constants/tokens';
import type { Message } from '@/domain/chats/chat';
import { getCoverUrl } from '@/domain/listings/listing';
import { useRecord } from '@/hooks/useRecords';
import { formatListingFacts, formatListingName, formatListingPrice } from '@/lib/format/listing';
import { useLanguage } from '@/lib/i18n';
import { createStyles } from '@/lib/theme';

import { Badge } from '../ui/Badge';
import { Column, Row } from '../ui/Layout';
import { Photo } from '../ui/Photo';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAX_IMAGE_EDGE = 220;
const MIN_IMAGE_EDGE = 72;

export interface BubbleActions {
  onOpenImage: (url: string) => void;
  onOpenMenu: (text: string) => void;
}

function getImageSize(width: number, height: number): { width: number; height: number } {
  const scale = MAX_IMAGE_EDGE / Math.max(width, height);
  return { width: Math.max(MIN_IMAGE_EDGE, width * scale), height: Math.max(MIN_IMAGE_EDGE, height * scale) };
}

/** Shows the listing as it is now, as the portal does for the buyer. */
function ListingBubble({ listingId }: { listingId: string }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const { data: listing, status } = useRecord('listings', listingId);
  if (!listing) {
    return (
      <View style={[styles.bubble, styles.padded]}>
        <Text color="tertiary">{t(status === 'ready' ? 'chats.listingUnavailable' : 'chats.previews.listing')}</Text>
      </View>
    );
  }

  const name = formatListingName(listing, language);
  return (
    <Touchable label={name} onPress={() => router.push(`/listings/${listingId}`)} style={[styles.bubble, styles.card]}>
      <Photo uri={getCoverUrl(listing)} style={styles.cover}>
        <Row gap="xs" style={styles.coverBadges}>
          {Boolean(listing.vrTourId) && <Badge label="VR" tone="scrim" icon="rotate3d" />}
          {listing.status !== 'published' && <Badge label={t(`property.statuses.${listing.status}`)} tone="scrim" />}
        </Row>
      </Photo>
      <Column gap="xxs" style={styles.padded}>
        <Row gap="sm">
          <Column fill>
            <Text variant="bodyStrong" numberOfLines={1}>
              {name}
            </Text>
          </Column>
          <Text variant="bodyStrong">{formatListingPrice(listing, language)}</Text>
        </Row>
        <Text variant="caption" color="tertiary" numberOfLines={1}>
          {formatListingFacts(listing, language)}
        </Text>
      </Column>
    </Touchable>
  );
}

export function MessageBubble({ message, onOpenImage, onOpenMenu }: BubbleActions & { message: Message }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { content, direction } = message;

  switch (content.type) {
    case 'listing':
      return <ListingBubble listingId={content.listingId} />;
    case 'image':
      return (
        <Touchable label={t('chats.photo')} onPress={() => onOpenImage(content.url)}>
          <Photo uri={content.url} style={[styles.image, getImageSize(content.width, content.height)]} />
        </Touchable>
      );
    case 'text':
      return (
        <Touchable
          label={content.text}
          onLongPress={() => onOpenMenu(content.text)}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={() => onOpenMenu(content.text)}
          style={[styles.bubble, styles.padded, styles[direction]]}
        >
          <Text color={direction === 'outbound' ? 'onFill' : 'primary'}>{content.text}</Text>
        </Touchable>
      );
  }
}

const useStyles = createStyles((colors) => ({
  bubble: {
    maxWidth: '78%',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { paddingHorizontal: spacing.md, paddingVertical: 10 },
  inbound: { borderBottomLeftRadius: spacing.xs },
  outbound: { borderBottomRightRadius: spacing.xs, borderColor: colors.brandFill, backgroundColor: colors.brandFill },
  image: { borderRadius: radius.card },
  card: { width: 250, overflow: 'hidden' },
  cover: { height: 140, borderRadius: 0 },
  coverBadges: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
}));
