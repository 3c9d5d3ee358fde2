import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, terminate } from 'firebase/firestore';

import { readBackendAddress } from '@/dev/backend/address';
import type { MirroredCollection } from '@/domain/collections';
import { Account } from '@/lib/sync/account';

import { getDemoAsset } from './demoMedia';
import { connectToBackend, createDevice } from './device';
import { waitUntil } from './waitUntil';

const closeCallbacks = new Set<() => Promise<void>>();
afterEach(() => Promise.all([...closeCallbacks].map((closeAccount) => closeAccount())));

/** Connects as `agentId` to another project of the Firestore emulator, where no trigger runs. */
export function connectToProject(projectId: string, agentId: string, port = readBackendAddress().ports.firestore) {
  const db = getFirestore(initializeApp({ projectId }, randomUUID()));
  connectFirestoreEmulator(db, readBackendAddress().host, port, { mockUserToken: { sub: agentId } });
  return db;
}

/** A phone without screens and with storage of its own, for tests of the sync layer. */
export function createPhone({ projectId }: { projectId?: string } = {}) {
  const device = createDevice();
  const storedValues = new Map<string, string>();
  /** A batch that includes an unreadable key fails as a whole, as on Android. */
  const storageFaults = { isFull: false, unreadableKeys: new Set<string>() };
  const keyValueStorage = {
    getAllKeys: jest.fn(async () => [...storedValues.keys()]),
    async multiGet(keys: readonly string[]) {
      if (keys.some((key) => storageFaults.unreadableKeys.has(key))) throw new Error('Row too big for CursorWindow');
      return keys.map((key) => [key, storedValues.get(key) ?? null] as const);
    },
    multiSet: jest.fn(async (entries: [string, string][]) => {
      if (storageFaults.isFull) throw new Error('SQLITE_FULL');
      entries.forEach(([key, value]) => storedValues.set(key, value));
    }),
    multiRemove: jest.fn(async (keys: readonly string[]) => keys.forEach((key) => storedValues.delete(key))),
  };

  /** Starts the app's data layer. `closeAccount` acts as killing the app: later writes never reach the storage. */
  async function openAccount(agentId: string) {
    const { closeConnection, mediaStore, ...connection } = await connectToBackend(agentId);
    const firebase = { ...connection.firebase, ...(projectId && { db: connectToProject(projectId, agentId) }) };
    const runStorage = { ...keyValueStorage };
    const account = new Account(agentId, {
      ...device,
      firebase,
      mediaStore,
      keyValueStorage: runStorage,
      generateId: randomUUID,
    });

    async function closeAccount() {
      closeCallbacks.delete(closeAccount);
      Object.assign(runStorage, { multiSet: async () => undefined, multiRemove: async () => undefined });
      account.close();
      if (projectId) await terminate(firebase.db);
      await closeConnection();
    }

    function readView<Collection extends MirroredCollection>(collection: Collection) {
      return account.mirrors.getView(collection).store.getState();
    }

    /** Starts the upload of a demo photo and returns its local URI. */
    async function addPhoto() {
      const file = await device.deviceFiles.keepFile(getDemoAsset('study-1.jpg').uri, 'jpg');
      await account.uploads.addFile({ ...file, contentType: 'image/jpeg' });
      return file.uri;
    }

    const listMutations = () => account.queue.store.getState().mutations;

    // The emulator sometimes corrupts a busy listen stream. The SDK then waits a minute unless the network changes.
    account.connection.store.subscribe(({ status }) => {
      if (status !== 'unreachable') return;
      device.network.setState({ isOnline: false });
      device.network.setState({ isOnline: true });
    });
    closeCallbacks.add(closeAccount);
    await waitUntil(() => readView('agents').isLoaded);
    return {
      firebase,
      mediaStore,
      account,
      closeAccount,
      readView,
      addPhoto,
      listMutations,
      editListing: (listingId: string, values: object) =>
        account.writer.updateRecord('listings', readView('listings').recordsById.get(listingId), values),
      waitUntilSynced: () => waitUntil(() => listMutations().length === 0),
      waitUntilFailed: () => waitUntil(() => listMutations().find(({ failure }) => failure)),
    };
  }

  return {
    ...device,
    storedValues,
    storageFaults,
    keyValueStorage,
    openAccount,
    findStoredKey: (text: string) => [...storedValues.keys()].find((key) => key.includes(text)),
    setOnline: (isOnline: boolean) => device.network.setState({ isOnline }),
  };
}
