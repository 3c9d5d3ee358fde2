import { randomUUID } from 'node:crypto';

import { emptySchema } from '@/domain/schemas';

import type { PartnerClient } from './client';

export interface PushMessage {
  agentId: string;
  tokens: string[];
  title: string;
  body: string;
  /** The route that a tap opens, such as `/wallet`. */
  url: string;
}

export async function postPushMessage(push: PartnerClient, body: PushMessage): Promise<void> {
  await push.sendRequest({
    method: 'POST',
    path: '/messages',
    body,
    idempotencyKey: randomUUID(),
    replySchema: emptySchema,
  });
}
