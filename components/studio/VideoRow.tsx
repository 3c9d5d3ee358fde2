import type { ReactNode } from 'react';

import { getCoverUrl, type Listing } from '@/domain/listings/listing';
import { listVideoFileUrls } from '@/domain/studio/video';
import { formatTimer } from '@/lib/format/dates';
import { formatListingName, formatListingSize } from '@/lib/format/listing';
import { joinFacts } from '@/lib/format/text';
import { useLanguage } from '@/lib/i18n';
import { openVideoPlayer } from '@/lib/studio/routes';

import { Icon } from '../ui/Icon';
import { MediaRow } from './MediaRow';
import { RecordBadges } from './RecordBadges';

export function VideoRow({ listing }: { listing: Listing }): ReactNode {
  const language = useLanguage();
  return (
    <MediaRow
      thumbnailUrl={listing.videoCoverUrl ?? getCoverUrl(listing)}
      fileUrls={listVideoFileUrls(listing)}
      title={formatListingName(listing, language)}
      subtitle={joinFacts([formatTimer(listing.videoDurationSec ?? 0), formatListingSize(listing, language)])}
      trailing={
        <RecordBadges collection="listings" record={listing}>
          <Icon name="play" size={18} color="tertiary" />
        </RecordBadges>
      }
      onPress={() => openVideoPlayer(listing.id)}
    />
  );
}
