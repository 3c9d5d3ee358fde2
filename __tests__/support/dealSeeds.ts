import type { Deal } from '@/domain/deals/deal';
import type { Listing } from '@/domain/listings/listing';

import type { backend as sharedBackend } from './backend';
import { buildClient, buildListing } from './builders';
import { buildDeal } from './dealBuilders';
import { buildPromotion } from './promotionBuilders';

/** Seeds an agent with one listing and one client. The returned functions add records that refer to them. */
export async function seedDealParties(
  backend: typeof sharedBackend,
  listingOverrides: Partial<Listing> = {},
  agentOverrides = {},
) {
  const agent = await backend.seedAgent(agentOverrides);
  const agentId = agent.id;
  const listing = await backend.seedRecord('listings', buildListing({ agentId, ...listingOverrides }));
  const client = await backend.seedRecord('clients', buildClient({ agentId }));
  const references = { agentId, listingId: listing.id };
  return {
    agent,
    agentId,
    listing,
    client,
    seedDeal: (overrides: Partial<Deal> = {}) =>
      backend.seedRecord('deals', buildDeal({ ...references, clientId: client.id, kind: listing.kind, ...overrides })),
    seedPromotion: (overrides = {}) =>
      backend.seedRecord('promotions', buildPromotion({ ...references, ...overrides })),
  };
}
