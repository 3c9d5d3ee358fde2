import { screen, waitFor } from '@testing-library/react-native';

import { getDefaultAppointmentMs } from '@/domain/agenda/agenda';
import { addDays, DAY_MS, getShanghaiDay, MINUTE_MS } from '@/domain/time';
import { addTimestamp } from '@/functions/src/core/records';

import { fillField, launchApp, pressControl } from '../support/app';
import { backend } from '../support/backend';
import { buildClient, buildListing } from '../support/builders';
import { buildViewing } from '../support/clientBuilders';
import { buildDeal } from '../support/dealBuilders';
import { waitUntil } from '../support/waitUntil';

const TODAY = getShanghaiDay(Date.now());
const TOMORROW_AT_TEN_MS = getDefaultAppointmentMs(TODAY, 1);

async function setUpAgenda(clientOverrides = {}) {
  const { id: agentId } = await backend.seedAgent();
  const { id: clientId } = await backend.seedRecord('clients', buildClient({ agentId, ...clientOverrides }));
  const { id: listingId } = await backend.seedRecord('listings', buildListing({ agentId }));
  return {
    agentId,
    clientId,
    listingId,
    seedViewing: (startAt) =>
      backend.seedRecord('viewings', buildViewing({ agentId, clientId, listingIds: [listingId], startAt })),
  };
}

test('lists overdue follow-ups, viewings and deal dates by day', async () => {
  const { agentId, clientId, listingId, seedViewing } = await setUpAgenda({ nextFollowUpAt: Date.now() - DAY_MS });
  await seedViewing(TOMORROW_AT_TEN_MS);
  await backend.seedRecord(
    'deals',
    buildDeal({ agentId, clientId, listingId, dates: { contract: addDays(TODAY, 1) } }),
  );

  await launchApp({ agentId, url: '/agenda' });

  expect(await screen.findByText('Due yesterday')).toBeVisible();
  expect(await screen.findByText('10:00 Viewing with Mr Zhou')).toBeVisible();
  expect(await screen.findByText('Contract signing · Mr Zhou')).toBeVisible();
});

test('completes a follow-up from the agenda', async () => {
  const { agentId } = await setUpAgenda({ nextFollowUpAt: Date.now() });
  await launchApp({ agentId, url: '/agenda' });

  await pressControl('Mark the follow-up with Mr Zhou as done');

  expect(await screen.findByText('Nothing planned')).toBeVisible();
});

test('books a viewing offline and moves the client to the viewing stage', async () => {
  const { agentId, clientId, listingId } = await setUpAgenda();
  const { setOnline } = await launchApp({ agentId, url: '/agenda/viewing' });
  await pressControl('Client');
  await pressControl('Mr Zhou');
  await pressControl('Riverside Garden', 'checkbox');
  setOnline(false);

  await pressControl('Book viewing');
  await screen.findByText('Viewing booked');
  setOnline(true);

  await waitUntil(async () => (await backend.readDocument(`clients/${clientId}`)).stage === 'viewing');
  expect(await backend.listRecords('viewings', agentId)).toMatchObject([
    { clientId, listingIds: [listingId], startAt: TOMORROW_AT_TEN_MS },
  ]);
});

test('warns of an overlapping viewing', async () => {
  const { agentId, seedViewing } = await setUpAgenda();
  await seedViewing(TOMORROW_AT_TEN_MS + 30 * MINUTE_MS);

  await launchApp({ agentId, url: '/agenda/viewing' });

  expect(await screen.findByText('Overlaps your 10:30 viewing with Mr Zhou.')).toBeVisible();
});

test('records the feedback of a viewing and counts it as a contact', async () => {
  const { agentId, clientId, seedViewing } = await setUpAgenda();
  const { startAt } = await seedViewing(Date.now() - DAY_MS);
  await launchApp({ agentId, url: '/agenda' });

  await pressControl('Viewing with Mr Zhou');
  await fillField('Client’s feedback', 'Kitchen too small');
  await pressControl('Mark as done');

  expect(await waitUntil(async () => (await backend.readDocument(`clients/${clientId}`)).lastContactAt)).toBe(startAt);
  expect(await backend.listRecords('viewings', agentId)).toMatchObject([
    { status: 'done', feedback: 'Kitchen too small' },
  ]);
});

test('moves a viewing that is done before its start to the present', async () => {
  const { agentId, seedViewing } = await setUpAgenda();
  const { id } = await seedViewing(TOMORROW_AT_TEN_MS);
  await launchApp({ agentId, url: `/agenda/viewing?id=${id}` });

  await pressControl('Mark as done');

  await waitUntil(async () => (await backend.readDocument(`viewings/${id}`)).status === 'done');
  expect((await backend.readDocument(`viewings/${id}`)).startAt).toBeLessThanOrEqual(Date.now());
});

test("names the status of a viewing's listing that is no longer published", async () => {
  const { agentId, listingId, seedViewing } = await setUpAgenda();
  const { id } = await seedViewing(TOMORROW_AT_TEN_MS);
  await backend.db.doc(`listings/${listingId}`).update({ status: 'traded' });

  await launchApp({ agentId, url: `/agenda/viewing?id=${id}` });

  expect(await screen.findByText(/^Traded · /)).toBeVisible();
});

describe('reminders', () => {
  async function openScheduledViewing() {
    const { agentId, seedViewing } = await setUpAgenda();
    const url = `/agenda/viewing?id=${(await seedViewing(TOMORROW_AT_TEN_MS)).id}`;
    const { state } = (await launchApp({ agentId, url })).device.notifications;
    await waitFor(() => expect(state.reminders).toHaveLength(1));
    return { agentId, url, state };
  }

  test('schedules one 30 minutes before a viewing', async () => {
    const { state, url } = await openScheduledViewing();

    expect(state.reminders).toMatchObject([
      { title: 'Viewing with Mr Zhou', body: 'Today 10:00', at: TOMORROW_AT_TEN_MS - 30 * MINUTE_MS, url },
    ]);
  });

  test('removes that of a cancelled viewing', async () => {
    const { state } = await openScheduledViewing();

    await pressControl('Cancel viewing');

    await waitFor(() => expect(state.reminders).toEqual([]));
  });

  test('removes all when the agent mutes the agenda', async () => {
    const { agentId, state } = await openScheduledViewing();

    await backend.db.doc(`agents/${agentId}`).update(addTimestamp({ mutedNotifications: ['agenda'] }));

    await waitFor(() => expect(state.reminders).toEqual([]));
  });
});
