import * as z from '@/vendor/zod';

import { isPlausiblePhone, normalizePhone } from '../phone';
import { emptySchema, recordIdSchema } from '../schemas';

export const MASKED_PHONE_FIELDS = { clients: 'phoneMasked', listings: 'propertyOwnerPhoneMasked' } as const;

/** A mobile, landline or foreign number, or an empty string for no number. */
export const contactPhoneSchema = z.string().check(
  z.overwrite(normalizePhone),
  z.refine((phone) => phone === '' || isPlausiblePhone(phone), 'invalidPhone'),
);

/** Sets the number of a client, or of a listing's property owner. */
export const setContactPhoneContract = {
  name: 'setContactPhone',
  inputSchema: z.object({
    collection: z.enum(['clients', 'listings']),
    recordId: recordIdSchema,
    phone: contactPhoneSchema,
  }),
  resultSchema: emptySchema,
};

/** Validates a number, and returns the caller's client who already has it. */
export const findClientByPhoneContract = {
  name: 'findClientByPhone',
  inputSchema: z.object({ phone: contactPhoneSchema }),
  resultSchema: z.object({ clientId: z.nullable(recordIdSchema) }),
};
