import type { DailyStats } from '../statistics/counters';
import { getShanghaiDay } from '../time';
import type { ClickCharge } from './wallet';

interface DayTotals {
  clickCount: number;
  spendFen: number;
}

export interface ChargeHistoryRow {
  id: string;
  charge: ClickCharge;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  /** Undefined while the day is partly loaded and `dailyStats` does not cover it. */
  dayTotals: DayTotals | undefined;
}

function sumCharges(charges: ClickCharge[]): DayTotals {
  return {
    clickCount: charges.filter(({ amountFen }) => amountFen > 0).length,
    spendFen: charges.reduce((totalFen, { amountFen }) => totalFen + amountFen, 0),
  };
}

/** Groups `charges`, newest first, by Shanghai day. The next page can continue the oldest day, so it is not summed. */
export function buildChargeHistory(
  charges: ClickCharge[],
  hasNextPage: boolean,
  dailyStats: DailyStats[],
): ChargeHistoryRow[] {
  const chargesByDay = new Map<string, ClickCharge[]>();
  for (const charge of charges) {
    const day = getShanghaiDay(charge.at);
    const dayCharges = chargesByDay.get(day) ?? [];
    dayCharges.push(charge);
    chargesByDay.set(day, dayCharges);
  }

  return [...chargesByDay].flatMap(([day, dayCharges], dayIndex) => {
    const isPartial = hasNextPage && dayIndex === chargesByDay.size - 1;
    const stats = dailyStats.find((candidate) => candidate.day === day);
    const storedTotals = stats && { clickCount: stats.clicks ?? 0, spendFen: stats.spendFen ?? 0 };
    const dayTotals = isPartial ? storedTotals : sumCharges(dayCharges);
    return dayCharges.map((charge, index) => ({
      id: charge.id,
      charge,
      isFirstOfDay: index === 0,
      isLastOfDay: index === dayCharges.length - 1,
      dayTotals,
    }));
  });
}
