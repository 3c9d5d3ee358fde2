import { existsSync } from 'node:fs';

import { UNUSED_MEDIA_RETENTION_MS } from '@/domain/media/retention';
import { Autosave } from '@/lib/autosave';

import { backend } from '../support/backend';
import { buildListing, omitRecordFields } from '../support/builders';
import { getDemoAsset, getFilePath } from '../support/demoMedia';
import { createPhone } from '../support/phone';
import { listUploadedFiles } from '../support/sandbox';
import { waitUntil } from '../support/waitUntil';

async function setUpPhone() {
  const agent = await backend.seedAgent();
  const phone = createPhone();
  const keptFile = await phone.deviceFiles.keepFile(getDemoAsset('kitchen-1.jpg').uri, 'jpg');
  const file = { ...keptFile, contentType: 'image/jpeg' as const };
  let runningApp;

  /** Kills the running app first. */
  async function startApp() {
    await runningApp?.closeAccount();
    runningApp = await phone.openAccount(agent.id);
    const { account } = runningApp;
    const readUpload = () => account.uploads.store.getState().uploadsByUri.get(file.uri);
    await waitUntil(() => account.uploads.store.getState().isLoaded);
    return {
      ...runningApp,
      uploads: account.uploads,
      readUpload,
      waitForOutcome: () => waitUntil(() => readUpload().status !== 'uploading' && readUpload()),
      autosaveFile: () => new Autosave(account, phone.secureStore, 'form').writeContent({ photoUrls: [file.uri] }),
    };
  }

  return { agent, phone, file, startApp, hasLocalFile: () => existsSync(getFilePath(file.uri)), app: await startApp() };
}

describe('retries', () => {
  test.each([
    [3, 'uploaded'],
    [4, 'failed'],
  ])('after %i failed attempts the status is %s', async (failureCount, status) => {
    const { app, file } = await setUpPhone();
    app.mediaStore.faults.failureCount = failureCount;

    await app.uploads.addFile(file);

    expect(await app.waitForOutcome()).toMatchObject({ status });
  });

  test('uploads a failed file on retryUploads', async () => {
    const { app, file } = await setUpPhone();
    app.mediaStore.faults.failureCount = 4;
    await app.uploads.addFile(file);
    await app.waitForOutcome();

    app.uploads.retryUploads([file.uri]);

    expect(await app.waitForOutcome()).toMatchObject({ status: 'uploaded' });
  });

  test('resumes without a manual retry when the attempts failed offline', async () => {
    const { app, phone, file } = await setUpPhone();
    app.mediaStore.faults.failureCount = 4;
    await app.uploads.addFile(file);
    phone.setOnline(false);
    await waitUntil(() => app.mediaStore.faults.failureCount === 0);

    phone.setOnline(true);

    expect(await app.waitForOutcome()).toMatchObject({ status: 'uploaded' });
  });
});

describe('after a restart', () => {
  test('uploads the file of a queued draft and saves its URL', async () => {
    const { app, phone, file, startApp } = await setUpPhone();
    const listing = buildListing({ floorPlanUrl: file.uri });
    phone.setOnline(false);
    await app.uploads.addFile(file);
    await app.account.writer.createRecord('listings', listing.id, omitRecordFields(listing));

    const restartedApp = await startApp();
    phone.setOnline(true);

    const { url } = await restartedApp.waitForOutcome();
    expect(await waitUntil(() => backend.readDocument(`listings/${listing.id}`))).toMatchObject({ floorPlanUrl: url });
  });

  test('keeps the file and the URL of an upload that an autosave refers to', async () => {
    const { app, file, startApp, hasLocalFile } = await setUpPhone();
    await app.uploads.addFile(file);
    await app.autosaveFile();
    const { url } = await app.waitForOutcome();

    const restartedApp = await startApp();

    expect(restartedApp.readUpload()).toMatchObject({ status: 'uploaded', url });
    expect(hasLocalFile()).toBe(true);
  });

  test('uploads an autosaved file again when the server may have removed it', async () => {
    const { app, file, startApp } = await setUpPhone();
    await app.uploads.addFile(file);
    await app.autosaveFile();
    const upload = await app.waitForOutcome();
    const uploadedAt = upload.uploadedAt - UNUSED_MEDIA_RETENTION_MS;
    await app.account.storage.writeValues({ [`upload/${file.uri}`]: { ...upload, uploadedAt } });

    const newUpload = await (await startApp()).waitForOutcome();

    expect(newUpload.status).toBe('uploaded');
    expect(newUpload.url).not.toBe(upload.url);
  });

  test('prunes the local file and the entry that nothing refers to, but not the stored file', async () => {
    const { agent, app, phone, file, startApp, hasLocalFile } = await setUpPhone();
    await app.uploads.addFile(file);
    await app.waitForOutcome();

    await startApp();

    await waitUntil(() => ![...phone.storedValues.keys()].some((key) => key.includes(file.uri)));
    expect(hasLocalFile()).toBe(false);
    expect(await listUploadedFiles(agent.id)).toHaveLength(1);
  });
});

describe('discardFiles', () => {
  test('removes an uploaded file from the device and from the store', async () => {
    const { agent, app, file, hasLocalFile } = await setUpPhone();
    await app.uploads.addFile(file);
    await app.waitForOutcome();

    await app.uploads.discardFiles([file.uri]);

    expect(hasLocalFile()).toBe(false);
    expect(await listUploadedFiles(agent.id)).toEqual([]);
  });

  test('keeps a file whose URL is in usedUris', async () => {
    const { agent, app, file } = await setUpPhone();
    await app.uploads.addFile(file);
    const { url } = await app.waitForOutcome();

    await app.uploads.discardFiles([file.uri], [url]);

    expect(await listUploadedFiles(agent.id)).toHaveLength(1);
  });

  test('removes a file whose upload finishes after it was discarded', async () => {
    const { app, file } = await setUpPhone();
    let finishUpload;
    jest.spyOn(app.mediaStore, 'upload').mockReturnValue(new Promise((resolve) => (finishUpload = resolve)));
    const removeFile = jest.spyOn(app.mediaStore, 'remove').mockResolvedValue(undefined);
    await app.uploads.addFile(file);
    await app.uploads.discardFiles([file.uri]);

    finishUpload('file:///late.jpg');

    expect(await waitUntil(() => removeFile.mock.lastCall)).toEqual(['file:///late.jpg']);
    expect(app.readUpload()).toBeUndefined();
  });
});
