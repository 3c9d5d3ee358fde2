import type { ChildProcess } from 'node:child_process';
import { copyFileSync, createWriteStream, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { context as createBuildContext } from 'esbuild';

import { LOOPBACK_HOST, PROJECT_ID, type BackendAddress } from '../settings';
import { findFreePort } from './freePorts';
import { SetupError } from './prerequisites';
import { REPOSITORY_ROOT, startProcess } from './processes';

export type RunName = 'dev' | 'test' | 'browser' | 'benchmark';

/** Saves the CPU time of Java's optimising compiler, which only a benchmark repays. */
const QUICK_START_JAVA_OPTIONS = '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

async function buildFunctions(outputDirectory: string, shouldWatch: boolean): Promise<void> {
  const build = await createBuildContext({
    entryPoints: [path.join(REPOSITORY_ROOT, 'dev/functions/index.ts')],
    outfile: path.join(outputDirectory, 'dist/index.js'),
    bundle: true,
    platform: 'node',
    external: ['firebase-admin', 'firebase-functions'],
    logOverride: { 'commonjs-variable-in-esm': 'silent' },
  });
  await build.rebuild();
  await (shouldWatch ? build.watch() : build.dispose());
  copyFileSync(path.join(REPOSITORY_ROOT, 'functions/package.json'), path.join(outputDirectory, 'package.json'));
}

async function writeFirebaseConfig(runDirectory: string, { host, ports }: BackendAddress): Promise<void> {
  const emulators: Record<string, unknown> = {
    auth: { host, port: ports.auth },
    firestore: { host, port: ports.firestore, websocketPort: await findFreePort() },
    functions: { host, port: ports.functions },
    ui: { enabled: false },
    singleProjectMode: false,
  };
  for (const internalService of ['hub', 'logging', 'eventarc', 'tasks']) {
    emulators[internalService] = { host: LOOPBACK_HOST, port: await findFreePort() };
  }
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', runtime: 'nodejs24' },
    emulators,
  };
  writeFileSync(path.join(runDirectory, 'firebase.json'), JSON.stringify(config));
  copyFileSync(path.join(REPOSITORY_ROOT, 'firestore.rules'), path.join(runDirectory, 'firestore.rules'));
}

/** Starts the Auth, Firestore and Functions emulators in `tmp/<runName>`, where their log is written too. */
export async function startEmulators(address: BackendAddress, runName: RunName): Promise<ChildProcess> {
  // The emulator does not reload functions under a directory whose name starts with a dot.
  const runDirectory = path.join(REPOSITORY_ROOT, 'tmp', runName);
  const logPath = path.join(runDirectory, 'emulators.log');
  rmSync(runDirectory, { recursive: true, force: true });
  mkdirSync(runDirectory, { recursive: true });
  await buildFunctions(path.join(runDirectory, 'functions'), runName === 'dev');
  await writeFirebaseConfig(runDirectory, address);

  // --inspect-functions runs every function in one worker. Without it, each concurrent request starts a process.
  const cliArguments = [
    'emulators:start',
    '--only',
    'auth,firestore,functions',
    '--project',
    PROJECT_ID,
    '--inspect-functions',
    String(await findFreePort()),
  ];
  const JAVA_TOOL_OPTIONS = runName === 'benchmark' ? undefined : QUICK_START_JAVA_OPTIONS;
  const emulators = startProcess('firebase', cliArguments, {
    cwd: runDirectory,
    stdio: ['ignore', 'pipe', 'pipe'],
    // The CLI keeps a file per project in TMPDIR, which two concurrent runs must not share.
    env: { JAVA_TOOL_OPTIONS, ...process.env, TMPDIR: runDirectory, FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
  });
  const log = createWriteStream(logPath);
  emulators.stderr?.pipe(log, { end: false });

  return new Promise((resolve, reject) => {
    const failure = new SetupError(`The Firebase emulators did not start. See ${path.relative('.', logPath)}.`);
    emulators.on('exit', () => reject(failure));
    if (!emulators.stdout) return reject(failure);
    createInterface(emulators.stdout).on('line', (line) => {
      log.write(`${line}\n`);
      if (line.includes('Failed to load function definition')) reject(failure);
      if (line.includes('All emulators ready')) resolve(emulators);
    });
  });
}
