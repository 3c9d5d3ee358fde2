import type { PartnerName } from '@/functions/src/partners/client';
import { buildSignedHeaders } from '@/functions/src/partners/signature';

import { getSandboxSecret } from '../backend/environment';
import { getFunctionUrl, type BackendAddress } from '../settings';

export interface FunctionReply {
  status: number;
  text: string;
}

/** A webhook's name starts with its sender: `portalLeadWebhook`, `callStatusWebhook`, `paymentWebhook`. */
function getSender(functionName: string): PartnerName {
  if (functionName.startsWith('payment')) return 'payments';
  return functionName.startsWith('call') ? 'calls' : 'portal';
}

/** Signs `payload` as its partner would and sends it. A string is sent unchanged. */
export async function sendWebhook(
  address: BackendAddress,
  functionName: string,
  payload: object | string,
): Promise<FunctionReply> {
  const body = typeof payload === 'string' ? payload : JSON.stringify(payload);
  const headers = buildSignedHeaders(getSandboxSecret(getSender(functionName)), body);
  const response = await fetch(getFunctionUrl(address, functionName), { method: 'POST', headers, body });
  return { status: response.status, text: await response.text() };
}

export async function runJob(address: BackendAddress, functionName: string): Promise<FunctionReply> {
  const response = await fetch(`${getFunctionUrl(address, 'runJob')}?name=${encodeURIComponent(functionName)}`, {
    method: 'POST',
  });
  return { status: response.status, text: await response.text() };
}
