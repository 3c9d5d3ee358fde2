import { screen } from '@testing-library/react-native';

import { EMPTY_VIDEO, MAX_VIDEO_BYTES } from '@/domain/studio/video';
import { getTourId } from '@/domain/studio/vrTour';

import { fillField, launchApp, pressControl } from '../support/app';
import { backend } from '../support/backend';
import { buildListing } from '../support/builders';
import { getDemoAsset } from '../support/demoMedia';
import { createDevice } from '../support/device';
import { denyPermission, grantPermissions, useMicrophonePermissions } from '../support/mocks/camera';
import { launchImageLibraryAsync, selectGalleryFiles } from '../support/mocks/imagePicker';
import { useVideoPlayer } from '../support/mocks/video';
import { listUploadedFiles } from '../support/sandbox';
import { buildTour, DEMO_VIDEO } from '../support/studioBuilders';
import { PRESSED_DIRECTION } from '../support/studioStandIns';
import { waitUntil } from '../support/waitUntil';

afterEach(grantPermissions);

async function seedListing(overrides = {}) {
  const { id: agentId } = await backend.seedAgent();
  return backend.seedRecord('listings', buildListing({ agentId, ...overrides }));
}

function waitForDocument(path, isExpected) {
  return waitUntil(async () => {
    const document = await backend.readDocument(path);
    return document && isExpected(document) && document;
  });
}

test('shows the empty state to an agent without media', async () => {
  await launchApp({ agentId: (await backend.seedAgent()).id, url: '/studio' });

  expect(await screen.findByText('Show your homes before the viewing')).toBeVisible();
});

describe('short video', () => {
  async function chooseVideoSource(source, services = {}) {
    const listing = await seedListing();
    const app = await launchApp({ agentId: listing.agentId, url: '/studio', services });
    await pressControl('Short video');
    await pressControl(source);
    return {
      ...app,
      listing,
      waitForVideo: () => waitForDocument(`listings/${listing.id}`, ({ videoUrl }) => videoUrl),
    };
  }

  async function recordClip() {
    await pressControl('Start recording');
    await pressControl('Stop recording');
  }

  async function chooseListing() {
    await pressControl('Choose a listing');
    await pressControl('Riverside Garden');
  }

  test('uploads a recording and its cover to the chosen listing', async () => {
    const { listing, waitForVideo } = await chooseVideoSource('Record a video');
    await recordClip();

    await pressControl('Cover frame 3', 'radio');
    await chooseListing();

    expect(await waitForVideo()).toMatchObject({ videoCoverUrl: expect.stringMatching(/jpg$/), videoDurationSec: 24 });
    expect(await listUploadedFiles(listing.agentId)).toHaveLength(2);
  });

  test('returns to the camera on Retake', async () => {
    await chooseVideoSource('Record a video');
    await recordClip();

    await pressControl('Retake');

    expect(await screen.findByRole('button', { name: 'Start recording' })).toBeVisible();
  });

  test('turns the torch off when the camera flips to the front', async () => {
    await chooseVideoSource('Record a video');
    await pressControl('Turn torch on');
    expect(screen.getByTestId('camera').props).toMatchObject({ facing: 'back', enableTorch: true });

    await pressControl('Flip camera');

    expect(screen.getByTestId('camera').props).toMatchObject({ facing: 'front', enableTorch: false });
  });

  test('offers the gallery when the microphone is denied', async () => {
    denyPermission(useMicrophonePermissions);
    await chooseVideoSource('Record a video');
    await screen.findByText('Allow the camera and microphone');

    selectGalleryFiles('walkthrough.mp4');
    await pressControl('Choose from gallery');

    expect(await screen.findByRole('button', { name: 'Choose a listing' })).toBeVisible();
  });

  test('refuses an oversized video before the upload', async () => {
    const asset = { ...getDemoAsset('walkthrough.mp4'), fileSize: MAX_VIDEO_BYTES + 1 };
    launchImageLibraryAsync.mockResolvedValueOnce({ assets: [asset] });

    await chooseVideoSource('Choose from gallery');

    expect(await screen.findByText(/larger than 200 MB/)).toBeOnTheScreen();
  });

  test('refuses a video longer than 3 minutes before the upload', async () => {
    selectGalleryFiles('walkthrough.mp4');

    await chooseVideoSource('Choose from gallery', { sampleVideo: async () => ({ durationSec: 240, frameUris: [] }) });

    expect(await screen.findByText(/longer than 3 minutes/)).toBeOnTheScreen();
  });

  test('uploads a failed video on Retry', async () => {
    selectGalleryFiles('walkthrough.mp4');
    const { mediaStore, waitForVideo } = await chooseVideoSource('Choose from gallery');
    mediaStore.faults.failureCount = Infinity;
    await chooseListing();
    await pressControl('Play the video of Riverside Garden');
    await screen.findByText('The upload failed.');

    mediaStore.faults.failureCount = 0;
    await pressControl('Retry');

    expect((await waitForVideo()).videoUrl).toMatch(/mp4$/);
  });

  test("plays the listing's video", async () => {
    const { id, agentId } = await seedListing(DEMO_VIDEO);

    await launchApp({ agentId, url: `/studio/video-player?listingId=${id}` });

    await screen.findByRole('button', { name: 'Video options' });
    expect(useVideoPlayer.mock.lastCall[0]).toBe(DEMO_VIDEO.videoUrl);
  });

  test('deletes a video after a confirmation', async () => {
    const { id, agentId } = await seedListing(DEMO_VIDEO);
    await launchApp({ agentId, url: `/studio/video-player?listingId=${id}` });

    await pressControl('Video options');
    await pressControl('Delete video');
    await pressControl('Delete');

    expect(await waitForDocument(`listings/${id}`, ({ videoUrl }) => !videoUrl)).toMatchObject(EMPTY_VIDEO);
  });
});

describe('VR tour', () => {
  async function startTour(...fileNames) {
    const { id, agentId } = await seedListing();
    const app = await launchApp({ agentId, url: '/studio' });
    await pressControl('VR tour');
    await pressControl('Riverside Garden');
    selectGalleryFiles(...fileNames);
    await pressControl('Add panoramas');
    await screen.findByLabelText('Name of room 1');
    return {
      ...app,
      waitForReadyTour: () => waitForDocument(`vrTours/${getTourId(id)}`, ({ status }) => status === 'ready'),
    };
  }

  async function openViewer(launchOptions = {}) {
    const { id, agentId } = await backend.seedRecord('vrTours', buildTour(await seedListing()));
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
    expect(screen.getAllByLabelText(/Name of room/)).toHaveLength(1);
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
    const { agentId } = await backend.seedRecord('vrTours', buildTour(await seedListing(), failedState));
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
    const listing = await seedListing();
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
});
