import { prospectSchema } from '@/domain/leads/contracts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { receiveProspect } from '@/functions/src/leads/receiveProspect';

import { createIsolatedBackend } from '../support/backend';
import { buildListing, NOW_MS, PUDONG } from '../support/builders';
import { seedCity } from '../support/city';
import { buildProspect } from '../support/clientBuilders';
import { countServerOperations } from '../support/countOperations';
import { postWebhook } from '../support/sandbox';

const XUHUI = '310104';
const { intent: INTENT } = buildProspect();
let backend;

beforeEach(() => {
  backend = createIsolatedBackend();
});

function deliverProspect(overrides = {}) {
  return receiveProspect(backend.dependencies, prospectSchema.parse(buildProspect(overrides)));
}

async function listRecipientIds() {
  const leads = await backend.db.collection('leads').get();
  return leads.docs.map((lead) => lead.get('agentId')).sort();
}

/** Seeds an agent who has a listing in Pudong without serving that district. */
async function seedListingOwner(id, listing = {}, agent = {}) {
  await backend.seedAgent({ id, districts: [XUHUI], ...agent });
  return backend.seedRecord('listings', buildListing({ agentId: id, ...listing }));
}

test('offers a prospect to the owner of a matching listing', async () => {
  const listing = await seedListingOwner('a');

  await deliverProspect();

  expect(await backend.listRecords('leads', 'a')).toMatchObject([
    { status: 'new', intentDistrict: PUDONG, matchedListingIds: [listing.id], pushedAt: NOW_MS },
  ]);
});

test.each([
  ['a paused listing', { status: 'paused' }, {}],
  ['a listing far over the budget', { price: 12_000_000 }, {}],
  ['too few rooms', { rooms: 2 }, {}],
  ['contact switched off', {}, { contactVisible: false, districts: [PUDONG] }],
])('skips an agent with %s', async (_description, listing, agent) => {
  await seedListingOwner('a', listing, agent);

  expect(await deliverProspect()).toEqual({ agentCount: 0 });
});

test('picks the five best matches ahead of an agent who only serves the district', async () => {
  await backend.seedAgent({ id: 'district-agent' });
  const listingsByAgent = { a: { price: 10_200_000 }, b: { price: 7_500_000 }, c: { rooms: 4 }, d: {}, e: {}, f: {} };
  await Promise.all(Object.entries(listingsByAgent).map(([id, listing]) => seedListingOwner(id, listing)));

  await deliverProspect();

  expect(await listRecipientIds()).toEqual(['b', 'c', 'd', 'e', 'f']);
});

test('finds a second agent behind an agent with several pages of matching listings', async () => {
  await Promise.all(Array.from({ length: 45 }, () => backend.seedRecord('listings', buildListing({ agentId: 'a' }))));
  await seedListingOwner('a');
  await seedListingOwner('b', { price: 9_900_000 });

  await deliverProspect();

  expect(await listRecipientIds()).toEqual(['a', 'b']);
});

test('offers the next prospect to the district agents who missed the previous one', async () => {
  const agentIds = [...'abcdefghij'];
  await Promise.all(agentIds.map((id) => backend.seedAgent({ id })));

  await deliverProspect();
  backend.clock.nowMs += MINUTE_MS;
  await deliverProspect();

  expect(await listRecipientIds()).toEqual(agentIds);
});

test('reads no more documents with ten times as many agents', async () => {
  await seedCity(backend.db, 25, [PUDONG]);
  const smallCity = await countServerOperations(deliverProspect);
  backend = createIsolatedBackend();
  await seedCity(backend.db, 250, [PUDONG]);

  const largeCity = await countServerOperations(deliverProspect);

  expect(largeCity.readCount).toBeLessThanOrEqual(smallCity.readCount);
});

test('infers the intent from browsing events', async () => {
  const listing = await seedListingOwner('a');
  const event = { type: 'save', at: '2027-01-08T12:00:00Z', kind: 'sale', district: PUDONG, price: 9_000_000 };

  await deliverProspect({ intent: undefined, events: [event] });

  expect(await backend.listRecords('leads', 'a')).toMatchObject([
    { budgetMin: 8_500_000, budgetMax: 9_500_000, matchedListingIds: [listing.id], eventCounts: { save: 1 } },
  ]);
});

test('counts one lead for the agent and one for each matched listing', async () => {
  await seedListingOwner('a', { id: 'first' });
  await seedListingOwner('a', { id: 'second' });

  await deliverProspect();

  expect(await backend.listRecords('dailyStats', 'a')).toMatchObject([
    { leads: 1, byListing: { first: { leads: 1 }, second: { leads: 1 } } },
  ]);
});

test('sends one push to the inbox for concurrent deliveries of one prospect', async () => {
  await backend.seedAgent({ id: 'a' });

  await Promise.all([deliverProspect({ portalLeadId: '../L/1' }), deliverProspect({ portalLeadId: '../L/1' })]);

  expect(backend.pushService.messages).toMatchObject([
    { agentId: 'a', title: 'New buyer in Pudong', url: '/clients?tab=leads' },
  ]);
});

test('offers a redelivered prospect to no further agent', async () => {
  await backend.seedAgent({ id: 'a' });
  await deliverProspect({ portalLeadId: 'L-1' });
  await backend.seedAgent({ id: 'b' });

  await deliverProspect({ portalLeadId: 'L-1' });

  expect(await listRecipientIds()).toEqual(['a']);
});

test('keeps the phone and the name out of the lead', async () => {
  await backend.seedAgent({ id: 'a' });

  await deliverProspect({ phone: '13900004821' });

  expect(JSON.stringify(await backend.listRecords('leads', 'a'))).not.toMatch(/13900004821|Zhou/);
});

test('sends no push for a prospect that arrives expired', async () => {
  await backend.seedAgent();

  await deliverProspect({ pushedAtMs: NOW_MS - 73 * HOUR_MS });

  expect(backend.pushService.messages).toEqual([]);
});

test('limits a future pushedAt to the time of receipt', async () => {
  await backend.seedAgent({ id: 'a' });

  await deliverProspect({ pushedAtMs: NOW_MS + DAY_MS });

  expect(await backend.listRecords('leads', 'a')).toMatchObject([{ pushedAt: NOW_MS }]);
});

test.each([
  ['intent', { intent: undefined }],
  ['intent.budgetMax', { intent: { ...INTENT, budgetMax: 1 } }],
  ['intent.district', { intent: { ...INTENT, district: '浦东' } }],
  ['events.0.price', { events: [{ ...INTENT, type: 'view', at: '2027-01-08T12:00:00Z', price: -1 }] }],
  ['phone', { phone: '12' }],
  ['pushedAt', { pushedAt: 'yesterday' }],
])('replies 400 and names %s when it is invalid', async (field, overrides) => {
  const reply = await postWebhook('portalLeadWebhook', buildProspect(overrides));

  expect(reply).toEqual({ status: 400, body: { error: expect.stringContaining(`${field}:`) } });
});
