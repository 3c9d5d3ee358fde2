import { LISTING_KINDS } from '@/domain/listings/listing';
import { PORTAL_CHANNELS } from '@/domain/promotions/promotion';
import { getRegionName } from '@/domain/regions';
import type { PortalListing } from '@/functions/src/partners/portalListings';
import type { PortalPromotion } from '@/functions/src/partners/portalPromotions';
import { formatFen, formatPrice } from '@/lib/format/money';

import { html, type Html } from '../html';

export const RANKING_PAGE_PATH = '/ranking';
const MAX_RESULT_COUNT = 50;

export interface SearchResult {
  listingId: string;
  listing: PortalListing & { portalRef: string };
  /** Set while the listing has an active promotion. */
  promotion: (PortalPromotion & { id: string }) | undefined;
}

function getPaidWeight({ promotion }: SearchResult): number {
  return promotion ? (promotion.orderingWeight ?? promotion.bidPerClickFen) : -1;
}

/** Paid results come first: sales by bid, rentals by ordering weight. The rest follow by quality. */
function compareResults(left: SearchResult, right: SearchResult): number {
  return getPaidWeight(right) - getPaidWeight(left) || right.listing.qualityScore - left.listing.qualityScore;
}

function renderOption(value: string, label: string, selectedValue?: string): Html {
  return html`<option value="${value}" ${value === selectedValue && 'selected'}>${label}</option>`;
}

function renderClickForm(promotionId: string, kind: string, district: string): Html {
  return html`<form method="post" action="${RANKING_PAGE_PATH}/clicks">
    <input type="hidden" name="promotionId" value="${promotionId}" />
    <input type="hidden" name="kind" value="${kind}" />
    <input type="hidden" name="district" value="${district}" />
    <select name="channel" aria-label="Channel">
      ${PORTAL_CHANNELS.map((channel) => renderOption(channel, channel))}
    </select>
    <button>Click as a buyer</button>
  </form>`;
}

function renderResult({ listing, promotion }: SearchResult, selectedDistrict: string): Html {
  const { community, address, district, areaM2, price, kind, qualityScore, photoUrls } = listing;
  return html`<article>
    <img src="/media/${photoUrls[0]?.split('/').at(-1)}" alt="" />
    <div>
      <h3>${community || address} ${promotion && html`<span class="tag">广告</span>`}</h3>
      <p>${getRegionName(district ?? '', 'zh')} · 建筑面积${areaM2}㎡ · ${formatPrice(price ?? 0, kind, 'zh')}</p>
      <p class="muted">
        Quality ${qualityScore} ${promotion && `· bid ${formatFen(promotion.bidPerClickFen)}`}
        ${promotion?.mobilePriority && `· weight ${promotion.orderingWeight} · mobile priority`}
      </p>
    </div>
    ${promotion && renderClickForm(promotion.id, kind, selectedDistrict)}
  </article>`;
}

export function renderRankingPage(
  allResults: SearchResult[],
  { kind = 'sale', district = '' }: Record<string, string | undefined>,
): Html {
  const districts = [...new Set(allResults.flatMap(({ listing }) => listing.district ?? []))].sort();
  const results = allResults
    .filter(({ listing }) => listing.kind === kind && (district === '' || listing.district === district))
    .sort(compareResults)
    .slice(0, MAX_RESULT_COUNT);

  return html`<h2>Search results as a buyer sees them</h2>
    <form class="card">
      <select name="kind" aria-label="Kind">
        ${LISTING_KINDS.map((value) => renderOption(value, `For ${value}`, kind))}
      </select>
      <select name="district" aria-label="District">
        ${renderOption('', 'All districts')}
        ${districts.map((code) => renderOption(code, getRegionName(code, 'en'), district))}
      </select>
      <button>Search</button>
    </form>
    ${results.length === 0 && html`<p class="muted">Publish a listing in the app, and it appears here.</p>`}
    ${results.map((result) => renderResult(result, district))}`;
}
