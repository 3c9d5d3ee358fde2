import * as z from '@/vendor/zod';

import { citySchema } from '../schemas';
import { invitationCodeSchema, nameSchema, serviceDistrictsSchema } from './contracts';

export const STORE_CHOICES = ['alone', 'join', 'create'] as const;

const profileShape = { name: nameSchema, city: citySchema, districts: serviceDistrictsSchema };
/** The form keeps the text of a hidden field, and submits null for it. */
const hiddenField = z.pipe(
  z.string(),
  z.transform(() => null),
);

export const profileFormSchema = z.discriminatedUnion('storeChoice', [
  z.object({ ...profileShape, storeChoice: z.literal('alone'), invitationCode: hiddenField, storeName: hiddenField }),
  z.object({
    ...profileShape,
    storeChoice: z.literal('join'),
    invitationCode: invitationCodeSchema,
    storeName: hiddenField,
  }),
  z.object({ ...profileShape, storeChoice: z.literal('create'), invitationCode: hiddenField, storeName: nameSchema }),
]);
