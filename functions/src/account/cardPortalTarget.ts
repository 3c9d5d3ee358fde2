import { buildAgentCard, type AgentCard } from '@/domain/agents/card';

import { putAgentCard } from '../partners/portalAgents';
import type { PortalTarget } from '../portal/portalSync';

export const cardPortalTarget: PortalTarget<'agents', AgentCard, void> = {
  collection: 'agents',
  buildPayload: buildAgentCard,
  sendPayload: (portal, { recordId, payload, version }) => putAgentCard(portal, recordId, { ...payload, version }),
};
