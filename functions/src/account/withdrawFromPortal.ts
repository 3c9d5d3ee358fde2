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

async function assertPortalConfirmed(ref: DocumentReference): Promise<void> {
  if ((await ref.get()).get('portalSync.status') === 'failed') throw new Error(`The portal still holds ${ref.path}`);
}

/** Ends promotions and live sessions, and withdraws listings and the card. Throws unless the portal confirms each. */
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
    await assertPortalConfirmed(ref);
  });
  await processRecords('listings', async (ref) => {
    await syncToPortal(dependencies, listingPortalTarget, ref, { isRetry: true });
    await assertPortalConfirmed(ref);
  });
  await processRecords('liveSessions', async (ref) => {
    await ref.update({ status: 'ended' });
    await syncToPortal(dependencies, livePortalTarget, ref, { isRetry: true });
    await assertPortalConfirmed(ref);
  });
  await withdrawPublicProfile(partners.portal, agentId, toMicroseconds(Timestamp.now()));
}
