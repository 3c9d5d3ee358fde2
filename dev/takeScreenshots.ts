// Usage: takeScreenshots [Playwright arguments].
import { spawnSync } from 'node:child_process';

import { buildBackendVariables } from './backend/address';
import { SetupError } from './backend/prerequisites';
import { runProgram, startProcess, waitForExit } from './backend/processes';
import { DEFAULT_ADDRESS } from './settings';

/** Each shard has its own backend, because the Firestore emulator stalls after about 250 closed pages. */
const MAX_TESTS_PER_SHARD = 120;
const BACKEND_ARGUMENTS = ['dev/runWithBackend.ts', '--preview', '--seed'];
const TEST_ARGUMENTS = ['test', '--project=screenshots', ...process.argv.slice(2)];

function countTests(): number {
  // The scene files need a backend address to load, but listing them sends no request.
  const env = { ...process.env, ...buildBackendVariables(DEFAULT_ADDRESS) };
  const { status, stdout, stderr } = spawnSync('playwright', [...TEST_ARGUMENTS, '--list'], { env, encoding: 'utf8' });
  const testCount = Number(/^Total: (\d+)/m.exec(stdout)?.[1]);
  if (status !== 0 || !testCount) throw new SetupError(stdout + stderr);
  return testCount;
}

async function main(): Promise<number> {
  const shardCount = Math.ceil(countTests() / MAX_TESTS_PER_SHARD);
  let exitCode = 0;
  for (let shard = 1; shard <= shardCount; shard++) {
    const shardArguments = [`--shard=${shard}/${shardCount}`, `--output=.cache/playwright/shard-${shard}`];
    const child = startProcess('tsx', [...BACKEND_ARGUMENTS, 'playwright', ...TEST_ARGUMENTS, ...shardArguments]);
    exitCode = Math.max(exitCode, await waitForExit(child));
  }
  return exitCode;
}

runProgram(main);
