import type { Day } from '../time';
import type { Deal } from './deal';

export interface DealDate {
  kind: 'deposit' | 'contract' | 'loan' | 'transfer' | 'handover' | 'leaseEnd';
  day: Day;
  /** The day of the local notification. */
  reminderDay: Day;
}

/** Lists the dates of `deal` that still need the agent, overdue ones included. */
export function listOpenDealDates(_deal: Deal, _today: Day): DealDate[] {
  return [];
}
