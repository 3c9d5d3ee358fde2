import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';

import { buildListing, NOW_MS } from '../support/builders';
import { buildClientCreate, buildClientUpdate, setUpRules } from '../support/rules';
import { buildLiveSession, buildTour } from '../support/studioBuilders';

const rules = setUpRules();
const BUILDERS = { vrTours: buildTour, liveSessions: buildLiveSession };

async function seedOwnListing() {
  const agent = await rules.seedAgent({ storeId: 'store-1' });
  return rules.seedRecord('listings', buildListing({ agentId: agent.id }));
}

async function createOwnRecord(collection, overrides = {}) {
  const record = BUILDERS[collection](await seedOwnListing(), overrides);
  return setDoc(doc(rules.connectAs(record.agentId), collection, record.id), buildClientCreate(record));
}

async function seedOwnRecord(collection, overrides = {}) {
  const record = await rules.seedRecord(collection, BUILDERS[collection](await seedOwnListing(), overrides));
  return { record, ref: doc(rules.connectAs(record.agentId), collection, record.id) };
}

async function getRefAs(agentFields, { path }) {
  return doc(rules.connectAs((await rules.seedAgent(agentFields)).id), path);
}

describe.each(['vrTours', 'liveSessions'])('reading %s', (collection) => {
  test("allows the store's manager", async () => {
    const { ref } = await seedOwnRecord(collection);

    await assertSucceeds(getDoc(await getRefAs({ storeId: 'store-1', role: 'manager' }, ref)));
  });

  test('denies a colleague', async () => {
    const { ref } = await seedOwnRecord(collection);

    await assertFails(getDoc(await getRefAs({ storeId: 'store-1', role: 'agent' }, ref)));
  });
});

describe('vrTours', () => {
  test('allows the owner to write a tombstone', async () => {
    const { ref, record } = await seedOwnRecord('vrTours');

    await assertSucceeds(setDoc(ref, buildClientUpdate({ agentId: record.agentId, isDeleted: true })));
  });

  test("denies the manager's tombstone", async () => {
    const { ref, record } = await seedOwnRecord('vrTours');
    const managerRef = await getRefAs({ storeId: 'store-1', role: 'manager' }, ref);

    await assertFails(setDoc(managerRef, buildClientUpdate({ agentId: record.agentId, isDeleted: true })));
  });

  test('denies creating a ready tour', async () => {
    await assertFails(createOwnRecord('vrTours'));
  });

  test.each([
    ['status', 'ready'],
    ['panoramaUrls', []],
  ])('denies an owner update of %s', async (field, value) => {
    const { ref } = await seedOwnRecord('vrTours', { status: 'failed' });

    await assertFails(updateDoc(ref, buildClientUpdate({ [field]: value })));
  });
});

describe('liveSessions', () => {
  test('allows the owner to schedule a session', async () => {
    await assertSucceeds(createOwnRecord('liveSessions', { title: '房'.repeat(60), scheduledAt: NOW_MS }));
  });

  test.each([
    ['status', 'live'],
    ['peakViewers', 500],
    ['channel', 'channel-1'],
    ['startedAt', NOW_MS],
    ['title', ''],
    ['title', '房'.repeat(61)],
    ['listingIds', []],
    ['scheduledAt', 'tomorrow'],
  ])('denies creating a session with %s set to %j', async (field, value) => {
    await assertFails(createOwnRecord('liveSessions', { [field]: value }));
  });

  test("denies showing another agent's listing", async () => {
    const { id } = await seedOwnListing();

    await assertFails(createOwnRecord('liveSessions', { listingIds: [id], shownListingId: id }));
  });

  test('allows the owner to rename a scheduled session', async () => {
    const { ref } = await seedOwnRecord('liveSessions');

    await assertSucceeds(updateDoc(ref, buildClientUpdate({ title: 'Evening tour' })));
  });

  test("denies the manager's update", async () => {
    const { ref } = await seedOwnRecord('liveSessions');
    const managerRef = await getRefAs({ storeId: 'store-1', role: 'manager' }, ref);

    await assertFails(updateDoc(managerRef, buildClientUpdate({ title: 'Evening tour' })));
  });

  test.each([
    ['status', 'live'],
    ['peakViewers', 500],
    ['viewerCount', 500],
    ['heartbeatAt', NOW_MS],
  ])('denies an owner update of %s', async (field, value) => {
    const { ref } = await seedOwnRecord('liveSessions');

    await assertFails(updateDoc(ref, buildClientUpdate({ title: 'Evening tour', [field]: value })));
  });

  test.each(['live', 'ended'])('denies renaming a session that is %s', async (status) => {
    const { ref } = await seedOwnRecord('liveSessions', { status });

    await assertFails(updateDoc(ref, buildClientUpdate({ title: 'Evening tour' })));
  });

  test('allows changing the shown listing of a live session', async () => {
    const { ref, record } = await seedOwnRecord('liveSessions', { status: 'live', shownListingId: 'previous-listing' });

    await assertSucceeds(updateDoc(ref, buildClientUpdate({ shownListingId: record.listingIds[0] })));
  });
});
