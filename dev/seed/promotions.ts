import type { Listing } from '@/domain/listings/listing';
import { createPromotion, endPromotion, pausePromotion, rollOverPromotion } from '@/domain/promotions/lifecycle';
import { PORTAL_CHANNELS, type Promotion } from '@/domain/promotions/promotion';
import { sumCounters } from '@/domain/statistics/counters';
import { QUERIES } from '@/domain/statistics/queries';
import { addDays, DAY_MS, getDayStartMs, getShanghaiDay, HOUR_MS, listDaysUntil, type Day } from '@/domain/time';
import { hashId } from '@/functions/src/core/hash';
import { queryRecords } from '@/functions/src/core/queries';
import { buildDocument, modifyRecord, requireOwnRecord } from '@/functions/src/core/records';
import { refreshPlacement } from '@/functions/src/promotions/listingPromotion';
import { readLeadCount } from '@/functions/src/promotions/promotionRecords';
import { incrementStats } from '@/functions/src/statistics/incrementStats';

import { DEMO_AGENTS } from './agents';
import { writeRecord, type SeedContext } from './context';

interface PromotionSeed {
  listingId: string;
  bidPerClickFen: number;
  dailyBudgetFen: number;
  /** Charged clicks per day, ending with today. */
  clickCounts: number[];
  transformPromotion?: (promotion: Promotion) => Promotion;
}

interface WalletSeed {
  agentId: string;
  /** Paid top-ups, newest first. */
  topUpsFen: number[];
  promotions: PromotionSeed[];
}

const WALLET_SEEDS: WalletSeed[] = [
  {
    agentId: DEMO_AGENTS.chenJing.id,
    topUpsFen: [100_000, 50_000],
    promotions: [
      { listingId: 'riverside-garden', bidPerClickFen: 200, dailyBudgetFen: 4000, clickCounts: [9, 14, 11, 12] },
      { listingId: 'harbour-lofts', bidPerClickFen: 250, dailyBudgetFen: 2000, clickCounts: [6, 7, 8] },
      {
        listingId: 'finance-tower',
        bidPerClickFen: 300,
        dailyBudgetFen: 6000,
        clickCounts: [4, 3, 0],
        transformPromotion: (promotion) => pausePromotion(promotion, 'agent'),
      },
      {
        listingId: 'park-mansion',
        bidPerClickFen: 190,
        dailyBudgetFen: 2000,
        clickCounts: [5, 4, 0, 0, 0, 0],
        transformPromotion: (promotion) => endPromotion(promotion, 'agent'),
      },
    ],
  },
  {
    agentId: DEMO_AGENTS.wangLei.id,
    topUpsFen: [30_000],
    promotions: [{ listingId: 'campus-view', bidPerClickFen: 220, dailyBudgetFen: 4000, clickCounts: [7, 5, 4] }],
  },
  {
    agentId: DEMO_AGENTS.liNa.id,
    topUpsFen: [20_000],
    promotions: [{ listingId: 'camphor-house', bidPerClickFen: 190, dailyBudgetFen: 2000, clickCounts: [6, 3] }],
  },
  { agentId: DEMO_AGENTS.zhaoYang.id, topUpsFen: [10_000], promotions: [] },
];

/** Spreads each day's clicks evenly over the last two thirds of the day's elapsed time. */
async function seedCharges({ db, getNowMs }: SeedContext, promotion: Promotion, clickCounts: number[]): Promise<void> {
  const { id: promotionId, agentId, listingId, bidPerClickFen: amountFen } = promotion;
  const batch = db.batch();
  for (const [dayIndex, day] of listDaysUntil(promotion.spendDate, clickCounts.length).entries()) {
    const clicks = clickCounts[dayIndex] ?? 0;
    const elapsedMs = Math.min(DAY_MS, getNowMs() - getDayStartMs(day));
    for (let index = 0; index < clicks; index++) {
      const portalClickId = `${promotionId}-${day}-${index}`;
      const at = getDayStartMs(day) + Math.floor((elapsedMs * (1 + (2 * (index + 0.5)) / clicks)) / 3);
      const channel = PORTAL_CHANNELS[index % 4] ?? 'app';
      const charge = { promotionId, listingId, portalClickId, channel, at, amountFen, noChargeReason: null };
      batch.set(db.doc(`clickCharges/${hashId(portalClickId)}`), buildDocument<'clickCharges'>(agentId, charge));
    }
    incrementStats(db, batch, { agentId, day, byListing: { [listingId]: { clicks, spendFen: clicks * amountFen } } });
  }
  await batch.commit();
}

async function countLeadsBefore(context: SeedContext, { id, agentId }: Listing, day: Day): Promise<number> {
  const dailyStats = await queryRecords(context, QUERIES.dailyStatsSince, [agentId, day]);
  const { leads: laterLeadCount } = sumCounters(dailyStats.map(({ byListing }) => byListing?.[id] ?? {}));
  return (await readLeadCount(context, id)) - laterLeadCount;
}

/** Returns the promotion's total spend in fen. */
async function seedPromotion(context: SeedContext, agentId: string, seed: PromotionSeed): Promise<number> {
  const { listingId, clickCounts, transformPromotion = (promotion) => promotion, ...amounts } = seed;
  const today = getShanghaiDay(context.getNowMs());
  const listing = await requireOwnRecord(context, 'listings', listingId, agentId);
  const startMs = getDayStartMs(addDays(today, 1 - clickCounts.length));
  const leadCount = await countLeadsBefore(context, listing, getShanghaiDay(startMs));
  const clickCount = clickCounts.reduce((total, count) => total + count, 0);
  const terms = { ...amounts, endDate: addDays(today, 21) };
  const promotion = await writeRecord(
    context,
    'promotions',
    { id: `${listingId}-promotion`, agentId },
    {
      ...createPromotion(terms, { listing, balanceFen: Infinity, leadCount }, startMs),
      status: 'active',
      rankBand: 'top10',
      spendDate: today,
      spentTodayFen: (clickCounts.at(-1) ?? 0) * terms.bidPerClickFen,
      spentTotalFen: clickCount * terms.bidPerClickFen,
      clickCount,
    },
  );
  await modifyRecord(context.db, 'promotions', promotion.id, (current) =>
    transformPromotion(rollOverPromotion(current, today)),
  );
  // The listing's trigger can have stored its `portalRef` since the read above.
  await refreshPlacement(context.db, listingId);
  await seedCharges(context, promotion, clickCounts);
  return promotion.spentTotalFen;
}

async function seedWallet(context: SeedContext, { agentId, topUpsFen, promotions }: WalletSeed): Promise<void> {
  let balanceFen = 0;
  for (const [index, amountFen] of topUpsFen.entries()) {
    const id = `${agentId}-top-up-${index}`;
    const payRef = `PAY-${hashId(id).slice(0, 12).toUpperCase()}`;
    const createdAt = getDayStartMs(getShanghaiDay(context.getNowMs())) - (6 + index * 9) * DAY_MS + 10.2 * HOUR_MS;
    await writeRecord(context, 'topUps', { id, agentId }, { amountFen, status: 'paid', payRef, createdAt });
    balanceFen += amountFen;
  }
  for (const promotion of promotions) balanceFen -= await seedPromotion(context, agentId, promotion);
  await writeRecord(context, 'wallets', { id: agentId, agentId }, { balanceFen, currency: 'CNY' });
}

/** Each balance equals the agent's top-ups minus the agent's charges. */
export async function seedPromotions(context: SeedContext): Promise<void> {
  await Promise.all(WALLET_SEEDS.map((walletSeed) => seedWallet(context, walletSeed)));
}
