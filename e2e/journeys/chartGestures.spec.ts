import { expect, test } from '@playwright/test';

import { backend } from '@/__tests__/support/backend';
import { seedCounters } from '@/__tests__/support/statisticsBuilders';
import { seedActivity } from '@/__tests__/support/storeBuilders';

import { openApp } from '../support/preview';

const DRAG_STEP_COUNT = 20;

test.use({ hasTouch: true });

/** Opens a chart whose first day has 37 views, and drags one finger from its centre. */
async function dragOnChart(page, { deltaX = 0, deltaY = 0 }) {
  const agent = await backend.seedAgent({ contactVisible: false });
  await seedCounters(backend, await seedActivity(backend, agent.id), { views: 37 }, 6);
  await openApp(page, { agentId: agent.id, url: '/statistics?tab=results' });
  const chart = page.getByRole('slider');
  await expect(chart).toContainText('views');
  const box = await chart.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= DRAG_STEP_COUNT; step++) {
    const x = box.x + box.width / 2 + (deltaX * step) / DRAG_STEP_COUNT;
    const y = box.y + box.height / 2 + (deltaY * step) / DRAG_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  return { chart, readScrollDistance: async () => box.y - (await chart.boundingBox()).y };
}

test('a sideways drag shows the value under the finger', async ({ page }) => {
  const { chart, readScrollDistance } = await dragOnChart(page, { deltaX: -130 });

  await expect(chart).toContainText('· 37');
  expect(await readScrollDistance()).toBe(0);
});

test('a vertical drag scrolls the page and selects nothing', async ({ page }) => {
  const { chart, readScrollDistance } = await dragOnChart(page, { deltaY: -130 });

  await expect.poll(readScrollDistance).toBeGreaterThan(50);
  await expect(chart).not.toContainText('·');
});
