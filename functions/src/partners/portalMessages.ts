import type { MessageContent } from '@/domain/chats/chat';
import { emptySchema } from '@/domain/schemas';

import type { PartnerClient } from './client';

export interface OutboundMessage {
  agentId: string;
  portalUserRef: string;
  /** ISO 8601. Requests can arrive in any order, so the portal sorts by it. */
  sentAt: string;
  content: MessageContent;
}

export async function putMessage(
  portal: PartnerClient,
  messageId: string,
  body: OutboundMessage & { version: number },
): Promise<void> {
  // The app chooses message ids, so they are unique only within one agent.
  const path = `/agents/${body.agentId}/messages/${messageId}`;
  await portal.sendRequest({ method: 'PUT', path, body, replySchema: emptySchema });
}
