import { AGENT_DEFAULTS } from '@/domain/agents/agent';
import { SHANGHAI } from '@/domain/regions';

import { buildListing } from './builders';

const BATCH_SIZE = 250;

/** Writes `agentCount` agents, spread over `districts`. Each has one default listing in their district. */
export async function seedCity(db, agentCount: number, districts: string[]) {
  for (let startIndex = 0; startIndex < agentCount; startIndex += BATCH_SIZE) {
    const batch = db.batch();
    for (let index = startIndex; index < Math.min(agentCount, startIndex + BATCH_SIZE); index++) {
      const agentId = `agent-${index}`;
      const district = districts[index % districts.length];
      const { id, ...listing } = buildListing({ agentId, district });
      batch.set(db.doc(`agents/${agentId}`), { ...AGENT_DEFAULTS, agentId, city: SHANGHAI, districts: [district] });
      batch.set(db.doc(`listings/${id}`), listing);
    }
    await batch.commit();
  }
}
