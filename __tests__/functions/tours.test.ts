import { UNUSED_MEDIA_RETENTION_MS } from '@/domain/media/retention';
import { getTourId } from '@/domain/studio/vrTour';
import { buildTombstone } from '@/functions/src/core/records';
import { setListingStatus } from '@/functions/src/listings/setListingStatus';
import { removeUnusedMedia } from '@/functions/src/media/unusedMedia';
import { processTour } from '@/functions/src/studio/processTour';
import { retryTour, saveTour } from '@/functions/src/studio/tours';

import { createIsolatedBackend } from '../support/backend';
import { buildListing } from '../support/builders';
import { listPartnerRequests, listUploadedFiles, setFault } from '../support/sandbox';
import { buildRoom, uploadDemoFile } from '../support/studioBuilders';

const { dependencies, db, clock, seedAgent, seedRecord, readDocument } = createIsolatedBackend();

async function setUpTour(listingOverrides = {}) {
  const agent = await seedAgent();
  const listing = await seedRecord('listings', buildListing({ agentId: agent.id, ...listingOverrides }));
  const ref = db.doc(`vrTours/${getTourId(listing.id)}`);

  /** Saves a tour whose second room, the kitchen, has a new upload of `fileName` by `uploaderId`. */
  async function saveKitchen(fileName = 'panorama-kitchen.jpg', uploaderId = agent.id) {
    const panoramaUrl = await uploadDemoFile(uploaderId, fileName);
    const rooms = [buildRoom(), buildRoom({ id: 'kitchen', panoramaUrl })];
    await saveTour(dependencies, { listingId: listing.id, rooms, hotspots: [] }, agent);
    return panoramaUrl;
  }

  return {
    agent,
    listing,
    ref,
    saveKitchen,
    runTrigger: (before?) => processTour(dependencies, { ref, before }),
    readTour: () => readDocument(ref.path),
    readLinkedTourId: async () => (await readDocument(`listings/${listing.id}`)).vrTourId ?? null,
  };
}

async function setUpReadyTour() {
  const context = await setUpTour();
  await context.saveKitchen();
  await context.runTrigger();
  return { ...context, readyTour: await context.readTour() };
}

test('saves a new tour as processing', async () => {
  const { saveKitchen, readTour } = await setUpTour();

  await saveKitchen();

  expect(await readTour()).toMatchObject({ status: 'processing' });
});

test('links the listing once the tour is ready', async () => {
  const { readyTour, readLinkedTourId } = await setUpReadyTour();

  expect(readyTour.status).toBe('ready');
  expect(await readLinkedTourId()).toBe(readyTour.id);
});

test('sends a ready tour to the portal once when the trigger is redelivered', async () => {
  const { runTrigger, ref } = await setUpReadyTour();

  await runTrigger();

  expect(await listPartnerRequests(`/tours/${ref.id}`)).toHaveLength(1);
});

test.each([
  ['an ordinary photo', 'notPanorama', 'kitchen-1.jpg', undefined],
  ['a file that is not an image', 'fileUnreadable', 'walkthrough.mp4', undefined],
  ["another agent's panorama", 'fileMissing', 'panorama-kitchen.jpg', 'other-agent'],
])('fails the room of %s with %s', async (_description, reason, fileName, uploaderId) => {
  const { saveKitchen, runTrigger, readTour, readLinkedTourId } = await setUpTour();
  await saveKitchen(fileName, uploaderId);

  await runTrigger();

  expect(await readTour()).toMatchObject({ status: 'failed', failure: { roomId: 'kitchen', reason } });
  expect(await readLinkedTourId()).toBeNull();
});

test('becomes ready on a retry after a storage outage', async () => {
  const { agent, ref, saveKitchen, runTrigger, readTour } = await setUpTour();
  await saveKitchen();
  await setFault({ partner: 'media', mode: 'unreachable', match: agent.id });
  await runTrigger();
  expect((await readTour()).failure.reason).toBe('storageUnavailable');
  await setFault({ partner: 'media', mode: 'none', match: agent.id });

  await retryTour(dependencies, { tourId: ref.id }, agent);
  await runTrigger();

  expect(await readTour()).toMatchObject({ status: 'ready', failure: null });
});

test('discards the result of a check when a save replaced the panorama meanwhile', async () => {
  const { ref, saveKitchen, readTour } = await setUpTour();
  const checkedUrl = await saveKitchen();
  async function readObject(agentId, url, maxBytes) {
    if (url === checkedUrl) await saveKitchen('kitchen-1.jpg');
    return dependencies.mediaBucket.readObject(agentId, url, maxBytes);
  }

  await processTour({ ...dependencies, mediaBucket: { ...dependencies.mediaBucket, readObject } }, { ref });

  expect((await readTour()).status).toBe('processing');
});

test('unlinks the listing while a replaced panorama is unchecked', async () => {
  const { saveKitchen, readLinkedTourId } = await setUpReadyTour();

  await saveKitchen();

  expect(await readLinkedTourId()).toBeNull();
});

test('removes the file of a replaced panorama after the retention', async () => {
  const { agent, readyTour, saveKitchen, runTrigger } = await setUpReadyTour();
  const newUrl = await saveKitchen();
  await runTrigger(readyTour);

  clock.nowMs += UNUSED_MEDIA_RETENTION_MS;
  await removeUnusedMedia(dependencies);

  expect(await listUploadedFiles(agent.id)).toEqual([newUrl.split('/').at(-1)]);
});

test('unlinks the listing of a deleted tour', async () => {
  const { agent, ref, readyTour, runTrigger, readLinkedTourId } = await setUpReadyTour();
  await ref.set(buildTombstone(agent.id));

  await runTrigger(readyTour);

  expect(await readLinkedTourId()).toBeNull();
});

test('keeps a recreated tour when the trigger of the deletion arrives late', async () => {
  const { agent, ref, readyTour, saveKitchen, runTrigger, readLinkedTourId } = await setUpReadyTour();
  await ref.set(buildTombstone(agent.id));
  await saveKitchen();
  await runTrigger();

  await runTrigger(readyTour);

  expect(await readLinkedTourId()).toBe(ref.id);
});

test('deletes the tour and the panoramas of a removed listing', async () => {
  const { agent, listing, readyTour, runTrigger, readTour } = await setUpReadyTour();

  await setListingStatus(dependencies, { listingId: listing.id, status: 'removed' }, agent);
  await runTrigger(readyTour);

  expect((await readTour()).isDeleted).toBe(true);
  expect(await listUploadedFiles(agent.id)).toEqual([]);
});

test.each([
  [{ agentId: 'other-agent' }, 'notFound'],
  [{ status: 'traded' }, 'listingTraded'],
  [{ status: 'removed' }, 'listingRemoved'],
])('refuses a tour for a listing with %j as %s', async (listingOverrides, code) => {
  const { saveKitchen } = await setUpTour(listingOverrides);

  await expect(saveKitchen()).rejects.toMatchObject({ code });
});
