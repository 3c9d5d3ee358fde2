import { fireEvent, screen } from '@testing-library/react-native';

import { addCustomItem } from '@/domain/deals/checklist';

import { fillField, launchApp, pressControl } from '../support/app';
import { backend } from '../support/backend';
import { NOW_MS } from '../support/builders';
import { buildDeal } from '../support/dealBuilders';
import { seedDealParties } from '../support/dealSeeds';
import { waitForDocument } from '../support/waitForDocument';

async function openDeal(overrides = {}, parties?) {
  const { agentId, seedDeal } = parties ?? (await seedDealParties(backend));
  const { id } = await seedDeal(overrides);
  const app = await launchApp({ agentId, url: `/deals/${id}` });
  await screen.findByRole('button', { name: 'Riverside Garden' });
  return { ...app, waitForDeal: (predicate) => waitForDocument(`deals/${id}`, predicate) };
}

async function pickDate(rowName, day) {
  await pressControl(rowName);
  await fillField('YYYY-MM-DD', day);
  await pressControl('Done');
}

async function cancelDeal(reason) {
  await pressControl('More');
  await pressControl('Cancel deal');
  await fillField('Reason', reason);
  await pressControl('Cancel this deal');
}

describe('detail', () => {
  test('asks before moving past open checklist items', async () => {
    await openDeal();

    await pressControl('Move to contract');

    expect(await screen.findByText('5 checklist items are still open.')).toBeOnTheScreen();
  });

  test('moves without a question when the checklist is done', async () => {
    await openDeal({ checklist: buildDeal().checklist.map((item) => ({ ...item, done: true })) });

    await pressControl('Move to contract');

    expect(await screen.findByText('Contract checklist')).toBeVisible();
  });

  test('moves a cash sale back past the loan stage', async () => {
    const { waitForDeal } = await openDeal({ stage: 'transfer', hasLoan: false });

    await pressControl('More');
    await pressControl('Move back to contract');

    expect((await waitForDeal(({ stage }) => stage !== 'transfer')).stage).toBe('contract');
  });

  test('recomputes the commission when the price is edited', async () => {
    await openDeal();

    await pressControl('Edit');
    await fillField('Deal price', '8,800,000');
    await pressControl('Save');

    expect(await screen.findByText('¥176,000')).toBeVisible();
  });

  test('syncs checklist, date and note edits made offline', async () => {
    const { setOnline, waitForDeal } = await openDeal();
    await setOnline(false);

    await pressControl('Run the title search', 'checkbox');
    await pressControl('Add an item');
    await fillField('What needs doing', ' Copy the ID ');
    await pressControl('Add');
    await pressControl('Copy the ID', 'checkbox');
    await pickDate('Contract signing', '2027-02-01');
    await pressControl('Add a note');
    await fillField('Notes', 'Furniture stays');
    await pressControl('Save');
    await screen.findByText('Furniture stays');
    await setOnline(true);

    const deal = await waitForDeal(({ notes }) => notes === 'Furniture stays');
    expect(deal.dates).toEqual({ contract: '2027-02-01' });
    expect(deal.checklist.filter(({ done }) => done).map(({ item }) => item)).toEqual(['titleSearch', 'Copy the ID']);
  });

  test('reopens the notes with their saved text', async () => {
    await openDeal({ notes: 'First version' });
    await pressControl('Edit notes');
    await fillField('Notes', 'Second version');
    await pressControl('Save');
    await screen.findByText('Second version');

    await pressControl('Edit notes');

    expect(await screen.findByDisplayValue('Second version')).toBeOnTheScreen();
  });

  test('changes a date that is already set', async () => {
    const { waitForDeal } = await openDeal({ dates: { contract: '2027-02-01' } });

    await pressControl('Contract signing');
    await pickDate('Change date', '2027-02-08');

    expect((await waitForDeal(({ dates }) => dates.contract !== '2027-02-01')).dates).toEqual({
      contract: '2027-02-08',
    });
  });

  test('clears a date', async () => {
    const { waitForDeal } = await openDeal({ dates: { contract: '2027-02-01' } });

    await pressControl('Contract signing');
    await pressControl('Clear date');

    expect((await waitForDeal(({ dates }) => !dates.contract)).dates).toEqual({});
  });

  test('removes an item that the agent added', async () => {
    const { waitForDeal } = await openDeal({ checklist: addCustomItem([], 'deposit', 'Copy the ID') });

    await pressControl('Remove Copy the ID');
    await pressControl('Remove');

    expect((await waitForDeal(({ checklist }) => checklist.length !== 1)).checklist).toEqual([]);
  });

  test('refuses a lease that ends before it starts', async () => {
    await openDeal({ kind: 'rent', dates: { leaseStart: '2027-03-01' } });

    await pickDate('Lease ends', '2027-02-01');

    expect(await screen.findByText('The lease needs to end after it starts.')).toBeOnTheScreen();
  });

  test('names a deleted client anonymously', async () => {
    await openDeal({ clientId: null });

    expect(screen.getByText(/^Buyer: Deleted client/)).toBeVisible();
  });
});

describe('closing', () => {
  test('requires a reason for cancelling', async () => {
    await openDeal();

    await cancelDeal('  ');

    expect(await screen.findByText('Required')).toBeOnTheScreen();
  });

  test('resumes the promotion when the agent accepts the offer after cancelling', async () => {
    const parties = await seedDealParties(backend, {}, { balanceFen: 10_000 });
    const promotion = await parties.seedPromotion({ status: 'paused', pauseReason: 'agent' });
    await openDeal({}, parties);

    await cancelDeal('Loan refused');
    await pressControl('Resume promotion');

    expect(await waitForDocument(`promotions/${promotion.id}`, ({ status }) => status === 'active')).toMatchObject({
      pauseReason: null,
    });
  });

  test('points out a competing deal after completion', async () => {
    const parties = await seedDealParties(backend);
    await parties.seedDeal({ clientId: null });
    await openDeal({ stage: 'handover' }, parties);

    await pressControl('Complete deal');
    await pressControl('Mark as done');

    expect(await screen.findByText(/1 other deal on this listing is still open/)).toBeVisible();
  });

  test('shows why the server refused a completion that was queued offline', async () => {
    const parties = await seedDealParties(backend);
    const { setOnline } = await openDeal({ stage: 'handover' }, parties);
    await setOnline(false);
    await pressControl('Complete deal');
    await pressControl('Mark as done');
    await screen.findByText(/^Completed on/);

    await parties.seedDeal({ stage: 'done', completedAt: NOW_MS });
    await setOnline(true);

    expect(await screen.findByText('Another deal on this listing is already done.')).toBeVisible();
  });

  test('records the commission of a done deal', async () => {
    const { waitForDeal } = await openDeal({ stage: 'done', completedAt: NOW_MS });

    fireEvent(screen.getByLabelText('Commission received'), 'valueChange', true);

    expect(await waitForDeal(({ isCommissionReceived }) => isCommissionReceived)).toMatchObject({ stage: 'done' });
  });
});
