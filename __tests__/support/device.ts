import { randomUUID } from 'node:crypto';
import { copyFileSync, mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel, terminate } from 'firebase/firestore';
import { createStore } from 'zustand/vanilla';

import { readBackendAddress } from '@/dev/backend/address';
import type { BackendAddress } from '@/dev/settings';
import { createEmulatorFirebase, signInAs } from '@/dev/standIns/emulatorFirebase';
import { createFakeMediaStore } from '@/dev/standIns/fakeMediaStore';
import { createFakeNotifications } from '@/dev/standIns/fakeNotifications';

import { getFilePath } from './demoMedia';

setLogLevel('silent');
// The emulator sometimes corrupts a listen stream, after which the SDK waits a minute. A retry opens a new stream.
jest.retryTimes(4, { logErrorsBeforeRetry: true });

const filesDirectory = mkdtempSync(path.join(tmpdir(), 'menpai-device-'));
afterAll(() => rmSync(filesDirectory, { recursive: true, force: true }));

function copyToDevice(uri: string, fileName: string) {
  copyFileSync(getFilePath(uri), path.join(filesDirectory, fileName));
  return `file://${path.join(filesDirectory, fileName)}`;
}

const deviceFiles = {
  async keepFile(temporaryUri: string, extension: string) {
    const uri = copyToDevice(temporaryUri, `${randomUUID()}.${extension}`);
    return { uri, sizeBytes: statSync(getFilePath(uri)).size };
  },
  resolveUri: (uri: string) => uri,
  removeFile: async (uri: string) => rmSync(path.join(filesDirectory, path.basename(uri)), { force: true }),
  async readBase64(uri: string) {
    const bytes = uri.startsWith('http')
      ? Buffer.from(await (await fetch(uri)).arrayBuffer())
      : readFileSync(getFilePath(uri));
    return bytes.toString('base64');
  },
  async writeTemporaryFile(fileName: string, content: string | Uint8Array) {
    writeFileSync(path.join(filesDirectory, fileName), content);
    return `file://${path.join(filesDirectory, fileName)}`;
  },
};

/** The parts of a phone that outlast a restart of the app. */
export function createDevice() {
  const secrets = new Map<string, string>();
  return {
    secrets,
    deviceFiles,
    network: createStore(() => ({ isOnline: true })),
    notifications: createFakeNotifications(`token-${randomUUID()}`),
    shareFile: jest.fn(async (_uri: string, _mimeType: string) => undefined),
    setColorScheme: jest.fn(),
    secureStore: {
      getItem: async (key: string) => secrets.get(key) ?? null,
      setItem: async (key: string, value: string) => void secrets.set(key, value),
      removeItem: async (key: string) => void secrets.delete(key),
    },
  };
}

/** Connects to the emulators, as one run of the app does. */
export async function connectToBackend(agentId?: string, address: BackendAddress = readBackendAddress()) {
  const firebase = createEmulatorFirebase(address, inMemoryPersistence, randomUUID());
  if (agentId) await signInAs(firebase, agentId);
  const mediaDevice = {
    copyFile: async ({ uri }, fileName: string) => copyToDevice(uri, fileName),
    removeCopy: deviceFiles.removeFile,
    readBytes: async ({ uri }) => readFileSync(getFilePath(uri)),
    generateId: randomUUID,
  };
  return {
    firebase,
    mediaStore: createFakeMediaStore(address, firebase, mediaDevice, [0, 0, 0]),
    async closeConnection() {
      await terminate(firebase.db);
      await deleteApp(firebase.app);
    },
  };
}
