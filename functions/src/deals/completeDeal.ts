import type { Agent } from '@/domain/agents/agent';
import type { CallableInput } from '@/domain/callable';
import type { completeDealContract } from '@/domain/deals/contracts';
import { QUERIES } from '@/domain/deals/queries';
import { AppError } from '@/domain/errors';

import { queryRecords } from '../core/queries';
import { addTimestamp, readRecord, requireOwnRecord } from '../core/records';
import type { Dependencies } from '../dependencies';
import { changeListingStatus } from '../listings/setListingStatus';

/** In one commit: the deal is done, its listing traded, the listing's promotion ended and the client closed. */
export function completeDeal(
  { db, getNowMs }: Dependencies,
  { dealId }: CallableInput<typeof completeDealContract>,
  agent: Agent,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const context = { db, transaction };
    const deal = await requireOwnRecord(context, 'deals', dealId, agent.id);
    if (deal.stage === 'done') return;
    if (deal.stage === 'cancelled') throw new AppError('dealClosed', `deal (${dealId}) is cancelled`);

    const listing = await requireOwnRecord(context, 'listings', deal.listingId, agent.id);
    const client = deal.clientId ? await readRecord(context, 'clients', deal.clientId) : undefined;
    const [doneDeal] = await queryRecords(context, QUERIES.dealsOfListingAtStage, [listing.id, 'done'], 1);
    if (doneDeal) {
      throw new AppError('listingHasDoneDeal', `listing (${listing.id}) already has a done deal (${doneDeal.id})`);
    }

    // A listing that was deleted during the deal stays removed. Its promotion ended with the deletion.
    if (listing.status !== 'removed') await changeListingStatus(context, listing, 'traded');
    if (client) transaction.update(db.doc(`clients/${client.id}`), addTimestamp({ stage: 'closed', lostReason: '' }));
    transaction.update(db.doc(`deals/${dealId}`), addTimestamp({ stage: 'done', completedAt: getNowMs() }));
  });
}
