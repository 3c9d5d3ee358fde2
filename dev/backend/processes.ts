import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { SetupError } from './prerequisites';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

const runningProcesses = new Set<ChildProcess>();
let isExiting = false;

/** Starts a process that `exitProgram` stops. */
export function startProcess(command: string, commandArguments: string[], options: SpawnOptions = {}): ChildProcess {
  // In its own process group, a child receives Ctrl-C only once. A second signal makes the Firebase CLI skip its cleanup.
  const child = spawn(command, commandArguments, {
    stdio: ['ignore', 'inherit', 'inherit'],
    detached: true,
    ...options,
  });
  runningProcesses.add(child);
  child.on('exit', () => runningProcesses.delete(child));
  return child;
}

export async function waitForExit(child: ChildProcess): Promise<number> {
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}

async function exitProgram(exitCode: number): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  await Promise.all([...runningProcesses].map((child) => child.kill('SIGINT') && waitForExit(child)));
  process.exit(exitCode);
}

/** Runs `main`, and stops every started process when it ends, fails or is interrupted. */
export function runProgram(main: () => Promise<number>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void exitProgram(130));
  process.stdout.on('error', () => void exitProgram(1));
  main().then(exitProgram, (error: unknown) => {
    if (!isExiting) console.error(error instanceof SetupError ? error.message : error);
    return exitProgram(1);
  });
}
