import { generatePhone } from '@/__tests__/support/builders';
import { readSignInCode } from '@/__tests__/support/sandbox';

import { fillField, getControl, getText } from '../support/preview';
import { defineScene } from '../support/scene';

async function submitPhone(page, t) {
  const phone = generatePhone();
  await fillField(page, t('auth.phone'), phone);
  await getControl(page, t('auth.consent'), 'checkbox').click();
  await getControl(page, t('auth.getCode')).click();
  return phone;
}

async function openProfileForm(page, t) {
  await fillField(page, t('auth.code'), await readSignInCode(await submitPhone(page, t)));
  await getControl(page, t('auth.storeChoices.join'), 'tab').click();
}

defineScene('sign-in-phone', { agentId: null });

defineScene('sign-in-unreachable', {
  agentId: null,
  async prepareScreen(page, t) {
    await page.context().setOffline(true);
    await submitPhone(page, t);
    await getText(page, t('errors.unreachable')).waitFor();
  },
});

defineScene('sign-in-code', {
  agentId: null,
  async prepareScreen(page, t) {
    await submitPhone(page, t);
    await fillField(page, t('auth.code'), '4827');
  },
});

defineScene('sign-in-profile', { agentId: null, prepareScreen: openProfileForm });

defineScene('sign-in-city', {
  agentId: null,
  async prepareScreen(page, t) {
    await openProfileForm(page, t);
    await getControl(page, t('common.city')).click();
  },
});

defineScene('legal-privacy', { agentId: null, url: '/legal/privacy' });
defineScene('not-found', { url: '/no-such-page' });
