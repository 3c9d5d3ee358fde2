import * as z from '@/vendor/zod';

import { MIRRORED_COLLECTIONS } from '../collections';

const fieldValuesSchema = z.record(z.string(), z.unknown());

const storedMutationSchema = z.object({
  mutationId: z.string(),
  sequenceNumber: z.int(),
  createdAt: z.number(),
  collection: z.enum([...MIRRORED_COLLECTIONS, 'messages']),
  recordId: z.string(),
  path: z.string(),
  operation: z.enum(['create', 'update', 'delete']),
  changes: fieldValuesSchema,
  baseValues: fieldValuesSchema,
  call: z.nullable(z.object({ name: z.string(), input: fieldValuesSchema, hasSecretInput: z.boolean() })),
  failure: z.nullable(z.object({ code: z.string() })),
});

/** Checks that a value from device storage has the shape of a `PendingMutation`. */
export function isStoredMutation(value: unknown): boolean {
  return storedMutationSchema.safeParse(value).success;
}
