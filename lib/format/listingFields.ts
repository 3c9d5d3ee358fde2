import type { Language } from '@/domain/language';
import type { Listing } from '@/domain/listings/listing';
import { getRegionName } from '@/domain/regions';

import { i18n } from '../i18n';
import type { property } from '../i18n/locales/en/property';
import { formatArea } from './listing';
import { formatPrice } from './money';
import { joinFacts } from './text';

const LAYOUT_FIELDS = ['rooms', 'halls', 'bathrooms'] as const;

/** A field that has a label under `property.fields`. */
export type ListingField = keyof typeof property.fields;

/** Returns the value of `field` as the agent reads it, or null when it is unknown. */
export function formatListingField(listing: Listing, field: ListingField, language: Language): string | null {
  const t = i18n.getFixedT(language);
  const { district, price, areaM2, floorBand, decoration, holdingPeriod, rentalType, location } = listing;
  switch (field) {
    case 'status':
      return t(`property.statuses.${listing.status}`);
    case 'kind':
      return t(`property.kinds.${listing.kind}`);
    case 'propertyType':
      return t(`property.types.${listing.propertyType}`);
    case 'city':
      return getRegionName(listing.city, language);
    case 'district':
      return district && getRegionName(district, language);
    case 'price':
      return price ? formatPrice(price, listing.kind, language) : null;
    case 'areaM2':
      return areaM2 ? formatArea(areaM2, language) : null;
    case 'floorBand':
      return floorBand && t(`property.floorBands.${floorBand}`);
    case 'orientations':
      return listing.orientations.map((side) => t(`property.orientations.${side}`)).join(' / ') || null;
    case 'decoration':
      return decoration && t(`property.decorations.${decoration}`);
    case 'holdingPeriod':
      return holdingPeriod && t(`property.holdingPeriods.${holdingPeriod}`);
    case 'rentalType':
      return rentalType && t(`property.rentalTypes.${rentalType}`);
    case 'hasLift':
      return listing.hasLift === null ? null : t(listing.hasLift ? 'listings.present' : 'listings.absent');
    case 'isOnlyHome':
      return listing.isOnlyHome === null ? null : t(listing.isOnlyHome ? 'listings.yes' : 'listings.no');
    case 'location':
      return location && `${location.latitude.toFixed(5)}, ${location.longitude.toFixed(5)}`;
    case 'photoUrls':
      return t('listings.photoCount', { count: listing.photoUrls.length });
    case 'floorPlanUrl':
    case 'videoUrl':
      return listing[field] && t('listings.fileAdded');
    default:
      return String(listing[field] ?? '') || null;
  }
}

/** `Floor 12 of 18`, `Basement 1`, `High floor of 18` or `3 floors`. */
export function formatFloor({ floor, floorBand, totalFloors }: Listing, language: Language): string | null {
  const t = i18n.getFixedT(language);
  if (floor !== null && floor < 0) return t('listings.floor.basement', { level: -floor });
  const band = floorBand && t('listings.floor.band', { band: t(`property.floorBands.${floorBand}`) });
  const position = floor ? t('listings.floor.exact', { floor }) : band;
  if (!totalFloors) return position;
  if (!position) return t('listings.floor.total', { count: totalFloors });
  return t('listings.floor.ofTotal', { position, totalFloors });
}

/** `3 rooms · 2 halls · 2 baths · 118 m² · Floor 12 of 18`. A property without rooms shows its type instead. */
export function formatListingOverview(listing: Listing, language: Language): string {
  const layout = LAYOUT_FIELDS.flatMap((field) => {
    const count = listing[field];
    return count ? i18n.t(`property.${field}`, { count, lng: language }) : [];
  });
  return joinFacts([
    (language === 'zh' ? layout.join('') : joinFacts(layout)) || formatListingField(listing, 'propertyType', language),
    formatListingField(listing, 'areaM2', language),
    formatFloor(listing, language),
  ]);
}
