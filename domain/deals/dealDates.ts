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

/**
 * Lists the dates of `deal` that still need the agent, earliest first: those of the current and later stages, overdue
 * ones included, and the end of a lease that has not ended.
 */
export function listOpenDealDates(deal: Deal, today: Day): DealDate[] {
  if (deal.stage === 'cancelled') return [];
  const openDates = listDealStages(deal).flatMap((kind): DealDate[] => {
    const day = deal.dates[kind];
    if (!day || isStageBefore(kind, deal.stage)) return [];
    return [{ kind, day, reminderDay: addDays(day, -STAGE_REMINDER_DAYS) }];
  });
  const { leaseEnd } = deal.dates;
  if (leaseEnd && leaseEnd >= today) {
    openDates.push({ kind: 'leaseEnd', day: leaseEnd, reminderDay: addDays(leaseEnd, -LEASE_REMINDER_DAYS) });
  }
  return openDates.sort((first, second) => first.day.localeCompare(second.day));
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
