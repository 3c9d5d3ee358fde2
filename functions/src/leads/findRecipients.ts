import type { Firestore, Query } from 'firebase-admin/firestore';

import type { Agent } from '@/domain/agents/agent';
import { getPriceLimits, listMatchingListings } from '@/domain/clients/matching';
import type { Intent } from '@/domain/leads/contracts';
import { toNeeds } from '@/domain/leads/intent';
import { MAX_LEAD_RECIPIENTS } from '@/domain/leads/lead';
import { QUERIES } from '@/domain/leads/queries';

import { buildQuery, queryRecords, readPages } from '../core/queries';
import { readRecord } from '../core/records';

const PAGE_SIZE = 20;
const MAX_SEARCHED_LISTINGS = 400;
const MAX_LISTINGS_PER_RECIPIENT = 50;
const MAX_MATCHED_LISTINGS = 10;

export interface Recipient {
  agentId: string;
  /** Best first. Empty for an agent who only serves the district. */
  matchedListingIds: string[];
}

/** Builds one query per match score, highest first, so that the search can stop as soon as it has enough agents. */
function buildListingQueries(db: Firestore, intent: Intent): Query[] {
  const { kind, district, budgetMin, budgetMax, rooms } = intent;
  const { minPrice, maxPrice } = getPriceLimits(intent);
  const priceRanges = [
    [budgetMin, budgetMax],
    [minPrice, budgetMin - 1],
    [budgetMax + 1, maxPrice],
  ];
  return priceRanges.flatMap((priceRange) => {
    const values = ['published', kind, district, ...priceRange];
    if (!rooms) return buildQuery(db, QUERIES.listingsByPrice, values);
    return [rooms, rooms + 1].map((roomCount) =>
      buildQuery(db, QUERIES.listingsByPriceAndRooms, [...values, roomCount]),
    );
  });
}

/** Returns the agents who have contact switched on, least recently offered first. */
async function readAvailableAgents(db: Firestore, agentIds: string[]): Promise<Agent[]> {
  const agents = await Promise.all(agentIds.map((agentId) => readRecord({ db }, 'agents', agentId)));
  return agents
    .filter((agent): agent is Agent => agent?.contactVisible === true)
    .sort((left, right) => left.lastLeadOfferedAt - right.lastLeadOfferedAt);
}

async function findAgentsWithListings(db: Firestore, intent: Intent): Promise<Agent[]> {
  const agents: Agent[] = [];
  const visitedIds = new Set<string>();
  let listingCount = 0;

  for (const query of buildListingQueries(db, intent)) {
    for await (const page of readPages(query.select('agentId', 'price'), PAGE_SIZE)) {
      const ownerIds = new Set<string>(page.map((listing) => listing.get('agentId')));
      const unvisitedIds = [...ownerIds].filter((agentId) => !visitedIds.has(agentId));
      unvisitedIds.forEach((agentId) => visitedIds.add(agentId));
      agents.push(...(await readAvailableAgents(db, unvisitedIds)));
      listingCount += page.length;
      if (agents.length >= MAX_LEAD_RECIPIENTS || listingCount >= MAX_SEARCHED_LISTINGS) return agents;
    }
  }
  return agents;
}

async function readRecipient(db: Firestore, intent: Intent, agentId: string): Promise<Recipient> {
  const { minPrice, maxPrice } = getPriceLimits(intent);
  const values = ['published', intent.kind, intent.district, minPrice, maxPrice, agentId];
  const listings = await queryRecords({ db }, QUERIES.listingsByPriceAndAgent, values, MAX_LISTINGS_PER_RECIPIENT);
  const matches = listMatchingListings(toNeeds(intent), listings).slice(0, MAX_MATCHED_LISTINGS);
  return { agentId, matchedListingIds: matches.map(({ id }) => id) };
}

/** Picks the agents with the best matching listings, then those who serve the district. Every query has a limit. */
export async function findRecipients(db: Firestore, intent: Intent): Promise<Recipient[]> {
  const agents = await findAgentsWithListings(db, intent);
  if (agents.length < MAX_LEAD_RECIPIENTS) {
    agents.push(
      ...(await queryRecords({ db }, QUERIES.agentsOfDistrict, [true, intent.district], MAX_LEAD_RECIPIENTS)),
    );
  }
  const agentIds = [...new Set(agents.map(({ id }) => id))].slice(0, MAX_LEAD_RECIPIENTS);
  return Promise.all(agentIds.map((agentId) => readRecipient(db, intent, agentId)));
}
