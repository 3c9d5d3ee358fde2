import type { PortalContact } from '@/domain/chats/contracts';

import { DEMO_AGENTS } from '../seed/agents';
import type { Sandbox } from './context';
import { html, type Html } from './html';
import type { FunctionReply } from './webhooks';

/** Reads who the buyer is, and which agent the buyer contacts, from a query or a form. */
export function readBuyer(fields: Record<string, string | undefined>): PortalContact {
  return {
    agentId: fields.agentId || DEMO_AGENTS.chenJing.id,
    portalUserRef: fields.portalUserRef || 'U-visitor',
    displayName: fields.displayName || '钱女士',
  };
}

export function buildBuyerUrl(path: string, buyer: PortalContact, notice?: string): string {
  return `${path}?${new URLSearchParams({ ...buyer, ...(notice && { notice }) })}`;
}

/** Explains why a buyer's message or call did not reach the agent, or returns undefined when it did. */
export function describeRejection({ status, text }: FunctionReply): string | undefined {
  if (status !== 200) return `The webhook answered ${status}: ${text}`;
  return JSON.parse(text).accepted ? undefined : 'This agent has switched contact off.';
}

export function renderBuyerFields({ agentCards }: Sandbox, buyer: PortalContact): Html {
  const options = [...new Set([buyer.agentId, ...agentCards.keys()])].map(
    (agentId) => html`<option value="${agentId}">${agentCards.get(agentId)?.name ?? agentId}</option>`,
  );
  return html`<label
      >Agent<select name="agentId">
        ${options}
      </select></label
    >
    <label>Portal account<input name="portalUserRef" value="${buyer.portalUserRef}" required /></label>
    <label>Your name<input name="displayName" value="${buyer.displayName}" required /></label>`;
}
