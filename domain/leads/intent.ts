import type { Needs } from '../clients/matching';
import { MAX_PRICE } from '../listings/listing';
import { getCityOfDistrict } from '../regions';
import { DAY_MS } from '../time';
import type { BrowsingEvent, Intent, Prospect } from './contracts';
import type { BrowsingEventType } from './lead';

const EVENT_WEIGHTS: Record<BrowsingEventType, number> = { view: 1, save: 3, enquiry: 6 };
const WEIGHT_HALF_LIFE_MS = 7 * DAY_MS;
const SIMILAR_PRICE_RATIO = 1.3;
const BUDGET_QUANTILES = { minimum: 0.1, maximum: 0.9 };
const BUDGET_MARGIN = 0.05;

type WeightedEvent = BrowsingEvent & { weight: number };

function weighEvents(events: BrowsingEvent[], pushedAt: number): WeightedEvent[] {
  return events.map((event) => {
    const ageMs = Math.max(0, pushedAt - event.at);
    return { ...event, weight: EVENT_WEIGHTS[event.type] * 0.5 ** (ageMs / WEIGHT_HALF_LIFE_MS) };
  });
}

/** Keeps the events that have the weighted mode of `field`. */
function filterByMode(events: WeightedEvent[], field: 'kind' | 'district' | 'rooms'): WeightedEvent[] {
  const weightsByValue = new Map<unknown, number>();
  for (const event of events) weightsByValue.set(event[field], (weightsByValue.get(event[field]) ?? 0) + event.weight);
  const [mode] = [...weightsByValue].sort((left, right) => right[1] - left[1])[0] ?? [];
  return events.filter((event) => event[field] === mode);
}

function arePricesSimilar(left: number, right: number): boolean {
  return Math.max(left, right) <= Math.min(left, right) * SIMILAR_PRICE_RATIO;
}

function getPriceQuantile(sortedEvents: WeightedEvent[], quantile: number): number {
  const targetWeight = quantile * sortedEvents.reduce((sum, { weight }) => sum + weight, 0);
  let cumulativeWeight = 0;
  for (const { price, weight } of sortedEvents) {
    cumulativeWeight += weight;
    if (cumulativeWeight >= targetWeight) return price;
  }
  throw new Error('sortedEvents must not be empty');
}

/** Returns the events near the weighted median price, sorted by price. An isolated price cannot be the median. */
function removePriceOutliers(events: WeightedEvent[]): WeightedEvent[] {
  const sortedEvents = [...events].sort((left, right) => left.price - right.price);
  const clusteredEvents = sortedEvents.filter(({ price }, index) =>
    [sortedEvents[index - 1], sortedEvents[index + 1]].some((event) => event && arePricesSimilar(event.price, price)),
  );
  const medianPrice = getPriceQuantile(clusteredEvents.length > 0 ? clusteredEvents : sortedEvents, 0.5);
  return sortedEvents.filter(({ price }) => arePricesSimilar(price, medianPrice));
}

/** Rounds to two significant digits, as people state a budget. */
function roundBudget(yuan: number, roundValue: (value: number) => number): number {
  const step = 10 ** Math.max(0, Math.floor(Math.log10(yuan)) - 1);
  return Math.min(MAX_PRICE, roundValue(yuan / step) * step);
}

/** Returns null without events. Events in other cities count only when there is none in `city`. */
export function inferIntent({ events, city, pushedAt }: Pick<Prospect, 'events' | 'city' | 'pushedAt'>): Intent | null {
  const weightedEvents = weighEvents(events ?? [], pushedAt);
  const cityEvents = weightedEvents.filter(({ district }) => getCityOfDistrict(district) === city);
  const kindEvents = filterByMode(cityEvents.length > 0 ? cityEvents : weightedEvents, 'kind');
  const districtEvents = filterByMode(kindEvents, 'district');
  const [firstEvent] = districtEvents;
  if (!firstEvent) return null;

  const typicalEvents = removePriceOutliers(districtEvents);
  const minimumPrice = getPriceQuantile(typicalEvents, BUDGET_QUANTILES.minimum);
  const maximumPrice = getPriceQuantile(typicalEvents, BUDGET_QUANTILES.maximum);
  const eventsWithRooms = typicalEvents.filter(({ rooms }) => rooms);
  return {
    kind: firstEvent.kind,
    district: firstEvent.district,
    budgetMin: roundBudget(minimumPrice * (1 - BUDGET_MARGIN), Math.floor),
    budgetMax: roundBudget(maximumPrice * (1 + BUDGET_MARGIN), Math.ceil),
    rooms: filterByMode(eventsWithRooms, 'rooms')[0]?.rooms ?? null,
  };
}

export function countEvents(events: BrowsingEvent[]): Record<BrowsingEventType, number> {
  const counts = { view: 0, save: 0, enquiry: 0 };
  for (const { type } of events) counts[type] += 1;
  return counts;
}

export function toNeeds({ kind, district, budgetMin, budgetMax, rooms }: Intent): Needs {
  return { kind, districts: [district], budgetMin, budgetMax, rooms: rooms || null, areaMinM2: null, areaMaxM2: null };
}
