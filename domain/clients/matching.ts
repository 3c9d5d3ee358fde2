import type { Listing } from '../listings/listing';
import type { Client, ClientContent } from './client';
import { isClientActive } from './stage';

/** Asking prices are negotiable, so a listing slightly over the budget is still worth showing. */
const OVER_BUDGET_TOLERANCE = 0.05;
const UNDER_BUDGET_TOLERANCE = 0.1;

/** The budget outweighs the room count. The lead search reads listings in this order. */
const REASON_SCORES = { district: 2, withinBudget: 6, underBudget: 4, overBudget: 2, rooms: 2, extraRoom: 1, area: 2 };

export type MatchReason = keyof typeof REASON_SCORES;
export type Needs = Pick<
  ClientContent,
  'kind' | 'districts' | 'budgetMin' | 'budgetMax' | 'rooms' | 'areaMinM2' | 'areaMaxM2'
>;
type ListingFacts = Pick<Listing, 'kind' | 'district' | 'price' | 'rooms' | 'areaM2'>;
type Comparison = MatchReason | 'unspecified' | 'mismatch';

export interface Match {
  score: number;
  reasons: MatchReason[];
}

export interface ListingMatch extends Match {
  id: string;
  listing: Listing;
}

export interface ClientMatch extends Match {
  id: string;
  client: Client;
  /** True when the listing's last price cut brought it into, or close to, the client's budget. */
  fitsSincePriceCut: boolean;
}

export function getPriceLimits({ budgetMin, budgetMax }: Pick<Needs, 'budgetMin' | 'budgetMax'>): {
  minPrice: number;
  maxPrice: number;
} {
  return {
    minPrice: Math.round((budgetMin ?? 0) * (1 - UNDER_BUDGET_TOLERANCE)),
    maxPrice: Math.round((budgetMax || Infinity) * (1 + OVER_BUDGET_TOLERANCE)),
  };
}

function compareDistrict({ districts }: Needs, { district }: ListingFacts): Comparison {
  if (districts.length === 0) return 'unspecified';
  return district && districts.includes(district) ? 'district' : 'mismatch';
}

function comparePrice(needs: Needs, { price }: ListingFacts): Comparison {
  const { budgetMin, budgetMax } = needs;
  if (!budgetMin && !budgetMax) return 'unspecified';
  const { minPrice, maxPrice } = getPriceLimits(needs);
  if (!price || price < minPrice || price > maxPrice) return 'mismatch';
  if (budgetMax && price > budgetMax) return 'overBudget';
  return budgetMin && price < budgetMin ? 'underBudget' : 'withinBudget';
}

function compareRooms(needs: Needs, { rooms }: ListingFacts): Comparison {
  if (!needs.rooms) return 'unspecified';
  if (rooms === needs.rooms) return 'rooms';
  return rooms === needs.rooms + 1 ? 'extraRoom' : 'mismatch';
}

function compareArea({ areaMinM2, areaMaxM2 }: Needs, { areaM2 }: ListingFacts): Comparison {
  if (!areaMinM2 && !areaMaxM2) return 'unspecified';
  return areaM2 && areaM2 >= (areaMinM2 ?? 0) && areaM2 <= (areaMaxM2 || Infinity) ? 'area' : 'mismatch';
}

const CRITERIA = [compareDistrict, comparePrice, compareRooms, compareArea];

/** Matches leads and clients alike. Returns null when a stated need is not met, or when `needs` states none. */
export function matchListing(needs: Needs, listing: ListingFacts): Match | null {
  if (needs.kind !== listing.kind) return null;
  const reasons: MatchReason[] = [];
  for (const compareCriterion of CRITERIA) {
    const comparison = compareCriterion(needs, listing);
    if (comparison === 'mismatch') return null;
    if (comparison !== 'unspecified') reasons.push(comparison);
  }
  const score = reasons.reduce((sum, reason) => sum + REASON_SCORES[reason], 0);
  return score > 0 ? { score, reasons } : null;
}

/** Lists the published listings that fit `needs`, best first. */
export function listMatchingListings(needs: Needs, listings: Listing[]): ListingMatch[] {
  const matches: ListingMatch[] = [];
  for (const listing of listings) {
    const match = listing.status === 'published' && matchListing(needs, listing);
    if (match) matches.push({ id: listing.id, listing, ...match });
  }
  return matches.sort(
    (left, right) => right.score - left.score || (right.listing.qualityScore ?? 0) - (left.listing.qualityScore ?? 0),
  );
}

/** Returns the previous price if the last change was a cut. A queued change counts, although the history lacks it. */
function getPriceBeforeCut({ price, priceHistory = [] }: Pick<Listing, 'price' | 'priceHistory'>): number | null {
  const previousPrice = priceHistory.findLast((entry) => entry.price !== price)?.price;
  return price && previousPrice && previousPrice > price ? previousPrice : null;
}

/** Lists the active clients whom `listing` fits: those gained by a price cut first, then best first. */
export function listMatchingClients(listing: Listing, clients: Client[]): ClientMatch[] {
  const listingBeforeCut = { ...listing, price: getPriceBeforeCut(listing) };
  const matches: ClientMatch[] = [];
  for (const client of clients) {
    const match = isClientActive(client) && matchListing(client, listing);
    if (!match) continue;
    const fitsSincePriceCut =
      listingBeforeCut.price !== null && match.score > (matchListing(client, listingBeforeCut)?.score ?? 0);
    matches.push({ id: client.id, client, fitsSincePriceCut, ...match });
  }
  return matches.sort(
    (left, right) => Number(right.fitsSincePriceCut) - Number(left.fitsSincePriceCut) || right.score - left.score,
  );
}
