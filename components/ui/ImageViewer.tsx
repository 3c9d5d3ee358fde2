import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Carousel } from 'react-native-reanimated-carousel';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/tokens';
import { createStyles } from '@/lib/theme';

import { Badge } from './Badge';
import { IconButton } from './Button';
import { FullScreenModal } from './FullScreenModal';
import { Row } from './Layout';
import { ZoomableImage } from './ZoomableImage';

interface ImageViewerProps {
  uris: string[];
  /** The image that is shown first. Null closes the viewer. */
  openIndex: number | null;
  onClose: () => void;
}

function ImagePages({ uris, openIndex, onClose }: ImageViewerProps & { openIndex: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(openIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  return (
    // On Android a modal is outside the app's gesture root.
    <GestureHandlerRootView style={styles.backdrop}>
      <Carousel
        data={uris}
        defaultIndex={openIndex}
        loop={false}
        renderWindowSize={3}
        scrollEnabled={!isZoomed}
        style={{ width, height }}
        onSnapToItem={setPageIndex}
        onConfigurePanGesture={(gesture) => gesture.maxPointers(1)}
        renderItem={({ item }) => (
          <ZoomableImage uri={item} width={width} height={height} isZoomed={isZoomed} onZoomChange={setIsZoomed} />
        )}
      />
      <Row justify="space-between" style={[styles.topBar, { top: insets.top + spacing.xs }]}>
        <IconButton icon="x" variant="scrim" label={t('common.close')} onPress={onClose} />
        {uris.length > 1 && <Badge tone="scrim" label={`${pageIndex + 1} / ${uris.length}`} />}
      </Row>
    </GestureHandlerRootView>
  );
}

/** Shows images on the full screen. A swipe changes the image, and a pinch or a double tap zooms. */
export function ImageViewer({ uris, openIndex, onClose }: ImageViewerProps): ReactNode {
  if (openIndex === null || uris[openIndex] === undefined) return null;
  return (
    <FullScreenModal animationType="fade" onRequestClose={onClose}>
      <StatusBar style="light" />
      <ImagePages uris={uris} openIndex={openIndex} onClose={onClose} />
    </FullScreenModal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  topBar: { position: 'absolute', left: spacing.lg, right: spacing.lg },
}));
