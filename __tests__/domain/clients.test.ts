import { buildClientFormSchema, toClientFormValues } from '@/domain/clients/forms';
import { searchClients, sortClients } from '@/domain/clients/search';
import { listTimelineEntries } from '@/domain/clients/timeline';
import { getInputPriceUnit } from '@/domain/parsing/priceUnit';

import { buildClient } from '../support/builders';
import { buildFollowUp, buildViewing } from '../support/clientBuilders';

function parseChineseForm(values) {
  return buildClientFormSchema('wan').safeParse({ ...toClientFormValues(buildClient(), 'zh'), ...values });
}

test.each(['周', '4821', '４８２１', '+86 139-0000-4821', 'METRO', '周 metro'])('finds a client by %s', (query) => {
  const client = buildClient({ name: '周先生', phoneMasked: '139****4821', notes: 'Near the metro' });

  expect(searchClients([buildClient({ phoneMasked: '139****1111' }), client], query)).toEqual([client]);
});

test('treats pattern characters in a query as text', () => {
  expect(searchClients([buildClient()], '.*(')).toEqual([]);
});

test.each([
  ['recentContact', ['recent', 'uncontacted', 'stale']],
  ['oldestContact', ['stale', 'uncontacted', 'recent']],
  ['recentlyAdded', ['uncontacted', 'stale', 'recent']],
])('sorts by %s', (sortOrder, expectedIds) => {
  const clients = [
    buildClient({ id: 'stale', createdAt: 2, lastContactAt: 3 }),
    buildClient({ id: 'recent', createdAt: 1, lastContactAt: 9 }),
    buildClient({ id: 'uncontacted', createdAt: 5 }),
  ];

  expect(sortClients(clients, sortOrder).map(({ id }) => id)).toEqual(expectedIds);
});

test.each([
  ['budgetMax', '９２８。５', 9_285_000],
  ['budgetMax', '1.2亿', 120_000_000],
  ['budgetMax', '', null],
  ['areaMinM2', '90平', 90],
  ['phone', '(021) 5888-1234', '02158881234'],
  ['phone', '00852 9123 4567', '+85291234567'],
  ['phone', '', ''],
])('reads %s typed as "%s"', (field, text, expectedValue) => {
  expect(parseChineseForm({ [field]: text }).data[field]).toBe(expectedValue);
});

test.each([
  ['name', ' ', 'required'],
  ['phone', '1390000', 'invalidPhone'],
  ['budgetMax', '500', 'maximumBelowMinimum'],
  ['budgetMin', 'abc', 'notNumber'],
  ['rooms', '2.5', 'notWholeNumber'],
])('rejects %s typed as "%s" with %s', (field, text, expectedCode) => {
  expect(parseChineseForm({ [field]: text }).error.issues).toMatchObject([{ path: [field], message: expectedCode }]);
});

test.each(['zh', 'en'])('keeps an uneven budget when the form is saved unchanged in %s', (language) => {
  const values = toClientFormValues(buildClient({ budgetMax: 9_285_501 }), language);

  expect(buildClientFormSchema(getInputPriceUnit('sale', language)).parse(values).budgetMax).toBe(9_285_501);
});

test('lists a completed viewing once in the timeline', () => {
  const viewing = buildViewing({ status: 'done' });
  const visit = buildFollowUp({ id: viewing.id, type: 'visit' });

  expect(listTimelineEntries(viewing.clientId, [visit], [viewing])).toMatchObject([{ viewing }]);
});
