import * as z from '@/vendor/zod';

import { buildNumberField } from './fields';
import { parseNumber } from './numbers';

/** Builds the schema of a text field that accepts `3.5`, `3.5%` or `３。５％`, from 0 to `maxPercent`. */
export function buildPercentField(maxPercent: number): z.ZodMiniType<number, string> {
  return buildNumberField(
    (text) => parseNumber(text.replace(/[%％]\s*$/, '')),
    z.number().check(z.gte(0, 'outOfRange'), z.lte(maxPercent, 'outOfRange')),
  );
}
