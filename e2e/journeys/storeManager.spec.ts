import { expect, test } from '@playwright/test';

import { backend } from '@/__tests__/support/backend';
import { seedCounters } from '@/__tests__/support/statisticsBuilders';
import { seedActivity, seedStore } from '@/__tests__/support/storeBuilders';

import { getControl, openApp } from '../support/preview';

/** Returns the commission, then the six counts, once the card has them. */
async function readTotals(card) {
  await expect(card).toContainText('¥');
  return (await card.innerText()).match(/\d[\d,]*/g).map((text) => Number(text.replaceAll(',', '')));
}

async function readOwnTotals(browser, agentId) {
  const page = await browser.newPage();
  await openApp(page, { agentId, url: '/store' });
  const totals = await readTotals(page.getByTestId('store-totals'));
  await page.close();
  return totals;
}

test("a manager sees totals that equal the agents' own", async ({ page, browser }) => {
  const { manager, member, secondMember } = await seedStore(backend);
  for (const { id } of [member, member, secondMember]) {
    await seedCounters(backend, await seedActivity(backend, id), { views: 100 });
  }
  const memberTotals = await readOwnTotals(browser, member.id);
  const secondMemberTotals = await readOwnTotals(browser, secondMember.id);
  expect(memberTotals).toEqual([120_000, 2, 2, 4, 2, 2, 2]);

  await openApp(page, { agentId: manager.id, url: '/store' });

  expect(await readTotals(page.getByTestId(`member-${member.id}`))).toEqual(memberTotals);
  expect(await readTotals(page.getByTestId(`member-${secondMember.id}`))).toEqual(secondMemberTotals);
  expect(await readTotals(page.getByTestId('store-totals'))).toEqual(
    memberTotals.map((total, index) => total + secondMemberTotals[index]),
  );

  await getControl(page, 'Actions for Wang Lei').click();
  await getControl(page, 'View results').click();
  await expect(getControl(page, 'Views · 200')).toBeVisible();
  await getControl(page, 'Wang Lei').click();
  await getControl(page, 'Whole store').click();
  await expect(getControl(page, 'Views · 300')).toBeVisible();
  await expect(page.getByLabel('Deals · 3 · 100%')).toBeVisible();
});
