import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/constants/tokens';
import { getCoverUrl, type Listing } from '@/domain/listings/listing';
import { listVideoFileUrls } from '@/domain/studio/video';
import { useCombinedUpload } from '@/hooks/useUploads';
import { formatTimer } from '@/lib/format/dates';
import { formatListingName } from '@/lib/format/listing';
import { useLanguage } from '@/lib/i18n';
import { openVideoPlayer } from '@/lib/studio/routes';

import { ColleagueBadge } from '../store/Ownership';
import { DraftBadge } from '../sync/DraftBadge';
import { Badge } from '../ui/Badge';
import { Column, Row } from '../ui/Layout';
import { Photo } from '../ui/Photo';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function VideoTile({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const name = formatListingName(listing, useLanguage());
  const { status, progress } = useCombinedUpload(listVideoFileUrls(listing));

  return (
    <Touchable
      label={t('studio.video.playOf', { name })}
      onPress={() => openVideoPlayer(listing.id)}
      style={styles.tile}
    >
      <Photo uri={listing.videoCoverUrl ?? getCoverUrl(listing)} style={styles.cover}>
        <Column gap="xs" align="flex-start" justify="flex-end" style={styles.badges}>
          <ColleagueBadge record={listing} />
          {status === 'uploading' ? (
            <Badge tone="info" icon="cloudUpload" label={`${Math.floor(progress * 100)}%`} />
          ) : (
            <DraftBadge collection="listings" recordId={listing.id} />
          )}
          <Badge tone="scrim" icon="play" label={formatTimer(listing.videoDurationSec ?? 0)} />
        </Column>
      </Photo>
      <Text variant="secondary" color="secondary" numberOfLines={1}>
        {name}
      </Text>
    </Touchable>
  );
}

/** One row of covers. A column without a listing stays empty, so that every cover has the same width. */
export function VideoTiles({ listings, columnCount }: { listings: Listing[]; columnCount: number }): ReactNode {
  const columns = Array.from({ length: columnCount }, (_, index) => listings[index]);
  return (
    <Row gap="sm" align="flex-start">
      {columns.map((listing, index) =>
        listing ? <VideoTile key={listing.id} listing={listing} /> : <View key={index} style={styles.tile} />,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: spacing.xs },
  cover: { aspectRatio: 0.64, borderRadius: radius.control },
  badges: { position: 'absolute', inset: 6 },
});
