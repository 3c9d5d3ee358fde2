import { screen } from '@testing-library/react-native';

import { getTourId } from '@/domain/studio/vrTour';

import { fillField, launchApp, pressControl } from '../support/app';
import { backend } from '../support/backend';
import { createDevice } from '../support/device';
import { selectGalleryFiles } from '../support/mocks/imagePicker';
import { seedOwnListing, waitForDocument } from '../support/studioBackend';
import { buildTour } from '../support/studioBuilders';
import { PRESSED_DIRECTION } from '../support/studioStandIns';

async function startTour(...fileNames) {
  const { id, agentId } = await seedOwnListing();
  const app = await launchApp({ agentId, url: '/studio' });
  await pressControl('VR tour');
  await pressControl('Riverside Garden');
  selectGalleryFiles(...fileNames);
  await pressControl('Add panoramas');
  await screen.findByLabelText('Name of room 1', { includeHiddenElements: true });
  return {
    ...app,
    waitForReadyTour: () => waitForDocument(`vrTours/${getTourId(id)}`, ({ status }) => status === 'ready'),
  };
}

async function openViewer(launchOptions = {}) {
  const { id, agentId } = await backend.seedRecord('vrTours', buildTour(await seedOwnListing()));
  await launchApp({ agentId, url: `/studio/tour-viewer?tourId=${id}`, ...launchOptions });
  return id;
}

test('saves the rooms with their names and order', async () => {
  const { waitForReadyTour } = await startTour('panorama-kitchen.jpg', 'panorama-bedroom.jpg');
  await fillField('Name of room 1', ' 厨房 ');
  await pressControl('Main bedroom');

  await pressControl('Options for Main bedroom');
  await pressControl('Move up');
  await pressControl('Save tour');

  expect((await waitForReadyTour()).rooms.map(({ name }) => name)).toEqual(['Main bedroom', '厨房']);
});

test('adds a hotspot where the agent taps', async () => {
  const { waitForReadyTour } = await startTour('panorama-kitchen.jpg', 'panorama-bedroom.jpg');
  await pressControl('Doors', 'tab');

  await pressControl('Panorama');
  await pressControl('2. Room 2');
  await pressControl('Save tour');

  const { rooms, hotspots } = await waitForReadyTour();
  expect(hotspots).toEqual([{ roomId: rooms[0].id, targetRoomId: rooms[1].id, ...PRESSED_DIRECTION }]);
});

test('refuses an ordinary photo with the reason and keeps the panorama', async () => {
  await startTour('kitchen-1.jpg', 'panorama-bedroom.jpg');

  expect(await screen.findByText(/kitchen-1.jpg: This is not a panorama/)).toBeOnTheScreen();
  await pressControl('Close');
  expect(screen.getAllByLabelText(/Name of room/)).toHaveLength(1);
});

test('saves a new listing as a draft when its editor adds a tour', async () => {
  const { id: agentId } = await backend.seedAgent();
  await launchApp({ agentId, url: '/listings/edit' });
  await pressControl('Add a VR tour');
  selectGalleryFiles('panorama-kitchen.jpg');

  await pressControl('Add panoramas');
  await pressControl('Save tour');

  await screen.findByText('Ready');
  expect(await backend.listRecords('listings', agentId)).toMatchObject([
    { status: 'draft', vrTourId: expect.any(String) },
  ]);
});

test('requires a room name', async () => {
  await startTour('panorama-kitchen.jpg');
  await fillField('Name of room 1', ' ');
  await pressControl('Doors', 'tab');

  await pressControl('Save tour');

  expect(await screen.findByText('Required')).toBeVisible();
});

test('queues a tour offline and processes it after reconnecting', async () => {
  const { setOnline } = await startTour('panorama-kitchen.jpg');
  setOnline(false);
  await pressControl('Save tour');
  await screen.findByText('Draft saved');

  setOnline(true);

  expect(await screen.findByText('Ready')).toBeVisible();
});

test('names the room of a failed tour and processes it again on Retry', async () => {
  const failedState = { status: 'failed', failure: { roomId: 'kitchen', reason: 'storageUnavailable' } };
  const { agentId } = await backend.seedRecord('vrTours', buildTour(await seedOwnListing(), failedState));
  await launchApp({ agentId, url: '/studio' });
  await screen.findByText('Kitchen couldn’t be checked just now');

  await pressControl('Retry');

  expect(await screen.findByText('Ready')).toBeVisible();
});

test('selects the target room of a pressed hotspot', async () => {
  await openViewer();

  await pressControl('Hotspot Kitchen');

  expect(screen.getByRole('tab', { name: 'Kitchen' })).toBeSelected();
});

test('loads a room on Retry after its download failed', async () => {
  const { deviceFiles } = createDevice();
  const readBase64 = jest.fn(deviceFiles.readBase64).mockRejectedValueOnce(new Error('The download failed'));
  await openViewer({ services: { deviceFiles: { ...deviceFiles, readBase64 } } });
  await screen.findByText('This room couldn’t be loaded');

  await pressControl('Retry');

  expect(await screen.findByRole('button', { name: 'Hotspot Kitchen' })).toBeOnTheScreen();
});

test('deletes a tour after a confirmation', async () => {
  const tourId = await openViewer();
  await pressControl('Edit tour');

  await pressControl('Delete tour');
  await pressControl('Delete');

  expect(await waitForDocument(`vrTours/${tourId}`, ({ isDeleted }) => isDeleted)).not.toHaveProperty('rooms');
});

test("shows a manager a colleague's tour without edit controls", async () => {
  const listing = await seedOwnListing();
  const storeId = `store-${listing.id}`;
  await backend.seedAgent({ id: listing.agentId, name: 'Wang Lei', storeId });
  await backend.seedRecord('vrTours', buildTour(listing));
  await launchApp({ agentId: (await backend.seedAgent({ role: 'manager', storeId })).id, url: '/studio' });

  await pressControl('Only me');
  await pressControl('Whole store');
  await pressControl('Riverside Garden');

  expect(await screen.findByText('This belongs to Wang Lei. You can only view it.')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Edit tour' })).toBeNull();
});
