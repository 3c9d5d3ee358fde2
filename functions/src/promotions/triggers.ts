import type { Promotion } from '@/domain/promotions/promotion';

import type { RecordChange } from '../core/builders';
import { modifyRecord } from '../core/records';
import type { Dependencies } from '../dependencies';
import { syncToPortal } from '../portal/portalSync';
import { promotionPortalTarget } from './promotionPortalTarget';
import { readLeadCount } from './promotionRecords';

/** Sends each change to the portal, and stores the final lead count of an ended promotion. */
export async function processPromotion(
  dependencies: Dependencies,
  { ref, after }: RecordChange<Promotion>,
): Promise<void> {
  await syncToPortal(dependencies, promotionPortalTarget, ref);
  if (after?.status !== 'ended' || after.leadCountAtEnd !== null) return;
  await modifyRecord(dependencies.db, 'promotions', ref.id, async (promotion, context) => ({
    leadCountAtEnd: promotion.leadCountAtEnd ?? (await readLeadCount(context, promotion.listingId)),
  }));
}
