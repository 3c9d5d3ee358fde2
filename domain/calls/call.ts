import type { OwnedRecord } from '../record';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

export const ACTIVE_CALL_STATUSES = ['ringing', 'connected'] as const;
export const FINAL_CALL_STATUSES = ['ended', 'noAnswer', 'failed'] as const;

const MAX_RINGING_MS = 5 * MINUTE_MS;
const MAX_CONNECTED_MS = 3 * HOUR_MS;
const CALL_BACK_PERIOD_MS = 3 * DAY_MS;

/** The record whose number the relay dials: a client, a listing's property owner or the portal user of a chat. */
export interface CallTarget {
  collection: 'clients' | 'listings' | 'chats';
  recordId: string;
}

export interface Call extends OwnedRecord {
  direction: 'inbound' | 'outbound';
  target: CallTarget;
  clientId: string | null;
  /** Empty for a property owner without a name. */
  contactName: string;
  phoneMasked: string;
  status: (typeof ACTIVE_CALL_STATUSES)[number] | (typeof FINAL_CALL_STATUSES)[number];
  /** Whose phone rings, or rang last. */
  ringingParty: 'agent' | 'contact';
  startedAt: number;
  connectedAt: number | null;
  /** Null until the relay has reported the end, also on a call that the server gave up on. */
  durationSec: number | null;
}

export type CallEvent =
  | { status: 'ringing'; party: Call['ringingParty'] }
  | { status: 'connected' }
  | { status: (typeof FINAL_CALL_STATUSES)[number]; durationSec: number };

/** What the app says about a call. */
type CallPhase =
  | 'ringingAgent'
  | 'ringingContact'
  | 'incoming'
  | 'connected'
  | 'ended'
  | 'cancelled'
  | 'missed'
  | 'agentNoAnswer'
  | 'noAnswer'
  | 'failed';

export function isCallActive({ status }: Pick<Call, 'status'>): boolean {
  return status === 'ringing' || status === 'connected';
}

/**
 * Returns the changes that `event` makes, or null for a repeated or late event. The relay's report replaces a failure
 * that the server only assumed.
 */
export function getCallChanges(call: Call, event: CallEvent, nowMs: number): Partial<Call> | null {
  if (call.durationSec !== null) return null;
  if ('durationSec' in event) return { status: event.status, durationSec: event.durationSec };
  if (call.connectedAt !== null) return null;
  if (event.status === 'connected') return { status: 'connected', connectedAt: nowMs };
  const ringingParty = call.ringingParty === 'contact' ? 'contact' : event.party;
  return call.status === 'ringing' && ringingParty === call.ringingParty ? null : { status: 'ringing', ringingParty };
}

export function getCallPhase({ direction, status, ringingParty, durationSec }: Call): CallPhase {
  if (status === 'connected') return 'connected';
  if (durationSec) return 'ended';
  if (direction === 'inbound') return status === 'ringing' ? 'incoming' : 'missed';
  if (status === 'ringing') return ringingParty === 'agent' ? 'ringingAgent' : 'ringingContact';
  if (status === 'noAnswer') return ringingParty === 'agent' ? 'agentNoAnswer' : 'noAnswer';
  return status === 'ended' ? 'cancelled' : 'failed';
}

/** A call that never reached the client is no follow-up. */
export function isCallLogged(call: Call): boolean {
  return ['ended', 'missed', 'noAnswer'].includes(getCallPhase(call));
}

/** True when the relay should have reported the end of `call` by now. */
export function isCallStale(call: Call, nowMs: number): boolean {
  const maxAgeMs = call.status === 'ringing' ? MAX_RINGING_MS : MAX_CONNECTED_MS;
  return isCallActive(call) && nowMs - call.startedAt >= maxAgeMs;
}

/** Lists each contact's latest missed call of the last three days, unless a later call has followed it up. */
export function listCallsToReturn(calls: Call[], nowMs: number): Call[] {
  const recentCalls = calls.filter((call) => nowMs - call.startedAt < CALL_BACK_PERIOD_MS && isCallLogged(call));
  return recentCalls.filter(
    (call) =>
      getCallPhase(call) === 'missed' &&
      !recentCalls.some(
        ({ startedAt, phoneMasked, clientId }) =>
          startedAt > call.startedAt &&
          (phoneMasked === call.phoneMasked || (clientId !== null && clientId === call.clientId)),
      ),
  );
}
