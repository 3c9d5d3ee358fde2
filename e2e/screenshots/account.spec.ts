import { backend } from '@/__tests__/support/backend';

import { fillField, getControl, getText, waitForBalance } from '../support/preview';
import { defineScene } from '../support/scene';

const CLIENT_ROWS = [
  '姓名\t手机\t预算\t区域\t户型\t来源',
  '周先生\t13900004821\t800-1000万\t浦东\t3室\t门店',
  '林女士\t1.37E+10\t650万\t徐汇\t2室\t转介绍',
  '老周\t139 0000 4821\t900万\t浦东\t3室\t门店',
  '何建国\t13600005678\t500万以内\t闵行、松江\t两房\t网络',
].join('\n');

async function seedNewAgent() {
  return { agentId: (await backend.seedAgent({ name: '陈静' })).id };
}

async function previewRows(page, t) {
  await fillField(page, t('spreadsheets.paste'), CLIENT_ROWS);
  await getControl(page, t('spreadsheets.previewPasted')).click();
  await getControl(page, t('spreadsheets.columns')).waitFor();
}

const importScene = { url: '/spreadsheets/import?recordType=clients', seedData: seedNewAgent };

defineScene('home', { prepareScreen: waitForBalance });
defineScene('home-new-agent', {
  seedData: seedNewAgent,
  prepareScreen: (page, t) => getText(page, t('home.firstSteps.title')).waitFor(),
});
defineScene('home-offline', {
  async prepareScreen(page) {
    await waitForBalance(page);
    await page.context().setOffline(true);
  },
});
defineScene('search', { url: '/search' });
defineScene('search-results', {
  url: '/search',
  prepareScreen: (page, t) => fillField(page, t('home.search.placeholder'), '林'),
});
defineScene('me', { url: '/me', prepareScreen: waitForBalance });
defineScene('profile-card', { url: '/profile/card' });
defineScene('profile-edit', { url: '/profile/edit' });
defineScene('settings', { url: '/settings' });
defineScene('settings-notifications', { url: '/settings/notifications' });
defineScene('delete-account', { url: '/settings/delete-account', prepareScreen: waitForBalance });
defineScene('delete-account-code', {
  url: '/settings/delete-account',
  seedData: seedNewAgent,
  prepareScreen: (page, t) => getControl(page, t('account.deletion.sendCode')).click(),
});
defineScene('spreadsheets', { url: '/spreadsheets' });
defineScene('import-source', importScene);
defineScene('import-preview', { ...importScene, prepareScreen: previewRows });
defineScene('import-mapping', {
  ...importScene,
  async prepareScreen(page, t) {
    await previewRows(page, t);
    await getControl(page, t('spreadsheets.columns')).click();
  },
});
defineScene('import-summary', {
  ...importScene,
  async prepareScreen(page, t) {
    await previewRows(page, t);
    await getControl(page, t('spreadsheets.start.clients', { count: 2 })).click();
    await getText(page, t('spreadsheets.result.success')).waitFor();
  },
});
