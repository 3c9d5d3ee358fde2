import * as z from '@/vendor/zod';

import { LISTING_KINDS, type ListingKind } from '../listings/listing';
import { citySchema, districtSchema } from '../schemas';
import { getChangePercent, sumValues } from './arithmetic';
import { addMonths, listMonthsUntil, type Month } from './months';

export const MARKET_METRICS = ['avgPricePerM2', 'listingCount', 'avgDaysOnMarket'] as const;
export type MarketMetric = (typeof MARKET_METRICS)[number];

export const MAX_MARKET_MONTH_COUNT = 24;
/** Older figures no longer describe the present market. */
const MAX_FIGURE_AGE_MONTHS = 3;

/** One row of the portal's market statistics. A rental's price is the monthly rent per m². */
export const marketStatSchema = z.object({
  city: citySchema,
  district: districtSchema,
  kind: z.enum(LISTING_KINDS),
  month: z.string().check(z.regex(/^\d{4}-(0[1-9]|1[0-2])$/)),
  avgPricePerM2: z.number().check(z.positive()),
  listingCount: z.int().check(z.positive()),
  avgDaysOnMarket: z.number().check(z.nonnegative()),
});

export type MarketStat = z.infer<typeof marketStatSchema>;
type MarketFigures = Record<MarketMetric, number>;

/** Every month of one district and kind in one document, so that a city costs one read per district. */
export interface MarketSeries {
  city: string;
  district: string;
  kind: ListingKind;
  months: Record<Month, MarketFigures>;
}

/** An absent metric is a gap. */
export interface MarketMonth extends Partial<MarketFigures> {
  month: Month;
}

export interface DistrictComparison {
  district: string;
  value: number | null;
  changePercent: number | null;
}

export function getMarketSeriesId({ district, kind }: Pick<MarketSeries, 'district' | 'kind'>): string {
  return `${district}_${kind}`;
}

/** A repeated month replaces the earlier row. */
export function groupMarketStats(stats: MarketStat[]): MarketSeries[] {
  const seriesById = new Map<string, MarketSeries>();
  for (const { city, district, kind, month, ...figures } of stats) {
    const seriesId = getMarketSeriesId({ district, kind });
    const series = seriesById.get(seriesId) ?? { city, district, kind, months: {} };
    series.months[month] = figures;
    seriesById.set(seriesId, series);
  }
  return [...seriesById.values()];
}

export function findLatestMonth(seriesList: MarketSeries[]): Month | undefined {
  return seriesList
    .flatMap(({ months }) => Object.keys(months))
    .sort()
    .at(-1);
}

/** Returns the newest figures up to `lastMonth`, unless they are older than `MAX_FIGURE_AGE_MONTHS`. */
export function findRecentFigures(
  series: MarketSeries | undefined,
  lastMonth: Month,
): Required<MarketMonth> | undefined {
  for (const month of listMonthsUntil(lastMonth, MAX_FIGURE_AGE_MONTHS + 1).reverse()) {
    const figures = series?.months[month];
    if (figures) return { month, ...figures };
  }
  return undefined;
}

function getWeightedAverage(figuresList: MarketFigures[], metric: MarketMetric): number {
  const weightedSum = sumValues(figuresList.map((figures) => figures[metric] * figures.listingCount));
  return weightedSum / sumValues(figuresList.map(({ listingCount }) => listingCount));
}

function combineDistricts(seriesList: MarketSeries[], month: Month): MarketMonth {
  const figuresList = seriesList.flatMap(({ months }) => months[month] ?? []);
  if (figuresList.length === 0) return { month };
  // A sum would count a district that skipped the month as zero listings.
  const isDistrictMissing = seriesList.some((series) => !series.months[month] && findRecentFigures(series, month));
  return {
    month,
    avgPricePerM2: getWeightedAverage(figuresList, 'avgPricePerM2'),
    avgDaysOnMarket: getWeightedAverage(figuresList, 'avgDaysOnMarket'),
    listingCount: isDistrictMissing ? undefined : sumValues(figuresList.map(({ listingCount }) => listingCount)),
  };
}

/** Returns one entry per month for `region`, which is a district, or the city weighted by listing count. */
export function buildMarketTrend(seriesList: MarketSeries[], region: string, months: Month[]): MarketMonth[] {
  const regionSeries = seriesList.filter(({ city, district }) => city === region || district === region);
  return months.map((month) => combineDistricts(regionSeries, month));
}

/** Sorts the districts by `metric` in `month`, highest first. Districts without a figure come last. */
export function compareDistricts(seriesList: MarketSeries[], metric: MarketMetric, month: Month): DistrictComparison[] {
  return seriesList
    .map(({ district, months }) => {
      const value = months[month]?.[metric] ?? null;
      return { district, value, changePercent: getChangePercent(value, months[addMonths(month, -1)]?.[metric]) };
    })
    .sort((left, right) => (right.value ?? -1) - (left.value ?? -1));
}
