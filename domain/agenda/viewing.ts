import * as z from '@/vendor/zod';

import type { OwnedRecord } from '../record';
import { buildTextSchema } from '../schemas';
import { MINUTE_MS } from '../time';

export const MAX_VIEWING_LISTINGS = 10;
const MIN_DURATION_MS = 60 * MINUTE_MS;
const DURATION_PER_LISTING_MS = 30 * MINUTE_MS;

export const viewingFormSchema = z.object({
  clientId: z.string().check(z.minLength(1, 'required')),
  listingIds: z.array(z.string()).check(z.minLength(1, 'required'), z.maxLength(MAX_VIEWING_LISTINGS, 'tooLong')),
  startAt: z.int(),
  feedback: buildTextSchema(2000),
});

export type ViewingFormValues = z.infer<typeof viewingFormSchema>;

export interface Viewing extends OwnedRecord, ViewingFormValues {
  status: 'scheduled' | 'done' | 'cancelled';
}

type ViewingSlot = Pick<Viewing, 'id' | 'agentId' | 'startAt' | 'listingIds'>;

export function getViewingEndMs({ startAt, listingIds }: Pick<Viewing, 'startAt' | 'listingIds'>): number {
  return startAt + Math.max(MIN_DURATION_MS, listingIds.length * DURATION_PER_LISTING_MS);
}

/** Lists the same agent's other scheduled viewings that share time with `slot`. */
export function listOverlappingViewings(slot: ViewingSlot, viewings: Viewing[]): Viewing[] {
  const endMs = getViewingEndMs(slot);
  return viewings.filter(
    (viewing) =>
      viewing.startAt < endMs &&
      slot.startAt < getViewingEndMs(viewing) &&
      viewing.status === 'scheduled' &&
      viewing.agentId === slot.agentId &&
      viewing.id !== slot.id,
  );
}
