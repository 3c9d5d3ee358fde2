import { retryListingSyncContract, setListingStatusContract } from '@/domain/listings/contracts';
import { viewReportSchema } from '@/domain/listings/views';

import type { CloudFunctions, FunctionBuilders } from '../core/builders';
import { requireOwnRecord } from '../core/records';
import { syncToPortal } from '../portal/portalSync';
import { listingPortalTarget } from './listingPortalTarget';
import { processListing } from './processListing';
import { recordViews } from './recordViews';
import { setListingStatus } from './setListingStatus';

export function createListingFunctions({
  buildCallable,
  buildTrigger,
  buildWebhook,
}: FunctionBuilders): CloudFunctions {
  return {
    processListing: buildTrigger('listings', processListing),
    setListingStatus: buildCallable(setListingStatusContract, setListingStatus),
    retryListingSync: buildCallable(retryListingSyncContract, async (dependencies, { listingId }, agent) => {
      await requireOwnRecord(dependencies, 'listings', listingId, agent.id);
      const ref = dependencies.db.doc(`listings/${listingId}`);
      await syncToPortal(dependencies, listingPortalTarget, ref, { isRetry: true });
    }),
    portalViewsWebhook: buildWebhook('portal', viewReportSchema, recordViews),
  };
}
