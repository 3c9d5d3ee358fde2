import { MINUTE_MS } from '@/domain/time';
import { listingPortalTarget } from '@/functions/src/listings/listingPortalTarget';
import { processListing } from '@/functions/src/listings/processListing';
import { setListingStatus } from '@/functions/src/listings/setListingStatus';
import { PartnerError } from '@/functions/src/partners/client';
import { retryFailedSyncs, syncToPortal } from '@/functions/src/portal/portalSync';

import { createIsolatedBackend } from '../support/backend';
import { buildListing } from '../support/builders';
import { listPartnerRequests, setFault } from '../support/sandbox';

async function setUpListing(overrides = {}) {
  const backend = createIsolatedBackend();
  const agent = await backend.seedAgent();
  const { id } = await backend.seedRecord('listings', buildListing({ agentId: agent.id, ...overrides }));
  return {
    ...backend,
    agent,
    listingId: id,
    runTrigger: () => processListing(backend.dependencies, { ref: backend.db.doc(`listings/${id}`) }),
    readListing: () => backend.readDocument(`listings/${id}`),
  };
}

test('stores the portalRef and the qualityScore of a published listing', async () => {
  const { runTrigger, readListing } = await setUpListing();

  await runTrigger();

  expect(await readListing()).toMatchObject({ portalRef: expect.stringMatching(/^P-/), qualityScore: 24 });
});

test('sends one request when the trigger is delivered twice', async () => {
  const { runTrigger, listingId } = await setUpListing();

  await runTrigger();
  await runTrigger();

  expect(await listPartnerRequests(listingId)).toHaveLength(1);
});

test('sends no request for a draft', async () => {
  const { runTrigger, listingId } = await setUpListing({ status: 'draft' });

  await runTrigger();

  expect(await listPartnerRequests(listingId)).toEqual([]);
});

test.each([
  'building',
  'unitNumber',
  'propertyOwnerName',
  'propertyOwnerPhoneMasked',
  'keyNotes',
  'viewingHours',
  'privateNotes',
])('keeps %s out of the portal request', async (field) => {
  const { runTrigger, listingId } = await setUpListing({ [field]: 'private value' });

  await runTrigger();

  const [request] = await listPartnerRequests(listingId);
  expect(JSON.stringify(request.body)).not.toContain('private value');
});

test('withdraws a paused listing from the portal', async () => {
  const { runTrigger, listingId, dependencies, agent } = await setUpListing();
  await runTrigger();

  await setListingStatus(dependencies, { listingId, status: 'paused' }, agent);
  await runTrigger();

  expect((await listPartnerRequests(listingId)).map(({ method }) => method)).toEqual(['PUT', 'DELETE']);
});

test.each([
  ['refusing', 'refused'],
  ['unreachable', 'unreachable'],
  ['malformed', 'unreachable'],
])('records the reply of a %s portal as %s', async (mode, failure) => {
  const { runTrigger, readListing, listingId } = await setUpListing();
  await setFault({ partner: 'portal', mode, match: listingId });

  await runTrigger();

  expect((await readListing()).portalSync).toMatchObject({ status: 'failed', failure });
});

test('sends a failed listing again once its retry is due', async () => {
  const { runTrigger, readListing, listingId, dependencies, clock } = await setUpListing();
  await setFault({ partner: 'portal', mode: 'unreachable', match: listingId });
  await runTrigger();
  await setFault({ partner: 'portal', mode: 'none', match: listingId });

  clock.nowMs += MINUTE_MS;
  await retryFailedSyncs(dependencies, listingPortalTarget);

  expect((await readListing()).portalSync).toMatchObject({ status: 'synced', retryAt: null });
});

test('withdraws a listing that was sent and paused before its first trigger ran', async () => {
  const { runTrigger, listingId, dependencies, db, agent } = await setUpListing();
  await syncToPortal(dependencies, listingPortalTarget, db.doc(`listings/${listingId}`));
  await setListingStatus(dependencies, { listingId, status: 'paused' }, agent);

  await runTrigger();

  expect((await listPartnerRequests(listingId)).map(({ method }) => method)).toEqual(['PUT', 'DELETE']);
});

test('stays synced when the slower of two concurrent requests fails', async () => {
  const { readListing, listingId, dependencies, db } = await setUpListing();
  const ref = db.doc(`listings/${listingId}`);
  async function sendPayload() {
    await syncToPortal(dependencies, listingPortalTarget, ref);
    throw new PartnerError('unreachable', 'timeout');
  }

  await syncToPortal(dependencies, { ...listingPortalTarget, sendPayload }, ref);

  expect((await readListing()).portalSync.status).toBe('synced');
});

test.each(['title', 'description'])('masks a number in the %s of the portal request', async (field) => {
  const { runTrigger, listingId } = await setUpListing({ [field]: 'Owner: 13600005508' });

  await runTrigger();

  expect(await listPartnerRequests(listingId)).toMatchObject([{ body: { [field]: 'Owner: 136****5508' } }]);
});
