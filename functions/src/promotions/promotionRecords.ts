import type { ActivationState } from '@/domain/promotions/lifecycle';

import { readRecord, requireOwnRecord, type ReadContext } from '../core/records';

export async function readActivationState(
  context: ReadContext,
  listingId: string,
  agentId: string,
): Promise<ActivationState> {
  const listing = await requireOwnRecord(context, 'listings', listingId, agentId);
  const { balanceFen } = await requireOwnRecord(context, 'wallets', agentId, agentId);
  return { listing, balanceFen };
}

export async function readLeadCount(context: ReadContext, listingId: string): Promise<number> {
  return (await readRecord(context, 'listingStats', listingId))?.leads ?? 0;
}
