import { randomUUID } from 'node:crypto';

import type { MirroredCollection } from '@/domain/collections';
import { Account } from '@/lib/sync/account';

import { connectToBackend, createDevice } from './device';
import { waitUntil } from './waitUntil';

const closeCallbacks = new Set<() => Promise<void>>();
afterEach(() => Promise.all([...closeCallbacks].map((closeAccount) => closeAccount())));

/** A phone without screens and with storage of its own, for tests of the sync layer. */
export function createPhone() {
  const device = createDevice();
  const storedValues = new Map<string, string>();
  const keyValueStorage = {
    getAllKeys: async () => [...storedValues.keys()],
    multiGet: async (keys: readonly string[]) => keys.map((key) => [key, storedValues.get(key) ?? null] as const),
    multiSet: jest.fn(async (entries: [string, string][]) =>
      entries.forEach(([key, value]) => storedValues.set(key, value)),
    ),
    multiRemove: jest.fn(async (keys: readonly string[]) => keys.forEach((key) => storedValues.delete(key))),
  };

  /** Starts the app's data layer. `closeAccount` acts as killing the app. */
  async function openAccount(agentId: string) {
    const { closeConnection, ...connection } = await connectToBackend(agentId);
    const account = new Account(agentId, { ...device, ...connection, keyValueStorage, generateId: randomUUID });

    async function closeAccount() {
      closeCallbacks.delete(closeAccount);
      account.close();
      await closeConnection();
    }

    function readView<Collection extends MirroredCollection>(collection: Collection) {
      return account.mirrors.getView(collection).store.getState();
    }

    closeCallbacks.add(closeAccount);
    await waitUntil(() => readView('agents').isLoaded);
    return {
      ...connection,
      account,
      closeAccount,
      readView,
      listMutations: () => account.queue.store.getState().mutations,
    };
  }

  return {
    ...device,
    storedValues,
    keyValueStorage,
    openAccount,
    setOnline: (isOnline: boolean) => device.network.setState({ isOnline }),
  };
}
