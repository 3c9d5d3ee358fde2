import * as z from '@/vendor/zod';

import { buildNumberField } from '../parsing/fields';
import { parsePrice, type PriceUnit } from '../parsing/numbers';
import { MAX_PRICE } from './listing';

const priceSchema = z.number().check(z.positive('priceRequired'), z.lte(MAX_PRICE, 'outOfRange'));

export function buildPriceChangeSchema(unit: PriceUnit): z.ZodMiniType<{ price: number }, { price: string }> {
  return z.object({ price: buildNumberField((text) => parsePrice(text, unit), priceSchema) });
}
