import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';

import { radius, spacing } from '@/constants/tokens';
import type { Listing } from '@/domain/listings/listing';
import { openVideoPlayer } from '@/lib/studio/routes';
import { useTheme } from '@/lib/theme';

import { Badge } from '../ui/Badge';
import type { IconName } from '../ui/Icon';
import { ImageViewer } from '../ui/ImageViewer';
import { Row } from '../ui/Layout';
import { Photo } from '../ui/Photo';
import { Touchable } from '../ui/Touchable';

/** A smaller horizontal movement is left to the page's vertical scrolling. */
const SWIPE_THRESHOLD = 10;

function MediaLink({ label, icon, onPress }: { label: string; icon: IconName; onPress: () => void }): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} style={styles.link}>
      <Badge tone="scrim" icon={icon} label={label} />
    </Touchable>
  );
}

export function ListingGallery({ listing, height }: { listing: Listing; height: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const { id, photoUrls, floorPlanUrl, vrTourId, videoUrl } = listing;
  const uris = floorPlanUrl ? [...photoUrls, floorPlanUrl] : photoUrls;
  const frame = { width, height, borderRadius: 0 };

  function renderPhoto({ item, index }: { item: string; index: number }): ReactElement {
    return (
      <Touchable label={t('listings.enlargePhoto', { position: index + 1 })} onPress={() => setViewerIndex(index)}>
        <Photo uri={item} style={frame} />
      </Touchable>
    );
  }

  return (
    <View>
      {uris.length === 0 ? (
        <Photo uri={null} style={frame} />
      ) : (
        <Carousel
          data={uris}
          loop={false}
          renderWindowSize={5}
          style={frame}
          renderItem={renderPhoto}
          onSnapToItem={setPageIndex}
          onConfigurePanGesture={(gesture) => gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])}
        />
      )}
      <LinearGradient colors={[colors.scrim, 'transparent']} style={styles.statusBarScrim} />
      <Row gap="sm" style={styles.links}>
        <Row gap="sm" fill>
          {Boolean(vrTourId) && (
            <MediaLink
              icon="rotate3d"
              label={t('listings.vrTour')}
              onPress={() => router.push(`/studio/tour-viewer?tourId=${vrTourId}`)}
            />
          )}
          {videoUrl !== null && (
            <MediaLink icon="play" label={t('property.fields.videoUrl')} onPress={() => openVideoPlayer(id)} />
          )}
          {floorPlanUrl !== null && (
            <MediaLink
              icon="layoutGrid"
              label={t('property.fields.floorPlanUrl')}
              onPress={() => setViewerIndex(photoUrls.length)}
            />
          )}
        </Row>
        {uris.length > 0 && <Badge tone="scrim" label={`${Math.min(pageIndex + 1, uris.length)} / ${uris.length}`} />}
      </Row>
      <ImageViewer uris={uris} openIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0, height: 100, pointerEvents: 'none' },
  links: { position: 'absolute', left: spacing.lg, right: spacing.lg, bottom: radius.sheet, minHeight: 44 },
  link: { paddingVertical: spacing.md },
});
