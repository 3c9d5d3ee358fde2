import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';

import { MAX_CHECKLIST_LENGTH } from '@/domain/deals/checklist';
import { OPEN_DEAL_STAGES } from '@/domain/deals/deal';

import { NOW_MS } from '../support/builders';
import { buildDeal } from '../support/dealBuilders';
import { seedDealParties } from '../support/dealSeeds';
import { buildClientCreate, buildClientUpdate, setUpRules } from '../support/rules';

const rules = setUpRules();

const LONGEST_ITEM = { stage: 'loan', item: '事'.repeat(100), isCustom: true, done: true, doneAt: NOW_MS };
const CANCELLATION = { stage: 'cancelled', cancelReason: 'Loan refused' };

async function createOwnDeal(overrides = {}, parties?) {
  const { agentId, listing, client } = parties ?? (await seedDealParties(rules));
  const deal = buildDeal({ agentId, listingId: listing.id, clientId: client.id, ...overrides });
  return setDoc(doc(rules.connectAs(agentId), 'deals', deal.id), buildClientCreate(deal));
}

async function seedOwnDeal(overrides = {}) {
  const { agentId, seedDeal } = await seedDealParties(rules);
  return doc(rules.connectAs(agentId), 'deals', (await seedDeal(overrides)).id);
}

/** Returns the deal as a member of its owner's store with `role` sees it. */
async function seedColleagueDeal(role) {
  const storeId = randomUUID();
  const { seedDeal } = await seedDealParties(rules, {}, { storeId });
  const colleague = await rules.seedAgent({ storeId, role });
  return doc(rules.connectAs(colleague.id), 'deals', (await seedDeal()).id);
}

test('allows the owner to create a deal', async () => {
  await assertSucceeds(createOwnDeal());
});

test('allows a deal with every field at its maximum', async () => {
  await assertSucceeds(
    createOwnDeal({
      notes: '注'.repeat(5000),
      checklist: Array(MAX_CHECKLIST_LENGTH).fill(LONGEST_ITEM),
      dates: Object.fromEntries([...OPEN_DEAL_STAGES, 'leaseStart', 'leaseEnd'].map((kind) => [kind, '2027-12-31'])),
      mutationIds: Array.from({ length: 20 }, () => randomUUID()),
    }),
  );
});

test.each(['listing', 'client'])('denies a deal for another agent’s %s', async (party) => {
  const otherParties = await seedDealParties(rules);

  await assertFails(createOwnDeal({ [`${party}Id`]: otherParties[party].id }));
});

test('denies a deal for a deleted client', async () => {
  const parties = await seedDealParties(rules);
  await rules.db.doc(`clients/${parties.client.id}`).update({ isDeleted: true });

  await assertFails(createOwnDeal({}, parties));
});

test.each([
  { stage: 'done' },
  { completedAt: NOW_MS },
  { clientId: null },
  { listingId: 'missing' },
  { agentId: 'agent-2' },
])('denies creating a deal with %j', async (overrides) => {
  await assertFails(createOwnDeal(overrides));
});

test.each([
  { stage: 'loan' },
  { stage: 'transfer' },
  CANCELLATION,
  { price: 1 },
  { commissionPercent: null },
  { dates: { loan: '2027-02-01' } },
])('allows an owner update of %j', async (changes) => {
  await assertSucceeds(updateDoc(await seedOwnDeal(), buildClientUpdate(changes)));
});

test.each([
  ['the stage done', { stage: 'done' }],
  ['completedAt', { completedAt: NOW_MS }],
  ['a cancellation without a reason', { stage: 'cancelled' }],
  ['listingId', { listingId: 'listing-2' }],
  ['clientId', { clientId: null }],
  ['a zero price', { price: 0 }],
  ['a fractional commission', { commission: 0.5 }],
  ['a malformed date', { dates: { loan: '2027-13-01' } }],
  ['an unknown date key', { dates: { other: '2027-02-01' } }],
  ['oversized notes', { notes: '注'.repeat(5001) }],
  ['an oversized checklist', { checklist: Array(MAX_CHECKLIST_LENGTH + 1).fill(LONGEST_ITEM) }],
])('denies an owner update with %s', async (_description, changes) => {
  await assertFails(updateDoc(await seedOwnDeal(), buildClientUpdate(changes)));
});

test.each([
  ['loan', { hasLoan: false }],
  ['transfer', { kind: 'rent' }],
])('denies the skipped stage %s for %j', async (stage, overrides) => {
  await assertFails(updateDoc(await seedOwnDeal(overrides), buildClientUpdate({ stage })));
});

test.each([{ stage: 'done' }, CANCELLATION])('denies reopening a deal with %j', async (overrides) => {
  await assertFails(updateDoc(await seedOwnDeal(overrides), buildClientUpdate({ stage: 'loan', cancelReason: '' })));
});

test('denies a price change on a done deal', async () => {
  await assertFails(updateDoc(await seedOwnDeal({ stage: 'done' }), buildClientUpdate({ price: 1 })));
});

test('allows recording the commission of a done deal', async () => {
  await assertSucceeds(
    updateDoc(await seedOwnDeal({ stage: 'done' }), buildClientUpdate({ isCommissionReceived: true })),
  );
});

test('allows moving a deal whose client was deleted', async () => {
  await assertSucceeds(updateDoc(await seedOwnDeal({ clientId: null }), buildClientUpdate({ stage: 'contract' })));
});

test('denies deleting a deal', async () => {
  await assertFails(deleteDoc(await seedOwnDeal()));
});

test('allows the store manager to read a deal', async () => {
  await assertSucceeds(getDoc(await seedColleagueDeal('manager')));
});

test('denies the store manager an update', async () => {
  await assertFails(updateDoc(await seedColleagueDeal('manager'), buildClientUpdate({ price: 1 })));
});

test('denies another agent of the store a read', async () => {
  await assertFails(getDoc(await seedColleagueDeal('agent')));
});
