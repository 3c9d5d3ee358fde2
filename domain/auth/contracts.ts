import * as z from '@/vendor/zod';

import { isMobilePhone, normalizePhone } from '../phone';
import { emptySchema } from '../schemas';

export type AuthErrorCode =
  | 'invalidMobilePhone'
  | 'incompleteCode'
  | 'wrongCode'
  | 'codeExpired'
  | 'phoneLocked'
  | 'resendTooSoon'
  | 'dailyCodeLimit'
  | 'districtRequired'
  | 'tooManyDistricts'
  | 'invalidInvitation'
  | 'storeFull';

export const CODE_LENGTH = 6;
export const RESEND_INTERVAL_SECONDS = 60;

export const mobilePhoneSchema = z
  .string()
  .check(z.overwrite(normalizePhone), z.refine(isMobilePhone, 'invalidMobilePhone'));

export function normalizeCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

export const codeSchema = z.string().check(z.overwrite(normalizeCode), z.length(CODE_LENGTH, 'incompleteCode'));

export const requestCodeContract = {
  name: 'requestCode',
  inputSchema: z.object({ phone: mobilePhoneSchema }),
  resultSchema: emptySchema,
};

export const verifyCodeContract = {
  name: 'verifyCode',
  inputSchema: z.object({ phone: mobilePhoneSchema, code: codeSchema }),
  resultSchema: z.object({ token: z.string() }),
};
