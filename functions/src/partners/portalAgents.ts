import type { AgentCard } from '@/domain/agents/card';
import { emptySchema } from '@/domain/schemas';

import type { PartnerClient } from './client';

export async function putAgentCard(
  portal: PartnerClient,
  agentId: string,
  body: AgentCard & { version: number },
): Promise<void> {
  await portal.sendRequest({ method: 'PUT', path: `/agents/${agentId}`, body, replySchema: emptySchema });
}

/** The portal removes the card, and with it the agent's tours and conversations. */
export async function withdrawAgentCard(portal: PartnerClient, agentId: string, version: number): Promise<void> {
  await portal.sendRequest({
    method: 'DELETE',
    path: `/agents/${agentId}`,
    body: { version },
    replySchema: emptySchema,
  });
}
