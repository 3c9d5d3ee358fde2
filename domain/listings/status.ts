import type { ListingStatus } from './listing';

const NEXT_STATUSES: Record<ListingStatus, ListingStatus[]> = {
  draft: ['published', 'traded', 'removed'],
  published: ['paused', 'traded', 'removed'],
  paused: ['published', 'traded', 'removed'],
  traded: ['removed'],
  removed: [],
};

export function canChangeListingStatus(currentStatus: ListingStatus, nextStatus: ListingStatus): boolean {
  return NEXT_STATUSES[currentStatus].includes(nextStatus);
}
