import type { ReactNode } from 'react';

import { useRecord } from '@/hooks/useRecords';

import { ListingSummaryRow } from '../listing/ListingSummaryRow';
import type { ListRowProps } from '../ui/ListRow';

/** A listing of a session. One that is no longer published cannot be pressed, because the portal cannot show it. */
export function LiveListingRow({ listingId, ...row }: { listingId: string } & Partial<ListRowProps>): ReactNode {
  const listing = useRecord('listings', listingId).data;
  return listing && <ListingSummaryRow listing={listing} disabled={listing.status !== 'published'} {...row} />;
}
