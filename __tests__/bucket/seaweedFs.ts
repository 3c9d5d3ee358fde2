import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AwsClient } from 'aws4fetch';
import which from 'which';

import { findFreePort } from '@/dev/backend/freePorts';
import { LOOPBACK_HOST } from '@/dev/settings';

import { waitUntil } from '../support/waitUntil';

const PORT_OPTIONS = ['master', 'volume', 'filer', 's3'].flatMap((service) => [
  `${service}.port`,
  `${service}.port.grpc`,
]);

/** Starts SeaweedFS on free loopback ports, with one publicly readable bucket. */
export async function startSeaweedFs() {
  const executablePath = which.sync('weed', { nothrow: true });
  if (!executablePath) throw new Error('`weed` is not on PATH. Install SeaweedFS to run the bucket tests.');

  const directory = mkdtempSync(path.join(tmpdir(), 'menpai-bucket-'));
  const credentials = { region: 'us-east-1', accessKeyId: 'menpai-test', secretAccessKey: randomUUID() };
  const identities = [
    {
      name: 'functions',
      credentials: [{ accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey }],
      actions: ['Admin', 'Read', 'Write', 'List'],
    },
    { name: 'anonymous', actions: ['Read'] },
  ];
  const options = {
    dir: directory,
    ip: LOOPBACK_HOST,
    'ip.bind': LOOPBACK_HOST,
    'master.telemetry': false,
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 64,
    'volume.max': 32,
    filer: true,
    'filer.localSocket': path.join(directory, 'filer.sock'),
    s3: true,
    's3.localSocket': path.join(directory, 's3.sock'),
    's3.port.iceberg': 0,
    's3.config': path.join(directory, 's3.json'),
  };
  for (const name of PORT_OPTIONS) options[name] = await findFreePort();
  writeFileSync(options['s3.config'], JSON.stringify({ identities }));

  const flags = Object.entries(options).map(([name, value]) => `-${name}=${value}`);
  const server = spawn(executablePath, ['server', ...flags], { cwd: directory, stdio: 'ignore' });
  const exit = once(server, 'exit');
  const bucketUrl = `http://${LOOPBACK_HOST}:${options['s3.port']}/media`;
  const client = new AwsClient({ ...credentials, service: 's3', retries: 0 });

  async function stopServer() {
    // SIGTERM takes 30 s, and the data is discarded anyway.
    server.kill('SIGKILL');
    await exit;
    rmSync(directory, { recursive: true, force: true });
  }

  async function tryPut(url: string, body?: string) {
    if (server.exitCode !== null) throw new Error(`weed exited with code ${server.exitCode}`);
    return (await client.fetch(url, { method: 'PUT', body }).catch(() => null))?.ok;
  }

  try {
    await waitUntil(() => tryPut(bucketUrl));
    await waitUntil(() => tryPut(`${bucketUrl}/readiness-probe`, 'ready'));
  } catch (error) {
    await stopServer();
    throw error;
  }
  return { settings: { bucketUrl, ...credentials }, stopServer };
}
