import * as z from '@/vendor/zod';

import { portalContactSchema } from '../chats/contracts';
import { contactPhoneSchema } from '../contacts/contracts';
import { buildIntegerSchema, buildTextSchema, emptySchema, externalIdSchema, recordIdSchema } from '../schemas';
import { DAY_MS, SECOND_MS } from '../time';
import { FINAL_CALL_STATUSES } from './call';

export type CallErrorCode = 'noPhoneToCall';

/** The app generates `callId`, so that a repeated request places no second call. */
export const relayCallContract = {
  name: 'relayCall',
  inputSchema: z.object({
    callId: recordIdSchema,
    collection: z.enum(['clients', 'listings', 'chats']),
    recordId: recordIdSchema,
  }),
  resultSchema: z.object({ serverTimeMs: z.number() }),
};

export const endCallContract = {
  name: 'endCall',
  inputSchema: z.object({ callId: recordIdSchema }),
  resultSchema: emptySchema,
};

export const callEndSchema = z.object({
  status: z.enum(FINAL_CALL_STATUSES),
  durationSec: buildIntegerSchema(0, DAY_MS / SECOND_MS),
});

export const callStatusSchema = z.discriminatedUnion('status', [
  z.object({ callId: recordIdSchema, status: z.literal('ringing'), party: z.enum(['agent', 'contact']) }),
  z.object({ callId: recordIdSchema, status: z.literal('connected') }),
  z.extend(callEndSchema, { callId: recordIdSchema }),
]);

export const incomingCallSchema = z.extend(portalContactSchema, {
  relayCallId: externalIdSchema,
  phone: contactPhoneSchema.check(z.minLength(1, 'required')),
});

export type IncomingCall = z.output<typeof incomingCallSchema>;

export const callNoteSchema = z.object({ note: buildTextSchema(1000), nextFollowUpAt: z.nullable(z.int()) });

export type CallNote = z.infer<typeof callNoteSchema>;
