import { DAY_MS } from '@/domain/time';
import { deleteClient } from '@/functions/src/clients/deleteClient';
import { processFollowUp } from '@/functions/src/clients/processFollowUp';
import { readPhone } from '@/functions/src/contacts/phones';
import { setContactPhone } from '@/functions/src/contacts/setContactPhone';
import { buildTombstone } from '@/functions/src/core/records';

import { createIsolatedBackend } from '../support/backend';
import { buildClient, NOW_MS } from '../support/builders';
import { buildFollowUp, buildViewing } from '../support/clientBuilders';
import { buildDeal } from '../support/dealBuilders';

const backend = createIsolatedBackend();
const { dependencies, db } = backend;

async function setUpClient(overrides = {}) {
  const agent = await backend.seedAgent();
  const { id: clientId } = await backend.seedRecord('clients', buildClient({ agentId: agent.id, ...overrides }));
  const references = { agentId: agent.id, clientId };
  return {
    agent,
    clientId,
    references,
    readClient: () => backend.readDocument(`clients/${clientId}`),
    setPhone: (phone, recordId = clientId) =>
      setContactPhone(dependencies, { collection: 'clients', recordId, phone }, agent),
    async logFollowUp(fields) {
      const followUp = await backend.seedRecord('followUps', buildFollowUp({ ...references, ...fields }));
      await processFollowUp(dependencies, { before: undefined, after: followUp });
      return followUp;
    },
  };
}

test.each([
  ['call', 'new', 'contacted'],
  ['chat', 'new', 'contacted'],
  ['visit', 'new', 'contacted'],
  ['note', 'new', 'new'],
  ['call', 'negotiating', 'negotiating'],
])('a %s leaves a %s client in stage %s', async (type, stage, expectedStage) => {
  const { logFollowUp, readClient } = await setUpClient({ stage });

  await logFollowUp({ type });

  expect((await readClient()).stage).toBe(expectedStage);
});

test('derives both contact times from follow-ups that arrive out of order', async () => {
  const { logFollowUp, readClient } = await setUpClient();

  await logFollowUp({ type: 'call', at: NOW_MS });
  await logFollowUp({ type: 'chat', at: NOW_MS - DAY_MS });

  expect(await readClient()).toMatchObject({ firstContactAt: NOW_MS - DAY_MS, lastContactAt: NOW_MS });
});

test('keeps a stage that the agent set back to new when the trigger is redelivered', async () => {
  const { logFollowUp, readClient, clientId } = await setUpClient();
  const followUp = await logFollowUp({ type: 'call' });
  await db.doc(`clients/${clientId}`).update({ stage: 'new' });

  await processFollowUp(dependencies, { before: undefined, after: followUp });

  expect((await readClient()).stage).toBe('new');
});

test('removes lastContactAt when the only contact is deleted', async () => {
  const { logFollowUp, readClient, clientId, agent } = await setUpClient();
  const followUp = await logFollowUp({ type: 'visit' });
  const path = `clients/${clientId}/followUps/${followUp.id}`;
  await db.doc(path).set(buildTombstone(agent.id));

  await processFollowUp(dependencies, { before: followUp, after: await backend.readDocument(path) });

  expect(await readClient()).not.toHaveProperty('lastContactAt');
});

test.each([
  ['02158881234', '021****1234'],
  ['+85291234567', '+85****4567'],
])('shows the phone %s as %s', async (phone, expectedMask) => {
  const { setPhone, readClient } = await setUpClient();

  await setPhone(phone);

  expect((await readClient()).phoneMasked).toBe(expectedMask);
});

test('names the client who already has a phone', async () => {
  const { setPhone, agent, clientId } = await setUpClient();
  const otherClient = await backend.seedRecord('clients', buildClient({ agentId: agent.id }));
  await setPhone('13900004821');

  await expect(setPhone('13900004821', otherClient.id)).rejects.toMatchObject({
    code: 'duplicatePhone',
    parameters: { clientId },
  });
});

test.each(['clients', 'followUps', 'viewings'])(
  'deleting a client leaves only a tombstone in %s',
  async (collection) => {
    const { agent, clientId, references, logFollowUp } = await setUpClient();
    await logFollowUp({ type: 'call', durationSec: 60 });
    await backend.seedRecord('viewings', buildViewing(references));

    await deleteClient(dependencies, { clientId }, agent);

    expect(await backend.listRecords(collection, agent.id)).toEqual([
      { id: expect.any(String), agentId: agent.id, updatedAt: expect.any(Number), isDeleted: true },
    ]);
  },
);

test('deleting a client removes the raw phone', async () => {
  const { agent, clientId, setPhone } = await setUpClient();
  await setPhone('13900004821');

  await deleteClient(dependencies, { clientId }, agent);

  expect(await readPhone({ db }, 'clients', clientId)).toBeUndefined();
});

test('deleting a client keeps the deal without its clientId', async () => {
  const { agent, clientId, references } = await setUpClient();
  await backend.seedRecord('deals', buildDeal(references));

  await deleteClient(dependencies, { clientId }, agent);

  expect(await backend.listRecords('deals', agent.id)).toMatchObject([{ clientId: null, price: 9_000_000 }]);
});

test.each([
  ['周先生', '周先生 139 0000 4821 周五签约，银行 13800138000', '** ** 周五签约，银行 13800138000'],
  ['Li', 'Listing keys go to li', 'Listing keys go to **'],
  ['A. Wu (VIP)', 'Call A. Wu (VIP)', 'Call **'],
  ['周', '周五签约', '周五签约'],
])("deleting the client %s turns the deal's text %j into %j", async (name, text, expectedText) => {
  const { agent, clientId, references, setPhone } = await setUpClient({ name });
  await setPhone('13900004821');
  const checklist = [{ stage: 'deposit', item: text, isCustom: true, done: false, doneAt: null }];
  await backend.seedRecord('deals', buildDeal({ ...references, notes: text, cancelReason: text, checklist }));

  await deleteClient(dependencies, { clientId }, agent);

  expect(await backend.listRecords('deals', agent.id)).toMatchObject([
    { notes: expectedText, cancelReason: expectedText, checklist: [{ item: expectedText }] },
  ]);
});

test('finishes a deletion that was interrupted after the tombstone', async () => {
  const { agent, clientId, references } = await setUpClient();
  await backend.seedRecord('viewings', buildViewing(references));
  await db.doc(`clients/${clientId}`).set(buildTombstone(agent.id));

  await deleteClient(dependencies, { clientId }, agent);

  expect(await backend.listRecords('viewings', agent.id)).toMatchObject([{ isDeleted: true }]);
});

test("refuses to delete another agent's client", async () => {
  const { clientId } = await setUpClient();

  await expect(deleteClient(dependencies, { clientId }, await backend.seedAgent())).rejects.toMatchObject({
    code: 'notFound',
  });
});
