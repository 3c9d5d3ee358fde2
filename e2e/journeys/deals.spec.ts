import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';
import { imageSize } from 'image-size';

import { backend } from '@/__tests__/support/backend';
import { seedDealParties } from '@/__tests__/support/dealSeeds';

import { fillField, getControl, getText, openApp } from '../support/preview';

async function completeChecklist(page, stageName) {
  await expect(getText(page, `${stageName} checklist`)).toBeVisible();
  for (const checkbox of await page.getByRole('checkbox').all()) {
    await checkbox.click();
    await expect(checkbox).toBeChecked();
  }
}

async function completeStages(page, stageNames) {
  for (const [index, stageName] of stageNames.entries()) {
    if (index > 0) await getControl(page, `Move to ${stageName.toLowerCase()}`).click();
    await completeChecklist(page, stageName);
  }
  await getControl(page, 'Complete deal').click();
  await getControl(page, 'Mark as done').click();
  await expect(getText(page, /^Completed on/)).toBeVisible();
}

async function expectTradedListing(page) {
  await getControl(page, 'Riverside Garden').click();
  await expect(getText(page, /^Traded$/)).toBeVisible();
}

async function pickDate(page, rowName, day) {
  await getControl(page, rowName).click();
  await fillField(page, 'YYYY-MM-DD', day);
  await getControl(page, 'Done').click();
}

test('takes a sale from start to done', async ({ page }) => {
  const { agentId, seedPromotion } = await seedDealParties(backend);
  await seedPromotion();
  await openApp(page, { agentId, url: '/deals' });

  await getControl(page, 'Start a deal').click();
  await getControl(page, 'Choose a listing').click();
  await getControl(page, 'Riverside Garden').click();
  await getControl(page, 'Choose a client').click();
  await getControl(page, 'Mr Zhou').click();
  await fillField(page, 'Deal price', '9,100,000');
  await getControl(page, 'Start deal').click();
  await getControl(page, 'Keep promoting').click();
  await completeStages(page, ['Deposit', 'Contract', 'Loan', 'Transfer', 'Handover']);

  await expectTradedListing(page);
  expect(await backend.listRecords('deals', agentId)).toMatchObject([
    { stage: 'done', commission: 182_000, isCommissionReceived: true },
  ]);
  expect(await backend.listRecords('promotions', agentId)).toMatchObject([{ status: 'ended' }]);
});

test('takes a rental from start to done', async ({ page }) => {
  const { agentId, listing, client } = await seedDealParties(backend, { kind: 'rent', price: 9800 });
  await openApp(page, { agentId, url: `/deals/new?listingId=${listing.id}&clientId=${client.id}` });

  await expect(getControl(page, 'Mr Zhou')).toBeVisible();
  await getControl(page, 'Start deal').click();
  await pickDate(page, 'Lease starts', '2027-02-01');
  await pickDate(page, 'Lease ends', '2029-01-31');
  await completeStages(page, ['Deposit', 'Contract', 'Handover']);

  await expectTradedListing(page);
  expect(await backend.listRecords('deals', agentId)).toMatchObject([
    { stage: 'done', commission: 4900, dates: { leaseStart: '2027-02-01', leaseEnd: '2029-01-31' } },
  ]);
  expect(await backend.listRecords('clients', agentId)).toMatchObject([{ stage: 'closed' }]);
});

test('renders a listing’s poster to a portrait JPEG', async ({ page }) => {
  const { agentId, listing } = await seedDealParties(backend);
  await openApp(page, { agentId, url: `/listings/poster?id=${listing.id}` });
  await expect(getControl(page, 'Share poster')).toHaveAttribute('aria-busy', 'false');

  const [download] = await Promise.all([page.waitForEvent('download'), getControl(page, 'Share poster').click()]);

  const { type, width, height } = imageSize(new Uint8Array(readFileSync(await download.path())));
  expect(type).toBe('jpg');
  expect(height).toBeGreaterThan(width);
});
