import { expect, test } from '@playwright/test';

import { backend } from '@/__tests__/support/backend';
import { postWebhook } from '@/__tests__/support/sandbox';
import { seedOwnListing } from '@/__tests__/support/studioBackend';
import {
  buildAudienceBody,
  buildRoom,
  buildTour,
  readSandboxStream,
  uploadDemoFile,
} from '@/__tests__/support/studioBuilders';

import { fillField, getControl, getText, openApp, pickDemoFiles } from '../support/preview';
import { addDoor, getHotspot, pickSweepPanorama, waitForPanorama } from '../support/studio';

const MARKUP_NAME = '<img src=x> Kitchen';

async function readHotspotX(page) {
  return (await getHotspot(page, 'Kitchen').boundingBox()).x;
}

test('builds a tour from three panoramas and moves between rooms by hotspot', async ({ page }) => {
  await openApp(page, { agentId: (await seedOwnListing()).agentId, url: '/studio' });
  const viewerRequests = [];
  page.on('request', (request) => {
    if (request.frame() !== page.mainFrame() && request.url().startsWith('http')) viewerRequests.push(request.url());
  });
  await getControl(page, 'VR tour').click();
  await getControl(page, 'Riverside Garden').click();
  await pickDemoFiles(page, 'Add panoramas', [
    'panorama-living-room.jpg',
    'panorama-bedroom.jpg',
    'panorama-kitchen.jpg',
  ]);
  for (const [index, name] of ['Lounge', 'Bedroom', MARKUP_NAME].entries()) {
    await fillField(page, `Name of room ${index + 1}`, name);
  }

  await getControl(page, 'Doors', 'tab').click();
  await addDoor(page, '2. Bedroom');
  await getControl(page, 'Bedroom', 'tab').click();
  await addDoor(page, `3. ${MARKUP_NAME}`);
  await getControl(page, 'Save tour').click();
  await expect(getText(page, 'Ready')).toBeVisible();

  await getControl(page, 'Riverside Garden').click();
  for (const name of ['Bedroom', MARKUP_NAME]) {
    await getHotspot(page, name).click();
    await expect(getControl(page, name, 'tab')).toHaveAttribute('aria-selected', 'true');
  }
  await waitForPanorama(page);
  expect(viewerRequests).toEqual([]);
});

test('accepts a sweep panorama', async ({ page }) => {
  const { id, agentId } = await seedOwnListing();
  await openApp(page, { agentId, url: `/studio/tour-editor?listingId=${id}` });

  await pickSweepPanorama(page, 'Add panoramas');
  await getControl(page, 'Save tour').click();

  await expect.poll(async () => (await backend.listRecords('vrTours', agentId))[0]?.status).toBe('ready');
});

test('turns the view on a drag without adding a door', async ({ page }) => {
  const { listingId, agentId } = await backend.seedRecord('vrTours', buildTour(await seedOwnListing()));
  await openApp(page, { agentId, url: `/studio/tour-editor?listingId=${listingId}` });
  await getControl(page, 'Doors', 'tab').click();
  const initialX = await readHotspotX(page);

  await page.mouse.move(200, 300);
  await page.mouse.down();
  await page.mouse.move(120, 300, { steps: 4 });
  await expect.poll(() => readHotspotX(page)).toBeLessThan(initialX - 40);
  await page.mouse.up();

  await getControl(page, 'Kitchen', 'tab').click();
  await expect(getText(page, 'Where does this door lead?')).toBeHidden();
});

test.describe('with a touch screen', () => {
  test.use({ hasTouch: true });

  test('zooms in on a pinch', async ({ page }) => {
    const { id, agentId } = await backend.seedRecord('vrTours', buildTour(await seedOwnListing()));
    await openApp(page, { agentId, url: `/studio/tour-viewer?tourId=${id}` });
    const initialX = await readHotspotX(page);
    const session = await page.context().newCDPSession(page);

    for (const [type, offset] of [
      ['touchStart', 40],
      ['touchMove', 90],
      ['touchMove', 160],
    ]) {
      const touchPoints = [-offset, offset].map((distance) => ({ x: 100, y: 420 + distance }));
      await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    }

    await expect.poll(() => readHotspotX(page)).toBeGreaterThan(initialX + 15);
  });
});

test('shows the error state for a panorama that cannot be decoded', async ({ page }) => {
  const listing = await seedOwnListing();
  const rooms = [buildRoom({ panoramaUrl: await uploadDemoFile(listing.agentId, 'walkthrough.mp4') })];
  const tour = await backend.seedRecord('vrTours', buildTour(listing, { rooms }));

  await openApp(page, { agentId: listing.agentId, url: `/studio/tour-viewer?tourId=${tour.id}` });

  await expect(getText(page, 'This room couldn’t be loaded')).toBeVisible();
});

test('goes live, delivers video packets before and after a network change, and ends the stream', async ({ page }) => {
  const { agentId } = await seedOwnListing();
  await page.context().grantPermissions(['camera', 'microphone']);
  await openApp(page, { agentId, url: '/studio' });
  await getControl(page, 'Go live').click();
  await fillField(page, 'Title', 'Weekend tour');
  await getControl(page, 'Add a listing').click();
  await getControl(page, 'Riverside Garden').click();
  await getControl(page, 'Preview camera').click();
  await expect(getText(page, /Only you can see this/)).toBeVisible();

  await getControl(page, 'Go live').click();
  await expect(getText(page, /^LIVE/)).toBeVisible();
  const [{ id: sessionId }] = await backend.listRecords('liveSessions', agentId);
  const readVideoPacketCount = async () => (await readSandboxStream(sessionId)).packetCounts.video;
  await expect.poll(readVideoPacketCount).toBeGreaterThan(20);

  await page.context().setOffline(true);
  await expect(getText(page, 'Reconnecting')).toBeVisible();
  await page.context().setOffline(false);
  await expect(getText(page, /^LIVE/)).toBeVisible();
  await expect.poll(readVideoPacketCount).toBeGreaterThan((await readVideoPacketCount()) + 20);

  await postWebhook('portalLiveWebhook', buildAudienceBody(sessionId, 112, ['Which floor is this?']));
  await expect(getText(page, 'Which floor is this?')).toBeVisible();
  await getControl(page, 'End').click();
  await getControl(page, 'End stream').click();

  await expect(page.getByLabel('Peak viewers 112')).toBeVisible();
  await expect.poll(async () => (await readSandboxStream(sessionId)).isPublishing).toBe(false);
  await expect.poll(async () => (await backend.readDocument(`liveSessions/${sessionId}`)).status).toBe('ended');
});
