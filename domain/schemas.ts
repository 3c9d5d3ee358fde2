import * as z from '@/vendor/zod';

import { isCity, isDistrict } from './regions';

/** An id that is safe as one segment of a Firestore path. */
export const recordIdSchema = z.string().check(z.regex(/^[A-Za-z0-9][\w-]{0,127}$/));
/** An id that a partner chose. Hash it before using it as a document id. */
export const externalIdSchema = z.string().check(z.minLength(1), z.maxLength(256));
export const citySchema = z.string().check(z.refine(isCity, 'unknownCity'));
export const districtSchema = z.string().check(z.refine(isDistrict, 'unknownDistrict'));
export const daySchema = z.iso.date();
export const mediaUrlSchema = z.string().check(z.minLength(1), z.maxLength(1000));
export const emptySchema = z.object({});

/** Parses an ISO 8601 time from a partner into epoch milliseconds. */
export const isoTimeSchema = z.pipe(
  z.iso.datetime({ offset: true }),
  z.transform((text) => Date.parse(text)),
);

export function buildTextSchema(maxLength: number): z.ZodMiniString<string> {
  return z.string().check(z.trim(), z.maxLength(maxLength, 'tooLong'));
}

export function buildRequiredTextSchema(maxLength: number): z.ZodMiniString<string> {
  return buildTextSchema(maxLength).check(z.minLength(1, 'required'));
}

export function buildIntegerSchema(minimum: number, maximum: number): z.ZodMiniNumberFormat {
  return z.int('notWholeNumber').check(z.gte(minimum, 'outOfRange'), z.lte(maximum, 'outOfRange'));
}
