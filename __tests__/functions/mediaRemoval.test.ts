import { UNUSED_MEDIA_RETENTION_MS } from '@/domain/media/retention';
import { addTimestamp } from '@/functions/src/core/records';
import { processListing } from '@/functions/src/listings/processListing';
import { setListingStatus } from '@/functions/src/listings/setListingStatus';
import { createUploadUrl } from '@/functions/src/media/createUploadUrl';
import { removeUnusedMedia } from '@/functions/src/media/unusedMedia';

import { createIsolatedBackend } from '../support/backend';
import { buildListing } from '../support/builders';
import { bindFunctions } from '../support/cloudFunctions';
import { listUploadedFiles, setFault } from '../support/sandbox';

async function isStored(url: string) {
  return (await fetch(url)).ok;
}

async function setUpAgent() {
  const backend = createIsolatedBackend();
  // The checks compare the injected clock with the emulator's own timestamps.
  backend.clock.nowMs = Date.now();
  const agent = await backend.seedAgent();

  async function uploadFile(owner = agent) {
    const { uploadUrl, url } = await createUploadUrl(
      backend.dependencies,
      { contentType: 'image/jpeg', sizeBytes: 4 },
      owner,
    );
    await fetch(uploadUrl, { method: 'PUT', body: 'jpeg' });
    return url;
  }

  function runJobAfter(durationMs = UNUSED_MEDIA_RETENTION_MS) {
    backend.clock.nowMs += durationMs;
    return removeUnusedMedia(backend.dependencies);
  }

  return { ...backend, agent, uploadFile, runJobAfter };
}

/** Seeds a draft with a file in every media field, whose upload checks have already passed. */
async function setUpListing() {
  const context = await setUpAgent();
  const { db, dependencies, agent, uploadFile, readDocument } = context;
  const media = {
    photoUrls: [await uploadFile()],
    thumbnailUrls: [await uploadFile()],
    floorPlanUrl: await uploadFile(),
    videoUrl: await uploadFile(),
    videoCoverUrl: await uploadFile(),
  };
  const listing = await context.seedRecord('listings', buildListing({ agentId: agent.id, status: 'draft', ...media }));
  const ref = db.doc(`listings/${listing.id}`);
  await context.runJobAfter();

  /** Runs `write`, and returns a function that delivers its trigger. */
  async function captureTrigger(write: () => Promise<unknown>) {
    const before = await readDocument(ref.path);
    await write();
    const after = await readDocument(ref.path);
    return () => processListing(dependencies, { ref, before, after });
  }

  return {
    ...context,
    listing,
    updateListing: (changes) => captureTrigger(() => ref.update(addTimestamp(changes))),
    removeListing: () =>
      captureTrigger(() => setListingStatus(dependencies, { listingId: listing.id, status: 'removed' }, agent)),
  };
}

describe('listing files', () => {
  test('removes every file of a removed listing at once', async () => {
    const { agent, removeListing } = await setUpListing();
    const deliverTrigger = await removeListing();

    await deliverTrigger();

    expect(await listUploadedFiles(agent.id)).toEqual([]);
  });

  test.each([
    ['photoUrls', []],
    ['thumbnailUrls', []],
    ['floorPlanUrl', null],
    ['videoUrl', null],
    ['videoCoverUrl', null],
  ])('removes only the file that was dropped from %s', async (field, emptyValue) => {
    const { agent, listing, updateListing, runJobAfter } = await setUpListing();
    const deliverTrigger = await updateListing({ [field]: emptyValue });

    await deliverTrigger();
    await runJobAfter();

    expect(await isStored(String(listing[field]))).toBe(false);
    expect(await listUploadedFiles(agent.id)).toHaveLength(4);
  });

  test('keeps a dropped photo that a conflict resolution restores on the last day', async () => {
    const { listing, updateListing, runJobAfter } = await setUpListing();
    const deliverTrigger = await updateListing({ photoUrls: [] });
    await deliverTrigger();
    await runJobAfter(UNUSED_MEDIA_RETENTION_MS - 1);

    await updateListing({ photoUrls: listing.photoUrls });
    await runJobAfter();

    expect(await isStored(listing.photoUrls[0])).toBe(true);
  });

  test('keeps a restored photo when the triggers arrive in reverse order', async () => {
    const { listing, updateListing, runJobAfter } = await setUpListing();
    const deliverFirstTrigger = await updateListing({ photoUrls: [] });
    const deliverSecondTrigger = await updateListing({ photoUrls: listing.photoUrls });

    await deliverSecondTrigger();
    await deliverFirstTrigger();
    await runJobAfter();

    expect(await isStored(listing.photoUrls[0])).toBe(true);
  });

  test("keeps another agent's file that a removed listing referred to", async () => {
    const { seedAgent, uploadFile, updateListing, removeListing } = await setUpListing();
    const otherUrl = await uploadFile(await seedAgent());
    await updateListing({ photoUrls: [otherUrl] });
    const deliverTrigger = await removeListing();

    await deliverTrigger();

    expect(await isStored(otherUrl)).toBe(true);
  });
});

describe('uploads', () => {
  test("removes each agent's upload that no record uses, and its check", async () => {
    const { db, seedAgent, uploadFile, runJobAfter } = await setUpAgent();
    const urls = [await uploadFile(), await uploadFile(await seedAgent())];

    await runJobAfter();

    expect(await Promise.all(urls.map(isStored))).toEqual([false, false]);
    expect((await db.collection('mediaChecks').get()).size).toBe(0);
  });

  test.each([
    ['a profile', (agentId) => `agents/${agentId}`, (url) => ({ photoUrl: url })],
    ['a chat message', () => 'chats/chat-1/messages/message-1', (url) => ({ content: { type: 'image', url } })],
    ['a tour', () => 'vrTours/tour-1', (url) => ({ panoramaUrls: [url] })],
  ])('keeps an upload that %s uses', async (_description, getPath, buildFields) => {
    const { db, agent, uploadFile, runJobAfter } = await setUpAgent();
    const url = await uploadFile();
    await db.doc(getPath(agent.id)).set(addTimestamp({ agentId: agent.id, ...buildFields(url) }));

    await runJobAfter();

    expect(await isStored(url)).toBe(true);
  });

  test('removes a replaced profile photo whose upload check has passed', async () => {
    const { dependencies, db, agent, uploadFile, runJobAfter } = await setUpAgent();
    const { drainTriggers } = bindFunctions(dependencies);

    for (const photoUrl of [await uploadFile(), null]) {
      await db.doc(`agents/${agent.id}`).update(addTimestamp({ photoUrl }));
      await drainTriggers();
      await runJobAfter();
    }

    expect(await listUploadedFiles(agent.id)).toEqual([]);
  });

  test("removes the other agents' files when one removal fails", async () => {
    const { agent, seedAgent, uploadFile, runJobAfter, clock } = await setUpAgent();
    await uploadFile();
    clock.nowMs += 1;
    const otherUrl = await uploadFile(await seedAgent());
    await setFault({ partner: 'media', mode: 'refusing', match: agent.id });

    await expect(runJobAfter()).rejects.toThrow('status 422');

    expect(await isStored(otherUrl)).toBe(false);
  });

  test('removes the file in the next run after the bucket failed', async () => {
    const { agent, uploadFile, runJobAfter } = await setUpAgent();
    const url = await uploadFile();
    await setFault({ partner: 'media', mode: 'refusing', match: agent.id });
    await expect(runJobAfter()).rejects.toThrow('status 422');
    await setFault({ partner: 'media', mode: 'none', match: agent.id });

    await runJobAfter(0);

    expect(await isStored(url)).toBe(false);
  });
});
