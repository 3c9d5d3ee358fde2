import { randomInt } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { checkCode, INITIAL_CODE_STATE, issueCode, type CodeOutcome, type CodeState } from '@/domain/auth/codeState';
import { CODE_LENGTH } from '@/domain/auth/contracts';
import { DAY_MS } from '@/domain/time';

import { hashWithSecret } from '../core/hash';
import { consumeRateLimit, type RateLimit } from '../core/rateLimit';
import { readDocument } from '../core/records';
import type { Dependencies } from '../dependencies';
import { postSignInCode } from '../partners/sms';

const CODES_PER_PHONE: RateLimit = {
  name: 'codesPerPhone',
  maxAttempts: 10,
  windowMs: DAY_MS,
  errorCode: 'dailyCodeLimit',
};

async function updateCodeState(
  { db, hashSecret, getNowMs }: Dependencies,
  phone: string,
  getOutcome: (state: CodeState, nowMs: number) => CodeOutcome,
): Promise<void> {
  const path = `signInCodes/${hashWithSecret(hashSecret, phone)}`;
  const { error } = await db.runTransaction(async (transaction) => {
    const document = await readDocument<{ state: CodeState }>({ db, transaction }, path);
    const outcome = getOutcome(document?.state ?? INITIAL_CODE_STATE, getNowMs());
    transaction.set(db.doc(path), { state: outcome.state, deleteAt: Timestamp.fromMillis(getNowMs() + DAY_MS) });
    return outcome;
  });
  if (error) throw error;
}

export async function sendCode(dependencies: Dependencies, phone: string): Promise<void> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const codeHash = hashWithSecret(dependencies.hashSecret, phone, code);
  await updateCodeState(dependencies, phone, (state, nowMs) => issueCode(state, codeHash, nowMs));
  try {
    await consumeRateLimit(dependencies, CODES_PER_PHONE, phone);
    await postSignInCode(dependencies.partners.sms, { phone, code });
  } catch (error) {
    // A code that was not sent must neither be valid nor start the resend interval.
    await updateCodeState(dependencies, phone, (state) => ({
      state: { ...state, codeHash: null, sentAt: 0 },
      error: null,
    }));
    throw error;
  }
}

/** Uses up the code of `phone`, or throws the reason why `code` is not accepted. */
export function redeemCode(dependencies: Dependencies, phone: string, code: string): Promise<void> {
  const codeHash = hashWithSecret(dependencies.hashSecret, phone, code);
  return updateCodeState(dependencies, phone, (state, nowMs) => checkCode(state, codeHash, nowMs));
}
