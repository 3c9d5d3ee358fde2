import { Timestamp, type DocumentReference, type Query } from 'firebase-admin/firestore';

import { OPEN_PROMOTION_STATUSES } from '@/domain/promotions/promotion';

import { processPages, splitIntoChunks, writeQueryResults } from '../core/batches';
import { readPages } from '../core/queries';
import { addTimestamp } from '../core/records';
import type { Dependencies } from '../dependencies';
import { listingPortalTarget } from '../listings/listingPortalTarget';
import { withdrawPublicProfile } from '../partners/portalAgents';
import { syncToPortal, toMicroseconds } from '../portal/portalSync';
import { promotionPortalTarget } from '../promotions/promotionPortalTarget';
import { livePortalTarget } from '../studio/portalTargets';

const MAX_CONCURRENT_WITHDRAWALS = 20;

/** In this order, no promotion can start after the open ones have ended, because it needs a published listing. */
const CLOSING_WRITES = [
  { collection: 'listings', openStatuses: ['published'], changes: { status: 'removed' } },
  {
    collection: 'promotions',
    openStatuses: OPEN_PROMOTION_STATUSES,
    changes: { status: 'ended', pauseReason: null, endReason: 'listingRemoved' },
  },
  { collection: 'liveSessions', openStatuses: ['scheduled', 'live'], changes: { status: 'ended' } },
];

/** Stops after the first chunk with a failure, so that an unreachable portal costs one timeout. */
async function withdrawRecords(query: Query, syncRecord: (ref: DocumentReference) => Promise<void>): Promise<void> {
  for await (const page of readPages(query.select())) {
    for (const chunk of splitIntoChunks(page, MAX_CONCURRENT_WITHDRAWALS)) {
      const refs = chunk.map(({ ref }) => ref);
      await processPages([refs], syncRecord);
      // A refusal passes, because a retry cannot change it, and the portal may never have accepted the record.
      const outcomes = await query.firestore.getAll(...refs, { fieldMask: ['portalSync.failure'] });
      const unanswered = outcomes.find((snapshot) => snapshot.get('portalSync.failure') === 'unreachable');
      if (unanswered) throw new Error(`The portal did not reply to the withdrawal of ${unanswered.ref.path}`);
    }
  }
}

/** Ends promotions and live sessions, and withdraws listings and the card. The portal must confirm the card. */
export async function withdrawFromPortal(dependencies: Dependencies, agentId: string): Promise<void> {
  const { db, partners } = dependencies;

  function selectOwned(collection: string): Query {
    return db.collection(collection).where('agentId', '==', agentId);
  }

  // All charging stops before the first request to the portal.
  for (const { collection, openStatuses, changes } of CLOSING_WRITES) {
    await writeQueryResults(selectOwned(collection).where('status', 'in', openStatuses), (batch, ref) =>
      batch.update(ref, addTimestamp(changes)),
    );
  }
  const options = { isRetry: true };
  await withdrawRecords(selectOwned('promotions'), (ref) =>
    syncToPortal(dependencies, promotionPortalTarget, ref, options),
  );
  await withdrawRecords(selectOwned('listings'), (ref) =>
    syncToPortal(dependencies, listingPortalTarget, ref, options),
  );
  await withdrawRecords(selectOwned('liveSessions'), (ref) =>
    syncToPortal(dependencies, livePortalTarget, ref, options),
  );
  await withdrawPublicProfile(partners.portal, agentId, toMicroseconds(Timestamp.now()));
}
