import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';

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

/** Clicks that one wallet pays for. */
export interface ClickGroup {
  agentId: string;
  clicks: Click[];
}

/** The outcome of each click of a commit. A duplicate has no entry. */
export type CommitResult = Map<Click, SettledClick>;

type StoredState = ClickGroup & WalletState;

interface SettledGroup {
  state: StoredState;
  settlement: Settlement;
  at: number;
}

function getChargeRef(charges: CollectionReference, portalClickId: string): DocumentReference {
  return charges.doc(hashId(portalClickId));
}

function listOwnerPaths({ agentId, clicks }: ClickGroup): string[] {
  if (agentId === UNKNOWN_AGENT_ID) return [];
  return [`wallets/${agentId}`, ...new Set(clicks.map(({ promotionId }) => `promotions/${promotionId}`))];
}

/** Reads the wallets, the clicked promotions and the charges of `clickIds` in one round trip. */
async function readStates(
  { db, transaction }: TransactionContext,
  groups: ClickGroup[],
  clickIds: string[],
): Promise<{ states: StoredState[]; recordedClickIds: string[] }> {
  const ownerPaths = groups.map(listOwnerPaths);
  const charges = db.collection('clickCharges');
  const chargeRefs = clickIds.map((clickId) => getChargeRef(charges, clickId));
  const refs = [...chargeRefs, ...ownerPaths.flat().map((path) => db.doc(path))];
  const snapshots = refs.length > 0 ? await transaction.getAll(...refs) : [];

  const ownerSnapshots = snapshots.slice(clickIds.length);
  const states = groups.map((group, index) => {
    const [walletSnapshot, ...promotionSnapshots] = ownerSnapshots.splice(0, ownerPaths[index]?.length);
    return {
      ...group,
      balanceFen: (walletSnapshot && decodeSnapshot<Wallet>(walletSnapshot)?.balanceFen) ?? 0,
      promotions: promotionSnapshots.flatMap((snapshot) => decodeSnapshot<Promotion>(snapshot) ?? []),
    };
  });
  return { states, recordedClickIds: clickIds.filter((_clickId, index) => snapshots[index]?.exists) };
}

async function addRunningPromotions(context: TransactionContext, state: StoredState): Promise<StoredState> {
  const running = await queryRecords(context, QUERIES.promotionsOfAgent, [state.agentId, RUNNING_PROMOTION_STATUSES]);
  const clickedIds = new Set(state.promotions.map(({ id }) => id));
  return { ...state, promotions: [...state.promotions, ...running.filter(({ id }) => !clickedIds.has(id))] };
}

async function settleGroup(
  context: TransactionContext,
  state: StoredState,
  recordedClickIds: string[],
  nowMs: number,
): Promise<SettledGroup> {
  // An instance whose clock is behind must not charge to a day that another instance has already rolled over.
  const at = Math.max(nowMs, ...state.promotions.map(({ spendDate }) => getDayStartMs(spendDate)));
  const today = getShanghaiDay(at);
  const settlement = settleClicks(state, state.clicks, recordedClickIds, today);
  if (!settlement.settledClicks.some(({ isBalanceLow }) => isBalanceLow)) return { state, settlement, at };

  // Only a low balance affects promotions that were not clicked, so only then are they read.
  const fullState = await addRunningPromotions(context, state);
  return { state: fullState, settlement: settleClicks(fullState, state.clicks, recordedClickIds, today), at };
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

function writeSettlement(context: TransactionContext, { state, settlement, at }: SettledGroup): void {
  const { db, transaction } = context;
  const charges = db.collection('clickCharges');
  const { agentId } = state;
  const { balanceFen, settledClicks } = settlement;

  for (const { click, listingId, amountFen, noChargeReason } of settledClicks) {
    const { portalClickId, promotionId, channel } = click;
    const charge: Omit<ClickCharge, 'id'> = {
      // The owner cache can outlive an account, whose id must not reappear in the ledger.
      agentId: noChargeReason === 'unknownPromotion' ? UNKNOWN_AGENT_ID : agentId,
      portalClickId,
      promotionId,
      listingId,
      channel,
      at,
      amountFen,
      // Charges are not mirrored, so they do without the field transform that a server timestamp costs per document.
      updatedAt: at,
    };
    if (noChargeReason) charge.noChargeReason = noChargeReason;
    transaction.create(getChargeRef(charges, portalClickId), charge);
  }
  for (const [index, storedPromotion] of state.promotions.entries()) {
    updateChangedFields(context, 'promotions', storedPromotion, settlement.promotions[index] ?? {});
  }
  if (balanceFen === state.balanceFen) return;
  transaction.update(db.doc(`wallets/${agentId}`), addTimestamp({ balanceFen }));
  incrementStats(db, transaction, { agentId, day: getShanghaiDay(at), byListing: sumChargesByListing(settledClicks) });
}

/**
 * Charges `groups`, which each belong to a different wallet, in one transaction. Without `shouldReadCharges`, a click
 * that is already recorded fails the transaction with `ALREADY_EXISTS`.
 */
export function commitClicks(
  { db, getNowMs }: Dependencies,
  groups: ClickGroup[],
  { shouldReadCharges }: { shouldReadCharges: boolean },
): Promise<CommitResult> {
  const checkedClicks = shouldReadCharges ? groups.flatMap(({ clicks }) => clicks) : [];
  const clickIds = [...new Set(checkedClicks.map(({ portalClickId }) => portalClickId))];
  return db.runTransaction(async (transaction) => {
    const context = { db, transaction };
    const { states, recordedClickIds } = await readStates(context, groups, clickIds);
    const settledGroups: SettledGroup[] = [];
    const commitResult: CommitResult = new Map();
    for (const state of states) {
      const settledGroup = await settleGroup(context, state, recordedClickIds, getNowMs());
      settledGroups.push(settledGroup);
      for (const settledClick of settledGroup.settlement.settledClicks) {
        commitResult.set(settledClick.click, settledClick);
        // A later group can repeat this `portalClickId` with another promotion.
        recordedClickIds.push(settledClick.click.portalClickId);
      }
    }
    for (const settledGroup of settledGroups) writeSettlement(context, settledGroup);
    return commitResult;
  });
}
