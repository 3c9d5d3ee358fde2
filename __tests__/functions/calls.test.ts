import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@/domain/time';
import { applyCallEvent, closeStaleCalls } from '@/functions/src/calls/callEvents';
import { receiveCall } from '@/functions/src/calls/receiveCall';
import { CALL_RATE_LIMIT, endCall, relayCall } from '@/functions/src/calls/relayCall';
import { deleteClientChats } from '@/functions/src/chats/deleteClientChats';
import { readPhone } from '@/functions/src/contacts/phones';
import { setContactPhone } from '@/functions/src/contacts/setContactPhone';
import { consumeRateLimit } from '@/functions/src/core/rateLimit';

import { createIsolatedBackend } from '../support/backend';
import { buildClient, buildListing } from '../support/builders';
import { buildCall, buildIncomingCall, seedPortalClient } from '../support/chatBuilders';
import { listPartnerRequests, postWebhook, setFault } from '../support/sandbox';

async function setUpCalls(options = {}) {
  const backend = createIsolatedBackend(options);
  const { dependencies } = backend;
  const seeded = await seedPortalClient(backend);
  const callId = randomUUID();
  return {
    ...backend,
    ...seeded,
    callId,
    placeCall: (overrides = {}, caller = seeded.agent) =>
      relayCall(dependencies, { callId, collection: 'clients', recordId: seeded.client.id, ...overrides }, caller),
    reportEvent: (event) => applyCallEvent(dependencies, { callId, ...event }),
    readCall: (id = callId) => backend.readDocument(`calls/${id}`),
    listFollowUps: () => backend.listRecords('followUps', seeded.agent.id),
  };
}

describe('outbound calls', () => {
  test('gives the relay both numbers once when the request is repeated', async () => {
    const { placeCall, callId, agentPhone, clientPhone } = await setUpCalls();

    await placeCall();
    await placeCall();

    expect(await listPartnerRequests(callId)).toMatchObject([{ body: { agentPhone, contactPhone: clientPhone } }]);
  });

  test("calls a listing's property owner", async () => {
    const { placeCall, readCall, seedRecord, dependencies, agent } = await setUpCalls();
    const listing = await seedRecord('listings', buildListing({ agentId: agent.id, propertyOwnerName: 'Mr Sun' }));
    const target = { collection: 'listings', recordId: listing.id };
    await setContactPhone(dependencies, { ...target, phone: '02158881234' }, agent);

    await placeCall(target);

    expect(await readCall()).toMatchObject({ contactName: 'Mr Sun', phoneMasked: '021****1234', clientId: null });
  });

  test("refuses a call to another agent's client", async () => {
    const { placeCall, seedAgent, callId } = await setUpCalls();

    await expect(placeCall({}, await seedAgent())).rejects.toMatchObject({ code: 'notFound' });
    expect(await listPartnerRequests(callId)).toEqual([]);
  });

  test('refuses a call to a client without a number', async () => {
    const { placeCall, seedRecord, agent } = await setUpCalls();
    const { id: recordId } = await seedRecord('clients', buildClient({ agentId: agent.id }));

    await expect(placeCall({ recordId })).rejects.toMatchObject({ code: 'noPhoneToCall' });
  });

  test('refuses a call above the rate limit', async () => {
    const { placeCall, dependencies, agent } = await setUpCalls();
    for (let count = 1; count < CALL_RATE_LIMIT.maxAttempts; count++) {
      await consumeRateLimit(dependencies, CALL_RATE_LIMIT, agent.id);
    }
    await placeCall();

    await expect(placeCall({ callId: randomUUID() })).rejects.toMatchObject({ code: 'rateLimited' });
  });

  test.each(['refusing', 'unreachable', 'malformed', 'slow'])('fails the call when the relay is %s', async (mode) => {
    const { placeCall, readCall, callId } = await setUpCalls({ partnerTimeoutMs: 1000 });
    await setFault({ partner: 'calls', mode, match: callId });

    await placeCall();

    expect(await readCall()).toMatchObject({ status: 'failed', durationSec: null });
  });

  test('logs the duration once when the end is reported twice', async () => {
    const { placeCall, reportEvent, listFollowUps, client } = await setUpCalls();
    await placeCall();

    await reportEvent({ status: 'ended', durationSec: 167 });
    await reportEvent({ status: 'ended', durationSec: 168 });

    expect(await listFollowUps()).toMatchObject([{ clientId: client.id, type: 'call', durationSec: 167 }]);
  });

  test('logs an unanswered call as a note', async () => {
    const { placeCall, reportEvent, listFollowUps } = await setUpCalls();
    await placeCall();

    await reportEvent({ status: 'ringing', party: 'contact' });
    await reportEvent({ status: 'noAnswer', durationSec: 0 });

    expect(await listFollowUps()).toMatchObject([{ type: 'note', text: 'Called, no answer' }]);
  });

  test('logs nothing for a call that failed', async () => {
    const { placeCall, reportEvent, listFollowUps } = await setUpCalls();
    await placeCall();

    await reportEvent({ status: 'failed', durationSec: 0 });

    expect(await listFollowUps()).toEqual([]);
  });

  test('ends a call with the reply of the relay', async () => {
    const { placeCall, readCall, dependencies, agent, callId } = await setUpCalls();
    await placeCall();

    await endCall(dependencies, { callId }, agent);

    expect(await readCall()).toMatchObject({ status: 'ended', durationSec: expect.any(Number) });
  });

  test('fails a call that the relay does not know when the agent ends it', async () => {
    const { seedRecord, readCall, dependencies, agent, callId } = await setUpCalls();
    await seedRecord('calls', buildCall({ id: callId, agentId: agent.id }));

    await endCall(dependencies, { callId }, agent);

    expect((await readCall()).status).toBe('failed');
  });

  test("refuses to end another agent's call", async () => {
    const { placeCall, seedAgent, dependencies, callId } = await setUpCalls();
    await placeCall();

    await expect(endCall(dependencies, { callId }, await seedAgent())).rejects.toMatchObject({ code: 'notFound' });
  });

  test.each([
    ['ringing', 'failed'],
    ['connected', 'connected'],
  ])('sets a call that has been %s for 10 minutes to %s', async (status, expectedStatus) => {
    const { seedRecord, readCall, dependencies, clock, agent, callId } = await setUpCalls();
    await seedRecord('calls', buildCall({ id: callId, agentId: agent.id, status }));

    clock.nowMs += 10 * MINUTE_MS;
    await closeStaleCalls(dependencies);

    expect((await readCall()).status).toBe(expectedStatus);
  });

  test.each([
    [200, { callId: 'unknown', status: 'connected' }],
    [400, { callId: 'unknown', status: 'ended' }],
    [400, { callId: 'unknown', status: 'ended', durationSec: -1 }],
  ])('replies %i to the status report %j', async (status, body) => {
    expect(await postWebhook('callStatusWebhook', body)).toMatchObject({ status });
  });
});

describe('inbound calls', () => {
  test("gives the relay the agent's number and creates one call for a redelivery", async () => {
    const { listRecords, dependencies, agent, agentPhone, client } = await setUpCalls();
    const incomingCall = buildIncomingCall(agent.id);
    const { callId } = await receiveCall(dependencies, incomingCall);

    expect(await receiveCall(dependencies, incomingCall)).toEqual({ accepted: true, callId, agentPhone });
    expect(await listRecords('calls', agent.id)).toMatchObject([{ direction: 'inbound', clientId: client.id }]);
  });

  test('gives the relay no number when contact is off', async () => {
    const { db, dependencies, agent } = await setUpCalls();
    await db.doc(`agents/${agent.id}`).update({ contactVisible: false });

    expect(await receiveCall(dependencies, buildIncomingCall(agent.id))).toEqual({ accepted: false });
  });

  test('sends one push for a missed call', async () => {
    const { reportEvent, pushService, dependencies, agent } = await setUpCalls();
    const { callId } = await receiveCall(dependencies, buildIncomingCall(agent.id));

    await reportEvent({ callId, status: 'noAnswer', durationSec: 0 });
    await reportEvent({ callId, status: 'noAnswer', durationSec: 0 });

    expect(pushService.messages).toMatchObject([{ title: 'Missed call', url: `/calls/${callId}` }]);
  });

  test('logs an answered call for the client who has the number', async () => {
    const { reportEvent, listFollowUps, dependencies, agent, client, clientPhone } = await setUpCalls();
    const incomingCall = buildIncomingCall(agent.id, { portalUserRef: 'U-2', phone: clientPhone });
    const { callId } = await receiveCall(dependencies, incomingCall);

    await reportEvent({ callId, status: 'ended', durationSec: 45 });

    expect(await listFollowUps()).toMatchObject([{ clientId: client.id, type: 'call', durationSec: 45 }]);
  });

  test('removes the number of a caller who was recognised by it when that client is deleted', async () => {
    const { readCall, dependencies, agent, client, clientPhone } = await setUpCalls();
    const incomingCall = buildIncomingCall(agent.id, { portalUserRef: 'U-2', phone: clientPhone });
    const { target } = await readCall((await receiveCall(dependencies, incomingCall)).callId);

    await deleteClientChats(dependencies, client);

    expect(await readPhone(dependencies, 'chats', target.recordId)).toBeUndefined();
  });
});
