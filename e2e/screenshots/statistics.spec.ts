import { backend } from '@/__tests__/support/backend';

import { getControl, getText } from '../support/preview';
import { defineScene } from '../support/scene';

const RESULTS_URL = '/statistics?tab=results';

async function seedNewAgent() {
  return { agentId: (await backend.seedAgent({ city: '330100', districts: ['330106'] })).id };
}

function selectChartPoint(page) {
  return page.getByRole('slider').click({ position: { x: 220, y: 100 } });
}

defineScene('statistics-market', { url: '/statistics', prepareScreen: selectChartPoint });

defineScene('statistics-market-gaps', {
  url: '/statistics?region=310151&kind=rent',
  prepareScreen: (page, t) => getControl(page, t('statistics.market.months', { monthCount: 24 }), 'tab').click(),
});

defineScene('statistics-market-districts', {
  url: '/statistics?region=310100',
  async prepareScreen(page, t) {
    await getControl(page, t('statistics.market.allDistricts')).click();
    await getText(page, t('statistics.market.source')).scrollIntoViewIfNeeded();
  },
});

defineScene('statistics-market-empty', { url: '/statistics', seedData: seedNewAgent });

defineScene('statistics-market-offline', {
  url: '/statistics',
  async prepareScreen(page, t) {
    await page.getByRole('slider').waitFor();
    await page.context().setOffline(true);
    await getControl(page, t('statistics.market.kinds.rent'), 'tab').click();
    await getText(page, t('common.notOnPhone')).waitFor();
  },
});

defineScene('statistics-results', { url: RESULTS_URL, prepareScreen: selectChartPoint });

defineScene('statistics-results-store', {
  url: RESULTS_URL,
  async prepareScreen(page, t) {
    await getControl(page, t('statistics.days', { dayCount: 90 })).click();
    await getControl(page, t('common.scope.own')).click();
    await getControl(page, t('common.scope.store')).click();
    await getText(page, t('statistics.results.bestListings')).scrollIntoViewIfNeeded();
  },
});

defineScene('statistics-results-empty', { url: RESULTS_URL, seedData: seedNewAgent });
defineScene('alerts', { url: '/statistics/alerts' });
defineScene('alerts-empty', { url: '/statistics/alerts', seedData: seedNewAgent });

defineScene('alerts-settings', {
  url: '/statistics/alerts',
  prepareScreen: (page, t) => getControl(page, t('statistics.alerts.settings')).click(),
});
