import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';

import express from 'express';

import { readBackendAddress } from '@/dev/backend/address';
import { LOOPBACK_HOST } from '@/dev/settings';
import { createUploadUrlContract } from '@/domain/media/contracts';
import { UNUSED_MEDIA_RETENTION_MS } from '@/domain/media/retention';
import { createBuilders } from '@/functions/src/core/builders';
import { createMediaFunctions } from '@/functions/src/media';
import { createS3Bucket } from '@/functions/src/media/s3Bucket';
import { removeUnusedMedia } from '@/functions/src/media/unusedMedia';
import { callFunction } from '@/lib/api/callables';
import { createBucketMediaStore } from '@/lib/media/bucketMediaStore';

import { createIsolatedBackend } from '../support/backend';
import { getDemoAsset, getFilePath } from '../support/demoMedia';
import { connectToBackend } from '../support/device';
import { startSeaweedFs } from './seaweedFs';

const PHOTO = describeFile('kitchen-1.jpg');
const VIDEO = describeFile('walkthrough.mp4');

let seaweedFs;
let bucket;
const closeCallbacks = [];

beforeAll(async () => {
  seaweedFs = await startSeaweedFs();
  bucket = createS3Bucket(seaweedFs.settings);
});
afterEach(() => Promise.all(closeCallbacks.splice(0).map((close) => close())));
afterAll(() => seaweedFs?.stopServer());

function describeFile(fileName: string) {
  const { uri, mimeType, fileSize } = getDemoAsset(fileName);
  return { uri, contentType: mimeType, sizeBytes: fileSize };
}

function readBytes(file) {
  return readFileSync(getFilePath(file.uri));
}

async function putFile(uploadUrl: string, file) {
  const response = await fetch(uploadUrl, {
    method: 'PUT',
    headers: { 'content-type': file.contentType },
    body: readBytes(file),
  });
  return response.status;
}

async function readStatus(url: string) {
  return (await fetch(url, { method: 'HEAD' })).status;
}

async function storePhoto(agentId: string) {
  const { uploadUrl, url } = await bucket.createUploadUrl(agentId, PHOTO);
  await putFile(uploadUrl, PHOTO);
  return url;
}

/** Serves the media callables with the S3 bucket, because the emulated functions use the sandbox's storage. */
async function setUpStore(sendFile = putFile) {
  const backend = createIsolatedBackend();
  const agent = await backend.seedAgent();
  const dependencies = { ...backend.dependencies, mediaBucket: bucket };
  const callables = createMediaFunctions(createBuilders(() => dependencies, []));
  const server = express()
    .post('/:project/:region/:name', express.json(), (request, response) =>
      callables[request.params.name]
        .run({ data: request.body.data, auth: { uid: agent.id }, rawRequest: request })
        .then(
          (result) => response.json({ result }),
          (error) => response.status(error.httpErrorCode.status).json({ error }),
        ),
    )
    .listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const { host, ports } = readBackendAddress();
  const { firebase, closeConnection } = await connectToBackend(undefined, {
    host,
    ports: { ...ports, functions: server.address().port },
  });
  closeCallbacks.push(closeConnection, () => server.close());
  return {
    agent,
    firebase,
    dependencies,
    clock: backend.clock,
    store: createBucketMediaStore(firebase, sendFile, [0, 0, 0]),
  };
}

describe('the production MediaStore', () => {
  test.each([PHOTO, VIDEO])("stores $contentType under the caller's prefix, publicly readable", async (file) => {
    const { agent, store } = await setUpStore();

    const url = await store.upload(file);

    const response = await fetch(url);
    expect(url).toContain(`/media/agents/${agent.id}/`);
    expect(response.headers.get('content-type')).toBe(file.contentType);
    expect(Buffer.from(await response.arrayBuffer()).equals(readBytes(file))).toBe(true);
  });

  test('succeeds on the third retry', async () => {
    const sendFile = jest
      .fn(putFile)
      .mockResolvedValueOnce(503)
      .mockRejectedValueOnce(new Error('ECONNRESET'))
      .mockResolvedValueOnce(403);
    const { store } = await setUpStore(sendFile);

    expect(await readStatus(await store.upload(PHOTO))).toBe(200);
  });

  test('throws after 3 retries when the bucket refuses the file', async () => {
    const sendFile = jest.fn(putFile);
    const { store } = await setUpStore(sendFile);

    await expect(store.upload({ ...PHOTO, sizeBytes: 1 })).rejects.toThrow('status 403');
    expect(sendFile).toHaveBeenCalledTimes(4);
  });

  test('removes an own file', async () => {
    const { store } = await setUpStore();
    const url = await store.upload(PHOTO);

    await store.remove(url);

    expect(await readStatus(url)).toBe(404);
  });

  test("leaves another agent's file", async () => {
    const { store } = await setUpStore();
    const url = await storePhoto(randomUUID());

    await store.remove(url);

    expect(await readStatus(url)).toBe(200);
  });

  test('removeUnusedMedia removes an upload that was never saved', async () => {
    const { store, clock, dependencies } = await setUpStore();
    const url = await store.upload(PHOTO);
    clock.nowMs += UNUSED_MEDIA_RETENTION_MS;

    await removeUnusedMedia(dependencies);

    expect(await readStatus(url)).toBe(404);
  });

  test.each([
    ['sizeBytes', { contentType: 'image/jpeg', sizeBytes: 20 * 1024 * 1024 + 1 }],
    ['sizeBytes', { contentType: 'image/jpeg', sizeBytes: 0 }],
    ['contentType', { contentType: 'text/html', sizeBytes: 100 }],
  ])('createUploadUrl rejects the %s of %j', async (field, input) => {
    const { firebase } = await setUpStore();

    await expect(callFunction(firebase, createUploadUrlContract, input)).rejects.toMatchObject({
      code: 'invalidInput',
      parameters: { field },
    });
  });
});

describe('a presigned URL', () => {
  test('is refused for another content type', async () => {
    const { uploadUrl } = await bucket.createUploadUrl('agent-1', PHOTO);

    expect(await putFile(uploadUrl, { ...PHOTO, contentType: 'text/html' })).toBe(403);
  });

  test("is refused for another agent's prefix", async () => {
    const { uploadUrl } = await bucket.createUploadUrl('agent-1', PHOTO);

    expect(await putFile(uploadUrl.replace('agent-1', 'agent-2'), PHOTO)).toBe(403);
  });
});

describe('s3Bucket', () => {
  test('readObject returns the first maxBytes', async () => {
    const bytes = await bucket.readObject('agent-1', await storePhoto('agent-1'), 16);

    expect([...bytes]).toEqual([...readBytes(PHOTO).subarray(0, 16)]);
  });

  test("readObject returns null for another agent's object", async () => {
    expect(await bucket.readObject('agent-2', await storePhoto('agent-1'), 16)).toBeNull();
  });

  test('readObject returns null for a missing object', async () => {
    const { url } = await bucket.createUploadUrl('agent-1', PHOTO);

    expect(await bucket.readObject('agent-1', url, 16)).toBeNull();
  });

  test('removeObject ignores a missing object', async () => {
    const { url } = await bucket.createUploadUrl('agent-1', PHOTO);

    await expect(bucket.removeObject('agent-1', url)).resolves.toBeUndefined();
  });

  test("removeAllObjects removes more than one page, and only the agent's own prefix", async () => {
    const urls = await Promise.all(Array.from({ length: 105 }, () => storePhoto('agent-3')));
    const otherUrl = await storePhoto('agent-30');

    await bucket.removeAllObjects('agent-3');

    expect(new Set(await Promise.all(urls.map(readStatus)))).toEqual(new Set([404]));
    expect(await readStatus(otherUrl)).toBe(200);
  });
});
