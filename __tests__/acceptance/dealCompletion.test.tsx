import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { launchApp, pressControl } from '../support/app';
import { backend } from '../support/backend';
import { seedDealParties } from '../support/dealSeeds';

test('check 10: a deal moved to done shows its listing as traded and its promotion as ended', async () => {
  const { agentId, seedDeal, seedPromotion } = await seedDealParties(backend);
  const promotion = await seedPromotion();
  await seedDeal({ stage: 'handover' });
  await launchApp({ agentId, url: '/deals' });

  await pressControl(/^Riverside Garden · Mr Zhou/);
  await pressControl('Complete deal');
  await pressControl('Mark as done');

  await pressControl('Riverside Garden');
  expect(await screen.findByText('Traded')).toBeVisible();
  expect(await backend.readDocument(`promotions/${promotion.id}`)).toMatchObject({ status: 'ended' });
  act(() => router.push('/promotions'));
  expect(await screen.findByText('Ended')).toBeVisible();
});
