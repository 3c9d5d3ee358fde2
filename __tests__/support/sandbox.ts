import type * as z from 'zod/mini';

import { readBackendAddress } from '@/dev/backend/address';
import type { faultSchema } from '@/dev/sandbox/faults';
import { getServiceUrl } from '@/dev/settings';

import { waitUntil } from './waitUntil';

export const SANDBOX_URL = getServiceUrl(readBackendAddress(), 'sandbox');

async function sendControlRequest(method: string, path: string, payload?: unknown) {
  const body = typeof payload === 'string' ? payload : JSON.stringify(payload);
  const response = await fetch(`${SANDBOX_URL}/control/${path}`, { method, body });
  return { status: response.status, body: await response.json() };
}

/** Lists the partner requests whose path or body contains `match`, oldest first. */
export async function listPartnerRequests(match: string) {
  return (await sendControlRequest('GET', `requests?match=${encodeURIComponent(match)}`)).body;
}

export function postWebhook(functionName: string, payload: unknown) {
  return sendControlRequest('POST', `webhooks/${functionName}`, payload);
}

/** Every test file shares the sandbox, so `match` must name the test's own agent or record. */
export async function setFault(fault: z.input<typeof faultSchema> & { match: string }) {
  await sendControlRequest('PUT', 'faults', fault);
}

export function readSignInCode(phone: string): Promise<string> {
  return waitUntil(
    async () => (await listPartnerRequests(phone)).findLast(({ path }) => path === '/sms/messages')?.body.code,
  );
}

export async function listUploadedFiles(agentId: string): Promise<string[]> {
  return (await fetch(`${SANDBOX_URL}/media?agentId=${agentId}`)).json();
}
