import { HEARTBEAT_TIMEOUT_MS } from '@/domain/studio/liveSession';
import { MINUTE_MS } from '@/domain/time';
import { syncToPortal } from '@/functions/src/portal/portalSync';
import {
  createLiveIngest,
  endLiveSession,
  expireLiveSessions,
  recordLiveHeartbeat,
} from '@/functions/src/studio/liveSessions';
import { livePortalTarget } from '@/functions/src/studio/portalTargets';

import { createIsolatedBackend } from '../support/backend';
import { buildListing, NOW_MS } from '../support/builders';
import { listPartnerRequests, postWebhook, setFault } from '../support/sandbox';
import { buildAudienceBody, buildLiveSession } from '../support/studioBuilders';

const LIVE_STATE = { status: 'live', channel: 'channel-1', startedAt: NOW_MS - MINUTE_MS, heartbeatAt: NOW_MS };

async function setUpSession(sessionOverrides = {}, listingOverrides = {}) {
  const backend = createIsolatedBackend();
  const agent = await backend.seedAgent();
  const listing = await backend.seedRecord('listings', buildListing({ agentId: agent.id, ...listingOverrides }));
  const { id: sessionId } = await backend.seedRecord('liveSessions', buildLiveSession(listing, sessionOverrides));
  return {
    ...backend,
    listing,
    sessionId,
    callHandler: (handler) => handler(backend.dependencies, { sessionId }, agent),
    readSession: () => backend.readDocument(`liveSessions/${sessionId}`),
  };
}

test("returns the portal's WHIP address and token, and stores only the channel", async () => {
  const { callHandler, readSession, sessionId } = await setUpSession();

  const { whipUrl, token } = await callHandler(createLiveIngest);

  expect(whipUrl).toContain(`/whip/${sessionId}`);
  expect(await readSession()).toMatchObject({ status: 'scheduled', channel: `channel-${sessionId}` });
  expect(JSON.stringify(await readSession())).not.toContain(token);
});

test.each([
  ['refusing', 'partnerRefused'],
  ['unreachable', 'partnerUnavailable'],
  ['malformed', 'partnerUnavailable'],
])('reports a %s portal as %s', async (mode, code) => {
  const { callHandler, sessionId } = await setUpSession();
  await setFault({ partner: 'portal', mode, match: sessionId });

  await expect(callHandler(createLiveIngest)).rejects.toMatchObject({ code });
});

test("omits another agent's listing from the session that it sends to the portal", async () => {
  const { db, dependencies, listing, seedRecord, sessionId } = await setUpSession();
  const foreignListing = await seedRecord('listings', buildListing({ agentId: 'other-agent' }));
  const ref = db.doc(`liveSessions/${sessionId}`);
  await ref.update({ listingIds: [foreignListing.id, listing.id] });

  await syncToPortal(dependencies, livePortalTarget, ref);

  expect(await listPartnerRequests(sessionId)).toMatchObject([{ body: { listingIds: [listing.id] } }]);
});

test('refuses an ingest when no listing of the session is published', async () => {
  const { callHandler } = await setUpSession({}, { status: 'paused' });

  await expect(callHandler(createLiveIngest)).rejects.toMatchObject({ code: 'liveNeedsListing' });
});

test.each([createLiveIngest, recordLiveHeartbeat])('%p refuses a second live session of the agent', async (handler) => {
  const { callHandler, seedRecord, listing } = await setUpSession({ channel: 'channel-2' });
  await seedRecord('liveSessions', buildLiveSession(listing, LIVE_STATE));

  await expect(callHandler(handler)).rejects.toMatchObject({ code: 'alreadyLive' });
});

test.each([createLiveIngest, recordLiveHeartbeat])('%p refuses an ended session', async (handler) => {
  const { callHandler } = await setUpSession({ ...LIVE_STATE, status: 'ended' });

  await expect(callHandler(handler)).rejects.toMatchObject({ code: 'liveEnded' });
});

test.each([createLiveIngest, recordLiveHeartbeat, endLiveSession])(
  "%p refuses another agent's session",
  async (handler) => {
    const { callHandler } = await setUpSession({ ...LIVE_STATE, agentId: 'other-agent' });

    await expect(callHandler(handler)).rejects.toMatchObject({ code: 'notFound' });
  },
);

test('makes the session live on its first heartbeat', async () => {
  const { callHandler, readSession } = await setUpSession({ channel: 'channel-1' });

  await callHandler(recordLiveHeartbeat);

  expect(await readSession()).toMatchObject({ status: 'live', startedAt: NOW_MS });
});

test('refuses a heartbeat before an ingest', async () => {
  const { callHandler } = await setUpSession();

  await expect(callHandler(recordLiveHeartbeat)).rejects.toMatchObject({ code: 'notAllowed' });
});

test('ends a session at its last heartbeat after the heartbeat timeout', async () => {
  const { clock, dependencies, readSession } = await setUpSession(LIVE_STATE);
  clock.nowMs += HEARTBEAT_TIMEOUT_MS;

  await expireLiveSessions(dependencies);

  expect(await readSession()).toMatchObject({ status: 'ended', endReason: 'timeout', endedAt: NOW_MS });
});

test('restarts the timeout on each heartbeat', async () => {
  const { callHandler, clock, dependencies, readSession } = await setUpSession(LIVE_STATE);
  clock.nowMs += MINUTE_MS;
  await callHandler(recordLiveHeartbeat);
  clock.nowMs += HEARTBEAT_TIMEOUT_MS - 1;

  await expireLiveSessions(dependencies);

  expect(await readSession()).toMatchObject({ status: 'live', startedAt: LIVE_STATE.startedAt });
});

test('keeps the first end time when the call is repeated', async () => {
  const { callHandler, clock, readSession } = await setUpSession(LIVE_STATE);
  await callHandler(endLiveSession);
  clock.nowMs += MINUTE_MS;

  await callHandler(endLiveSession);

  expect(await readSession()).toMatchObject({ status: 'ended', endReason: 'finished', endedAt: NOW_MS });
});

test('accepts an audience report for an unknown session', async () => {
  const reply = await postWebhook('portalLiveWebhook', buildAudienceBody('unknown-session', 5));

  expect(reply.status).toBe(200);
});

test('names viewerCount when an audience report has a negative one', async () => {
  const reply = await postWebhook('portalLiveWebhook', buildAudienceBody('unknown-session', -1));

  expect(reply).toEqual({ status: 400, body: { error: expect.stringContaining('viewerCount') } });
});
