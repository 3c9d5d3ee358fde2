import * as z from '@/vendor/zod';

import {
  buildIntegerSchema,
  buildRequiredTextSchema,
  emptySchema,
  externalIdSchema,
  isoTimeSchema,
  recordIdSchema,
} from '../schemas';
import { MAX_MESSAGE_LENGTH } from './chat';

export type ChatErrorCode = 'notPortalUser' | 'messageTooLong';

const imageEdgeSchema = buildIntegerSchema(1, 20_000);

/** The fields with which the portal and the relay name a portal user and the agent whom that user contacts. */
export const portalContactSchema = z.object({
  agentId: recordIdSchema,
  portalUserRef: externalIdSchema,
  displayName: buildRequiredTextSchema(256),
});

export type PortalContact = z.infer<typeof portalContactSchema>;

export const portalMessageSchema = z.extend(portalContactSchema, {
  portalMessageId: externalIdSchema,
  sentAt: isoTimeSchema,
  content: z.discriminatedUnion('type', [
    z.object({ type: z.literal('text'), text: buildRequiredTextSchema(MAX_MESSAGE_LENGTH) }),
    z.object({
      type: z.literal('image'),
      url: z.url({ protocol: /^https?$/ }).check(z.maxLength(1000)),
      width: imageEdgeSchema,
      height: imageEdgeSchema,
    }),
    z.object({ type: z.literal('listing'), listingId: recordIdSchema }),
  ]),
});

export type PortalMessage = z.output<typeof portalMessageSchema>;

export const openChatContract = {
  name: 'openChat',
  inputSchema: z.object({ clientId: recordIdSchema }),
  resultSchema: emptySchema,
};

export const retryMessageContract = {
  name: 'retryMessage',
  inputSchema: z.object({ chatId: recordIdSchema, messageId: recordIdSchema }),
  resultSchema: emptySchema,
};

export const saveChatAsClientContract = {
  name: 'saveChatAsClient',
  inputSchema: z.object({ chatId: recordIdSchema }),
  resultSchema: z.object({ clientId: z.string() }),
};

/** Makes the number that the portal user gave in the chat the client's number. */
export const saveChatPhoneContract = {
  name: 'saveChatPhone',
  inputSchema: z.object({ chatId: recordIdSchema }),
  resultSchema: emptySchema,
};
