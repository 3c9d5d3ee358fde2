import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useScopeFilterRow } from '@/components/store/ScopeFilter';
import { CreateMediaCards } from '@/components/studio/CreateMediaCards';
import { StudioOverview } from '@/components/studio/StudioOverview';
import { ResourceFallback } from '@/components/ui/ResourceView';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useLiveSessions } from '@/hooks/useLiveSessions';
import { useTours } from '@/hooks/useTours';
import { useListingsWithVideo } from '@/hooks/useVideos';

export default function StudioScreen(): ReactNode {
  const { t } = useTranslation();
  const scopeFilterRow = useScopeFilterRow();
  const sessions = useLiveSessions();
  const tours = useTours();
  const listings = useListingsWithVideo();
  const resources = [sessions, tours, listings];
  const pendingResource = resources.find(({ status }) => status !== 'ready');
  const isEmpty = !pendingResource && resources.every(({ data }) => data.length === 0);

  return (
    <Screen title={t('studio.title')} toolbar={scopeFilterRow}>
      <ScrollBody onRefresh={() => resources.forEach(({ refresh }) => refresh())}>
        <CreateMediaCards />
        <StudioOverview sessions={sessions.data} tours={tours.data} listingsWithVideo={listings.data} />
        {pendingResource && <ResourceFallback resource={pendingResource} />}
        {isEmpty && <StateMessage icon="clapperboard" title={t('studio.empty')} message={t('studio.emptyMessage')} />}
      </ScrollBody>
    </Screen>
  );
}
