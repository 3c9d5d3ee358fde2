import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/domain/listings/listing';
import type { LiveSession } from '@/domain/studio/liveSession';
import type { VrTour } from '@/domain/studio/vrTour';
import { openLibrary, type LibraryTab } from '@/lib/studio/routes';

import { LiveSessionRow } from '../live/LiveSessionRow';
import { TourRow } from '../tour/TourRow';
import { RowGroup } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { VideoTiles } from './VideoTiles';

const PREVIEW_COUNT = 3;

function Section({ tab, children }: { tab: LibraryTab; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader
        title={t(`studio.sections.${tab}.title`)}
        action={{ label: t('common.seeAll'), onPress: () => openLibrary(tab) }}
      />
      {children}
    </>
  );
}

function SessionGroup({ sessions }: { sessions: LiveSession[] }): ReactNode {
  return (
    <RowGroup>
      {sessions.slice(0, PREVIEW_COUNT).map((session) => (
        <LiveSessionRow key={session.id} session={session} />
      ))}
    </RowGroup>
  );
}

interface StudioOverviewProps {
  sessions: LiveSession[];
  tours: VrTour[];
  listingsWithVideo: Listing[];
}

/** The next stream, then the first few items of each kind. */
export function StudioOverview({ sessions, tours, listingsWithVideo }: StudioOverviewProps): ReactNode {
  const nextSession = sessions.find(({ status }) => status !== 'ended');
  const otherSessions = sessions.filter((session) => session !== nextSession);
  return (
    <>
      {nextSession && <SessionGroup sessions={[nextSession]} />}
      {tours.length > 0 && (
        <Section tab="tours">
          <RowGroup>
            {tours.slice(0, PREVIEW_COUNT).map((tour) => (
              <TourRow key={tour.id} tour={tour} />
            ))}
          </RowGroup>
        </Section>
      )}
      {listingsWithVideo.length > 0 && (
        <Section tab="videos">
          <VideoTiles listings={listingsWithVideo} columnCount={PREVIEW_COUNT} />
        </Section>
      )}
      {otherSessions.length > 0 && (
        <Section tab="streams">
          <SessionGroup sessions={otherSessions} />
        </Section>
      )}
    </>
  );
}
