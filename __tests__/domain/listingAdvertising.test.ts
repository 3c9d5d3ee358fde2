import { listAdvertisingIssues } from '@/domain/listings/advertising';

test.each([
  ['小区最佳楼层', 'superlative', '最佳'],
  ['顶级江景', 'superlative', '顶级'],
  ['The cheapest flat here', 'superlative', 'cheapest'],
  ['地段好，保证升值', 'investmentReturn', '保证升值'],
  ['买到即赚到！', 'investmentReturn', '买到即赚到'],
  ['５分钟到地铁', 'travelTime', '5分钟到地铁'],
  ['离商场步行十分钟', 'travelTime', '步行十分钟'],
  ['A 5-minute walk to the metro', 'travelTime', '5-minute walk'],
  ['风水宝地', 'superstition', '风水宝地'],
  ['０首付入住', 'financing', '0首付'],
  ['可包落户', 'residencyOrSchool', '包落户'],
])('"%s" breaks the %s rule', (description, rule, phrase) => {
  expect(listAdvertisingIssues({ title: '', description })).toEqual([{ rule, phrases: [phrase] }]);
});

test.each([
  '满五唯一',
  '业主唯一住房',
  '位于最高层',
  '最近装修',
  '南北通风水电齐全',
  '距地铁站300米',
  '看房提前30分钟联系',
  '150首付',
  '看房最好提前预约',
])('accepts "%s"', (description) => {
  expect(listAdvertisingIssues({ title: '', description })).toEqual([]);
});

test('lists each phrase of the title and the description once', () => {
  expect(listAdvertisingIssues({ title: '顶级豪宅', description: '顶级装修，最佳视野' })).toEqual([
    { rule: 'superlative', phrases: ['顶级', '最佳'] },
  ]);
});
