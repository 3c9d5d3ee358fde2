import { backend } from '@/__tests__/support/backend';
import { NOW_MS } from '@/__tests__/support/builders';
import { seedDealParties } from '@/__tests__/support/dealSeeds';

import { fillField, getControl } from '../support/preview';
import { defineScene } from '../support/scene';

const SALE_URL = '/deals/deal-plane-tree-court';
const CALCULATOR_URL = '/calculator?listingId=riverside-garden';
const POSTER_URL = '/listings/poster?id=riverside-garden';

function scrollToElement(locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

defineScene('deals', { url: '/deals' });

defineScene('deals-empty', { url: '/deals', seedData: async () => ({ agentId: (await backend.seedAgent()).id }) });

defineScene('deal', { url: SALE_URL });

defineScene('deal-rental', {
  url: '/deals/deal-harbour-lofts',
  prepareScreen: (page, t) => scrollToElement(getControl(page, t('deals.fields.dates'), 'heading')),
});

defineScene('deal-done', {
  async seedData() {
    const { agentId, seedDeal } = await seedDealParties(backend, { status: 'traded' });
    const deal = await seedDeal({ stage: 'done', completedAt: NOW_MS, dates: { handover: '2027-01-09' } });
    await seedDeal({ clientId: null, price: 8_850_000 });
    return { agentId, url: `/deals/${deal.id}` };
  },
});

defineScene('deal-offline', {
  async seedData() {
    const { agentId, seedDeal, seedPromotion } = await seedDealParties(backend);
    await seedPromotion();
    return { agentId, url: `/deals/${(await seedDeal()).id}` };
  },
  async prepareScreen(page, t) {
    await getControl(page, t('deals.promotion.pause.action')).waitFor();
    await page.context().setOffline(true);
    await getControl(page, t('deals.items.titleSearch'), 'checkbox').click();
  },
});

defineScene('deal-cancel', {
  url: SALE_URL,
  async prepareScreen(page, t) {
    await getControl(page, t('common.more')).click();
    await getControl(page, t('deals.cancel.action')).click();
  },
});

defineScene('deal-new', {
  url: '/deals/new?listingId=riverside-garden&clientId=mr-zhou',
  prepareScreen: (page, t, language) =>
    fillField(page, t('deals.fields.deposit'), language === 'zh' ? '200' : '2000000'),
});

defineScene('deal-new-invalid', {
  url: '/deals/new',
  prepareScreen: (page, t) => getControl(page, t('deals.new.submit')).click(),
});

defineScene('calculator', { url: CALCULATOR_URL });

defineScene('calculator-empty', {
  url: '/calculator',
  prepareScreen: (page, t) => getControl(page, t('calculator.loanTypes.combined')).click(),
});

defineScene('calculator-schedule', {
  url: CALCULATOR_URL,
  prepareScreen: (page, t) => getControl(page, t('calculator.schedule.title')).click(),
});

async function showAllTaxes(page, t) {
  await getControl(page, t('calculator.tabs.costs'), 'tab').click();
  await getControl(page, t('property.holdingPeriods.underTwoYears')).click();
}

defineScene('calculator-costs', { url: CALCULATOR_URL, prepareScreen: showAllTaxes });

defineScene('calculator-breakdown', {
  url: CALCULATOR_URL,
  async prepareScreen(page, t) {
    await showAllTaxes(page, t);
    await scrollToElement(getControl(page, t('calculator.breakdown'), 'heading'));
  },
});

defineScene('poster-cover', { url: POSTER_URL });

defineScene('poster-gallery', {
  url: POSTER_URL,
  prepareScreen: (page, t) => getControl(page, t('poster.layouts.gallery'), 'tab').click(),
});

defineScene('poster-photos', {
  url: POSTER_URL,
  prepareScreen: (page, t) => getControl(page, t('poster.changePhoto')).click(),
});

defineScene('poster-without-photos', {
  async seedData() {
    const community = 'The Residences at Century Park Riverside Garden, Phase Three';
    const { agentId, listing } = await seedDealParties(backend, {
      status: 'draft',
      photoUrls: [],
      community,
      price: 240_000_000,
    });
    return { agentId, url: `/listings/poster?id=${listing.id}` };
  },
});
