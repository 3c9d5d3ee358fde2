import { computeEstimate } from '@/domain/calculator/estimate';
import { buildPurchaseFormSchema, buildPurchaseFormValues } from '@/domain/calculator/purchaseForm';

import { buildListing } from '../support/builders';
import { buildDeal } from '../support/dealBuilders';

function parseForm(overrides = {}, listing = buildListing({ price: 5_000_000, holdingPeriod: 'twoYears' }), deal?) {
  return buildPurchaseFormSchema('wan').safeParse({ ...buildPurchaseFormValues('wan', listing, deal), ...overrides });
}

function estimateForm(overrides = {}, listing?, deal?) {
  return computeEstimate(parseForm(overrides, listing, deal).data);
}

test('adds the down payment, the taxes and the commission to the total cash', () => {
  expect(estimateForm().totalCashFen).toBe((1_500_000 + 50_000 + 50_000 + 100_000) * 100);
});

test('borrows the rest of a combined loan commercially', () => {
  expect(estimateForm({ loanType: 'combined', providentAmount: '160' }).loans).toEqual([
    { lender: 'commercial', amount: 1_900_000, annualRatePercent: 3.5 },
    { lender: 'provident', amount: 1_600_000, annualRatePercent: 2.6 },
  ]);
});

test.each([{ loanType: 'provident' }, { loanType: 'combined', providentAmount: '900' }])(
  'borrows only the needed amount from the provident fund for %j',
  (overrides) => {
    expect(estimateForm(overrides).loans).toEqual([{ lender: 'provident', amount: 3_500_000, annualRatePercent: 2.6 }]);
  },
);

test.each([{ loanType: 'cash' }, { downPaymentPercent: '100' }])('has no mortgage for %j', (overrides) => {
  expect(estimateForm(overrides)).toMatchObject({ mortgage: null, downPaymentFen: 500_000_000 });
});

test('estimates no taxes for a shop', () => {
  expect(estimateForm({}, buildListing({ propertyType: 'shop' })).taxes).toEqual([]);
});

test('takes the price and the exact fixed commission from a deal', () => {
  const deal = buildDeal({ price: 6_380_000, commission: 100_000, commissionPercent: null });

  expect(estimateForm({}, buildListing(), deal)).toMatchObject({
    purchase: { price: 6_380_000 },
    commissionFen: 10_000_000,
  });
});

test('reads units and full-width digits as it reads clean input', () => {
  const typedValues = {
    price: ' ５００万 ',
    commercialRatePercent: '３。５％',
    downPaymentPercent: '30%',
    areaM2: '118平米',
  };

  expect(parseForm(typedValues).data).toEqual(parseForm().data);
});

test('ignores an invalid field that the loan type hides', () => {
  expect(parseForm({ loanType: 'commercial', providentRatePercent: '' }).success).toBe(true);
});

test.each([
  ['price', '', 'required'],
  ['price', 'abc', 'notNumber'],
  ['downPaymentPercent', '101', 'outOfRange'],
  ['commercialRatePercent', '-1', 'outOfRange'],
  ['yearCount', '0', 'outOfRange'],
  ['yearCount', '31', 'outOfRange'],
  ['yearCount', '2.5', 'notWholeNumber'],
])('rejects %s "%s" as %s', (field, text, code) => {
  expect(parseForm({ [field]: text }).error.issues).toMatchObject([{ path: [field], message: code }]);
});
