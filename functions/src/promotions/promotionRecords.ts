import { isDeepStrictEqual } from 'node:util';

import type { Firestore } from 'firebase-admin/firestore';

import type { ActivationState } from '@/domain/promotions/lifecycle';
import type { Promotion } from '@/domain/promotions/promotion';

import { addTimestamp, readRecord, requireOwnRecord, type ReadContext, type TransactionContext } from '../core/records';

export async function readActivationState(
  context: ReadContext,
  listingId: string,
  agentId: string,
): Promise<ActivationState> {
  const listing = await requireOwnRecord(context, 'listings', listingId, agentId);
  const { balanceFen } = await requireOwnRecord(context, 'wallets', agentId, agentId);
  return { listing, balanceFen };
}

export async function readLeadCount(context: ReadContext, listingId: string): Promise<number> {
  return (await readRecord(context, 'listingStats', listingId))?.leads ?? 0;
}

/** Writes the fields in which `promotion` differs from `storedPromotion`, and nothing when there are none. */
export function writePromotionChanges(
  { db, transaction }: TransactionContext,
  storedPromotion: Promotion,
  promotion: Promotion,
): void {
  const storedValues = new Map(Object.entries(storedPromotion));
  const changes = Object.entries(promotion).filter(
    ([field, value]) => !isDeepStrictEqual(value, storedValues.get(field)),
  );
  if (changes.length === 0) return;
  transaction.update(db.doc(`promotions/${promotion.id}`), addTimestamp(Object.fromEntries(changes)));
}

/** Applies `transformPromotion` to the current document in a transaction. A missing promotion is skipped. */
export function modifyPromotion(
  db: Firestore,
  promotionId: string,
  transformPromotion: (promotion: Promotion, context: TransactionContext) => Promotion | Promise<Promotion>,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const context = { db, transaction };
    const promotion = await readRecord(context, 'promotions', promotionId);
    if (promotion) writePromotionChanges(context, promotion, await transformPromotion(promotion, context));
  });
}
