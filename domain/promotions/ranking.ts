import { FEN_PER_YUAN } from '../parsing/numbers';
import { BID_STEP_FEN, MAX_BID_FEN, MIN_BID_FEN, type BidThreshold } from './contracts';
import type { RankBand } from './promotion';

export function getRankBand(bidPerClickFen: number, { tenthHighestBidFen }: BidThreshold): RankBand {
  return bidPerClickFen > (tenthHighestBidFen ?? 0) ? 'top10' : 'other';
}

/** Returns the nearest valid bid above (`direction` 1) or below (-1) `bidFen`, clamped to the bid limits. */
export function stepBid(bidFen: number, direction: 1 | -1): number {
  const roundToStep = direction === 1 ? Math.floor : Math.ceil;
  const steppedBidFen = (roundToStep(bidFen / BID_STEP_FEN) + direction) * BID_STEP_FEN;
  return Math.min(MAX_BID_FEN, Math.max(MIN_BID_FEN, steppedBidFen));
}

export function getLowestTop10Bid({ tenthHighestBidFen }: BidThreshold): number {
  return stepBid(tenthHighestBidFen ?? 0, 1);
}

/** The portal orders promoted rentals by `qualityScore` × the bid in yuan. */
export function getOrderingWeight(qualityScore: number, bidPerClickFen: number): number {
  return (qualityScore * bidPerClickFen) / FEN_PER_YUAN;
}
