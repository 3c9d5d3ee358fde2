import { randomUUID } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';

import { Webhook, WebhookVerificationError } from 'standardwebhooks';

/** Builds the Standard Webhooks headers for a JSON `body`. */
export function buildSignedHeaders(secret: string, body: string): Record<string, string> {
  const messageId = randomUUID();
  const sentAt = new Date();
  return {
    'content-type': 'application/json',
    'webhook-id': messageId,
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(messageId, sentAt, body),
  };
}

export function hasValidSignature(secret: string, body: string, headers: IncomingHttpHeaders): boolean {
  const headerValues = Object.fromEntries(Object.entries(headers).map(([name, value]) => [name, String(value)]));
  try {
    new Webhook(secret).verify(body, headerValues, { jsonParse: false });
    return true;
  } catch (error) {
    if (error instanceof WebhookVerificationError) return false;
    throw error;
  }
}
