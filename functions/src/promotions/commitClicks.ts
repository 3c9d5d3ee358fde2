import { Timestamp, type DocumentReference, type Firestore } from 'firebase-admin/firestore';

import { settleClicks, type SettledClick, type Settlement, type WalletState } from '@/domain/promotions/charging';
import type { Click } from '@/domain/promotions/contracts';
import { RUNNING_PROMOTION_STATUSES, type Promotion } from '@/domain/promotions/promotion';
import { QUERIES } from '@/domain/promotions/queries';
import type { Counters } from '@/domain/statistics/counters';
import { getDayStartMs, getShanghaiDay } from '@/domain/time';
import type { ClickCharge, Wallet } from '@/domain/wallet/wallet';

import { hashId } from '../core/hash';
import { queryRecords } from '../core/queries';
import { addTimestamp, decodeSnapshot, updateChangedFields, type TransactionContext } from '../core/records';
import type { Dependencies } from '../dependencies';
import { incrementStats } from '../statistics/incrementStats';

/** The `agentId` of clicks on promotions that do not exist. */
export const UNKNOWN_AGENT_ID = '';

interface StoredState extends WalletState {
  agentId: string;
  recordedClickIds: string[];
}

function getChargeRef(db: Firestore, portalClickId: string): DocumentReference {
  return db.doc(`clickCharges/${hashId(portalClickId)}`);
}

/** Reads the wallet, the clicked promotions and the existing charges in one round trip. */
async function readState(
  { db, transaction }: TransactionContext,
  agentId: string,
  clicks: Click[],
): Promise<StoredState> {
  const promotionPaths = new Set(clicks.map(({ promotionId }) => `promotions/${promotionId}`));
  const ownerPaths = agentId === UNKNOWN_AGENT_ID ? [] : [`wallets/${agentId}`, ...promotionPaths];
  const clickIds = [...new Set(clicks.map(({ portalClickId }) => portalClickId))];
  const snapshots = await transaction.getAll(
    ...ownerPaths.map((path) => db.doc(path)),
    ...clickIds.map((clickId) => getChargeRef(db, clickId)),
  );
  const [walletSnapshot, ...promotionSnapshots] = snapshots.slice(0, ownerPaths.length);
  return {
    agentId,
    balanceFen: (walletSnapshot && decodeSnapshot<Wallet>(walletSnapshot)?.balanceFen) ?? 0,
    promotions: promotionSnapshots.flatMap((snapshot) => decodeSnapshot<Promotion>(snapshot) ?? []),
    recordedClickIds: clickIds.filter((_clickId, index) => snapshots[ownerPaths.length + index]?.exists),
  };
}

async function addRunningPromotions(context: TransactionContext, state: StoredState): Promise<StoredState> {
  const running = await queryRecords(context, QUERIES.promotionsOfAgent, [state.agentId, RUNNING_PROMOTION_STATUSES]);
  const clickedIds = new Set(state.promotions.map(({ id }) => id));
  return { ...state, promotions: [...state.promotions, ...running.filter(({ id }) => !clickedIds.has(id))] };
}

function sumChargesByListing(settledClicks: SettledClick[]): Record<string, Counters> {
  const countersByListing: Record<string, Counters> = {};
  for (const { listingId, amountFen } of settledClicks) {
    if (amountFen === 0) continue;
    const { clicks = 0, spendFen = 0 } = countersByListing[listingId] ?? {};
    countersByListing[listingId] = { clicks: clicks + 1, spendFen: spendFen + amountFen };
  }
  return countersByListing;
}

function writeSettlement(context: TransactionContext, state: StoredState, settlement: Settlement, at: number): void {
  const { db, transaction } = context;
  const { agentId } = state;
  const { balanceFen, settledClicks } = settlement;

  // Charges are not mirrored, so they do without the field transform that a server timestamp costs per document.
  const updatedAt = Timestamp.fromMillis(at);
  for (const { click, listingId, amountFen, noChargeReason } of settledClicks) {
    const { portalClickId, promotionId, channel } = click;
    const charge: Omit<ClickCharge, 'id' | 'updatedAt'> = {
      // The owner cache can outlive an account, whose id must not reappear in the ledger.
      agentId: noChargeReason === 'unknownPromotion' ? UNKNOWN_AGENT_ID : agentId,
      portalClickId,
      promotionId,
      listingId,
      channel,
      at,
      amountFen,
      noChargeReason,
    };
    transaction.create(getChargeRef(db, portalClickId), { ...charge, updatedAt });
  }
  for (const [index, storedPromotion] of state.promotions.entries()) {
    updateChangedFields(context, 'promotions', storedPromotion, settlement.promotions[index] ?? {});
  }
  if (balanceFen === state.balanceFen) return;
  transaction.update(db.doc(`wallets/${agentId}`), addTimestamp({ balanceFen }));
  incrementStats(db, transaction, { agentId, day: getShanghaiDay(at), byListing: sumChargesByListing(settledClicks) });
}

/** Charges `clicks`, which all belong to the wallet of `agentId`, in one transaction. The result omits duplicates. */
export function commitClicks(
  { db, getNowMs }: Dependencies,
  agentId: string,
  clicks: Click[],
): Promise<SettledClick[]> {
  return db.runTransaction(async (transaction) => {
    const context = { db, transaction };
    let state = await readState(context, agentId, clicks);
    // An instance whose clock is behind must not charge to a day that another instance has already rolled over.
    const nowMs = Math.max(getNowMs(), ...state.promotions.map(({ spendDate }) => getDayStartMs(spendDate)));
    const today = getShanghaiDay(nowMs);

    let settlement = settleClicks(state, clicks, state.recordedClickIds, today);
    // Only a low balance affects promotions that were not clicked, so only then are they read.
    if (settlement.settledClicks.some(({ isBalanceLow }) => isBalanceLow)) {
      state = await addRunningPromotions(context, state);
      settlement = settleClicks(state, clicks, state.recordedClickIds, today);
    }
    writeSettlement(context, state, settlement, nowMs);
    return settlement.settledClicks;
  });
}
