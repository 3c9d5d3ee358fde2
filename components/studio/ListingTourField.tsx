import type { ReactNode } from 'react';

export function ListingTourField(_props: { listingId: string; ensureListingExists: () => Promise<void> }): ReactNode {
  return null;
}
