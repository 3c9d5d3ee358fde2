import type * as z from 'zod/mini';

import { AppError } from '@/domain/errors';
import type { PartnerFailure } from '@/domain/portal/portalSync';

import { buildSignedHeaders } from './signature';

export const PARTNER_TIMEOUT_MS = 10_000;
export const PARTNER_NAMES = ['sms', 'push', 'portal', 'calls', 'payments'] as const;
export type PartnerName = (typeof PARTNER_NAMES)[number];

export interface PartnerSettings {
  baseUrl: string;
  secret: string;
  timeoutMs: number;
}

interface PartnerRequest<Reply> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  body?: object;
  /** Required for a write whose body has no version. */
  idempotencyKey?: string;
  replySchema: z.ZodMiniType<Reply>;
}

/** Sends signed JSON requests to one partner. Every failure is a `PartnerError`. */
export interface PartnerClient {
  sendRequest<Reply>(request: PartnerRequest<Reply>): Promise<Reply>;
}

export class PartnerError extends AppError {
  /** After `unreachable`, the partner may still have applied the request. */
  readonly failure: PartnerFailure;

  constructor(failure: PartnerFailure, message: string) {
    super(failure === 'refused' ? 'partnerRefused' : 'partnerUnavailable', message);
    this.failure = failure;
  }
}

function isRefusal(status: number): boolean {
  return status >= 400 && status < 500 && status !== 408 && status !== 429;
}

export function createPartnerClient({ baseUrl, secret, timeoutMs }: PartnerSettings): PartnerClient {
  return {
    async sendRequest({ method, path, body, idempotencyKey, replySchema }) {
      const bodyText = body && JSON.stringify(body);
      const headers = buildSignedHeaders(secret, bodyText ?? '');
      if (idempotencyKey) headers['idempotency-key'] = idempotencyKey;
      try {
        const signal = AbortSignal.timeout(timeoutMs);
        const response = await fetch(`${baseUrl}${path}`, {
          method,
          headers,
          body: bodyText,
          signal,
          redirect: 'error',
        });
        const replyText = await response.text();
        if (response.ok) return replySchema.parse(JSON.parse(replyText || '{}'));
        const failure = isRefusal(response.status) ? 'refused' : 'unreachable';
        throw new PartnerError(failure, `${method} ${path} returned status ${response.status}`);
      } catch (error) {
        if (error instanceof PartnerError) throw error;
        // A SyntaxError quotes the reply, which can hold a raw number. This message reaches logs and callers.
        const reason = error instanceof SyntaxError ? 'the body is not JSON' : String(error);
        throw new PartnerError('unreachable', `${method} ${path} returned no valid reply: ${reason}`);
      }
    },
  };
}
