import { expect, test } from '@playwright/test';

import { generatePhone } from '@/__tests__/support/builders';
import { readSignInCode, SANDBOX_URL } from '@/__tests__/support/sandbox';

import { fillField, getControl, getText, openApp, pickDemoFiles } from '../support/preview';

async function signUp(page) {
  const phone = generatePhone();
  await openApp(page);
  await fillField(page, 'Mobile number', phone);
  await getControl(page, /I have read and agree/, 'checkbox').click();
  await getControl(page, 'Get code').click();
  await fillField(page, 'Six-digit code', await readSignInCode(phone));
  await fillField(page, 'Name', 'Chen Jing');
  await getControl(page, 'Chongming').click();
  await getControl(page, 'Start working').click();
  await expect(getText(page, 'First steps')).toBeVisible();
}

test('a new agent publishes a listing, receives a matching buyer and claims them', async ({ page, context }) => {
  await signUp(page);

  await getControl(page, 'Put a home on the portal').click();
  await pickDemoFiles(page, 'Gallery', ['living-room-1.jpg', 'bedroom-1.jpg', 'kitchen-1.jpg']);
  await expect(getControl(page, 'Photo 3')).toBeVisible();
  await fillField(page, 'Community', 'Island Garden');
  await getControl(page, 'District').click();
  await getControl(page, 'Chongming').click();
  await fillField(page, 'Area', '89.5㎡');
  await fillField(page, 'Price', '520万');
  await getControl(page, 'Publish').click();
  await expect(getText(page, '¥5,200,000')).toBeVisible();
  await getControl(page, 'Back').click();

  const sandboxPage = await context.newPage();
  const portalListing = sandboxPage.getByRole('article').filter({ hasText: 'Island Garden' });
  await expect(async () => {
    await sandboxPage.goto(`${SANDBOX_URL}/results`);
    expect(await portalListing.count()).toBe(1);
  }).toPass();
  await sandboxPage.goto(`${SANDBOX_URL}/leads`);
  await portalListing.getByRole('button', { name: 'Send a matching buyer' }).click();

  await page.bringToFront();
  await getControl(page, 'Claim').click();
  await expect(getControl(page, 'Add follow-up')).toBeVisible();
  await expect(getText(page, /1\d\d\*{4}\d{4}/)).toBeVisible();
});

test('the stored session opens the workspace while the backend is unreachable', async ({ page, baseURL }) => {
  await signUp(page);
  await page.route(
    ({ origin }) => origin !== baseURL,
    (route) => route.abort(),
  );

  await page.reload();

  await expect(getText(page, /Chen Jing/)).toBeVisible();
});
