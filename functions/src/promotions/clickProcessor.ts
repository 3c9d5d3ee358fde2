import { asyncify, cargo, cargoQueue, type QueueObject } from 'async';

import type { SettledClick } from '@/domain/promotions/charging';
import type { Click } from '@/domain/promotions/contracts';

import { splitIntoChunks } from '../core/batches';
import type { Dependencies } from '../dependencies';
import { notifyAgent, type AgentNotification } from '../push/notifyAgent';
import { MAX_LISTINGS_PER_INCREMENT } from '../statistics/incrementStats';
import { commitClicks, UNKNOWN_AGENT_ID, type ClickGroup, type CommitResult } from './commitClicks';
import { PromotionOwners } from './promotionOwners';
import { RecordedClicks } from './recordedClicks';

/** Keeps a commit of clicks with maximal ids below Firestore's request limit of 10 MiB. */
const MAX_CLICKS_PER_COMMIT = 2000;
/** A transaction over more wallets would often contend with those of other instances. */
const MAX_GROUPS_PER_COMMIT = 20;
const MAX_SMALL_GROUP_CLICK_COUNT = MAX_CLICKS_PER_COMMIT / MAX_GROUPS_PER_COMMIT;
/** More commits at once are smaller, and each round trip costs this instance CPU time. */
const SHARED_COMMIT_CONCURRENCY = 3;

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

/**
 * Charges the clicks of all concurrent requests on one function instance. Each wallet has a queue, whose waiting clicks
 * form the next group. Small groups of different wallets share a transaction, whose round trips cost more than their
 * clicks. The queues only save work: the transaction alone guarantees correctness.
 */
export class ClickProcessor {
  private readonly owners: PromotionOwners;
  private readonly recordedClicks: RecordedClicks;
  private readonly walletQueues = new Map<string, QueueObject<Click>>();
  private readonly smallGroupQueue: QueueObject<ClickGroup>;

  constructor(private readonly dependencies: Dependencies) {
    this.owners = new PromotionOwners(dependencies.db);
    this.recordedClicks = new RecordedClicks(dependencies.getNowMs);
    const commitGroups = asyncify((groups: ClickGroup[]) => this.attemptCommit(groups));
    this.smallGroupQueue = cargoQueue<ClickGroup>(commitGroups, SHARED_COMMIT_CONCURRENCY, MAX_GROUPS_PER_COMMIT);
  }

  async processClicks(clicks: Click[]): Promise<ClickCounts> {
    // Removing duplicates first keeps the transactions of two wallets from contending for one charge document.
    const clicksById = new Map<string, Click>();
    for (const click of clicks) {
      if (!clicksById.has(click.portalClickId)) clicksById.set(click.portalClickId, click);
    }
    const agentIds = await this.owners.readAgentIds(new Set(clicks.map(({ promotionId }) => promotionId)));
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
    const commitResult = await this.getWalletQueue(agentId).pushAsync<CommitResult>(click);
    const settledClick = commitResult.get(click);
    if (settledClick?.isBalanceLow) await notifyAgent(this.dependencies, agentId, LOW_BALANCE_NOTIFICATION);
    return settledClick;
  }

  private getWalletQueue(agentId: string): QueueObject<Click> {
    const existingQueue = this.walletQueues.get(agentId);
    if (existingQueue) return existingQueue;

    const chargeClicks = asyncify((clicks: Click[]) => this.chargeWallet({ agentId, clicks }));
    const queue = cargo<Click>(chargeClicks, MAX_CLICKS_PER_COMMIT);
    queue.drain(() => this.walletQueues.delete(agentId));
    this.walletQueues.set(agentId, queue);
    return queue;
  }

  private async chargeWallet({ agentId, clicks }: ClickGroup): Promise<CommitResult> {
    const promotionCount = new Set(clicks.map(({ promotionId }) => promotionId)).size;
    if (promotionCount <= MAX_LISTINGS_PER_INCREMENT) return this.commitGroup({ agentId, clicks });

    const commitResults: CommitResult[] = [];
    for (const chunk of splitIntoChunks(clicks, MAX_LISTINGS_PER_INCREMENT)) {
      commitResults.push(await this.commitGroup({ agentId, clicks: chunk }));
    }
    return new Map(commitResults.flatMap((commitResult) => [...commitResult]));
  }

  private async commitGroup({ agentId, clicks }: ClickGroup): Promise<CommitResult> {
    const group = { agentId, clicks: this.recordedClicks.omitRecorded(clicks) };
    if (group.clicks.length === 0) return new Map();

    const isSmall = group.clicks.length <= MAX_SMALL_GROUP_CLICK_COUNT;
    const attempt = isSmall ? this.smallGroupQueue.pushAsync<CommitResult>(group) : this.attemptCommit([group]);
    // The attempt can fail because of another wallet, or of a duplicate that this instance has not seen.
    const commitResult = await attempt.catch((error: Error & { code?: unknown }) => {
      this.recordedClicks.noteCommitError(error);
      return commitClicks(this.dependencies, [group], { shouldReadCharges: true });
    });
    this.recordedClicks.addClicks(group.clicks);
    return commitResult;
  }

  private attemptCommit(groups: ClickGroup[]): Promise<CommitResult> {
    return commitClicks(this.dependencies, groups, { shouldReadCharges: this.recordedClicks.shouldReadCharges() });
  }
}
