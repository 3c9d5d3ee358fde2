import { FEN_PER_YUAN } from '../parsing/numbers';

export const MONTHS_PER_YEAR = 12;

/** 等额本息 and 等额本金. */
export const REPAYMENT_METHODS = ['equalPayment', 'equalPrincipal'] as const;
export type RepaymentMethod = (typeof REPAYMENT_METHODS)[number];

export interface Loan {
  /** Whole yuan. */
  amount: number;
  annualRatePercent: number;
}

/** One month's repayment, or the sum of several. */
export interface Installment {
  paymentFen: number;
  interestFen: number;
  /** The debt that remains afterwards. */
  balanceFen: number;
}

export interface Mortgage {
  schedule: Installment[];
  loanFen: number;
  /** Computed from unrounded payments, so it can differ slightly from the sum of `schedule`. */
  interestFen: number;
  firstPaymentFen: number;
  /** How much lower each payment is than the one before. Zero for equal payments. */
  monthlyDecreaseFen: number;
}

function getMonthlyRate({ annualRatePercent }: Loan): number {
  return annualRatePercent / 100 / MONTHS_PER_YEAR;
}

function sumValues<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns the unrounded debt after `paidCount` payments. The closed form accumulates no error and ends at zero. */
function computeBalanceFen(loan: Loan, method: RepaymentMethod, monthCount: number, paidCount: number): number {
  const logGrowth = Math.log1p(getMonthlyRate(loan));
  const repaidFraction =
    method === 'equalPrincipal' || logGrowth === 0
      ? paidCount / monthCount
      : Math.expm1(paidCount * logGrowth) / Math.expm1(monthCount * logGrowth);
  return loan.amount * FEN_PER_YUAN * (1 - repaidFraction);
}

/** Returns the unrounded installment with the zero-based `monthIndex`. */
function computeInstallment(loan: Loan, method: RepaymentMethod, monthCount: number, monthIndex: number): Installment {
  const openingBalanceFen = computeBalanceFen(loan, method, monthCount, monthIndex);
  const balanceFen = computeBalanceFen(loan, method, monthCount, monthIndex + 1);
  const interestFen = openingBalanceFen * getMonthlyRate(loan);
  return { paymentFen: openingBalanceFen - balanceFen + interestFen, interestFen, balanceFen };
}

/** Removes floating-point noise first, so that equal amounts on half a fen all round the same way. */
function roundFen(amountFen: number): number {
  return Math.round(Math.round(amountFen * 10_000) / 10_000);
}

/** Adds up `loans`, each rounded to the fen, as each lender collects its own payment. */
export function computeMortgage(loans: Loan[], method: RepaymentMethod, monthCount: number): Mortgage {
  const monthIndexes = Array.from({ length: monthCount }, (_, index) => index);
  const exactSchedules = loans.map((loan) =>
    monthIndexes.map((index) => computeInstallment(loan, method, monthCount, index)),
  );

  function sumField(monthIndex: number, field: keyof Installment): number {
    return sumValues(exactSchedules, (schedule) => roundFen(schedule[monthIndex]?.[field] ?? 0));
  }

  function computeDecreaseFen(loan: Loan): number {
    return roundFen(((loan.amount * FEN_PER_YUAN) / monthCount) * getMonthlyRate(loan));
  }

  return {
    schedule: monthIndexes.map((index) => ({
      paymentFen: sumField(index, 'paymentFen'),
      interestFen: sumField(index, 'interestFen'),
      balanceFen: sumField(index, 'balanceFen'),
    })),
    loanFen: sumValues(loans, ({ amount }) => amount * FEN_PER_YUAN),
    interestFen: sumValues(exactSchedules, (schedule) => roundFen(sumInstallments(schedule).interestFen)),
    firstPaymentFen: sumField(0, 'paymentFen'),
    monthlyDecreaseFen: method === 'equalPrincipal' ? sumValues(loans, computeDecreaseFen) : 0,
  };
}

/** Sums consecutive installments. The balance is that of the last one. */
export function sumInstallments(installments: Installment[]): Installment {
  return {
    paymentFen: sumValues(installments, ({ paymentFen }) => paymentFen),
    interestFen: sumValues(installments, ({ interestFen }) => interestFen),
    balanceFen: installments.at(-1)?.balanceFen ?? 0,
  };
}

export function groupByYear(schedule: Installment[]): Installment[][] {
  return Array.from({ length: Math.ceil(schedule.length / MONTHS_PER_YEAR) }, (_, yearIndex) =>
    schedule.slice(yearIndex * MONTHS_PER_YEAR, (yearIndex + 1) * MONTHS_PER_YEAR),
  );
}
