import type { Listing } from '@/domain/listings/listing';
import { listMediaUrls } from '@/domain/listings/listingMedia';

import type { Dependencies } from '../dependencies';
import { scheduleMediaChecks } from './unusedMedia';

/**
 * Handles the files that one write dropped from a listing. The status `removed` is final, so its files are removed at
 * once. Any other file can return, through a later write or a conflict resolved in favour of an older edit.
 */
export async function releaseListingMedia(dependencies: Dependencies, before: Listing, after: Listing): Promise<void> {
  const keptUrls = listMediaUrls(after);
  const droppedUrls = listMediaUrls(before).filter((url) => !keptUrls.includes(url));
  if (after.status === 'removed') {
    await Promise.all(droppedUrls.map((url) => dependencies.mediaBucket.removeObject(after.agentId, url)));
  } else {
    await scheduleMediaChecks(dependencies, after.agentId, droppedUrls, after.updatedAt);
  }
}
