import type { ReactNode } from 'react';

import type { Listing } from '@/domain/listings/listing';

export type ListingVideo = Pick<Listing, 'videoUrl' | 'videoCoverUrl' | 'videoDurationSec'>;

export function ListingVideoField(_props: { video: ListingVideo; onChange: (video: ListingVideo) => void }): ReactNode {
  return null;
}
