import { screen } from '@testing-library/react-native';

import { EMPTY_VIDEO, MAX_VIDEO_BYTES } from '@/domain/studio/video';

import { launchApp, pressControl } from '../support/app';
import { backend } from '../support/backend';
import { getDemoAsset } from '../support/demoMedia';
import { denyPermission, grantPermissions, useMicrophonePermissions } from '../support/mocks/camera';
import { launchImageLibraryAsync, selectGalleryFiles } from '../support/mocks/imagePicker';
import { useVideoPlayer } from '../support/mocks/video';
import { listUploadedFiles } from '../support/sandbox';
import { seedOwnListing, waitForDocument } from '../support/studioBackend';
import { DEMO_VIDEO } from '../support/studioBuilders';

afterEach(grantPermissions);

async function chooseVideoSource(source, services = {}) {
  const listing = await seedOwnListing();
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

test('asks before leaving while a finished recording is being read', async () => {
  await chooseVideoSource('Record a video', { sampleVideo: () => new Promise(() => undefined) });
  await recordClip();

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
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
  const { id, agentId } = await seedOwnListing(DEMO_VIDEO);

  await launchApp({ agentId, url: `/studio/video-player?listingId=${id}` });

  await screen.findByRole('button', { name: 'Video options' });
  expect(useVideoPlayer.mock.lastCall[0]).toBe(DEMO_VIDEO.videoUrl);
});

test("replaces the listing's video from the player", async () => {
  const { id, agentId } = await seedOwnListing(DEMO_VIDEO);
  await launchApp({ agentId, url: `/studio/video-player?listingId=${id}` });
  await pressControl('Video options');
  selectGalleryFiles('walkthrough.mp4');

  await pressControl('Choose from gallery');
  await pressControl('Use this video');

  const listing = await waitForDocument(`listings/${id}`, ({ videoUrl }) => videoUrl !== DEMO_VIDEO.videoUrl);
  expect(listing.videoDurationSec).toBe(24);
});

test('deletes a video after a confirmation', async () => {
  const { id, agentId } = await seedOwnListing(DEMO_VIDEO);
  await launchApp({ agentId, url: `/studio/video-player?listingId=${id}` });

  await pressControl('Video options');
  await pressControl('Delete video');
  await pressControl('Delete');

  expect(await waitForDocument(`listings/${id}`, ({ videoUrl }) => !videoUrl)).toMatchObject(EMPTY_VIDEO);
});

test('shows the empty state to an agent without media', async () => {
  await launchApp({ agentId: (await backend.seedAgent()).id, url: '/studio' });

  expect(await screen.findByText('Show your homes before the viewing')).toBeVisible();
});
