import type { Agent } from '@/domain/agents/agent';
import type { CallableInput } from '@/domain/callable';
import { MASKED_PHONE_FIELDS, type setContactPhoneContract } from '@/domain/contacts/contracts';
import { AppError } from '@/domain/errors';
import { maskPhone } from '@/domain/phone';

import { addTimestamp, requireOwnRecord } from '../core/records';
import type { Dependencies } from '../dependencies';
import { assertAssignedPhone, findClientByPhone, getPhonePath, writePhone } from './phones';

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
      const clientId = (await findClientByPhone({ db, transaction }, agent.id, phone))?.id;
      if (clientId && clientId !== recordId) {
        throw new AppError('duplicatePhone', `phone (${phoneMasked}) belongs to client ${clientId}`, { clientId });
      }
    }
    if (phone) writePhone(db, transaction, { agentId: agent.id, collection, recordId, phone });
    else transaction.delete(db.doc(getPhonePath(collection, recordId)));
    const changes = addTimestamp({ [MASKED_PHONE_FIELDS[collection]]: phoneMasked });
    transaction.update(db.doc(`${collection}/${recordId}`), changes);
  });
}
