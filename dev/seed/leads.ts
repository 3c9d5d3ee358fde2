import type { BrowsingEvent, Intent } from '@/domain/leads/contracts';
import { SHANGHAI } from '@/domain/regions';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { receiveProspect } from '@/functions/src/leads/receiveProspect';

import { DISTRICTS } from './agents';
import type { SeedContext } from './context';

type ProspectRow = [displayName: string, ageMs: number, viewCount: number, saveCount: number, intent: Intent];

const { pudong, jingan } = DISTRICTS;

const ROWS: ProspectRow[] = [
  ['潘女士', 73 * HOUR_MS, 5, 0, { kind: 'sale', district: jingan, budgetMin: 4e6, budgetMax: 5e6, rooms: 1 }],
  ['顾先生', 66.5 * HOUR_MS, 6, 0, { kind: 'rent', district: pudong, budgetMin: 8000, budgetMax: 11_000, rooms: 2 }],
  ['叶女士', 4 * MINUTE_MS, 14, 3, { kind: 'sale', district: pudong, budgetMin: 8e6, budgetMax: 1e7, rooms: 3 }],
];

/** Sends the prospects through the real matching, so that the leads can be claimed. */
export async function seedLeads(context: SeedContext): Promise<void> {
  for (const [index, [displayName, ageMs, viewCount, saveCount, intent]] of ROWS.entries()) {
    const pushedAt = context.getNowMs() - ageMs;
    const events = Array.from({ length: viewCount + saveCount }, (_, eventIndex): BrowsingEvent => ({
      ...intent,
      type: eventIndex < saveCount ? 'save' : 'view',
      at: pushedAt - eventIndex * HOUR_MS,
      price: intent.budgetMin,
    }));
    await receiveProspect(
      { ...context, getNowMs: () => pushedAt },
      {
        portalLeadId: `L-demo-${index}`,
        portalUserRef: `U-prospect-${index}`,
        displayName,
        phone: String(13_700_006_152 + index * 431),
        city: SHANGHAI,
        pushedAt,
        intent,
        events,
      },
    );
  }
}
