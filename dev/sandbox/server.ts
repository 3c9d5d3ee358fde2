import { once } from 'node:events';
import path from 'node:path';

import cors from 'cors';
import express, { Router, type RequestHandler } from 'express';

import { PARTNER_NAMES, type PartnerName } from '@/functions/src/partners/client';
import { hasValidSignature } from '@/functions/src/partners/signature';

import { getSandboxSecret } from '../backend/environment';
import type { BackendAddress } from '../settings';
import type { Sandbox } from './context';
import { createControlRouter } from './control';
import { createFaultMiddleware, type Fault } from './faults';
import { renderPage } from './layout';
import { createMediaRouter } from './media';
import { registerPartners } from './partners';

/** Verifies the signature as the partner would, then parses and records the request. */
function createPartnerMiddleware(partner: PartnerName, { requests }: Sandbox): RequestHandler {
  return (request, response, next) => {
    const bodyText: string = request.body ?? '';
    if (!hasValidSignature(getSandboxSecret(partner), bodyText, request.headers)) {
      response.status(401).json({ error: 'webhook-signature is missing, wrong or stale' });
      return;
    }
    request.body = JSON.parse(bodyText || '{}');
    requests.push({ method: request.method, path: request.originalUrl, body: request.body });
    next();
  };
}

function createSandbox(address: BackendAddress): Sandbox {
  const versions = new Map<string, number>();
  return {
    address,
    router: Router(),
    pages: [],
    requests: [],
    listings: new Map(),
    agentCards: new Map(),
    acceptVersion(resourcePath, version) {
      if (version < (versions.get(resourcePath) ?? 0)) return false;
      versions.set(resourcePath, version);
      return true;
    },
  };
}

export async function startSandbox(address: BackendAddress): Promise<void> {
  const sandbox = createSandbox(address);
  const faults = new Map<string, Fault>();
  registerPartners(sandbox);

  const app = express();
  app.use('/control', createControlRouter(sandbox, faults));
  app.use('/media', cors(), createFaultMiddleware('media', faults), createMediaRouter());
  for (const partner of PARTNER_NAMES) {
    const readBody = express.text({ type: () => true, limit: '1mb' });
    app.use(`/${partner}`, readBody, createPartnerMiddleware(partner, sandbox), createFaultMiddleware(partner, faults));
  }
  app.use(express.urlencoded(), express.static(path.join(__dirname, 'public')), sandbox.router);
  for (const page of sandbox.pages) {
    app.get(page.path, (request, response) => {
      const query = Object.entries(request.query).map(([name, value]) => [name, String(value)]);
      response.send(renderPage(page, sandbox.pages, Object.fromEntries(query)));
    });
  }
  const server = app.listen(address.ports.sandbox, address.host);
  // Closing an idle connection races with a busy client that is about to reuse it.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
}
