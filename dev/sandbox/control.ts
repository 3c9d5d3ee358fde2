import express, { Router } from 'express';

import type { Sandbox } from './context';
import { faultSchema, type Fault } from './faults';
import { runJob, sendWebhook } from './webhooks';

export function createControlRouter({ address, requests }: Sandbox, faults: Map<string, Fault>): Router {
  return Router()
    .get('/requests', (request, response) => {
      const match = String(request.query.match ?? '');
      response.json(requests.filter((recordedRequest) => JSON.stringify(recordedRequest).includes(match)));
    })
    .post('/webhooks/:functionName', express.text({ type: () => true, limit: '20mb' }), async (request, response) => {
      const { status, text } = await sendWebhook(address, request.params.functionName, request.body ?? '');
      response.status(status).type('json').send(text);
    })
    .post('/jobs/:functionName', async (request, response) => {
      const { status, text } = await runJob(address, request.params.functionName);
      response.status(status).type('json').send(text);
    })
    .put('/faults', express.json({ type: () => true }), (request, response) => {
      const { data: fault, error } = faultSchema.safeParse(request.body);
      if (fault) faults.set(`${fault.partner}/${fault.match}`, fault);
      response.status(fault ? 200 : 400).json(fault ?? { issues: error.issues });
    });
}
