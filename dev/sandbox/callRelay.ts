import { setTimeout as waitFor } from 'node:timers/promises';

import type { CallEvent } from '@/domain/calls/call';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

import type { BackendAddress } from '../settings';
import { sendWebhook } from './webhooks';

const EVENT_INTERVAL_MS = 1500;
const MAX_CALL_DURATION_MS = 10 * MINUTE_MS;

export interface RelayedCall {
  agentId: string;
  contactPhone: string;
  lastEvent: CallEvent;
  connectedAtMs?: number;
}

/** Plays the calls of the relay, and reports each step to `callStatusWebhook`. */
export class SandboxRelay {
  readonly calls = new Map<string, RelayedCall>();

  constructor(private readonly address: BackendAddress) {}

  /** Reports `events` one by one. A connected call then lasts until someone hangs up. */
  async playCall(
    callId: string,
    parties: Pick<RelayedCall, 'agentId' | 'contactPhone'>,
    events: CallEvent[],
  ): Promise<void> {
    if (this.calls.has(callId)) return;
    this.calls.set(callId, { ...parties, lastEvent: { status: 'ringing', party: 'agent' } });
    for (const event of events) {
      await waitFor(EVENT_INTERVAL_MS);
      this.reportEvent(callId, event);
    }
    setTimeout(() => this.endCall(callId), MAX_CALL_DURATION_MS).unref();
  }

  /** Returns how the call ended, or undefined for an unknown call. */
  endCall(callId: string): CallEvent | undefined {
    const call = this.calls.get(callId);
    const durationSec = call?.connectedAtMs ? Math.ceil((Date.now() - call.connectedAtMs) / SECOND_MS) : 0;
    this.reportEvent(callId, { status: 'ended', durationSec });
    return call?.lastEvent;
  }

  private reportEvent(callId: string, event: CallEvent): void {
    const call = this.calls.get(callId);
    if (!call || 'durationSec' in call.lastEvent) return;
    call.lastEvent = event;
    if (event.status === 'connected') call.connectedAtMs = Date.now();
    // Not awaited: the emulator's only worker may be waiting for this relay's reply.
    sendWebhook(this.address, 'callStatusWebhook', { callId, ...event }).catch((error: unknown) =>
      console.warn(`callStatusWebhook for call ${callId} failed: ${String(error)}`),
    );
  }
}
