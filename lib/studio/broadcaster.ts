import { createStore } from 'zustand/vanilla';

import { getErrorCode } from '@/domain/errors';
import { HEARTBEAT_INTERVAL_MS } from '@/domain/studio/liveSession';
import { SECOND_MS } from '@/domain/time';

import type { NetworkStore } from '../services/types';

export const RECONNECT_DELAY_MS = 3 * SECOND_MS;

export type BroadcastStatus = 'idle' | 'connecting' | 'live' | 'reconnecting';

interface BroadcasterDependencies {
  network: NetworkStore;
  /** Resolves once media flows, to the function that ends the publication. */
  openPublication: (onDisconnect: () => void) => Promise<() => void>;
  sendHeartbeat: () => Promise<unknown>;
}

/**
 * Keeps one session on air: it publishes again after a lost connection or a network change. Heartbeats stop while
 * no media flows, so the server's timeout bounds the reconnection.
 */
export class Broadcaster {
  readonly store = createStore<{ status: BroadcastStatus }>(() => ({ status: 'idle' }));
  /** Identifies the current connection attempt, so that a superseded one discards its result. */
  private attemptId = 0;
  private closePublication?: () => void;
  private stopWatchingNetwork?: () => void;
  private heartbeatTimer?: ReturnType<typeof setInterval>;
  private reconnectTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly dependencies: BroadcasterDependencies) {}

  /** Throws when the first connection fails. */
  async startBroadcast(): Promise<void> {
    if (this.store.getState().status !== 'idle') return;
    this.store.setState({ status: 'connecting' });
    try {
      await this.openConnection();
    } catch (error) {
      this.stopBroadcast();
      throw error;
    }
  }

  stopBroadcast(): void {
    this.closeConnection();
    this.stopWatchingNetwork?.();
    this.stopWatchingNetwork = undefined;
    this.store.setState({ status: 'idle' });
  }

  private async openConnection(): Promise<void> {
    const { network, openPublication, sendHeartbeat } = this.dependencies;
    const { attemptId } = this;
    const isCurrent = (): boolean => attemptId === this.attemptId;
    try {
      const closePublication = await openPublication(() => this.restartConnection());
      if (!isCurrent()) return closePublication();
      this.closePublication = closePublication;
      await sendHeartbeat();
    } catch (error) {
      if (isCurrent()) throw error;
    }
    if (!isCurrent()) return;

    this.heartbeatTimer = setInterval(() => {
      sendHeartbeat().catch((error) => this.stopIfEnded(error));
    }, HEARTBEAT_INTERVAL_MS);
    this.stopWatchingNetwork ??= network.subscribe(() => this.restartConnection());
    this.store.setState({ status: 'live' });
  }

  private closeConnection(): void {
    this.attemptId += 1;
    clearInterval(this.heartbeatTimer);
    clearTimeout(this.reconnectTimer);
    this.closePublication?.();
    this.closePublication = undefined;
  }

  private restartConnection(): void {
    this.closeConnection();
    this.store.setState({ status: 'reconnecting' });
    if (!this.dependencies.network.getState().isOnline) return this.scheduleRestart();
    this.openConnection().catch((error) => {
      this.scheduleRestart();
      this.stopIfEnded(error);
    });
  }

  private scheduleRestart(): void {
    this.reconnectTimer = setTimeout(() => this.restartConnection(), RECONNECT_DELAY_MS);
  }

  private stopIfEnded(error: unknown): void {
    if (getErrorCode(error) === 'liveEnded') this.stopBroadcast();
  }
}
