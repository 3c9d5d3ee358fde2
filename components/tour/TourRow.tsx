import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listTourFileUrls, type VrTour } from '@/domain/studio/vrTour';
import { useRecord } from '@/hooks/useRecords';
import { useTourActions } from '@/hooks/useTours';
import { useCanEditMedia } from '@/hooks/useVideos';
import { formatListingName } from '@/lib/format/listing';
import { useLanguage } from '@/lib/i18n';
import { openTourEditor } from '@/lib/studio/routes';

import { MediaRow } from '../studio/MediaRow';
import { RecordBadges } from '../studio/RecordBadges';
import { Badge } from '../ui/Badge';
import { TextButton } from '../ui/Button';
import type { ListRowProps } from '../ui/ListRow';
import { Text } from '../ui/Text';

const STATUS_TONES = { processing: 'info', ready: 'success', failed: 'error' } as const;

export function translateTourFailure(t: TFunction, { failure, rooms }: VrTour): string | null {
  if (!failure) return null;
  return t(`studio.tour.failures.${failure.reason}`, { room: rooms.find(({ id }) => id === failure.roomId)?.name });
}

/** Opens the viewer, or the editor for a failed tour. Any `ListRow` property overrides its default. */
export function TourRow({ tour, ...row }: { tour: VrTour } & Partial<ListRowProps>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { retryTour } = useTourActions();
  const listing = useRecord('listings', tour.listingId).data;
  const canRetry = useCanEditMedia(listing) && tour.status === 'failed';
  const failureMessage = translateTourFailure(t, tour);

  function openTour(): void {
    if (canRetry) openTourEditor(tour.listingId);
    else router.push({ pathname: '/studio/tour-viewer', params: { tourId: tour.id } });
  }

  return (
    <MediaRow
      thumbnailUrl={tour.rooms[0]?.thumbnailUrl ?? null}
      fileUrls={listTourFileUrls(tour)}
      title={listing ? formatListingName(listing, language) : t('studio.tour.title')}
      subtitle={
        <Text variant="secondary" color={failureMessage ? 'error' : 'tertiary'}>
          {failureMessage ?? t('studio.tour.roomCount', { count: tour.rooms.length })}
        </Text>
      }
      trailing={
        !canRetry && (
          <RecordBadges collection="vrTours" record={tour}>
            <Badge tone={STATUS_TONES[tour.status]} label={t(`studio.tour.statuses.${tour.status}`)} />
          </RecordBadges>
        )
      }
      control={canRetry && <TextButton label={t('common.retry')} onPress={() => retryTour(tour)} />}
      onPress={openTour}
      {...row}
    />
  );
}
