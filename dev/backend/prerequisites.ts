import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

/** A problem that the developer has to fix. It is printed as one line, without a stack trace. */
export class SetupError extends Error {}

const INSTALL_HINTS = {
  java: 'Install Java 17 or later.',
  firebase: 'Install the Firebase CLI with `npm install --global firebase-tools@14`.',
};

export function assertProgramsInstalled(): void {
  for (const [program, hint] of Object.entries(INSTALL_HINTS)) {
    if (!which.sync(program, { nothrow: true })) throw new SetupError(`\`${program}\` is not on PATH. ${hint}`);
  }
}

export function findChromium(): string {
  const candidates = [process.env.CHROMIUM_PATH ?? '', 'chromium', 'chromium-browser', 'google-chrome'];
  const executablePath = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new SetupError('`chromium` is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export async function assertPortsFree(host: string, portsByService: Record<string, number>): Promise<void> {
  for (const [service, port] of Object.entries(portsByService)) {
    const server = createServer().listen(port, host);
    await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
      const cause =
        error.code === 'EADDRINUSE' ? 'is busy. Stop the program that uses it' : `cannot be opened on ${host}`;
      throw new SetupError(`Port ${port} (${service}) ${cause}.`);
    });
    await once(server.close(), 'close');
  }
}
