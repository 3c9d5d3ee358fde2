import { randomUUID } from 'node:crypto';

import { AppError } from '@/domain/errors';
import { maskPhone } from '@/domain/phone';
import { DAY_MS } from '@/domain/time';

import { isAssignedPhone, writePhone } from '../contacts/phones';
import type { Caller } from '../core/callable';
import { hashWithSecret } from '../core/hash';
import { consumeRateLimit, type RateLimit } from '../core/rateLimit';
import { readDocument } from '../core/records';
import type { Dependencies } from '../dependencies';
import { redeemCode, sendCode } from './signInCodes';

/** Far above what one office behind one address sends in a day. */
const CODES_PER_IP_ADDRESS: RateLimit = { name: 'codesPerIpAddress', maxAttempts: 2000, windowMs: DAY_MS };

export function getPhoneIndexPath(hashSecret: string, phone: string): string {
  return `phoneIndex/${hashWithSecret(hashSecret, phone)}`;
}

function getOrCreateUid({ db, hashSecret }: Dependencies, phone: string): Promise<string> {
  const indexPath = getPhoneIndexPath(hashSecret, phone);
  return db.runTransaction(async (transaction) => {
    const indexEntry = await readDocument<{ agentId: string }>({ db, transaction }, indexPath);
    if (indexEntry) return indexEntry.agentId;
    const agentId = randomUUID();
    transaction.create(db.doc(indexPath), { agentId });
    writePhone(db, transaction, { agentId, collection: 'agents', recordId: agentId, phone });
    return agentId;
  });
}

export async function requestCode(
  dependencies: Dependencies,
  { phone }: { phone: string },
  caller: Caller,
): Promise<void> {
  if (!isAssignedPhone(phone)) {
    throw new AppError('invalidMobilePhone', `phone (${maskPhone(phone)}) is in no numbering plan`);
  }
  await consumeRateLimit(dependencies, CODES_PER_IP_ADDRESS, caller.ipAddress);
  await sendCode(dependencies, phone);
}

export async function verifyCode(
  dependencies: Dependencies,
  { phone, code }: { phone: string; code: string },
): Promise<{ token: string }> {
  await redeemCode(dependencies, phone, code);
  const uid = await getOrCreateUid(dependencies, phone);
  return { token: await dependencies.auth.createCustomToken(uid) };
}
