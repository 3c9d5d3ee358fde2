import { createStore, type StoreApi } from 'zustand/vanilla';

import type { OwnedRecord } from '@/domain/record';

import type { Firebase } from '../api/firebase';
import { setNetworkEnabled } from '../api/queries';
import type { NetworkStore } from '../services/types';
import type { Mirror } from './mirror';

/** Firestore itself gives up on a connection attempt after 10 s. */
const UNREACHABLE_AFTER_MS = 12_000;

/** `unreachable`: the phone has a network, but the server does not answer. */
export type ConnectionStatus = 'online' | 'offline' | 'unreachable';

export interface Connection {
  store: StoreApi<{ status: ConnectionStatus }>;
  close: () => void;
}

/** Kept per Firestore instance, which outlives an account. */
const isEnabledByFirestore = new WeakMap<Firebase['db'], boolean>();

/** Enabling an enabled network opens a second stream, after which Firestore fails every request with an assertion. */
function updateFirestoreNetwork(firebase: Firebase, isEnabled: boolean): void {
  if (isEnabled === (isEnabledByFirestore.get(firebase.db) ?? true)) return;
  isEnabledByFirestore.set(firebase.db, isEnabled);
  void setNetworkEnabled(firebase, isEnabled);
}

/** Derives the connection status from the phone's network and from the listener of `mirror`. */
export function watchConnection(firebase: Firebase, network: NetworkStore, mirror: Mirror<OwnedRecord>): Connection {
  const store = createStore<{ status: ConnectionStatus }>(() => ({ status: 'online' }));
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateStatus(): void {
    clearTimeout(timer);
    const { isLive } = mirror.store.getState();
    if (!network.getState().isOnline) return store.setState({ status: 'offline' });
    if (isLive || store.getState().status === 'offline') store.setState({ status: 'online' });
    if (!isLive) timer = setTimeout(() => store.setState({ status: 'unreachable' }), UNREACHABLE_AFTER_MS);
  }

  function applyNetworkState(): void {
    updateFirestoreNetwork(firebase, network.getState().isOnline);
    updateStatus();
  }

  const subscriptions = [network.subscribe(applyNetworkState), mirror.store.subscribe(updateStatus)];
  applyNetworkState();

  return {
    store,
    close() {
      clearTimeout(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
