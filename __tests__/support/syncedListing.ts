import type { Listing } from '@/domain/listings/listing';

import { backend } from './backend';
import { buildListing } from './builders';
import { createPhone } from './phone';
import { waitUntil } from './waitUntil';

/** Seeds an agent with one listing, and starts a phone that has received it. */
export async function setUpSyncedListing(overrides: Partial<Listing> = {}) {
  const { id: agentId } = await backend.seedAgent();
  const { id: listingId } = await backend.seedRecord('listings', buildListing({ agentId, ...overrides }));

  async function startPhone() {
    const phone = createPhone();
    const run = await phone.openAccount(agentId);
    await waitUntil(() => run.readView('listings').isLive && run.readView('agents').isLive);
    return { phone, run };
  }

  const { phone, run } = await startPhone();
  return {
    agentId,
    listingId,
    phone,
    run,
    startOtherPhone: async () => (await startPhone()).run,
    readListing: () => backend.readDocument(`listings/${listingId}`),
    async restartApp() {
      await run.closeAccount();
      return phone.openAccount(agentId);
    },
  };
}
