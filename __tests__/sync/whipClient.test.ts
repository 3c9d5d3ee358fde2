import { once } from 'node:events';
import { createServer } from 'node:http';

import { publishStream } from '@/lib/studio/whipClient';

import { createPeerConnectionStandIn } from '../support/liveStandIns';
import { waitUntil } from '../support/waitUntil';

const CREATED_REPLY = [201, { location: '/resources/1' }];
const servers = [];
afterAll(() => servers.forEach((server) => server.close()));

/** Answers each request with the next of `replies`, which are `[status, headers]`, and later ones with 200. */
async function startServer(...replies) {
  const requests = [];
  const server = createServer(({ method, url, headers }, response) => {
    requests.push({ method, url, headers });
    response.writeHead(...(replies.shift() ?? [200])).end('answer-sdp');
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { requests, ingest: { whipUrl: `http://127.0.0.1:${server.address().port}/whip`, token: 'token-1' } };
}

test('posts the offer with the bearer token and applies the answer', async () => {
  const { ingest, requests } = await startServer(CREATED_REPLY);
  const connection = createPeerConnectionStandIn();

  await publishStream(connection, ingest, jest.fn());

  expect(requests[0].headers).toMatchObject({ authorization: 'Bearer token-1', 'content-type': 'application/sdp' });
  expect(connection.setRemoteDescription).toHaveBeenCalledWith({ type: 'answer', sdp: 'answer-sdp' });
});

test('deletes the resource on close without reporting a disconnect', async () => {
  const { ingest, requests } = await startServer(CREATED_REPLY);
  const onDisconnect = jest.fn();
  const closePublication = await publishStream(createPeerConnectionStandIn(), ingest, onDisconnect);

  closePublication();

  expect(await waitUntil(() => requests[1])).toMatchObject({ method: 'DELETE', url: '/resources/1' });
  expect(onDisconnect).not.toHaveBeenCalled();
});

test('applies the ICE servers of the Link header', async () => {
  const link = '</layers>; rel="layer", <turn:127.0.0.1>; rel="ice-server"; username="user"; credential="a,b"';
  const { ingest } = await startServer([201, { location: '/resources/1', link }]);
  const connection = createPeerConnectionStandIn();

  await publishStream(connection, ingest, jest.fn());

  const [{ iceServers }] = connection.setConfiguration.mock.lastCall;
  expect(iceServers).toEqual([{ urls: 'turn:127.0.0.1', username: 'user', credential: 'a,b' }]);
});

test('sends the token to the target of a cross-origin 307', async () => {
  const target = await startServer([401], CREATED_REPLY);
  const { ingest } = await startServer([307, { location: target.ingest.whipUrl }]);

  await publishStream(createPeerConnectionStandIn(), ingest, jest.fn());

  expect(target.requests.at(-1).headers.authorization).toBe('Bearer token-1');
});

test('posts the offer again after Retry-After', async () => {
  const { ingest, requests } = await startServer([503, { 'retry-after': '0' }], CREATED_REPLY);

  await publishStream(createPeerConnectionStandIn(), ingest, jest.fn());

  expect(requests).toHaveLength(2);
});

test.each([
  [[401], 'partnerRefused'],
  [[503], 'partnerUnavailable'],
  [[503, { 'retry-after': '3600' }], 'partnerUnavailable'],
  [[201], 'partnerUnavailable'],
])('closes the connection on the reply %j and throws %s', async (reply, code) => {
  const { ingest } = await startServer(reply);
  const connection = createPeerConnectionStandIn();

  await expect(publishStream(connection, ingest, jest.fn())).rejects.toMatchObject({ code });
  expect(connection.connectionState).toBe('closed');
});

test('throws when ICE fails', async () => {
  const { ingest } = await startServer(CREATED_REPLY);

  await expect(publishStream(createPeerConnectionStandIn('failed'), ingest, jest.fn())).rejects.toThrow(/failed/);
});

test('reports a connection that is lost later', async () => {
  const { ingest } = await startServer(CREATED_REPLY);
  const connection = createPeerConnectionStandIn();
  const onDisconnect = jest.fn();
  await publishStream(connection, ingest, onDisconnect);

  connection.setConnectionState('disconnected');

  expect(onDisconnect).toHaveBeenCalledTimes(1);
});
