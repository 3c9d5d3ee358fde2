import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';

import { getRecordPath } from '@/domain/collections';
import { listDistricts, SHANGHAI } from '@/domain/regions';

import { buildClient, NOW_MS } from '../support/builders';
import { buildFollowUp, buildLead, buildViewing } from '../support/clientBuilders';
import { buildClientCreate, buildClientUpdate, setUpRules } from '../support/rules';

const rules = setUpRules();
const OWNER_ID = 'agent-1';
const BUILDERS = { leads: buildLead, clients: buildClient, followUps: buildFollowUp, viewings: buildViewing };
const ALLOWED_UPDATES = {
  leads: { status: 'dismissed' },
  clients: { stage: 'lost', lostReason: 'Postponed' },
  followUps: { text: 'Corrected' },
  viewings: { status: 'done', feedback: 'Too dark' },
};
const TOMBSTONE = buildClientUpdate({ agentId: OWNER_ID, isDeleted: true });

beforeAll(async () => {
  await rules.seedAgent({ id: OWNER_ID, storeId: 'store-1' });
  await rules.seedAgent({ id: 'colleague', storeId: 'store-1' });
  await rules.seedAgent({ id: 'manager', storeId: 'store-1', role: 'manager' });
  await rules.seedRecord('clients', buildClient({ id: 'client-1' }));
  await rules.seedRecord('clients', buildClient({ id: 'deleted-client', isDeleted: true }));
  await rules.seedRecord('clients', buildClient({ id: 'colleague-client', agentId: 'colleague' }));
});

function createAsOwner(collection, overrides = {}) {
  const record = BUILDERS[collection](overrides);
  return setDoc(
    doc(rules.connectAs(OWNER_ID), getRecordPath(collection, record.id, record)),
    buildClientCreate(record),
  );
}

async function seedDocument(collection, { callerId = OWNER_ID, ...overrides } = {}) {
  const record = await rules.seedRecord(collection, BUILDERS[collection](overrides));
  return doc(rules.connectAs(callerId), getRecordPath(collection, record.id, record));
}

describe.each(Object.entries(ALLOWED_UPDATES))('%s', (collection, changes) => {
  test("allows the owner's update", async () => {
    await assertSucceeds(updateDoc(await seedDocument(collection), buildClientUpdate(changes)));
  });

  test("allows the manager's read", async () => {
    await assertSucceeds(getDoc(await seedDocument(collection, { callerId: 'manager' })));
  });

  test("denies the manager's update", async () => {
    await assertFails(updateDoc(await seedDocument(collection, { callerId: 'manager' }), buildClientUpdate(changes)));
  });

  test("denies a colleague's read", async () => {
    await assertFails(getDoc(await seedDocument(collection, { callerId: 'colleague' })));
  });

  test('denies deleting the document', async () => {
    await assertFails(deleteDoc(await seedDocument(collection)));
  });
});

test.each(['clients', 'followUps', 'viewings'])('allows the owner to create in %s', async (collection) => {
  await assertSucceeds(createAsOwner(collection));
});

test('allows a client with every field at its maximum', async () => {
  const text = { name: '周'.repeat(40), lostReason: '因'.repeat(200), notes: '注'.repeat(5000) };
  const needs = { districts: listDistricts(SHANGHAI).slice(0, 10), areaMinM2: 1, areaMaxM2: 1_000_000 };

  await assertSucceeds(createAsOwner('clients', { ...text, ...needs, nextFollowUpAt: NOW_MS }));
});

test.each([
  ['leads', {}],
  ['clients', { source: 'lead' }],
  ['clients', { phoneMasked: '139****4821' }],
  ['clients', { portalUserRef: 'U-1' }],
  ['clients', { name: '' }],
  ['clients', { stage: 'won' }],
  ['clients', { budgetMax: -1 }],
  ['clients', { agentId: 'colleague' }],
  ['followUps', { durationSec: 60 }],
  ['followUps', { clientId: 'colleague-client' }],
  ['followUps', { clientId: 'deleted-client' }],
  ['viewings', { listingIds: [] }],
  ['viewings', { startAt: 'tomorrow' }],
  ['viewings', { clientId: 'colleague-client' }],
])('denies a create in %s with %j', async (collection, overrides) => {
  await assertFails(createAsOwner(collection, overrides));
});

test.each([
  ['leads', { status: 'claimed' }],
  ['leads', { pushedAt: NOW_MS + 1 }],
  ['leads', { clientId: 'client-1' }],
  ['clients', { phoneMasked: '139****4821' }],
  ['clients', { portalUserRef: 'U-1' }],
  ['clients', { lastContactAt: NOW_MS }],
  ['clients', { source: 'lead' }],
  ['followUps', { durationSec: 60 }],
  ['viewings', { clientId: 'colleague-client' }],
])('denies an owner update in %s of %j', async (collection, changes) => {
  await assertFails(
    updateDoc(await seedDocument(collection), buildClientUpdate({ ...ALLOWED_UPDATES[collection], ...changes })),
  );
});

test('allows the owner to restore a dismissed lead', async () => {
  await assertSucceeds(
    updateDoc(await seedDocument('leads', { status: 'dismissed' }), buildClientUpdate({ status: 'new' })),
  );
});

test.each(['claimed', 'expired'])('denies restoring a lead that is %s', async (status) => {
  await assertFails(updateDoc(await seedDocument('leads', { status }), buildClientUpdate({ status: 'new' })));
});

test('allows the tombstone of a note', async () => {
  await assertSucceeds(setDoc(await seedDocument('followUps'), TOMBSTONE));
});

test('denies the tombstone of a relayed call', async () => {
  await assertFails(setDoc(await seedDocument('followUps', { type: 'call', durationSec: 60 }), TOMBSTONE));
});

test('denies the tombstone of a client', async () => {
  await assertFails(setDoc(await seedDocument('clients'), TOMBSTONE));
});
