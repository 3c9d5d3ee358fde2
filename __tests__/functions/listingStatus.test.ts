import { setContactPhone } from '@/functions/src/contacts/setContactPhone';
import { setListingStatus } from '@/functions/src/listings/setListingStatus';

import { createIsolatedBackend } from '../support/backend';
import { buildListing } from '../support/builders';

const { dependencies, db, seedAgent, seedRecord, readDocument } = createIsolatedBackend();

async function setUpListing(overrides = {}) {
  const agent = await seedAgent();
  const { id: listingId } = await seedRecord('listings', buildListing({ agentId: agent.id, ...overrides }));
  return {
    agent,
    listingId,
    setStatus: (status, caller = agent) => setListingStatus(dependencies, { listingId, status }, caller),
  };
}

test.each([
  ['paused', 'paused'],
  ['traded', 'ended'],
  ['removed', 'ended'],
])('a %s listing leaves its promotion %s', async (status, promotionStatus) => {
  const { agent, listingId, setStatus } = await setUpListing();
  await db.doc(`promotions/${listingId}`).set({ agentId: agent.id, listingId, status: 'active' });

  await setStatus(status);

  expect((await readDocument(`promotions/${listingId}`)).status).toBe(promotionStatus);
});

test('writes nothing when the call is repeated', async () => {
  const { listingId, setStatus } = await setUpListing();
  await setStatus('traded');
  const listing = await readDocument(`listings/${listingId}`);

  await setStatus('traded');

  expect(await readDocument(`listings/${listingId}`)).toEqual(listing);
});

test('removal erases the media, the private fields and the raw number', async () => {
  const { agent, listingId, setStatus } = await setUpListing({ propertyOwnerName: 'Mr Sun' });
  await setContactPhone(dependencies, { collection: 'listings', recordId: listingId, phone: '13800138000' }, agent);

  await setStatus('removed');

  expect(await readDocument(`listings/${listingId}`)).toMatchObject({ photoUrls: [], propertyOwnerName: '' });
  expect(await readDocument(`phones/listings_${listingId}`)).toBeUndefined();
});

test.each([
  [{ status: 'traded' }, 'published', 'listingTraded'],
  [{ status: 'removed' }, 'published', 'listingRemoved'],
  [{ status: 'draft' }, 'paused', 'listingNotPublished'],
  [{ status: 'draft', photoUrls: [] }, 'published', 'tooFewPhotos'],
])('refuses to change %j to %s with %s', async (overrides, status, code) => {
  const { setStatus } = await setUpListing(overrides);

  await expect(setStatus(status)).rejects.toMatchObject({ code });
});

test("refuses another agent's listing with notFound", async () => {
  const { setStatus } = await setUpListing();

  await expect(setStatus('paused', await seedAgent())).rejects.toMatchObject({ code: 'notFound' });
});
