import { randomUUID } from 'node:crypto';

import { SHANGHAI } from '@/domain/regions';
import { DAY_MS, MINUTE_MS } from '@/domain/time';

import { buildClient, buildListing } from './builders';
import { buildLead, buildViewing } from './clientBuilders';
import { buildDeal } from './dealBuilders';

/** Writes a store with the manager Chen Jing, the members Wang Lei and Li Na, and a valid invitation code. */
export async function seedStore({ db, dependencies, seedAgent }) {
  const nowMs = dependencies.getNowMs();
  const storeId = randomUUID();
  const storeName = 'Century Park Store';
  const invitationCode = randomUUID().slice(0, 8).toUpperCase();
  await db.doc(`stores/${storeId}`).set({ name: storeName, city: SHANGHAI, createdAt: nowMs });
  await db.doc(`invitations/${invitationCode}`).set({ storeId, expiresAt: nowMs + DAY_MS });
  // With contact switched off, the lead webhooks of other tests cannot change these agents' totals.
  const profile = { storeId, storeName, contactVisible: false };
  return {
    storeId,
    invitationCode,
    manager: await seedAgent({ ...profile, name: 'Chen Jing', role: 'manager' }),
    member: await seedAgent({ ...profile, name: 'Wang Lei' }),
    secondMember: await seedAgent({ ...profile, name: 'Li Na' }),
  };
}

/**
 * Writes a listing, an unanswered lead, and a claimed lead with its client, viewing and done deal, all at `timeMs`.
 * Returns the listing.
 */
export async function seedActivity({ dependencies, seedRecord }, agentId: string, timeMs = dependencies.getNowMs()) {
  const listing = buildListing({ agentId, publishedAt: timeMs });
  const client = buildClient({ agentId, createdAt: timeMs, firstContactAt: timeMs + 4 * MINUTE_MS });
  const links = { agentId, clientId: client.id };
  const deal = buildDeal({ ...links, listingId: listing.id, stage: 'done', commission: 60_000, completedAt: timeMs });
  await Promise.all([
    seedRecord('listings', listing),
    seedRecord('clients', client),
    seedRecord('leads', buildLead({ agentId, pushedAt: timeMs })),
    seedRecord('leads', buildLead({ ...links, status: 'claimed', pushedAt: timeMs, claimedAt: timeMs })),
    seedRecord('viewings', buildViewing({ ...links, listingIds: [listing.id], status: 'done', startAt: timeMs })),
    seedRecord('deals', deal),
  ]);
  return listing;
}
