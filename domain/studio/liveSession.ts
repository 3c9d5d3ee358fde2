import * as z from '@/vendor/zod';

import type { PortalSync } from '../portal/portalSync';
import type { OwnedRecord } from '../record';
import { buildRequiredTextSchema, recordIdSchema } from '../schemas';
import { SECOND_MS } from '../time';

export const MAX_LIVE_LISTING_COUNT = 10;
export const HEARTBEAT_INTERVAL_MS = 15 * SECOND_MS;
export const HEARTBEAT_TIMEOUT_MS = 90 * SECOND_MS;
const MAX_TITLE_LENGTH = 60;

export interface LiveComment {
  id: string;
  displayName: string;
  text: string;
  sentAt: number;
}

/** The fields that the owner writes. */
export interface LiveSessionContent {
  title: string;
  listingIds: string[];
  shownListingId: string;
  /** Null for a session that starts without an announcement. */
  scheduledAt: number | null;
}

/** The optional fields are absent until the server writes them. */
export interface LiveSession extends OwnedRecord, LiveSessionContent {
  /** The portal's name for the stream. It is empty until the portal has issued an ingest address. */
  channel: string;
  status: 'scheduled' | 'live' | 'ended';
  peakViewers: number;
  startedAt?: number;
  heartbeatAt?: number;
  endedAt?: number;
  endReason?: 'finished' | 'cancelled' | 'timeout';
  viewerCount?: number;
  viewerCountAt?: number;
  recentComments?: LiveComment[];
  portalSync?: PortalSync;
}

/** The only values of the server-written fields that the rules accept in a new session. */
export const INITIAL_LIVE_STATE = { channel: '', status: 'scheduled', peakViewers: 0 } as const;

const liveFormSchema = z.object({
  title: buildRequiredTextSchema(MAX_TITLE_LENGTH),
  listingIds: z
    .array(recordIdSchema)
    .check(z.minLength(1, 'liveNeedsListing'), z.maxLength(MAX_LIVE_LISTING_COUNT, 'tooLong')),
  scheduledAt: z.nullable(z.int()),
});

export type LiveForm = z.infer<typeof liveFormSchema>;

export function buildLiveFormSchema(nowMs: number): typeof liveFormSchema {
  return liveFormSchema.check(
    z.refine(({ scheduledAt }) => scheduledAt === null || scheduledAt > nowMs, {
      path: ['scheduledAt'],
      error: 'liveTimeInPast',
    }),
  );
}

export function buildLiveContent(form: LiveForm): LiveSessionContent {
  return { ...form, shownListingId: form.listingIds[0] ?? '' };
}

export function hasHeartbeatExpired({ status, heartbeatAt = 0 }: LiveSession, nowMs: number): boolean {
  return status === 'live' && nowMs - heartbeatAt >= HEARTBEAT_TIMEOUT_MS;
}

/** A session whose heartbeat expired ends at its last heartbeat, so that the outage does not count as air time. */
export function getEndChanges(session: LiveSession, nowMs: number): Partial<LiveSession> {
  const changes: Partial<LiveSession> = { status: 'ended', endedAt: nowMs, viewerCount: 0, recentComments: [] };
  if (hasHeartbeatExpired(session, nowMs)) return { ...changes, endedAt: session.heartbeatAt, endReason: 'timeout' };
  return { ...changes, endReason: session.status === 'scheduled' ? 'cancelled' : 'finished' };
}

export function getLiveDurationSec({ startedAt, endedAt }: LiveSession, nowMs: number): number {
  return startedAt === undefined ? 0 : Math.max(0, Math.floor(((endedAt ?? nowMs) - startedAt) / SECOND_MS));
}

/** Orders sessions as on air, scheduled (soonest first), then ended (latest first), and omits cancelled ones. */
export function sortLiveSessions(sessions: LiveSession[]): LiveSession[] {
  const scheduledSessions = sessions.filter(({ status }) => status === 'scheduled');
  const endedSessions = sessions.filter(({ status, endReason }) => status === 'ended' && endReason !== 'cancelled');
  return [
    ...sessions.filter(({ status }) => status === 'live'),
    ...scheduledSessions.sort((left, right) => (left.scheduledAt ?? 0) - (right.scheduledAt ?? 0)),
    ...endedSessions.sort((left, right) => (right.endedAt ?? 0) - (left.endedAt ?? 0)),
  ];
}
