import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { radius, shadows } from '@/constants/tokens';
import { listAdvertisingIssues } from '@/domain/listings/advertising';
import type { Listing } from '@/domain/listings/listing';
import { useProfile } from '@/hooks/useProfile';
import { buildPosterContent, formatPosterText } from '@/lib/format/poster';
import { useLanguage } from '@/lib/i18n';
import { useServices } from '@/lib/services/context';

import { Button, IconButton } from '../ui/Button';
import { CopyButton } from '../ui/CopyButton';
import { Notice } from '../ui/Notice';
import { Screen, ScrollBody } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { CoverPickerSheet } from './CoverPickerSheet';
import { CoverPoster } from './CoverPoster';
import { GalleryPoster } from './GalleryPoster';
import { usePosterPhotos } from './usePosterPhotos';

const JPEG_QUALITY = 0.92;
const LAYOUT_NAMES = ['cover', 'gallery'] as const;
const LAYOUTS = { cover: { Poster: CoverPoster, photoCount: 1 }, gallery: { Poster: GalleryPoster, photoCount: 4 } };

function WordingNotice({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const phrases = listAdvertisingIssues(listing).flatMap((issue) => issue.phrases);

  if (phrases.length === 0) return null;
  const message = t('poster.forbiddenWording', { phrases: phrases.join(t('listingEditor.listSeparator')) });
  return <Notice tone="warning" icon="triangleAlert" message={message} />;
}

export function PosterComposer({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const agent = useProfile();
  const { shareFile } = useServices();
  const posterRef = useRef<View>(null);
  const [layoutName, setLayoutName] = useState<keyof typeof LAYOUTS>('cover');
  const [coverIndex, setCoverIndex] = useState(0);
  const [isPickingCover, setIsPickingCover] = useState(false);
  const { Poster, photoCount } = LAYOUTS[layoutName];
  const photos = usePosterPhotos(
    [...listing.photoUrls.slice(coverIndex), ...listing.photoUrls],
    photoCount,
    agent.photoUrl,
  );
  const content = buildPosterContent(listing, agent, language);

  async function sharePoster(): Promise<void> {
    const uri = await captureRef(posterRef, { format: 'jpg', quality: JPEG_QUALITY });
    await shareFile(uri, 'image/jpeg');
  }

  return (
    <Screen
      title={t('poster.title')}
      actions={
        listing.photoUrls.length > 1 && (
          <IconButton
            icon="images"
            variant="plain"
            label={t('poster.changePhoto')}
            onPress={() => setIsPickingCover(true)}
          />
        )
      }
      toolbar={
        <SegmentedControl
          options={LAYOUT_NAMES.map((value) => ({ value, label: t(`poster.layouts.${value}`) }))}
          value={layoutName}
          onChange={setLayoutName}
        />
      }
      footer={
        <>
          <CopyButton label={t('poster.copyText')} text={formatPosterText(content, language)} />
          <Button fill icon="share2" label={t('poster.share')} isLoading={!photos.isReady} onPress={sharePoster} />
        </>
      }
    >
      <ScrollBody>
        {listing.status === 'traded' && <Notice tone="warning" message={t('poster.traded')} />}
        <WordingNotice listing={listing} />
        {photos.hasFailures && (
          <Notice
            tone="warning"
            icon="cloudOff"
            message={t('poster.photosFailed')}
            action={{ label: t('common.retry'), onPress: photos.retryFailures }}
          />
        )}
        <View style={styles.frame}>
          {/* Android removes a layout-only view unless it is not collapsable, and the capture would then fail. */}
          <View ref={posterRef} collapsable={false}>
            <Poster content={content} photos={photos} />
          </View>
        </View>
        <Text variant="caption" color="tertiary" align="center">
          {t('poster.privacyHint')}
        </Text>
      </ScrollBody>
      <CoverPickerSheet
        isOpen={isPickingCover}
        onClose={() => setIsPickingCover(false)}
        title={t('poster.changePhoto')}
        listing={listing}
        coverIndex={coverIndex}
        onSelect={setCoverIndex}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    borderRadius: radius.card,
    overflow: 'hidden',
    boxShadow: shadows.raised,
  },
});
