import fc from 'fast-check';

import { maskPhonesInText } from '@/domain/phonesInText';

test.each([
  '13800138000',
  '138 0013 8000',
  '138-0013-8000',
  '138 - 0013 - 8000',
  '138.0013.8000',
  '138\u00a00013\u200b8000',
  '1 3 8 0 0 1 3 8 0 0 0',
  '１３８００１３８０００',
  '+86 138 0013 8000',
  '(+86)13800138000',
  '008613800138000',
  '一三八零零一三八零零零',
  '幺三八〇〇幺三八〇〇〇',
])('masks the mobile number written as %s', (number) => {
  expect(maskPhonesInText(`电话${number}，谢谢`)).toEqual({ text: '电话138****8000，谢谢', phones: ['13800138000'] });
});

test.each([
  ['021-58881234', '021****1234'],
  ['(021) 5888 1234', '021****1234'],
  ['+852 9123 4567', '+85****4567'],
])('masks %s as %s', (number, masked) => {
  expect(maskPhonesInText(`Call ${number} today`).text).toBe(`Call ${masked} today`);
});

test('masks each of two adjacent numbers', () => {
  expect(maskPhonesInText('13800138000 13900004821')).toEqual({
    text: '138****8000 139****4821',
    phones: ['13800138000', '13900004821'],
  });
});

test('masks a number that a word beginning with a numeral follows', () => {
  expect(maskPhonesInText('13800138000一直能打通').text).toBe('138****8000一直能打通');
});

test.each([
  '预算13000000到15000000',
  '8000000-10000000',
  '1300-1500 120平',
  '2027-01-09 14:30',
  '月供 13,507.27，利息 1,910,616.19',
  '核验码 310115202701090012',
  '138****8000',
])('leaves %s unchanged', (text) => {
  expect(maskPhonesInText(text)).toEqual({ text, phones: [] });
});

test('leaves no mobile number in text that surrounds it with non-digits', () => {
  const words = fc.stringMatching(/^[a-z，。 你好]{0,12}$/);

  fc.assert(
    fc.property(words, fc.stringMatching(/^1[3-9]\d{9}$/), words, (prefix, phone, suffix) => {
      expect(maskPhonesInText(prefix + phone + suffix).text).not.toContain(phone);
    }),
  );
});
