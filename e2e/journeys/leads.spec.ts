import { expect, test } from '@playwright/test';

import { backend } from '@/__tests__/support/backend';
import { buildListing } from '@/__tests__/support/builders';
import { reserveDistrict } from '@/__tests__/support/leads';
import { SANDBOX_URL } from '@/__tests__/support/sandbox';
import { waitUntil } from '@/__tests__/support/waitUntil';
import { getCityOfDistrict } from '@/domain/regions';

import { getControl, getText, openApp } from '../support/preview';

async function openInboxAndSandbox(page) {
  const district = await reserveDistrict();
  const { id: agentId } = await backend.seedAgent({ districts: [district] });
  const listing = await backend.seedRecord(
    'listings',
    buildListing({ agentId, city: getCityOfDistrict(district), district, community: `Garden ${district}` }),
  );
  await waitUntil(async () => (await backend.readDocument(`listings/${listing.id}`)).portalRef);
  await openApp(page, { agentId, url: '/clients?tab=leads' });
  await getText(page, 'Leads appear when buyers match your districts').waitFor();
  const sandboxPage = await page.context().newPage();
  await sandboxPage.goto(`${SANDBOX_URL}/leads`);
  return { sandboxPage, listing };
}

test('claims a buyer who was sent from the sandbox', async ({ page }) => {
  const { sandboxPage, listing } = await openInboxAndSandbox(page);

  await sandboxPage.getByLabel('Name').fill('吴先生');
  await sandboxPage.getByLabel('District').selectOption(listing.district);
  await getControl(sandboxPage, 'Send buyer').click();
  await page.bringToFront();
  await getControl(page, 'Claim').click();

  await expect(getControl(page, '吴先生', 'heading')).toBeVisible();
});

test('matches a listing to a buyer who only browsed', async ({ page }) => {
  const { sandboxPage, listing } = await openInboxAndSandbox(page);

  await sandboxPage.getByRole('article').filter({ hasText: listing.community }).getByRole('button').click();
  await page.bringToFront();

  await expect(getText(page, 'Viewed 7 homes · Saved 2 · Asked about 1')).toBeVisible();
  await expect(getControl(page, listing.community)).toBeVisible();
});
