import { randomUUID } from 'node:crypto';

import type { Listing } from '@/domain/listings/listing';
import type { Promotion } from '@/domain/promotions/promotion';
import { getShanghaiDay } from '@/domain/time';

import type { backend as sharedBackend } from './backend';
import { buildListing } from './builders';
import { buildClick, buildPromotion } from './promotionBuilders';
import { listPartnerRequests, postWebhook } from './sandbox';

/** Seeds an agent with a wallet of ¥100 and one published listing. */
export async function seedAdvertiser(
  backend: typeof sharedBackend,
  { balanceFen = 10_000, ...listingOverrides }: Partial<Listing> & { balanceFen?: number } = {},
) {
  const agent = await backend.seedAgent({ balanceFen });
  const agentId = agent.id;
  const { id: listingId } = await backend.seedRecord('listings', buildListing({ agentId, ...listingOverrides }));
  return {
    agent,
    agentId,
    listingId,
    setupUrl: `/promotions/setup?listingId=${listingId}`,
    /** Returns the promotion's id. */
    async seedPromotion(overrides: Partial<Promotion> = {}) {
      const spendDate = getShanghaiDay(backend.dependencies.getNowMs());
      return (await backend.seedRecord('promotions', buildPromotion({ agentId, listingId, spendDate, ...overrides })))
        .id;
    },
    readPromotion: (promotionId: string) => backend.readDocument(`promotions/${promotionId}`),
    readBalanceFen: async () => (await backend.readDocument(`wallets/${agentId}`)).balanceFen,
    listPromotions: () => backend.listRecords('promotions', agentId),
    listCharges: () => backend.listRecords('clickCharges', agentId),
  };
}

/** Sends one click through the signed webhook. */
export function postClick(promotionId: string, portalClickId: string = randomUUID()) {
  return postWebhook('portalClickWebhook', {
    clicks: [{ ...buildClick(promotionId, { portalClickId }), clickedAt: new Date() }],
  });
}

/** Lists the bodies that the portal received for the promotion, in version order. */
export async function listPromotionRequests(promotionId: string) {
  const requests = await listPartnerRequests(`/portal/promotions/${promotionId}`);
  return requests.map(({ body }) => body).sort((left, right) => left.version - right.version);
}
