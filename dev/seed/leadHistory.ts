import type { Client } from '@/domain/clients/client';
import type { Lead } from '@/domain/leads/lead';
import type { Listing } from '@/domain/listings/listing';
import type { RecordContent } from '@/domain/record';
import { QUERIES } from '@/domain/stores/queries';
import { getDayStartMs, getShanghaiDay, HOUR_MS, MINUTE_MS, type Day } from '@/domain/time';
import { queryRecords } from '@/functions/src/core/queries';
import { buildDocument } from '@/functions/src/core/records';
import { incrementStats } from '@/functions/src/statistics/incrementStats';

import { getNoise } from '../sandbox/noise';
import { writeRecord, type SeedContext } from './context';

/** The inbox shows closed leads of these last days, so the history leaves them to the lead seed. */
const INBOX_DAY_COUNT = 15;
const DAILY_LEAD_PROBABILITY = 0.06;

function buildLead(listing: Listing, pushedAt: number): RecordContent<Lead> {
  const portalLeadId = `L-${listing.id}-${getShanghaiDay(pushedAt)}`;
  return {
    portalLeadId,
    portalUserRef: `U-${portalLeadId}`,
    kind: listing.kind,
    intentDistrict: listing.district ?? '',
    budgetMin: Math.round((listing.price ?? 0) * 0.9),
    budgetMax: Math.round((listing.price ?? 0) * 1.1),
    rooms: listing.rooms,
    matchedListingIds: [listing.id],
    status: getNoise(portalLeadId) < 0.2 ? 'expired' : 'dismissed',
    pushedAt,
    clientId: null,
    claimedAt: null,
  };
}

function buildClaimedLead(client: Client, listings: Listing[]): RecordContent<Lead> {
  const { id, kind, districts, budgetMin, budgetMax, rooms, createdAt } = client;
  const [intentDistrict = ''] = districts;
  const match = listings.find(
    (listing) => listing.district === intentDistrict && listing.kind === kind && listing.rooms === rooms,
  );
  return {
    ...{ kind, intentDistrict, rooms },
    portalLeadId: `L-${id}`,
    portalUserRef: `U-${id}`,
    budgetMin: budgetMin ?? 0,
    budgetMax: budgetMax ?? 0,
    matchedListingIds: match ? [match.id] : [],
    status: 'claimed',
    pushedAt: createdAt - Math.round((2 + 9 * getNoise(id)) * MINUTE_MS),
    clientId: id,
    claimedAt: createdAt,
  };
}

/** Writes past leads together with their counters, so that Statistics and Store show the same number. */
export async function seedLeadHistory(
  context: SeedContext,
  agentId: string,
  listings: Listing[],
  days: Day[],
): Promise<void> {
  const { db } = context;
  const allClients = await queryRecords({ db }, QUERIES.clientsCreatedSince, [agentId, 0]);
  const clients = allClients.filter(({ source }) => source === 'lead');
  const unclaimedLeads = days
    .slice(0, -INBOX_DAY_COUNT)
    .flatMap((day) =>
      listings
        .filter(({ id, rooms }) => rooms !== null && getNoise(id, day, 'lead') < DAILY_LEAD_PROBABILITY)
        .map((listing) => buildLead(listing, getDayStartMs(day) + 11 * HOUR_MS)),
    );

  const batch = db.batch();
  for (const lead of [...unclaimedLeads, ...clients.map((client) => buildClaimedLead(client, listings))]) {
    const byListing = Object.fromEntries(lead.matchedListingIds.map((listingId) => [listingId, { leads: 1 }]));
    batch.set(db.doc(`leads/${lead.portalLeadId}`), buildDocument<'leads'>(agentId, lead));
    incrementStats(db, batch, { agentId, day: getShanghaiDay(lead.pushedAt), byListing, totals: { leads: 1 } });
  }
  await batch.commit();

  for (const { id: clientId, createdAt } of clients.filter(({ stage }) => stage !== 'new')) {
    const firstCall = { clientId, type: 'call', at: createdAt + MINUTE_MS, text: '', durationSec: 95 } as const;
    await writeRecord(context, 'followUps', { id: `first-call-${clientId}`, agentId }, firstCall);
  }
}
