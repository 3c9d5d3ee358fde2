import type { ReactNode } from 'react';

import type { Listing } from '@/domain/listings/listing';

export function PriceCutNotice(_props: { listing: Listing }): ReactNode {
  return null;
}
