import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';

import { buildPromotion } from '../support/promotionBuilders';
import { buildClientCreate, buildClientUpdate, setUpRules } from '../support/rules';

const rules = setUpRules();
const OWNER_ID = 'owner';
const CONTENT_BY_COLLECTION = {
  promotions: buildPromotion(),
  wallets: { balanceFen: 100, currency: 'CNY' },
  topUps: { amountFen: 100, status: 'pending', payRef: null, createdAt: 0 },
  clickCharges: { amountFen: 200, portalClickId: 'C-1', at: 0 },
};

beforeAll(async () => {
  await rules.seedAgent({ id: OWNER_ID, storeId: 'store-1' });
  await rules.seedAgent({ id: 'colleague', storeId: 'store-1' });
  await rules.seedAgent({ id: 'manager', storeId: 'store-1', role: 'manager' });
  await rules.seedAgent({ id: 'other-manager', storeId: 'store-2', role: 'manager' });
});

describe.each(Object.entries(CONTENT_BY_COLLECTION))('%s', (collection, content) => {
  const record = { ...content, id: OWNER_ID, agentId: OWNER_ID };
  const canManagerRead = collection === 'promotions';

  function getRef(callerId, recordId = record.id) {
    return doc(rules.connectAs(callerId), collection, recordId);
  }

  beforeAll(() => rules.seedRecord(collection, record));

  test('allows a read by the owner', async () => {
    await assertSucceeds(getDoc(getRef(OWNER_ID)));
  });

  test(`${canManagerRead ? 'allows' : 'denies'} a read by the store's manager`, async () => {
    await (canManagerRead ? assertSucceeds : assertFails)(getDoc(getRef('manager')));
  });

  test.each(['colleague', 'other-manager', null])('denies a read by %s', async (callerId) => {
    await assertFails(getDoc(getRef(callerId)));
  });

  test('denies a create by the owner', async () => {
    await assertFails(setDoc(getRef(OWNER_ID, randomUUID()), buildClientCreate(record)));
  });

  test('denies an update by the owner', async () => {
    await assertFails(updateDoc(getRef(OWNER_ID), buildClientUpdate({})));
  });

  test('denies a delete by the owner', async () => {
    await assertFails(deleteDoc(getRef(OWNER_ID)));
  });
});
