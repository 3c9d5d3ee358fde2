import * as z from '@/vendor/zod';

import { contactPhoneSchema } from '../contacts/contracts';
import { LISTING_KINDS, MAX_PRICE } from '../listings/listing';
import {
  buildIntegerSchema,
  citySchema,
  districtSchema,
  externalIdSchema,
  isoTimeSchema,
  recordIdSchema,
} from '../schemas';
import { BROWSING_EVENT_TYPES } from './lead';

export type LeadErrorCode = 'alreadyClaimed' | 'leadExpired' | 'leadDismissed';

const searchShape = {
  kind: z.enum(LISTING_KINDS),
  district: districtSchema,
  rooms: z.nullish(buildIntegerSchema(0, 99)),
};

const intentSchema = z
  .object({ ...searchShape, budgetMin: buildIntegerSchema(0, MAX_PRICE), budgetMax: buildIntegerSchema(1, MAX_PRICE) })
  .check(
    z.refine(({ budgetMin, budgetMax }) => budgetMin <= budgetMax, {
      path: ['budgetMax'],
      error: 'must be at least budgetMin',
    }),
  );

const browsingEventSchema = z.object({
  ...searchShape,
  type: z.enum(BROWSING_EVENT_TYPES),
  at: isoTimeSchema,
  price: z.number().check(z.gte(1, 'outOfRange'), z.lte(MAX_PRICE, 'outOfRange')),
});

/** The body of `portalLeadWebhook`. */
export const prospectSchema = z.object({
  portalLeadId: externalIdSchema,
  portalUserRef: externalIdSchema,
  displayName: z.nullish(z.string().check(z.maxLength(1000, 'tooLong'))),
  phone: z.nullish(contactPhoneSchema),
  city: citySchema,
  pushedAt: isoTimeSchema,
  intent: z.nullish(intentSchema),
  events: z.nullish(z.array(browsingEventSchema)),
});

export type Intent = z.infer<typeof intentSchema>;
export type BrowsingEvent = z.infer<typeof browsingEventSchema>;
export type Prospect = z.infer<typeof prospectSchema>;

export const claimLeadContract = {
  name: 'claimLead',
  inputSchema: z.object({ leadId: recordIdSchema }),
  resultSchema: z.object({ clientId: recordIdSchema }),
};
