import { backend } from '@/__tests__/support/backend';
import { buildCall, seedConversation, seedPortalClient } from '@/__tests__/support/chatBuilders';
import { setFault } from '@/__tests__/support/sandbox';
import { DEMO_AGENTS } from '@/dev/seed/agents';
import { getChatId } from '@/domain/chats/chat';

import { fillField, getControl, getText } from '../support/preview';
import { defineScene } from '../support/scene';

function getDemoThreadUrl(portalUserRef) {
  return `/chats/${getChatId(DEMO_AGENTS.chenJing.id, portalUserRef)}`;
}

async function seedEmptyAgent() {
  return { agentId: (await backend.seedAgent()).id };
}

async function seedThread(rows = [], overrides = {}) {
  const { agent, client } = await seedPortalClient(backend, { name: '周先生' });
  if (rows.length > 0) await seedConversation(backend, agent.id, rows, overrides);
  return { agentId: agent.id, url: `/chats/open?clientId=${client.id}` };
}

async function seedCall(overrides) {
  const { agent, client } = await seedPortalClient(backend, { name: '周先生' });
  const call = buildCall({ agentId: agent.id, clientId: client.id, startedAt: Date.now(), ...overrides });
  await backend.seedRecord('calls', call);
  return { agentId: agent.id, url: `/calls/${call.id}` };
}

defineScene('chats', { url: '/chats' });
defineScene('chats-empty', { url: '/chats', seedData: seedEmptyAgent });
defineScene('chats-no-results', {
  url: '/chats',
  prepareScreen: (page, t) => fillField(page, t('chats.searchPlaceholder'), '别墅'),
});
defineScene('chat-thread', { url: getDemoThreadUrl('U-mr-zhou') });
defineScene('chat-thread-new', { seedData: () => seedThread() });

defineScene('chat-thread-from-card', {
  async seedData() {
    const { agentId } = await seedEmptyAgent();
    const rows = [[6, 'inbound', '这套还在吗？方便的话给我打电话，136****5508']];
    const chatId = await seedConversation(backend, agentId, rows, { displayName: '叶女士', phone: '13600005508' });
    return { agentId, url: `/chats/${chatId}` };
  },
  prepareScreen: (page, t) => fillField(page, t('chats.message'), '还在的。您也可以直接打我的电话 13800138000'),
});

defineScene('chat-thread-failed-and-offline', {
  async seedData() {
    const start = await seedThread([[1500, 'inbound', '我换号码了，136****5508']], { phone: '13600005508' });
    await setFault({ partner: 'portal', mode: 'refusing', match: `${start.agentId}/messages` });
    return start;
  },
  async prepareScreen(page, t) {
    await getControl(page, t('chats.quickReplies.defaults.available')).click();
    await getText(page, t('chats.statuses.failed')).waitFor();
    await page.context().setOffline(true);
    await getControl(page, t('chats.quickReplies.defaults.greeting')).click();
    await getText(page, t('chats.waitingForNetwork')).waitFor();
  },
});

defineScene('chat-attach', {
  url: getDemoThreadUrl('U-mr-xu'),
  prepareScreen: (page, t) => getControl(page, t('chats.attach')).click(),
});
defineScene('chat-quick-replies', { url: '/chats/quick-replies' });
defineScene('chat-send-to', {
  url: '/calculator?listingId=riverside-garden',
  prepareScreen: (page, t) => getControl(page, t('calculator.send')).click(),
});

defineScene('calls', { url: '/chats?tab=calls' });
defineScene('calls-empty', { url: '/chats?tab=calls', seedData: seedEmptyAgent });
defineScene('call-ringing', { seedData: () => seedCall({}) });
defineScene('call-connected', { seedData: () => seedCall({ status: 'connected', connectedAt: Date.now() - 160_000 }) });
defineScene('call-failed', { seedData: () => seedCall({ status: 'failed' }) });
defineScene('call-ended', { url: '/calls/call-mr-zhou' });
defineScene('call-missed', { url: '/calls/call-missed' });
defineScene('call-note', {
  url: '/calls/call-mr-zhou',
  prepareScreen: (page, t) => getControl(page, t('calls.addNote')).click(),
});
