import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_QUALITY_POINTS } from '@/domain/listings/quality';
import { EMPTY_VIDEO, listVideoFileUrls, type ListingVideo } from '@/domain/studio/video';
import { formatTimer } from '@/lib/format/dates';

import { IconButton } from '../ui/Button';
import { IconTile, ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { MediaRow } from './MediaRow';
import { VideoPlayback } from './VideoPlayback';
import { VideoSourceSheet } from './VideoSourceSheet';

interface ListingVideoFieldProps {
  video: ListingVideo;
  onChange: (video: ListingVideo) => void;
}

export function ListingVideoField({ video, onChange }: ListingVideoFieldProps): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'source' | 'player' | null>(null);
  const { videoUrl, videoCoverUrl, videoDurationSec } = video;

  return (
    <View>
      {videoUrl ? (
        <MediaRow
          thumbnailUrl={videoCoverUrl}
          fileUrls={listVideoFileUrls(video)}
          title={t('studio.video.title')}
          subtitle={formatTimer(videoDurationSec ?? 0)}
          onPress={() => setOpenSheet('player')}
          control={
            <IconButton icon="ellipsis" label={t('studio.video.options')} onPress={() => setOpenSheet('source')} />
          }
        />
      ) : (
        <ListRow
          leading={<IconTile icon="video" tone="info" />}
          title={t('studio.video.add')}
          subtitle={t('studio.qualityGain', { points: MAX_QUALITY_POINTS.video })}
          onPress={() => setOpenSheet('source')}
        />
      )}
      <VideoSourceSheet
        isOpen={openSheet === 'source'}
        onClose={() => setOpenSheet(null)}
        onSave={onChange}
        onDelete={videoUrl ? () => onChange(EMPTY_VIDEO) : undefined}
      />
      <Sheet
        isOpen={openSheet === 'player'}
        onClose={() => setOpenSheet(null)}
        title={t('studio.video.title')}
        isContentDraggable={false}
      >
        {videoUrl !== null && <VideoPlayback uri={videoUrl} />}
      </Sheet>
    </View>
  );
}
