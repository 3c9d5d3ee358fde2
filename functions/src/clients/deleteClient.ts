import type { Agent } from '@/domain/agents/agent';
import type { CallableInput } from '@/domain/callable';
import type { Client } from '@/domain/clients/client';
import type { deleteClientContract } from '@/domain/clients/contracts';
import { QUERIES } from '@/domain/clients/queries';
import { redactDealTexts } from '@/domain/deals/anonymize';
import type { Deal } from '@/domain/deals/deal';
import { AppError } from '@/domain/errors';

import { deleteClientChats } from '../chats/deleteClientChats';
import { getPhonePath, readPhone } from '../contacts/phones';
import { processQueryResults, writeQueryResults } from '../core/batches';
import { buildQuery } from '../core/queries';
import { addTimestamp, buildTombstone, decodeSnapshot, modifyRecord } from '../core/records';
import type { Dependencies } from '../dependencies';

async function redactDeals({ db }: Dependencies, { id: clientId, agentId, name }: Client): Promise<void> {
  const phone = await readPhone({ db }, 'clients', clientId);
  await processQueryResults<Deal>(buildQuery(db, QUERIES.dealsOfClient, [agentId, clientId]), ({ id }) =>
    modifyRecord(db, 'deals', id, (deal) => redactDealTexts(deal, { name, phone })),
  );
}

/** A repeated call finishes an interrupted one. */
export async function deleteClient(
  dependencies: Dependencies,
  { clientId }: CallableInput<typeof deleteClientContract>,
  agent: Agent,
): Promise<void> {
  const { db } = dependencies;
  const snapshot = await db.doc(`clients/${clientId}`).get();
  if (snapshot.get('agentId') !== agent.id) throw new AppError('notFound', `The caller has no clients/${clientId}`);

  const client = decodeSnapshot<Client>(snapshot);
  const tombstone = buildTombstone(agent.id);
  if (client) {
    await deleteClientChats(dependencies, client);
    await redactDeals(dependencies, client);
    // Once the client is a tombstone, the rules refuse new records that refer to it.
    await db
      .batch()
      .set(snapshot.ref, tombstone)
      .delete(db.doc(getPhonePath('clients', clientId)))
      .commit();
  }

  const values = [agent.id, clientId];
  for (const definition of [QUERIES.followUpsOfClient, QUERIES.viewingsOfClient]) {
    await writeQueryResults(buildQuery(db, definition, values), (batch, ref) => batch.set(ref, tombstone));
  }
  await writeQueryResults(buildQuery(db, QUERIES.dealsOfClient, values), (batch, ref) =>
    batch.update(ref, addTimestamp({ clientId: null })),
  );
}
