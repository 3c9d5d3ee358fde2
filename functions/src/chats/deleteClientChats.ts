import type { Call } from '@/domain/calls/call';
import { QUERIES } from '@/domain/calls/queries';
import { getChatId, type Message } from '@/domain/chats/chat';
import type { Client } from '@/domain/clients/client';

import { getPhonePath } from '../contacts/phones';
import { queryRecords, readPages } from '../core/queries';
import { buildTombstone, decodeSnapshot, readRecord } from '../core/records';
import type { Dependencies } from '../dependencies';
import { findChatClient } from './chatRecords';

async function deleteCalls({ db }: Dependencies, calls: Call[]): Promise<void> {
  await Promise.all(calls.map(({ id, agentId }) => db.doc(`calls/${id}`).set(buildTombstone(agentId))));
}

async function deleteChat(dependencies: Dependencies, agentId: string, chatId: string): Promise<void> {
  const { db, mediaBucket } = dependencies;
  const chatRef = db.doc(`chats/${chatId}`);
  // The tombstone comes first, so that the rules deny further messages.
  await chatRef.set(buildTombstone(agentId));
  await db.doc(getPhonePath('chats', chatId)).delete();

  for await (const page of readPages(chatRef.collection('messages'))) {
    const batch = db.batch();
    for (const document of page) {
      const message = decodeSnapshot<Message>(document);
      // The id of an inbound message stays, so that a redelivery cannot restore it. Without a time, no thread lists it.
      if (message?.direction === 'inbound') batch.set(document.ref, { agentId, isDeleted: true });
      if (message?.direction !== 'outbound') continue;
      if (message.content.type === 'image') await mediaBucket.removeObject(agentId, message.content.url);
      batch.delete(document.ref);
    }
    await batch.commit();
  }
  await deleteCalls(dependencies, await queryRecords(dependencies, QUERIES.callsOfTarget, ['chats', chatId]));
}

/** Removes the client's chat, its messages and the client's call records. It can be repeated. */
export async function deleteClientChats(dependencies: Dependencies, client: Client): Promise<void> {
  const { id: clientId, agentId, portalUserRef } = client;
  if (portalUserRef) await deleteChat(dependencies, agentId, getChatId(agentId, portalUserRef));

  // A client who called from the portal card was recognised by number, and that number is also kept with a chat.
  const calls = await queryRecords(dependencies, QUERIES.callsOfClient, [clientId]);
  for (const { target } of calls) {
    if (target.collection !== 'chats') continue;
    // A tombstone is deleted again, because an interrupted run can have left its number and messages.
    const chat = await readRecord(dependencies, 'chats', target.recordId);
    if (!chat || !(await findChatClient(dependencies, chat))) await deleteChat(dependencies, agentId, target.recordId);
  }
  await deleteCalls(dependencies, calls);
}
