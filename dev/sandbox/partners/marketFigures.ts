import { LISTING_KINDS, type ListingKind } from '@/domain/listings/listing';
import { getCityOfDistrict, listDistricts, MAJOR_CITIES } from '@/domain/regions';
import type { MarketStat } from '@/domain/statistics/market';
import { addMonths, type Month } from '@/domain/statistics/months';

import { getNoise } from '../noise';

type DistrictLevel = [salePricePerM2: number, saleListingCount: number];

/** Invented figures of a plausible size. */
const SHANGHAI_LEVELS: Record<string, DistrictLevel> = {
  310101: [112_000, 4300],
  310104: [90_500, 9800],
  310105: [82_000, 6400],
  310106: [96_500, 7900],
  310107: [66_000, 9100],
  310109: [69_000, 5200],
  310110: [65_000, 9600],
  310112: [61_000, 16_800],
  310113: [47_000, 13_900],
  310114: [39_000, 9400],
  310115: [80_500, 28_000],
  310116: [18_500, 3100],
  310117: [40_500, 11_200],
  310118: [42_000, 5600],
  310120: [24_000, 5900],
  310151: [19_500, 700],
};
const RENT_TO_PRICE_RATIO = 0.00132;
/** The portal withholds a smaller sample during the Spring Festival month, which gives the app gaps to show. */
const MIN_FEBRUARY_LISTING_COUNT = 1000;

function getDistrictLevel(district: string): DistrictLevel {
  const cityPrice = MAJOR_CITIES.includes(getCityOfDistrict(district)) ? 36_000 : 11_000;
  return (
    SHANGHAI_LEVELS[district] ?? [cityPrice * (0.5 + getNoise(district)), 800 + 9000 * getNoise(district, 'count')]
  );
}

function buildMarketStat(district: string, kind: ListingKind, month: Month): MarketStat {
  const [salePrice, saleListingCount] = getDistrictLevel(district);
  const monthIndex = Number(month.slice(0, 4)) * 12 + Number(month.slice(5));

  function getFactor(metric: string, amplitude: number, periodMonths: number): number {
    const angle = 2 * Math.PI * (monthIndex / periodMonths + getNoise(district, kind, metric) / 4);
    return 1 + amplitude * (Math.sin(angle) + 0.6 * (getNoise(district, kind, metric, month) - 0.5));
  }

  const isSale = kind === 'sale';
  const price = salePrice * getFactor('price', 0.025, isSale ? 29 : 12);
  return {
    city: getCityOfDistrict(district),
    ...{ district, kind, month },
    avgPricePerM2: isSale ? Math.round(price / 100) * 100 : Math.round(price * RENT_TO_PRICE_RATIO * 10) / 10,
    listingCount: Math.round(saleListingCount * (isSale ? 1 : 0.45) * getFactor('count', 0.09, 12)),
    avgDaysOnMarket: Math.round(
      (isSale ? 70 : 24) * (1 + getNoise(district, 'days') / 2) * getFactor('days', 0.12, 17),
    ),
  };
}

/** Returns the same figures for the same district, kind and month in every run. */
export function listMarketStats(city: string, firstMonth: Month, lastMonth: Month): MarketStat[] {
  const districts = listDistricts(city);
  const stats: MarketStat[] = [];
  for (let month = firstMonth; month <= lastMonth; month = addMonths(month, 1)) {
    for (const district of districts)
      stats.push(...LISTING_KINDS.map((kind) => buildMarketStat(district, kind, month)));
  }
  return stats.filter(
    ({ month, listingCount }) => !month.endsWith('-02') || listingCount >= MIN_FEBRUARY_LISTING_COUNT,
  );
}
