import type { AuthErrorCode } from './auth/contracts';
import type { CallErrorCode } from './calls/contracts';
import type { ChatErrorCode } from './chats/contracts';
import type { ClientErrorCode } from './clients/contracts';
import type { DealErrorCode } from './deals/contracts';
import type { LeadErrorCode } from './leads/contracts';
import type { ListingErrorCode } from './listings/contracts';
import type { PromotionErrorCode } from './promotions/contracts';
import type { SpreadsheetErrorCode } from './spreadsheets/contracts';
import type { StoreErrorCode } from './stores/contracts';
import type { StudioErrorCode } from './studio/contracts';
import type { WalletErrorCode } from './wallet/contracts';

type RequestErrorCode =
  | 'unreachable'
  | 'unexpected'
  | 'unauthenticated'
  | 'notAllowed'
  | 'notFound'
  | 'invalidInput'
  | 'rateLimited'
  | 'partnerUnavailable'
  | 'partnerRefused';
type DeviceErrorCode = 'conflict' | 'uploadFailed' | 'storageFull' | 'unreadableImage' | 'secretLost';
type FieldErrorCode =
  | 'required'
  | 'tooLong'
  | 'notNumber'
  | 'notWholeNumber'
  | 'outOfRange'
  | 'unknownCity'
  | 'unknownDistrict'
  | 'invalidPhone'
  | 'duplicatePhone';

/** Each code has a message under `errors` in every locale. Schemas use codes as their issue messages. */
export type ErrorCode =
  | RequestErrorCode
  | DeviceErrorCode
  | FieldErrorCode
  | AuthErrorCode
  | CallErrorCode
  | ChatErrorCode
  | ClientErrorCode
  | DealErrorCode
  | LeadErrorCode
  | ListingErrorCode
  | PromotionErrorCode
  | SpreadsheetErrorCode
  | StoreErrorCode
  | StudioErrorCode
  | WalletErrorCode;

export type ErrorParameters = Record<string, string | number>;

/** An expected failure. `message` is for developers; the app shows the translation of `code` with `parameters`. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly parameters: ErrorParameters;

  constructor(code: ErrorCode, message: string, parameters: ErrorParameters = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.parameters = parameters;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unexpected';
}
