import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { deleteDoc, doc, getDoc, getDocs, query, setDoc, updateDoc, where } from 'firebase/firestore';

import { getRecordPath } from '@/domain/collections';
import { buildTombstone } from '@/functions/src/core/records';

import { seedFullAccount } from '../support/fullAccount';
import { buildClientCreate, buildClientUpdate, setUpRules } from '../support/rules';
import { seedStore } from '../support/storeBuilders';

const READ = ['get', 'list'];

/** `changes` is the update that every user attempts. Where the owner may update, it is a valid one. */
const OWNED_COLLECTIONS = {
  // A manager lists agents by storeId, and never by agentId.
  agents: { owner: [...READ, 'update'], manager: ['get'], changes: { name: 'New name' } },
  alerts: { owner: [...READ, 'update'], manager: [], changes: { isDismissed: true } },
  calls: { owner: READ, manager: [], changes: { durationSec: 1 } },
  chats: { owner: [...READ, 'update'], manager: [], changes: { readCount: 0 } },
  clickCharges: { owner: READ, manager: [], changes: { amountFen: 0 } },
  clients: { owner: [...READ, 'create', 'update'], manager: READ, changes: { notes: 'New note' } },
  dailyStats: { owner: READ, manager: READ, changes: { views: 2 } },
  deals: { owner: [...READ, 'create', 'update'], manager: READ, changes: { notes: 'New note' } },
  followUps: { owner: [...READ, 'create', 'update'], manager: READ, changes: { text: 'New note' } },
  leads: { owner: [...READ, 'update'], manager: READ, changes: { status: 'dismissed' } },
  listings: { owner: [...READ, 'create', 'update'], manager: READ, changes: { price: 9_000_000 } },
  listingStats: { owner: READ, manager: READ, changes: { views: 2 } },
  liveSessions: { owner: [...READ, 'create', 'update'], manager: READ, changes: { title: 'New title' } },
  messages: { owner: [...READ, 'create'], manager: [], changes: { content: { type: 'text', text: 'Edited' } } },
  promotions: { owner: READ, manager: READ, changes: { bidPerClickFen: 50 } },
  topUps: { owner: READ, manager: [], changes: { amountFen: 20_000 } },
  viewings: { owner: [...READ, 'create', 'update'], manager: READ, changes: { feedback: 'Liked it' } },
  vrTours: { owner: READ, manager: READ, changes: { status: 'failed' } },
  wallets: { owner: READ, manager: [], changes: { balanceFen: 1_000_000 } },
};

const SERVER_ONLY_COLLECTIONS = [
  'accountDeletions',
  'alertDigests',
  'devices',
  'invitations',
  'jobCursors',
  'leadClaims',
  'mediaChecks',
  'phoneIndex',
  'phones',
  'rateLimits',
  'refundRequests',
  'signInCodes',
];

const rules = setUpRules();
let store, otherStore, deletedAgent, records, deletedAgentRecords;

beforeAll(async () => {
  [store, otherStore] = [await seedStore(rules), await seedStore(rules)];
  deletedAgent = await rules.seedAgent();
  [records, deletedAgentRecords] = [
    await seedFullAccount(rules, store.member),
    await seedFullAccount(rules, deletedAgent),
  ];
  await rules.db.doc(`agents/${deletedAgent.id}`).set(buildTombstone(deletedAgent.id));
});

const clientsByUid = new Map();

async function listAllowedOperations(uid, collection, record, changes = {}) {
  if (!clientsByUid.has(uid)) clientsByUid.set(uid, rules.connectAs(uid));
  const ref = doc(clientsByUid.get(uid), getRecordPath(collection, record.id, record));
  const operations = {
    get: () => getDoc(ref),
    list: () => getDocs(query(ref.parent, where('agentId', '==', record.agentId))),
    create: () => setDoc(doc(ref.parent, randomUUID()), buildClientCreate(record)),
    update: () => updateDoc(ref, buildClientUpdate(changes)),
    delete: () => deleteDoc(ref),
  };
  const allowedOperations = [];
  for (const [name, runOperation] of Object.entries(operations)) {
    await runOperation().then(
      () => allowedOperations.push(name),
      (error) => expect(error.code).toBe('permission-denied'),
    );
  }
  return allowedOperations;
}

test('the matrix covers every collection that the rules name', () => {
  const ruleCollections = [...readFileSync('firestore.rules', 'utf8').matchAll(/(\w+)\/{\w+} {/g)].map(
    ([, name]) => name,
  );

  expect(new Set(ruleCollections)).toEqual(new Set([...Object.keys(OWNED_COLLECTIONS), 'stores', 'marketStats']));
});

describe.each(Object.entries(OWNED_COLLECTIONS))('%s', (collection, { owner, manager, changes }) => {
  test.each([
    ['the owner', () => store.member.id, owner],
    ['a colleague', () => store.secondMember.id, []],
    ['the manager', () => store.manager.id, manager],
    ["another store's manager", () => otherStore.manager.id, []],
    ['a signed-out user', () => null, []],
  ])('grants %s only the expected operations', async (_user, getUid, expectedOperations) => {
    expect(await listAllowedOperations(getUid(), collection, records[collection], changes)).toEqual(expectedOperations);
  });

  test('grants a deleted account nothing but its tombstone', async () => {
    const operations = await listAllowedOperations(
      deletedAgent.id,
      collection,
      deletedAgentRecords[collection],
      changes,
    );

    expect(operations).toEqual(collection === 'agents' ? READ : []);
  });
});

describe.each([
  ['a member', () => store.member.id, ['get'], READ],
  ['the manager', () => store.manager.id, ['get'], READ],
  ["another store's manager", () => otherStore.manager.id, [], READ],
  ['a deleted account', () => deletedAgent.id, [], []],
  ['a signed-out user', () => null, [], []],
])('%s', (_user, getUid, storeOperations, marketOperations) => {
  test('has only the expected operations on the store', async () => {
    expect(await listAllowedOperations(getUid(), 'stores', { id: store.storeId, agentId: getUid() })).toEqual(
      storeOperations,
    );
  });

  test('has only the expected operations on marketStats', async () => {
    const record = await rules.seedRecord('marketStats', { id: randomUUID(), agentId: getUid() });

    expect(await listAllowedOperations(getUid(), 'marketStats', record)).toEqual(marketOperations);
  });

  test.each(SERVER_ONLY_COLLECTIONS)('has no operation on %s', async (collection) => {
    const record = await rules.seedRecord(collection, { id: randomUUID(), agentId: getUid() });

    expect(await listAllowedOperations(getUid(), collection, record)).toEqual([]);
  });
});

test.each([
  ['role', 'manager'],
  ['storeId', 'other-store'],
  ['storeName', 'Other store'],
  ['phone', '139****0000'],
  ['lastLeadOfferedAt', -1],
])('denies an agent an update of their own %s', async (field, value) => {
  expect(await listAllowedOperations(store.member.id, 'agents', store.member, { [field]: value })).toEqual(READ);
});
