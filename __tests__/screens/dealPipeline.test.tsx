import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { addDays, getShanghaiDay } from '@/domain/time';

import { fillField, launchApp, pressControl } from '../support/app';
import { backend } from '../support/backend';
import { seedDealParties } from '../support/dealSeeds';
import { waitForDocument } from '../support/waitForDocument';
import { waitUntil } from '../support/waitUntil';

function openNewDeal({ agentId, listing, client }) {
  return launchApp({ agentId, url: `/deals/new?listingId=${listing.id}&clientId=${client.id}` });
}

describe('pipeline', () => {
  test('totals the commission of open deals only', async () => {
    const { agentId, seedDeal } = await seedDealParties(backend);
    await Promise.all([seedDeal(), seedDeal({ stage: 'loan' }), seedDeal({ stage: 'cancelled' })]);

    await launchApp({ agentId, url: '/deals' });

    expect(await screen.findByText('¥360,000')).toBeVisible();
    expect(screen.getByRole('button', { name: 'In progress 2' })).toBeSelected();
  });

  test('marks an overdue date', async () => {
    const { agentId, seedDeal } = await seedDealParties(backend);
    await seedDeal({ dates: { deposit: addDays(getShanghaiDay(Date.now()), -2) } });

    await launchApp({ agentId, url: '/deals' });

    expect(await screen.findByText('2 days overdue')).toBeVisible();
  });

  test('opens a deal from its date in the agenda', async () => {
    const { agentId, seedDeal } = await seedDealParties(backend);
    await seedDeal({ stage: 'contract', dates: { contract: getShanghaiDay(Date.now()) } });
    await launchApp({ agentId, url: '/agenda' });

    await pressControl(/contract/i);

    expect(await screen.findByText('Contract checklist')).toBeVisible();
  });

  test('shows a manager a colleague’s deal without edit controls', async () => {
    const storeId = randomUUID();
    const { seedDeal } = await seedDealParties(backend, {}, { storeId, name: 'Wang Lei' });
    await seedDeal();
    await launchApp({ agentId: (await backend.seedAgent({ storeId, role: 'manager' })).id, url: '/deals' });

    await pressControl('Only me');
    await pressControl('Whole store');
    await pressControl(/^Riverside Garden/);

    expect(await screen.findByText(/This belongs to Wang Lei/)).toBeVisible();
    expect(screen.queryByRole('checkbox')).toBeNull();
    expect(screen.queryByRole('button', { name: /^(Move to|More|Edit|Add|Deposit payment)/ })).toBeNull();
  });
});

describe('starting', () => {
  test('creates a deal from the empty pipeline', async () => {
    const { agentId, listing, client } = await seedDealParties(backend);
    await launchApp({ agentId, url: '/deals' });

    await pressControl('Start a deal');
    await pressControl('Choose a listing');
    await pressControl('Riverside Garden');
    await pressControl('Choose a client');
    await pressControl('Mr Zhou');
    await fillField('Deposit', '20万');
    await pressControl('Start deal');

    expect(await waitUntil(async () => (await backend.listRecords('deals', agentId))[0])).toMatchObject({
      listingId: listing.id,
      clientId: client.id,
      stage: 'deposit',
      price: 9_280_000,
      deposit: 200_000,
      commission: 185_600,
    });
  });

  test('pauses the promotion when the agent accepts the offer', async () => {
    const parties = await seedDealParties(backend);
    const promotion = await parties.seedPromotion();
    await openNewDeal(parties);
    await screen.findByText('This listing is still being promoted.');
    await screen.findByText('Mr Zhou');

    await pressControl('Start deal');
    await pressControl('Pause promotion');

    expect(await waitForDocument(`promotions/${promotion.id}`, ({ status }) => status !== 'active')).toMatchObject({
      status: 'paused',
    });
  });

  test('warns of a deposit above 20% of the price', async () => {
    await openNewDeal(await seedDealParties(backend));

    await fillField('Deposit', '1856001');

    expect(await screen.findByText(/only 20% of the price \(¥1,856,000\)/)).toBeVisible();
  });

  test('blocks a second open deal of one client on one listing', async () => {
    const parties = await seedDealParties(backend);
    await parties.seedDeal();

    await openNewDeal(parties);

    expect(await screen.findByText('This client already has a deal on this listing.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Start deal' })).toBeDisabled();
  });
});
