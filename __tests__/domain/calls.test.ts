import fc from 'fast-check';

import { getCallChanges, getCallPhase, listCallsToReturn } from '@/domain/calls/call';
import { DAY_MS, MINUTE_MS } from '@/domain/time';

import { NOW_MS } from '../support/builders';
import { buildCall } from '../support/chatBuilders';

const EVENTS = [
  { status: 'ringing', party: 'agent' },
  { status: 'ringing', party: 'contact' },
  { status: 'connected' },
  { status: 'ended', durationSec: 167 },
];
const MISSED_CALL = buildCall({ direction: 'inbound', status: 'noAnswer', durationSec: 0 });

function applyEvents(initialCall, events) {
  return events.reduce((call, event) => ({ ...call, ...getCallChanges(call, event, NOW_MS) }), initialCall);
}

test('ends with the duration of the relay when each event arrives twice and in any order', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray([...EVENTS, ...EVENTS], { minLength: 2 * EVENTS.length }), (events) => {
      expect(applyEvents(buildCall(), events)).toMatchObject({ status: 'ended', durationSec: 167 });
    }),
  );
});

test('ignores a ringing event after the call has connected', () => {
  expect(getCallChanges(buildCall({ status: 'connected', connectedAt: NOW_MS }), EVENTS[1], NOW_MS)).toBeNull();
});

test('replaces an assumed failure with the report of the relay', () => {
  expect(applyEvents(buildCall({ status: 'failed' }), [{ status: 'connected' }]).status).toBe('connected');
});

test.each([
  ['ringingAgent', {}],
  ['ringingContact', { ringingParty: 'contact' }],
  ['incoming', { direction: 'inbound' }],
  ['ended', { status: 'ended', durationSec: 5 }],
  ['cancelled', { status: 'ended', durationSec: 0 }],
  ['missed', { direction: 'inbound', status: 'ended', durationSec: 0 }],
  ['agentNoAnswer', { status: 'noAnswer', durationSec: 0 }],
  ['noAnswer', { status: 'noAnswer', ringingParty: 'contact', durationSec: 0 }],
  ['failed', { status: 'failed' }],
])('returns the phase %s for %j', (phase, overrides) => {
  expect(getCallPhase(buildCall(overrides))).toBe(phase);
});

test('lists a recent missed call as a call to return', () => {
  expect(listCallsToReturn([MISSED_CALL], NOW_MS + MINUTE_MS)).toEqual([MISSED_CALL]);
});

test('lists no call to return after the agent has called back', () => {
  const returnedCall = buildCall({ startedAt: NOW_MS + 1, status: 'ended', durationSec: 30 });

  expect(listCallsToReturn([MISSED_CALL, returnedCall], NOW_MS + MINUTE_MS)).toEqual([]);
});

test('lists no call to return after three days', () => {
  expect(listCallsToReturn([MISSED_CALL], NOW_MS + 3 * DAY_MS)).toEqual([]);
});
