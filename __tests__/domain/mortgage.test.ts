import fc from 'fast-check';

import { computeMortgage, groupByYear, REPAYMENT_METHODS, sumInstallments } from '@/domain/calculator/mortgage';

const MILLION_LOAN = { amount: 1_000_000, annualRatePercent: 4.9 };
const PROPERTY_OPTIONS = { seed: 7, numRuns: 200 };

const loanArbitrary = fc.record({
  amount: fc.integer({ min: 1000, max: 240_000_000 }),
  annualRatePercent: fc.integer({ min: 0, max: 3600 }).map((basisPoints) => basisPoints / 100),
});
const monthCountArbitrary = fc.integer({ min: 1, max: 30 }).map((yearCount) => yearCount * 12);
const mortgageArbitrary = fc
  .tuple(loanArbitrary, fc.constantFrom(...REPAYMENT_METHODS), monthCountArbitrary)
  .map(([loan, method, monthCount]) => computeMortgage([loan], method, monthCount));

test('gives the published equal payment and interest for 1,000,000 at 4.9% over 360 months', () => {
  expect(computeMortgage([MILLION_LOAN], 'equalPayment', 360)).toMatchObject({
    firstPaymentFen: 530_727,
    interestFen: 91_061_619,
  });
});

test('gives the published equal-principal values for 1,000,000 at 4.9% over 360 months', () => {
  expect(computeMortgage([MILLION_LOAN], 'equalPrincipal', 360)).toMatchObject({
    firstPaymentFen: 686_111,
    interestFen: 73_704_167,
  });
});

test('gives the published equal payment for 200,000 at 7.5% over 180 months', () => {
  expect(computeMortgage([{ amount: 200_000, annualRatePercent: 7.5 }], 'equalPayment', 180).firstPaymentFen).toBe(
    185_402,
  );
});

test('lowers an equal-principal payment by the interest on one month’s principal', () => {
  expect(computeMortgage([MILLION_LOAN], 'equalPrincipal', 360).monthlyDecreaseFen).toBe(1134);
});

test.each(REPAYMENT_METHODS)('divides the loan evenly at a zero rate with %s', (method) => {
  const mortgage = computeMortgage([{ amount: 1_200_000, annualRatePercent: 0 }], method, 120);

  expect(mortgage).toMatchObject({ firstPaymentFen: 1_000_000, interestFen: 0, monthlyDecreaseFen: 0 });
});

test('adds up the payments and the interest of a combined loan', () => {
  const mortgage = computeMortgage([MILLION_LOAN, { amount: 360_000, annualRatePercent: 0 }], 'equalPayment', 360);

  expect(mortgage).toMatchObject({ firstPaymentFen: 630_727, interestFen: 91_061_619, loanFen: 136_000_000 });
});

test('groups a schedule into years of twelve months', () => {
  const years = groupByYear(computeMortgage([MILLION_LOAN], 'equalPayment', 36).schedule);

  expect(years.map((installments) => installments.length)).toEqual([12, 12, 12]);
});

test('ends every schedule with a zero balance', () => {
  fc.assert(
    fc.property(mortgageArbitrary, ({ schedule }) => {
      expect(schedule.at(-1).balanceFen).toBe(0);
    }),
    PROPERTY_OPTIONS,
  );
});

test('repays the loan to within one fen of rounding per month', () => {
  fc.assert(
    fc.property(mortgageArbitrary, ({ schedule, loanFen }) => {
      const { paymentFen, interestFen } = sumInstallments(schedule);
      expect(Math.abs(paymentFen - interestFen - loanFen)).toBeLessThanOrEqual(schedule.length);
    }),
    PROPERTY_OPTIONS,
  );
});

test('charges the same amount in every month of an equal-payment loan', () => {
  fc.assert(
    fc.property(loanArbitrary, monthCountArbitrary, (loan, monthCount) => {
      const { schedule } = computeMortgage([loan], 'equalPayment', monthCount);
      expect(new Set(schedule.map(({ paymentFen }) => paymentFen)).size).toBe(1);
    }),
    PROPERTY_OPTIONS,
  );
});
