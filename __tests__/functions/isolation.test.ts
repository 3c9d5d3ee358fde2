import { randomUUID } from 'node:crypto';

import { MIRRORED_COLLECTIONS } from '@/domain/collections';

import { BUYER_PHONE, setUpActiveAccount } from '../support/activeAccount';
import { listFunctionNames } from '../support/cloudFunctions';
import { loadDomainModules } from '../support/domainModules';
import { seedStore } from '../support/storeBuilders';

const CALLABLES_WITH_IDS = loadDomainModules('contracts.ts')
  .flatMap(Object.values)
  .filter(({ inputSchema }) => Object.keys(inputSchema?.shape ?? {}).some((field) => field.endsWith('Id')))
  .map(({ name }) => name);

describe('a manager of another store', () => {
  let account, manager, storedDocuments;

  beforeAll(async () => {
    account = await setUpActiveAccount();
    ({ manager } = await seedStore(account));
    storedDocuments = await account.readDatabase();
  });

  function getErrorCode(name, input) {
    return account.runCallable(name, manager.id, input).then(
      () => 'none',
      (error) => error.details.code,
    );
  }

  test.each(CALLABLES_WITH_IDS)("changes nothing through %s with the agent's ids", async (name) => {
    // removeStoreMember succeeds for any agent outside the store, because the call can be a repeat.
    const specialCodes = {
      createTopUp: 'invalidInput',
      relayCall: 'notAllowed',
      removeStoreMember: 'none',
      transferManagerRole: 'notStoreMember',
    };

    expect(await getErrorCode(name, account.callableInput)).toBe(specialCodes[name] ?? 'notFound');
    expect(await account.readDatabase()).toEqual(storedDocuments);
  });

  test.each(['relayCall', 'startPromotion'])("creates nothing through %s for the agent's record", async (name) => {
    const input = { ...account.callableInput, callId: randomUUID(), promotionId: randomUUID() };

    expect(await getErrorCode(name, input)).toBe('notFound');
    expect(await account.readDatabase()).toEqual(storedDocuments);
  });

  test.each(listFunctionNames('callableTrigger'))('gets a size error from %s for a 6 MB file', async (name) => {
    const file = { recordType: 'clients', fileName: 'clients.csv', contentBase64: 'A'.repeat(8 * 1024 * 1024) };

    await expect(account.runCallable(name, manager.id, file)).rejects.toThrow(/\(\d+ bytes\) exceeds/);
  });
});

test('no readable document and no callable result holds a raw number', async () => {
  const { agent, agentPhone, webhookBodies, runWebhook, runCallable, drainTriggers, listRecords } =
    await setUpActiveAccount();
  for (const [name, body] of Object.entries(webhookBodies)) await runWebhook(name, body);
  const lead = (await listRecords('leads', agent.id)).find(({ hasPhone }) => hasPhone);

  const results = [await runCallable('claimLead', agent.id, { leadId: lead.id })];
  for (const { id } of await listRecords('chats', agent.id)) {
    results.push(await runCallable('saveChatAsClient', agent.id, { chatId: id }));
  }
  await drainTriggers();

  const collections = [...MIRRORED_COLLECTIONS, 'messages', 'clickCharges', 'dailyStats'];
  const text = JSON.stringify([results, await Promise.all(collections.map((name) => listRecords(name, agent.id)))]);
  expect(text).toContain('136****5508');
  expect([BUYER_PHONE, agentPhone].filter((phone) => text.includes(phone))).toEqual([]);
});
