import { parseArgs } from 'node:util';

import { assertPortsFree } from './backend/prerequisites';
import { runProgram, startProcess, waitForExit } from './backend/processes';
import { startBackend } from './backend/startBackend';
import { seedDemoData } from './seed';
import { DEMO_AGENTS, DEMO_INVITATION_CODE } from './seed/agents';
import { DEFAULT_PORTS, getServiceUrl, LOOPBACK_HOST, type BackendAddress } from './settings';

function startMetroServers({ host, ports }: BackendAddress): Promise<number>[] {
  const env = { ...process.env, EXPO_PUBLIC_BACKEND_HOST: host, REACT_NATIVE_PACKAGER_HOSTNAME: host };
  const hostArguments = ['--host', host === LOOPBACK_HOST ? 'localhost' : 'lan'];
  return [
    ['dev/phone', '--dev-client', '--scheme', 'menpai', '--port', String(ports.metro)],
    ['dev/preview', '--port', String(ports.preview)],
  ].map((projectArguments) =>
    waitForExit(startProcess('expo', ['start', ...projectArguments, ...hostArguments], { env })),
  );
}

function printSummary(address: BackendAddress, hasMetro: boolean): void {
  const { auth, firestore, functions } = address.ports;
  const lines = [
    '\nMenpai is running. Ctrl-C stops it.\n',
    hasMetro && `  Browser preview   ${getServiceUrl(address, 'preview')}  (the first load takes a few minutes)`,
    hasMetro && `  Metro for phones  ${getServiceUrl(address, 'metro')}`,
    `  Partner sandbox   ${getServiceUrl(address, 'sandbox')}  (sign-in codes, the portal, a buyer)`,
    `  Emulators         Auth ${auth}, Firestore ${firestore}, Functions ${functions}  (log: tmp/dev/emulators.log)`,
    '\nTest logins. The code appears on the sandbox page.\n',
    ...Object.values(DEMO_AGENTS).map(({ phone, name, role }) => `  ${phone}  ${name}  ${role}`),
    `\nAny other mobile number makes a new account. The store's invitation code is ${DEMO_INVITATION_CODE}.\n`,
  ];
  console.log(lines.filter(Boolean).join('\n'));
}

async function main(): Promise<number> {
  const { values: options } = parseArgs({
    options: { 'backend-only': { type: 'boolean' }, host: { type: 'string', default: LOOPBACK_HOST } },
  });
  const address = { host: options.host, ports: DEFAULT_PORTS };
  const hasMetro = !options['backend-only'];
  if (hasMetro) await assertPortsFree(address.host, { metro: DEFAULT_PORTS.metro, preview: DEFAULT_PORTS.preview });

  console.log('Starting the emulators and seeding demo data…');
  const emulators = await startBackend(address, 'dev');
  const exits = [waitForExit(emulators), ...(hasMetro ? startMetroServers(address) : [])];
  await seedDemoData(address);
  printSummary(address, hasMetro);
  return Promise.race(exits);
}

runProgram(main);
