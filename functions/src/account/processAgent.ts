import type { Agent } from '@/domain/agents/agent';

import type { RecordChange } from '../core/builders';
import type { Dependencies } from '../dependencies';
import { scheduleMediaChecks } from '../media/unusedMedia';
import { syncToPortal } from '../portal/portalSync';
import { cardPortalTarget } from './cardPortalTarget';

/** Sends the card to the portal, and releases a replaced photo. */
export async function processAgent(
  dependencies: Dependencies,
  { ref, before, after }: RecordChange<Agent>,
): Promise<void> {
  if (!after || after.isDeleted) return;
  await syncToPortal(dependencies, cardPortalTarget, ref);
  if (before?.photoUrl && before.photoUrl !== after.photoUrl) {
    await scheduleMediaChecks(dependencies, after.id, [before.photoUrl], after.updatedAt);
  }
}
