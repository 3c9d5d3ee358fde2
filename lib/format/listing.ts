import type { Language } from '@/domain/language';
import type { ListingContent } from '@/domain/listings/listing';
import { getRegionName } from '@/domain/regions';

import { i18n } from '../i18n';
import { formatNumber, formatPriceShort } from './money';
import { joinFacts } from './text';

export function formatArea(areaM2: number, language: Language): string {
  return `${formatNumber(areaM2)}${language === 'zh' ? '㎡' : '\u00a0m²'}`;
}

export function formatListingName(listing: ListingContent, language: Language): string {
  return listing.community || listing.title || listing.address || i18n.t('property.untitled', { lng: language });
}

/** `3室2厅`, or `3 rooms` in English, where halls are left to the detail screen. */
export function formatLayout(
  { rooms, halls }: { rooms: number | null; halls?: number | null },
  language: Language,
): string | null {
  if (!rooms) return null;
  const t = i18n.getFixedT(language);
  const hallText = language === 'zh' && halls ? t('property.halls', { count: halls }) : '';
  return t('property.rooms', { count: rooms }) + hallText;
}

/** `3 rooms · 118 m²`. A property without rooms shows its type instead. */
export function formatListingSize(listing: ListingContent, language: Language): string {
  const layout = formatLayout(listing, language) ?? i18n.t(`property.types.${listing.propertyType}`, { lng: language });
  return joinFacts([layout, listing.areaM2 ? formatArea(listing.areaM2, language) : null]);
}

/** `3 rooms · 118 m² · Pudong` */
export function formatListingFacts(listing: ListingContent, language: Language): string {
  return joinFacts([
    formatListingSize(listing, language),
    listing.district && getRegionName(listing.district, language),
  ]);
}

export function formatListingPrice(
  { price, kind }: Pick<ListingContent, 'price' | 'kind'>,
  language: Language,
): string {
  return price ? formatPriceShort(price, kind, language) : i18n.t('property.noPrice', { lng: language });
}
