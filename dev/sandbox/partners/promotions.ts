import { randomUUID } from 'node:crypto';

import type { BidThreshold } from '@/domain/promotions/contracts';
import { getCityOfDistrict, SHANGHAI } from '@/domain/regions';
import type { PortalPromotion } from '@/functions/src/partners/portalPromotions';

import type { Sandbox } from '../context';
import { sendWebhook } from '../webhooks';
import { RANKING_PAGE_PATH, renderRankingPage, type SearchResult } from './rankingPage';

/** The bids of other brokerages in every Shanghai district. Other cities have no competition. */
const COMPETITOR_BIDS_FEN = [420, 380, 350, 300, 280, 260, 240, 180, 180, 180];

/** Plays the portal's auction: it stores the promotions, reports the tenth-highest bid and sends buyers' clicks. */
export function registerPromotions({ router, pages, listings, address, acceptVersion }: Sandbox): void {
  const promotions = new Map<string, PortalPromotion & { id: string }>();

  function listResults(): SearchResult[] {
    const activePromotions = [...promotions.values()].filter(({ status }) => status === 'active');
    const promotionsByPortalRef = new Map(activePromotions.map((promotion) => [promotion.portalRef, promotion]));
    return [...listings].map(([listingId, listing]) => ({
      listingId,
      listing,
      promotion: promotionsByPortalRef.get(listing.portalRef),
    }));
  }

  function getThreshold(district: string, kind: string, excludedListingId: string): BidThreshold {
    const bids = listResults()
      .filter(({ listing }) => listing.district === district && listing.kind === kind)
      .flatMap(({ listingId, promotion }) =>
        promotion && listingId !== excludedListingId ? promotion.bidPerClickFen : [],
      )
      .concat(getCityOfDistrict(district) === SHANGHAI ? COMPETITOR_BIDS_FEN : [])
      .sort((left, right) => right - left);
    return { tenthHighestBidFen: bids[9] ?? null };
  }

  router.put('/portal/promotions/:id', ({ params: { id }, path, body }, response) => {
    if (acceptVersion(path, body.version)) promotions.set(id, { ...body, id });
    const result = listResults().find(({ listing }) => listing.portalRef === body.portalRef);
    response.json(result ? getThreshold(result.listing.district ?? '', result.listing.kind, result.listingId) : {});
  });

  router.get('/portal/bid-threshold', ({ query }, response) => {
    response.json(getThreshold(String(query.district), String(query.kind), String(query.excludeListingId)));
  });

  router.post(`${RANKING_PAGE_PATH}/clicks`, async ({ body: { promotionId, channel, kind, district } }, response) => {
    const bidPerClickFen = promotions.get(promotionId)?.bidPerClickFen;
    const click = { portalClickId: randomUUID(), promotionId, clickedAt: new Date(), channel, bidPerClickFen };
    const { status, text } = await sendWebhook(address, 'portalClickWebhook', { clicks: [click] });
    const notice = `portalClickWebhook replied ${status} ${text.replaceAll(',', ', ')}`;
    response.redirect(303, `${RANKING_PAGE_PATH}?${new URLSearchParams({ kind, district, notice })}`);
  });

  pages.push({
    path: RANKING_PAGE_PATH,
    title: 'Ranked results',
    renderContent: (query) => renderRankingPage(listResults(), query),
  });
}
