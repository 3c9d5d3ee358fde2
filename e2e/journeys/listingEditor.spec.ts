import { expect, test } from '@playwright/test';
import { imageSize } from 'image-size';

import { backend } from '@/__tests__/support/backend';
import { buildListing } from '@/__tests__/support/builders';
import { waitUntil } from '@/__tests__/support/waitUntil';

import { fillField, getControl, getText, openApp, pickDemoFiles } from '../support/preview';

const LONG_PRESS_DURATION_MS = 700;

async function openEditor(page) {
  const { id: agentId } = await backend.seedAgent();
  const listing = await backend.seedRecord('listings', buildListing({ agentId }));
  await openApp(page, { agentId, url: `/listings/edit?id=${listing.id}` });

  function waitForNewPhotos() {
    return waitUntil(async () => {
      const savedListing = await backend.readDocument(`listings/${listing.id}`);
      return savedListing.photoUrls.join() !== listing.photoUrls.join() && savedListing;
    });
  }

  return { listing, waitForNewPhotos };
}

async function readImageWidth(url: string) {
  return imageSize(new Uint8Array(await (await fetch(url)).arrayBuffer())).width;
}

test('dragging a photo to the first position makes it the cover', async ({ page }) => {
  const { listing, waitForNewPhotos } = await openEditor(page);
  const [first, second, third] = listing.photoUrls;
  await getControl(page, 'Photo 3').hover();
  const target = await getControl(page, 'Photo 1').boundingBox();

  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  await page.mouse.move(target.x + target.width / 4, target.y + target.height / 2, { steps: 20 });
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  await page.mouse.up();
  await getControl(page, 'Save').click();

  expect((await waitForNewPhotos()).photoUrls).toEqual([third, first, second]);
});

test('stores a large photo at 1920 px with a 480 px thumbnail', async ({ page }) => {
  const { waitForNewPhotos } = await openEditor(page);

  await pickDemoFiles(page, 'Gallery', ['panorama-kitchen.jpg']);
  await getControl(page, 'Photo 4').waitFor();
  await getControl(page, 'Save').click();

  const { photoUrls, thumbnailUrls } = await waitForNewPhotos();
  expect(await Promise.all([photoUrls[3], thumbnailUrls[3]].map(readImageWidth))).toEqual([1920, 480]);
});

test('scrolls an error at the end of the form into view', async ({ page }) => {
  await openEditor(page);
  await fillField(page, 'Owner’s phone', '12345');
  await fillField(page, 'Community', 'Garden Lane');

  await getControl(page, 'Save').click();

  await expect(getText(page, /^Check this number/)).toBeInViewport();
});
