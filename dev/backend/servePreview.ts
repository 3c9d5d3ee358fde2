import { once } from 'node:events';
import path from 'node:path';

import express from 'express';

import type { BackendAddress } from '../settings';
import { SetupError } from './prerequisites';
import { REPOSITORY_ROOT, startProcess, waitForExit } from './processes';

/** Exports the browser preview and serves the result, which loads faster than a Metro server's bundle. */
export async function servePreview({ host, ports }: BackendAddress): Promise<void> {
  const projectDirectory = path.join(REPOSITORY_ROOT, 'dev/preview');
  const root = path.join(projectDirectory, 'dist');
  const exporter = startProcess('expo', ['export', '--platform', 'web', '--no-minify'], {
    cwd: projectDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  if ((await waitForExit(exporter)) !== 0) throw new SetupError('The export of the preview failed.');

  const app = express()
    .use(express.static(root, { dotfiles: 'allow' }))
    .use((_request, response) => response.sendFile('index.html', { root }));
  await once(app.listen(ports.preview, host), 'listening');
}
