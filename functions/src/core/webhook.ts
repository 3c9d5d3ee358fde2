import * as logger from 'firebase-functions/logger';
import type { Request } from 'firebase-functions/v2/https';

import { AppError } from '@/domain/errors';

import { hasValidSignature } from '../partners/signature';
import { MAX_BODY_BYTES } from './input';

const ESCAPED_SURROGATE_PATTERN = /\\ud[89a-f]/i;

interface WebhookReply {
  status: number;
  body: object;
}

function buildErrorReply(status: number, error: string): WebhookReply {
  return { status, body: { error } };
}

/** Firestore refuses an unpaired surrogate, which a partner sends when it truncates text inside an emoji. */
function replaceUnpairedSurrogates(body: unknown): unknown {
  return JSON.parse(JSON.stringify(body), (_key, value: unknown) =>
    typeof value === 'string' ? value.toWellFormed() : value,
  );
}

/** Replies 400 to `invalidInput`, and 503 to any other error so that the partner redelivers. */
export async function handleWebhook(
  request: Pick<Request, 'method' | 'headers' | 'rawBody' | 'body'>,
  secret: string,
  handleBody: (body: unknown) => Promise<object | void>,
): Promise<WebhookReply> {
  const { method, headers, rawBody = Buffer.alloc(0) } = request;
  if (method !== 'POST') return buildErrorReply(405, `method (${method}) must be POST`);
  if (rawBody.length > MAX_BODY_BYTES) {
    return buildErrorReply(413, `body (${rawBody.length} bytes) exceeds ${MAX_BODY_BYTES} bytes`);
  }
  const bodyText = rawBody.toString();
  if (!hasValidSignature(secret, bodyText, headers)) {
    return buildErrorReply(401, 'webhook-signature is missing, wrong or stale');
  }
  try {
    const body = ESCAPED_SURROGATE_PATTERN.test(bodyText) ? replaceUnpairedSurrogates(request.body) : request.body;
    return { status: 200, body: (await handleBody(body)) ?? {} };
  } catch (error) {
    if (error instanceof AppError && error.code === 'invalidInput') return buildErrorReply(400, error.message);
    logger.error('Webhook failed', error);
    return buildErrorReply(503, 'The request was not processed. Redeliver it.');
  }
}
