import { backend } from '@/__tests__/support/backend';
import { buildRecordFields } from '@/__tests__/support/builders';
import { postClick, seedAdvertiser } from '@/__tests__/support/promotionBackend';
import { setFault } from '@/__tests__/support/sandbox';

import { fillField, getControl, getText, waitForBalance } from '../support/preview';
import { defineScene } from '../support/scene';

const RENTAL_SETUP_URL = '/promotions/setup?listingId=ginkgo-lane';

async function seedNewAgent() {
  return { agentId: (await backend.seedAgent()).id };
}

defineScene('promotions', { url: '/promotions' });
defineScene('promotions-empty', { url: '/promotions', seedData: seedNewAgent });
defineScene('promotions-ended', {
  url: '/promotions',
  prepareScreen: (page, t) => getControl(page, t('promotions.tabs.ended'), 'tab').click(),
});
defineScene('promotion-listing-card', {
  url: '/listings/riverside-garden',
  prepareScreen: (page, t) =>
    getText(page, t('promotions.budgetAmount', { amount: '¥40.00' })).scrollIntoViewIfNeeded(),
});
defineScene('promotion-setup', { url: RENTAL_SETUP_URL });
defineScene('promotion-setup-low-bid', {
  url: '/promotions/setup?listingId=plane-tree-court',
  async prepareScreen(page, t) {
    await page.getByText(t('promotions.rank.top10'), { exact: true }).waitFor();
    await fillField(page, t('promotions.bid'), '1.20');
    await getControl(page, t('promotions.otherAmount')).click();
    await fillField(page, t('promotions.customBudget'), '1');
    await page.keyboard.press('Tab');
  },
});
defineScene('promotion-setup-offline', {
  url: RENTAL_SETUP_URL,
  async prepareScreen(page, t) {
    await getText(page, t('promotions.rank.top10')).waitFor();
    await page.context().setOffline(true);
  },
});
defineScene('promotion-active', { url: '/promotions/setup?listingId=riverside-garden' });
defineScene('promotion-pending', {
  async seedData() {
    const { agentId, listingId, setupUrl, seedPromotion } = await seedAdvertiser(backend);
    await setFault({ partner: 'portal', mode: 'unreachable', match: listingId });
    await seedPromotion({ id: `promotion-${listingId}`, status: 'pending' });
    return { agentId, url: setupUrl };
  },
  prepareScreen: (page, t) => getText(page, t('promotions.reasons.pending.unreachable')).waitFor(),
});

defineScene('wallet', { url: '/wallet' });
defineScene('wallet-empty', { url: '/wallet', seedData: seedNewAgent });
defineScene('wallet-top-ups', {
  url: '/wallet',
  prepareScreen: (page, t) => getControl(page, t('wallet.tabs.topUps'), 'tab').click(),
});
defineScene('wallet-low-balance', {
  url: '/wallet',
  async seedData() {
    const { agentId, seedPromotion } = await seedAdvertiser(backend, { balanceFen: 500 });
    const promotionId = await seedPromotion();
    for (let index = 0; index < 3; index++) await postClick(promotionId);
    return { agentId };
  },
});
defineScene('top-up', { url: '/wallet/top-up', prepareScreen: waitForBalance });

for (const status of ['pending', 'paid', 'failed'] as const) {
  defineScene(`payment-${status}`, {
    async seedData() {
      const { agentId, seedPromotion } = await seedAdvertiser(backend, {
        balanceFen: status === 'paid' ? 20_100 : 100,
      });
      await seedPromotion({ status: 'paused', pauseReason: 'lowBalance' });
      const { id } = await backend.seedRecord('topUps', {
        ...buildRecordFields(),
        agentId,
        status,
        amountFen: 20_000,
        payRef: 'PAY-7F3A90C2D114',
        paymentUrl: 'about:blank',
        createdAt: Date.now(),
      });
      return { agentId, url: `/wallet/payment?topUpId=${id}` };
    },
  });
}
