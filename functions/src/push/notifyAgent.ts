import * as logger from 'firebase-functions/logger';

import type { NotificationKind } from '@/domain/agents/agent';
import type { Language } from '@/domain/language';

import { readRecord } from '../core/records';
import type { Dependencies } from '../dependencies';
import { PartnerError } from '../partners/client';

export interface AgentNotification {
  kind: NotificationKind;
  url: string;
  text: Record<Language, { title: string; body: string }>;
}

/**
 * Sends a push in the agent's language, unless the agent muted its kind. Call it after the commit. A failure of the
 * push partner is only logged, because the app also shows everything that a push announces.
 */
export async function notifyAgent(
  { db, pushService }: Dependencies,
  agentId: string,
  { kind, url, text }: AgentNotification,
): Promise<void> {
  const agent = await readRecord({ db }, 'agents', agentId);
  if (!agent || agent.mutedNotifications.includes(kind)) return;
  const { title, body } = text[agent.language];
  try {
    await pushService.send(agentId, title, body, url);
  } catch (error) {
    if (!(error instanceof PartnerError)) throw error;
    logger.warn(`Push of kind ${kind} to agent ${agentId} failed: ${error.message}`);
  }
}
