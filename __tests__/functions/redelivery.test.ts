import { DAY_MS } from '@/domain/time';

import { setUpActiveAccount } from '../support/activeAccount';
import { listFunctionNames } from '../support/cloudFunctions';
import { listPartnerRequests, readSignInCode } from '../support/sandbox';

/** Returns the stored documents, and the partner requests that name the agent. */
function readEffects({ readDatabase, agent }) {
  return Promise.all([readDatabase(), listPartnerRequests(agent.id)]);
}

async function runWebhooks({ webhookBodies, runWebhook }) {
  for (const [name, body] of Object.entries(webhookBodies)) expect(await runWebhook(name, body)).toBe(200);
}

test.each(listFunctionNames('httpsTrigger'))('a second delivery to %s has no effect', async (name) => {
  const account = await setUpActiveAccount();
  const initialEffects = await readEffects(account);
  await account.runWebhook(name, account.webhookBodies[name]);
  const effects = await readEffects(account);

  expect(await account.runWebhook(name, account.webhookBodies[name])).toBe(200);

  expect(effects).not.toEqual(initialEffects);
  expect(await readEffects(account)).toEqual(effects);
});

test.each(listFunctionNames('scheduleTrigger'))('a second run of %s has no effect', async (name) => {
  const account = await setUpActiveAccount();
  await account.runWebhook('portalLeadWebhook', account.webhookBodies.portalLeadWebhook);
  await account.drainTriggers();
  account.clock.nowMs += 20 * DAY_MS;
  await account.runJob(name);
  const effects = await readEffects(account);

  await account.runJob(name);

  expect(await readEffects(account)).toEqual(effects);
});

test('triggers that arrive twice and in reverse order reach the final state', async () => {
  const account = await setUpActiveAccount();
  const { agent, records, callableInput, readDocument } = account;
  const changes = await account.drainTriggers();
  await runWebhooks(account);
  for (const name of ['updatePromotion', 'saveTour', 'endLiveSession', 'setListingStatus', 'completeDeal']) {
    await account.runCallable(name, agent.id, callableInput);
    changes.push(...(await account.collectChanges()));
  }

  await account.deliverChanges(changes.toReversed());
  await account.drainTriggers();
  const effects = await readEffects(account);
  await account.deliverChanges(changes);

  const lastRequests = [records.listings, records.promotions, records.liveSessions].map(async ({ id }) =>
    (await listPartnerRequests(`s/${id}`)).at(-1),
  );
  const ended = { body: { status: 'ended' } };
  expect(await Promise.all(lastRequests)).toMatchObject([{ method: 'DELETE' }, ended, ended]);
  expect(await readDocument(`clients/${records.clients.id}`)).toMatchObject({ stage: 'closed' });
  expect(await readEffects(account)).toEqual(effects);
});

test('redeliveries restore nothing of a deleted client or a removed listing', async () => {
  const account = await setUpActiveAccount();
  await runWebhooks(account);
  const changes = await account.drainTriggers();
  await account.runCallable('deleteClient', account.agent.id, account.callableInput);
  await account.runCallable('setListingStatus', account.agent.id, { ...account.callableInput, status: 'removed' });
  await account.drainTriggers();
  const effects = await readEffects(account);

  await runWebhooks(account);
  await account.deliverChanges(changes);

  expect(await readEffects(account)).toEqual(effects);
});

test("late webhooks, triggers and jobs store nothing under a deleted agent's id", async () => {
  const account = await setUpActiveAccount();
  const { agent, webhookBodies } = account;
  await account.runWebhook('portalClickWebhook', webhookBodies.portalClickWebhook);
  const changes = await account.drainTriggers();
  await account.runCallable('requestDeletionCode', agent.id, {});
  await account.runCallable('deleteAccount', agent.id, { code: await readSignInCode(account.agentPhone) });

  webhookBodies.portalClickWebhook.clicks[0].portalClickId = 'late-click';
  await runWebhooks(account);
  await account.deliverChanges(changes);
  await account.drainTriggers();
  const jobNames = listFunctionNames('scheduleTrigger').filter((name) => name !== 'resumeAccountDeletions');
  for (const name of jobNames) await account.runJob(name);

  const documents = (await account.listDocuments()).filter((document) => document.get('agentId') === agent.id);
  expect(documents.map(({ ref }) => ref.path)).toEqual([`agents/${agent.id}`]);
});
