import { isPlausiblePhone, maskPhone, normalizePhone } from '@/domain/phone';

test.each([
  '13800138000',
  '+86 138-0013-8000',
  '１３８００１３８０００',
  '0086 138 0013 8000',
  '8613800138000',
  '(+86)13800138000',
  '\u202d138 0013 8000\u202c',
  '013800138000',
])('normalizes %s to the same mobile number', (text) => {
  expect(normalizePhone(text)).toBe('13800138000');
});

test.each(['021-5888 1234', '(021)58881234', '+86 21 5888 1234'])('normalizes %s to the same landline', (text) => {
  expect(normalizePhone(text)).toBe('02158881234');
});

test('keeps the country code of a foreign number', () => {
  expect(normalizePhone('00852 9123 4567')).toBe('+85291234567');
});

test.each(['1380013800', '138001380001', '58881234', 'phone'])('rejects %s as implausible', (phone) => {
  expect(isPlausiblePhone(phone)).toBe(false);
});

test('masks the middle four digits of a mobile number', () => {
  expect(maskPhone('13800138000')).toBe('138****8000');
});
