import type { Listing, ListingContent, PropertyType } from './listing';

const FULL_SCORE_PHOTO_COUNT = 20;
export const FULL_SCORE_DESCRIPTION_LENGTH = 100;
export const MAX_QUALITY_POINTS = { photos: 30, video: 15, vr: 20, description: 15, fields: 20 } as const;

export type QualityPart = keyof typeof MAX_QUALITY_POINTS;
type ScoredListing = ListingContent & Pick<Listing, 'vrTourId'>;
type ScoredField = 'address' | 'district' | 'areaM2' | 'price' | 'description' | LayoutField;
type LayoutField = 'rooms' | 'halls' | 'floor' | 'totalFloors';

const COMMON_FIELDS: ScoredField[] = ['address', 'district', 'areaM2', 'price', 'description'];
const LAYOUT_FIELDS: Record<PropertyType, LayoutField[]> = {
  apartment: ['rooms', 'halls', 'floor', 'totalFloors'],
  villa: ['rooms', 'halls', 'totalFloors'],
  shop: ['floor', 'totalFloors'],
  office: ['floor', 'totalFloors'],
  plant: [],
  parking: ['floor'],
  other: [],
};

function isFieldComplete(listing: ListingContent, field: ScoredField): boolean {
  if (field === 'halls') return listing.halls !== null;
  if (field === 'floor') return Boolean(listing.floor ?? listing.floorBand);
  const value = listing[field];
  return Boolean(typeof value === 'string' ? value.trim() : value);
}

/** Lists the fields that the property type needs for the "all fields complete" points and that are still empty. */
export function listIncompleteFields(listing: ListingContent): ScoredField[] {
  return [...COMMON_FIELDS, ...LAYOUT_FIELDS[listing.propertyType]].filter((field) => !isFieldComplete(listing, field));
}

/** Counts code points, so that an emoji or a rare character counts once. */
export function getDescriptionLength(description: string): number {
  return [...description.trim()].length;
}

export function getQualityPoints(listing: ScoredListing): Record<QualityPart, number> {
  const photoCount = Math.min(listing.photoUrls.length, FULL_SCORE_PHOTO_COUNT);
  const descriptionLength = getDescriptionLength(listing.description);
  return {
    photos: Math.floor((MAX_QUALITY_POINTS.photos * photoCount) / FULL_SCORE_PHOTO_COUNT),
    video: listing.videoUrl ? MAX_QUALITY_POINTS.video : 0,
    vr: listing.vrTourId ? MAX_QUALITY_POINTS.vr : 0,
    description: descriptionLength >= FULL_SCORE_DESCRIPTION_LENGTH ? MAX_QUALITY_POINTS.description : 0,
    fields: listIncompleteFields(listing).length === 0 ? MAX_QUALITY_POINTS.fields : 0,
  };
}

export function getQualityScore(listing: ScoredListing): number {
  return Object.values(getQualityPoints(listing)).reduce((total, points) => total + points, 0);
}

/** Lists the points that each part could still add, largest first. */
export function listQualityGains(listing: ScoredListing): { part: QualityPart; points: number }[] {
  const earnedPoints = getQualityPoints(listing);
  return (Object.keys(MAX_QUALITY_POINTS) as QualityPart[])
    .map((part) => ({ part, points: MAX_QUALITY_POINTS[part] - earnedPoints[part] }))
    .filter(({ points }) => points > 0)
    .sort((left, right) => right.points - left.points);
}
