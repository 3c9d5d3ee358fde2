import { backend } from '@/__tests__/support/backend';
import { buildClient } from '@/__tests__/support/builders';
import { buildLead } from '@/__tests__/support/clientBuilders';
import { HOUR_MS } from '@/domain/time';

import { fillField, getControl } from '../support/preview';
import { defineScene } from '../support/scene';

async function seedNewAgent() {
  return { agentId: (await backend.seedAgent()).id };
}

async function seedClosedLeads() {
  const { id: agentId } = await backend.seedAgent({ contactVisible: false });
  const client = await backend.seedRecord('clients', buildClient({ agentId }));
  const variants = [
    { status: 'new' },
    { status: 'claimed', clientId: client.id },
    { status: 'claimed' },
    { status: 'dismissed' },
    { status: 'expired' },
  ];
  for (const [index, variant] of variants.entries()) {
    await backend.seedRecord('leads', buildLead({ agentId, pushedAt: Date.now() - index * HOUR_MS, ...variant }));
  }
  return { agentId };
}

defineScene('leads', { url: '/clients?tab=leads' });
defineScene('leads-closed', { url: '/clients?tab=leads', seedData: seedClosedLeads });
defineScene('leads-empty', { url: '/clients?tab=leads', seedData: seedNewAgent });
defineScene('clients', { url: '/clients?tab=clients' });
defineScene('clients-empty', { url: '/clients?tab=clients', seedData: seedNewAgent });

defineScene('clients-search', {
  url: '/clients?tab=clients',
  async prepareScreen(page, t) {
    await getControl(page, t('common.search')).click();
    await fillField(page, t('clients.searchPlaceholder'), '4821');
  },
});

defineScene('client', { url: '/clients/mr-zhou' });
defineScene('client-lost', { url: '/clients/mr-luo' });

defineScene('client-timeline', {
  url: '/clients/ms-lin',
  prepareScreen: (page) => page.getByRole('button', { name: /^(Viewing|带看) · / }).scrollIntoViewIfNeeded(),
});

defineScene('client-of-colleague', {
  url: '/clients?tab=clients',
  async prepareScreen(page, t) {
    await getControl(page, t('common.scope.own')).click();
    await getControl(page, t('common.scope.store')).click();
    await getControl(page, '沈女士').click();
  },
});

defineScene('client-follow-up', {
  url: '/clients/ms-gao',
  prepareScreen: (page, t) => getControl(page, t('clients.followUps.add')).click(),
});

defineScene('client-lost-reason', {
  url: '/clients/ms-gao',
  async prepareScreen(page, t) {
    await getControl(page, t('common.more')).click();
    await getControl(page, t('clients.markLost')).click();
  },
});

defineScene('client-editor', { url: '/clients/edit?id=mr-zhou' });

defineScene('client-editor-errors', {
  url: '/clients/edit',
  async prepareScreen(page, t) {
    await fillField(page, t('clients.fields.phoneMasked'), '139 0000 4821');
    await getControl(page, t('common.save')).click();
  },
});

defineScene('matching-clients', { url: '/clients/matching-clients?listingId=century-court' });
defineScene('matching-listings', { url: '/clients/matching-listings?clientId=ms-gao' });
defineScene('agenda', { url: '/agenda' });
defineScene('agenda-empty', { url: '/agenda', seedData: seedNewAgent });
defineScene('viewing', { url: '/agenda/viewing?id=viewing-2' });
defineScene('viewing-new', { url: '/agenda/viewing?clientId=ms-gao&listingId=riverside-garden' });
