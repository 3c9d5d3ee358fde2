import type { ReactNode } from 'react';

import type { Listing } from '@/domain/listings/listing';

export function ListingPromotionCard(_props: { listing: Listing }): ReactNode {
  return null;
}
