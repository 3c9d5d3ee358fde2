import * as z from '@/vendor/zod';

import { LISTING_KINDS, MAX_AREA_M2, MAX_PRICE } from '../listings/listing';
import type { OwnedRecord } from '../record';
import { buildIntegerSchema, buildRequiredTextSchema, buildTextSchema, districtSchema } from '../schemas';

export const CLIENT_STAGES = ['new', 'contacted', 'viewing', 'negotiating', 'closed', 'lost'] as const;
export type ClientStage = (typeof CLIENT_STAGES)[number];

export const FOLLOW_UP_TYPES = ['note', 'call', 'chat', 'visit'] as const;
export const MAX_CLIENT_NAME_LENGTH = 40;
export const MAX_CLIENT_DISTRICTS = 10;

/** Every field that the owner edits. */
export const clientContentSchema = z.object({
  name: buildRequiredTextSchema(MAX_CLIENT_NAME_LENGTH),
  stage: z.enum(CLIENT_STAGES),
  lostReason: buildTextSchema(200),
  kind: z.enum(LISTING_KINDS),
  districts: z.array(districtSchema).check(z.maxLength(MAX_CLIENT_DISTRICTS, 'tooManyDistricts')),
  budgetMin: z.nullable(buildIntegerSchema(0, MAX_PRICE)),
  budgetMax: z.nullable(buildIntegerSchema(0, MAX_PRICE)),
  rooms: z.nullable(buildIntegerSchema(0, 99)),
  areaMinM2: z.nullable(buildIntegerSchema(0, MAX_AREA_M2)),
  areaMaxM2: z.nullable(buildIntegerSchema(0, MAX_AREA_M2)),
  notes: buildTextSchema(5000),
  nextFollowUpAt: z.nullable(z.int()),
});

export type ClientContent = z.infer<typeof clientContentSchema>;

/** The optional fields are written by the server. */
export interface Client extends OwnedRecord, ClientContent {
  source: 'lead' | 'manual';
  createdAt: number;
  phoneMasked?: string | null;
  /** Present when the client is a portal user, and can therefore be reached by chat. */
  portalUserRef?: string;
  firstContactAt?: number;
  lastContactAt?: number;
}

export interface FollowUp extends OwnedRecord {
  clientId: string;
  type: (typeof FOLLOW_UP_TYPES)[number];
  at: number;
  text: string;
  durationSec: number | null;
}

export const EMPTY_CLIENT_CONTENT: ClientContent = {
  name: '',
  stage: 'new',
  lostReason: '',
  kind: 'sale',
  districts: [],
  budgetMin: null,
  budgetMax: null,
  rooms: null,
  areaMinM2: null,
  areaMaxM2: null,
  notes: '',
  nextFollowUpAt: null,
};
