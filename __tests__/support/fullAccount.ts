import type { Agent } from '@/domain/agents/agent';
import type { CollectionName } from '@/domain/collections';

import { buildClient, buildListing, buildRecordFields, NOW_MS } from './builders';
import { buildCall, buildChat, buildMessage } from './chatBuilders';
import { buildFollowUp, buildLead, buildViewing } from './clientBuilders';
import { buildDeal } from './dealBuilders';
import { buildPromotion } from './promotionBuilders';
import { buildLiveSession, buildTour } from './studioBuilders';

/** Gives `agent` one record in every owned collection, and returns the records by collection. */
export async function seedFullAccount({ seedRecord }, agent: Agent): Promise<Record<CollectionName, any>> {
  const agentId = agent.id;
  const listing = buildListing({ agentId });
  const client = buildClient({ agentId });
  const chat = buildChat({ agentId });
  const [listingId, clientId] = [listing.id, client.id];
  const recordFields = { ...buildRecordFields(), agentId };
  const records = {
    agents: agent,
    alerts: { ...recordFields, isDismissed: false, createdAt: NOW_MS },
    calls: buildCall({ agentId, clientId }),
    chats: chat,
    clickCharges: { ...recordFields, listingId, amountFen: 200, at: NOW_MS },
    clients: client,
    dailyStats: { ...recordFields, day: '2027-01-09', views: 1 },
    deals: buildDeal({ agentId, listingId, clientId }),
    followUps: buildFollowUp({ agentId, clientId }),
    leads: buildLead({ agentId }),
    listings: listing,
    listingStats: { ...recordFields, id: listingId, views: 1 },
    liveSessions: buildLiveSession(listing),
    messages: buildMessage({ agentId, chatId: chat.id }),
    promotions: buildPromotion({ agentId, listingId }),
    topUps: { ...recordFields, amountFen: 10_000, status: 'paid', payRef: 'PAY-1', createdAt: NOW_MS },
    viewings: buildViewing({ agentId, clientId, listingIds: [listingId] }),
    vrTours: buildTour(listing),
    wallets: { ...recordFields, id: agentId, balanceFen: 9800, currency: 'CNY' },
  };
  await Promise.all(Object.entries(records).map(([collection, record]) => seedRecord(collection, record)));
  return records;
}
