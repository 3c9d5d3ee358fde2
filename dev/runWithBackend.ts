// Usage: runWithBackend [--preview | --benchmark] [--seed] <command> [arguments].
// Free ports let it run beside `npm run dev`.
import { findFreeAddress } from './backend/freePorts';
import { findChromium } from './backend/prerequisites';
import { runProgram, startProcess, waitForExit } from './backend/processes';
import { servePreview } from './backend/servePreview';
import { startBackend } from './backend/startBackend';
import { seedDemoData } from './seed';

async function main(): Promise<number> {
  const cliArguments = process.argv.slice(2);
  const options = cliArguments.splice(
    0,
    cliArguments.findIndex((argument) => !argument.startsWith('--')),
  );
  const [command = '', ...commandArguments] = cliArguments;
  const needsPreview = options.includes('--preview');
  if (needsPreview) findChromium();
  const address = await findFreeAddress();

  async function prepareBackend(): Promise<void> {
    const jestRunName = options.includes('--benchmark') ? 'benchmark' : 'test';
    await startBackend(address, needsPreview ? 'browser' : jestRunName);
    if (options.includes('--seed')) await seedDemoData(address);
  }

  await Promise.all([prepareBackend(), needsPreview && servePreview(address)]);
  return waitForExit(startProcess(command, commandArguments));
}

runProgram(main);
