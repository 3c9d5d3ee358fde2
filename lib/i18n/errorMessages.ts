import type { TFunction } from 'i18next';

import { AppError, type ErrorCode, type ErrorParameters } from '@/domain/errors';

import { en } from './locales/en';

function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(en.errors, code);
}

/** A code that this version of the app does not know gets the general message. */
export function translateErrorCode(t: TFunction, code: string, parameters: ErrorParameters = {}): string {
  return t(`errors.${isErrorCode(code) ? code : 'unexpected'}`, { replace: parameters });
}

export function translateError(t: TFunction, error: unknown): string {
  return error instanceof AppError ? translateErrorCode(t, error.code, error.parameters) : t('errors.unexpected');
}

/** Translates the error of a form field, whose message is an error code. */
export function translateFieldError(t: TFunction, error: { message?: string } | undefined): string | undefined {
  if (!error) return undefined;
  return translateErrorCode(t, error.message && isErrorCode(error.message) ? error.message : 'invalidInput');
}
