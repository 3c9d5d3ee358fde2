import { randomUUID } from 'node:crypto';

import { writeConversation, type ChatSeed } from '@/dev/seed/chats';
import type { Call } from '@/domain/calls/call';
import { buildNewChat, getChatId, type Chat, type Message } from '@/domain/chats/chat';
import type { Client } from '@/domain/clients/client';
import { setContactPhone } from '@/functions/src/contacts/setContactPhone';

import { buildClient, buildRecordFields, generatePhone, NOW_MS } from './builders';

export const BUYER = { portalUserRef: 'U-1', displayName: 'Ms Ye' };

export function buildChat(overrides: Partial<Chat> = {}): Chat {
  const chat = { ...buildRecordFields(), ...buildNewChat(BUYER.portalUserRef, BUYER.displayName), ...overrides };
  return { ...chat, id: getChatId(chat.agentId, chat.portalUserRef) };
}

/** An outbound text as the app writes it. */
export function buildMessage(overrides: Partial<Message> = {}): Message {
  const content = { type: 'text', text: 'Hello' } as const;
  return { ...buildRecordFields(), chatId: 'chat-1', direction: 'outbound', content, ...overrides };
}

/** The body of `portalMessageWebhook`. */
export function buildPortalMessage(agentId: string, text: string, overrides = {}) {
  const sentAt = new Date().toISOString();
  return { ...BUYER, agentId, portalMessageId: randomUUID(), sentAt, content: { type: 'text', text }, ...overrides };
}

/** The body of `callIncomingWebhook`. */
export function buildIncomingCall(agentId: string, overrides = {}) {
  return { ...BUYER, agentId, relayCallId: randomUUID(), phone: '13600005508', ...overrides };
}

/** An outbound call that rings the agent's phone. */
export function buildCall(overrides: Partial<Call> = {}): Call {
  const clientId = overrides.clientId ?? 'client-1';
  return {
    ...buildRecordFields(),
    direction: 'outbound',
    target: { collection: 'clients', recordId: clientId },
    clientId,
    contactName: 'Mr Zhou',
    phoneMasked: '139****4821',
    status: 'ringing',
    ringingParty: 'agent',
    startedAt: NOW_MS,
    connectedAt: null,
    durationSec: null,
    ...overrides,
  };
}

/** Seeds an agent with one client, who is the portal user `BUYER` and has a phone. */
export async function seedPortalClient(backend, overrides: Partial<Client> = {}) {
  const [agentPhone, clientPhone] = [generatePhone(), generatePhone()];
  const agent = await backend.seedAgent({ phone: agentPhone });
  const { portalUserRef } = BUYER;
  const client = await backend.seedRecord('clients', buildClient({ agentId: agent.id, portalUserRef, ...overrides }));
  await setContactPhone(
    backend.dependencies,
    { collection: 'clients', recordId: client.id, phone: clientPhone },
    agent,
  );
  return { agent, agentPhone, client, clientPhone, chatId: getChatId(agent.id, portalUserRef) };
}

/** Seeds the chat between an agent and `BUYER`, and returns its id. */
export function seedConversation(backend, agentId: string, rows: ChatSeed['rows'], overrides: Partial<ChatSeed> = {}) {
  return writeConversation(backend.dependencies, { ...BUYER, agentId, rows, ...overrides });
}
