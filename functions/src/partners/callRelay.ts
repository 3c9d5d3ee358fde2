import type { CallEvent } from '@/domain/calls/call';
import { callEndSchema } from '@/domain/calls/contracts';
import { emptySchema } from '@/domain/schemas';

import type { PartnerClient } from './client';

export interface RelayRequest {
  callId: string;
  agentId: string;
  agentPhone: string;
  contactPhone: string;
}

export async function postCall(relay: PartnerClient, body: RelayRequest): Promise<void> {
  await relay.sendRequest({
    method: 'POST',
    path: '/calls',
    body,
    idempotencyKey: body.callId,
    replySchema: emptySchema,
  });
}

/** Returns how the call ended, also when it had ended before. */
export function postHangUp(relay: PartnerClient, callId: string): Promise<CallEvent> {
  return relay.sendRequest({
    method: 'POST',
    path: `/calls/${callId}/hang-up`,
    idempotencyKey: `${callId}-hang-up`,
    replySchema: callEndSchema,
  });
}
