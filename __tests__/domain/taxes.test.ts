import { getHoldingPeriod, listTaxes } from '@/domain/calculator/taxes';

/** Returns each tax in yuan, by kind. */
function computeTaxes(overrides = {}, price = 5_000_000) {
  const facts = { areaM2: 90, homeOrdinal: 'first', holdingPeriod: 'twoYears', isOnlyHome: false, ...overrides };
  return Object.fromEntries(listTaxes(price, facts).map(({ kind, amountFen }) => [kind, amountFen / 100]));
}

test.each([
  ['first', 140, 50_000],
  ['first', 140.01, 75_000],
  ['second', 140, 50_000],
  ['second', 140.01, 100_000],
  ['third', 140, 150_000],
  ['third', 140.01, 150_000],
])('charges a %s home of %d m² a deed tax of %d', (homeOrdinal, areaM2, expected) => {
  expect(computeTaxes({ homeOrdinal, areaM2 }).deedTax).toBe(expected);
});

test('bases every tax on the price before VAT when VAT is due', () => {
  expect(computeTaxes({ holdingPeriod: 'underTwoYears' }, 5_150_000)).toEqual({
    deedTax: 50_000,
    vat: 150_000,
    surcharges: 9000,
    incomeTax: 50_000,
  });
});

test('rounds VAT to the fen', () => {
  expect(computeTaxes({ holdingPeriod: 'underTwoYears' }).vat).toBe(145_631.07);
});

test.each(['twoYears', 'fiveYears'])('charges no VAT for the holding period %s', (holdingPeriod) => {
  expect(computeTaxes({ holdingPeriod }).vat).toBe(0);
});

test.each([
  ['fiveYears', true, 0],
  ['fiveYears', false, 50_000],
  ['twoYears', true, 50_000],
])('charges the holding period %s with isOnlyHome %s an income tax of %d', (holdingPeriod, isOnlyHome, expected) => {
  expect(computeTaxes({ holdingPeriod, isOnlyHome }).incomeTax).toBe(expected);
});

test.each([
  ['2025-01-10', '2027-01-09', 'underTwoYears'],
  ['2025-01-09', '2027-01-09', 'twoYears'],
  ['2022-01-10', '2027-01-09', 'twoYears'],
  ['2022-01-09', '2027-01-09', 'fiveYears'],
  ['2024-02-29', '2026-03-01', 'twoYears'],
  ['2030-01-01', '2027-01-09', 'underTwoYears'],
])('counts the time from %s to %s as %s', (acquiredDay, today, expected) => {
  expect(getHoldingPeriod(acquiredDay, today)).toBe(expected);
});
