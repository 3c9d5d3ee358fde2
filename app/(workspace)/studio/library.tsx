import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveSessionRow } from '@/components/live/LiveSessionRow';
import { useScopeFilterRow } from '@/components/store/ScopeFilter';
import { VideoRow } from '@/components/studio/VideoRow';
import { TourRow } from '@/components/tour/TourRow';
import { RowGroup } from '@/components/ui/Card';
import { ResourceList } from '@/components/ui/ResourceList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StateMessage } from '@/components/ui/StateMessage';
import type { Listing } from '@/domain/listings/listing';
import type { LiveSession } from '@/domain/studio/liveSession';
import type { VrTour } from '@/domain/studio/vrTour';
import { useLiveSessions } from '@/hooks/useLiveSessions';
import type { Resource } from '@/hooks/useRecords';
import { useTours } from '@/hooks/useTours';
import { useListingsWithVideo } from '@/hooks/useVideos';
import { LIBRARY_TABS, type LibraryTab } from '@/lib/studio/routes';

type LibraryItem = VrTour | LiveSession | Listing;

const TAB_ICONS = { tours: 'rotate3d', videos: 'video', streams: 'radio' } as const;

function renderItem({ item }: { item: LibraryItem }): ReactElement {
  return (
    <RowGroup>
      {'panoramaUrls' in item && <TourRow tour={item} />}
      {'videoUrl' in item && <VideoRow listing={item} />}
      {'channel' in item && <LiveSessionRow session={item} />}
    </RowGroup>
  );
}

export default function MediaLibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const scopeFilterRow = useScopeFilterRow();
  const parameters = useLocalSearchParams<{ tab?: string }>();
  const tab = LIBRARY_TABS.find((name) => name === parameters.tab) ?? 'tours';
  const resources: Record<LibraryTab, Resource<LibraryItem[]>> = {
    tours: useTours(),
    videos: useListingsWithVideo(),
    streams: useLiveSessions(),
  };
  const tabOptions = LIBRARY_TABS.map((value) => ({ value, label: t(`studio.sections.${value}.title`) }));

  return (
    <Screen
      title={t('studio.library')}
      toolbar={
        <>
          <SegmentedControl options={tabOptions} value={tab} onChange={(value) => router.setParams({ tab: value })} />
          {scopeFilterRow}
        </>
      }
    >
      <ResourceList
        key={tab}
        resource={resources[tab]}
        renderItem={renderItem}
        emptyState={
          <StateMessage
            icon={TAB_ICONS[tab]}
            title={t(`studio.sections.${tab}.empty`)}
            message={t(`studio.sections.${tab}.emptyMessage`)}
            action={{ label: t('studio.openStudio'), onPress: () => router.dismissTo('/studio') }}
          />
        }
      />
    </Screen>
  );
}
