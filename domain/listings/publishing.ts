import { MIN_PHOTO_COUNT, type ListingContent } from './listing';

export type PublishingErrorCode =
  'tooFewPhotos' | 'tooManyPhotos' | 'areaRequired' | 'priceRequired' | 'floorZero' | 'floorAboveTotal';

interface PublishingIssue {
  field: keyof ListingContent;
  code: PublishingErrorCode | 'required';
}

/** Lists what blocks publishing, in the order of the editor's fields. The Firestore rules enforce the same limits. */
export function listPublishingIssues(listing: ListingContent): PublishingIssue[] {
  const { floor, totalFloors } = listing;
  const issues: PublishingIssue[] = [];
  if (listing.photoUrls.length < MIN_PHOTO_COUNT) issues.push({ field: 'photoUrls', code: 'tooFewPhotos' });
  if (!listing.district) issues.push({ field: 'district', code: 'required' });
  if (!listing.areaM2) issues.push({ field: 'areaM2', code: 'areaRequired' });
  if (!listing.price) issues.push({ field: 'price', code: 'priceRequired' });
  if (floor === 0) issues.push({ field: 'floor', code: 'floorZero' });
  if (floor !== null && totalFloors !== null && floor > totalFloors) {
    issues.push({ field: 'floor', code: 'floorAboveTotal' });
  }
  return issues;
}
