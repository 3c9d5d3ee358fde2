import { AggregateField, type Firestore } from 'firebase-admin/firestore';

import type { Agent } from '@/domain/agents/agent';
import { QUERIES as AGENT_QUERIES } from '@/domain/agents/queries';
import type { CallableInput } from '@/domain/callable';
import type { LeadStatus } from '@/domain/leads/lead';
import type { ListingStatus } from '@/domain/listings/listing';
import type { QueryDefinition } from '@/domain/query';
import { getPeriodStartMs } from '@/domain/statistics/period';
import type { getStoreTotalsContract } from '@/domain/stores/contracts';
import { QUERIES } from '@/domain/stores/queries';
import type { Totals } from '@/domain/stores/totals';
import { getShanghaiDay } from '@/domain/time';

import { buildQuery, queryRecords } from '../core/queries';
import type { Dependencies } from '../dependencies';

const COUNTED_LISTING_STATUSES: ListingStatus[] = ['published', 'paused', 'traded'];
const UNANSWERED_LEAD_STATUSES: LeadStatus[] = ['new', 'expired'];

async function aggregateTotals(db: Firestore, agentId: string, startMs: number): Promise<Totals> {
  async function countRecords(definition: QueryDefinition, ...filterValues: unknown[]): Promise<number> {
    const query = buildQuery(db, definition, [agentId, ...filterValues, startMs]);
    return (await query.count().get()).data().count;
  }

  const [listings, clients, leads, unansweredLeads, viewings, dealTotals] = await Promise.all([
    countRecords(QUERIES.listingsPublishedSince, COUNTED_LISTING_STATUSES),
    countRecords(QUERIES.clientsCreatedSince),
    countRecords(QUERIES.leadsPushedSince),
    countRecords(QUERIES.leadsWithStatusSince, UNANSWERED_LEAD_STATUSES),
    countRecords(QUERIES.viewingsWithStatusSince, 'done'),
    buildQuery(db, QUERIES.dealsWithStageSince, [agentId, 'done', startMs])
      .aggregate({ deals: AggregateField.count(), commission: AggregateField.sum('commission') })
      .get(),
  ]);
  return { listings, clients, leads, unansweredLeads, viewings, ...dealTotals.data() };
}

/** Returns every member's totals to a manager, and the caller's own to anyone else. It reads indexes, not records. */
export async function getStoreTotals(
  { db, getNowMs }: Dependencies,
  { period }: CallableInput<typeof getStoreTotalsContract>,
  agent: Agent,
): Promise<{ totalsByAgentId: Record<string, Totals> }> {
  const startMs = period === 'all' ? 0 : getPeriodStartMs(getShanghaiDay(getNowMs()), period);
  const isManager = agent.role === 'manager' && agent.storeId !== null;
  const members = isManager ? await queryRecords({ db }, AGENT_QUERIES.storeMembers, [agent.storeId]) : [agent];
  const entries = members.map(async ({ id }) => [id, await aggregateTotals(db, id, startMs)] as const);
  return { totalsByAgentId: Object.fromEntries(await Promise.all(entries)) };
}
