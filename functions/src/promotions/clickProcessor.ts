import { asyncify, cargo, type QueueObject } from 'async';

import type { SettledClick } from '@/domain/promotions/charging';
import type { Click } from '@/domain/promotions/contracts';
import type { Promotion } from '@/domain/promotions/promotion';
import { recordIdSchema } from '@/domain/schemas';

import { decodeSnapshot } from '../core/records';
import type { Dependencies } from '../dependencies';
import { notifyAgent, type AgentNotification } from '../push/notifyAgent';
import { commitClicks, UNKNOWN_AGENT_ID } from './commitClicks';

/** Keeps a commit of clicks with maximal ids below Firestore's request limit of 10 MiB. */
const MAX_CLICKS_PER_COMMIT = 2000;
const MAX_CACHED_OWNER_COUNT = 50_000;

const LOW_BALANCE_NOTIFICATION: AgentNotification = {
  kind: 'wallet',
  url: '/wallet',
  text: {
    zh: { title: '余额不足，推广已暂停', body: '充值后可一键恢复推广。' },
    en: { title: 'Low balance: promotions paused', body: 'Top up, then resume them in one tap.' },
  },
};

interface ClickCounts {
  chargedCount: number;
  unchargedCount: number;
  duplicateCount: number;
}

/** The outcome of each click of one commit. A duplicate has no entry. */
type CommitResult = Map<Click, SettledClick>;

/**
 * Charges the clicks of all concurrent requests on one function instance. Each wallet has a queue, whose waiting clicks
 * share the next transaction. The queues only reduce contention: the transaction alone guarantees correctness.
 */
export class ClickProcessor {
  private readonly queuesByAgentId = new Map<string, QueueObject<Click>>();
  /** A promotion never changes its owner, so an entry cannot become stale. */
  private readonly agentIdsByPromotionId = new Map<string, string>();

  constructor(private readonly dependencies: Dependencies) {}

  async processClicks(clicks: Click[]): Promise<ClickCounts> {
    // Removing duplicates first keeps the transactions of two wallets from contending for one charge document.
    const clicksById = new Map<string, Click>();
    for (const click of clicks) {
      if (!clicksById.has(click.portalClickId)) clicksById.set(click.portalClickId, click);
    }
    const agentIds = await this.readOwners(new Set(clicks.map(({ promotionId }) => promotionId)));
    const outcomes = [...clicksById.values()].map((click) =>
      this.processClick(agentIds.get(click.promotionId) ?? UNKNOWN_AGENT_ID, click),
    );
    // The instance loses its CPU after the reply, so a failure in one wallet waits for the commits and pushes of the rest.
    await Promise.allSettled(outcomes);
    const settledClicks = (await Promise.all(outcomes)).filter((outcome) => outcome !== undefined);
    const chargedCount = settledClicks.filter(({ amountFen }) => amountFen > 0).length;
    return {
      chargedCount,
      unchargedCount: settledClicks.length - chargedCount,
      duplicateCount: clicks.length - settledClicks.length,
    };
  }

  private async processClick(agentId: string, click: Click): Promise<SettledClick | undefined> {
    const commitResult = await this.getQueue(agentId).pushAsync<CommitResult>(click);
    const settledClick = commitResult.get(click);
    if (settledClick?.isBalanceLow) await notifyAgent(this.dependencies, agentId, LOW_BALANCE_NOTIFICATION);
    return settledClick;
  }

  private getQueue(agentId: string): QueueObject<Click> {
    const existingQueue = this.queuesByAgentId.get(agentId);
    if (existingQueue) return existingQueue;

    const commitBatch = async (clicks: Click[]): Promise<CommitResult> => {
      const settledClicks = await commitClicks(this.dependencies, agentId, clicks);
      return new Map(settledClicks.map((settledClick) => [settledClick.click, settledClick]));
    };
    const queue = cargo<Click>(asyncify(commitBatch), MAX_CLICKS_PER_COMMIT);
    queue.drain(() => this.queuesByAgentId.delete(agentId));
    this.queuesByAgentId.set(agentId, queue);
    return queue;
  }

  /** Maps each of `promotionIds` to its agent's id, or to undefined when the promotion does not exist. */
  private async readOwners(promotionIds: Set<string>): Promise<Map<string, string | undefined>> {
    const { db } = this.dependencies;
    const cache = this.agentIdsByPromotionId;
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
