import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { NetworkStore } from './types';

export function createNetworkStore(): NetworkStore {
  // The default reachability check calls a Google host, which does not answer in mainland China.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const network = createStore(() => ({ isOnline: true }));
  NetInfo.addEventListener(({ isConnected }) => {
    const isOnline = isConnected !== false;
    if (isOnline !== network.getState().isOnline) network.setState({ isOnline });
  });
  // iOS reports no change to an app in the background.
  AppState.addEventListener('change', (state) => state === 'active' && NetInfo.refresh());
  return network;
}
