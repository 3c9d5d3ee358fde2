import { listStageItems } from '@/domain/deals/checklist';
import type { Deal, DealDateKind, DealStage } from '@/domain/deals/deal';
import { isStageBefore } from '@/domain/deals/stages';
import { buildNewDeal, computeCommission, DEFAULT_COMMISSION_PERCENT } from '@/domain/deals/terms';
import type { Listing } from '@/domain/listings/listing';
import type { RecordContent } from '@/domain/record';
import { DAY_MS, getShanghaiDay } from '@/domain/time';

import { writeRecord, type SeedContext } from './context';
import { DEMO_LISTINGS } from './listings';

interface DemoDeal {
  clientId: string;
  stage: DealStage;
  price: number;
  deposit: number;
  hasLoan: boolean;
  /** The number of ticked items in the current stage. */
  doneCount: number;
  /** Days from today. */
  dayOffsets: Partial<Record<DealDateKind, number>> & { deposit: number };
  overrides?: Partial<Deal>;
}

const DEALS_BY_LISTING: Record<string, DemoDeal> = {
  'plane-tree-court': {
    clientId: 'ms-lin',
    stage: 'loan',
    price: 6_380_000,
    deposit: 200_000,
    hasLoan: true,
    doneCount: 2,
    dayOffsets: { deposit: -20, contract: -12, loan: 3, transfer: 17 },
    overrides: { notes: '买方做组合贷，公积金160万。业主留下空调和热水器，交房前迁出户口。' },
  },
  'harbour-lofts': {
    clientId: 'mr-xu',
    stage: 'contract',
    price: 9500,
    deposit: 2000,
    hasLoan: false,
    doneCount: 1,
    dayOffsets: { deposit: -4, contract: -1, handover: 6, leaseStart: 6, leaseEnd: 370 },
  },
  'century-court': {
    clientId: 'mr-he',
    stage: 'deposit',
    price: 8_260_000,
    deposit: 300_000,
    hasLoan: false,
    doneCount: 4,
    dayOffsets: { deposit: 1, contract: 12 },
  },
  'osmanthus-garden': {
    clientId: 'ms-tang',
    stage: 'done',
    price: 5_300_000,
    deposit: 150_000,
    hasLoan: true,
    doneCount: 0,
    dayOffsets: { deposit: -62, contract: -54, loan: -30, transfer: -16, handover: -3 },
  },
  'maple-court': {
    clientId: 'mr-luo',
    stage: 'cancelled',
    price: 4_100_000,
    deposit: 50_000,
    hasLoan: true,
    doneCount: 0,
    dayOffsets: { deposit: -28 },
    overrides: { cancelReason: '社保年限不足，暂无购房资格' },
  },
  'lily-court': {
    clientId: 'ms-shen',
    stage: 'transfer',
    price: 7_700_000,
    deposit: 200_000,
    hasLoan: true,
    doneCount: 1,
    dayOffsets: { deposit: -38, contract: -30, loan: -8, transfer: 5, handover: 20 },
  },
};

function buildDemoDeal(listing: Pick<Listing, 'id' | 'kind'>, demoDeal: DemoDeal, nowMs: number): RecordContent<Deal> {
  const { clientId, stage, price, deposit, hasLoan, doneCount, dayOffsets, overrides } = demoDeal;
  const commissionPercent = DEFAULT_COMMISSION_PERCENT[listing.kind];
  const terms = { price, deposit, hasLoan, commissionPercent, commission: computeCommission(price, commissionPercent) };

  function getTimeMs(dayOffset = 0): number {
    return nowMs + dayOffset * DAY_MS;
  }

  const deal = buildNewDeal(listing, clientId, terms, getTimeMs(dayOffsets.deposit - 5));
  const doneItems = listStageItems(deal, stage).slice(0, doneCount);
  const checklist = deal.checklist.map((item) => {
    const isPassed = isStageBefore(item.stage, stage) && item.stage in dayOffsets;
    if (!isPassed && !doneItems.includes(item)) return item;
    return {
      ...item,
      done: true,
      doneAt: getTimeMs(isPassed ? dayOffsets[item.stage] : doneItems.indexOf(item) - doneCount),
    };
  });
  const dates = Object.fromEntries(
    Object.entries(dayOffsets).map(([kind, dayOffset]) => [kind, getShanghaiDay(getTimeMs(dayOffset))]),
  );
  const completion = stage === 'done' && { completedAt: getTimeMs(dayOffsets.handover), isCommissionReceived: true };
  return { ...deal, stage, checklist, dates, ...completion, ...overrides };
}

/** A demo deal has the id `deal-<listing id>`. */
export async function seedDeals(context: SeedContext): Promise<void> {
  for (const listing of DEMO_LISTINGS) {
    const demoDeal = DEALS_BY_LISTING[listing.id];
    if (!demoDeal) continue;
    const key = { id: `deal-${listing.id}`, agentId: listing.agentId };
    await writeRecord(context, 'deals', key, buildDemoDeal(listing, demoDeal, context.getNowMs()));
  }
}
