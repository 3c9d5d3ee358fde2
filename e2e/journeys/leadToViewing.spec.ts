import { expect, test } from '@playwright/test';

import { backend } from '@/__tests__/support/backend';
import { seedAgentWithLead } from '@/__tests__/support/leadJourney';
import { SANDBOX_URL } from '@/__tests__/support/sandbox';

import { fillField, getControl, getText, openApp } from '../support/preview';

const QUICK_REPLY = 'Hello! I have homes that fit.';

test('answers a new lead in three taps, receives the reply live, calls and books a viewing', async ({
  page,
  browser,
}) => {
  const { agent, prospect } = await seedAgentWithLead();
  const buyerPage = await browser.newPage();
  await buyerPage.goto(`${SANDBOX_URL}/chats?agentId=${agent.id}&portalUserRef=${prospect.portalUserRef}`);
  await openApp(page, { agentId: agent.id });

  await test.step('three taps lead from Home to a delivered quick reply', async () => {
    await getControl(page, /^New buyer in/).click();
    await getControl(page, 'Claim and chat').click();
    await getControl(page, QUICK_REPLY).click();

    await expect(getText(page, /^Delivered$/)).toBeVisible();
    await expect(buyerPage.frameLocator('iframe').getByText(QUICK_REPLY)).toBeVisible();
  });

  await test.step("the buyer's answer appears without a reload", async () => {
    await fillField(buyerPage, 'Message', 'Can we see one tomorrow?');
    await getControl(buyerPage, 'Send').click();

    await expect(getText(page, 'Can we see one tomorrow?')).toBeVisible();
  });

  await test.step('the call connects, ends and gets a note', async () => {
    await getControl(page, 'Call').click();
    await expect(getText(page, /^Connected/)).toBeVisible();
    await getControl(page, 'End call').click();
    await fillField(page, 'Note', 'Free tomorrow morning');
    await getControl(page, 'Save').click();

    await expect(getText(page, /^Call\sended/)).toBeVisible();
  });

  await test.step('the viewing is booked', async () => {
    await getControl(page, 'Book a viewing').click();
    await getControl(page, 'Riverside Garden', 'checkbox').click();
    await getControl(page, 'Book viewing').click();

    await expect.poll(() => backend.listRecords('viewings', agent.id)).toMatchObject([{ status: 'scheduled' }]);
    await expect.poll(() => backend.listRecords('clients', agent.id)).toMatchObject([{ stage: 'viewing' }]);
  });

  const followUps = await backend.listRecords('followUps', agent.id);
  expect(followUps.map(({ type }) => type).sort()).toEqual(['call', 'chat', 'note']);
});
