import * as z from '@/vendor/zod';

import type { PortalSync } from '../portal/portalSync';
import type { OwnedRecord } from '../record';
import { buildIntegerSchema, buildTextSchema, citySchema, districtSchema, mediaUrlSchema } from '../schemas';

export const LISTING_KINDS = ['sale', 'rent'] as const;
export const LISTING_STATUSES = ['draft', 'published', 'paused', 'traded', 'removed'] as const;
export const PROPERTY_TYPES = ['apartment', 'villa', 'shop', 'office', 'plant', 'parking', 'other'] as const;
export const FLOOR_BANDS = ['bottom', 'low', 'middle', 'high', 'top'] as const;
export const DECORATIONS = ['bare', 'basic', 'standard', 'fine', 'luxury'] as const;
export const HOLDING_PERIODS = ['underTwoYears', 'twoYears', 'fiveYears'] as const;
export const RENTAL_TYPES = ['whole', 'shared'] as const;
export const ORIENTATIONS = [
  'south',
  'north',
  'east',
  'west',
  'southeast',
  'southwest',
  'northeast',
  'northwest',
] as const;

export type ListingKind = (typeof LISTING_KINDS)[number];
export type ListingStatus = (typeof LISTING_STATUSES)[number];
export type PropertyType = (typeof PROPERTY_TYPES)[number];
export type FloorBand = (typeof FLOOR_BANDS)[number];
export type Decoration = (typeof DECORATIONS)[number];
export type HoldingPeriod = (typeof HOLDING_PERIODS)[number];
export type Orientation = (typeof ORIENTATIONS)[number];

export const MIN_PHOTO_COUNT = 3;
export const MAX_PHOTO_COUNT = 30;
export const MAX_PRICE = 100_000_000_000;
export const MAX_AREA_M2 = 1_000_000;

const photoUrlsSchema = z.array(mediaUrlSchema).check(z.maxLength(MAX_PHOTO_COUNT, 'tooManyPhotos'));

/** What the portal may see. An unknown value is null, and unknown text is empty. */
export const publicListingSchema = z.object({
  kind: z.enum(LISTING_KINDS),
  propertyType: z.enum(PROPERTY_TYPES),
  city: citySchema,
  district: z.nullable(districtSchema),
  community: buildTextSchema(60),
  address: buildTextSchema(200),
  title: buildTextSchema(100),
  description: buildTextSchema(5000),
  /** Whole yuan: the total for a sale, the monthly rent for a rental. */
  price: z.nullable(buildIntegerSchema(0, MAX_PRICE)),
  areaM2: z.nullable(z.number().check(z.gte(0, 'outOfRange'), z.lte(MAX_AREA_M2, 'outOfRange'))),
  rooms: z.nullable(buildIntegerSchema(0, 99)),
  halls: z.nullable(buildIntegerSchema(0, 99)),
  bathrooms: z.nullable(buildIntegerSchema(0, 99)),
  floor: z.nullable(buildIntegerSchema(-20, 300)),
  floorBand: z.nullable(z.enum(FLOOR_BANDS)),
  totalFloors: z.nullable(buildIntegerSchema(0, 300)),
  orientations: z.array(z.enum(ORIENTATIONS)),
  decoration: z.nullable(z.enum(DECORATIONS)),
  yearBuilt: z.nullable(buildIntegerSchema(1800, 2100)),
  hasLift: z.nullable(z.boolean()),
  holdingPeriod: z.nullable(z.enum(HOLDING_PERIODS)),
  isOnlyHome: z.nullable(z.boolean()),
  rentalType: z.nullable(z.enum(RENTAL_TYPES)),
  listingVerificationNumber: buildTextSchema(60),
  /** GCJ-02 coordinates. */
  location: z.nullable(z.object({ latitude: z.number(), longitude: z.number() })),
  /** The first photo is the cover. */
  photoUrls: photoUrlsSchema,
  /** `thumbnailUrls[index]` is the small copy of `photoUrls[index]`. */
  thumbnailUrls: photoUrlsSchema,
  floorPlanUrl: z.nullable(mediaUrlSchema),
  videoUrl: z.nullable(mediaUrlSchema),
  videoCoverUrl: z.nullable(mediaUrlSchema),
  videoDurationSec: z.nullable(buildIntegerSchema(0, 3600)),
});

/** Every field that the owner writes, apart from `status` and `createdAt`. */
export const listingContentSchema = z.extend(publicListingSchema, {
  building: buildTextSchema(30),
  unitNumber: buildTextSchema(30),
  propertyOwnerName: buildTextSchema(40),
  keyNotes: buildTextSchema(200),
  viewingHours: buildTextSchema(200),
  privateNotes: buildTextSchema(5000),
});

export type PublicListing = z.infer<typeof publicListingSchema>;
export type ListingContent = z.infer<typeof listingContentSchema>;

/** The optional fields are written by the server, and are absent until it has processed the listing. */
export interface Listing extends OwnedRecord, ListingContent {
  status: ListingStatus;
  createdAt: number;
  qualityScore?: number;
  /** Set only while the listing's tour is ready. */
  vrTourId?: string | null;
  propertyOwnerPhoneMasked?: string | null;
  publishedAt?: number;
  priceHistory?: { price: number; at: number }[];
  portalRef?: string;
  portalSync?: PortalSync;
}

export function buildEmptyListingContent(city: string): ListingContent {
  return {
    kind: 'sale',
    propertyType: 'apartment',
    city,
    district: null,
    community: '',
    address: '',
    title: '',
    description: '',
    price: null,
    areaM2: null,
    rooms: null,
    halls: null,
    bathrooms: null,
    floor: null,
    floorBand: null,
    totalFloors: null,
    orientations: [],
    decoration: null,
    yearBuilt: null,
    hasLift: null,
    holdingPeriod: null,
    isOnlyHome: null,
    rentalType: null,
    listingVerificationNumber: '',
    location: null,
    photoUrls: [],
    thumbnailUrls: [],
    floorPlanUrl: null,
    videoUrl: null,
    videoCoverUrl: null,
    videoDurationSec: null,
    building: '',
    unitNumber: '',
    propertyOwnerName: '',
    keyNotes: '',
    viewingHours: '',
    privateNotes: '',
  };
}

/** A traded or removed listing accepts no more edits. */
export function isListingClosed(listing: Pick<Listing, 'status'>): boolean {
  return listing.status === 'traded' || listing.status === 'removed';
}

export function getCoverUrl(listing: Pick<Listing, 'photoUrls' | 'thumbnailUrls'>): string | null {
  return listing.thumbnailUrls[0] ?? listing.photoUrls[0] ?? null;
}

export function getPricePerM2({ price, areaM2 }: Pick<Listing, 'price' | 'areaM2'>): number | null {
  return price && areaM2 ? Math.round(price / areaM2) : null;
}
