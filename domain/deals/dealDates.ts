import { AppError } from '../errors';
import { addDays, type Day } from '../time';
import type { Deal, DealDateKind, OpenDealStage } from './deal';
import { isStageBefore, listDealStages } from './stages';

const DEFAULT_LEASE_DAYS = 365;
const STAGE_REMINDER_DAYS = 1;
export const LEASE_REMINDER_DAYS = 30;

export interface DealDate {
  kind: OpenDealStage | 'leaseEnd';
  day: Day;
  /** The day of the local notification. */
  reminderDay: Day;
}

/** Compares code units, because `localeCompare` is slow on Hermes. */
export function compareDays(left: Day, right: Day): number {
  return Number(left > right) - Number(left < right);
}

function listOpenDays(deal: Deal, today: Day): Omit<DealDate, 'reminderDay'>[] {
  if (deal.stage === 'cancelled') return [];
  const kinds: DealDate['kind'][] = listDealStages(deal).filter((stage) => !isStageBefore(stage, deal.stage));
  if (deal.dates.leaseEnd && deal.dates.leaseEnd >= today) kinds.push('leaseEnd');
  return kinds
    .map((kind) => ({ kind, day: deal.dates[kind] ?? '' }))
    .filter(({ day }) => day !== '')
    .sort((left, right) => compareDays(left.day, right.day));
}

/**
 * Lists the dates of `deal` that still need the agent, earliest first: those of the current and later stages, overdue
 * ones included, and the end of a lease that has not ended.
 */
export function listOpenDealDates(deal: Deal, today: Day): DealDate[] {
  return listOpenDays(deal, today).map(({ kind, day }) => ({
    kind,
    day,
    reminderDay: addDays(day, kind === 'leaseEnd' ? -LEASE_REMINDER_DAYS : -STAGE_REMINDER_DAYS),
  }));
}

export function getNextDealDay(deal: Deal, today: Day): Day | undefined {
  return listOpenDays(deal, today)[0]?.day;
}

export function listDateKinds(deal: Deal): DealDateKind[] {
  return deal.kind === 'rent' ? [...listDealStages(deal), 'leaseStart', 'leaseEnd'] : listDealStages(deal);
}

/** Returns the day on which the date picker opens. An unset lease end opens on the last day of a one-year lease. */
export function getSuggestedDay(dates: Deal['dates'], kind: DealDateKind, today: Day): Day {
  const { leaseStart } = dates;
  return dates[kind] ?? (kind === 'leaseEnd' && leaseStart ? addDays(leaseStart, DEFAULT_LEASE_DAYS - 1) : today);
}

/** Returns a copy of `dates` with one date changed. A null `day` removes it. */
export function setDealDate(dates: Deal['dates'], kind: DealDateKind, day: Day | null): Deal['dates'] {
  const newDates = { ...dates };
  if (day) newDates[kind] = day;
  else delete newDates[kind];
  const { leaseStart, leaseEnd } = newDates;
  if (leaseStart && leaseEnd && leaseEnd <= leaseStart) {
    throw new AppError('leaseEndBeforeStart', `leaseEnd (${leaseEnd}) must be after leaseStart (${leaseStart})`);
  }
  return newDates;
}
