import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { QUERIES as RETRY_QUERIES } from '@/domain/portal/queries';
import { HOUR_MS } from '@/domain/time';

import { BUYER_PHONE, setUpActiveAccount } from '../support/activeAccount';
import { bindFunctions } from '../support/cloudFunctions';

/** Plays every partner. The first segment of the path selects the fault, and `slow` never replies. */
const server = createServer(({ url }, response) => {
  if (url.startsWith('/refusing')) response.writeHead(422).end();
  if (url.startsWith('/malformed')) response.end(`OK ${BUYER_PHONE}`);
});

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());

describe.each([
  ['slow', 'partnerUnavailable', 'unreachable'],
  ['refusing', 'partnerRefused', 'refused'],
  ['malformed', 'partnerUnavailable', 'unreachable'],
])('with %s partners', (mode, expectedCode, expectedFailure) => {
  let account, faultyFunctions;

  beforeAll(async () => {
    account = await setUpActiveAccount();
    const baseUrl = `http://127.0.0.1:${server.address().port}/${mode}`;
    const timeoutMs = mode === 'slow' ? 50 : 10_000;
    faultyFunctions = bindFunctions({
      ...account.dependencies,
      getPartnerSettings: (partner) => ({ ...account.dependencies.getPartnerSettings(partner), baseUrl, timeoutMs }),
    });
  });

  test.each([
    'requestCode',
    'requestDeletionCode',
    'createTopUp',
    'getBidThreshold',
    'createLiveIngest',
    'requestMarketStats',
  ])("%s changes nothing, and its error omits the partner's reply", async (name) => {
    const storedDocuments = await account.readDatabase();
    const input = { ...account.callableInput, topUpId: randomUUID() };

    await expect(faultyFunctions.runCallable(name, account.agent.id, input)).rejects.toMatchObject({
      details: { code: expectedCode },
      message: expect.not.stringContaining(BUYER_PHONE),
    });

    expect(await account.readDatabase()).toEqual(storedDocuments);
  });

  test.each(['portalLeadWebhook', 'portalMessageWebhook'])('%s replies 200 although its push fails', async (name) => {
    expect(await faultyFunctions.runWebhook(name, account.webhookBodies[name])).toBe(200);
  });

  test('every synchronised collection shows the failure until the retry job succeeds', async () => {
    async function readFailures() {
      const lists = Object.keys(RETRY_QUERIES).map((collection) => account.listRecords(collection, account.agent.id));
      return new Set(
        (await Promise.all(lists)).map((list) => list.find((item) => item.portalSync)?.portalSync.failure),
      );
    }
    await faultyFunctions.drainTriggers();
    expect(await readFailures()).toEqual(new Set([expectedFailure]));

    account.clock.nowMs += HOUR_MS;
    await account.runJob('retryPortalSyncs');

    expect(await readFailures()).toEqual(new Set([null]));
  });
});
