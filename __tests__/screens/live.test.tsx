import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { DAY_MS } from '@/domain/time';
import { addTimestamp } from '@/functions/src/core/records';

import { fillField, launchApp, pressControl } from '../support/app';
import { backend } from '../support/backend';
import { buildListing } from '../support/builders';
import { createLiveCameraStandIn } from '../support/liveStandIns';
import {
  denyPermission,
  grantPermissions,
  useCameraPermissions,
  useMicrophonePermissions,
} from '../support/mocks/camera';
import { listPartnerRequests, postWebhook, setFault } from '../support/sandbox';
import { waitForStoredText } from '../support/storedText';
import { buildAudienceBody, buildLiveSession, readSandboxStream } from '../support/studioBuilders';
import { waitUntil } from '../support/waitUntil';

afterEach(grantPermissions);

async function seedSession(overrides = {}) {
  const { id: agentId } = await backend.seedAgent();
  const listing = await backend.seedRecord('listings', buildListing({ agentId }));
  const secondListing = await backend.seedRecord('listings', buildListing({ agentId, community: 'Century Court' }));
  const listingIds = [listing.id, secondListing.id];
  return backend.seedRecord('liveSessions', buildLiveSession(listing, { listingIds, ...overrides }));
}

async function openPreview() {
  const session = await seedSession();
  const camera = createLiveCameraStandIn();
  const services = { openLiveCamera: async () => camera };
  return {
    ...(await launchApp({ agentId: session.agentId, url: `/studio/live?id=${session.id}`, services })),
    session,
    camera,
  };
}

async function startStream() {
  const context = await openPreview();
  await pressControl('Go live');
  await screen.findByText(/^LIVE/);
  return context;
}

function waitForPortalBody(match, isExpected) {
  return waitUntil(async () => (await listPartnerRequests(match)).map(({ body }) => body).find(isExpected));
}

test('announces a scheduled stream to the portal', async () => {
  const { agentId, listingIds } = await seedSession();
  await launchApp({ agentId, url: '/studio' });
  await pressControl('Go live');

  await fillField('Title', ' 周末专场 ');
  await pressControl('Schedule', 'tab');
  await pressControl('Add a listing');
  await pressControl('Century Court');
  await pressControl('Save schedule');

  expect(await waitForPortalBody(agentId, ({ title }) => title === '周末专场')).toMatchObject({
    status: 'scheduled',
    scheduledAt: expect.any(Number),
    listingIds: [listingIds[1]],
  });
});

test('requires a title and a listing', async () => {
  await launchApp({ agentId: (await backend.seedAgent()).id, url: '/studio/live-editor' });

  await pressControl('Preview camera');

  expect(await screen.findByText('Required')).toBeVisible();
  expect(screen.getByText('Choose at least one published listing')).toBeVisible();
});

test('edits the listings of a scheduled stream', async () => {
  const { id, agentId, listingIds } = await seedSession({ scheduledAt: Date.parse('2099-01-01') });
  await launchApp({ agentId, url: '/studio' });
  await pressControl('Weekend tour');
  await screen.findByText('Century Court');

  await pressControl('Remove');
  await pressControl('Save schedule');

  const body = await waitForPortalBody(id, (candidate) => candidate.listingIds.length === 1);
  expect(body.listingIds).toEqual([listingIds[0]]);
});

test('keeps a field that another phone changed while the form was open', async () => {
  const { id, agentId } = await seedSession({ scheduledAt: Date.now() + DAY_MS });
  const ref = backend.db.doc(`liveSessions/${id}`);
  await launchApp({ agentId, url: `/studio/live-editor?id=${id}` });
  await fillField('Title', 'Evening tour');
  const scheduledAt = Date.now() + 2 * DAY_MS;
  await ref.update(addTimestamp({ scheduledAt }));
  await waitForStoredText(agentId, String(scheduledAt));

  await pressControl('Save schedule');

  await waitUntil(async () => (await ref.get()).get('title') === 'Evening tour');
  expect((await ref.get()).get('scheduledAt')).toBe(scheduledAt);
});

test('cancels a scheduled stream', async () => {
  const { id, agentId } = await seedSession();
  await launchApp({ agentId, url: `/studio/live-editor?id=${id}` });

  await pressControl('Cancel stream');
  await screen.findByText('Cancel this stream?');
  await pressControl('Cancel stream');

  await waitForPortalBody(id, ({ status }) => status === 'ended');
  expect((await backend.readDocument(`liveSessions/${id}`)).endReason).toBe('cancelled');
});

test("shows the portal's viewers and comments on air", async () => {
  const { session } = await startStream();

  await postWebhook('portalLiveWebhook', buildAudienceBody(session.id, 86, ['Which floor is this?']));

  expect(await screen.findByText('86 · peak 86')).toBeVisible();
  expect(screen.getByText(/Which floor is this/)).toBeVisible();
});

test('tells the portal which listing is shown', async () => {
  const { session } = await startStream();

  await pressControl('Listings 2');
  await pressControl('Century Court');

  const body = await waitForPortalBody(session.id, ({ shownListingId }) => shownListingId === session.listingIds[1]);
  expect(body.status).toBe('live');
});

test.each([
  ['Mute', 'setMuted', true],
  ['Flip camera', 'setFacing', 'user'],
])('%s calls %s with %s', async (controlName, methodName, expectedValue) => {
  const { camera } = await openPreview();

  await pressControl(controlName);

  expect(camera[methodName]).toHaveBeenCalledWith(expectedValue);
});

test('publishes again after a network change', async () => {
  const { camera, setOnline } = await startStream();
  setOnline(false);
  await screen.findByText('Reconnecting');

  setOnline(true);

  expect(await screen.findByText(/^LIVE/)).toBeVisible();
  expect(camera.createPeerConnection).toHaveBeenCalledTimes(2);
});

test('ends with a confirmation and a summary, and releases the camera and the ingest', async () => {
  const { session, camera } = await startStream();
  await postWebhook('portalLiveWebhook', buildAudienceBody(session.id, 112));

  await pressControl('End');
  await pressControl('End stream');

  expect(await screen.findByLabelText('Peak viewers 112')).toBeVisible();
  await waitUntil(async () => !(await readSandboxStream(session.id)).isPublishing);
  expect(camera.close).toHaveBeenCalled();
});

test('keeps the session scheduled when the portal refuses the ingest', async () => {
  const { session } = await openPreview();
  await setFault({ partner: 'portal', mode: 'refusing', match: `${session.id}/ingests` });

  await pressControl('Go live');

  expect(await screen.findByText('The service refused this request.')).toBeOnTheScreen();
  expect((await backend.readDocument(`liveSessions/${session.id}`)).status).toBe('scheduled');
});

test('disables Go live under the offline banner', async () => {
  const { setOnline } = await openPreview();
  await screen.findByRole('button', { name: 'Go live', disabled: false });

  setOnline(false);

  expect(screen.getByText(/You’re offline/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Go live' })).toBeDisabled();
});

test.each([
  ['camera', useCameraPermissions],
  ['microphone', useMicrophonePermissions],
])('blocks the screen with a link to settings when the %s is denied', async (_device, permissionHook) => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockReset();
  denyPermission(permissionHook);
  await openPreview();

  await pressControl('Open settings');

  expect(openSettings).toHaveBeenCalled();
  expect(screen.queryByRole('button', { name: 'Go live' })).toBeNull();
});
