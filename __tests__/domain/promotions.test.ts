import { decideCharge, settleClicks } from '@/domain/promotions/charging';
import {
  changeTerms,
  confirmActivation,
  pausePromotion,
  resumePromotion,
  rollOverPromotion,
} from '@/domain/promotions/lifecycle';
import { getLowestTop10Bid, getOrderingWeight, getRankBand, stepBid } from '@/domain/promotions/ranking';
import { countPromotionLeads } from '@/domain/promotions/results';
import { suggestTerms, termsFormSchema } from '@/domain/promotions/termsForm';
import { DAY_MS } from '@/domain/time';
import { buildChargeHistory } from '@/domain/wallet/chargeHistory';
import { topUpFormSchema } from '@/domain/wallet/contracts';

import { buildListing, NOW_MS } from '../support/builders';
import { buildClick, buildPromotion } from '../support/promotionBuilders';

const TODAY = '2027-01-09';
const TOMORROW = '2027-01-10';
const ACTIVATION_STATE = { listing: buildListing(), balanceFen: 10_000 };

describe('decideCharge', () => {
  function decideClick(promotionOverrides = {}, { balanceFen = 10_000, today = TODAY, ...clickOverrides } = {}) {
    const promotion = buildPromotion(promotionOverrides);
    return decideCharge(promotion, balanceFen, buildClick(promotion.id, clickOverrides), today);
  }

  test.each([
    [undefined, 200],
    [150, 150],
    [900, 200],
  ])('charges a click shown under a bid of %s with %i fen', (bidPerClickFen, amountFen) => {
    expect(decideClick({}, { bidPerClickFen }).amountFen).toBe(amountFen);
  });

  test('exhausts a promotion once another click would exceed the budget', () => {
    expect(decideClick({ spentTodayFen: 700 }).promotion).toMatchObject({ status: 'exhausted', spentTodayFen: 900 });
  });

  test('charges nothing when the click does not fit the budget', () => {
    expect(decideClick({ spentTodayFen: 900 })).toMatchObject({ amountFen: 0, noChargeReason: 'exhausted' });
  });

  test.each(['pending', 'paused', 'ended'])('charges nothing for status %s', (status) => {
    expect(decideClick({ status })).toMatchObject({ amountFen: 0, noChargeReason: status });
  });

  test.each([
    [199, 0, true],
    [200, 200, true],
    [399, 200, true],
    [400, 200, false],
  ])('with a balance of %i fen charges %i fen and sets isBalanceLow to %s', (balanceFen, amountFen, isBalanceLow) => {
    expect(decideClick({}, { balanceFen })).toMatchObject({ amountFen, isBalanceLow });
  });

  test('rolls over before charging the first click of a day', () => {
    const { promotion } = decideClick({ status: 'exhausted', spentTodayFen: 1000 }, { today: TOMORROW });

    expect(promotion).toMatchObject({ status: 'active', spentTodayFen: 200, spendDate: TOMORROW });
  });

  test.each([
    [TODAY, 200],
    [TOMORROW, 0],
  ])('with an endDate of 2027-01-09 charges a click on %s with %i fen', (today, amountFen) => {
    expect(decideClick({ endDate: TODAY }, { today }).amountFen).toBe(amountFen);
  });
});

test('settleClicks reports a low balance once per batch', () => {
  const promotions = [buildPromotion(), buildPromotion({ bidPerClickFen: 50 })];
  const clicks = [0, 0, 1].map((index) => buildClick(promotions[index].id));

  const { settledClicks } = settleClicks({ balanceFen: 300, promotions }, clicks, [], TODAY);

  expect(settledClicks.map(({ isBalanceLow }) => isBalanceLow)).toEqual([true, false, false]);
});

describe('lifecycle', () => {
  test('keeps the reason of a promotion that is already paused', () => {
    const promotion = buildPromotion({ status: 'paused', pauseReason: 'agent' });

    expect(pausePromotion(promotion, 'lowBalance').pauseReason).toBe('agent');
  });

  test('keeps a paused promotion paused at midnight', () => {
    const promotion = buildPromotion({ status: 'paused', spentTodayFen: 1000 });

    expect(rollOverPromotion(promotion, TOMORROW)).toMatchObject({ status: 'paused', spentTodayFen: 0 });
  });

  test('ignores the confirmation of an earlier activation', () => {
    const promotion = resumePromotion(buildPromotion({ status: 'paused' }), ACTIVATION_STATE);

    expect(confirmActivation(promotion, 1).status).toBe('pending');
  });

  test('resumes into exhausted when the budget is used up', () => {
    const promotion = resumePromotion(buildPromotion({ status: 'paused', spentTodayFen: 1000 }), ACTIVATION_STATE);

    expect(confirmActivation(promotion, 2).status).toBe('exhausted');
  });

  test.each([
    ['exhausted', 2000, 'active'],
    ['active', 400, 'exhausted'],
  ])('changes status %s with a budget of %i fen to %s', (status, dailyBudgetFen, expectedStatus) => {
    const promotion = buildPromotion({ status, spentTodayFen: 800 });
    const terms = { bidPerClickFen: 200, dailyBudgetFen, endDate: TODAY };

    expect(changeTerms(promotion, terms, ACTIVATION_STATE, TODAY).status).toBe(expectedStatus);
  });

  test('rejects raising the bid above the balance', () => {
    const terms = { bidPerClickFen: 20_000, dailyBudgetFen: 20_000, endDate: TODAY };

    expect(() => changeTerms(buildPromotion(), terms, ACTIVATION_STATE, TODAY)).toThrow('balanceFen (10000)');
  });
});

describe('ranking', () => {
  test.each([
    [190, 180, 'top10'],
    [180, 180, 'other'],
    [50, null, 'top10'],
  ])('ranks a bid of %i against a threshold of %s as %s', (bidFen, tenthHighestBidFen, rankBand) => {
    expect(getRankBand(bidFen, { tenthHighestBidFen })).toBe(rankBand);
  });

  test.each([
    [180, 190],
    [185, 190],
    [null, 50],
  ])('for a threshold of %s finds the lowest top-10 bid %i', (tenthHighestBidFen, bidFen) => {
    expect(getLowestTop10Bid({ tenthHighestBidFen })).toBe(bidFen);
  });

  test.each([
    [205, 200],
    [50, 50],
  ])('lowers a bid of %i to %i', (bidFen, expectedBidFen) => {
    expect(stepBid(bidFen, -1)).toBe(expectedBidFen);
  });

  test('computes the ordering weight without a floating-point remainder', () => {
    expect(getOrderingWeight(85, 110)).toBe(93.5);
  });
});

describe('results', () => {
  test.each([
    [null, 6],
    [5, 2],
  ])('with a leadCountAtEnd of %s counts %i leads', (leadCountAtEnd, leadCount) => {
    expect(countPromotionLeads(buildPromotion({ leadCountAtStart: 3, leadCountAtEnd }), { leads: 9 })).toBe(leadCount);
  });

  test('takes the totals of a partly loaded day from dailyStats', () => {
    const charges = [
      { id: 'a', at: NOW_MS, amountFen: 200 },
      { id: 'b', at: NOW_MS, amountFen: 0 },
      { id: 'c', at: NOW_MS - DAY_MS, amountFen: 200 },
    ];

    const rows = buildChargeHistory(charges, true, [{ day: '2027-01-08', clicks: 9, spendFen: 1800 }]);

    expect(rows.filter(({ isFirstOfDay }) => isFirstOfDay).map(({ dayTotals }) => dayTotals)).toEqual([
      { clickCount: 1, spendFen: 200 },
      { clickCount: 9, spendFen: 1800 },
    ]);
  });
});

describe('forms', () => {
  function parseTerms(bidPerClickFen, dailyBudgetFen = '10') {
    return termsFormSchema.safeParse({ bidPerClickFen, dailyBudgetFen, endDate: TODAY });
  }

  test.each(['2.3', ' ¥2.30 ', '２。３', '2.3元'])('parses the bid %j as 230 fen', (text) => {
    expect(parseTerms(text).data.bidPerClickFen).toBe(230);
  });

  test.each([
    ['', 'required'],
    ['two', 'notNumber'],
    ['0.4', 'bidTooLow'],
    ['-2', 'bidTooLow'],
    ['2.05', 'bidNotInSteps'],
    ['1000.1', 'bidTooHigh'],
    ['10.1', 'budgetBelowBid'],
  ])('rejects the bid %j with %s', (text, errorCode) => {
    expect(parseTerms(text).error.issues[0].message).toBe(errorCode);
  });

  test('suggests the lowest top-10 bid for seven days', () => {
    expect(suggestTerms({ tenthHighestBidFen: 180 }, TODAY)).toEqual({
      bidPerClickFen: 190,
      dailyBudgetFen: 4000,
      endDate: '2027-01-15',
    });
  });

  test.each([
    ['1', 100],
    ['19.99', 1999],
    ['50,000', 5_000_000],
    ['0.99', undefined],
    ['50000.01', undefined],
    ['1.001', undefined],
  ])('parses the top-up amount %j as %s', (text, amountFen) => {
    expect(topUpFormSchema.safeParse({ amountFen: text }).data?.amountFen).toBe(amountFen);
  });
});
