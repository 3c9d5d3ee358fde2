import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { radius, spacing } from '@/constants/tokens';
import type { Listing } from '@/domain/listings/listing';
import type { ListingVideo } from '@/domain/studio/video';
import { useAddVideo, useSaveVideo } from '@/hooks/useVideos';
import { formatTimer } from '@/lib/format/dates';
import { playSuccessHaptic } from '@/lib/haptics';
import { goBack } from '@/lib/navigation';
import type { VideoClip } from '@/lib/studio/videoClip';
import type { VideoRequest } from '@/lib/studio/videoRequest';
import { createStyles } from '@/lib/theme';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Photo } from '../ui/Photo';
import { Screen, ScrollBody } from '../ui/Screen';
import { SectionHeader, type LabeledAction } from '../ui/SectionHeader';
import { useConfirm } from '../ui/SheetProvider';
import { showToast } from '../ui/Toast';
import { Touchable } from '../ui/Touchable';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { MediaListingPicker } from './MediaListingPicker';
import { VideoPlayback } from './VideoPlayback';

interface VideoReviewProps extends Pick<VideoRequest, 'onSave'> {
  clip: VideoClip;
  retakeAction: LabeledAction;
}

/** Previews a clip, and lets the agent choose its cover before the upload starts. */
export function VideoReview({ clip, retakeAction, onSave }: VideoReviewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const saveVideo = useSaveVideo();
  const addVideo = useAddVideo();
  const confirmAction = useConfirm();
  const allowLeaving = useDiscardGuard(true);
  const [coverIndex, setCoverIndex] = useState(0);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  async function submitVideo(onAdded: (video: ListingVideo) => unknown): Promise<void> {
    await onAdded(await addVideo(clip, clip.frameUris[coverIndex]));
    playSuccessHaptic();
    allowLeaving();
    goBack();
  }

  async function saveToListing(listing: Listing): Promise<void> {
    const isConfirmed =
      !listing.videoUrl ||
      (await confirmAction({
        title: t('studio.video.replaceTitle'),
        message: t('studio.video.replaceMessage'),
        confirmLabel: t('studio.video.replace'),
      }));
    if (!isConfirmed) return;
    await submitVideo((video) => saveVideo(listing, video));
    showToast(t('studio.video.saved'));
  }

  const submitAction = onSave
    ? { label: t('studio.video.use'), onPress: () => submitVideo(onSave) }
    : { label: t('studio.chooseListing'), onPress: () => setIsPickerOpen(true) };
  const footer = (
    <>
      <Button {...retakeAction} variant="secondary" />
      <Button {...submitAction} fill />
    </>
  );

  return (
    <Screen title={t('studio.video.preview')} footer={footer}>
      <ScrollBody>
        <VideoPlayback uri={clip.uri} />
        <Card>
          <SectionHeader title={t('studio.video.cover')} note={formatTimer(clip.durationSec)} />
          <Row gap="xs" role="radiogroup">
            {clip.frameUris.map((frameUri, index) => (
              <Touchable
                key={index}
                role="radio"
                label={t('studio.video.coverFrame', { number: index + 1 })}
                aria-checked={index === coverIndex}
                onPress={() => setCoverIndex(index)}
                style={[styles.frame, index === coverIndex && styles.selectedFrame]}
              >
                <Photo uri={frameUri} style={styles.framePhoto} />
              </Touchable>
            ))}
          </Row>
        </Card>
      </ScrollBody>
      <MediaListingPicker isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} onSelect={saveToListing} />
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { flex: 1, padding: spacing.xxs, borderRadius: radius.control, borderWidth: 2, borderColor: colors.surface },
  selectedFrame: { borderColor: colors.brand },
  framePhoto: { height: 72 },
}));
