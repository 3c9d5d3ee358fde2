import * as z from '@/vendor/zod';

/** Builds the schema of a text field: `parseText` reads the typed text, and `valueSchema` validates the number. */
export function buildNumberField<Value extends number | null>(
  parseText: (text: string) => number | null,
  valueSchema: z.ZodMiniType<Value>,
): z.ZodMiniType<Value, string> {
  const isOptional = valueSchema.safeParse(null).success;
  const textSchema = z.string().check(
    z.refine((text) => isOptional || parseText(text) !== null, 'required'),
    z.refine((text) => !Number.isNaN(parseText(text)), 'notNumber'),
  );
  return z.pipe(z.pipe(textSchema, z.transform<string, unknown>(parseText)), valueSchema);
}
