import * as z from 'zod/mini';

import { AppError } from '@/domain/errors';

z.config(z.locales.en());

export const MAX_BODY_BYTES = 1024 * 1024;

/** Parses `input`, or throws `invalidInput` with the first invalid field named. */
export function parseInput<Schema extends z.ZodMiniType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path.join('.') || 'body';
  throw new AppError('invalidInput', `${field}: ${issue?.message}`, { field });
}
