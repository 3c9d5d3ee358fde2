import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, setDoc, updateDoc } from 'firebase/firestore';

import { ORIENTATIONS } from '@/domain/listings/listing';

import { buildListing, buildPhotoUrls } from '../support/builders';
import { buildClientCreate, buildClientUpdate, setUpRules } from '../support/rules';

const rules = setUpRules();

const MAXIMAL_CONTENT = {
  community: '园'.repeat(60),
  address: '路'.repeat(200),
  title: '房'.repeat(100),
  description: '好'.repeat(5000),
  privateNotes: '注'.repeat(5000),
  bathrooms: 21,
  floorBand: 'top',
  orientations: [...ORIENTATIONS],
  decoration: 'luxury',
  yearBuilt: 1923,
  hasLift: true,
  holdingPeriod: 'fiveYears',
  isOnlyHome: true,
  rentalType: 'shared',
  location: { latitude: 31.2, longitude: 121.5 },
  photoUrls: buildPhotoUrls(30),
  thumbnailUrls: buildPhotoUrls(30),
  floorPlanUrl: 'https://media.example/plan.jpg',
  videoUrl: 'https://media.example/video.mp4',
  videoCoverUrl: 'https://media.example/cover.jpg',
  videoDurationSec: 60,
  mutationIds: Array.from({ length: 20 }, () => randomUUID()),
};

async function createOwnListing(overrides = {}) {
  const agent = await rules.seedAgent();
  const listing = buildListing({ agentId: agent.id, ...overrides });
  return setDoc(doc(rules.connectAs(agent.id), 'listings', listing.id), buildClientCreate(listing));
}

async function seedOwnListing(overrides = {}) {
  const agent = await rules.seedAgent();
  const listing = await rules.seedRecord('listings', buildListing({ agentId: agent.id, ...overrides }));
  return doc(rules.connectAs(agent.id), 'listings', listing.id);
}

test('allows the owner to create a published listing', async () => {
  await assertSucceeds(createOwnListing());
});

test('allows creating a listing with every field at its maximum', async () => {
  await assertSucceeds(createOwnListing(MAXIMAL_CONTENT));
});

test('allows updating a listing to every field at its maximum', async () => {
  await assertSucceeds(updateDoc(await seedOwnListing(), buildClientUpdate(MAXIMAL_CONTENT)));
});

test('allows a draft that breaks the publishing limits', async () => {
  await assertSucceeds(createOwnListing({ status: 'draft', photoUrls: [], price: null, areaM2: null, floor: 30 }));
});

test.each([
  ['2 photos', { photoUrls: buildPhotoUrls(2) }],
  ['31 photos', { photoUrls: buildPhotoUrls(31) }],
  ['an area of 0', { areaM2: 0 }],
  ['no price', { price: null }],
  ['floor 0', { floor: 0 }],
  ['a floor above totalFloors', { floor: 19 }],
  ['a fractional price', { price: 100.5 }],
  ['an oversized community', { community: '园'.repeat(61) }],
  ['an unknown property type', { propertyType: 'castle' }],
  ["another agent's id", { agentId: 'other-agent' }],
  ['a qualityScore', { qualityScore: 100 }],
  ['the status traded', { status: 'traded' }],
])('denies creating a published listing with %s', async (_description, overrides) => {
  await assertFails(createOwnListing(overrides));
});

test.each([
  ['qualityScore', 100],
  ['portalRef', 'P-1'],
  ['vrTourId', 'tour-1'],
  ['views', 1000],
  ['propertyOwnerPhoneMasked', '138****8000'],
  ['agentId', 'other-agent'],
  ['updatedAt', new Date(0)],
  ['status', 'paused'],
  ['status', 'draft'],
])('denies an owner update of %s to %s', async (field, value) => {
  await assertFails(updateDoc(await seedOwnListing(), buildClientUpdate({ price: 9_000_000, [field]: value })));
});

test('allows the owner to publish a paused listing', async () => {
  await assertSucceeds(
    updateDoc(await seedOwnListing({ status: 'paused' }), buildClientUpdate({ status: 'published' })),
  );
});

test('denies an update of a traded listing', async () => {
  await assertFails(updateDoc(await seedOwnListing({ status: 'traded' }), buildClientUpdate({ price: 9_000_000 })));
});

test('denies deleting the document', async () => {
  await assertFails(deleteDoc(await seedOwnListing()));
});

test('denies an update that leaves a published listing with 2 photos', async () => {
  await assertFails(updateDoc(await seedOwnListing(), buildClientUpdate({ photoUrls: buildPhotoUrls(2) })));
});
