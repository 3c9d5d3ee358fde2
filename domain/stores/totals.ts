import * as z from '@/vendor/zod';

export const TOTAL_NAMES = [
  'listings',
  'clients',
  'leads',
  'unansweredLeads',
  'viewings',
  'deals',
  'commission',
] as const;
export type TotalName = (typeof TOTAL_NAMES)[number];

/** `commission` is whole yuan, and the others are counts. */
export const totalsSchema = z.record(z.enum(TOTAL_NAMES), z.number());
export type Totals = z.infer<typeof totalsSchema>;

export function sumTotals(totalsList: Totals[]): Totals {
  const sum = { listings: 0, clients: 0, leads: 0, unansweredLeads: 0, viewings: 0, deals: 0, commission: 0 };
  for (const totals of totalsList) {
    for (const name of TOTAL_NAMES) sum[name] += totals[name];
  }
  return sum;
}
