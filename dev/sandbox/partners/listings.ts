import { hashId } from '@/functions/src/core/hash';

import type { Sandbox } from '../context';

/** Plays the portal's listing endpoints. */
export function registerListings({ router, listings, acceptVersion }: Sandbox): void {
  router.put('/portal/listings/:listingId', ({ params: { listingId }, path, body }, response) => {
    const portalRef = `P-${hashId(listingId).slice(0, 10).toUpperCase()}`;
    if (acceptVersion(path, body.version)) listings.set(listingId, { ...body, portalRef });
    response.json({ portalRef });
  });

  router.delete('/portal/listings/:listingId', ({ params: { listingId }, path, body }, response) => {
    if (acceptVersion(path, body.version)) listings.delete(listingId);
    response.json({});
  });
}
