import { AppError } from '../errors';
import { MINUTE_MS, SECOND_MS } from '../time';
import { RESEND_INTERVAL_SECONDS } from './contracts';

const CODE_TTL_MS = 5 * MINUTE_MS;
const LOCK_DURATION_MS = 10 * MINUTE_MS;
const MAX_FAILURE_COUNT = 5;

/** The sign-in state of one phone number. */
export interface CodeState {
  codeHash: string | null;
  sentAt: number;
  failureCount: number;
  lockedUntil: number;
}

/** The error is returned, not thrown, because a throw would roll back the transaction that stores `state`. */
export interface CodeOutcome {
  state: CodeState;
  error: AppError | null;
}

export const INITIAL_CODE_STATE: CodeState = { codeHash: null, sentAt: 0, failureCount: 0, lockedUntil: 0 };

function buildLockedOutcome(state: CodeState, nowMs: number): CodeOutcome {
  const minutes = Math.ceil((state.lockedUntil - nowMs) / MINUTE_MS);
  return { state, error: new AppError('phoneLocked', `phone is locked for ${minutes} more minutes`, { minutes }) };
}

/** Replaces the code. It keeps the failure count, so that resending gives no extra attempts. */
export function issueCode(state: CodeState, codeHash: string, nowMs: number): CodeOutcome {
  if (nowMs < state.lockedUntil) return buildLockedOutcome(state, nowMs);
  const seconds = Math.ceil(RESEND_INTERVAL_SECONDS - (nowMs - state.sentAt) / SECOND_MS);
  if (seconds > 0) {
    return { state, error: new AppError('resendTooSoon', `The next code can be sent in ${seconds} s`, { seconds }) };
  }
  return { state: { ...state, codeHash, sentAt: nowMs }, error: null };
}

export function checkCode(state: CodeState, codeHash: string, nowMs: number): CodeOutcome {
  if (nowMs < state.lockedUntil) return buildLockedOutcome(state, nowMs);
  if (state.codeHash === null || nowMs - state.sentAt >= CODE_TTL_MS) {
    return { state, error: new AppError('codeExpired', 'code is expired or already used') };
  }
  if (codeHash === state.codeHash) return { state: { ...state, codeHash: null, failureCount: 0 }, error: null };

  const failureCount = state.failureCount + 1;
  if (failureCount >= MAX_FAILURE_COUNT) {
    return buildLockedOutcome(
      { ...state, codeHash: null, failureCount: 0, lockedUntil: nowMs + LOCK_DURATION_MS },
      nowMs,
    );
  }
  const attemptsLeft = MAX_FAILURE_COUNT - failureCount;
  const error = new AppError('wrongCode', `code is wrong; ${attemptsLeft} attempts remain`, { attemptsLeft });
  return { state: { ...state, failureCount }, error };
}
