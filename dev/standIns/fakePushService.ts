import type { PushService } from '@/functions/src/push/pushService';

export interface FakePushService extends PushService {
  /** Oldest first. */
  messages: { agentId: string; title: string; body: string; url: string }[];
  agentIdsByToken: Map<string, string>;
}

export function createFakePushService(): FakePushService {
  const messages: FakePushService['messages'] = [];
  const agentIdsByToken = new Map<string, string>();
  return {
    messages,
    agentIdsByToken,
    async registerDevice(agentId, token) {
      agentIdsByToken.set(token, agentId);
    },
    async unregisterDevice(agentId, token) {
      if (agentIdsByToken.get(token) === agentId) agentIdsByToken.delete(token);
    },
    async send(agentId, title, body, url) {
      messages.push({ agentId, title, body, url });
    },
  };
}
