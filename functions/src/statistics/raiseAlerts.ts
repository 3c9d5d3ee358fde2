import isEqual from 'fast-deep-equal';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { Agent } from '@/domain/agents/agent';
import { LISTING_KINDS } from '@/domain/listings/listing';
import { ALERT_TYPES, getAlertKey, type AlertCondition } from '@/domain/statistics/alert';
import type { MarketSeries } from '@/domain/statistics/market';
import { getFirstMonitoredDay, listAlertConditions, SPENDING_STATUSES } from '@/domain/statistics/monitoring';
import { QUERIES } from '@/domain/statistics/queries';
import { getShanghaiDay, type Day } from '@/domain/time';

import { processPages } from '../core/batches';
import { hashId } from '../core/hash';
import { readPagesResumably } from '../core/jobCursors';
import { queryDocuments, queryRecords } from '../core/queries';
import { addTimestamp, buildDocument, buildTombstone, decodeSnapshot, readDocument } from '../core/records';
import type { Dependencies } from '../dependencies';
import { notifyAgent } from '../push/notifyAgent';
import { buildAlertDigest } from './alertDigest';

const AGENT_PAGE_SIZE = 25;

type MarketReader = (city: string) => Promise<MarketSeries[]>;

/** Reads each city once per run. */
function createMarketReader({ db }: Dependencies): MarketReader {
  const requestsByCity = new Map<string, Promise<MarketSeries[]>>();
  return (city) => {
    const request = requestsByCity.get(city) ?? queryDocuments({ db }, QUERIES.marketOfCity, [city, LISTING_KINDS]);
    requestsByCity.set(city, request);
    return request;
  };
}

async function readConditions(
  { db, getNowMs }: Dependencies,
  agent: Agent,
  readMarket: MarketReader,
): Promise<AlertCondition[]> {
  const nowMs = getNowMs();
  const [publishedListings, spendingPromotions, dailyStats] = await Promise.all([
    queryRecords({ db }, QUERIES.listingsWithStatus, [agent.id, ['published']]),
    queryRecords({ db }, QUERIES.promotionsWithStatus, [agent.id, SPENDING_STATUSES]),
    queryRecords({ db }, QUERIES.dailyStatsSince, [agent.id, getFirstMonitoredDay(nowMs)]),
  ]);
  const cities = new Set([agent, ...publishedListings].map(({ city }) => city));
  const market = (await Promise.all([...cities].map(readMarket))).flat();
  return listAlertConditions({ agent, publishedListings, spendingPromotions, dailyStats, market, nowMs });
}

/** Makes the agent's alerts match `conditions`. Returns those to announce: none once today's digest is recorded. */
function storeAlerts(
  { db, getNowMs }: Dependencies,
  agentId: string,
  conditions: AlertCondition[],
): Promise<AlertCondition[]> {
  const digestPath = `alertDigests/${agentId}`;
  const createdAt = getNowMs();
  const day = getShanghaiDay(createdAt);

  return db.runTransaction(async (transaction) => {
    const storedAlerts = await queryRecords({ db, transaction }, QUERIES.alertsOfTypes, [agentId, ALERT_TYPES]);
    const lastDigest = await readDocument<{ day: Day }>({ db, transaction }, digestPath);
    const unmatchedAlerts = new Map(storedAlerts.map((alert) => [alert.id, alert]));
    const newConditions: AlertCondition[] = [];

    for (const condition of conditions) {
      const ref = db.doc(`alerts/${hashId(agentId, getAlertKey(condition))}`);
      const storedAlert = unmatchedAlerts.get(ref.id);
      unmatchedAlerts.delete(ref.id);
      if (!storedAlert) {
        transaction.set(ref, buildDocument<'alerts'>(agentId, { condition, isDismissed: false, createdAt }));
        newConditions.push(condition);
      } else if (!isEqual(storedAlert.condition, condition)) {
        transaction.update(ref, addTimestamp({ condition }));
      }
    }
    for (const alertId of unmatchedAlerts.keys()) transaction.set(db.doc(`alerts/${alertId}`), buildTombstone(agentId));

    if (newConditions.length === 0 || lastDigest?.day === day) return [];
    transaction.set(db.doc(digestPath), { agentId, day });
    return newConditions;
  });
}

export function raiseAlerts(dependencies: Dependencies): Promise<void> {
  const readMarket = createMarketReader(dependencies);

  async function raiseAgentAlerts(snapshot: QueryDocumentSnapshot): Promise<void> {
    const agent = decodeSnapshot<Agent>(snapshot);
    if (!agent) return;
    const conditions = await readConditions(dependencies, agent, readMarket);
    const newConditions = await storeAlerts(dependencies, agent.id, conditions);
    if (newConditions.length > 0) await notifyAgent(dependencies, agent.id, buildAlertDigest(newConditions));
  }

  const pass = { jobName: 'raiseAlerts', day: getShanghaiDay(dependencies.getNowMs()), pageSize: AGENT_PAGE_SIZE };
  return processPages(readPagesResumably(dependencies.db.collection('agents'), pass), raiseAgentAlerts);
}
