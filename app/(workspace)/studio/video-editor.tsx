import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VideoRecorder } from '@/components/studio/VideoRecorder';
import { VideoReview } from '@/components/studio/VideoReview';
import { useServices } from '@/lib/services/context';
import { pickVideoClip, readVideoClip, type VideoClip, type VideoFile } from '@/lib/studio/videoClip';
import { videoRequestStore } from '@/lib/studio/videoRequest';

export default function VideoEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { sampleVideo } = useServices();
  const [{ request }] = useState(videoRequestStore.getState);
  const [galleryClip, setGalleryClip] = useState(request.galleryClip);
  const [recordedClip, setRecordedClip] = useState<VideoClip>();
  const clip = galleryClip ?? recordedClip;

  // A later deep link to this route must not reuse the request.
  useEffect(() => videoRequestStore.setState({ request: {} }), []);

  async function pickVideo(): Promise<void> {
    setGalleryClip((await pickVideoClip(sampleVideo)) ?? galleryClip);
  }

  async function reviewRecording(file: VideoFile): Promise<void> {
    setRecordedClip(await readVideoClip(sampleVideo, file));
  }

  if (!clip) return <VideoRecorder onRecorded={reviewRecording} onOpenGallery={pickVideo} />;
  const retakeAction = galleryClip
    ? { label: t('studio.video.chooseAnother'), onPress: pickVideo }
    : { label: t('studio.video.retake'), onPress: () => setRecordedClip(undefined) };
  return <VideoReview key={clip.uri} clip={clip} retakeAction={retakeAction} onSave={request.onSave} />;
}
