import { backend } from '@/__tests__/support/backend';
import { DEMO_AGENTS } from '@/dev/seed/agents';

import { getControl } from '../support/preview';
import { defineScene } from '../support/scene';

function openMemberActions(page, t) {
  return getControl(page, t('store.memberActions', { name: DEMO_AGENTS.wangLei.name })).click();
}

defineScene('store-manager', { url: '/store' });
defineScene('store-member-actions', { url: '/store', prepareScreen: openMemberActions });

defineScene('store-remove-member', {
  url: '/store',
  async prepareScreen(page, t) {
    await openMemberActions(page, t);
    await getControl(page, t('store.remove.action')).click();
  },
});

defineScene('store-invitation', {
  url: '/store',
  async prepareScreen(page, t) {
    await getControl(page, t('store.invitation.action')).click();
    await getControl(page, t('common.copy')).waitFor();
  },
});

defineScene('store-member', { url: '/store', agentId: DEMO_AGENTS.wangLei.id });
defineScene('store-join', { url: '/store', seedData: async () => ({ agentId: (await backend.seedAgent()).id }) });
