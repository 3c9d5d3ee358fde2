import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, doc, getDoc, getDocs, query, updateDoc, where } from 'firebase/firestore';

import { leaveStore, removeStoreMember, transferManagerRole } from '@/functions/src/stores/changeMembership';

import { PUDONG } from '../support/builders';
import { buildClientUpdate, setUpRules } from '../support/rules';
import { buildAlert, seedMarket } from '../support/statisticsBuilders';
import { seedStore } from '../support/storeBuilders';

const MARKET_PATH = `marketStats/${PUDONG}_sale`;
const rules = setUpRules();

function queryRecordsOf(owner, reader, collectionName = 'dailyStats') {
  return getDocs(query(collection(rules.connectAs(reader.id), collectionName), where('agentId', '==', owner.id)));
}

async function updateAlert(changes, writerName = 'member') {
  const store = await seedStore(rules);
  const alert = await rules.seedRecord('alerts', buildAlert({ agentId: store.member.id }));
  const alertRef = doc(rules.connectAs(store[writerName].id), `alerts/${alert.id}`);
  return updateDoc(alertRef, buildClientUpdate({ isDismissed: true, ...changes }));
}

describe('marketStats', () => {
  beforeAll(() => seedMarket(rules, [{}]));

  test('allows a read by an agent', async () => {
    await assertSucceeds(getDoc(doc(rules.connectAs((await rules.seedAgent()).id), MARKET_PATH)));
  });

  test.each([null, 'user-without-profile'])('denies a read by uid %s', async (uid) => {
    await assertFails(getDoc(doc(rules.connectAs(uid), MARKET_PATH)));
  });

  test('denies an update by an agent', async () => {
    await assertFails(updateDoc(doc(rules.connectAs((await rules.seedAgent()).id), MARKET_PATH), { months: {} }));
  });
});

describe('alerts', () => {
  test('allows a dismissal by the owner', async () => {
    await assertSucceeds(updateAlert({}));
  });

  test('denies a dismissal by the manager', async () => {
    await assertFails(updateAlert({}, 'manager'));
  });

  test.each([{ isDismissed: 'yes' }, { condition: { type: 'overpriced' } }])(
    'denies the change %j',
    async (changes) => {
      await assertFails(updateAlert(changes));
    },
  );
});

describe.each(['listings', 'clients', 'dailyStats'])("a manager's access to %s", (collectionName) => {
  test.each([
    ['the member leaves', ({ member }) => leaveStore(rules.dependencies, member)],
    ['the member is removed', ({ manager, member }) => removeStoreMember(rules.dependencies, member, manager)],
    [
      'the manager is replaced',
      ({ manager, secondMember }) => transferManagerRole(rules.dependencies, secondMember, manager),
    ],
  ])('ends when %s', async (_title, changeMembership) => {
    const store = await seedStore(rules);
    await assertSucceeds(queryRecordsOf(store.member, store.manager, collectionName));

    await changeMembership(store);

    await assertFails(queryRecordsOf(store.member, store.manager, collectionName));
  });
});

test('the access of a new manager starts with the transfer', async () => {
  const { manager, member } = await seedStore(rules);
  await assertFails(queryRecordsOf(manager, member));

  await transferManagerRole(rules.dependencies, { agentId: member.id }, manager);

  await assertSucceeds(queryRecordsOf(manager, member));
});
