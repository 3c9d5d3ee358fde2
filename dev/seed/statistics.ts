import type { Listing } from '@/domain/listings/listing';
import type { Counters } from '@/domain/statistics/counters';
import { QUERIES } from '@/domain/statistics/queries';
import { sumByListing } from '@/domain/statistics/results';
import { countDaysBetween, getShanghaiDay, listDaysUntil, type Day } from '@/domain/time';
import { queryRecords } from '@/functions/src/core/queries';
import { incrementDailyStats, incrementListingStats } from '@/functions/src/statistics/incrementStats';
import { pullMarketStats } from '@/functions/src/statistics/pullMarketStats';
import { raiseAlerts } from '@/functions/src/statistics/raiseAlerts';

import { getNoise } from '../sandbox/noise';
import { DEMO_AGENTS } from './agents';
import type { SeedContext } from './context';
import { seedLeadHistory } from './leadHistory';

const DAY_COUNT = 180;
/** The promotion seed writes the clicks and the spend of these days, together with their charges. */
const PROMOTION_SEED_DAY_COUNT = 7;
const BID_FEN = 200;
/** This listing gets no recent views, so that the demo has an alert for it. */
const UNVIEWED_LISTING = { id: 'riverside-parking', dayCount: 12 };
const UNPUBLISHED_DAY_COUNT = 20;

function buildCounters({ id, status, kind, propertyType }: Listing, day: Day, ageDays: number): Counters {
  if (id === UNVIEWED_LISTING.id && ageDays < UNVIEWED_LISTING.dayCount) return {};
  if (status !== 'published' && ageDays < UNPUBLISHED_DAY_COUNT) return {};

  const isApartment = propertyType === 'apartment';
  const baseViews = (isApartment ? 22 : 6) * (0.6 + getNoise(id));
  const weekendFactor = [0, 6].includes(new Date(day).getUTCDay()) ? 1.3 : 1;
  const growthFactor = 0.5 + 0.6 * Math.exp(-ageDays / 45);
  const views = Math.round(baseViews * weekendFactor * growthFactor * (0.7 + 0.6 * getNoise(id, day)));
  const wasPromoted = isApartment && kind === 'sale' && ageDays > PROMOTION_SEED_DAY_COUNT;
  const clicks = wasPromoted ? Math.round(views * (0.05 + 0.1 * getNoise(id, day, 'clicks'))) : 0;
  return { views, clicks, spendFen: clicks * BID_FEN };
}

async function seedHistory(context: SeedContext, agentId: string): Promise<void> {
  const { db, getNowMs } = context;
  const today = getShanghaiDay(getNowMs());
  const listings = await queryRecords({ db }, QUERIES.listingsWithStatus, [agentId, ['published', 'paused', 'traded']]);
  const days = listDaysUntil(today, DAY_COUNT);
  const increments = days.map((day) => {
    const entries = listings.map((listing) => [listing.id, buildCounters(listing, day, countDaysBetween(day, today))]);
    return { agentId, day, byListing: Object.fromEntries(entries) };
  });

  const batch = db.batch();
  for (const increment of increments) incrementDailyStats(db, batch, increment);
  incrementListingStats(db, batch, { agentId, byListing: Object.fromEntries(sumByListing(increments)) });
  await batch.commit();
  await seedLeadHistory(context, agentId, listings, days);
}

export async function seedStatistics(context: SeedContext): Promise<void> {
  await Promise.all([
    pullMarketStats(context),
    ...Object.values(DEMO_AGENTS).map(({ id }) => seedHistory(context, id)),
  ]);
  await raiseAlerts(context);
}
