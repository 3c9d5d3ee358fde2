import { getRegionName } from '@/domain/regions';
import { createSearch } from '@/domain/text';
import { getShanghaiDay } from '@/domain/time';
import type { PortalListing } from '@/functions/src/partners/portalListings';
import { formatPrice } from '@/lib/format/money';
import { joinFacts } from '@/lib/format/text';

import { getSandboxMediaUrl } from '../../settings';
import type { Sandbox } from '../context';
import { html, type Html } from '../html';
import { sendWebhook } from '../webhooks';

type ListingEntry = [listingId: string, listing: PortalListing & { portalRef: string }];

const searchEntries = createSearch<ListingEntry>(([, { community, address, title, portalRef }]) => [
  community,
  address,
  title,
  portalRef,
]);

function renderPhotos({ address }: Sandbox, urls: string[]): Html[] {
  return urls.map((url) => html`<img src="${getSandboxMediaUrl(address, url)}" alt="Listing photo" />`);
}

function renderSummary({ agentCards }: Sandbox, [, listing]: ListingEntry): Html {
  const { community, title, district, address, rooms, areaM2, price, kind, agentId, portalRef } = listing;
  return html`<div>
    <h3>${community || title || portalRef} <span class="tag">For ${kind}</span></h3>
    <p>
      ${joinFacts([formatPrice(price ?? 0, kind, 'en'), rooms ? `${rooms}-room` : listing.propertyType, `${areaM2} m²`])}
    </p>
    <p class="muted">
      ${joinFacts([district && getRegionName(district, 'en'), address, agentCards.get(agentId)?.name, portalRef])}
    </p>
  </div>`;
}

function renderResults(sandbox: Sandbox, query = ''): Html {
  const rows = searchEntries([...sandbox.listings].reverse(), query).map(
    ([listingId, listing]) =>
      html`<article>
        ${renderPhotos(sandbox, listing.photoUrls.slice(0, 1))} ${renderSummary(sandbox, [listingId, listing])}
        <form method="post" action="/results/${listingId}/views"><button>View</button></form>
      </article>`,
  );
  return html`<h2>Published listings</h2>
    <form>
      <label>Community, address or title <input name="query" value="${query}" /></label><button>Search</button>
    </form>
    ${rows.length > 0 ? rows : html`<p class="muted">No published listing matches. Publish one in the app.</p>`}`;
}

function renderListing(sandbox: Sandbox, listingId: string): Html {
  const listing = sandbox.listings.get(listingId);
  const backLink = html`<p><a href="/results">All listings</a></p>`;
  if (!listing)
    return html`${backLink}
      <p class="muted">This listing is not on the portal.</p>`;
  const { photoUrls, floorPlanUrl, title, description } = listing;
  return html`${backLink}
    <article>${renderSummary(sandbox, [listingId, listing])}</article>
    <article>${renderPhotos(sandbox, floorPlanUrl ? [...photoUrls, floorPlanUrl] : photoUrls)}</article>
    <h3>${title}</h3>
    <p>${description}</p>`;
}

/** Shows the portal's listings as a buyer sees them. Viewing one reports its total for the day. */
export function registerResults(sandbox: Sandbox): void {
  const viewTotals = new Map<string, number>();

  sandbox.router.post('/results/:listingId/views', async ({ params: { listingId } }, response) => {
    const day = getShanghaiDay(Date.now());
    const views = (viewTotals.get(`${day}/${listingId}`) ?? 0) + 1;
    viewTotals.set(`${day}/${listingId}`, views);
    const reply = await sendWebhook(sandbox.address, 'portalViewsWebhook', { day, listings: [{ listingId, views }] });
    const notice =
      reply.status === 200 ? 'The view was reported to the agent.' : `Status ${reply.status}: ${reply.text}`;
    response.redirect(303, `/results?${new URLSearchParams({ listingId, notice })}`);
  });

  sandbox.pages.push({
    path: '/results',
    title: 'Portal',
    renderContent: ({ listingId, query }) =>
      listingId ? renderListing(sandbox, listingId) : renderResults(sandbox, query),
  });
}
