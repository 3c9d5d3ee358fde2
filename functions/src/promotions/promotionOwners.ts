import type { Firestore } from 'firebase-admin/firestore';

import type { Promotion } from '@/domain/promotions/promotion';
import { recordIdSchema } from '@/domain/schemas';

import { decodeSnapshot } from '../core/records';

const MAX_CACHED_OWNER_COUNT = 50_000;

/** Caches the agent of each promotion. A promotion never changes its owner, so an entry cannot become stale. */
export class PromotionOwners {
  private readonly agentIdsByPromotionId = new Map<string, string>();

  constructor(private readonly db: Firestore) {}

  /** Maps each of `promotionIds` to its agent's id, or to undefined when the promotion does not exist. */
  async readAgentIds(promotionIds: Set<string>): Promise<Map<string, string | undefined>> {
    const { db, agentIdsByPromotionId: cache } = this;
    const agentIds = new Map([...promotionIds].map((id) => [id, cache.get(id)]));
    const uncachedIds = [...promotionIds].filter((id) => !cache.has(id) && recordIdSchema.safeParse(id).success);
    if (uncachedIds.length === 0) return agentIds;

    if (cache.size > MAX_CACHED_OWNER_COUNT) cache.clear();
    for (const snapshot of await db.getAll(...uncachedIds.map((id) => db.doc(`promotions/${id}`)))) {
      const promotion = decodeSnapshot<Promotion>(snapshot);
      if (!promotion) continue;
      agentIds.set(promotion.id, promotion.agentId);
      cache.set(promotion.id, promotion.agentId);
    }
    return agentIds;
  }
}
