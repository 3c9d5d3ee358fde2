import { buildPublicProfile, type PublicProfile } from '@/domain/agents/card';

import { putPublicProfile } from '../partners/portalAgents';
import type { PortalTarget } from '../portal/portalSync';

export const cardPortalTarget: PortalTarget<'agents', PublicProfile, void> = {
  collection: 'agents',
  buildPayload: buildPublicProfile,
  sendPayload: (portal, { recordId, payload, version }) => putPublicProfile(portal, recordId, { ...payload, version }),
};
