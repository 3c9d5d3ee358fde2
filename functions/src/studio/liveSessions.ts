import type { Agent } from '@/domain/agents/agent';
import { AppError } from '@/domain/errors';
import type { Listing } from '@/domain/listings/listing';
import type { LiveIngest, SessionInput } from '@/domain/studio/contracts';
import { getAudienceChanges, type AudienceReport } from '@/domain/studio/liveAudience';
import {
  getEndChanges,
  hasHeartbeatExpired,
  HEARTBEAT_TIMEOUT_MS,
  type LiveSession,
} from '@/domain/studio/liveSession';
import { QUERIES } from '@/domain/studio/queries';

import { processQueryResults } from '../core/batches';
import { buildQuery, queryRecords } from '../core/queries';
import {
  addTimestamp,
  modifyRecord,
  readRecord,
  requireOwnRecord,
  updateChangedFields,
  type ReadContext,
} from '../core/records';
import type { Dependencies } from '../dependencies';
import { requestIngest } from '../partners/portalStudio';

async function requireOpenSession(context: ReadContext, sessionId: string, agent: Agent): Promise<LiveSession> {
  const session = await requireOwnRecord(context, 'liveSessions', sessionId, agent.id);
  if (session.status === 'ended') throw new AppError('liveEnded', `session (${sessionId}) has ended`);
  return session;
}

/** Rules verify only `shownListingId`, because they allow too few reads to verify all of `listingIds`. */
export async function listOwnListings(
  context: ReadContext,
  { agentId, listingIds }: Pick<LiveSession, 'agentId' | 'listingIds'>,
): Promise<Listing[]> {
  const listings = await Promise.all(listingIds.map((id) => readRecord(context, 'listings', id)));
  return listings.filter((listing): listing is Listing => listing?.agentId === agentId);
}

async function assertCanStart(context: ReadContext, session: LiveSession, nowMs: number): Promise<void> {
  const liveSessions = await queryRecords(context, QUERIES.sessionsOfAgentByStatus, [session.agentId, 'live']);
  const otherSession = liveSessions.find((candidate) => !hasHeartbeatExpired(candidate, nowMs));
  if (otherSession) throw new AppError('alreadyLive', `session (${otherSession.id}) of the caller is still live`);

  const listings = await listOwnListings(context, session);
  if (listings.length < session.listingIds.length) {
    throw new AppError('notFound', `listingIds (${session.listingIds.join()}) must all belong to the caller`);
  }
  if (!listings.some((listing) => listing.status === 'published')) {
    throw new AppError('liveNeedsListing', `session (${session.id}) has no published listing`);
  }
}

/** Leaves the status unchanged, so that a phone that fails to connect does not use up a scheduled session. */
export async function createLiveIngest(
  { db, partners, getNowMs }: Dependencies,
  { sessionId }: SessionInput,
  agent: Agent,
): Promise<LiveIngest> {
  const session = await requireOpenSession({ db }, sessionId, agent);
  if (session.status === 'scheduled') await assertCanStart({ db }, session, getNowMs());
  const { channel, ...ingest } = await requestIngest(partners.portal, session);
  await db.doc(`liveSessions/${sessionId}`).update(addTimestamp({ channel }));
  return ingest;
}

/** The phone calls it while its media connection is up. The first heartbeat makes the session live. */
export function recordLiveHeartbeat(
  { db, getNowMs }: Dependencies,
  { sessionId }: SessionInput,
  agent: Agent,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const context = { db, transaction };
    const nowMs = getNowMs();
    const session = await requireOpenSession(context, sessionId, agent);
    if (!session.channel) throw new AppError('notAllowed', `session (${sessionId}) has no ingest`);
    if (session.status === 'scheduled') await assertCanStart(context, session, nowMs);
    const { startedAt = nowMs } = session;
    updateChangedFields(context, 'liveSessions', session, { status: 'live', startedAt, heartbeatAt: nowMs });
  });
}

/** Ends a live session, or cancels a scheduled one. */
export function endLiveSession(
  { db, getNowMs }: Dependencies,
  { sessionId }: SessionInput,
  agent: Agent,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const session = await requireOwnRecord({ db, transaction }, 'liveSessions', sessionId, agent.id);
    if (session.status === 'ended') return;
    updateChangedFields({ db, transaction }, 'liveSessions', session, getEndChanges(session, getNowMs()));
  });
}

export function expireLiveSessions({ db, getNowMs }: Dependencies): Promise<void> {
  const nowMs = getNowMs();
  const expiredQuery = buildQuery(db, QUERIES.sessionsByHeartbeat, ['live', nowMs - HEARTBEAT_TIMEOUT_MS]);
  return processQueryResults<LiveSession>(expiredQuery, ({ id }) =>
    // A heartbeat can arrive between the query and this transaction.
    modifyRecord(db, 'liveSessions', id, (session) =>
      hasHeartbeatExpired(session, nowMs) ? getEndChanges(session, nowMs) : {},
    ),
  );
}

/** Ignores a report for a session that is unknown or never had an ingest, because a redelivery cannot help. */
export function recordAudience({ db }: Dependencies, report: AudienceReport): Promise<void> {
  return modifyRecord(db, 'liveSessions', report.sessionId, (session) =>
    session.channel ? getAudienceChanges(session, report) : {},
  );
}
