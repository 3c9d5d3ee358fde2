import * as z from '@/vendor/zod';

import { contactPhoneSchema } from '../contacts/contracts';
import type { Language } from '../language';
import { buildNumberField } from '../parsing/fields';
import { formatPriceInput, parseArea, parseNumber, parsePrice, type PriceUnit } from '../parsing/numbers';
import { getInputPriceUnit } from '../parsing/priceUnit';
import { buildTextSchema } from '../schemas';
import { clientContentSchema, FOLLOW_UP_TYPES, type ClientContent } from './client';

type NumericField = 'budgetMin' | 'budgetMax' | 'rooms' | 'areaMinM2' | 'areaMaxM2';

export interface ClientFormOutput extends Omit<ClientContent, 'stage' | 'lostReason' | 'nextFollowUpAt'> {
  /** Empty keeps the stored number, which the app cannot read back. */
  phone: string;
}

export type ClientFormValues = Omit<ClientFormOutput, NumericField> & Record<NumericField, string>;

const { shape } = clientContentSchema;

function isOrderedRange(minimum: number | null, maximum: number | null): boolean {
  return typeof minimum !== 'number' || typeof maximum !== 'number' || minimum <= maximum;
}

export function buildClientFormSchema(budgetUnit: PriceUnit): z.ZodMiniType<ClientFormOutput, ClientFormValues> {
  const budgetField = buildNumberField((text) => parsePrice(text, budgetUnit), shape.budgetMax);
  const areaField = buildNumberField(parseArea, shape.areaMaxM2);
  return z
    .object({
      name: shape.name,
      phone: contactPhoneSchema,
      kind: shape.kind,
      districts: shape.districts,
      budgetMin: budgetField,
      budgetMax: budgetField,
      rooms: buildNumberField(parseNumber, shape.rooms),
      areaMinM2: areaField,
      areaMaxM2: areaField,
      notes: shape.notes,
    })
    .check(
      z.refine(({ budgetMin, budgetMax }) => isOrderedRange(budgetMin, budgetMax), {
        path: ['budgetMax'],
        error: 'maximumBelowMinimum',
      }),
      z.refine(({ areaMinM2, areaMaxM2 }) => isOrderedRange(areaMinM2, areaMaxM2), {
        path: ['areaMaxM2'],
        error: 'maximumBelowMinimum',
      }),
    );
}

export function toClientFormValues(client: ClientContent, language: Language): ClientFormValues {
  const { name, kind, districts, notes } = client;
  const budgetUnit = getInputPriceUnit(kind, language);
  return {
    name,
    phone: '',
    kind,
    districts,
    budgetMin: formatPriceInput(client.budgetMin, budgetUnit),
    budgetMax: formatPriceInput(client.budgetMax, budgetUnit),
    rooms: String(client.rooms ?? ''),
    areaMinM2: String(client.areaMinM2 ?? ''),
    areaMaxM2: String(client.areaMaxM2 ?? ''),
    notes,
  };
}

export const lostReasonSchema = shape.lostReason.check(z.minLength(1, 'required'));

/** A call, chat or visit can be logged without text. A note cannot. */
export const followUpFormSchema = z
  .object({ type: z.enum(FOLLOW_UP_TYPES), text: buildTextSchema(2000) })
  .check(z.refine(({ type, text }) => type !== 'note' || text !== '', { path: ['text'], error: 'required' }));
