import * as z from 'zod/mini';

import { getRegionName, SHANGHAI } from '@/domain/regions';
import { marketStatSchema } from '@/domain/statistics/market';
import { addMonths, getShanghaiMonth } from '@/domain/statistics/months';

import type { Sandbox } from '../context';
import { html, type Html } from '../html';
import { runJob } from '../webhooks';
import { listMarketStats } from './marketFigures';

const PAGE_SIZE = 200;

const { city: citySchema, month: monthSchema } = marketStatSchema.shape;
const querySchema = z.object({
  city: citySchema,
  firstMonth: monthSchema,
  lastMonth: monthSchema,
  cursor: z._default(z.coerce.number(), 0),
});

function renderMarketPage(): Html {
  const month = addMonths(getShanghaiMonth(Date.now()), -1);
  const rows = listMarketStats(SHANGHAI, month, month).map(
    ({ district, kind, avgPricePerM2, listingCount, avgDaysOnMarket }) =>
      html`<article>
        <div><strong>${getRegionName(district, 'en')}</strong> <span class="tag">${kind}</span></div>
        <span class="muted">¥${avgPricePerM2}/m² · ${listingCount} listings · ${avgDaysOnMarket} days on market</span>
      </article>`,
  );
  return html`<h2>Daily jobs</h2>
    <form class="card" method="post" action="/market/jobs">
      <button name="functionName" value="pullMarketStats">Pull market statistics</button>
      <button name="functionName" value="raiseAlerts">Raise alerts</button>
    </form>
    <h2>Shanghai, ${month}</h2>
    <p class="muted">The figures are invented.</p>
    ${rows}`;
}

/** Plays the portal's paged market statistics. */
export function registerMarket({ router, pages, address }: Sandbox): void {
  router.get('/portal/market-stats', (request, response) => {
    const { data: query, error } = querySchema.safeParse(request.query);
    if (!query) {
      response.status(400).json({ issues: error.issues });
      return;
    }
    const stats = listMarketStats(query.city, query.firstMonth, query.lastMonth);
    const endIndex = query.cursor + PAGE_SIZE;
    const nextCursor = endIndex < stats.length ? String(endIndex) : null;
    response.json({ rows: stats.slice(query.cursor, endIndex), nextCursor });
  });

  router.post('/market/jobs', async ({ body: { functionName } }, response) => {
    const { status } = await runJob(address, functionName);
    response.redirect(`/market?${new URLSearchParams({ notice: `${functionName} returned status ${status}.` })}`);
  });

  pages.push({ path: '/market', title: 'Market', renderContent: renderMarketPage });
}
