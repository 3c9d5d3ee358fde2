import { createStore } from 'zustand/vanilla';

import { AppError } from '@/domain/errors';
import { HEARTBEAT_INTERVAL_MS } from '@/domain/studio/liveSession';
import { Broadcaster, RECONNECT_DELAY_MS } from '@/lib/studio/broadcaster';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function createBroadcaster() {
  const closePublication = jest.fn();
  const dependencies = {
    network: createStore(() => ({ isOnline: true })),
    openPublication: jest.fn(async (_onDisconnect) => closePublication),
    sendHeartbeat: jest.fn(async () => undefined),
  };
  const broadcaster = new Broadcaster(dependencies);
  return {
    ...dependencies,
    broadcaster,
    closePublication,
    getStatus: () => broadcaster.store.getState().status,
    dropConnection: () => dependencies.openPublication.mock.lastCall[0](),
  };
}

async function startBroadcaster() {
  const context = createBroadcaster();
  await context.broadcaster.startBroadcast();
  return context;
}

test('sends a heartbeat at the start and after each interval', async () => {
  const { sendHeartbeat } = await startBroadcaster();

  await jest.advanceTimersByTimeAsync(2 * HEARTBEAT_INTERVAL_MS);

  expect(sendHeartbeat).toHaveBeenCalledTimes(3);
});

test('closes the publication when the server refuses the first heartbeat', async () => {
  const { broadcaster, sendHeartbeat, closePublication } = createBroadcaster();
  sendHeartbeat.mockRejectedValueOnce(new AppError('alreadyLive', 'Another session is live'));

  await expect(broadcaster.startBroadcast()).rejects.toMatchObject({ code: 'alreadyLive' });
  expect(closePublication).toHaveBeenCalledTimes(1);
});

test('closes a publication that opens after the stop', async () => {
  const { broadcaster, sendHeartbeat, closePublication } = createBroadcaster();
  const starting = broadcaster.startBroadcast();

  broadcaster.stopBroadcast();
  await starting;

  expect(closePublication).toHaveBeenCalledTimes(1);
  expect(sendHeartbeat).not.toHaveBeenCalled();
});

test('retries a failed reconnection', async () => {
  const { openPublication, dropConnection, getStatus } = await startBroadcaster();
  openPublication.mockRejectedValueOnce(new AppError('unreachable', 'No reply'));

  dropConnection();
  await jest.advanceTimersByTimeAsync(RECONNECT_DELAY_MS);

  expect(openPublication).toHaveBeenCalledTimes(3);
  expect(getStatus()).toBe('live');
});

test('sends no heartbeat while it cannot reconnect', async () => {
  const { openPublication, dropConnection, sendHeartbeat } = await startBroadcaster();
  openPublication.mockRejectedValue(new AppError('partnerUnavailable', 'No reply'));

  dropConnection();
  await jest.advanceTimersByTimeAsync(2 * HEARTBEAT_INTERVAL_MS);

  expect(sendHeartbeat).toHaveBeenCalledTimes(1);
});

test.each([
  ['unreachable', 'live'],
  ['liveEnded', 'idle'],
])('after a heartbeat fails with %s, the status is %s', async (code, expectedStatus) => {
  const { sendHeartbeat, getStatus } = await startBroadcaster();
  sendHeartbeat.mockRejectedValueOnce(new AppError(code, 'The heartbeat failed'));

  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);

  expect(getStatus()).toBe(expectedStatus);
});

test('ignores a network change after the stop', async () => {
  const { broadcaster, network, openPublication } = await startBroadcaster();
  network.setState({ isOnline: false });
  broadcaster.stopBroadcast();

  network.setState({ isOnline: true });
  await jest.advanceTimersByTimeAsync(RECONNECT_DELAY_MS);

  expect(openPublication).toHaveBeenCalledTimes(1);
});
