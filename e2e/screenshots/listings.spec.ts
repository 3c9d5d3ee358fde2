import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { backend } from '@/__tests__/support/backend';
import { DEMO_AGENTS } from '@/dev/seed/agents';
import { MINUTE_MS } from '@/domain/time';

import { fillField, getControl, getText } from '../support/preview';
import { defineScene } from '../support/scene';

const LIST_URL = '/listings';
const DETAIL_URL = '/listings/riverside-garden';

const CONFLICT = {
  collection: 'listings',
  recordId: 'plane-tree-court',
  changes: { price: 6_350_000, viewingHours: '周末全天' },
  failure: { code: 'conflict', serverValues: { price: 6_500_000 } },
};
const REFUSALS = [
  { collection: 'listings', recordId: 'century-court', changes: { floor: 22 }, failure: { code: 'floorAboveTotal' } },
  {
    collection: 'listings',
    recordId: 'century-court',
    changes: { status: 'paused' },
    call: { name: 'setListingStatus', input: {}, hasSecretInput: false },
  },
  {
    collection: 'followUps',
    recordId: 'note',
    operation: 'create',
    changes: { text: '客户想再看一次滨江花园，周六下午有空。' },
    failure: { code: 'notFound' },
  },
];

/** Each of `drafts` has failed or waits for a failed one, so none reaches the demo store. */
async function restartWithDrafts(page, drafts, corruptCount = 0) {
  const mutations = drafts.map((draft, index) => ({
    ...{ mutationId: randomUUID(), sequenceNumber: index, createdAt: Date.now() - (9 - index) * MINUTE_MS },
    ...{
      path: `${draft.collection}/${draft.recordId}`,
      operation: 'update',
      baseValues: {},
      call: null,
      failure: null,
    },
    ...draft,
  }));
  const entries = [...mutations, ...Array(corruptCount).fill({})].map((mutation, index) => [
    `menpai/v1/${DEMO_AGENTS.chenJing.id}/mutation/${index}`,
    JSON.stringify(mutation),
  ]);
  await page.evaluate((items) => items.forEach(([key, text]) => localStorage.setItem(key, text)), entries);
  await page.reload();
}

function scrollToText(page, text) {
  return getText(page, text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function selectMenuAction(page, t, label) {
  await getControl(page, t('common.more')).click();
  await getControl(page, label).click();
}

defineScene('listings', { url: LIST_URL });

defineScene('listings-empty', { url: LIST_URL, seedData: async () => ({ agentId: (await backend.seedAgent()).id }) });

defineScene('listings-filter', {
  url: LIST_URL,
  prepareScreen: (page, t) => getControl(page, t('property.fields.status')).click(),
});

defineScene('listings-no-results', {
  url: LIST_URL,
  async prepareScreen(page, t) {
    await getControl(page, t('common.search')).click();
    await fillField(page, t('property.searchPlaceholder'), '港湾');
  },
});

defineScene('listings-offline', {
  url: LIST_URL,
  async prepareScreen(page, t) {
    await getControl(page, '梧桐苑').click();
    await getControl(page, t('common.more')).waitFor();
    await page.context().setOffline(true);
    await selectMenuAction(page, t, t('listings.price.change'));
    await fillField(page, t('listings.price.new'), '635万');
    await getControl(page, t('common.save')).click();
    await getControl(page, t('common.back')).click();
    await getControl(page, t('sync.review')).waitFor();
  },
});

defineScene('listing-detail', { url: DETAIL_URL });
defineScene('listing-draft', { url: '/listings/maple-court' });
defineScene('listing-facts', {
  url: DETAIL_URL,
  prepareScreen: (page, t) => scrollToText(page, t('property.fields.holdingPeriod')),
});
defineScene('listing-private', {
  url: DETAIL_URL,
  prepareScreen: (page, t) => scrollToText(page, t('listings.private')),
});
defineScene('listing-menu', {
  url: DETAIL_URL,
  prepareScreen: (page, t) => getControl(page, t('common.more')).click(),
});

defineScene('listing-price', {
  url: DETAIL_URL,
  async prepareScreen(page, t, language) {
    await selectMenuAction(page, t, t('listings.price.change'));
    await fillField(page, t('listings.price.new'), language === 'zh' ? '898' : '8980000');
    // The field takes the focus while the sheet is still below the screen, which must not scroll the sheet's container.
    await expect
      .poll(() => page.locator('div').evaluateAll((boxes) => boxes.filter(({ scrollTop }) => scrollTop).length))
      .toBe(0);
  },
});

defineScene('listing-photo-zoom', {
  url: DETAIL_URL,
  async prepareScreen(page, t) {
    await getControl(page, t('listings.enlargePhoto', { position: 1 })).click();
    await page.getByRole('dialog').dblclick({ delay: 40 });
  },
});

defineScene('sync-empty', { url: '/sync', prepareScreen: (page, t) => getText(page, t('sync.empty')).waitFor() });

defineScene('sync-conflict', {
  url: '/sync',
  async prepareScreen(page) {
    await restartWithDrafts(page, [CONFLICT], 1);
    await getText(page, '梧桐苑').waitFor();
  },
});

defineScene('sync-failed', {
  url: '/sync',
  async prepareScreen(page) {
    await restartWithDrafts(page, REFUSALS);
    await getText(page, '世纪华庭').waitFor();
  },
});
