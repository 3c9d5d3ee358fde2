import { MINUTE_MS } from '@/domain/time';
import { deleteAccount, requestDeletionCode, resumeAccountDeletions } from '@/functions/src/account/deleteAccount';
import { requestCode, verifyCode } from '@/functions/src/auth/signIn';
import { setContactPhone } from '@/functions/src/contacts/setContactPhone';
import { processListing } from '@/functions/src/listings/processListing';

import { createIsolatedBackend } from '../support/backend';
import { generatePhone } from '../support/builders';
import { bindFunctions } from '../support/cloudFunctions';
import { seedFullAccount } from '../support/fullAccount';
import { listPartnerRequests, listUploadedFiles, readSignInCode, setFault } from '../support/sandbox';
import { seedStore } from '../support/storeBuilders';
import { uploadDemoFile } from '../support/studioBuilders';

async function setUpAccount(overrides = {}) {
  const backend = createIsolatedBackend();
  const { dependencies, db } = backend;
  const phone = generatePhone();
  const agent = await backend.seedAgent({ phone, ...overrides });
  const records = await seedFullAccount(backend, agent);
  await setContactPhone(
    dependencies,
    { collection: 'clients', recordId: records.clients.id, phone: generatePhone() },
    agent,
  );
  await processListing(dependencies, { ref: db.doc(`listings/${records.listings.id}`) });
  await dependencies.auth.createUser({ uid: agent.id });
  await uploadDemoFile(agent.id, 'kitchen-1.jpg');

  async function confirmDeletion() {
    await requestDeletionCode(dependencies, {}, agent);
    await deleteAccount(dependencies, { code: await readSignInCode(phone) }, agent);
  }

  const { listDocuments } = bindFunctions(dependencies);
  return { ...backend, agent, phone, records, confirmDeletion, listDocuments };
}

describe('after an interruption and the resuming job', () => {
  let account;

  beforeAll(async () => {
    account = await setUpAccount({ role: 'manager', storeId: 'store-1' });
    await account.db.doc('stores/store-1').set({ name: 'Chen Jing Homes' });
    jest.spyOn(account.db, 'listCollections').mockRejectedValueOnce(new Error('interrupted'));
    await account.confirmDeletion();
    expect(await account.listRecords('clients', account.agent.id)).toHaveLength(1);
    account.clock.nowMs += 15 * MINUTE_MS;
    await resumeAccountDeletions(account.dependencies);
  });

  test('only the tombstone, the ledger and hashed sign-in limits remain', async () => {
    const collections = (await account.listDocuments()).map(({ ref }) => ref.parent.id);

    expect(new Set(collections)).toEqual(
      new Set(['agents', 'clickCharges', 'topUps', 'refundRequests', 'rateLimits', 'signInCodes']),
    );
  });

  test("only the tombstone holds the agent's id", async () => {
    const documents = (await account.listDocuments()).map((document) => document.data());

    expect(documents.filter((fields) => JSON.stringify(fields).includes(account.agent.id))).toEqual([
      { agentId: account.agent.id, isDeleted: true, updatedAt: expect.anything() },
    ]);
  });

  test('no media remains', async () => {
    expect(await listUploadedFiles(account.agent.id)).toEqual([]);
  });

  test('the Auth user is gone', async () => {
    await expect(account.dependencies.auth.getUser(account.agent.id)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test('one refund request holds the balance', async () => {
    const { docs } = await account.db.collection('refundRequests').get();

    expect(docs.map((document) => document.get('amountFen'))).toEqual([9800]);
  });

  test('the portal has ended the promotion and withdrawn the listing and the card', async () => {
    const paths = ['promotions', 'listings', 'agents'].map((name) => `/portal/${name}/${account.records[name].id}`);

    const requests = await Promise.all(paths.map(async (path) => (await listPartnerRequests(path)).at(-1)));

    expect(requests).toMatchObject([{ body: { status: 'ended' } }, { method: 'DELETE' }, { method: 'DELETE' }]);
  });
});

test('keeps the ended promotion and the Auth user until the portal confirms', async () => {
  const { confirmDeletion, records, readDocument, dependencies, agent } = await setUpAccount();
  await setFault({ partner: 'portal', mode: 'unreachable', match: records.promotions.id });

  await confirmDeletion();

  expect(await readDocument(`promotions/${records.promotions.id}`)).toMatchObject({ status: 'ended' });
  expect(await dependencies.auth.getUser(agent.id)).toBeDefined();
});

test('erases the account when the portal refuses the withdrawal of a listing', async () => {
  const { confirmDeletion, records, listRecords, agent } = await setUpAccount();
  await setFault({ partner: 'portal', mode: 'refusing', match: records.listings.id });

  await confirmDeletion();

  expect(await listRecords('clients', agent.id)).toEqual([]);
});

test('erases a record that an in-flight handler wrote after the first run', async () => {
  const { confirmDeletion, records, seedRecord, listRecords, dependencies, clock, agent } = await setUpAccount();
  await confirmDeletion();
  await seedRecord('clients', records.clients);

  clock.nowMs += 15 * MINUTE_MS;
  await resumeAccountDeletions(dependencies);

  expect(await listRecords('clients', agent.id)).toEqual([]);
});

test('erases the other accounts while the portal does not reply for one', async () => {
  const backend = createIsolatedBackend();
  const agents = [await backend.seedAgent(), await backend.seedAgent(), await backend.seedAgent()];
  const [blockedRecords] = await Promise.all(agents.map((agent) => seedFullAccount(backend, agent)));
  for (const { id } of agents)
    await backend.db.doc(`accountDeletions/${id}`).set({ ledgerId: `L-${id}`, requestedAt: 0 });
  await setFault({ partner: 'portal', mode: 'unreachable', match: blockedRecords.liveSessions.id });

  await resumeAccountDeletions(backend.dependencies);

  const clientLists = await Promise.all(agents.map(({ id }) => backend.listRecords('clients', id)));
  expect(clientLists.map((clients) => clients.length)).toEqual([1, 0, 0]);
});

test('deletes nothing for a wrong code', async () => {
  const { dependencies, agent, readDocument } = await setUpAccount();
  await requestDeletionCode(dependencies, {}, agent);

  await expect(deleteAccount(dependencies, { code: 'wrong' }, agent)).rejects.toMatchObject({ code: 'wrongCode' });

  expect(await readDocument(`agents/${agent.id}`)).toMatchObject({ name: agent.name });
});

test('requires a manager with members to hand over first', async () => {
  const backend = createIsolatedBackend();
  const { manager } = await seedStore(backend);

  await expect(requestDeletionCode(backend.dependencies, {}, manager)).rejects.toMatchObject({
    code: 'storeNeedsManager',
  });
});

test('gives the number a new uid at its next sign-in', async () => {
  const { confirmDeletion, dependencies, phone, clock, db, agent } = await setUpAccount();
  await confirmDeletion();
  clock.nowMs += MINUTE_MS;

  await requestCode(dependencies, { phone }, { ipAddress: '192.0.2.1' });
  await verifyCode(dependencies, { phone, code: await readSignInCode(phone) });

  const [indexEntry] = (await db.collection('phoneIndex').get()).docs;
  expect(indexEntry.get('agentId')).not.toBe(agent.id);
});
