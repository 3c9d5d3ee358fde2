import { randomInt } from 'node:crypto';

import getPort from 'get-port';

import { LOOPBACK_HOST, type BackendAddress } from '../settings';

/** Picks below the ephemeral range, where an outgoing connection could take the port before its server starts. */
export function findFreePort(): Promise<number> {
  const firstCandidate = randomInt(12_000, 30_000);
  return getPort({ host: LOOPBACK_HOST, port: getPort.makeRange(firstCandidate, firstCandidate + 100) });
}

export async function findFreeAddress(): Promise<BackendAddress> {
  const ports = {
    auth: await findFreePort(),
    firestore: await findFreePort(),
    functions: await findFreePort(),
    sandbox: await findFreePort(),
    metro: await findFreePort(),
    preview: await findFreePort(),
  };
  return { host: LOOPBACK_HOST, ports };
}
