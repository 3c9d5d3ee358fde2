import { FirebaseError } from 'firebase/app';

import { AppError, type ErrorCode, type ErrorParameters } from '@/domain/errors';

/** Any other Firebase error, such as `functions/internal` for a failed fetch, means that no answer arrived. */
const REFUSAL_CODES: Record<string, ErrorCode> = {
  'permission-denied': 'notAllowed',
  'invalid-argument': 'invalidInput',
  'not-found': 'notFound',
  'functions/invalid-argument': 'invalidInput',
};

interface ErrorDetails {
  code: ErrorCode;
  parameters: ErrorParameters;
}

function hasDetails(error: FirebaseError): error is FirebaseError & { details: ErrorDetails } {
  return 'details' in error && typeof error.details === 'object' && error.details !== null && 'code' in error.details;
}

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  if (!(error instanceof FirebaseError)) return new AppError('unexpected', String(error));
  if (hasDetails(error)) return new AppError(error.details.code, error.message, error.details.parameters);
  return new AppError(REFUSAL_CODES[error.code] ?? 'unreachable', error.message);
}

export function throwAppError(error: unknown): never {
  throw toAppError(error);
}

/** A callable is sent without an ID token when its refresh fails, so `unauthenticated` is not a refusal either. */
export function isTransportError(error: unknown): boolean {
  const { code } = toAppError(error);
  return code === 'unreachable' || code === 'unauthenticated';
}
