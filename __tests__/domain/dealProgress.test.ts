import {
  addCustomItem,
  buildChecklist,
  getCommissionChanges,
  getItemToggleChanges,
  getStandardItemKey,
  listOpenItems,
  listStageItems,
  MAX_CHECKLIST_LENGTH,
} from '@/domain/deals/checklist';
import { getSuggestedDay, listOpenDealDates, setDealDate } from '@/domain/deals/dealDates';
import { getDatesAfterStage, getNextStage, getPreviousStage } from '@/domain/deals/stages';

import { NOW_MS } from '../support/builders';
import { buildDeal } from '../support/dealBuilders';

const TODAY = '2027-01-09';

describe('stages', () => {
  test.each([
    [{ stage: 'contract' }, 'loan'],
    [{ stage: 'contract', hasLoan: false }, 'transfer'],
    [{ stage: 'contract', kind: 'rent' }, 'handover'],
    [{ stage: 'handover' }, 'done'],
  ])('moves %j forward to %s', (overrides, expected) => {
    expect(getNextStage(buildDeal(overrides))).toBe(expected);
  });

  test.each([
    [{ stage: 'transfer' }, 'loan'],
    [{ stage: 'transfer', hasLoan: false }, 'contract'],
    [{ stage: 'handover', kind: 'rent' }, 'contract'],
    [{ stage: 'deposit' }, undefined],
    [{ stage: 'done' }, undefined],
    [{ stage: 'cancelled' }, undefined],
  ])('moves %j back to %s', (overrides, expected) => {
    expect(getPreviousStage(buildDeal(overrides))).toBe(expected);
  });

  test.each([
    [{}, TODAY],
    [{ deposit: '2027-01-20' }, TODAY],
    [{ deposit: '2027-01-02' }, '2027-01-02'],
  ])('dates a finished stage with the dates %j on %s', (dates, expected) => {
    expect(getDatesAfterStage(buildDeal({ dates }), TODAY)).toEqual({ deposit: expected });
  });
});

describe('checklist', () => {
  test('omits the loan payout from a cash sale', () => {
    const items = listStageItems(buildDeal({ hasLoan: false }), 'transfer');

    expect(items.map(({ item }) => item)).toEqual(['taxAssessment', 'deedTax', 'titleCertificate']);
  });

  test('lists the open items of the current stage before a move', () => {
    expect(listOpenItems(buildDeal({ kind: 'rent', stage: 'contract' }))).toHaveLength(3);
  });

  test('lists the open items of every stage before completion', () => {
    expect(listOpenItems(buildDeal({ kind: 'rent', stage: 'handover' }))).toHaveLength(10);
  });

  test('records when an item was ticked', () => {
    const deal = buildDeal();

    const { checklist } = getItemToggleChanges(deal, deal.checklist[0], NOW_MS);

    expect(checklist.filter(({ done }) => done)).toMatchObject([{ item: 'titleSearch', doneAt: NOW_MS }]);
  });

  test('marks the commission as received when its item is ticked', () => {
    const deal = buildDeal();

    expect(getItemToggleChanges(deal, deal.checklist.at(-1), NOW_MS).isCommissionReceived).toBe(true);
  });

  test('ticks the commission item when the commission is received', () => {
    const { checklist } = getCommissionChanges(buildDeal(), true, NOW_MS);

    expect(checklist.filter(({ done }) => done)).toMatchObject([{ item: 'commission' }]);
  });

  test('treats an added item as text even when it equals a standard key', () => {
    expect(getStandardItemKey(addCustomItem([], 'handover', 'commission')[0])).toBeUndefined();
  });

  test('rejects a duplicate item in one stage', () => {
    const checklist = addCustomItem([], 'loan', 'Call the bank');

    expect(() => addCustomItem(checklist, 'loan', 'Call the bank')).toThrow('already has an item');
  });

  test('rejects an item beyond the maximum length', () => {
    const checklist = Array(MAX_CHECKLIST_LENGTH).fill(buildChecklist('sale')[0]);

    expect(() => addCustomItem(checklist, 'loan', 'Call the bank')).toThrow('maximum length');
  });
});

describe('dates', () => {
  const dates = { deposit: '2026-12-20', contract: '2027-01-05', loan: '2027-02-20', transfer: '2027-02-01' };

  function listOpenKinds(overrides) {
    return listOpenDealDates(buildDeal({ dates, ...overrides }), TODAY).map(({ kind }) => kind);
  }

  test('lists the overdue and upcoming dates of unfinished stages, earliest first', () => {
    expect(listOpenKinds({ stage: 'contract' })).toEqual(['contract', 'transfer', 'loan']);
  });

  test('omits the date of a skipped stage', () => {
    expect(listOpenKinds({ stage: 'contract', hasLoan: false })).toEqual(['contract', 'transfer']);
  });

  test.each(['done', 'cancelled'])('lists no stage date for a %s deal', (stage) => {
    expect(listOpenKinds({ stage })).toEqual([]);
  });

  test('reminds of a stage on the day before', () => {
    expect(listOpenDealDates(buildDeal({ stage: 'transfer', dates }), TODAY)[0].reminderDay).toBe('2027-01-31');
  });

  test('reminds 30 days before the lease of a done rental ends', () => {
    const deal = buildDeal({ kind: 'rent', stage: 'done', dates: { leaseEnd: '2027-12-31' } });

    expect(listOpenDealDates(deal, TODAY)).toEqual([
      { kind: 'leaseEnd', day: '2027-12-31', reminderDay: '2027-12-01' },
    ]);
  });

  test('omits a lease that has ended', () => {
    expect(listOpenKinds({ kind: 'rent', stage: 'done', dates: { leaseEnd: '2027-01-08' } })).toEqual([]);
  });

  test('suggests a one-year lease', () => {
    expect(getSuggestedDay({ leaseStart: '2027-02-01' }, 'leaseEnd', TODAY)).toBe('2028-01-31');
  });

  test('removes the key of a cleared date', () => {
    expect(setDealDate({ deposit: TODAY }, 'deposit', null)).toStrictEqual({});
  });

  test('rejects a lease that ends on its first day', () => {
    expect(() => setDealDate({ leaseStart: TODAY }, 'leaseEnd', TODAY)).toThrow('must be after leaseStart');
  });
});
