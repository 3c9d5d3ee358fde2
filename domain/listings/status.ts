import type { DraftStatus } from '../sync/mutation';
import type { Listing, ListingStatus } from './listing';

const NEXT_STATUSES: Record<ListingStatus, ListingStatus[]> = {
  draft: ['published', 'traded', 'removed'],
  published: ['paused', 'traded', 'removed'],
  paused: ['published', 'traded', 'removed'],
  traded: ['removed'],
  removed: [],
};

export type PortalState = 'unlisted' | 'pending' | 'unsynced' | 'listed' | 'refused' | 'unreachable';

export function canChangeListingStatus(currentStatus: ListingStatus, nextStatus: ListingStatus): boolean {
  return NEXT_STATUSES[currentStatus].includes(nextStatus);
}

export function getPortalState({ status, portalSync, publishedAt }: Listing, draftStatus: DraftStatus): PortalState {
  if (status !== 'published' && !publishedAt) return 'unlisted';
  if (portalSync?.failure) return portalSync.failure;
  if (draftStatus === 'failed') return 'unsynced';
  if (draftStatus === 'queued' || !portalSync) return 'pending';
  return status === 'published' ? 'listed' : 'unlisted';
}
