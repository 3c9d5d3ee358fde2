import { setUpSyncedListing } from '../support/syncedListing';
import { waitUntil } from '../support/waitUntil';

const CORRUPT_TEXTS = ['{"truncated":', 'null', '42', '{}', '[null]'];

async function setUpTwoDrafts() {
  const context = await setUpSyncedListing({ status: 'draft' });
  context.phone.setOnline(false);
  await context.run.editListing(context.listingId, { rooms: 4 });
  await context.run.editListing(context.listingId, { price: 9_000_000 });
  return { ...context, firstDraftKey: context.phone.findStoredKey('mutation/') };
}

describe('corrupt storage', () => {
  test.each(CORRUPT_TEXTS)('reports a draft stored as %s and keeps the other draft', async (text) => {
    const { phone, firstDraftKey, restartApp } = await setUpTwoDrafts();
    phone.storedValues.set(firstDraftKey, text);

    const { account } = await restartApp();

    expect(account.queue.store.getState()).toMatchObject({
      corruptKeys: [expect.any(String)],
      mutations: [{ changes: { price: 9_000_000 } }],
    });
  });

  test('keeps the other draft when the device cannot read one row', async () => {
    const { phone, firstDraftKey, restartApp } = await setUpTwoDrafts();
    phone.storageFaults.unreadableKeys.add(firstDraftKey);

    const run = await restartApp();

    expect(run.listMutations()).toMatchObject([{ changes: { price: 9_000_000 } }]);
  });

  test('starts, reports the drafts and keeps them stored when no key can be listed', async () => {
    const { phone, firstDraftKey, restartApp } = await setUpTwoDrafts();
    phone.keyValueStorage.getAllKeys.mockRejectedValue(new Error('SQLITE_CORRUPT'));

    const { account } = await restartApp();

    expect(account.queue.store.getState().corruptKeys).toHaveLength(1);
    expect(phone.storedValues.has(firstDraftKey)).toBe(true);
  });

  test.each(CORRUPT_TEXTS)('reads the records again when every value is %s', async (text) => {
    const { phone, run, agentId, listingId } = await setUpSyncedListing({ status: 'draft' });
    await run.closeAccount();
    for (const key of phone.storedValues.keys()) phone.storedValues.set(key, text);

    const { readView } = await phone.openAccount(agentId);
    await waitUntil(() => readView('listings').isLive);

    expect(readView('listings').records).toMatchObject([{ id: listingId }]);
  });

  test('keeps the records readable offline when the checkpoint was not written', async () => {
    const { phone, listingId, restartApp } = await setUpTwoDrafts();
    phone.storedValues.delete(phone.findStoredKey('mirror/listings/checkpoint'));

    const { readView } = await restartApp();
    await waitUntil(() => readView('listings').isLoaded);

    expect(readView('listings').records).toMatchObject([{ id: listingId }]);
  });

  test('never sends the local URI of a file whose upload entry is corrupt', async () => {
    const { phone, run, listingId, restartApp } = await setUpSyncedListing({ status: 'draft' });
    phone.setOnline(false);
    await run.editListing(listingId, { floorPlanUrl: await run.addPhoto() });
    phone.storedValues.set(phone.findStoredKey('upload/'), '{"truncated":');
    const secondRun = await restartApp();

    phone.setOnline(true);

    expect((await secondRun.waitUntilFailed()).failure).toEqual({ code: 'uploadFailed' });
  });
});

describe('full storage', () => {
  test('rejects an edit with storageFull and does not show it as saved', async () => {
    const { phone, run, listingId } = await setUpSyncedListing({ status: 'draft' });
    phone.storageFaults.isFull = true;

    await expect(run.editListing(listingId, { rooms: 4 })).rejects.toMatchObject({ code: 'storageFull' });

    expect(run.readView('listings').recordsById.get(listingId).rooms).toBe(3);
  });

  test('leaves no secret of a rejected mutation', async () => {
    const { phone, run, listingId } = await setUpSyncedListing({ status: 'draft' });
    phone.storageFaults.isFull = true;

    await expect(run.account.writer.setContactPhone('listings', listingId, '13800138000')).rejects.toThrow();

    expect(phone.secrets.size).toBe(0);
  });

  test('starts and sends the stored drafts', async () => {
    const { phone, restartApp, readListing } = await setUpTwoDrafts();
    phone.storageFaults.isFull = true;
    const run = await restartApp();

    phone.setOnline(true);
    await run.waitUntilSynced();

    expect(await readListing()).toMatchObject({ rooms: 4, price: 9_000_000 });
  });

  test('still marks a refused draft as failed', async () => {
    const { phone, run, listingId } = await setUpSyncedListing();
    phone.setOnline(false);
    await run.editListing(listingId, { floor: 0 });
    phone.storageFaults.isFull = true;

    phone.setOnline(true);

    expect((await run.waitUntilFailed()).failure).toEqual({ code: 'floorZero' });
  });
});
