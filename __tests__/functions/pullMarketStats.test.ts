import { SHANGHAI } from '@/domain/regions';
import { PartnerError } from '@/functions/src/partners/client';
import { pullMarketStats, requestMarketStats } from '@/functions/src/statistics/pullMarketStats';

import { createIsolatedBackend } from '../support/backend';
import { PUDONG } from '../support/builders';
import { setFault } from '../support/sandbox';
import { buildMarketStat, seedMarket } from '../support/statisticsBuilders';

const PUDONG_PATH = `marketStats/${PUDONG}_sale`;
/** No other test file pulls this city, so a sandbox fault can match it. */
const TAIYUAN = '140100';

async function setUpCity() {
  const backend = createIsolatedBackend();
  return {
    ...backend,
    agent: await backend.seedAgent(),
    sendRequest: jest.spyOn(backend.dependencies.partners.portal, 'sendRequest'),
    runJob: () => pullMarketStats(backend.dependencies),
    listSeries: async () => (await backend.db.collection('marketStats').get()).docs.map((document) => document.data()),
  };
}

test('stores every page of the portal', async () => {
  const { runJob, readDocument, sendRequest } = await setUpCity();

  await runJob();

  const months = Object.keys((await readDocument(PUDONG_PATH)).months).sort();
  expect(sendRequest).toHaveBeenCalledTimes(4);
  expect([months.length, months[0], months.at(-1)]).toEqual([25, '2024-12', '2026-12']);
});

test('pulls each city once, however many agents it has', async () => {
  const { runJob, seedAgent, sendRequest } = await setUpCity();
  await seedAgent();
  await seedAgent({ city: '330100', districts: ['330106'] });

  await runJob();

  const firstPagePaths = sendRequest.mock.calls.map(([{ path }]) => path).filter((path) => !path.includes('cursor'));
  expect(firstPagePaths).toEqual([expect.stringContaining(SHANGHAI), expect.stringContaining('330100')]);
});

test('changes nothing when it runs twice', async () => {
  const { runJob, listSeries } = await setUpCity();
  await runJob();
  const firstResult = await listSeries();

  await runJob();

  expect(await listSeries()).toEqual(firstResult);
});

test('pulls the other cities before it reports a failed one', async () => {
  const { runJob, seedAgent, readDocument } = await setUpCity();
  await seedAgent({ city: TAIYUAN, districts: ['140105'] });
  await setFault({ partner: 'portal', mode: 'malformed', match: `city=${TAIYUAN}` });

  await expect(runJob()).rejects.toThrow(TAIYUAN);

  expect(await readDocument(PUDONG_PATH)).toBeDefined();
});

test('keeps the previous figures when a later page fails', async () => {
  const backend = await setUpCity();
  await seedMarket(backend, [{ avgPricePerM2: 70_000 }]);
  backend.sendRequest
    .mockResolvedValueOnce({ rows: [buildMarketStat()], nextCursor: 'page-2' })
    .mockRejectedValueOnce(new PartnerError('unreachable', 'timeout'));

  await expect(backend.runJob()).rejects.toThrow('timeout');

  expect((await backend.readDocument(PUDONG_PATH)).months['2026-12'].avgPricePerM2).toBe(70_000);
});

test.each([
  { avgPricePerM2: 0 },
  { listingCount: null },
  { month: '2026-13' },
  { month: '2030-01' },
  { city: '110100' },
])('leaves a gap for a row with %j', async (overrides) => {
  const { runJob, readDocument, sendRequest } = await setUpCity();
  sendRequest.mockResolvedValue({ rows: [buildMarketStat({ month: '2026-11' }), buildMarketStat(overrides)] });

  await runJob();

  expect(Object.keys((await readDocument(PUDONG_PATH)).months)).toEqual(['2026-11']);
});

test('stops when the cursor never ends', async () => {
  const { runJob, sendRequest } = await setUpCity();
  sendRequest.mockResolvedValue({ rows: [], nextCursor: 'same' });

  await expect(runJob()).rejects.toThrow('exceed 100 pages');
});

test('limits the requests of one agent to five an hour', async () => {
  const { dependencies, agent, sendRequest } = await setUpCity();
  sendRequest.mockResolvedValue({ rows: [] });
  for (let index = 0; index < 5; index++) await requestMarketStats(dependencies, {}, agent);

  await expect(requestMarketStats(dependencies, {}, agent)).rejects.toMatchObject({ code: 'rateLimited' });
});
