import type { Agent } from '@/domain/agents/agent';
import { isCity } from '@/domain/regions';
import { getMarketSeriesId, groupMarketStats, MAX_MARKET_MONTH_COUNT } from '@/domain/statistics/market';
import { addMonths, getShanghaiMonth } from '@/domain/statistics/months';
import { QUERIES } from '@/domain/statistics/queries';
import { HOUR_MS } from '@/domain/time';

import { processPages } from '../core/batches';
import { buildQuery } from '../core/queries';
import { consumeRateLimit, type RateLimit } from '../core/rateLimit';
import type { Dependencies } from '../dependencies';
import { fetchMarketStats } from '../partners/portalMarket';

const MARKET_REQUESTS: RateLimit = { name: 'marketRequests', maxAttempts: 5, windowMs: HOUR_MS };
/** Keeps the longest chart full until the portal has published last month. */
const PULLED_MONTH_COUNT = MAX_MARKET_MONTH_COUNT + 1;

/** Seeks from one city to the next in the index, so it reads one agent per city. */
async function* readAgentCities({ db }: Dependencies): AsyncGenerator<string[]> {
  let city = '';
  while (true) {
    const [agent] = (await buildQuery(db, QUERIES.agentsAfterCity, [city]).limit(1).get()).docs;
    if (!agent) return;
    city = agent.get('city');
    if (isCity(city)) yield [city];
  }
}

/** Writes only after the last page, so that a failed pull leaves the previous figures complete. */
async function pullCity({ db, partners, getNowMs }: Dependencies, city: string): Promise<void> {
  const lastMonth = addMonths(getShanghaiMonth(getNowMs()), -1);
  const firstMonth = addMonths(lastMonth, 1 - PULLED_MONTH_COUNT);
  const stats = await fetchMarketStats(partners.portal, { city, firstMonth, lastMonth });
  const batch = db.batch();
  for (const series of groupMarketStats(stats)) batch.set(db.doc(`marketStats/${getMarketSeriesId(series)}`), series);
  await batch.commit();
}

/** Pulls the completed months of every city that has an agent. */
export function pullMarketStats(dependencies: Dependencies): Promise<void> {
  return processPages(readAgentCities(dependencies), (city) => pullCity(dependencies, city));
}

export async function requestMarketStats(dependencies: Dependencies, _input: object, agent: Agent): Promise<void> {
  await consumeRateLimit(dependencies, MARKET_REQUESTS, agent.id);
  await pullCity(dependencies, agent.city);
}
