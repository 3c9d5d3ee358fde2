import * as logger from 'firebase-functions/logger';
import { HttpsError, type CallableRequest, type FunctionsErrorCode } from 'firebase-functions/v2/https';

import type { Agent } from '@/domain/agents/agent';
import { AppError, type ErrorCode } from '@/domain/errors';

import type { Dependencies } from '../dependencies';
import { readRecord } from './records';

export interface Caller {
  uid: string | null;
  ipAddress: string;
}

const STATUS_BY_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  invalidInput: 'invalid-argument',
  unauthenticated: 'unauthenticated',
  notAllowed: 'permission-denied',
  notFound: 'not-found',
  rateLimited: 'resource-exhausted',
  partnerUnavailable: 'unavailable',
};

export function getCaller({ auth, rawRequest }: CallableRequest): Caller {
  // Google's front end appends the address that it saw. Earlier entries come from the caller and can be forged.
  const forwardedAddress = rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return { uid: auth?.uid ?? null, ipAddress: forwardedAddress ?? rawRequest.ip ?? 'unknown' };
}

export function requireUid(caller: Caller): string {
  if (!caller.uid) throw new AppError('unauthenticated', 'The request has no ID token');
  return caller.uid;
}

/** Reads the agent document on every call, because a deleted user's token stays valid for up to an hour. */
export async function requireActiveAgent({ db }: Dependencies, caller: Caller): Promise<Agent> {
  const agent = await readRecord({ db }, 'agents', requireUid(caller));
  if (!agent) throw new AppError('notAllowed', `uid (${caller.uid}) has no active agent`);
  return agent;
}

export function toHttpsError(error: unknown): HttpsError {
  if (error instanceof AppError) {
    const { code, message, parameters } = error;
    return new HttpsError(STATUS_BY_CODE[code] ?? 'failed-precondition', message, { code, parameters });
  }
  logger.error('Callable failed', error);
  return new HttpsError('internal', 'Internal error', { code: 'unexpected', parameters: {} });
}
