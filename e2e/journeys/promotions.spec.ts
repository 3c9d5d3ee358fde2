import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { backend } from '@/__tests__/support/backend';
import { seedAdvertiser } from '@/__tests__/support/promotionBackend';
import { SANDBOX_URL } from '@/__tests__/support/sandbox';

import { getControl, getText, openApp } from '../support/preview';

const PUTUO = '310107';

test('tops up on the gateway page, promotes a listing and is charged for a click on the portal', async ({ page }) => {
  const community = `Garden ${randomUUID().slice(0, 8)}`;
  const { agentId, setupUrl } = await seedAdvertiser(backend, { balanceFen: 0, community, district: PUTUO });
  await openApp(page, { agentId, url: setupUrl });

  await getControl(page, 'Top up to start').click();
  const [partnerPage] = await Promise.all([page.waitForEvent('popup'), getControl(page, 'Pay ¥200.00').click()]);
  await getControl(partnerPage, 'Pay').click();
  await expect(getText(page, 'Top-up received')).toBeVisible();
  await getControl(page, 'Done').click();
  await getControl(page, 'Start promotion').click();
  await expect(getText(page, 'Showing on the portal')).toBeVisible();

  await partnerPage.goto(`${SANDBOX_URL}/ranking?district=${PUTUO}`);
  const paidResult = partnerPage.getByRole('article').filter({ hasText: `${community} 广告` });
  await paidResult.getByRole('button', { name: 'Click as a buyer' }).click();

  await expect(getText(page, '¥1.90 spent today')).toBeVisible();
});
