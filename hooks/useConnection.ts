import { useStore } from 'zustand';

import type { ConnectionStatus } from '@/lib/sync/connection';

import { useAccount } from './useAccount';

export function useConnectionStatus(): ConnectionStatus {
  return useStore(useAccount().connection.store, ({ status }) => status);
}

/** False under the connection banner. Disable with it every action that cannot be queued. */
export function useIsOnline(): boolean {
  return useConnectionStatus() === 'online';
}
