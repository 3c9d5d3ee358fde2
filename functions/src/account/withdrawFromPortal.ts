import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';

import { readPages } from '../core/queries';
import { readRecord } from '../core/records';
import type { Dependencies } from '../dependencies';
import { listingPortalTarget } from '../listings/listingPortalTarget';
import { changeListingStatus } from '../listings/setListingStatus';
import { withdrawPublicProfile } from '../partners/portalAgents';
import { syncToPortal, toMicroseconds } from '../portal/portalSync';
import { promotionPortalTarget } from '../promotions/promotionPortalTarget';
import { livePortalTarget } from '../studio/portalTargets';

/** A refusal passes, because a retry cannot change it, and the portal may never have accepted the record. */
async function assertPortalReplied(ref: DocumentReference): Promise<void> {
  if ((await ref.get()).get('portalSync.failure') === 'unreachable') {
    throw new Error(`The portal did not reply to the withdrawal of ${ref.path}`);
  }
}

/** Ends promotions and live sessions, and withdraws listings and the card. The portal must confirm the card. */
export async function withdrawFromPortal(dependencies: Dependencies, agentId: string): Promise<void> {
  const { db, partners } = dependencies;

  async function processRecords(
    collection: string,
    processRecord: (ref: DocumentReference) => Promise<void>,
  ): Promise<void> {
    for await (const page of readPages(db.collection(collection).where('agentId', '==', agentId))) {
      for (const { ref } of page) await processRecord(ref);
    }
  }

  // Removing a listing ends its promotion, so all charging stops before the first request to the portal.
  await processRecords('listings', ({ id }) =>
    db.runTransaction(async (transaction) => {
      const listing = await readRecord({ db, transaction }, 'listings', id);
      if (listing) await changeListingStatus({ db, transaction }, listing, 'removed');
    }),
  );
  await processRecords('promotions', async (ref) => {
    await syncToPortal(dependencies, promotionPortalTarget, ref, { isRetry: true });
    await assertPortalReplied(ref);
  });
  await processRecords('listings', async (ref) => {
    await syncToPortal(dependencies, listingPortalTarget, ref, { isRetry: true });
    await assertPortalReplied(ref);
  });
  await processRecords('liveSessions', async (ref) => {
    await ref.update({ status: 'ended' });
    await syncToPortal(dependencies, livePortalTarget, ref, { isRetry: true });
    await assertPortalReplied(ref);
  });
  await withdrawPublicProfile(partners.portal, agentId, toMicroseconds(Timestamp.now()));
}
