import { addDays, getShanghaiDay, listDaysUntil } from '@/domain/time';

test.each([
  ['2027-01-08T15:59:59.999Z', '2027-01-08'],
  ['2027-01-08T16:00:00.000Z', '2027-01-09'],
])('puts %s on the Shanghai day %s', (time, expectedDay) => {
  expect(getShanghaiDay(Date.parse(time))).toBe(expectedDay);
});

test('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('lists days oldest first across a year boundary', () => {
  expect(listDaysUntil('2027-01-01', 2)).toEqual(['2026-12-31', '2027-01-01']);
});
