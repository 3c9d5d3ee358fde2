import type { ChildProcess } from 'node:child_process';

import { startSandbox } from '../sandbox/server';
import { getFunctionUrl, type BackendAddress } from '../settings';
import { buildBackendVariables } from './address';
import { startEmulators, type RunName } from './emulators';
import { assertPortsFree, assertProgramsInstalled } from './prerequisites';

/** Starts the sandbox in this process and the emulators in another, and points this process at both. */
export async function startBackend(address: BackendAddress, runName: RunName): Promise<ChildProcess> {
  const { auth, firestore, functions, sandbox } = address.ports;
  assertProgramsInstalled();
  await assertPortsFree(address.host, { auth, firestore, functions, sandbox });
  Object.assign(process.env, buildBackendVariables(address));

  await startSandbox(address);
  const emulators = await startEmulators(address, runName);
  // The first request starts the functions worker, which takes seconds.
  await fetch(getFunctionUrl(address, 'runJob'));
  return emulators;
}
