import type { ReactNode } from 'react';

export function PromotionBadge(_props: { listingId: string }): ReactNode {
  return null;
}
