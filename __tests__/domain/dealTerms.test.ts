import { getTermsChanges } from '@/domain/deals/terms';
import { buildDefaultFormValues, buildFormValues, buildTermsFormSchema } from '@/domain/deals/termsForm';

import { buildDeal } from '../support/dealBuilders';

function parseSaleForm(overrides = {}) {
  return buildTermsFormSchema('sale', 'wan').safeParse({
    ...buildDefaultFormValues('sale', 6_380_000, 'wan'),
    ...overrides,
  });
}

test('computes the commission from the default rate', () => {
  expect(parseSaleForm().data).toEqual({
    price: 6_380_000,
    deposit: null,
    commission: 127_600,
    commissionPercent: 2,
    hasLoan: true,
  });
});

test('stores a fixed commission without a rate', () => {
  expect(parseSaleForm({ commissionMode: 'amount', commission: '10万' }).data).toMatchObject({
    commission: 100_000,
    commissionPercent: null,
  });
});

test('reads units and full-width digits', () => {
  expect(parseSaleForm({ price: '６００万', deposit: '¥50,000', commission: '1.5 %' }).data).toMatchObject({
    price: 6_000_000,
    deposit: 50_000,
    commission: 90_000,
  });
});

test.each([
  ['price', '', 'required'],
  ['price', '0', 'outOfRange'],
  ['deposit', 'some', 'notNumber'],
  ['deposit', '200000', 'aboveDealPrice'],
  ['commission', '101', 'aboveDealPrice'],
  ['commission', '-1', 'outOfRange'],
])('rejects %s "%s" of a sale as %s', (field, text, code) => {
  expect(parseSaleForm({ [field]: text }).error.issues).toMatchObject([{ path: [field], message: code }]);
});

test('accepts a deposit and a commission of several months’ rent', () => {
  const values = { ...buildDefaultFormValues('rent', 10_000, 'yuan'), deposit: '30000', commission: '200' };

  expect(buildTermsFormSchema('rent', 'yuan').parse(values)).toMatchObject({
    deposit: 30_000,
    commission: 20_000,
    hasLoan: false,
  });
});

test('returns unedited terms unchanged', () => {
  const terms = { price: 6_385_501, deposit: 12_345, commission: 99_999, commissionPercent: null, hasLoan: false };

  expect(parseSaleForm(buildFormValues(terms, 'wan')).data).toEqual(terms);
});

test('moves a deal from loan to transfer when it becomes a cash sale', () => {
  expect(getTermsChanges(buildDeal({ stage: 'loan' }), parseSaleForm({ hasLoan: false }).data).stage).toBe('transfer');
});
