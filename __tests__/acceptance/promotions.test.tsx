import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { fillField, launchApp, pressControl } from '../support/app';
import { backend } from '../support/backend';
import { listPromotionRequests, postClick, seedAdvertiser } from '../support/promotionBackend';
import { listPartnerRequests } from '../support/sandbox';
import { waitUntil } from '../support/waitUntil';

test('check 3: a promotion with bid 2 and budget 10 becomes active and is charged per click', async () => {
  const { agentId, listingId, listPromotions } = await seedAdvertiser(backend, { balanceFen: 10_000 });
  await launchApp({ agentId, url: `/listings/${listingId}` });

  await pressControl('Promote this listing');
  await fillField('Bid per click', '2');
  await pressControl('Other');
  await fillField('Budget per day', '10');
  await pressControl('Start promotion');

  expect(await screen.findByText('Active')).toBeVisible();
  const [promotion] = await listPromotions();
  expect(promotion).toMatchObject({ status: 'active', bidPerClickFen: 200, dailyBudgetFen: 1000 });

  await launchApp({ agentId, url: '/wallet' });
  await screen.findByText('No charges yet');
  await postClick(promotion.id);
  await postClick(promotion.id);

  expect(await screen.findByText('2 clicks · ¥4.00')).toBeVisible();
  expect(screen.getAllByText('−¥2.00')).toHaveLength(2);
  expect(await screen.findByText('¥96.00')).toBeVisible();
});

test('check 4: the click that reaches the budget exhausts the promotion, and a further click is not charged', async () => {
  const { agentId, seedPromotion, readBalanceFen } = await seedAdvertiser(backend);
  const promotionId = await seedPromotion({ spentTodayFen: 800 });
  await launchApp({ agentId, url: '/promotions' });
  await screen.findByText('¥8.00 spent today');

  await postClick(promotionId);
  expect(await screen.findByText('Budget used')).toBeVisible();
  await postClick(promotionId);

  expect(await readBalanceFen()).toBe(9800);
  expect(screen.getByText('¥10.00 spent today')).toBeVisible();
});

test('check 5: the same portalClickId sent twice is charged once', async () => {
  const { agentId, seedPromotion, listCharges } = await seedAdvertiser(backend);
  const promotionId = await seedPromotion();
  const portalClickId = randomUUID();

  await postClick(promotionId, portalClickId);
  expect(await postClick(promotionId, portalClickId)).toMatchObject({ status: 200 });
  await launchApp({ agentId, url: '/wallet' });

  expect(await screen.findByText('1 click · ¥2.00')).toBeVisible();
  expect(await screen.findByText('¥98.00')).toBeVisible();
  expect(await listCharges()).toHaveLength(1);
});

test('check 6: a click with balance 1 and bid 2 pauses the promotion and sends a push', async () => {
  const { agentId, seedPromotion, readBalanceFen } = await seedAdvertiser(backend, { balanceFen: 100 });
  const promotionId = await seedPromotion();
  const { device } = await launchApp({ agentId, url: '/promotions' });
  const { deviceToken } = device.notifications.state;
  await waitUntil(async () => (await backend.listRecords('devices', agentId)).length > 0);

  await postClick(promotionId);

  expect(await screen.findByText('Paused because the balance ran too low.')).toBeVisible();
  expect(await listPartnerRequests(deviceToken)).toMatchObject([
    { path: '/push/messages', body: { agentId, title: 'Low balance: promotions paused', url: '/wallet' } },
  ]);
  expect(await readBalanceFen()).toBe(100);
});

test('check 12: a rental promoted in two taps is sent to all three channels with mobile priority', async () => {
  const { agentId, listingId, listPromotions } = await seedAdvertiser(backend, {
    kind: 'rent',
    propertyType: 'shop',
    district: '310113',
    price: 9800,
  });
  await launchApp({ agentId, url: `/listings/${listingId}` });

  await pressControl('Promote this listing');
  await pressControl('Start promotion');

  expect(await screen.findByText('Active')).toBeVisible();
  const [promotion] = await listPromotions();
  expect((await listPromotionRequests(promotion.id)).at(-1)).toMatchObject({
    status: 'active',
    channels: ['web', 'mobileSite', 'app'],
    mobilePriority: true,
    orderingWeight: (24 * promotion.bidPerClickFen) / 100,
  });
});
