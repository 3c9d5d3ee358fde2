import * as logger from 'firebase-functions/logger';
import * as z from 'zod/mini';

import { externalIdSchema } from '@/domain/schemas';
import { marketStatSchema, type MarketStat } from '@/domain/statistics/market';
import type { Month } from '@/domain/statistics/months';

import { PartnerError, type PartnerClient } from './client';

/** Far above what a city needs. It stops a portal whose cursor never ends. */
const MAX_PAGE_COUNT = 100;

const pageSchema = z.object({ rows: z.array(z.unknown()), nextCursor: z.nullish(externalIdSchema) });

interface MarketRange {
  city: string;
  firstMonth: Month;
  lastMonth: Month;
}

/** An invalid row becomes a gap instead of failing the whole city. */
function parseRows(rows: unknown[], { city, firstMonth, lastMonth }: MarketRange): MarketStat[] {
  const stats = rows
    .flatMap((row) => marketStatSchema.safeParse(row).data ?? [])
    .filter((stat) => stat.city === city && stat.month >= firstMonth && stat.month <= lastMonth);
  if (stats.length < rows.length) logger.warn(`Skipped ${rows.length - stats.length} market rows of city (${city})`);
  return stats;
}

/** Follows the portal's cursor to the last page. */
export async function fetchMarketStats(portal: PartnerClient, range: MarketRange): Promise<MarketStat[]> {
  const parameters = new URLSearchParams({ ...range });
  const stats: MarketStat[] = [];
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex++) {
    const path = `/market-stats?${parameters}`;
    const { rows, nextCursor } = await portal.sendRequest({ method: 'GET', path, replySchema: pageSchema });
    stats.push(...parseRows(rows, range));
    if (!nextCursor) return stats;
    parameters.set('cursor', nextCursor);
  }
  throw new PartnerError('unreachable', `The market statistics of city (${range.city}) exceed ${MAX_PAGE_COUNT} pages`);
}
