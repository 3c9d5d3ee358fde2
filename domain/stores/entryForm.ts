import * as z from '@/vendor/zod';

import { invitationCodeSchema, nameSchema } from '../agents/contracts';

export const ENTRY_MODES = ['join', 'create'] as const;

/** Validates only the field of the selected mode. The form keeps the text of the other. */
export const entryFormSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('join'), invitationCode: invitationCodeSchema, storeName: z.string() }),
  z.object({ mode: z.literal('create'), invitationCode: z.string(), storeName: nameSchema }),
]);

export type EntryForm = z.infer<typeof entryFormSchema>;
