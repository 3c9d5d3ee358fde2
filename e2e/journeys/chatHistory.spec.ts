import { expect, test } from '@playwright/test';

import { backend } from '@/__tests__/support/backend';
import { seedConversation } from '@/__tests__/support/chatBuilders';
import { SANDBOX_URL } from '@/__tests__/support/sandbox';

import { getControl, getText, openApp } from '../support/preview';

test('loads older messages as the agent scrolls back, and returns to the latest', async ({ page }) => {
  const { id: agentId } = await backend.seedAgent();
  const rows = Array.from({ length: 70 }, (_, index) => [70 - index, 'inbound', `Message ${index}`]);
  await openApp(page, { agentId, url: `/chats/${await seedConversation(backend, agentId, rows)}` });
  await getControl(page, 'Message 69').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(getControl(page, 'Message 0')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await getControl(page, 'Go to the latest message').click();

  await expect(getControl(page, 'Message 69')).toBeInViewport();
});

test("opens a buyer's photo in the viewer", async ({ page, browser }) => {
  const { id: agentId } = await backend.seedAgent();
  const buyerPage = await browser.newPage();
  await buyerPage.goto(`${SANDBOX_URL}/chats?agentId=${agentId}&displayName=Ms+Ye`);
  await getControl(buyerPage, 'Send a photo').click();
  await openApp(page, { agentId, url: '/chats' });

  await getControl(page, 'Ms Ye').click();
  await getControl(page, 'Photo').click();

  await expect(getControl(page, 'Close')).toBeVisible();
});

test('returns a missed call from the card', async ({ page, browser }) => {
  const { id: agentId } = await backend.seedAgent();
  const buyerPage = await browser.newPage();
  await buyerPage.goto(`${SANDBOX_URL}/phone?agentId=${agentId}&displayName=Ms+Ye`);
  await getControl(buyerPage, 'Call, and the agent misses it').click();
  await openApp(page, { agentId, url: '/chats' });
  await getControl(page, 'Calls', 'tab').click();
  await expect(getText(page, /^Missed\scall/)).toBeVisible();

  await getControl(page, 'Call Ms Ye').click();

  await expect(getText(page, /^Connected\s· \d/)).toBeVisible();
});
