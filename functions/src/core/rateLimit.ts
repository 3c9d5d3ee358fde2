import { Timestamp } from 'firebase-admin/firestore';

import { AppError, type ErrorCode } from '@/domain/errors';

import type { Dependencies } from '../dependencies';
import { hashWithSecret } from './hash';
import { readDocument } from './records';

export interface RateLimit {
  name: string;
  maxAttempts: number;
  windowMs: number;
  errorCode?: ErrorCode;
}

interface RateWindow {
  attemptCount: number;
  deleteAt: number;
}

/** Counts one attempt by `subject`, or throws when its window is used up. The window starts at the first attempt. */
export async function consumeRateLimit(
  { db, hashSecret, getNowMs }: Dependencies,
  { name, maxAttempts, windowMs, errorCode = 'rateLimited' }: RateLimit,
  subject: string,
): Promise<void> {
  const path = `rateLimits/${hashWithSecret(hashSecret, name, subject)}`;
  await db.runTransaction(async (transaction) => {
    const nowMs = getNowMs();
    const storedWindow = await readDocument<RateWindow>({ db, transaction }, path);
    const { attemptCount, deleteAt } =
      storedWindow && storedWindow.deleteAt > nowMs ? storedWindow : { attemptCount: 0, deleteAt: nowMs + windowMs };
    if (attemptCount >= maxAttempts) {
      throw new AppError(errorCode, `${name} allows ${maxAttempts} attempts in ${windowMs} ms`);
    }
    transaction.set(db.doc(path), { attemptCount: attemptCount + 1, deleteAt: Timestamp.fromMillis(deleteAt) });
  });
}
