import { FieldValue } from 'firebase-admin/firestore';

import type { FollowUp } from '@/domain/clients/client';
import { QUERIES } from '@/domain/clients/queries';
import { CONTACT_TYPES, getStageAfterContact } from '@/domain/clients/stage';

import type { RecordChange } from '../core/builders';
import { queryRecords } from '../core/queries';
import { addTimestamp, readRecord } from '../core/records';
import type { Dependencies } from '../dependencies';

/** Derives the client's contact times from the current log, so that the order of deliveries does not matter. */
export async function processFollowUp(
  { db }: Dependencies,
  { before, after }: Omit<RecordChange<FollowUp>, 'ref'>,
): Promise<void> {
  const contact = [after, before].find((followUp) => followUp && CONTACT_TYPES.includes(followUp.type));
  if (!contact) return;

  await db.runTransaction(async (transaction) => {
    const context = { db, transaction };
    const client = await readRecord(context, 'clients', contact.clientId);
    if (!client) return;
    const [firstContact] = await queryRecords(context, QUERIES.oldestContacts, [client.id, CONTACT_TYPES], 1);
    const [lastContact] = await queryRecords(context, QUERIES.newestContacts, [client.id, CONTACT_TYPES], 1);
    if (firstContact?.at === client.firstContactAt && lastContact?.at === client.lastContactAt) return;

    const changes = {
      firstContactAt: firstContact?.at ?? FieldValue.delete(),
      lastContactAt: lastContact?.at ?? FieldValue.delete(),
      stage: lastContact ? getStageAfterContact(client, lastContact.at) : client.stage,
    };
    transaction.update(db.doc(`clients/${client.id}`), addTimestamp(changes));
  });
}
