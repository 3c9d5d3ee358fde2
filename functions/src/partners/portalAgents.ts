import type { PublicProfile } from '@/domain/agents/card';
import { emptySchema } from '@/domain/schemas';

import type { PartnerClient } from './client';

export async function putPublicProfile(
  portal: PartnerClient,
  agentId: string,
  body: PublicProfile & { version: number },
): Promise<void> {
  await portal.sendRequest({ method: 'PUT', path: `/agents/${agentId}`, body, replySchema: emptySchema });
}

/** The portal removes the card, and with it the agent's tours and conversations. */
export async function withdrawPublicProfile(portal: PartnerClient, agentId: string, version: number): Promise<void> {
  await portal.sendRequest({
    method: 'DELETE',
    path: `/agents/${agentId}`,
    body: { version },
    replySchema: emptySchema,
  });
}
