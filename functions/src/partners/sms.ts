import { randomUUID } from 'node:crypto';

import { emptySchema } from '@/domain/schemas';

import type { PartnerClient } from './client';

export async function postSignInCode(sms: PartnerClient, body: { phone: string; code: string }): Promise<void> {
  await sms.sendRequest({
    method: 'POST',
    path: '/messages',
    body,
    idempotencyKey: randomUUID(),
    replySchema: emptySchema,
  });
}
