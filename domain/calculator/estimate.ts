import { computeCommission } from '../deals/terms';
import { FEN_PER_YUAN } from '../parsing/numbers';
import { computeMortgage, MONTHS_PER_YEAR, type Loan, type Mortgage, type RepaymentMethod } from './mortgage';
import { listTaxes, type Tax, type TaxFacts } from './taxes';

export const LOAN_TYPES = ['commercial', 'provident', 'combined', 'cash'] as const;
export type LoanType = (typeof LOAN_TYPES)[number];

/** Amounts are whole yuan. */
export interface Purchase extends TaxFacts {
  price: number;
  loanType: LoanType;
  downPaymentPercent: number;
  /** The provident fund's part of a combined loan. */
  providentAmount: number;
  commercialRatePercent: number;
  providentRatePercent: number;
  yearCount: number;
  method: RepaymentMethod;
  /** False for non-residential, inherited or gifted property, whose taxes follow other rules. */
  isStandardDwelling: boolean;
  commissionPercent: number;
}

interface LoanPart extends Loan {
  lender: 'commercial' | 'provident';
}

export interface Estimate {
  purchase: Purchase;
  loans: LoanPart[];
  /** Null when nothing is borrowed. */
  mortgage: Mortgage | null;
  downPaymentFen: number;
  /** Empty when the taxes cannot be estimated. */
  taxes: Tax[];
  taxFen: number;
  commissionFen: number;
  /** Down payment, every tax and the commission. */
  totalCashFen: number;
}

function splitLoan(purchase: Purchase, loanAmount: number): LoanPart[] {
  const { loanType, commercialRatePercent, providentRatePercent } = purchase;
  const providentLimit = { commercial: 0, cash: 0, provident: Infinity, combined: purchase.providentAmount }[loanType];
  const providentAmount = Math.min(loanAmount, providentLimit);
  const loans: LoanPart[] = [
    { lender: 'commercial', amount: loanAmount - providentAmount, annualRatePercent: commercialRatePercent },
    { lender: 'provident', amount: providentAmount, annualRatePercent: providentRatePercent },
  ];
  return loans.filter(({ amount }) => amount > 0);
}

export function computeEstimate(purchase: Purchase): Estimate {
  const { price, loanType, downPaymentPercent, method, yearCount } = purchase;
  const downPayment = loanType === 'cash' ? price : Math.round((price * downPaymentPercent) / 100);
  const loans = splitLoan(purchase, price - downPayment);
  const taxes = purchase.isStandardDwelling ? listTaxes(price, purchase) : [];
  const downPaymentFen = downPayment * FEN_PER_YUAN;
  const taxFen = taxes.reduce((sum, { amountFen }) => sum + amountFen, 0);
  const commissionFen = computeCommission(price, purchase.commissionPercent) * FEN_PER_YUAN;

  return {
    purchase,
    loans,
    mortgage: loans.length > 0 ? computeMortgage(loans, method, yearCount * MONTHS_PER_YEAR) : null,
    downPaymentFen,
    taxes,
    taxFen,
    commissionFen,
    totalCashFen: downPaymentFen + taxFen + commissionFen,
  };
}
