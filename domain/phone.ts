const MOBILE_PHONE_PATTERN = /^1[3-9]\d{9}$/;
const SEPARATOR_PATTERN = /[\s().\-\u2010-\u2015\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

/**
 * Reduces a typed or pasted number to its canonical form: `13800138000` for a mainland mobile, `02158881234` for a
 * landline and `+85291234567` for a foreign number.
 */
export function normalizePhone(text: string): string {
  const phone = text.normalize('NFKC').replace(SEPARATOR_PATTERN, '').replace(/^00/, '+');
  const nationalNumber = /^(?:\+86|86(?=1\d{10}$)|0(?=1[3-9]\d{9}$))0?(\d+)$/.exec(phone)?.[1];
  if (!nationalNumber) return phone;
  return isMobilePhone(nationalNumber) ? nationalNumber : `0${nationalNumber}`;
}

export function isMobilePhone(normalizedPhone: string): boolean {
  return MOBILE_PHONE_PATTERN.test(normalizedPhone);
}

/** Checks the shape of a mobile, landline or foreign number. The server also checks it against numbering plans. */
export function isPlausiblePhone(normalizedPhone: string): boolean {
  return isMobilePhone(normalizedPhone) || /^(0[1-9]\d{8,10}|\+[1-9]\d{7,14})$/.test(normalizedPhone);
}

/** Hides at least four digits, also in a short foreign number. */
export function maskPhone(normalizedPhone: string): string {
  const prefixLength = Math.max(0, Math.min(3, normalizedPhone.length - 8));
  return `${normalizedPhone.slice(0, prefixLength)}****${normalizedPhone.slice(-4)}`;
}
