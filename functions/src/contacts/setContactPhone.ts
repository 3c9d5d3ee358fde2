import type { Agent } from '@/domain/agents/agent';
import type { CallableInput } from '@/domain/callable';
import { MASKED_PHONE_FIELDS, type setContactPhoneContract } from '@/domain/contacts/contracts';
import { AppError } from '@/domain/errors';
import { maskPhone } from '@/domain/phone';

import { addTimestamp, requireOwnRecord } from '../core/records';
import type { Dependencies } from '../dependencies';
import { assertAssignedPhone, findClientIdByPhone, getPhonePath, type PhoneDocument } from './phones';

export async function setContactPhone(
  { db }: Dependencies,
  { collection, recordId, phone }: CallableInput<typeof setContactPhoneContract>,
  agent: Agent,
): Promise<void> {
  const phoneMasked = phone ? maskPhone(phone) : null;
  if (phone) assertAssignedPhone(phone);
  await db.runTransaction(async (transaction) => {
    const record = await requireOwnRecord({ db, transaction }, collection, recordId, agent.id);
    if ('status' in record && record.status === 'removed') {
      throw new AppError('listingRemoved', `listing (${recordId}) is removed`);
    }
    if (phone && collection === 'clients') {
      const clientId = await findClientIdByPhone({ db, transaction }, agent.id, phone);
      if (clientId && clientId !== recordId) {
        throw new AppError('duplicatePhone', `phone (${phoneMasked}) belongs to client ${clientId}`, { clientId });
      }
    }
    const phoneRef = db.doc(getPhonePath(collection, recordId));
    if (phone) transaction.set(phoneRef, { agentId: agent.id, collection, recordId, phone } satisfies PhoneDocument);
    else transaction.delete(phoneRef);
    const changes = addTimestamp({ [MASKED_PHONE_FIELDS[collection]]: phoneMasked });
    transaction.update(db.doc(`${collection}/${recordId}`), changes);
  });
}
