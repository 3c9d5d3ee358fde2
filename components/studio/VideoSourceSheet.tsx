import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VIDEO_LIMITS } from '@/domain/studio/video';
import { useServices } from '@/lib/services/context';
import { pickVideoClip } from '@/lib/studio/videoClip';
import { openVideoEditor, type VideoRequest } from '@/lib/studio/videoRequest';

import { ActionSheet } from '../ui/OptionSheet';
import type { SheetProps } from '../ui/Sheet';
import type { Action } from '../ui/useAction';

interface VideoSourceSheetProps extends Omit<SheetProps, 'title'>, Pick<VideoRequest, 'onSave'> {
  /** Pass it when there is a video to replace. */
  onDelete?: Action;
}

export function VideoSourceSheet({ onSave, onDelete, ...sheet }: VideoSourceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { sampleVideo } = useServices();
  const description = t('studio.video.limits', VIDEO_LIMITS);

  async function pickVideo(): Promise<void> {
    const galleryClip = await pickVideoClip(sampleVideo);
    if (galleryClip) openVideoEditor({ galleryClip, onSave });
  }

  return (
    <ActionSheet
      {...sheet}
      title={t(onDelete ? 'studio.video.replace' : 'studio.video.add')}
      actions={[
        { icon: 'video', label: t('studio.video.record'), description, onPress: () => openVideoEditor({ onSave }) },
        { icon: 'images', label: t('studio.video.chooseFromGallery'), description, onPress: pickVideo },
        onDelete !== undefined && {
          icon: 'trash2',
          label: t('studio.video.delete'),
          isDestructive: true,
          onPress: onDelete,
        },
      ]}
    />
  );
}
