import type { QUERIES } from '@/domain/portal/queries';

import { cardPortalTarget } from '../account/cardPortalTarget';
import { messagePortalTarget } from '../chats/deliverMessage';
import { processPages } from '../core/batches';
import type { CloudFunctions, FunctionBuilders } from '../core/builders';
import type { Dependencies } from '../dependencies';
import { listingPortalTarget } from '../listings/listingPortalTarget';
import { promotionPortalTarget } from '../promotions/promotionPortalTarget';
import { livePortalTarget, tourPortalTarget } from '../studio/portalTargets';
import { retryFailedSyncs, type PortalTarget } from './portalSync';

const PORTAL_TARGETS: PortalTarget<keyof typeof QUERIES, unknown, unknown>[] = [
  cardPortalTarget,
  listingPortalTarget,
  livePortalTarget,
  messagePortalTarget,
  promotionPortalTarget,
  tourPortalTarget,
];

/** The targets run concurrently, so that a backlog in one collection does not delay the others. */
function retryPortalSyncs(dependencies: Dependencies): Promise<void> {
  return processPages([PORTAL_TARGETS], (target) => retryFailedSyncs(dependencies, target));
}

export function createPortalFunctions({ buildJob }: FunctionBuilders): CloudFunctions {
  return { retryPortalSyncs: buildJob('*/5 * * * *', retryPortalSyncs) };
}
