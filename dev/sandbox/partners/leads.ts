import { randomInt, randomUUID } from 'node:crypto';

import { LISTING_KINDS } from '@/domain/listings/listing';
import { parseNumber, parsePrice } from '@/domain/parsing/numbers';
import { getCityOfDistrict, getRegionName, listDistricts, SHANGHAI } from '@/domain/regions';
import { HOUR_MS } from '@/domain/time';

import type { Sandbox } from '../context';
import { html, type Html } from '../html';
import { sendWebhook, type FunctionReply } from '../webhooks';

const BUYER_NAMES = ['吴先生', '郑女士', '钱先生', '韩女士', '杨先生', '朱女士'];

/** A few days of browsing around one price. The last view is an outlier. */
const BROWSING_HISTORY = [
  { type: 'enquiry', priceRatio: 1 },
  { type: 'save', priceRatio: 0.95 },
  { type: 'save', priceRatio: 1.03 },
  ...[0.9, 0.93, 0.97, 1, 1.02, 1.06, 3].map((priceRatio) => ({ type: 'view', priceRatio })),
];

type BuyerForm = Partial<
  Record<
    'displayName' | 'phone' | 'kind' | 'district' | 'rooms' | 'price' | 'budgetMin' | 'budgetMax' | 'ageHours',
    string
  >
>;

/** A form with `price` sends browsing events. Any other sends a stated intent. */
function buildProspect(form: BuyerForm): object {
  const { kind, district = '', rooms = '', price, budgetMin = '', budgetMax = '', ageHours = '' } = form;
  const pushedAt = Date.now() - (parseNumber(ageHours) || 0) * HOUR_MS;
  const search = { kind, district, rooms: parseNumber(rooms) };
  const events = BROWSING_HISTORY.map(({ type, priceRatio }, index) => ({
    ...search,
    type,
    price: Math.round(Number(price) * priceRatio),
    at: new Date(pushedAt - index * 7 * HOUR_MS),
  }));
  const intent = { ...search, budgetMin: parsePrice(budgetMin, 'yuan'), budgetMax: parsePrice(budgetMax, 'yuan') };

  return {
    portalLeadId: `L-${randomUUID()}`,
    portalUserRef: `U-${randomUUID().slice(0, 8)}`,
    displayName: form.displayName || BUYER_NAMES[randomInt(BUYER_NAMES.length)],
    phone: form.phone || `137${randomInt(10_000_000, 100_000_000)}`,
    city: getCityOfDistrict(district),
    pushedAt: new Date(pushedAt),
    ...(price ? { events } : { intent }),
  };
}

function describeReply({ status, text }: FunctionReply): string {
  if (status !== 200) return `The server answered ${status}: ${text}`;
  const { agentCount } = JSON.parse(text);
  if (agentCount === 0) return 'No agent serves this district or has a matching listing.';
  return `The buyer was offered to ${agentCount} ${agentCount === 1 ? 'agent' : 'agents'}.`;
}

function renderIntentForm(cities: string[]): Html {
  const districtOptions = cities
    .flatMap(listDistricts)
    .map(
      (district) =>
        html`<option value="${district}" ${district === '310115' && 'selected'}>
          ${getRegionName(district, 'en')} ${getRegionName(district, 'zh')}
        </option>`,
    );

  return html`<form class="card" method="post" action="/leads">
    <label>Name <input name="displayName" placeholder="Random" size="10" /></label>
    <label>Phone <input name="phone" placeholder="Random" size="13" /></label>
    <label
      >Kind
      <select name="kind">
        ${LISTING_KINDS.map((kind) => html`<option>${kind}</option>`)}
      </select></label
    >
    <label
      >District
      <select name="district">
        ${districtOptions}
      </select></label
    >
    <label>Budget from <input name="budgetMin" value="800万" size="10" required /></label>
    <label>Budget up to <input name="budgetMax" value="1000万" size="10" required /></label>
    <label>Rooms <input name="rooms" type="number" min="1" max="99" value="3" /></label>
    <label>Hours ago <input name="ageHours" type="number" min="0" max="300" step="any" value="0" /></label>
    <button>Send buyer</button>
  </form>`;
}

function renderListingForms(listings: Sandbox['listings']): Html[] {
  return [...listings.values()].reverse().map(
    ({ community, address, kind, district, price, rooms }) =>
      html`<article>
        <div>
          <h3>${community || address}</h3>
          <p class="muted">${getRegionName(district ?? '', 'en')} · for ${kind} · ¥${price?.toLocaleString('en')}</p>
        </div>
        <form method="post" action="/leads">
          ${Object.entries({ kind, district, price, rooms }).map(([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`)}
          <button>Send a matching buyer</button>
        </form>
      </article>`,
  );
}

/** Plays the portal's buyers, who become leads. */
export function registerLeads({ address, router, pages, listings }: Sandbox): void {
  router.post('/leads', async (request, response) => {
    const reply = await sendWebhook(address, 'portalLeadWebhook', buildProspect(request.body ?? {}));
    response.redirect(303, `/leads?notice=${encodeURIComponent(describeReply(reply))}`);
  });

  pages.push({
    path: '/leads',
    title: 'Leads',
    renderContent() {
      const cities = new Set([SHANGHAI, ...[...listings.values()].map(({ city }) => city)]);
      return html`<h2>A buyer who says what they want</h2>
        ${renderIntentForm([...cities])}
        <h2>A buyer who browsed homes like this one</h2>
        <p class="muted">The portal sends only views, saves and enquiries. The server infers the intent.</p>
        ${renderListingForms(listings)}`;
    },
  });
}
