import { randomUUID } from 'expo-crypto';

import { endLiveSessionContract } from '@/domain/studio/contracts';
import {
  buildLiveContent,
  getEndChanges,
  INITIAL_LIVE_STATE,
  sortLiveSessions,
  type LiveForm,
  type LiveSession,
} from '@/domain/studio/liveSession';

import { useAccount } from './useAccount';
import { useRecords, type Resource } from './useRecords';
import { useScope } from './useScope';

export function useLiveSessions(): Resource<LiveSession[]> {
  const sessions = useRecords('liveSessions', useScope());
  return { ...sessions, data: sortLiveSessions(sessions.data) };
}

interface LiveSessionActions {
  /** Creates a session, or updates `session`. Returns its id. */
  saveSession: (form: LiveForm, session: LiveSession | undefined) => Promise<string>;
  showListing: (session: LiveSession, listingId: string) => Promise<void>;
  /** Ends a live session or cancels a scheduled one. It is queued, so it also works after the connection is lost. */
  endSession: (session: LiveSession) => Promise<void>;
}

export function useLiveSessionActions(): LiveSessionActions {
  const { writer } = useAccount();
  return {
    async saveSession(form, session) {
      const sessionId = session?.id ?? randomUUID();
      if (session) await writer.updateRecord('liveSessions', session, buildLiveContent(form));
      else await writer.createRecord('liveSessions', sessionId, { ...buildLiveContent(form), ...INITIAL_LIVE_STATE });
      return sessionId;
    },
    showListing: (session, shownListingId) => writer.updateRecord('liveSessions', session, { shownListingId }),
    endSession: (session) =>
      writer.queueCall(
        endLiveSessionContract,
        { sessionId: session.id },
        {
          collection: 'liveSessions',
          recordId: session.id,
          operation: 'update',
          changes: getEndChanges(session, Date.now()),
        },
      ),
  };
}
