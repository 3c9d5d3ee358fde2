import { setTimeout as waitFor } from 'node:timers/promises';

import type { RequestHandler } from 'express';
import * as z from 'zod/mini';

import { PARTNER_NAMES, PARTNER_TIMEOUT_MS } from '@/functions/src/partners/client';

export const faultSchema = z.object({
  partner: z.enum([...PARTNER_NAMES, 'media']),
  /** A `slow` partner still applies the request after `delayMs`. `none` removes the fault. */
  mode: z.enum(['slow', 'refusing', 'unreachable', 'malformed', 'none']),
  /** Limits the fault to requests whose address or body contains this text, such as an agent's or a record's id. */
  match: z._default(z.string(), ''),
  delayMs: z._default(z.number(), PARTNER_TIMEOUT_MS + 1000),
});

export type Fault = z.output<typeof faultSchema>;

export function createFaultMiddleware(partner: Fault['partner'], faults: Map<string, Fault>): RequestHandler {
  return async (request, response, next) => {
    const requestText = request.originalUrl + JSON.stringify(request.body);
    const fault = [...faults.values()].find(
      (candidate) =>
        candidate.partner === partner && candidate.mode !== 'none' && requestText.includes(candidate.match),
    );
    if (fault?.mode === 'slow') await waitFor(fault.delayMs);

    if (fault?.mode === 'refusing') response.status(422).json({ error: 'Refused by a sandbox fault' });
    else if (fault?.mode === 'malformed') response.type('json').send('{"truncated":');
    else if (fault?.mode === 'unreachable') request.socket.destroy();
    else next();
  };
}
